import type { DownloadProtocol } from "./release";

/** It holds none of the indexer's settings, because those contain tracker credentials. */
export type Indexer = {
	instanceId: string;
	id: number;
	name: string;
	enabled: boolean;
	protocol: DownloadProtocol | null;
	privacy: "public" | "semi_private" | "private" | null;
	/** ISO 8601 instant until which Prowlarr skips the indexer after failures. */
	backoffUntil: string | null;
};

export type IndexerUsage = {
	indexerId: number;
	queryCount: number;
	grabCount: number;
	averageResponseMs: number;
};

/** A passed test has a `message` when it produced a warning. */
export type IndexerTestResult = { passed: boolean; message: string | null };
