import { useMutation } from "@tanstack/react-query";
import { toFailure } from "~/api/http/service-error";
import type { Failure } from "~/models/failure";
import type { ItemRange, Page } from "~/models/paging";
import { type AppRuntime, useRuntime } from "~/runtime/app-runtime";
import { getInstanceCheck } from "~/state/instance-checks";
import { createInstanceQuery, type InstanceQuery } from "./instance-query";
import type { Resource } from "./query-keys";

const PAGE_SIZE = 20;

/** A list of one instance that the service pages by offset. History pages by number, in `history.ts`. */
export type PagedList<Item> = {
	instanceId: string;
	key: Resource;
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
	// The age of the list stays that of its first rows.
	const updatedAt = runtime.queryClient.getQueryState(queryKey)?.dataUpdatedAt;
	runtime.queryClient.setQueryData(
		queryKey,
		(current) => {
			if (!current) return undefined;
			// An item that was added meanwhile shifts the offsets, so the page can repeat a loaded one.
			const itemsByKey = new Map(
				[...current.items, ...next.items].map((item) => [list.getItemKey(item), item]),
			);
			return { items: [...itemsByKey.values()], hasMore: next.hasMore };
		},
		{ updatedAt },
	);
}

export type NextPage = {
	isLoading: boolean /** The failure of the last load. */;
	failure?: Failure;
	load(): void;
};

/** Skips an instance whose status check failed, because the screen already has its notice. */
export function useNextPage<Item>(lists: PagedList<Item>[]): NextPage {
	const runtime = useRuntime();
	const { isPending, error, mutate } = useMutation({
		meta: { showsOwnError: true },
		mutationFn: () =>
			Promise.all(
				lists
					.filter(({ instanceId }) => !getInstanceCheck(runtime.store, instanceId).failure)
					.map((list) => loadNextPage(runtime, list)),
			),
	});
	return {
		isLoading: isPending,
		failure: error ? toFailure(error) : undefined,
		load: () => isPending || mutate(),
	};
}
