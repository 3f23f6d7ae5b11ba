import { useMutation } from "@tanstack/react-query";
import type { Page } from "~/models/history";
import type { ItemRange } from "~/models/paging";
import { createInstanceQuery, type InstanceQuery } from "./instance-query";
import { type AppRuntime, useRuntime } from "./runtime";

const PAGE_SIZE = 20;

/** A list of one instance that the service pages by offset. */
export type PagedList<Item> = {
	instanceId: string;
	key: readonly unknown[];
	fetchRange(range: ItemRange, signal?: AbortSignal): Promise<Page<Item>>;
	getItemKey(item: Item): string | number;
};

/** Its data holds every loaded item. A refetch replaces all of them with one request. */
export function getPagedQuery<Item>(
	runtime: AppRuntime,
	{ instanceId, key, fetchRange }: PagedList<Item>,
): InstanceQuery<Page<Item>> {
	return createInstanceQuery(runtime, {
		instanceId,
		key,
		fetchData: (signal) => {
			const loadedCount =
				runtime.queryClient.getQueryData<Page<Item>>([instanceId, ...key])?.items.length ?? 0;
			return fetchRange({ offset: 0, limit: Math.max(PAGE_SIZE, loadedCount) }, signal);
		},
		isPersisted: true,
	});
}

export async function loadNextPage<Item>(
	runtime: AppRuntime,
	list: PagedList<Item>,
): Promise<void> {
	const { queryKey } = getPagedQuery(runtime, list);
	const loaded = runtime.queryClient.getQueryData(queryKey);
	if (!loaded?.hasMore) return;
	const next = await list.fetchRange({ offset: loaded.items.length, limit: PAGE_SIZE });
	runtime.queryClient.setQueryData(queryKey, (current) => {
		if (!current) return undefined;
		// An item that was added meanwhile shifts the offsets, so the page can repeat a loaded one.
		const itemsByKey = new Map(
			[...current.items, ...next.items].map((item) => [list.getItemKey(item), item]),
		);
		return { items: [...itemsByKey.values()], hasMore: next.hasMore };
	});
}

export type NextPage = { isLoading: boolean; load(): void };

export function useNextPage<Item>(lists: PagedList<Item>[]): NextPage {
	const runtime = useRuntime();
	const { isPending, mutate } = useMutation({
		mutationFn: () => Promise.allSettled(lists.map((list) => loadNextPage(runtime, list))),
	});
	return { isLoading: isPending, load: () => isPending || mutate() };
}
