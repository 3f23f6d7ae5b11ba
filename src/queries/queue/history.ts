import type { Failure } from "~/models/failure";
import type { Instance } from "~/models/instances/instance";
import { HISTORY_EVENTS, type HistoryEvent, type HistoryRecord } from "~/models/queue/history";
import {
	compareHistoryRecords,
	groupHistoryRecords,
	type HistoryEntry,
} from "~/models/queue/history-merge";
import { getClient } from "~/queries/instance-query";
import { getPagedQuery, type PagedList } from "~/queries/paged-list";
import type { InstanceLoadState } from "~/queries/use-instance-queries";
import { useAutomaticPaging, usePagedLists } from "~/queries/use-paged-lists";
import type { AppRuntime } from "~/runtime/app-runtime";

const PAGE_SIZE = 50;
const HISTORY_STALE_TIME_MS = 5_000;

/** `event` is null for all events. */
export function getHistoryList(
	runtime: AppRuntime,
	instanceId: string,
	event: HistoryEvent | null,
): PagedList<HistoryRecord> {
	const events = event ? [event] : HISTORY_EVENTS;
	return {
		instanceId,
		key: ["history", event],
		pageSize: PAGE_SIZE,
		fetchPage: async (request, signal) =>
			(await getClient(runtime, instanceId, "library")).listHistory({ ...request, events }, signal),
		getItemKey: (record) => record.id,
		staleTime: HISTORY_STALE_TIME_MS,
	};
}

/** Gives the list of one event the saved records of the list of all events, so that it also opens offline. */
export function seedEventHistory(
	runtime: AppRuntime,
	instanceId: string,
	event: HistoryEvent,
): void {
	const { queryClient } = runtime;
	const getQueryKey = (listEvent: HistoryEvent | null) =>
		getPagedQuery(runtime, getHistoryList(runtime, instanceId, listEvent)).queryKey;
	const getUpdateTime = (listEvent: HistoryEvent | null) =>
		queryClient.getQueryState(getQueryKey(listEvent))?.dataUpdatedAt ?? 0;
	const items = queryClient
		.getQueryData(getQueryKey(null))
		?.items.filter((record) => record.event === event);
	if (!items?.length || getUpdateTime(event) >= getUpdateTime(null)) return;
	// `items` is only a part of the first page, so no second page may follow it.
	const pages = { items, hasMore: false, pageCount: 1 };
	queryClient.setQueryData(getQueryKey(event), pages, { updatedAt: getUpdateTime(null) });
	queryClient.invalidateQueries({ queryKey: getQueryKey(event) });
}

export type History = {
	/** Newest first, without a gap. */
	entries: HistoryEntry[];
	states: InstanceLoadState[];
	isLoading: boolean;
	hasMore: boolean;
	/** The failure of the last page request. Paging stops until `retryPage`. */
	pageFailure: Failure | null;
	retryPage(): void;
	refetch(): Promise<unknown>;
};

/** The merged history of `instances`. It loads pages until it has `minEntryCount` entries. */
export function useHistory(
	instances: Instance[],
	event: HistoryEvent | null,
	minEntryCount: number,
): History {
	const results = usePagedLists(
		instances,
		(runtime, instanceId) => getHistoryList(runtime, instanceId, event),
		compareHistoryRecords,
	);
	const { items, states, hasMore, nextPage, refetch } = results;
	// The records of a pack share their time, so the next page can continue the pack of the last record.
	const incompleteTime = hasMore ? items.at(-1)?.occurredAt : undefined;
	const entries = groupHistoryRecords(
		items.filter(({ occurredAt }) => occurredAt !== incompleteTime),
	);
	useAutomaticPaging(results, entries.length < minEntryCount);
	return {
		entries,
		states,
		isLoading: results.isLoading || (entries.length === 0 && hasMore && !nextPage.failure),
		hasMore,
		pageFailure: nextPage.failure,
		retryPage: nextPage.load,
		refetch,
	};
}
