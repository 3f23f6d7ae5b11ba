import { appendPage, type LoadedPages, type Page, type PageRequest } from "~/models/paging";
import type { AppRuntime } from "~/runtime/app-runtime";
import type { DataUpdate } from "~/state/overlays";
import { applyCommittedUpdates, createPrefixUpdate } from "./data-updates";
import { createInstanceQuery, type InstanceQuery } from "./instance-query";
import { createQueryKey, type Resource, type ResourcePrefix } from "./query-keys";

/** A list that one instance serves in pages. Screens read it with `usePagedLists`. */
export type PagedList<Item> = {
	instanceId: string;
	key: Resource;
	pageSize: number;
	/** `toItemRange` converts `request` for a service that pages by offset. */
	fetchPage(request: PageRequest, signal?: AbortSignal): Promise<Page<Item>>;
	/** Unique within the list. */
	getItemKey(item: Item): string | number;
	/** True by default. */
	isPersisted?: boolean;
	staleTime?: number;
};

/** A refetch reads all loaded pages as one, so that no change between two requests leaves a gap. */
export function getPagedQuery<Item>(
	runtime: AppRuntime,
	{ instanceId, key, pageSize, fetchPage, isPersisted = true, staleTime }: PagedList<Item>,
): InstanceQuery<LoadedPages<Item>> {
	const queryKey = createQueryKey(instanceId, ...key);
	return createInstanceQuery(runtime, {
		instanceId,
		key,
		async fetchData(signal) {
			const pageCount =
				runtime.queryClient.getQueryData<LoadedPages<Item>>(queryKey)?.pageCount ?? 1;
			const { items, hasMore } = await fetchPage(
				{ page: 1, pageSize: pageCount * pageSize },
				signal,
			);
			return { items, hasMore, pageCount };
		},
		isPersisted,
		staleTime,
	});
}

/** Keeps the age of the data, which is that of its first page. */
export async function loadNextPage<Item>(
	runtime: AppRuntime,
	list: PagedList<Item>,
): Promise<void> {
	const { queryClient } = runtime;
	const { queryKey } = getPagedQuery(runtime, list);
	// A running refetch has already chosen its `pageCount`, and would discard the appended page.
	await queryClient
		.getQueryCache()
		.find({ queryKey, fetchStatus: "fetching" })
		?.promise?.catch(() => undefined);
	const loaded = queryClient.getQueryData(queryKey);
	if (!loaded?.hasMore) return;
	const startedAt = performance.now();
	const nextPage = await list.fetchPage({ page: loaded.pageCount + 1, pageSize: list.pageSize });
	// `nextPage` continues `loaded` only. A refetch or a write can have replaced that data.
	if (queryClient.getQueryData(queryKey) !== loaded) return;
	const pages = appendPage(loaded, nextPage, list.getItemKey);
	queryClient.setQueryData(queryKey, applyCommittedUpdates(runtime, queryKey, pages, startedAt), {
		updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt,
	});
}

/** Limits the next refetch and the persisted data to one page, unless a screen still shows the list. */
export function discardLaterPages<Item>(runtime: AppRuntime, list: PagedList<Item>): void {
	const { queryClient } = runtime;
	const { queryKey } = getPagedQuery(runtime, list);
	const query = queryClient.getQueryCache().find({ queryKey, type: "inactive" });
	const loaded = queryClient.getQueryData(queryKey);
	if (!query || !loaded || loaded.pageCount === 1) return;
	const { dataUpdatedAt, isInvalidated } = query.state;
	const hasMore = loaded.hasMore || loaded.items.length > list.pageSize;
	queryClient.setQueryData(
		queryKey,
		{ items: loaded.items.slice(0, list.pageSize), hasMore, pageCount: 1 },
		{ updatedAt: dataUpdatedAt },
	);
	if (isInvalidated) query.invalidate();
}

/** A write's change to the items of every paged list whose resource starts with `resource`. */
export function createItemsUpdate<Item>(
	instanceId: string,
	resource: ResourcePrefix,
	updateItems: (items: Item[]) => Item[],
): DataUpdate {
	return createPrefixUpdate<LoadedPages<Item>>(
		createQueryKey(instanceId, ...resource),
		(loaded) => ({ ...loaded, items: updateItems(loaded.items) }),
	);
}
