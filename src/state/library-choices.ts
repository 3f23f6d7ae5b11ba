import { object, string } from "yup";
import {
	LIBRARY_SEGMENTS,
	LIBRARY_SORTS,
	type LibraryFilter,
	type LibrarySegment,
	type LibrarySort,
} from "~/models/library/library";
import { createStoredAtom } from "./stored-atom";
import { createRecordSchema } from "./stored-value";

type LibraryChoices = {
	/** Null until the user has chosen one. */
	segment: LibrarySegment | null;
	filters: Partial<Record<LibrarySegment, LibraryFilter>>;
	sort: LibrarySort;
};

type Format1Choices = { segment: string | null; filters: Record<string, unknown> };

/** Format 1 names the movie segment "films". */
function renameMovieSegment(choices: Format1Choices): Format1Choices {
	const { films, ...filters } = choices.filters;
	return {
		...choices,
		segment: choices.segment === "films" ? "movies" : choices.segment,
		filters: films ? { ...filters, movies: films } : filters,
	};
}

export const libraryChoicesAtom = createStoredAtom<LibraryChoices>({
	key: "libraryChoices",
	schema: object({
		segment: string().nullable().oneOf(LIBRARY_SEGMENTS),
		filters: createRecordSchema(object({ status: string().required() })),
		sort: string().required().oneOf(LIBRARY_SORTS),
	}),
	defaultValue: { segment: null, filters: {}, sort: "title" },
	migrate: renameMovieSegment,
	inventoryId: "preferences",
	isCopied: false,
	isRecoverable: true,
});
