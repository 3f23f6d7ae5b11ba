import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { toFailure } from "~/api/http/service-error";
import type { Failure } from "~/models/failure";
import type { Instance } from "~/models/instances/instance";
import type { Page } from "~/models/paging";
import { HISTORY_EVENTS, type HistoryEvent, type HistoryRecord } from "~/models/queue/history";
import {
	groupHistoryRecords,
	type HistoryEntry,
	type HistorySource,
	mergeHistory,
} from "~/models/queue/history-merge";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import {
	type InstanceLoadState,
	isAnyInstancePending,
	useInstanceQueries,
} from "~/queries/use-instance-queries";
import { type AppRuntime, useRuntime } from "~/runtime/app-runtime";

const HISTORY_RESOURCE = "history";

const PAGE_SIZE = 50;
const HISTORY_STALE_TIME_MS = 5_000;

type HistoryPages = Page<HistoryRecord>[];

/** `event` is null for all events. */
type HistorySelection = { instanceId: string; event: HistoryEvent | null };

async function fetchPage(
	runtime: AppRuntime,
	{ instanceId, event }: HistorySelection,
	page: number,
	signal?: AbortSignal,
): Promise<Page<HistoryRecord>> {
	const manager = await getClient(runtime, instanceId, "library");
	const events = event ? [event] : HISTORY_EVENTS;
	return manager.listHistory({ page, pageSize: PAGE_SIZE, events }, signal);
}

/** A refetch reads every loaded page in order: a new first page above old ones would leave a gap. */
export function getHistoryQuery(
	runtime: AppRuntime,
	selection: HistorySelection,
): InstanceQuery<HistoryPages> {
	const query: InstanceQuery<HistoryPages> = createInstanceQuery(runtime, {
		instanceId: selection.instanceId,
		key: [HISTORY_RESOURCE, selection.event],
		fetchData: async (signal) => {
			const getPageCount = () => runtime.queryClient.getQueryData(query.queryKey)?.length ?? 1;
			const pages: HistoryPages = [];
			do pages.push(await fetchPage(runtime, selection, pages.length + 1, signal));
			while (pages.length < getPageCount() && pages.at(-1)?.hasMore);
			return pages;
		},
		isPersisted: true,
		staleTime: HISTORY_STALE_TIME_MS,
	});
	return query;
}

export async function loadNextHistoryPage(
	runtime: AppRuntime,
	selection: HistorySelection,
): Promise<void> {
	const { queryClient } = runtime;
	const { queryKey } = getHistoryQuery(runtime, selection);
	const pages = queryClient.getQueryData(queryKey);
	if (!pages?.at(-1)?.hasMore) return;
	const nextPage = await fetchPage(runtime, selection, pages.length + 1);
	// After a refetch that changed the pages, this one no longer continues them.
	if (queryClient.getQueryData(queryKey) !== pages) return;
	const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
	queryClient.setQueryData(queryKey, [...pages, nextPage], { updatedAt });
}

/** Keeps the next visit's refetch, and the persisted data, to one page per instance. */
function discardLaterPages({ queryClient }: AppRuntime): void {
	const queries = queryClient.getQueryCache().findAll({
		predicate: (query) => query.queryKey[1] === HISTORY_RESOURCE && !query.isActive(),
	});
	for (const { queryKey, state } of queries) {
		const pages = state.data as HistoryPages | undefined;
		if (pages && pages.length > 1)
			queryClient.setQueryData(queryKey, pages.slice(0, 1), { updatedAt: state.dataUpdatedAt });
	}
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
	const runtime = useRuntime();
	const { data, states, refetch } = useInstanceQueries(instances, (_runtime, instanceId) =>
		getHistoryQuery(runtime, { instanceId, event }),
	);
	const sources = states.map(
		({ instance, failure }, index): HistorySource => ({
			instanceId: instance.id,
			pages: data[index] ?? [],
			hasFailed: failure !== null,
		}),
	);
	const { records, nextInstanceId } = mergeHistory(sources);
	const entries = groupHistoryRecords(records);

	const { mutate, reset, status, error, variables } = useMutation({
		mutationFn: (selection: HistorySelection) => loadNextHistoryPage(runtime, selection),
		meta: { showsOwnError: true },
	});
	const isSameRequest = variables?.instanceId === nextInstanceId && variables.event === event;
	const pageFailure = error && isSameRequest ? toFailure(error) : null;
	const needsPage = entries.length < minEntryCount && status !== "pending" && !pageFailure;
	useEffect(() => {
		if (needsPage && nextInstanceId) mutate({ instanceId: nextInstanceId, event });
	});
	useEffect(() => () => discardLaterPages(runtime), [runtime]);

	const isAwaitingInstance = isAnyInstancePending(states);
	return {
		entries,
		states,
		isLoading:
			entries.length === 0 && (isAwaitingInstance || (nextInstanceId !== null && !pageFailure)),
		hasMore: nextInstanceId !== null,
		pageFailure,
		retryPage: reset,
		refetch,
	};
}
