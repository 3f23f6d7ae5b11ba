import type { SecretStore } from "./types";

export function createMemorySecretStore(): SecretStore {
	const secrets = new Map<string, string>();
	return {
		isPersistent: false,
		getSecret: async (key) => secrets.get(key) ?? null,
		setSecret: async (key, value) => void secrets.set(key, value),
		removeSecret: async (key) => void secrets.delete(key),
		clear: async () => secrets.clear(),
	};
}
