import { MINUTE_MS } from "~/models/duration";
import type { Backlog, BacklogItem, BacklogKind, BlocklistEntry } from "~/models/library/backlog";
import type { IndexerAvailability, ReasonEvidence } from "~/models/library/missing-reason";
import type { TitleScope } from "~/models/library/title";
import { HISTORY_EVENTS } from "~/models/queue/history";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import type { PagedList } from "~/queries/paged-list";
import type { AppRuntime } from "~/runtime/app-runtime";

const BLOCKLIST_PAGE_SIZE = 50;
const RECENT_HISTORY_RECORD_COUNT = 200;

export function getBacklogQuery(
	runtime: AppRuntime,
	instanceId: string,
	kind: BacklogKind,
): InstanceQuery<Backlog> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["backlog", kind],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "library")).backlog.listItems(kind, signal),
		isPersisted: true,
	});
}

/** The manager's own count of missing episodes or albums. Null, without a request, for movies and books. */
export function getMissingCountQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<number | null> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["backlog", "missingCount"],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "library")).backlog.countMissingItems?.(signal) ?? null,
		isPersisted: true,
	});
}

export function getCutoffUnmetCountQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<number> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["backlog", "cutoffUnmetCount"],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "library")).backlog.countCutoffUnmetItems(signal),
		isPersisted: true,
	});
}

export function getItemsWithoutFileQuery(
	runtime: AppRuntime,
	instanceId: string,
	scope: TitleScope,
): InstanceQuery<BacklogItem[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["backlog", "itemsWithoutFile", scope],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "library")).backlog.listItemsWithoutFile(scope, signal),
		staleTime: 0,
	});
}

export function getIndexerAvailabilityQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<IndexerAvailability> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["indexerAvailability"],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "library")).backlog.getIndexerAvailability(signal),
		staleTime: MINUTE_MS,
	});
}

/** The newest history records of all titles, as evidence for the reasons of a whole list. */
export function getRecentHistoryQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<NonNullable<ReasonEvidence["history"]>> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["backlog", "recentHistory"],
		async fetchData(signal) {
			const manager = await getClient(runtime, instanceId, "library");
			const request = { page: 1, pageSize: RECENT_HISTORY_RECORD_COUNT, events: HISTORY_EVENTS };
			const { items, hasMore } = await manager.listHistory(request, signal);
			return { records: items, isComplete: !hasMore };
		},
	});
}

export function getBlocklist(runtime: AppRuntime, instanceId: string): PagedList<BlocklistEntry> {
	return {
		instanceId,
		key: ["blocklist"],
		pageSize: BLOCKLIST_PAGE_SIZE,
		async fetchPage(request, signal) {
			const { blocklist } = (await getClient(runtime, instanceId, "library")).backlog;
			return (await blocklist?.listEntries(request, signal)) ?? { items: [], hasMore: false };
		},
		getItemKey: ({ id }) => id,
	};
}
