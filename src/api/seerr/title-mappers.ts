import type { DiscoveryDetail, TmdbReference } from "~/models/discovery/discovery";
import type {
	Availability,
	RequestedTitle,
	RequestStatus,
	RequestTier,
} from "~/models/requests/media-request";
import {
	readBoolean,
	readNumber,
	readObject,
	readObjects,
	readOptionalString,
	readString,
	readYear,
	type Unverified,
} from "../http/decode";
import { mapCast, mapGenres } from "../tmdb/mappers";

import { readAvailability, readRequestStatus, readSeasonNumbers } from "./request-mappers";
import type {
	CastMemberWire,
	CompanyWire,
	CreditsWire,
	ExternalIdsWire,
	MediaInfoWire,
	MediaSeasonWire,
	RequestWire,
	SeasonWire,
	TitleWire,
} from "./wire-types";

const BLOCKLISTED_STATUS = 6;

/** The availability of the seasons that a request of each status names. */
const OPEN_REQUEST_AVAILABILITIES: Partial<Record<RequestStatus, Availability>> = {
	pending: "pending",
	approved: "processing",
	failed: "processing",
};

export function mapRequestedTitle(body: Unverified<TitleWire>): RequestedTitle {
	return {
		title: readString(body.title ?? body.name),
		year: readYear(body.releaseDate ?? body.firstAirDate),
		posterPath: readOptionalString(body.posterPath),
	};
}

export function readTvdbId(body: Unverified<TitleWire>): number | null {
	return readNumber(readObject<ExternalIdsWire>(body.externalIds).tvdbId) || null;
}

export function mapTitleDetail(
	body: Unverified<TitleWire>,
	{ kind, tmdbId }: TmdbReference,
): DiscoveryDetail {
	const cast = readObjects<CastMemberWire>(readObject<CreditsWire>(body.credits).cast);
	const [company] = readObjects<CompanyWire>(body.networks ?? body.productionCompanies);
	const seasons = readObjects<SeasonWire>(body.seasons).filter(
		(season) => readNumber(season.seasonNumber) > 0,
	);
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
		cast: mapCast(cast.map((member) => ({ ...member, profile_path: member.profilePath }))),
		recommendations: [],
	};
}

/** A season has no record of its own until the media server has scanned it, so requests count too. */
function mapSeasonAvailabilities(
	media: Unverified<MediaInfoWire>,
	is4k: boolean,
): Map<number, Availability> {
	const availabilities = new Map<number, Availability>();
	for (const request of readObjects<RequestWire>(media.requests)) {
		const availability = OPEN_REQUEST_AVAILABILITIES[readRequestStatus(request)];
		if (!availability || readBoolean(request.is4k) !== is4k) continue;
		for (const number of readSeasonNumbers(request)) availabilities.set(number, availability);
	}
	for (const season of readObjects<MediaSeasonWire>(media.seasons)) {
		const availability = readAvailability(season, is4k);
		if (availability !== "not_requested")
			availabilities.set(readNumber(season.seasonNumber), availability);
	}
	return availabilities;
}

/** `hasBlocklist` is false for Overseerr, where `BLOCKLISTED_STATUS` means a deleted title. */
export function mapRequestTier(
	body: Unverified<TitleWire>,
	{ is4k, hasBlocklist }: { is4k: boolean; hasBlocklist: boolean },
): RequestTier {
	const media = readObject<MediaInfoWire>(body.mediaInfo);
	const seasonAvailabilities = mapSeasonAvailabilities(media, is4k);
	const isBlocklisted = hasBlocklist && media.status === BLOCKLISTED_STATUS;
	return {
		availability: isBlocklisted ? "blocklisted" : readAvailability(media, is4k),
		seasons: readObjects<SeasonWire>(body.seasons)
			.map((season) => ({
				seasonNumber: readNumber(season.seasonNumber),
				episodeCount: readNumber(season.episodeCount),
				availability: seasonAvailabilities.get(readNumber(season.seasonNumber)) ?? "not_requested",
			}))
			.filter((season) => season.seasonNumber > 0 && season.episodeCount > 0),
	};
}
