import { EMPTY_TITLE_METADATA } from "~/models/library/title-metadata";
import { type CacheMigration, createDataMigration } from "./cache-migration";

/** The `title` resource holds a detail, which is an object, or the parts of a group, which are an array. */
export const TITLE_MIGRATIONS: CacheMigration[] = [
	createDataMigration("title", (data: object) =>
		Array.isArray(data)
			? data
			: { ...data, directory: null, metadata: EMPTY_TITLE_METADATA, settings: null },
	),
];
