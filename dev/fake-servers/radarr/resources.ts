import type { MovieMetadataWire, MovieWire } from "~/api/radarr/wire-types";
import type { FileWire } from "~/api/servarr/wire/files";
import { type CatalogTitle, generateName } from "../catalog/catalog";
import { pickInteger } from "../catalog/random";
import type { FakeContext } from "../fake-service";
import type { FakeEvent } from "../manager/activity";
import { formatInstant } from "../manager/dates";
import { type FakeItem, type FakeTitle, getSizeOnDisk, isReleased } from "../manager/library";
import { getTitlePath } from "../manager/library-files";
import type { Resource } from "../servarr/manager-definition";
import {
	formatLastSearch,
	getVideoMediaInfo,
	serializeFiles,
	serializeLibraryFields,
	serializeWebhookRelease,
} from "../servarr/resources";
import { findCollection } from "./movie-details";
import { RELEASE_DATE_OFFSETS_MS } from "./seed";

const RATING_SOURCES = ["imdb", "tmdb", "metacritic", "rottenTomatoes", "trakt"];

const PERCENT_SOURCES = ["metacritic", "rottenTomatoes"];

const UNREAD_MEDIA_INFO = {
	audioBitrate: 1_509_000,
	audioStreamCount: 2,
	videoBitDepth: 8,
	videoBitrate: 11_200_000,
	videoFps: 23.976,
	runTime: "1:52:07",
	scanType: "Progressive",
};

/** Ratings, keywords and alternate titles bring a movie to the 4 to 8 KB that Radarr sends. */
export function serializeMetadata({
	title,
	year,
	tmdbId,
	overview,
	genres,
	credit,
}: CatalogTitle): MovieMetadataWire {
	const ratings = RATING_SOURCES.map((source) => [
		source,
		{
			votes: pickInteger(`${tmdbId}/${source}`, 200, 900_000),
			value:
				pickInteger(`${source}/${tmdbId}`, 52, 91) / (PERCENT_SOURCES.includes(source) ? 1 : 10),
			type: "user",
		},
	]);
	const unreadFields = {
		sortTitle: title.toLowerCase(),
		originalLanguage: { id: 1, name: "English" },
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
	return {
		...unreadFields,
		title,
		year,
		tmdbId,
		overview,
		genres,
		originalTitle: title,
		titleSlug: `${tmdbId}`,
		imdbId: `tt9${tmdbId}`,
		youTubeTrailerId: `tr${tmdbId}`,
		studio: credit,
		runtime: pickInteger(`${tmdbId}/runtime`, 88, 148),
		certification: "PG-13",
		ratings: Object.fromEntries(ratings),
		collection: findCollection(title),
	};
}

export function serializeMovieFile(title: FakeTitle, item: FakeItem): FileWire | undefined {
	return serializeFiles(title, item, { ...UNREAD_MEDIA_INFO, ...getVideoMediaInfo(item) })[0];
}

export function listReleaseDates(title: FakeTitle): [field: string, time: number][] {
	return title.items.flatMap(({ releasesAt }) =>
		Object.entries(RELEASE_DATE_OFFSETS_MS).map(([field, offsetMs]): [string, number] => [
			field,
			releasesAt + offsetMs,
		]),
	);
}

export function serializeMovie(context: FakeContext, title: FakeTitle): MovieWire {
	const [item] = title.items;
	const file = item && serializeMovieFile(title, item);
	const isAvailable = title.items.every(isReleased);
	const sizeOnDisk = getSizeOnDisk(title.items);
	return {
		...serializeMetadata(title.catalog),
		...serializeLibraryFields(context, title),
		...Object.fromEntries(
			listReleaseDates(title).map(([field, time]) => [field, formatInstant(time)]),
		),
		releaseDate: item && formatInstant(item.releasesAt),
		status: isAvailable ? "released" : "announced",
		minimumAvailability: "released",
		...title.settings,
		lastSearchTime: formatLastSearch(item),
		isAvailable,
		hasFile: file !== undefined,
		movieFileId: file?.id ?? 0,
		// Only `/moviefile` computes the custom formats.
		movieFile: file && { ...file, customFormats: undefined, customFormatScore: undefined },
		sizeOnDisk,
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
