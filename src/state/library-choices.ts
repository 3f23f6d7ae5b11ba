import type { LibraryFilter, LibrarySegment, LibrarySort } from "~/models/library/library";
import { createStoredAtom } from "./stored-atom";

type LibraryChoices = {
	/** Null until the user has chosen one. */
	segment: LibrarySegment | null;
	filters: Partial<Record<LibrarySegment, LibraryFilter>>;
	sort: LibrarySort;
};

export const libraryChoicesAtom = createStoredAtom<LibraryChoices>(
	"libraryChoices",
	{ segment: null, filters: {}, sort: "title" },
	{ isRecoverable: true },
);
