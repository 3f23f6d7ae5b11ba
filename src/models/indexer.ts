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
	grabCount: number;
	averageResponseMs: number;
};

/** A passed test has a `message` when it produced a warning. */
export type IndexerTestResult = { passed: boolean; message: string | null };

export type IndexerTest = "queued" | "testing" | IndexerTestResult;

export type IndexerState =
	"ready" | "disabled" | "backoff" | "queued" | "testing" | "passed" | "warned" | "failed";

export function getIndexerKey({ instanceId, id }: Indexer): string {
	return `${instanceId}/${id}`;
}

/** A test is newer than the listed state, so it takes precedence. */
export function getIndexerState(indexer: Indexer, test: IndexerTest | undefined): IndexerState {
	if (typeof test === "string") return test;
	if (test?.passed) return test.message ? "warned" : "passed";
	if (test) return "failed";
	if (!indexer.enabled) return "disabled";
	return indexer.backoffUntil ? "backoff" : "ready";
}

/** A running test changes nothing until it has a result. */
export function isFailing(indexer: Indexer, test: IndexerTest | undefined): boolean {
	return typeof test === "object" ? !test.passed : indexer.backoffUntil !== null;
}
