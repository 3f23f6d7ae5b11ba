import type { Title } from "~/models/library/title";

export type DiscoveryKind = "movie" | "series";

/** Identifies a movie or series in TMDB. The ids of the two kinds overlap. */
export type TmdbReference = { kind: DiscoveryKind; tmdbId: number };

export const DISCOVERY_LISTS = [
	"trending",
	"trending-movies",
	"trending-series",
	"popular-movies",
	"popular-series",
	"upcoming-movies",
	"upcoming-series",
] as const;

export type DiscoveryList = (typeof DISCOVERY_LISTS)[number];

export type Genre = { genreId: number; name: string };

/** TMDB has separate genre ids for each kind. */
export type GenreSelection = { kind: DiscoveryKind; genreId: number };

export type TitleSelection = DiscoveryList | GenreSelection;

export type DiscoveryTitle = TmdbReference & {
	title: string;
	year: number | null;
	/** A calendar date, `YYYY-MM-DD`. */
	releaseDate: string | null;
	overview: string;
	/** Paths on TMDB's image host. */
	posterPath: string | null;
	backdropPath: string | null;
	/** From 0 to 10. Null when nobody has voted. */
	rating: number | null;
};

export type CastMember = {
	personId: number;
	name: string;
	role: string;
	portraitPath: string | null;
};

export type CollectionReference = {
	collectionId: number;
	name: string;
	backdropPath: string | null;
};

export type Collection = CollectionReference & {
	overview: string;
	/** In the order of their release. */
	movies: DiscoveryTitle[];
};

export type DiscoveryDetail = DiscoveryTitle & {
	tagline: string | null;
	genres: Genre[];
	runtimeMinutes: number | null;
	seasonCount: number | null;
	/** The network of a series or the studio of a movie. */
	credit: string | null;
	tvdbId: number | null;
	cast: CastMember[];
	collection: CollectionReference | null;
	recommendations: DiscoveryTitle[];
};

export type TmdbImageSize = "w185" | "w342" | "w780";

export function getTmdbKey({ kind, tmdbId }: { kind: string; tmdbId: number | null }): string {
	return `${kind}:${tmdbId}`;
}

/** Keeps each key at its first index, because TMDB repeats rows across pages. */
export function removeDuplicates<Item>(
	items: Item[],
	getKey: (item: Item) => string | number,
): Item[] {
	return [...new Map(items.map((item) => [getKey(item), item])).values()];
}

/** Older versions of Sonarr know a series only by its TVDB id. */
export function findLibraryEntries(
	titles: Title[],
	{ kind, tmdbId, tvdbId }: TmdbReference & { tvdbId: number | null },
): Title[] {
	const externalId = getExternalId({ kind, tmdbId, tvdbId });
	return titles.filter(
		(title) =>
			title.kind === kind &&
			(title.tmdbId === tmdbId || (externalId !== null && title.externalId === externalId)),
	);
}

/** The id by which Radarr or Sonarr adds the title. Null for a series that TVDB does not list. */
export function getExternalId({
	kind,
	tmdbId,
	tvdbId,
}: TmdbReference & { tvdbId: number | null }): string | null {
	return (kind === "movie" ? tmdbId : tvdbId)?.toString() ?? null;
}

/** Removes whitespace and the `Bearer` scheme from a pasted token. */
export function normalizeTmdbToken(input: string): string {
	return input.replace(/^\s*Bearer\s/i, "").replace(/\s/g, "");
}
