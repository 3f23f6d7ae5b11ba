import type { TitleMetadata, TitleSettings } from "./title-metadata";

export type TitleKind = "series" | "movie" | "artist" | "audiobook";

/** A path on the instance (it starts with "/" and follows the base URL) or an absolute third-party URL. */
export type ImageLocation = string;

export const TITLE_STATUSES = [
	"continuing",
	"upcoming",
	"ended",
	"announced",
	"inCinemas",
	"released",
] as const;

export type TitleStatus = (typeof TITLE_STATUSES)[number];

/** One library entry of one instance. Lists of these are persisted, so it stays small. */
export type Title = {
	instanceId: string;
	remoteId: number;
	kind: TitleKind;
	/** TVDB id of a series, TMDB id of a movie, MusicBrainz id of an artist or ASIN of a book. */
	externalId: string | null;
	tmdbId: number | null;
	title: string;
	year: number | null;
	poster: ImageLocation | null;
	monitored: boolean;
	hasFile: boolean;
	/** Released and not completely on disk. */
	isIncomplete: boolean;
	/** Monitored and incomplete. */
	isMissing: boolean;
	sizeBytes: number;
	/** ISO 8601 instant in UTC, or the empty string when the service has none. */
	addedAt: string;
	/** Other text that finds the title: a movie's original title when it differs, or a book's authors. */
	searchAlias: string | null;
	/** From 0 to 10. */
	rating: number | null;
	status: TitleStatus | null;
	/** ISO 8601 instant of the next episode or album, or of an unavailable movie's release. */
	nextReleaseAt: string | null;
	genres: string[];
	qualityProfileId: number | null;
	tagIds: number[];
	rootFolderPath: string | null;
	/** The quality name of a movie's file. */
	fileQuality: string | null;
	/** The file of a movie or a book is below its profile's cutoff. False for series and artists. */
	isCutoffUnmet: boolean;
	/** Only a series has it. */
	storedSeasons?: StoredSeason[];
};

/** A season with files. `episodeCount` counts the episodes that have one. */
export type StoredSeason = { seasonNumber: number; episodeCount: number; sizeBytes: number };

export type MediaFile = { quality: string | null; sizeBytes: number; name: string | null };

/** An episode, a track, or an audio file of a book. */
export type TitlePart = {
	id: number;
	number: string;
	title: string;
	/** ISO 8601 instant at which an episode airs. */
	airsAt: string | null;
	durationSeconds: number | null;
	/** Null when the part has no monitored flag of its own. */
	monitored: boolean | null;
	file: MediaFile | null;
};

/** A season (`id` is its number, 0 for specials) or an album. */
export type TitleGroup = {
	kind: "season" | "album";
	id: number;
	/** The album's title. Null for a season. */
	title: string | null;
	year: number | null;
	cover: ImageLocation | null;
	monitored: boolean;
	fileCount: number;
	partCount: number;
	sizeBytes: number;
};

export type TitleDetail = Title & {
	overview: string;
	backdrop: ImageLocation | null;
	/** Network, studio or authors. */
	credit: string | null;
	runtimeMinutes: number | null;
	/** The directory on the server that holds the title's files. */
	directory: string | null;
	metadata: TitleMetadata;
	/** Null in a detail that cache format 1 stored. */
	settings: TitleSettings | null;
	/** Seasons or albums, newest first. Empty for a movie or a book. */
	groups: TitleGroup[];
	/** The files of a movie or a book. */
	files: MediaFile[];
};

/** What an action applies to: a whole title, one season or album, or one episode. */
export type TitleScope =
	| { type: "title"; titleId: number }
	| { type: "group"; titleId: number; groupId: number }
	| { type: "part"; titleId: number; partId: number };

export type NamedOption = { id: number; name: string };
