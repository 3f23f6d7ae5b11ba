/** Storage for keys, passwords and tokens. A key consists of letters, digits, ".", "-" and "_". */
export type SecretStore = {
	/** False where secrets last only until the app closes: a web page outside a secure context. */
	isPersistent: boolean;
	getSecret(key: string): Promise<string | null>;
	setSecret(key: string, value: string): Promise<void>;
	removeSecret(key: string): Promise<void>;
	clear(): Promise<void>;
};
