import { createMMKV } from "react-native-mmkv";

/** Synchronous plain-text storage for instances and preferences. It never holds a secret. */
export type SettingsStore = {
	getString(key: string): string | undefined;
	set(key: string, value: string): void;
	getAllKeys(): string[];
	clearAll(): void;
};

export function createSettingsStore(): SettingsStore {
	return createMMKV({ id: "settings" });
}
