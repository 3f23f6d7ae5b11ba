import {
	AESEncryptionKey,
	AESSealedData,
	aesDecryptAsync,
	aesEncryptAsync,
	CryptoDigestAlgorithm,
	digest,
	getRandomValues,
} from "expo-crypto";
import type { Cipher } from "./types";

export function createCipher(): Cipher {
	return {
		isAvailable: globalThis.isSecureContext !== false,
		// expo-crypto's `getRandomBytes` can fall back to `Math.random` under a debugger.
		getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
		hash: async (bytes) =>
			new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes))),
		encrypt: async (plaintext, key) =>
			(await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key))).combined(),
		decrypt: async (sealedData, key) =>
			aesDecryptAsync(AESSealedData.fromCombined(sealedData), await AESEncryptionKey.import(key)),
	};
}
