import { clear, createStore, del, get, set } from "idb-keyval";
import { createMemorySecretStore } from "./memory-secret-store";
import type { SecretStore } from "./types";

const ALGORITHM = "AES-GCM";

type EncryptedSecret = {
	cryptoKey: CryptoKey;
	iv: Uint8Array<ArrayBuffer>;
	ciphertext: ArrayBuffer;
};

/** Each secret has its own key, which scripts can use but not export. */
async function encryptSecret(value: string): Promise<EncryptedSecret> {
	const cryptoKey = await crypto.subtle.generateKey({ name: ALGORITHM, length: 256 }, false, [
		"encrypt",
		"decrypt",
	]);
	const iv = crypto.getRandomValues(new Uint8Array(12));
	const ciphertext = await crypto.subtle.encrypt(
		{ name: ALGORITHM, iv },
		cryptoKey,
		new TextEncoder().encode(value),
	);
	return { cryptoKey, iv, ciphertext };
}

async function decryptSecret({ cryptoKey, iv, ciphertext }: EncryptedSecret): Promise<string> {
	return new TextDecoder().decode(
		await crypto.subtle.decrypt({ name: ALGORITHM, iv }, cryptoKey, ciphertext),
	);
}

export function createSecretStore(): SecretStore {
	// WebCrypto exists only in a secure context.
	if (!window.isSecureContext) return createMemorySecretStore();
	const store = createStore("cuestack-secrets", "entries");
	return {
		isPersistent: true,
		getSecret: async (key) => {
			const secret = await get<EncryptedSecret>(key, store);
			return secret ? decryptSecret(secret) : null;
		},
		setSecret: async (key, value) => set(key, await encryptSecret(value), store),
		removeSecret: (key) => del(key, store),
		clear: () => clear(store),
	};
}
