export type RatingSource =
	"imdb" | "tmdb" | "rottenTomatoes" | "metacritic" | "tvdb" | "musicBrainz";

/** `value` is on the source's own scale: to 100 for `rottenTomatoes` and `metacritic`, otherwise to 10. */
export type Rating = { source: RatingSource; value: number };

/** `date` is a calendar date, `YYYY-MM-DD`. */
type ReleaseDate = { type: "cinema" | "digital" | "physical"; date: string };

export type ExternalSite = "imdb" | "tmdb" | "tvdb" | "musicBrainz" | "audible";

export type TitleMetadata = {
	certification: string | null;
	ratings: Rating[];
	releaseDates: ReleaseDate[];
	imdbId: string | null;
	youTubeTrailerId: string | null;
	collection: { tmdbId: number; title: string } | null;
	/** The title's page in its manager's web interface. It follows the base URL. */
	webPath: string | null;
};

export const EMPTY_TITLE_METADATA: TitleMetadata = {
	certification: null,
	ratings: [],
	releaseDates: [],
	imdbId: null,
	youTubeTrailerId: null,
	collection: null,
	webPath: null,
};

export const SERIES_TYPES = ["standard", "daily", "anime"] as const;
export const MINIMUM_AVAILABILITIES = ["announced", "inCinemas", "released"] as const;

/** The settings that only some kinds of title have. */
export type TitleSettings = {
	seriesType?: (typeof SERIES_TYPES)[number];
	seasonFolder?: boolean;
	minimumAvailability?: (typeof MINIMUM_AVAILABILITIES)[number];
	metadataProfileId?: number;
};

/** `role` is a character's name. It is null for a director. */
export type Credit = { tmdbId: number; name: string; isDirector: boolean; role: string | null };

export type CollectionMovie = { tmdbId: number; title: string; year: number | null };
