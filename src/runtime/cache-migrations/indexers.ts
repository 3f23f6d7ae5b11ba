import type { CacheMigration } from "./cache-migration";

export const INDEXER_MIGRATIONS: CacheMigration[] = [];
