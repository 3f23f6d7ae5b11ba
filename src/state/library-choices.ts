import { boolean, object, string } from "yup";
import {
	LIBRARY_LAYOUTS,
	LIBRARY_SEGMENTS,
	type LibraryLayout,
	type LibrarySegment,
} from "~/models/library/library";
import { type LibraryFilter, NO_FILTER, STATUS_FILTERS } from "~/models/library/library-filter";
import { getDefaultSort, type LibrarySort, SORT_FIELDS } from "~/models/library/library-sort";
import { createStoredAtom } from "./stored-atom";
import { createRecordSchema } from "./stored-value";

type LibraryChoices = {
	/** Null until the user has chosen one. */
	segment: LibrarySegment | null;
	filters: Partial<Record<LibrarySegment, LibraryFilter>>;
	sort: LibrarySort;
	layout: LibraryLayout;
};

type StoredChoices = {
	segment: string | null;
	filters: Record<string, object>;
	sort: string | LibrarySort;
};

const FORMAT_1_SORTS: Record<string, LibrarySort> = {
	title: { field: "title", isDescending: false },
	titleDescending: { field: "title", isDescending: true },
	added: { field: "added", isDescending: true },
	addedAscending: { field: "added", isDescending: false },
};

function renameSegment(segment: string | null): string | null {
	return segment === "films" ? "movies" : segment;
}

/** Format 1 names the movie segment "films", has a string as `sort`, three filter fields and no `layout`. */
function migrateChoices({ segment, filters, sort, ...otherChoices }: StoredChoices): object {
	return {
		layout: "grid",
		...otherChoices,
		segment: renameSegment(segment),
		filters: Object.fromEntries(
			Object.entries(filters).map(([key, filter]) => [
				renameSegment(key),
				{ ...NO_FILTER, ...filter },
			]),
		),
		sort: typeof sort === "string" ? FORMAT_1_SORTS[sort] : sort,
	};
}

export const libraryChoicesAtom = createStoredAtom<LibraryChoices>({
	key: "libraryChoices",
	schema: object({
		segment: string().nullable().oneOf(LIBRARY_SEGMENTS),
		filters: createRecordSchema(object({ status: string().required().oneOf(STATUS_FILTERS) })),
		sort: object({
			field: string().required().oneOf(SORT_FIELDS),
			isDescending: boolean().required(),
		}).required(),
		layout: string().required().oneOf(LIBRARY_LAYOUTS),
	}),
	defaultValue: { segment: null, filters: {}, sort: getDefaultSort("title"), layout: "grid" },
	migrate: migrateChoices,
	inventoryId: "preferences",
	isCopied: false,
	isRecoverable: true,
});
