import type { CacheMigration } from "./cache-migration";

export const TITLE_MIGRATIONS: CacheMigration[] = [];
