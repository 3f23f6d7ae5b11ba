import * as SecureStore from "expo-secure-store";
import pLimit from "p-limit";
import type { SecretStore } from "./types";

/** The Keychain cannot be enumerated, so this entry lists the other keys. */
const INDEX_KEY = "index";

/** Readable by the background task on a locked phone, and excluded from backups to other devices. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

async function readIndex(): Promise<string[]> {
	return JSON.parse((await SecureStore.getItemAsync(INDEX_KEY, OPTIONS)) ?? "[]");
}

function writeIndex(keys: string[]): Promise<void> {
	return SecureStore.setItemAsync(INDEX_KEY, JSON.stringify(keys), OPTIONS);
}

export function createSecretStore(): SecretStore {
	const runExclusive = pLimit(1);
	return {
		isPersistent: true,
		getSecret: (key) => SecureStore.getItemAsync(key, OPTIONS),
		setSecret: (key, value) =>
			runExclusive(async () => {
				await writeIndex([...new Set([...(await readIndex()), key])]);
				await SecureStore.setItemAsync(key, value, OPTIONS);
			}),
		removeSecret: (key) =>
			runExclusive(async () => {
				await SecureStore.deleteItemAsync(key, OPTIONS);
				await writeIndex((await readIndex()).filter((other) => other !== key));
			}),
		clear: () =>
			runExclusive(async () => {
				for (const key of [...(await readIndex()), INDEX_KEY])
					await SecureStore.deleteItemAsync(key, OPTIONS);
			}),
	};
}
