import type { Title } from "~/models/library/title";

export type DiscoveryKind = "movie" | "series";

/** Identifies a film or series in TMDB. The ids of the two kinds overlap. */
export type TmdbReference = { kind: DiscoveryKind; tmdbId: number };

export const DISCOVERY_LISTS = [
	"trending",
	"trending-films",
	"trending-series",
	"popular-films",
	"popular-series",
] as const;

export type DiscoveryList = (typeof DISCOVERY_LISTS)[number];

export type DiscoveryTitle = TmdbReference & {
	title: string;
	year: number | null;
	overview: string;
	/** Paths on TMDB's image host. */
	posterPath: string | null;
	backdropPath: string | null;
	/** From 0 to 10. Null when nobody has voted. */
	rating: number | null;
};

export const MAX_CAST_COUNT = 12;

export type CastMember = { name: string; role: string; portraitPath: string | null };

export type DiscoveryDetail = DiscoveryTitle & {
	tagline: string | null;
	genres: string[];
	runtimeMinutes: number | null;
	seasonCount: number | null;
	/** The network of a series or the studio of a film. */
	credit: string | null;
	tvdbId: number | null;
	cast: CastMember[];
	recommendations: DiscoveryTitle[];
};

export type TmdbImageSize = "w185" | "w342" | "w780";

export function getTmdbKey({ kind, tmdbId }: { kind: string; tmdbId: number | null }): string {
	return `${kind}:${tmdbId}`;
}

/** Keeps the first occurrence of each title, because TMDB repeats titles across pages. */
export function removeDuplicateTitles(titles: DiscoveryTitle[]): DiscoveryTitle[] {
	const titlesByKey = new Map<string, DiscoveryTitle>();
	for (const title of titles) {
		if (!titlesByKey.has(getTmdbKey(title))) titlesByKey.set(getTmdbKey(title), title);
	}
	return [...titlesByKey.values()];
}

/** Older versions of Sonarr know a series only by its TVDB id. */
export function findLibraryEntries(
	titles: Title[],
	{ kind, tmdbId, tvdbId }: DiscoveryDetail,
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
