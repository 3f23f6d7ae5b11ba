import { CURATED_ARTISTS, CURATED_BOOKS } from "./curated-audio";
import { CURATED_MOVIES, FOUR_K_ONLY_MOVIES } from "./curated-movies";
import { CURATED_SERIES } from "./curated-series";
import type { CuratedTitle, CuratedTitles } from "./curated-title";
import { pickInteger, pickItem } from "./random";

export type CatalogKind = "series" | "movie" | "artist" | "book";

export type CatalogTitle = {
	kind: CatalogKind;
	/** Its id in `sonarr`, `radarr`, `lidarr` or `listenarr`. Null when it is in no library. */
	libraryId: number | null;
	/** Unique across all kinds. */
	tmdbId: number;
	tvdbId: number;
	/** What its manager identifies it by: TVDB id, TMDB id, MusicBrainz id or ASIN. */
	externalId: string;
	title: string;
	year: number;
	genres: string[];
	/** Network, studio, origin or author. */
	credit: string;
	overview: string;
	hasArtwork: boolean;
};

export const CURATED_TITLES: Record<CatalogKind, CuratedTitles> = {
	series: CURATED_SERIES,
	movie: CURATED_MOVIES,
	artist: CURATED_ARTISTS,
	book: CURATED_BOOKS,
};

const ID_BASES = { movie: 1_000_000, series: 2_000_000, artist: 3_000_000, book: 4_000_000 };
const EXTERNAL_ID_OFFSET = 900_000;
const FOUR_K_ID_OFFSET = 950_000;
const TVDB_ID_OFFSET = 5_000_000;

const ADJECTIVES =
	"Amber Broken Crimson Distant Electric Fading Golden Hidden Iron Jade Kindred Lonely Midnight Narrow Open Pale Quiet Restless Silver Tender Unseen Velvet Wild Young".split(
		" ",
	);
const NOUNS =
	"Archive Bridge Canyon Daughter Engine Frontier Garden Horizon Island Junction Kingdom Lantern Mirror Nomad Outpost Promise Quarry River Summer Tower Union Valley Witness Year".split(
		" ",
	);

/** A two-word name that depends only on `key`, for generated titles, episodes and tracks. */
export function generateName(key: string): string {
	return `${pickItem(`${key}/adjective`, ADJECTIVES)} ${pickItem(`${key}/noun`, NOUNS)}`;
}

function generateTitle(kind: CatalogKind, key: string): CuratedTitle {
	const [, , genres, credit, , overview] = pickItem(key, CURATED_TITLES[kind].library);
	const title = `${generateName(key)} of the ${generateName(`${key}/suffix`)}`;
	return [title, pickInteger(`${key}/year`, 1975, 2025), genres, credit, "rings/gold", overview];
}

function createTitle(
	kind: CatalogKind,
	[title, year, genres, credit, style, overview]: CuratedTitle,
	serialNumber: number,
): CatalogTitle {
	const tmdbId = ID_BASES[kind] + serialNumber;
	const tvdbId = tmdbId + TVDB_ID_OFFSET;
	const externalIds = {
		series: `${tvdbId}`,
		movie: `${tmdbId}`,
		artist: `00000000-0000-4000-8000-00000${tmdbId}`,
		book: `B00${tmdbId}`,
	};
	return {
		kind,
		libraryId: serialNumber < EXTERNAL_ID_OFFSET ? serialNumber : null,
		tmdbId,
		tvdbId,
		externalId: externalIds[kind],
		title,
		year,
		genres: genres.split(", "),
		credit,
		overview,
		hasArtwork: style !== null,
	};
}

/** The curated titles first, with `libraryId` from 1, then generated ones up to `itemCount`. */
export function listLibraryTitles(
	kind: CatalogKind,
	{ seed = 1, itemCount }: { seed?: number; itemCount?: number } = {},
): CatalogTitle[] {
	const { library } = CURATED_TITLES[kind];
	return Array.from({ length: itemCount ?? library.length }, (_, index) =>
		createTitle(kind, library[index] ?? generateTitle(kind, `${seed}/${kind}/${index}`), index + 1),
	);
}

/** The titles that a lookup finds and that no library has. */
export function listExternalTitles(kind: CatalogKind): CatalogTitle[] {
	return CURATED_TITLES[kind].external.map((row, index) =>
		createTitle(kind, row, EXTERNAL_ID_OFFSET + index + 1),
	);
}

/** The movies that `radarr4k` has and `radarr` does not. */
export function listFourKOnlyMovies(): CatalogTitle[] {
	return FOUR_K_ONLY_MOVIES.map((row, index) =>
		createTitle("movie", row, FOUR_K_ID_OFFSET + index + 1),
	);
}

export function listCuratedTitles(kind: CatalogKind): CatalogTitle[] {
	return [...listLibraryTitles(kind), ...listExternalTitles(kind)];
}

export function getCuratedTitle(kind: CatalogKind, title: string): CatalogTitle {
	const match = listCuratedTitles(kind).find((candidate) => candidate.title === title);
	if (!match) throw new Error(`No curated title matches kind=${kind}, title=${title}`);
	return match;
}

function createSearchKey(text: string): string {
	return text.normalize("NFD").replace(/\p{M}/gu, "").toLowerCase();
}

/** The titles that contain `term`, ignoring case and accents. */
export function searchCatalog(
	kind: CatalogKind,
	term: string,
	titles = listCuratedTitles(kind),
): CatalogTitle[] {
	return titles.filter(({ title }) => createSearchKey(title).includes(createSearchKey(term)));
}

/** `Salt & Ember` gives `Salt.and.Ember`. */
export function formatReleaseTitle(title: string): string {
	return title.replaceAll("&", "and").replaceAll("'", "").replaceAll(" ", ".");
}
