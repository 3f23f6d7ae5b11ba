import type { CalendarEntry } from "~/models/calendar/calendar-entry";
import type { Title } from "~/models/library/title";
import {
	type CollectionMovie,
	type Credit,
	MINIMUM_AVAILABILITIES,
} from "~/models/library/title-metadata";
import {
	isObject,
	readArray,
	readBoolean,
	readNumber,
	readObject,
	readOptionalString,
	readPositiveNumber,
	readString,
	readStrings,
	type Unverified,
} from "../http/decode";
import {
	createCalendarEntry,
	type InstantRange,
	isDateInRange,
	readCalendarDate,
} from "../managers/calendar";
import { getCoverPath, mapMediaFile, readRatings, readTitleStatus } from "../servarr/fields";
import type { DetailFields } from "../servarr/manager-profile";
import { readQualityName } from "../servarr/release";
import type { RatingWire } from "../servarr/wire/common";
import type { FileWire } from "../servarr/wire/files";
import type {
	CollectionMovieWire,
	CreditWire,
	MovieCollectionWire,
	MovieRatingsWire,
	MovieWire,
} from "./wire-types";

const COVER_DIRECTORY = "/api/v3/mediacover";

const RATING_SOURCES = ["imdb", "tmdb", "rottenTomatoes", "metacritic"] as const;

const RELEASE_FIELDS = [
	["inCinemas", "cinema"],
	["digitalRelease", "digital"],
	["physicalRelease", "physical"],
] as const;

export function mapMovie(instanceId: string, raw: Unverified<MovieWire>): Title {
	const tmdbId = readPositiveNumber(raw.tmdbId);
	const monitored = readBoolean(raw.monitored);
	const hasFile = readBoolean(raw.hasFile) || readNumber(raw.movieFileId) > 0;
	const isAvailable = readBoolean(raw.isAvailable);
	const isIncomplete = !hasFile && isAvailable;
	const ratings = readObject<MovieRatingsWire>(raw.ratings);
	const file = readObject<FileWire>(raw.movieFile);
	return {
		instanceId,
		remoteId: readNumber(raw.id),
		kind: "movie",
		externalId: tmdbId === null ? null : `${tmdbId}`,
		tmdbId,
		title: readString(raw.title),
		year: readPositiveNumber(raw.year),
		poster: getCoverPath(COVER_DIRECTORY, raw, "poster", "poster-500"),
		monitored,
		hasFile,
		isIncomplete,
		isMissing: monitored && isIncomplete,
		sizeBytes: readNumber(raw.sizeOnDisk),
		addedAt: readString(raw.added),
		searchAlias: raw.originalTitle === raw.title ? null : readOptionalString(raw.originalTitle),
		rating: readPositiveNumber(readObject<RatingWire>(ratings.imdb ?? ratings.tmdb).value),
		status: readTitleStatus(raw.status),
		nextReleaseAt: isAvailable ? null : readOptionalString(raw.releaseDate ?? raw.digitalRelease),
		genres: readStrings(raw.genres),
		qualityProfileId: readPositiveNumber(raw.qualityProfileId),
		tagIds: readArray(raw.tags).map(readNumber),
		rootFolderPath: readOptionalString(raw.rootFolderPath),
		fileQuality: readQualityName(file.quality),
		isCutoffUnmet: readBoolean(file.qualityCutoffNotMet),
	};
}

export function mapMovieDetail(raw: Unverified<MovieWire>): DetailFields {
	const ratings = readObject<MovieRatingsWire>(raw.ratings);
	const collection = readObject<MovieCollectionWire>(raw.collection);
	const collectionTmdbId = readPositiveNumber(collection.tmdbId);
	return {
		backdrop: getCoverPath(COVER_DIRECTORY, raw, "fanart"),
		groups: [],
		files: isObject(raw.movieFile) ? [mapMediaFile(raw.movieFile)] : [],
		metadata: {
			certification: readOptionalString(raw.certification),
			ratings: readRatings(RATING_SOURCES.map((source) => [source, ratings[source]])),
			releaseDates: RELEASE_FIELDS.flatMap(([field, type]) => {
				const date = readCalendarDate(raw[field]);
				return date ? [{ type, date }] : [];
			}),
			imdbId: readOptionalString(raw.imdbId),
			youTubeTrailerId: readOptionalString(raw.youTubeTrailerId),
			collection: collectionTmdbId
				? { tmdbId: collectionTmdbId, title: readString(collection.title) }
				: null,
			webPath: `/movie/${encodeURIComponent(readString(raw.titleSlug))}`,
		},
		settings: {
			minimumAvailability:
				MINIMUM_AVAILABILITIES.find((value) => value === raw.minimumAvailability) ?? "released",
		},
	};
}

/** The directors, then the cast in billing order. Other crew members are dropped. */
export function mapCredits(credits: Unverified<CreditWire>[]): Credit[] {
	const cast = credits
		.filter(({ type }) => type === "cast")
		.sort((first, second) => readNumber(first.order) - readNumber(second.order));
	return [...credits.filter(({ job }) => job === "Director"), ...cast].map((raw) => ({
		tmdbId: readNumber(raw.personTmdbId),
		name: readString(raw.personName),
		isDirector: raw.type !== "cast",
		role: readOptionalString(raw.character),
	}));
}

export function mapCollectionMovie(raw: Unverified<CollectionMovieWire>): CollectionMovie {
	return {
		tmdbId: readNumber(raw.tmdbId),
		title: readString(raw.title),
		year: readPositiveNumber(raw.year),
	};
}

/** Radarr returns a movie once when any of its dates is in `range`; each such date is one entry. */
export function mapCalendarMovie(
	instanceId: string,
	raw: Unverified<MovieWire>,
	range: InstantRange,
): CalendarEntry[] {
	const movie = mapMovie(instanceId, raw);
	return RELEASE_FIELDS.flatMap(([field, release]) => {
		const date = readCalendarDate(raw[field]);
		if (!date || !isDateInRange(date, range)) return [];
		return createCalendarEntry(movie, {
			id: `${release}-${movie.remoteId}`,
			subject: { type: "movie", release },
			time: { type: "date", date },
			hasFile: movie.hasFile,
		});
	});
}
