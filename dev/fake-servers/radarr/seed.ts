import { DAY_MS, MINUTE_MS } from "~/models/duration";
import {
	type CatalogTitle,
	formatReleaseTitle,
	getCuratedTitle,
	listFourKOnlyMovies,
	listLibraryTitles,
} from "../catalog/catalog";
import { pickInteger } from "../catalog/random";
import type { FakeContext } from "../fake-service";
import { getCalendarDate } from "../manager/dates";
import {
	createManagerState,
	type ManagerState,
	type SeededDownload,
} from "../manager/fake-manager";
import type { LibraryDefinition } from "../manager/library";

/** Days from today until the digital release of the recent and upcoming movies. */
const DIGITAL_RELEASE_OFFSETS: Record<string, number> = {
	"Ocean of Glass": -2,
	Meridian: -17,
	"The Last Orchard": -15,
	"Violet Hour": 8,
	"Kite Season": 12,
	"The Far Shore": 47,
	Switchback: 58,
};

/** A movie's item has the digital release date; the other two dates follow from it. */
export const RELEASE_DATE_OFFSETS_MS = {
	inCinemas: -45 * DAY_MS,
	digitalRelease: 0,
	physicalRelease: 21 * DAY_MS,
};

const SHARED_FOUR_K_MOVIES = [
	"Meridian",
	"Ocean of Glass",
	"Perihelion",
	"Halfway to Saturn",
	"Neon Mile",
];

function createDefinition(isFourK: boolean): LibraryDefinition {
	return {
		kind: "movie",
		rootFolderPaths: isFourK ? ["/data/movies-4k"] : ["/data/movies", "/archive/movies"],
		qualityProfileNames: isFourK ? ["Any", "Ultra-HD"] : ["Any", "HD-1080p", "HD-720p", "Ultra-HD"],
		qualities: isFourK
			? ["Remux-2160p", "Bluray-2160p", "WEBRip-1080p"]
			: ["Bluray-2160p", "Bluray-1080p", "WEBRip-720p"],
		createItems({ title, year, tmdbId }) {
			const dayOffset = DIGITAL_RELEASE_OFFSETS[title];
			const dayOfYear = pickInteger(`${tmdbId}/day`, 60, 240);
			return [
				{
					name: title,
					releasesAt:
						dayOffset === undefined ? Date.UTC(year, 0, dayOfYear) : getCalendarDate(dayOffset),
					sizeBytes: pickInteger(`${tmdbId}/size`, 6000, 14_000) * (isFourK ? 4e6 : 1e6),
				},
			];
		},
		formatFiles: ({ catalog }, { id, quality, sizeBytes }) => [
			{ id, relativePath: `${catalog.title} (${catalog.year}) ${quality}.mkv`, sizeBytes },
		],
		formatReleaseName: ({ catalog }) => `${formatReleaseTitle(catalog.title)}.${catalog.year}`,
	};
}

/** Shared movies have other ids than in `radarr`, and ids 1 to 7 are other movies there. */
function listFourKMovies(context: FakeContext): CatalogTitle[] {
	const curated = [
		...SHARED_FOUR_K_MOVIES.map((title) => getCuratedTitle("movie", title)),
		...listFourKOnlyMovies(),
	];
	if (context.itemCount === undefined) return curated;
	const others = listLibraryTitles("movie", context).filter(
		({ title }) => !SHARED_FOUR_K_MOVIES.includes(title),
	);
	return [...curated, ...others].slice(0, context.itemCount);
}

function listMovieDownloads(): SeededDownload[] {
	return [
		{
			title: "Salt & Ember",
			client: "sabnzbd",
			state: "completed",
			progress: 1,
			sizeBytes: 8.1e9,
			completedAt: Date.now() - 80 * MINUTE_MS,
			isImportBlocked: true,
		},
		{
			title: "Ocean of Glass",
			client: "sabnzbd",
			progress: 0.38,
			sizeBytes: 46e9,
			speedBps: 24.6e6,
		},
		{ title: "Whiteout", state: "stalled", progress: 0.12 },
	];
}

export function createMovieState(context: FakeContext): ManagerState {
	if (context.name !== "radarr4k")
		return createManagerState(context, createDefinition(false), listMovieDownloads());
	const download: SeededDownload = {
		title: "Meridian",
		client: "sabnzbd",
		state: "queued",
		speedBps: 24.6e6,
	};
	return createManagerState(context, createDefinition(true), [download], listFourKMovies(context));
}
