import {
	type DiscoveryDetail,
	MAX_CAST_COUNT,
	type TmdbReference,
} from "~/models/discovery/discovery";
import type {
	Availability,
	MediaRequest,
	RequestedTitle,
	RequestStatus,
	RequestTier,
} from "~/models/requests/media-request";
import {
	type JsonObject,
	readBoolean,
	readEnum,
	readNumber,
	readObject,
	readObjects,
	readOptionalString,
	readString,
	readYear,
} from "../http/decode";
import { mapGenres } from "../tmdb/mappers";

const REQUEST_STATUSES: Record<string, RequestStatus> = {
	1: "pending",
	2: "approved",
	3: "declined",
	4: "failed",
	5: "completed",
};

/** 1 is "unknown" and 7 is "deleted": both can be requested. Status 6 depends on the product. */
const AVAILABILITIES: Record<string, Availability> = {
	2: "pending",
	3: "processing",
	4: "partially_available",
	5: "available",
};

const BLOCKLISTED_STATUS = 6;

/** What an open request means for the seasons that it names. */
const OPEN_REQUEST_AVAILABILITIES: Partial<Record<RequestStatus, Availability>> = {
	pending: "pending",
	approved: "processing",
	failed: "processing",
};

function readAvailability(media: JsonObject, is4k: boolean): Availability {
	return readEnum(is4k ? media.status4k : media.status, AVAILABILITIES, "not_requested");
}

function readSeasonNumbers(request: JsonObject): number[] {
	return readObjects(request.seasons)
		.map((season) => readNumber(season.seasonNumber))
		.sort((left, right) => left - right);
}

export function mapRequest(row: JsonObject, instanceId: string): MediaRequest {
	const media = readObject(row.media);
	const is4k = readBoolean(row.is4k);
	return {
		instanceId,
		id: readNumber(row.id),
		kind: (row.type ?? media.mediaType) === "tv" ? "series" : "movie",
		tmdbId: readNumber(media.tmdbId),
		status: readEnum(row.status, REQUEST_STATUSES, "unknown"),
		availability: readAvailability(media, is4k),
		is4k,
		requesterName: readString(readObject(row.requestedBy).displayName),
		seasonNumbers: readSeasonNumbers(row),
		createdAt: readString(row.createdAt),
	};
}

export function mapRequestedTitle(body: JsonObject): RequestedTitle {
	return {
		title: readString(body.title ?? body.name),
		year: readYear(body.releaseDate ?? body.firstAirDate),
		posterPath: readOptionalString(body.posterPath),
	};
}

export function readTvdbId(body: JsonObject): number | null {
	return readNumber(readObject(body.externalIds).tvdbId) || null;
}

export function mapTitleDetail(body: JsonObject, { kind, tmdbId }: TmdbReference): DiscoveryDetail {
	const [company] = readObjects(body.networks ?? body.productionCompanies);
	const seasons = readObjects(body.seasons).filter((season) => readNumber(season.seasonNumber) > 0);
	return {
		...mapRequestedTitle(body),
		kind,
		tmdbId,
		overview: readString(body.overview),
		backdropPath: readOptionalString(body.backdropPath),
		rating: readNumber(body.voteAverage) || null,
		tagline: readOptionalString(body.tagline),
		releaseDate: readOptionalString(body.releaseDate ?? body.firstAirDate),
		genres: mapGenres(body.genres),
		collection: null,
		runtimeMinutes: readNumber(body.runtime) || null,
		seasonCount: seasons.length || null,
		credit: readOptionalString(company?.name),
		tvdbId: readTvdbId(body),
		cast: readObjects(readObject(body.credits).cast)
			.slice(0, MAX_CAST_COUNT)
			.map((member) => ({
				personId: readNumber(member.id),
				name: readString(member.name),
				role: readString(member.character),
				portraitPath: readOptionalString(member.profilePath),
			})),
		recommendations: [],
	};
}

/** A season has no record of its own until the media server has scanned it, so requests count too. */
function mapSeasonAvailabilities(media: JsonObject, is4k: boolean): Map<number, Availability> {
	const availabilities = new Map<number, Availability>();
	for (const request of readObjects(media.requests)) {
		const availability =
			OPEN_REQUEST_AVAILABILITIES[readEnum(request.status, REQUEST_STATUSES, "unknown")];
		if (!availability || readBoolean(request.is4k) !== is4k) continue;
		for (const number of readSeasonNumbers(request)) availabilities.set(number, availability);
	}
	for (const season of readObjects(media.seasons)) {
		const availability = readAvailability(season, is4k);
		if (availability !== "not_requested")
			availabilities.set(readNumber(season.seasonNumber), availability);
	}
	return availabilities;
}

/** Overseerr has no blocklist, and uses the same status number for a deleted title. */
export function mapRequestTier(
	body: JsonObject,
	{ is4k, hasBlocklist }: { is4k: boolean; hasBlocklist: boolean },
): RequestTier {
	const media = readObject(body.mediaInfo);
	const seasonAvailabilities = mapSeasonAvailabilities(media, is4k);
	const isBlocklisted = hasBlocklist && media.status === BLOCKLISTED_STATUS;
	return {
		availability: isBlocklisted ? "blocklisted" : readAvailability(media, is4k),
		seasons: readObjects(body.seasons)
			.map((season) => ({
				seasonNumber: readNumber(season.seasonNumber),
				episodeCount: readNumber(season.episodeCount),
				availability: seasonAvailabilities.get(readNumber(season.seasonNumber)) ?? "not_requested",
			}))
			.filter((season) => season.seasonNumber > 0 && season.episodeCount > 0),
	};
}
