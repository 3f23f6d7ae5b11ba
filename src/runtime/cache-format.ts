import { hashKey, type QueryKey } from "@tanstack/react-query";
import type { PersistedQuery } from "@tanstack/react-query-persist-client";
import type { CacheStore } from "~/platform/cache-store/types";
import { parseQueryKey } from "~/queries/query-keys";
import type { Store } from "~/state/dependencies";
import { CACHE_MIGRATIONS } from "./cache-migrations";
import type { CacheEntry } from "./cache-migrations/cache-migration";

export const CACHE_FORMAT_VERSION = "2";

/** The version is part of each storage key, so that a launch finds older entries without parsing any. */
export const CACHE_KEY_PREFIX = `cache${CACHE_FORMAT_VERSION}`;

const FORMAT_1_KEY_PREFIX = "tanstack-query";

export function getStorageKey(queryHash: string): string {
	return `${CACHE_KEY_PREFIX}-${queryHash}`;
}

/** Returns nothing for an entry that a step removes and for one that is damaged. */
function migrateQuery(text: string, store: Store): PersistedQuery[] {
	try {
		const { queryKey, state }: PersistedQuery = JSON.parse(text);
		const resourceName: string = parseQueryKey(queryKey).resourceName;
		let entries: CacheEntry[] = [{ queryKey, data: state.data }];
		for (const { resource, migrateEntry } of CACHE_MIGRATIONS)
			if (resource === resourceName)
				entries = entries.flatMap((entry) => migrateEntry(entry as CacheEntry<never>, store) ?? []);
		return entries.map((entry) => ({
			queryKey: entry.queryKey,
			queryHash: hashKey(entry.queryKey),
			state: { ...state, data: entry.data },
			buster: CACHE_FORMAT_VERSION,
		}));
	} catch {
		return [];
	}
}

/**
 * Rewrites the entries of format 1 and returns their new query keys. An old entry is removed only after
 * its replacement is stored, so a launch that is interrupted or finds the store full loses nothing.
 */
export async function migrateCache(cacheStore: CacheStore, store: Store): Promise<QueryKey[]> {
	const storageKeys = await cacheStore.listKeys();
	const migratedKeys: QueryKey[] = [];
	for (const oldKey of storageKeys.filter((key) => key.startsWith(FORMAT_1_KEY_PREFIX))) {
		for (const query of migrateQuery((await cacheStore.getItem(oldKey)) ?? "", store)) {
			if (storageKeys.includes(getStorageKey(query.queryHash))) continue;
			await cacheStore.setItem(getStorageKey(query.queryHash), JSON.stringify(query));
			migratedKeys.push(query.queryKey);
		}
		await cacheStore.removeItem(oldKey);
	}
	return migratedKeys;
}
