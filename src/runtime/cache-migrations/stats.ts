import type { CacheMigration } from "./cache-migration";

export const STATS_MIGRATIONS: CacheMigration[] = [];
