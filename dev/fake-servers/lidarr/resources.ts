import { getArtworkUrl } from "../catalog/artwork";
import { type CatalogTitle, generateName } from "../catalog/catalog";
import { pickInteger } from "../catalog/random";
import type { FakeContext } from "../fake-service";
import type { FakeEvent } from "../manager/activity";
import { formatInstant } from "../manager/dates";
import { type FakeItem, type FakeTitle, getSizeOnDisk, isMissing } from "../manager/library";
import type { Resource } from "../servarr/manager-definition";
import {
	getTitlePath,
	serializeFile,
	serializeLibraryFields,
	serializeWebhookRelease,
} from "../servarr/resources";

const ID_STRIDE = 100;

function countTracks(albums: FakeItem[]): number {
	return albums.reduce((total, { id }) => total + pickInteger(`${id}/tracks`, 8, 12), 0);
}

export function getAlbumReleaseId(album: FakeItem): number {
	return album.id * ID_STRIDE;
}

function serializeStatistics(albums: FakeItem[]): Resource {
	const trackFileCount = countTracks(albums.filter(({ hasFile }) => hasFile));
	return {
		trackFileCount,
		trackCount: trackFileCount + countTracks(albums.filter(isMissing)),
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
}: CatalogTitle): Resource {
	return {
		artistName: title,
		foreignArtistId: externalId,
		overview,
		genres,
		disambiguation: credit,
		status: "continuing",
	};
}

export function serializeArtist(context: FakeContext, title: FakeTitle): Resource {
	return {
		...serializeMetadata(title.catalog),
		...serializeLibraryFields(context, title),
		metadataProfileId: 2,
		statistics: { albumCount: title.items.length, ...serializeStatistics(title.items) },
	};
}

export function serializeAlbum(context: FakeContext, title: FakeTitle, album: FakeItem): Resource {
	return {
		id: album.id,
		artistId: title.id,
		title: album.name,
		albumType: "Album",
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

export function serializeTracks(album: FakeItem): Resource[] {
	return Array.from({ length: countTracks([album]) }, (_, index) => {
		const id = album.id * ID_STRIDE + index + 1;
		return {
			id,
			albumId: album.id,
			trackNumber: `${index + 1}`,
			absoluteTrackNumber: index + 1,
			mediumNumber: 1,
			title: generateName(`track/${id}`),
			duration: pickInteger(`${id}/duration`, 150, 380) * 1000,
			hasFile: album.hasFile,
			trackFileId: album.hasFile ? id : 0,
		};
	});
}

export function serializeTrackFiles(title: FakeTitle, album: FakeItem): Resource[] {
	return serializeTracks(album).map((track, _index, tracks) => ({
		...serializeFile(title, album, `${album.name}/${track.trackNumber} - ${track.title}.flac`),
		id: track.id,
		relativePath: undefined,
		size: Math.round(album.sizeBytes / tracks.length),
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
