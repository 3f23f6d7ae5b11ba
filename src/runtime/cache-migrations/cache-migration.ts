import type { QueryKey } from "@tanstack/react-query";
import type { Store } from "~/state/dependencies";

/** The resources that cache format 1 persists. */
type Format1Resource =
	| "calendar"
	| "disks"
	| "downloads"
	| "healthIssues"
	| "history"
	| "indexers"
	| "indexerUsage"
	| "missingSubtitles"
	| "pauseAllIds"
	| "playHistory"
	| "queueItems"
	| "requestedTitle"
	| "requests"
	| "servedManagers"
	| "streamActivity"
	| "summary"
	| "title"
	| "titles"
	| "titleSubtitles";

export type CacheEntry<Data = unknown> = { queryKey: QueryKey; data: Data };

/** One step from cache format 1 to the current format. The steps of one resource run in sequence. */
export type CacheMigration = {
	resource: Format1Resource;
	/** Returns null to remove the entry, as after moving its data into `store`, and an array to split it. */
	migrateEntry(entry: CacheEntry<never>, store: Store): CacheEntry | CacheEntry[] | null;
};

/** A step that keeps the query key. Annotate `data` with the fields of format 1 that the step reads. */
export function createDataMigration(
	resource: Format1Resource,
	migrateData: (data: never, queryKey: QueryKey) => unknown,
): CacheMigration {
	return {
		resource,
		migrateEntry: ({ queryKey, data }) => ({ queryKey, data: migrateData(data, queryKey) }),
	};
}
