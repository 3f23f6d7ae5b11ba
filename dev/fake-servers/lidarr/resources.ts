import type {
	AlbumWire,
	ArtistMetadataWire,
	ArtistWire,
	TrackFileWire,
	TrackStatisticsWire,
	TrackWire,
} from "~/api/lidarr/wire-types";
import { getArtworkUrl } from "../catalog/artwork";
import type { CatalogTitle } from "../catalog/catalog";
import { pickInteger } from "../catalog/random";
import type { FakeContext } from "../fake-service";
import type { FakeEvent } from "../manager/activity";
import { formatInstant } from "../manager/dates";
import { type FakeItem, type FakeTitle, getSizeOnDisk, isMissing } from "../manager/library";
import { getTitlePath } from "../manager/library-files";
import type { Resource } from "../servarr/manager-definition";
import {
	formatLastSearch,
	serializeFiles,
	serializeLibraryFields,
	serializeWebhookRelease,
} from "../servarr/resources";
import { ID_STRIDE, listTracks } from "./seed";

const MEDIA_INFO = {
	audioCodec: "FLAC",
	audioChannels: 2,
	audioBitRate: "941 kbps",
	audioBits: "16bit",
	audioSampleRate: "44.1kHz",
};

function countTracks(albums: FakeItem[]): number {
	return albums.reduce((total, album) => total + listTracks(album).length, 0);
}

export function getAlbumReleaseId(album: FakeItem): number {
	return album.id * ID_STRIDE;
}

function serializeStatistics(albums: FakeItem[]): TrackStatisticsWire {
	const storedAlbums = albums.filter(({ hasFile }) => hasFile);
	const trackFileCount = storedAlbums.reduce(
		(total, album) => total + (album.files ?? listTracks(album)).length,
		0,
	);
	return {
		trackFileCount,
		trackCount: countTracks(storedAlbums) + countTracks(albums.filter(isMissing)),
		totalTrackCount: countTracks(albums),
		sizeOnDisk: getSizeOnDisk(albums),
	};
}

export function serializeMetadata({
	title,
	externalId,
	overview,
	genres,
	credit,
}: CatalogTitle): ArtistMetadataWire {
	return {
		artistName: title,
		foreignArtistId: externalId,
		overview,
		genres,
		disambiguation: credit,
		status: "continuing",
	};
}

export function serializeArtist(context: FakeContext, title: FakeTitle): ArtistWire {
	return {
		...serializeMetadata(title.catalog),
		...serializeLibraryFields(context, title),
		metadataProfileId: 2,
		...title.settings,
		statistics: serializeStatistics(title.items),
	};
}

export function serializeAlbum(context: FakeContext, title: FakeTitle, album: FakeItem): AlbumWire {
	return {
		id: album.id,
		artistId: title.id,
		title: album.name,
		lastSearchTime: formatLastSearch(album),
		releaseDate: formatInstant(album.releasesAt),
		monitored: album.monitored,
		releases: [{ id: getAlbumReleaseId(album), monitored: true }],
		images: [
			{
				coverType: "cover",
				extension: ".jpg",
				url: `/MediaCover/Albums/${album.id}/cover.jpg?lastWrite=63870000000${title.catalog.tmdbId}`,
				remoteUrl: getArtworkUrl(context, album.name, "cover"),
			},
		],
		statistics: serializeStatistics([album]),
	};
}

export function serializeTracks(album: FakeItem): TrackWire[] {
	return listTracks(album).map(({ id, number, name }) => {
		const hasFile = album.hasFile && (album.files?.some((file) => file.id === id) ?? true);
		return {
			id,
			trackNumber: `${number}`,
			absoluteTrackNumber: number,
			mediumNumber: 1,
			title: name,
			duration: pickInteger(`${id}/duration`, 150, 380) * 1000,
			hasFile,
			trackFileId: hasFile ? id : 0,
		};
	});
}

export function serializeTrackFiles(title: FakeTitle, album: FakeItem): TrackFileWire[] {
	return serializeFiles(title, album, MEDIA_INFO).map(({ relativePath, languages, ...file }) => ({
		...file,
		albumId: album.id,
	}));
}

export function createWebhookPayloads(event: FakeEvent): [string, Resource][] {
	const { title, items, quality, name } = event.release;
	const { downloadId } = event;
	const artist = {
		id: title.id,
		name: title.catalog.title,
		mbId: title.catalog.externalId,
		path: getTitlePath(title),
	};
	if (event.event === "failed")
		return [
			[
				"onDownloadFailure",
				{ eventType: "DownloadFailure", releaseTitle: name, quality, downloadId },
			],
		];
	if (event.event === "grabbed") {
		const albums = items.map((album) => ({ id: album.id, title: album.name }));
		return [["onGrab", { eventType: "Grab", artist, albums, ...serializeWebhookRelease(event) }]];
	}
	return items.map((album) => [
		"onReleaseImport",
		{
			eventType: "Download",
			artist,
			album: { id: album.id, title: album.name },
			tracks: serializeTracks(album),
			trackFiles: serializeTrackFiles(title, album).map((file) => ({ ...file, quality })),
			isUpgrade: false,
			downloadId,
		},
	]);
}
