import type { CacheMigration } from "./cache-migration";

export const QUEUE_MIGRATIONS: CacheMigration[] = [];
