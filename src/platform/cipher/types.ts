/** The system's cryptography. Keys are 32 bytes. */
export type Cipher = {
	/** False in a browser outside a secure context, where the other functions fail. */
	isAvailable: boolean;
	getRandomBytes(byteCount: number): Uint8Array;
	/** SHA-256. */
	hash(bytes: Uint8Array): Promise<Uint8Array>;
	/** AES-256-GCM with a random nonce. The result is the 12-byte nonce, the ciphertext and the 16-byte tag. */
	encrypt(plaintext: Uint8Array, key: Uint8Array): Promise<Uint8Array>;
	/** Rejects when `key` is wrong or `sealedData` was changed. */
	decrypt(sealedData: Uint8Array, key: Uint8Array): Promise<Uint8Array>;
};
