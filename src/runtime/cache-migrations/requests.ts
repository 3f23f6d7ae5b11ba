import type { CacheMigration } from "./cache-migration";

export const REQUEST_MIGRATIONS: CacheMigration[] = [];
