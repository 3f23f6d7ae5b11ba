import { type CatalogTitle, formatReleaseTitle, generateName } from "../catalog/catalog";
import { pickInteger } from "../catalog/random";
import { getCalendarDate } from "../manager/dates";
import type { SeededDownload } from "../manager/fake-manager";
import type { FakeItem, ItemSeed, LibraryDefinition } from "../manager/library";

/** Days from today until the release of an artist's newest album. */
const NEWEST_ALBUM_OFFSETS: Record<string, number> = {
	"Velvet Atlas": -3,
	"Mara Solène": 5,
	"Pylon Choir": -11,
	Sundial: 19,
};

function createAlbums({ title, year, tmdbId }: CatalogTitle): ItemSeed[] {
	const albumCount = pickInteger(`${tmdbId}/albums`, 2, 4);
	return Array.from({ length: albumCount }, (_, index) => {
		const dayOffset = index === albumCount - 1 ? NEWEST_ALBUM_OFFSETS[title] : undefined;
		return {
			name: generateName(`${tmdbId}/album${index}`),
			// Each album is a group of its own, so that it is downloaded separately.
			seasonNumber: index + 1,
			releasesAt:
				dayOffset === undefined
					? Date.UTC(Math.min(2025, year + index * 2), 3 + index, 14)
					: getCalendarDate(dayOffset),
			sizeBytes: pickInteger(`${tmdbId}/${index}/size`, 280, 620) * 1e6,
		};
	});
}

/** The ids of an album's release and tracks start at its own id times this. */
export const ID_STRIDE = 100;

export function listTracks(album: FakeItem): { id: number; number: number; name: string }[] {
	return Array.from({ length: pickInteger(`${album.id}/tracks`, 8, 12) }, (_, index) => {
		const id = album.id * ID_STRIDE + index + 1;
		return { id, number: index + 1, name: generateName(`track/${id}`) };
	});
}

export const ARTIST_LIBRARY: LibraryDefinition = {
	kind: "artist",
	rootFolderPaths: ["/data/music"],
	qualityProfileNames: ["Any", "Lossless", "Standard"],
	qualities: ["FLAC 24bit", "FLAC", "MP3-192"],
	createItems: createAlbums,
	formatFiles: (_title, album) =>
		listTracks(album).map(({ id, number, name }, _index, tracks) => ({
			id,
			relativePath: `${album.name}/${number} - ${name}.flac`,
			sizeBytes: Math.round(album.sizeBytes / tracks.length),
		})),
	formatReleaseName: ({ catalog }, items) =>
		formatReleaseTitle(`${catalog.title}-${items.length === 1 ? items[0]?.name : "Discography"}`),
};

export const ARTIST_DOWNLOADS: SeededDownload[] = [
	{
		title: "Velvet Atlas",
		selectItems: (items) => items.slice(-1),
		progress: 0.45,
		sizeBytes: 640e6,
		speedBps: 280e3,
	},
];
