import type { Release } from "~/models/release";
import type { ServiceClient } from "./service-client";

export type IndexerSummary = { indexerCount: number; enabledCount: number; failingCount: number };

/** Prowlarr. */
export interface IndexerManager extends ServiceClient {
	getSummary(signal?: AbortSignal): Promise<IndexerSummary>;
	searchReleases(term: string, signal?: AbortSignal): Promise<Release[]>;
	/** Sends the release to the download client that is configured in Prowlarr. */
	sendRelease(release: Release): Promise<void>;
}
