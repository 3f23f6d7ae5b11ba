import { parseQueryKey } from "~/queries/query-keys";
import { setPauseAllRecord } from "~/state/pause-all";
import { type CacheEntry, type CacheMigration, createDataMigration } from "./cache-migration";

export const QUEUE_MIGRATIONS: CacheMigration[] = [
	createDataMigration("queueItems", (items: object[]) =>
		items.map((item) => ({ ...item, canRetryImport: true, hasPostImportCategory: false })),
	),
	{
		resource: "pauseAllIds",
		migrateEntry({ queryKey, data: ids }: CacheEntry<string[]>, store) {
			const record = { pausesClient: false, ids, forcedIds: [], settledAt: 0 };
			setPauseAllRecord(store, parseQueryKey(queryKey).instanceId, record);
			return null;
		},
	},
];
