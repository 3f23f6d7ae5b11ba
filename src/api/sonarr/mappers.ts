import type { CalendarEntry } from "~/models/calendar/calendar-entry";
import type { StoredSeason, Title, TitleGroup, TitlePart } from "~/models/library/title";
import { EMPTY_TITLE_METADATA, SERIES_TYPES } from "~/models/library/title-metadata";
import type { CoveredPart } from "~/models/queue/queue-item";
import {
	readBoolean,
	readNumber,
	readObject,
	readObjects,
	readOptionalNumber,
	readOptionalString,
	readPositiveNumber,
	readString,
	type Unverified,
} from "../http/decode";
import { createCalendarEntry } from "../managers/calendar";
import { mapContainerTitle } from "../servarr/container-title";
import { getCoverPath, mapMediaFile, readRatings } from "../servarr/fields";
import type { DetailFields } from "../servarr/manager-profile";
import type { EpisodeStatisticsWire, EpisodeWire, SeasonWire, SeriesWire } from "./wire-types";

const COVER_DIRECTORY = "/api/v3/mediacover";

export function mapSeries(instanceId: string, raw: Unverified<SeriesWire>): Title {
	const statistics = readObject<EpisodeStatisticsWire>(raw.statistics);
	return mapContainerTitle(instanceId, raw, {
		kind: "series",
		externalId: readPositiveNumber(raw.tvdbId)?.toString() ?? null,
		tmdbId: readPositiveNumber(raw.tmdbId),
		title: readString(raw.title),
		year: readPositiveNumber(raw.year),
		poster: getCoverPath(COVER_DIRECTORY, raw, "poster", "poster-500"),
		fileCount: readNumber(statistics.episodeFileCount),
		expectedFileCount: readNumber(statistics.episodeCount),
		sizeBytes: readNumber(statistics.sizeOnDisk),
		nextReleaseAt: readOptionalString(raw.nextAiring),
		storedSeasons: readObjects<SeasonWire>(raw.seasons).flatMap(mapStoredSeason),
	});
}

function mapStoredSeason(raw: Unverified<SeasonWire>): StoredSeason[] {
	const { id: seasonNumber, fileCount: episodeCount, sizeBytes } = mapSeason(raw);
	return episodeCount > 0 ? [{ seasonNumber, episodeCount, sizeBytes }] : [];
}

function mapSeason(raw: Unverified<SeasonWire>): TitleGroup {
	const statistics = readObject<EpisodeStatisticsWire>(raw.statistics);
	return {
		kind: "season",
		id: readNumber(raw.seasonNumber),
		title: null,
		year: null,
		cover: null,
		monitored: readBoolean(raw.monitored),
		fileCount: readNumber(statistics.episodeFileCount),
		partCount: readNumber(statistics.totalEpisodeCount),
		sizeBytes: readNumber(statistics.sizeOnDisk),
	};
}

export function mapSeriesDetail(raw: Unverified<SeriesWire>): DetailFields {
	return {
		backdrop: getCoverPath(COVER_DIRECTORY, raw, "fanart"),
		groups: readObjects(raw.seasons)
			.map(mapSeason)
			.sort((first, second) => second.id - first.id),
		files: [],
		metadata: {
			...EMPTY_TITLE_METADATA,
			certification: readOptionalString(raw.certification),
			ratings: readRatings([["tvdb", raw.ratings]]),
			imdbId: readOptionalString(raw.imdbId),
			webPath: `/series/${encodeURIComponent(readString(raw.titleSlug))}`,
		},
		settings: {
			seriesType: SERIES_TYPES.find((type) => type === raw.seriesType) ?? "standard",
			seasonFolder: readBoolean(raw.seasonFolder),
		},
	};
}

export function mapEpisode(raw: Unverified<EpisodeWire>): TitlePart {
	const runtimeMinutes = readPositiveNumber(raw.runtime);
	return {
		id: readNumber(raw.id),
		number: String(readNumber(raw.episodeNumber)),
		title: readString(raw.title),
		airsAt: readOptionalString(raw.airDateUtc),
		durationSeconds: runtimeMinutes && runtimeMinutes * 60,
		monitored: readBoolean(raw.monitored),
		file: readBoolean(raw.hasFile) ? mapMediaFile(readObject(raw.episodeFile)) : null,
	};
}

export function mapCoveredEpisode(raw: Unverified<EpisodeWire>): CoveredPart {
	return {
		id: readNumber(raw.id),
		seasonNumber: readOptionalNumber(raw.seasonNumber),
		episodeNumber: readOptionalNumber(raw.episodeNumber),
		title: readOptionalString(raw.title),
	};
}

export function mapCalendarEpisode(
	instanceId: string,
	raw: Unverified<EpisodeWire>,
): CalendarEntry[] {
	const at = readString(raw.airDateUtc);
	if (Number.isNaN(Date.parse(at))) return [];
	const series = mapSeries(instanceId, { id: raw.seriesId, ...readObject(raw.series) });
	return [
		createCalendarEntry(series, {
			id: `episode-${readNumber(raw.id)}`,
			subject: {
				type: "episode",
				seasonNumber: readNumber(raw.seasonNumber),
				episodeNumber: readNumber(raw.episodeNumber),
				title: readString(raw.title),
			},
			time: { type: "instant", at },
			hasFile: readBoolean(raw.hasFile),
		}),
	];
}
