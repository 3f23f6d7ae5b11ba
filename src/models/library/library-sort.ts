import type { LibraryEntry } from "./library";
import { type LibraryFilter, listMatchingCopies } from "./library-filter";
import type { Title } from "./title";

export const SORT_FIELDS = ["title", "added", "size", "year", "rating", "nextRelease"] as const;

export type SortField = (typeof SORT_FIELDS)[number];

export type LibrarySort = { field: SortField; isDescending: boolean };

export const INDEX_LETTERS = [..."#ABCDEFGHIJKLMNOPQRSTUVWXYZ"];

type SortValue = string | number;

/** The direction in which a newly chosen field sorts. */
export function getDefaultSort(field: SortField): LibrarySort {
	return { field, isDescending: field !== "title" && field !== "nextRelease" };
}

export function sumSizes(copies: Title[]): number {
	return copies.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}

export function getLatestAddition(copies: Title[]): string {
	let latest = "";
	for (const { addedAt } of copies) if (addedAt > latest) latest = addedAt;
	return latest;
}

/** Null for an entry without a value. */
const VALUE_GETTERS: Record<Exclude<SortField, "title">, (copies: Title[]) => SortValue | null> = {
	added: (copies) => getLatestAddition(copies) || null,
	size: (copies) => sumSizes(copies) || null,
	year: ([title]) => title?.year ?? null,
	rating: ([title]) => title?.rating ?? null,
	nextRelease: (copies) => copies.find((title) => title.nextReleaseAt)?.nextReleaseAt ?? null,
};

/** Equal names are ordered by year. */
function compareByTitle(first: LibraryEntry, second: LibraryEntry): number {
	if (first.sortKey !== second.sortKey) return first.sortKey < second.sortKey ? -1 : 1;
	return (first.copies[0].year ?? 0) - (second.copies[0].year ?? 0);
}

/**
 * Entries with equal values are in title order. Those without a value go last in both directions.
 * With `filter`, an entry's value comes from the copies that pass it, as its tile's does.
 */
export function sortEntries(
	entries: readonly LibraryEntry[],
	{ field, isDescending }: LibrarySort,
	filter?: LibraryFilter,
): LibraryEntry[] {
	if (field === "title") {
		const sorted = entries.slice().sort(compareByTitle);
		return isDescending ? sorted.reverse() : sorted;
	}
	const direction = isDescending ? -1 : 1;
	const getValue = VALUE_GETTERS[field];
	return entries
		.map((entry) => ({
			entry,
			value: getValue(filter ? listMatchingCopies(entry, filter) : entry.copies),
		}))
		.sort((first, second) => {
			if (first.value === second.value) return compareByTitle(first.entry, second.entry);
			if (first.value === null) return 1;
			if (second.value === null) return -1;
			return first.value < second.value ? -direction : direction;
		})
		.map(({ entry }) => entry);
}

/** The index of the first entry of `letter`, or of the following letter when it has none. `entries` is in title order. */
export function findLetterIndex(
	entries: readonly LibraryEntry[],
	letter: string,
	isDescending: boolean,
): number {
	const initial = letter.toLowerCase();
	const isReached = ({ sortKey }: LibraryEntry): boolean => {
		if (letter === "#") return !isDescending || sortKey < "a";
		return isDescending ? sortKey.charAt(0) <= initial : sortKey >= initial;
	};
	const index = entries.findIndex(isReached);
	return index < 0 ? entries.length - 1 : index;
}
