import type { Page } from "~/models/paging";
import { type CacheMigration, createDataMigration } from "./cache-migration";
import { addPageCount } from "./paged-lists";

const ADDED_REQUEST_FIELDS = {
	tvdbId: null,
	managerTitleId: null,
	destination: { serverId: null, profileId: null, rootFolder: null },
};

export const REQUEST_MIGRATIONS: CacheMigration[] = [
	createDataMigration("requests", ({ items, hasMore }: Page<object>) =>
		addPageCount({ items: items.map((item) => ({ ...item, ...ADDED_REQUEST_FIELDS })), hasMore }),
	),
	{
		resource: "requests",
		// The key gained `requesterId`, which is null for everyone's requests.
		migrateEntry: ({ queryKey, data }) => ({ queryKey: [...queryKey, null], data }),
	},
	createDataMigration("summary", (summary: { capability: string }) =>
		summary.capability === "requests" ? { ...summary, openIssueCount: 0 } : summary,
	),
];
