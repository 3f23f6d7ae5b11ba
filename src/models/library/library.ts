import type { Title, TitleKind } from "./title";

export const LIBRARY_SEGMENTS = ["tv", "movies", "music"] as const;
export const STATUS_FILTERS = ["all", "monitored", "missing"] as const;
export const LIBRARY_SORTS = ["title", "titleDescending", "added", "addedAscending"] as const;

export type LibrarySegment = (typeof LIBRARY_SEGMENTS)[number];
type StatusFilter = (typeof STATUS_FILTERS)[number];
export type LibrarySort = (typeof LIBRARY_SORTS)[number];

export const SEGMENT_BY_KIND: Record<TitleKind, LibrarySegment> = {
	series: "tv",
	movie: "movies",
	artist: "music",
	audiobook: "music",
};

/** Null admits every instance or kind. */
export type LibraryFilter = {
	status: StatusFilter;
	instanceId: string | null;
	kind: TitleKind | null;
};

export const NO_FILTER: LibraryFilter = { status: "all", instanceId: null, kind: null };

/** One tile of the library. */
export type LibraryEntry = {
	/** The title on each instance that has it, in the order of the instances. */
	copies: [Title, ...Title[]];
	searchKey: string;
	/** `searchKey` without a leading article. */
	sortKey: string;
	/** The latest `addedAt` of the copies. */
	addedAt: string;
};

const PLAIN_TEXT = /^[a-z0-9 ]*$/;
const NON_ASCII = /[^ -~]/;
const ACCENTS_AND_PUNCTUATION = /[\u0300-\u036f'"`´‘’“”«».,:;!?¡¿()[\]/·–—-]/g;
const WORD_SEPARATORS = /[\s/–—-]+/;
const LEADING_ARTICLE = /^(?:the|an?) /;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_EQUIVALENTS: Record<string, string> = {
	ß: "ss",
	æ: "ae",
	œ: "oe",
	ø: "o",
	ł: "l",
	đ: "d",
	ð: "d",
	þ: "th",
	ı: "i",
	ς: "σ",
};
const UNDECOMPOSED_LETTERS = new RegExp(`[${Object.keys(LETTER_EQUIVALENTS).join("")}]`, "g");

function decomposeLetters(text: string): string {
	return text
		.normalize("NFKD")
		.replace(UNDECOMPOSED_LETTERS, (letter) => LETTER_EQUIVALENTS[letter] ?? letter);
}

/** Removes case, accents and punctuation. Most titles need only the first step. */
export function createSearchKey(text: string): string {
	const lowerCase = text.toLowerCase();
	if (PLAIN_TEXT.test(lowerCase)) return lowerCase;
	const decomposed = NON_ASCII.test(lowerCase) ? decomposeLetters(lowerCase) : lowerCase;
	return decomposed.replace(ACCENTS_AND_PUNCTUATION, "");
}

function createEntry(title: Title): LibraryEntry {
	const searchKey = createSearchKey(title.title);
	const sortKey = searchKey.replace(LEADING_ARTICLE, "");
	return { copies: [title], searchKey, sortKey, addedAt: title.addedAt };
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
		for (const title of titles) {
			const shared = entriesByExternalId.get(title.externalId);
			const lastCopy = shared?.copies.at(-1);
			if (
				shared &&
				lastCopy &&
				lastCopy.instanceId !== title.instanceId &&
				isSameWork(lastCopy, title)
			) {
				shared.copies.push(title);
				if (title.addedAt > shared.addedAt) shared.addedAt = title.addedAt;
			} else {
				const entry = createEntry(title);
				entries.push(entry);
				entriesByExternalId.set(title.externalId, entry);
			}
		}
	}
	return entries;
}

type Comparator = (first: LibraryEntry, second: LibraryEntry) => number;

/** Equal names are ordered by year. */
const compareByTitle: Comparator = (first, second) => {
	if (first.sortKey < second.sortKey) return -1;
	if (first.sortKey > second.sortKey) return 1;
	return (first.copies[0].year ?? 0) - (second.copies[0].year ?? 0);
};

const compareNewestFirst: Comparator = (first, second) => {
	if (first.addedAt > second.addedAt) return -1;
	return first.addedAt < second.addedAt ? 1 : compareByTitle(first, second);
};

export function sortEntries(entries: readonly LibraryEntry[], sort: LibrarySort): LibraryEntry[] {
	const isByTitle = sort === "title" || sort === "titleDescending";
	const sorted = entries.slice().sort(isByTitle ? compareByTitle : compareNewestFirst);
	return sort === "titleDescending" || sort === "addedAscending" ? sorted.reverse() : sorted;
}

function matchesFilter(title: Title, { status, instanceId, kind }: LibraryFilter): boolean {
	if (instanceId !== null && title.instanceId !== instanceId) return false;
	if (kind !== null && title.kind !== kind) return false;
	return status === "all" || (status === "missing" ? title.isMissing : title.monitored);
}

/** The copies that a tile stands for under `filter`, and that its actions affect. */
export function listMatchingCopies({ copies }: LibraryEntry, filter: LibraryFilter): Title[] {
	return copies.filter((title) => matchesFilter(title, filter));
}

export function filterEntries(entries: LibraryEntry[], filter: LibraryFilter): LibraryEntry[] {
	const isMatch = (title: Title) => matchesFilter(title, filter);
	return entries.filter(({ copies }) => copies.some(isMatch));
}

/** Keeps the entries whose name contains each word of `text`. A word can also be the year. */
export function searchEntries(entries: LibraryEntry[], text: string): LibraryEntry[] {
	let matches = entries;
	for (const word of new Set(text.split(WORD_SEPARATORS).map(createSearchKey))) {
		if (word === "") continue;
		const year = Number(word);
		matches = matches.filter(
			({ searchKey, copies }) => searchKey.includes(word) || copies[0].year === year,
		);
	}
	return matches;
}
