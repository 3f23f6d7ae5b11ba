import { clear, createStore, del, entries, get, keys, set } from "idb-keyval";
import type { CacheStore } from "./types";

/** IndexedDB, because a large library exceeds the quota of localStorage. */
export function createCacheStore(): CacheStore {
	const store = createStore("cuestack-cache", "entries");
	return {
		getItem: (key) => get<string>(key, store),
		setItem: (key, value) => set(key, value, store),
		removeItem: (key) => del(key, store),
		listKeys: () => keys<string>(store),
		entries: () => entries<string, string>(store),
		clear: () => clear(store),
	};
}
