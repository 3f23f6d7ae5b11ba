import type { TitleKind } from "./title";

export const MAX_TERM_LENGTH = 200;

type IdPattern = { pattern: RegExp; source: string; kinds: TitleKind[] };

/** The first group of each pattern is the id. A link can be anywhere in the text. */
const ID_PATTERNS: IdPattern[] = [
	{
		pattern: /\bimdb\.com\/(?:[a-z-]+\/)?title\/(tt\d+)/i,
		source: "imdb",
		kinds: ["series", "movie"],
	},
	{ pattern: /^(?:imdb:)?(tt\d{7,})$/i, source: "imdb", kinds: ["series", "movie"] },
	{ pattern: /\bthemoviedb\.org\/movie\/(\d+)/i, source: "tmdb", kinds: ["movie"] },
	{ pattern: /\bthemoviedb\.org\/tv\/(\d+)/i, source: "tmdb", kinds: ["series"] },
	{
		pattern: /\bthetvdb\.com\/(?:dereferrer\/series\/|\S*[?&]id=)(\d+)/i,
		source: "tvdb",
		kinds: ["series"],
	},
];

/** TVDB's pages have the series' name in the address, and no id. */
const TVDB_SLUG_PATTERN = /\bthetvdb\.com\/series\/([\w-]+)/i;

export type LookupTerm = {
	/** What the managers are asked for. */
	term: string;
	/** The kinds of title that a link can name. Null for plain text, which every source is asked for. */
	kinds: TitleKind[] | null;
};

/** Pasted text can have line breaks, repeated spaces and decomposed accents. */
export function normalizeTerm(text: string): string {
	return text.normalize("NFC").replace(/\s+/g, " ").trim();
}

/** Converts an IMDb, TMDB or TVDB link in `text` to the managers' id syntax, such as `imdb:tt0000001`. */
export function parseLookupTerm(text: string): LookupTerm {
	const term = normalizeTerm(text);
	for (const { pattern, source, kinds } of ID_PATTERNS) {
		const id = pattern.exec(term)?.[1];
		if (id) return { term: `${source}:${id.toLowerCase()}`, kinds };
	}
	const slug = TVDB_SLUG_PATTERN.exec(term)?.[1];
	return slug ? { term: slug.replaceAll("-", " "), kinds: ["series"] } : { term, kinds: null };
}
