import { useDeferredValue, useMemo } from "react";
import { type LibraryEntry, mergeLibraries, searchEntries } from "~/models/library/library";
import {
	filterEntries,
	type LibraryFilter,
	type StatusFilter,
	sumMatchingSizes,
} from "~/models/library/library-filter";
import { type LibrarySort, sortEntries } from "~/models/library/library-sort";
import type { Title } from "~/models/library/title";

export type LibraryEntries = {
	/** Every entry of the segment, unfiltered. */
	allEntries: LibraryEntry[];
	/** Filtered and sorted. */
	entries: LibraryEntry[];
	sizeBytes: number;
	/** How many entries each one-tap filter would show together with the other filters. */
	statusCounts: Partial<Record<StatusFilter, number>>;
};

/** Each stage is memoized on its own inputs, so typing neither merges nor sorts again. */
export function useLibraryEntries(
	libraries: (Title[] | undefined)[],
	sort: LibrarySort,
	filter: LibraryFilter,
	text: string,
): LibraryEntries {
	const deferredText = useDeferredValue(text);
	const allEntries = useMemo(() => mergeLibraries(libraries), [libraries]);
	// The title order does not depend on `filter`, so a new filter does not sort it again.
	const sortFilter = sort.field === "title" ? undefined : filter;
	const sorted = useMemo(
		() => sortEntries(allEntries, sort, sortFilter),
		[allEntries, sort, sortFilter],
	);
	const filtered = useMemo(() => filterEntries(sorted, filter), [sorted, filter]);
	const entries = useMemo(() => searchEntries(filtered, deferredText), [filtered, deferredText]);
	const sizeBytes = useMemo(() => sumMatchingSizes(entries, filter), [entries, filter]);
	const statusCounts = useMemo(
		() => ({
			missing: filterEntries(allEntries, { ...filter, status: "missing" }).length,
			cutoffUnmet: filterEntries(allEntries, { ...filter, status: "cutoffUnmet" }).length,
		}),
		[allEntries, filter],
	);
	return { allEntries, entries, sizeBytes, statusCounts };
}
