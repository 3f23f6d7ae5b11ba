import dayjs from "dayjs";
import { MINUTE_MS } from "~/models/duration";
import type { Indexer, IndexerTestResult, IndexerUsage } from "~/models/indexers/indexer";
import { commitUpdate, createUpdate } from "~/queries/data-updates";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";

const USAGE_PERIOD_DAYS = 30;
const USAGE_STALE_TIME_MS = 10 * MINUTE_MS;

export function getIndexersQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<Indexer[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["indexers"],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "indexers")).listIndexers(signal),
		isPersisted: true,
	});
}

export function getIndexerUsageQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<IndexerUsage[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["indexerUsage"],
		fetchData: async (signal) => {
			const start = dayjs().subtract(USAGE_PERIOD_DAYS, "day").toISOString();
			return (await getClient(runtime, instanceId, "indexers")).listIndexerUsage(start, signal);
		},
		isPersisted: true,
		staleTime: USAGE_STALE_TIME_MS,
	});
}

/** Prowlarr ends the backoff of an indexer that passes, so the cached one is cleared too. */
export async function testIndexer(
	runtime: AppRuntime,
	{ instanceId, id }: Indexer,
	signal: AbortSignal,
): Promise<IndexerTestResult> {
	const result = await (await getClient(runtime, instanceId, "indexers")).testIndexer(id, signal);
	if (result.passed) {
		const update = createUpdate(getIndexersQuery(runtime, instanceId), (indexers) =>
			indexers.map((other) => (other.id === id ? { ...other, backoffUntil: null } : other)),
		);
		commitUpdate(runtime, update);
	}
	return result;
}
