import type { CalendarEntry } from "~/models/calendar/calendar-entry";
import type { Title } from "~/models/library/title";
import {
	isObject,
	type JsonObject,
	readArray,
	readBoolean,
	readNumber,
	readObject,
	readOptionalString,
	readPositiveNumber,
	readString,
	readStrings,
} from "../http/decode";
import {
	createCalendarEntry,
	type InstantRange,
	isDateInRange,
	readCalendarDate,
} from "../managers/calendar";
import { getCoverPath, mapMediaFile, readTitleStatus } from "../servarr/fields";
import type { DetailFields } from "../servarr/manager-profile";
import { readQualityName } from "../servarr/release";

const COVER_DIRECTORY = "/api/v3/mediacover";

const RELEASE_FIELDS = [
	["inCinemas", "cinema"],
	["digitalRelease", "digital"],
	["physicalRelease", "physical"],
] as const;

export function mapMovie(instanceId: string, raw: JsonObject): Title {
	const tmdbId = readPositiveNumber(raw.tmdbId);
	const monitored = readBoolean(raw.monitored);
	const hasFile = readBoolean(raw.hasFile) || readNumber(raw.movieFileId) > 0;
	const isAvailable = readBoolean(raw.isAvailable);
	const isIncomplete = !hasFile && isAvailable;
	const ratings = readObject(raw.ratings);
	const file = readObject(raw.movieFile);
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
		rating: readPositiveNumber(readObject(ratings.imdb ?? ratings.tmdb).value),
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

export function mapMovieDetail(raw: JsonObject): DetailFields {
	return {
		backdrop: getCoverPath(COVER_DIRECTORY, raw, "fanart"),
		groups: [],
		files: isObject(raw.movieFile) ? [mapMediaFile(raw.movieFile)] : [],
	};
}

/** Radarr returns a film once when any of its dates is in `range`; each such date is one entry. */
export function mapCalendarMovie(
	instanceId: string,
	raw: JsonObject,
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
