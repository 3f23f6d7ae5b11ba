import { MINUTE_MS } from "~/models/duration";
import type { Instance } from "~/models/instances/instance";
import type { Page } from "~/models/paging";
import type { HistoryRecord } from "~/models/queue/history";
import {
	compareHistoryRecords,
	groupHistoryRecords,
	type HistoryEntry,
} from "~/models/queue/history-merge";
import type { TitleReference } from "~/models/queue/queue-item";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import { createTitleResolver } from "~/queries/library/title-resolver";
import { type InstanceLoadState, useInstanceQueries } from "~/queries/use-instance-queries";
import type { AppRuntime } from "~/runtime/app-runtime";

const RECORD_COUNT = 20;
const POLL_INTERVAL_MS = 5 * MINUTE_MS;

function getRecentImportsQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<Page<HistoryRecord>> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["recentImports"],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "library")).listHistory(
				{
					page: 1,
					pageSize: RECORD_COUNT,
					events: ["imported"],
					resolveTitles: createTitleResolver(runtime, instanceId),
				},
				signal,
			),
		isPersisted: true,
	});
}

export type TitleImport = HistoryEntry & { title: TitleReference };

export type RecentImports = {
	/** Newest first. */
	imports: TitleImport[];
	/** `imports` has every import after this time, in milliseconds since the epoch. */
	completeSince: number;
	states: InstanceLoadState[];
};

export function useRecentImports(managers: Instance[]): RecentImports {
	const { data, states } = useInstanceQueries(managers, getRecentImportsQuery, {
		refetchInterval: POLL_INTERVAL_MS,
	});
	const records = data.flatMap((page) => page?.items ?? []).sort(compareHistoryRecords);
	const truncationTimes = data.flatMap((page) => {
		const oldestRecord = page?.hasMore ? page.items.at(-1) : undefined;
		return oldestRecord ? Date.parse(oldestRecord.occurredAt) : [];
	});
	return {
		imports: groupHistoryRecords(records).filter(
			(entry): entry is TitleImport => entry.title !== null,
		),
		completeSince: Math.max(0, ...truncationTimes),
		states,
	};
}
