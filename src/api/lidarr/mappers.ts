import type { CalendarEntry } from "~/models/calendar/calendar-entry";
import type { Title, TitleGroup, TitlePart } from "~/models/library/title";
import { EMPTY_TITLE_METADATA } from "~/models/library/title-metadata";
import type { CoveredPart } from "~/models/queue/queue-item";
import {
	readBoolean,
	readNumber,
	readObject,
	readOptionalString,
	readPositiveNumber,
	readString,
	readYear,
	type Unverified,
} from "../http/decode";
import { createCalendarEntry, readCalendarDate } from "../managers/calendar";
import { mapContainerTitle } from "../servarr/container-title";
import { getCoverPath, mapMediaFile, readRatings } from "../servarr/fields";
import type { DetailFields } from "../servarr/manager-profile";
import type {
	AlbumWire,
	ArtistWire,
	TrackFileWire,
	TrackStatisticsWire,
	TrackWire,
} from "./wire-types";

const ARTIST_COVER_DIRECTORY = "/api/v1/mediacover/artist";
const ALBUM_COVER_DIRECTORY = "/api/v1/mediacover/album";

export function mapArtist(instanceId: string, raw: Unverified<ArtistWire>): Title {
	const statistics = readObject<TrackStatisticsWire>(raw.statistics);
	return mapContainerTitle(instanceId, raw, {
		kind: "artist",
		externalId: readOptionalString(raw.foreignArtistId),
		tmdbId: null,
		title: readString(raw.artistName),
		year: null,
		poster: getCoverPath(ARTIST_COVER_DIRECTORY, raw, "poster", "poster-500"),
		fileCount: readNumber(statistics.trackFileCount),
		expectedFileCount: readNumber(statistics.trackCount),
		sizeBytes: readNumber(statistics.sizeOnDisk),
		nextReleaseAt: readOptionalString(readObject<AlbumWire>(raw.nextAlbum).releaseDate),
	});
}

function mapAlbum(raw: Unverified<AlbumWire>): TitleGroup {
	const statistics = readObject<TrackStatisticsWire>(raw.statistics);
	return {
		kind: "album",
		id: readNumber(raw.id),
		title: readString(raw.title),
		year: readYear(raw.releaseDate),
		cover: getCoverPath(ALBUM_COVER_DIRECTORY, raw, "cover"),
		monitored: readBoolean(raw.monitored),
		fileCount: readNumber(statistics.trackFileCount),
		partCount: readNumber(statistics.totalTrackCount),
		sizeBytes: readNumber(statistics.sizeOnDisk),
	};
}

export function mapArtistDetail(
	raw: Unverified<ArtistWire>,
	albums: Unverified<AlbumWire>[],
): DetailFields {
	return {
		backdrop: getCoverPath(ARTIST_COVER_DIRECTORY, raw, "fanart"),
		groups: [...albums]
			.sort((first, second) =>
				readString(second.releaseDate).localeCompare(readString(first.releaseDate)),
			)
			.map(mapAlbum),
		files: [],
		metadata: {
			...EMPTY_TITLE_METADATA,
			ratings: readRatings([["musicBrainz", raw.ratings]]),
			webPath: `/artist/${encodeURIComponent(readString(raw.foreignArtistId))}`,
		},
		settings: { metadataProfileId: readNumber(raw.metadataProfileId) },
	};
}

export function mapTracks(
	tracks: Unverified<TrackWire>[],
	files: Unverified<TrackFileWire>[],
): TitlePart[] {
	const filesById = new Map(files.map((file) => [file.id, file]));
	const hasSeveralMedia = tracks.some(({ mediumNumber }) => readNumber(mediumNumber) > 1);
	return [...tracks]
		.sort(
			(first, second) =>
				readNumber(first.mediumNumber) - readNumber(second.mediumNumber) ||
				readNumber(first.absoluteTrackNumber) - readNumber(second.absoluteTrackNumber),
		)
		.map((raw) => {
			const durationMs = readPositiveNumber(raw.duration);
			const mediumPrefix = hasSeveralMedia ? `${readNumber(raw.mediumNumber)}-` : "";
			return {
				id: readNumber(raw.id),
				number: mediumPrefix + readString(raw.trackNumber),
				title: readString(raw.title),
				airsAt: null,
				durationSeconds: durationMs && Math.round(durationMs / 1000),
				monitored: null,
				file: readBoolean(raw.hasFile) ? mapMediaFile(filesById.get(raw.trackFileId) ?? {}) : null,
			};
		});
}

/** Maps an album or a track. */
export function mapCoveredPart(raw: Unverified<AlbumWire | TrackWire>): CoveredPart {
	return {
		id: readNumber(raw.id),
		seasonNumber: null,
		episodeNumber: null,
		title: readOptionalString(raw.title),
	};
}

export function mapCalendarAlbum(instanceId: string, raw: Unverified<AlbumWire>): CalendarEntry[] {
	const date = readCalendarDate(raw.releaseDate);
	if (!date) return [];
	const artist = mapArtist(instanceId, { id: raw.artistId, ...readObject(raw.artist) });
	const { id, title, cover, fileCount, partCount } = mapAlbum(raw);
	return [
		createCalendarEntry(
			{ ...artist, poster: cover ?? artist.poster },
			{
				id: `album-${id}`,
				subject: { type: "album", title: title ?? "" },
				time: { type: "date", date },
				hasFile: fileCount > 0 && fileCount >= partCount,
			},
		),
	];
}
