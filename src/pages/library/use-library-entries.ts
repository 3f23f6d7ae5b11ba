import { useDeferredValue, useMemo } from "react";
import {
	filterEntries,
	type LibraryEntry,
	mergeLibraries,
	searchEntries,
	sortEntries,
} from "~/models/library/library";
import type { Title } from "~/models/library/title";
import type { LibraryView } from "./use-library-view";

/** Each stage is memoized on its own inputs, so typing neither merges nor sorts again. */
export function useLibraryEntries(
	libraries: (Title[] | undefined)[],
	{ sort, filter: { status, instanceId, kind } }: LibraryView,
	text: string,
): { entries: LibraryEntry[]; totalCount: number } {
	const deferredText = useDeferredValue(text);
	const merged = useMemo(() => mergeLibraries(libraries), [libraries]);
	const sorted = useMemo(() => sortEntries(merged, sort), [merged, sort]);
	const filtered = useMemo(
		() => filterEntries(sorted, { status, instanceId, kind }),
		[sorted, status, instanceId, kind],
	);
	const entries = useMemo(() => searchEntries(filtered, deferredText), [filtered, deferredText]);
	return { entries, totalCount: merged.length };
}
