import type { CacheMigration } from "./cache-migration";

export const SUBTITLE_MIGRATIONS: CacheMigration[] = [];
