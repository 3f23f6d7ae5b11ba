import type { DownloadProtocol } from "~/models/library/release";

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

/** `untested` means that Prowlarr itself failed, which says nothing about the indexer. */
export type IndexerTest = {
	state: "queued" | "testing" | "passed" | "warned" | "failed" | "untested";
	message?: string | null;
};

export type IndexerState = "ready" | "disabled" | "backoff" | IndexerTest["state"];

export function getIndexerKey({ instanceId, id }: Indexer): string {
	return `${instanceId}/${id}`;
}

export function toIndexerTest({ passed, message }: IndexerTestResult): IndexerTest {
	if (!passed) return { state: "failed", message };
	return { state: message ? "warned" : "passed", message };
}

export function hasPassed(test: IndexerTest | undefined): boolean {
	return test?.state === "passed" || test?.state === "warned";
}

/**
 * An earlier test must not hide that the indexer is now disabled or in backoff. A passed test clears
 * the cached backoff, so one that is present has started since.
 */
export function getIndexerState(indexer: Indexer, test: IndexerTest | undefined): IndexerState {
	if (test?.state === "queued" || test?.state === "testing") return test.state;
	if (!indexer.enabled) return "disabled";
	if (indexer.backoffUntil && hasPassed(test)) return "backoff";
	return test?.state ?? (indexer.backoffUntil ? "backoff" : "ready");
}

export function isFailing(indexer: Indexer, test: IndexerTest | undefined): boolean {
	return test?.state === "failed" || indexer.backoffUntil !== null;
}
