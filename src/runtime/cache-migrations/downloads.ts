import type { CacheMigration } from "./cache-migration";

export const DOWNLOAD_MIGRATIONS: CacheMigration[] = [];
