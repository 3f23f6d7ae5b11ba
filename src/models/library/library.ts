import type { Title, TitleKind } from "./title";
import { createSearchKey, createSortKey, listSearchWords } from "./title-text";

export const LIBRARY_SEGMENTS = ["tv", "movies", "music"] as const;
export const LIBRARY_LAYOUTS = ["grid", "list"] as const;

export type LibrarySegment = (typeof LIBRARY_SEGMENTS)[number];
export type LibraryLayout = (typeof LIBRARY_LAYOUTS)[number];

export const SEGMENT_BY_KIND: Record<TitleKind, LibrarySegment> = {
	series: "tv",
	movie: "movies",
	artist: "music",
	audiobook: "music",
};

/** One tile or row of the library. */
export type LibraryEntry = {
	/** The title on each instance that has it, in the order of the instances. */
	copies: [Title, ...Title[]];
	sortKey: string;
};

function createEntry(title: Title): LibraryEntry {
	return { copies: [title], sortKey: createSortKey(title.title) };
}

export function getEntryKey({ copies: [{ instanceId, remoteId }] }: LibraryEntry): string {
	return `${instanceId}/${remoteId}`;
}

export function isSameWork(first: Title, second: Title): boolean {
	return (
		first.externalId !== null &&
		first.externalId === second.externalId &&
		first.kind === second.kind
	);
}

/** Joins the titles that different instances share. `libraries` has one list per instance. */
export function mergeLibraries(libraries: readonly (Title[] | undefined)[]): LibraryEntry[] {
	const lists = libraries.filter((titles) => titles !== undefined);
	if (lists.length === 1) return lists[0]?.map(createEntry) ?? [];

	const entries: LibraryEntry[] = [];
	const entriesByExternalId = new Map<string | null, LibraryEntry>();
	for (const titles of lists) {
		const isFirstList = entries.length === 0;
		for (const title of titles) {
			const shared = isFirstList ? undefined : entriesByExternalId.get(title.externalId);
			const lastCopy = shared?.copies.at(-1);
			if (
				shared &&
				lastCopy &&
				lastCopy.instanceId !== title.instanceId &&
				isSameWork(lastCopy, title)
			) {
				shared.copies.push(title);
			} else {
				const entry = createEntry(title);
				entries.push(entry);
				entriesByExternalId.set(title.externalId, entry);
			}
		}
	}
	return entries;
}

/** Filled by the first search, so opening the library does not compute the keys. */
const searchKeysByEntry = new WeakMap<LibraryEntry, string>();

function getSearchKey(entry: LibraryEntry): string {
	const searchKey =
		searchKeysByEntry.get(entry) ??
		createSearchKey(
			entry.copies.map(({ title, searchAlias }) => `${title} ${searchAlias ?? ""}`).join(" "),
		);
	searchKeysByEntry.set(entry, searchKey);
	return searchKey;
}

/** Keeps the entries whose names contain each word of `text`. A word can also be the year. */
export function searchEntries(entries: LibraryEntry[], text: string): LibraryEntry[] {
	let matches = entries;
	for (const word of listSearchWords(text)) {
		const year = Number(word);
		matches = matches.filter(
			(entry) => getSearchKey(entry).includes(word) || entry.copies[0].year === year,
		);
	}
	return matches;
}

/** `searchEntries` in the order of relevance: equal names, names that start with `text`, then the others. */
export function rankMatches(entries: LibraryEntry[], text: string): LibraryEntry[] {
	const typedKey = createSortKey(text);
	const matches = searchEntries(entries, text);
	return [
		...matches.filter(({ sortKey }) => sortKey === typedKey),
		...matches.filter(({ sortKey }) => sortKey !== typedKey && sortKey.startsWith(typedKey)),
		...matches.filter(({ sortKey }) => !sortKey.startsWith(typedKey)),
	];
}
