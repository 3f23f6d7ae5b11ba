import dayjs from "dayjs";
import { toFailure } from "~/api/http/service-error";
import { MINUTE_MS } from "~/models/duration";
import type { Indexer, IndexerTestResult, IndexerUsage } from "~/models/indexer";
import { createInstanceQuery, getClient, type InstanceQuery } from "./instance-query";
import type { AppRuntime } from "./runtime";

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

/** A switch or a test changes backoffs, health warnings and the dashboard's counts. */
export function invalidateIndexers({ queryClient }: AppRuntime, instanceId: string): void {
	for (const resource of ["indexers", "healthIssues", "summary"])
		queryClient.invalidateQueries({ queryKey: [instanceId, resource] });
}

export async function setIndexerEnabled(
	runtime: AppRuntime,
	{ instanceId, id }: Indexer,
	enabled: boolean,
): Promise<void> {
	const { queryKey } = getIndexersQuery(runtime, instanceId);
	const setCachedState = (isEnabled: boolean) =>
		runtime.queryClient.setQueryData(queryKey, (indexers) =>
			indexers?.map((indexer) =>
				indexer.id === id ? { ...indexer, enabled: isEnabled } : indexer,
			),
		);
	await runtime.queryClient.cancelQueries({ queryKey });
	setCachedState(enabled);
	try {
		await (await getClient(runtime, instanceId, "indexers")).setIndexerEnabled(id, enabled);
	} catch (error) {
		if (toFailure(error).kind !== "timeout") setCachedState(!enabled);
		throw error;
	} finally {
		invalidateIndexers(runtime, instanceId);
	}
}

export async function testIndexer(
	runtime: AppRuntime,
	{ instanceId, id }: Indexer,
	signal: AbortSignal,
): Promise<IndexerTestResult> {
	return (await getClient(runtime, instanceId, "indexers")).testIndexer(id, signal);
}
