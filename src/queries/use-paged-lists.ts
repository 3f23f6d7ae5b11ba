import { hashKey, useMutation } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useRef } from "react";
import { toFailure } from "~/api/http/service-error";
import type { Failure } from "~/models/failure";
import type { Instance } from "~/models/instances/instance";
import { type LoadedPages, mergePages } from "~/models/paging";
import { type AppRuntime, useRuntime } from "~/runtime/app-runtime";
import { discardLaterPages, getPagedQuery, loadNextPage, type PagedList } from "./paged-list";
import { createQueryKey } from "./query-keys";
import {
	type InstanceLoadState,
	isAnyInstancePending,
	useInstanceQueries,
} from "./use-instance-queries";

export type NextPage = {
	isLoading: boolean;
	/** The failure of the last request for this page. */
	failure: Failure | null;
	/** Does nothing at the end of the list, or while a page is loading. */
	load(): void;
};

export type PagedResults<Item> = {
	/** The merged items, with the overlays of the writes in progress. */
	items: Item[];
	/** One entry per instance, undefined until it has data. */
	pages: (LoadedPages<Item> | undefined)[];
	states: InstanceLoadState[];
	/** `items` is empty, and an instance has not answered yet. */
	isLoading: boolean;
	hasMore: boolean;
	nextPage: NextPage;
	refetch(): Promise<unknown>;
};

function hashListKey({ instanceId, key }: PagedList<unknown>): string {
	return hashKey(createQueryKey(instanceId, ...key));
}

/**
 * One list of several instances, merged without a gap. `compareItems` must be the order in which the
 * services sort. Without it, the items of each instance follow those of the previous one.
 */
export function usePagedLists<Item>(
	instances: Instance[],
	getList: (runtime: AppRuntime, instanceId: string) => PagedList<Item>,
	compareItems: (first: Item, second: Item) => number = () => 0,
): PagedResults<Item> {
	const runtime = useRuntime();
	const { data, states, refetch } = useInstanceQueries(instances, (_runtime, instanceId) =>
		getPagedQuery(runtime, getList(runtime, instanceId)),
	);
	const sources = states.flatMap(({ instance, failure }, index) => {
		const loaded = data[index];
		return loaded ? { ...loaded, instanceId: instance.id, hasFailed: failure !== null } : [];
	});
	const { items, nextInstanceId } = mergePages(sources, compareItems);
	const nextList = nextInstanceId === null ? undefined : getList(runtime, nextInstanceId);

	const extendedLists = useRef(new Map<string, PagedList<Item>>());
	useEffect(() => {
		const lists = extendedLists.current;
		return () => {
			for (const list of lists.values()) discardLaterPages(runtime, list);
		};
	}, [runtime]);

	const { mutate, isPending, error, variables } = useMutation({
		mutationFn: (list: PagedList<Item>) => loadNextPage(runtime, list),
		meta: { showsOwnError: true },
	});
	const isSameList = nextList && variables && hashListKey(nextList) === hashListKey(variables);
	return {
		items,
		pages: data,
		states,
		isLoading: items.length === 0 && isAnyInstancePending(states),
		hasMore: nextList !== undefined,
		nextPage: {
			isLoading: isPending,
			failure: error && isSameList ? toFailure(error) : null,
			load() {
				if (!nextList || isPending) return;
				extendedLists.current.set(hashListKey(nextList), nextList);
				mutate(nextList);
			},
		},
		refetch,
	};
}

/**
 * Loads page after page while `needsMoreItems` is true, for a screen that groups or filters the items.
 * It stops at a failure, until `nextPage.load` is called.
 */
export function useAutomaticPaging<Item>(
	{ pages, hasMore, nextPage }: PagedResults<Item>,
	needsMoreItems: boolean,
): void {
	const loadPage = useEffectEvent(nextPage.load);
	const canLoad = needsMoreItems && hasMore && !nextPage.isLoading && !nextPage.failure;
	useEffect(() => {
		if (canLoad && pages.some((loaded) => loaded?.hasMore)) loadPage();
	}, [canLoad, pages]);
}
