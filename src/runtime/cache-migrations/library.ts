import { type CacheMigration, createDataMigration } from "./cache-migration";

/** The fields of `Title` that format 1 lacks. The next download of the library fills them. */
const TITLE_FIELD_DEFAULTS = {
	searchAlias: null,
	rating: null,
	status: null,
	nextReleaseAt: null,
	genres: [],
	qualityProfileId: null,
	tagIds: [],
	rootFolderPath: null,
	fileQuality: null,
	isCutoffUnmet: false,
};

export const LIBRARY_MIGRATIONS: CacheMigration[] = [
	createDataMigration("titles", (titles: object[]) =>
		titles.map((title) => ({ ...TITLE_FIELD_DEFAULTS, ...title })),
	),
	// The resource "title" also holds the arrays of a season's episodes or an album's tracks.
	createDataMigration("title", (data: object) =>
		Array.isArray(data) ? data : { ...TITLE_FIELD_DEFAULTS, ...data },
	),
];
