import type { CacheMigration } from "./cache-migration";

export const INSTANCE_MIGRATIONS: CacheMigration[] = [];
