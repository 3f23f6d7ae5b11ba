import { focusManager, type Query, type QueryClient } from "@tanstack/react-query";
import { experimental_createQueryPersister } from "@tanstack/react-query-persist-client";
import { type ClockReading, getElapsedMs, readClock } from "~/models/clock";
import type { CacheStore } from "~/platform/cache-store/types";
import { createQueryKey, parseQueryKey } from "~/queries/query-keys";
import type { Store } from "~/state/dependencies";
import {
	CACHE_FORMAT_VERSION,
	CACHE_KEY_PREFIX,
	getStorageKey,
	migrateCache,
} from "./cache-format";

/** A polled query is written at most this often. */
const MIN_POLL_WRITE_INTERVAL_MS = 60_000;

/** A larger polled query is written less often, so that it averages at most 300 KB a minute. */
const POLL_WRITE_CHARACTERS_PER_MS = 5;

/** A restored query has no `meta` until a screen observes it. */
const restoredQueries = new WeakSet<Query>();

export function isPersistedQuery(query: Query): boolean {
	return query.meta?.isPersisted ?? restoredQueries.has(query);
}

/** Removes the least recently updated queries of the instance and resource of `query`, unless in use. */
function evictExcessQueries(queryClient: QueryClient, cacheStore: CacheStore, query: Query): void {
	const maxCount = query.meta?.maxPersistedCount;
	if (maxCount === undefined) return;
	const queryCache = queryClient.getQueryCache();
	const { instanceId, resourceName } = parseQueryKey(query.queryKey);
	const excessQueries = queryCache
		.findAll({ queryKey: createQueryKey(instanceId, resourceName), fetchStatus: "idle" })
		.sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
		.slice(maxCount)
		.filter((other) => other.getObserversCount() === 0);
	for (const excessQuery of excessQueries) {
		queryCache.remove(excessQuery);
		// An entry that stays in the store is restored at the next launch and evicted again.
		cacheStore.removeItem(getStorageKey(excessQuery.queryHash)).catch(() => undefined);
	}
}

/** Restores the persisted queries, then writes each query with `meta.isPersisted` when its data changes. */
export async function startPersistence(
	queryClient: QueryClient,
	cacheStore: CacheStore,
	store: Store,
): Promise<void> {
	const writtenLengths = new Map<string, number>();
	const persister = experimental_createQueryPersister({
		// With a full store the data stays in memory and is downloaded again after a relaunch.
		storage: {
			...cacheStore,
			setItem: (key, value) => {
				writtenLengths.set(key, value.length);
				return cacheStore.setItem(key, value).catch(() => undefined);
			},
		},
		prefix: CACHE_KEY_PREFIX,
		buster: CACHE_FORMAT_VERSION,
		maxAge: Number.POSITIVE_INFINITY,
	});
	const writeTimes = new WeakMap<Query, ClockReading>();
	const invalidatedQueries = new WeakSet<Query>();
	/** The polled queries whose data is newer than their stored entry. */
	const unwrittenQueries = new Set<Query>();

	function isWriteDue(query: Query): boolean {
		const isPolled = query.observers.some(({ options }) => options.refetchInterval);
		const lastWrite = writeTimes.get(query);
		const length = writtenLengths.get(getStorageKey(query.queryHash)) ?? 0;
		const intervalMs = Math.max(MIN_POLL_WRITE_INTERVAL_MS, length / POLL_WRITE_CHARACTERS_PER_MS);
		return !isPolled || !lastWrite || getElapsedMs(lastWrite) >= intervalMs;
	}

	function writeQuery(query: Query): void {
		unwrittenQueries.delete(query);
		writeTimes.set(query, readClock());
		persister.persistQuery(query);
		evictExcessQueries(queryClient, cacheStore, query);
	}

	// The system can end the app at any time after it has left the foreground.
	focusManager.subscribe((isFocused) => {
		if (!isFocused) unwrittenQueries.forEach(writeQuery);
	});

	queryClient.getQueryCache().subscribe((event) => {
		if (event.type === "removed") unwrittenQueries.delete(event.query);
		if (event.type !== "updated") return;
		const { query, action } = event;
		if (action.type === "invalidate") invalidatedQueries.add(query);
		if (action.type !== "success") return;
		const isInCache = queryClient.getQueryCache().get(query.queryHash) === query;
		if (!isInCache || !isPersistedQuery(query)) return;
		// A change bypasses `isWriteDue`. `action.manual` is set when a confirmed write
		// updates the data, and the first read after an invalidation can hold the result of a write.
		const isChange = action.manual || invalidatedQueries.has(query);
		if (!action.manual) invalidatedQueries.delete(query);
		if (isChange || isWriteDue(query)) writeQuery(query);
		else unwrittenQueries.add(query);
	});
	const migratedKeys = await migrateCache(cacheStore, store).catch(() => []);
	await persister.restoreQueries(queryClient);
	// A migration fills new fields with defaults, which the next read replaces.
	for (const queryKey of migratedKeys) queryClient.invalidateQueries({ queryKey, exact: true });
	const storedKeys = new Set(await cacheStore.listKeys());
	for (const query of queryClient.getQueryCache().getAll())
		if (storedKeys.has(getStorageKey(query.queryHash))) restoredQueries.add(query);
}

/** Removes the queries whose key starts with `instanceId`, from memory and from storage. */
export async function removeInstanceQueries(
	queryClient: QueryClient,
	cacheStore: CacheStore,
	instanceId: string,
): Promise<void> {
	queryClient.removeQueries({ queryKey: createQueryKey(instanceId) });
	const keys = (await cacheStore.listKeys()).filter((key) => key.includes(`["${instanceId}"`));
	await Promise.all(keys.map((key) => cacheStore.removeItem(key)));
}
