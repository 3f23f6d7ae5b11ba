import { createCipheriv, createDecipheriv, createHash, randomBytes } from "node:crypto";
import type { Cipher } from "~/platform/cipher/types";

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** The same algorithms and layout as expo-crypto, which needs a native module. */
export const NODE_CIPHER: Cipher = {
	isAvailable: true,
	getRandomBytes: (byteCount) => new Uint8Array(randomBytes(byteCount)),
	hash: async (bytes) => new Uint8Array(createHash("sha256").update(bytes).digest()),
	async encrypt(plaintext, key) {
		const nonce = randomBytes(NONCE_BYTES);
		const cipher = createCipheriv("aes-256-gcm", key, nonce);
		return new Uint8Array(
			Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]),
		);
	},
	async decrypt(sealedData, key) {
		const decipher = createDecipheriv("aes-256-gcm", key, sealedData.subarray(0, NONCE_BYTES));
		decipher.setAuthTag(sealedData.subarray(-TAG_BYTES));
		const ciphertext = sealedData.subarray(NONCE_BYTES, -TAG_BYTES);
		return new Uint8Array(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
	},
};
