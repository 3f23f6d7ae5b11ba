import { createMMKV } from "react-native-mmkv";
import type { CacheStore } from "./types";

export function createCacheStore(): CacheStore {
	const storage = createMMKV({ id: "cache" });
	return {
		getItem: async (key) => storage.getString(key),
		setItem: async (key, value) => storage.set(key, value),
		removeItem: async (key) => void storage.remove(key),
		listKeys: async () => storage.getAllKeys(),
		entries: async () => storage.getAllKeys().map((key) => [key, storage.getString(key) ?? ""]),
		clear: async () => storage.clearAll(),
	};
}
