/** Storage for data that can be downloaded again. */
export type CacheStore = {
	getItem(key: string): Promise<string | undefined>;
	setItem(key: string, value: string): Promise<void>;
	removeItem(key: string): Promise<void>;
	listKeys(): Promise<string[]>;
	entries(): Promise<[key: string, value: string][]>;
	clear(): Promise<void>;
};
