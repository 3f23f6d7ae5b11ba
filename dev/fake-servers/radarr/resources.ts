import { type CatalogTitle, generateName } from "../catalog/catalog";
import { pickInteger } from "../catalog/random";
import type { FakeContext } from "../fake-service";
import type { FakeEvent } from "../manager/activity";
import { formatInstant } from "../manager/dates";
import { type FakeItem, type FakeTitle, getSizeOnDisk, isReleased } from "../manager/library";
import type { Resource } from "../servarr/manager-definition";
import {
	getTitlePath,
	serializeFile,
	serializeLibraryFields,
	serializeWebhookRelease,
} from "../servarr/resources";
import { RELEASE_DATE_OFFSETS_MS } from "./seed";

const RATING_SOURCES = ["imdb", "tmdb", "metacritic", "rottenTomatoes", "trakt"];

const MEDIA_INFO = {
	audioBitrate: 1_509_000,
	audioChannels: 5.1,
	audioCodec: "DTS",
	audioLanguages: "eng/fre/spa",
	audioStreamCount: 3,
	videoBitDepth: 8,
	videoBitrate: 11_200_000,
	videoCodec: "x264",
	videoFps: 23.976,
	videoDynamicRange: "",
	resolution: "1920x800",
	runTime: "1:52:07",
	scanType: "Progressive",
	subtitles: "eng/fre/spa/ger/ita/por",
};

/** Ratings, keywords and alternate titles bring a film to the 4 to 8 KB that Radarr sends. */
export function serializeMetadata({
	title,
	year,
	tmdbId,
	overview,
	genres,
	credit,
}: CatalogTitle): Resource {
	const ratings = RATING_SOURCES.map((source) => [
		source,
		{
			votes: pickInteger(`${tmdbId}/${source}`, 200, 900_000),
			value: pickInteger(`${source}/${tmdbId}`, 52, 91) / 10,
			type: "user",
		},
	]);
	return {
		...{ title, year, tmdbId, overview, genres },
		originalTitle: title,
		sortTitle: title.toLowerCase(),
		titleSlug: `${tmdbId}`,
		imdbId: `tt9${tmdbId}`,
		studio: credit,
		runtime: pickInteger(`${tmdbId}/runtime`, 88, 148),
		certification: "PG-13",
		originalLanguage: { id: 1, name: "English" },
		ratings: Object.fromEntries(ratings),
		keywords: Array.from({ length: 14 }, (_, index) =>
			generateName(`${tmdbId}/keyword${index}`).toLowerCase(),
		),
		alternateTitles: Array.from(
			{ length: pickInteger(`${tmdbId}/aliases`, 24, 52) },
			(_, index) => ({
				sourceType: "tmdb",
				movieMetadataId: tmdbId,
				title: generateName(`${tmdbId}/alias${index}`),
				id: tmdbId * 64 + index,
			}),
		),
	};
}

function serializeMovieFile(title: FakeTitle, item: FakeItem): Resource {
	const fileName = `${title.catalog.title} (${title.catalog.year}) ${item.quality}.mkv`;
	return { ...serializeFile(title, item, fileName), movieId: title.id, mediaInfo: MEDIA_INFO };
}

export function listReleaseDates(title: FakeTitle): [field: string, time: number][] {
	return title.items.flatMap(({ releasesAt }) =>
		Object.entries(RELEASE_DATE_OFFSETS_MS).map(([field, offsetMs]): [string, number] => [
			field,
			releasesAt + offsetMs,
		]),
	);
}

export function serializeMovie(context: FakeContext, title: FakeTitle): Resource {
	const file = title.items.find(({ hasFile }) => hasFile);
	const isAvailable = title.items.every(isReleased);
	const sizeOnDisk = getSizeOnDisk(title.items);
	return {
		...serializeMetadata(title.catalog),
		...serializeLibraryFields(context, title),
		...Object.fromEntries(
			listReleaseDates(title).map(([field, time]) => [field, formatInstant(time)]),
		),
		status: isAvailable ? "released" : "announced",
		minimumAvailability: "released",
		isAvailable,
		hasFile: file !== undefined,
		movieFileId: file?.id ?? 0,
		movieFile: file && serializeMovieFile(title, file),
		sizeOnDisk,
		statistics: { movieFileCount: file ? 1 : 0, sizeOnDisk, releaseGroups: [] },
	};
}

export function createWebhookPayloads(event: FakeEvent): [string, Resource][] {
	const { title, items, quality } = event.release;
	const { title: name, year, tmdbId } = title.catalog;
	const remoteMovie = { title: name, year, tmdbId };
	const payload = {
		movie: { id: title.id, ...remoteMovie, folderPath: getTitlePath(title) },
		remoteMovie,
		...serializeWebhookRelease(event),
	};
	if (event.event === "failed") return [];
	if (event.event === "grabbed") return [["onGrab", { eventType: "Grab", ...payload }]];
	return items.map((item) => [
		"onDownload",
		{
			eventType: "Download",
			...payload,
			movieFile: { ...serializeMovieFile(title, item), quality },
			isUpgrade: false,
		},
	]);
}
