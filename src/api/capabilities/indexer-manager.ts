import type { Indexer, IndexerTestResult, IndexerUsage } from "~/models/indexers/indexer";
import type { SearchFilter } from "~/models/indexers/indexer-search";
import type { Release } from "~/models/library/release";
import type { ServiceClient } from "./service-client";

export type IndexerSummary = { indexerCount: number; enabledCount: number; failingCount: number };

/** Prowlarr. */
export interface IndexerManager extends ServiceClient {
	getSummary(signal?: AbortSignal): Promise<IndexerSummary>;
	searchReleases(term: string, filter?: SearchFilter, signal?: AbortSignal): Promise<Release[]>;
	/** Sends the release to the download client that is configured in Prowlarr. */
	sendRelease(release: Release): Promise<void>;
	/** Sorted by name. */
	listIndexers(signal?: AbortSignal): Promise<Indexer[]>;
	/** The traffic since the ISO 8601 instant `start`. */
	listIndexerUsage(start: string, signal?: AbortSignal): Promise<IndexerUsage[]>;
	setIndexerEnabled(indexerId: number, enabled: boolean): Promise<void>;
	/** A failing indexer is a result. It throws only when Prowlarr itself fails. */
	testIndexer(indexerId: number, signal?: AbortSignal): Promise<IndexerTestResult>;
}
