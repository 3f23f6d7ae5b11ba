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

function addTitleFields(title: { kind: string }): object {
	return {
		...TITLE_FIELD_DEFAULTS,
		...(title.kind === "series" && { storedSeasons: [] }),
		...title,
	};
}

export const LIBRARY_MIGRATIONS: CacheMigration[] = [
	createDataMigration("titles", (titles: { kind: string }[]) => titles.map(addTitleFields)),
	// The resource "title" also holds the arrays of a season's episodes or an album's tracks.
	createDataMigration("title", (data: { kind: string } | object[]) =>
		Array.isArray(data) ? data : addTitleFields(data),
	),
];
