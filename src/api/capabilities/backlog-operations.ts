import type { Backlog, BacklogItem, BacklogKind, BlocklistEntry } from "~/models/library/backlog";
import type { IndexerAvailability } from "~/models/library/missing-reason";
import type { TitleScope } from "~/models/library/title";
import type { Page, PageRequest } from "~/models/paging";

export interface BlocklistOperations {
	/** Newest first. */
	listEntries(request: PageRequest, signal?: AbortSignal): Promise<Page<BlocklistEntry>>;
	/** An id that the blocklist no longer has is ignored. */
	removeEntries(entryIds: number[]): Promise<void>;
}

/** A manager's missing and cutoff-unmet items. */
export interface BacklogOperations {
	/** Only items that are monitored and released. */
	listItems(kind: BacklogKind, signal?: AbortSignal): Promise<Backlog>;
	/** Only where an item is an episode or an album. Elsewhere the missing items are the missing titles. */
	countMissingItems?(signal?: AbortSignal): Promise<number>;
	countCutoffUnmetItems(signal?: AbortSignal): Promise<number>;
	/** The items of `scope` that lack a file, including unmonitored and unreleased ones. */
	listItemsWithoutFile(scope: TitleScope, signal?: AbortSignal): Promise<BacklogItem[]>;
	getIndexerAvailability(signal?: AbortSignal): Promise<IndexerAvailability>;
	/** Listenarr lists its blocklist only per book, so it has none here. */
	blocklist?: BlocklistOperations;
}

/** The operations in which Sonarr, Radarr and Lidarr differ. */
export type BacklogReaders = Pick<
	BacklogOperations,
	"listItems" | "countMissingItems" | "countCutoffUnmetItems" | "listItemsWithoutFile"
>;
