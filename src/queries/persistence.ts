import type { Query, QueryClient } from "@tanstack/react-query";
import {
	experimental_createQueryPersister,
	PERSISTER_KEY_PREFIX,
} from "@tanstack/react-query-persist-client";
import type { CacheStore } from "~/platform/cache-store/types";

/** Increase it when a persisted model changes: entries of another version are discarded. */
const CACHE_FORMAT_VERSION = "1";

/** A polled query is written at most this often. */
const POLL_WRITE_INTERVAL_MS = 60_000;

/** Removes the least recently updated queries of the instance and resource of `query`, unless in use. */
function evictExcessQueries(queryClient: QueryClient, cacheStore: CacheStore, query: Query): void {
	const maxCount = query.meta?.maxPersistedCount;
	if (maxCount === undefined) return;
	const queryCache = queryClient.getQueryCache();
	const excessQueries = queryCache
		.findAll({ queryKey: query.queryKey.slice(0, 2), fetchStatus: "idle" })
		.sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
		.slice(maxCount)
		.filter((other) => other.getObserversCount() === 0);
	for (const excessQuery of excessQueries) {
		queryCache.remove(excessQuery);
		// An entry that stays in the store is restored at the next launch and evicted again.
		cacheStore
			.removeItem(`${PERSISTER_KEY_PREFIX}-${excessQuery.queryHash}`)
			.catch(() => undefined);
	}
}

/** Restores the persisted queries, then writes each query with `meta.isPersisted` when its data changes. */
export async function startPersistence(
	queryClient: QueryClient,
	cacheStore: CacheStore,
): Promise<void> {
	const persister = experimental_createQueryPersister({
		// With a full store the data stays in memory and is downloaded again after a relaunch.
		storage: {
			...cacheStore,
			setItem: (key, value) => cacheStore.setItem(key, value).catch(() => undefined),
		},
		buster: CACHE_FORMAT_VERSION,
		maxAge: Number.POSITIVE_INFINITY,
	});
	const writeTimes = new WeakMap<Query, number>();

	function isWriteDue(query: Query): boolean {
		const isPolled = query.observers.some(({ options }) => options.refetchInterval);
		return !isPolled || Date.now() - (writeTimes.get(query) ?? 0) >= POLL_WRITE_INTERVAL_MS;
	}

	queryClient.getQueryCache().subscribe((event) => {
		const isNewData = event.type === "updated" && event.action.type === "success";
		const { query } = event;
		const isInCache = queryClient.getQueryCache().get(query.queryHash) === query;
		if (!isNewData || !query.meta?.isPersisted || !isInCache || !isWriteDue(query)) return;
		writeTimes.set(query, Date.now());
		persister.persistQuery(query);
		evictExcessQueries(queryClient, cacheStore, query);
	});
	await persister.restoreQueries(queryClient);
}

/** Removes the queries whose key starts with `instanceId`, from memory and from storage. */
export async function removeInstanceQueries(
	queryClient: QueryClient,
	cacheStore: CacheStore,
	instanceId: string,
): Promise<void> {
	queryClient.removeQueries({ queryKey: [instanceId] });
	const keys = (await cacheStore.listKeys()).filter((key) => key.includes(`["${instanceId}"`));
	await Promise.all(keys.map((key) => cacheStore.removeItem(key)));
}
