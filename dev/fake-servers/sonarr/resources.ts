import type { FileWire } from "~/api/servarr/wire/files";
import type {
	EpisodeStatisticsWire,
	EpisodeWire,
	SeriesMetadataWire,
	SeriesWire,
} from "~/api/sonarr/wire-types";
import type { CatalogTitle } from "../catalog/catalog";
import { pickInteger, pickItem } from "../catalog/random";
import type { FakeContext } from "../fake-service";
import type { FakeEvent } from "../manager/activity";
import { formatInstant } from "../manager/dates";
import {
	type FakeItem,
	type FakeTitle,
	getSizeOnDisk,
	isMissing,
	isReleased,
} from "../manager/library";
import { getTitlePath } from "../manager/library-files";
import type { Resource } from "../servarr/manager-definition";
import {
	formatLastSearch,
	getVideoMediaInfo,
	serializeFiles,
	serializeLibraryFields,
	serializeWebhookRelease,
} from "../servarr/resources";

const RUNTIME_MINUTES = 48;
const EPISODE_OVERVIEWS = [
	"The crew shelters at a weather station whose keeper has not heard that the road is closed.",
	"An old promise comes due on the one night when nobody can afford to keep it.",
	"A stranger arrives with a map, and everyone recognises the handwriting.",
];

export function serializeMetadata({
	title,
	year,
	tvdbId,
	tmdbId,
	overview,
	genres,
	credit,
}: CatalogTitle): SeriesMetadataWire {
	return {
		...{ sortTitle: title.toLowerCase(), originalLanguage: { id: 1, name: "English" } },
		title,
		year,
		tvdbId,
		tmdbId,
		overview,
		genres,
		titleSlug: title.toLowerCase().replaceAll(" ", "-"),
		imdbId: `tt9${tmdbId}`,
		network: credit,
		runtime: RUNTIME_MINUTES,
		seriesType: "standard",
		certification: "TV-14",
		ratings: { votes: tvdbId % 9000, value: pickInteger(`${tvdbId}/rating`, 62, 91) / 10 },
	};
}

function serializeStatistics(episodes: FakeItem[]): EpisodeStatisticsWire {
	const episodeFileCount = episodes.filter(({ hasFile }) => hasFile).length;
	return {
		episodeFileCount,
		episodeCount: episodeFileCount + episodes.filter(isMissing).length,
		totalEpisodeCount: episodes.length,
		sizeOnDisk: getSizeOnDisk(episodes),
	};
}

export function listSeasonEpisodes(title: FakeTitle, seasonNumber: unknown): FakeItem[] {
	return title.items.filter((item) => item.seasonNumber === Number(seasonNumber));
}

export function isSeasonMonitored(episodes: FakeItem[]): boolean {
	return episodes.some(({ monitored }) => monitored);
}

export function serializeSeries(context: FakeContext, title: FakeTitle): SeriesWire {
	const nextEpisode = title.items.find((item) => item.monitored && !isReleased(item));
	const seasonNumbers = [...new Set(title.items.map(({ seasonNumber }) => seasonNumber))];
	return {
		...serializeMetadata(title.catalog),
		...serializeLibraryFields(context, title),
		status: title.items.every(isReleased) ? "ended" : "continuing",
		nextAiring: nextEpisode && formatInstant(nextEpisode.releasesAt),
		seasonFolder: true,
		...title.settings,
		seasons: seasonNumbers.map((seasonNumber) => {
			const episodes = listSeasonEpisodes(title, seasonNumber);
			return {
				seasonNumber,
				monitored: isSeasonMonitored(episodes),
				statistics: serializeStatistics(episodes),
			};
		}),
		statistics: serializeStatistics(title.items),
	};
}

export function serializeEpisode(title: FakeTitle, item: FakeItem): EpisodeWire {
	const { id, seasonNumber, monitored, hasFile } = item;
	return {
		id,
		seasonNumber,
		monitored,
		hasFile,
		seriesId: title.id,
		episodeNumber: item.number,
		title: item.name,
		absoluteEpisodeNumber:
			title.settings.seriesType === "anime" ? title.items.indexOf(item) + 1 : undefined,
		overview: pickItem(`${id}/overview`, EPISODE_OVERVIEWS),
		lastSearchTime: formatLastSearch(item),
		airDateUtc: formatInstant(item.releasesAt),
		runtime: RUNTIME_MINUTES,
		episodeFileId: hasFile ? id : 0,
	};
}

export function serializeEpisodeFile(title: FakeTitle, item: FakeItem): FileWire | undefined {
	return serializeFiles(title, item, getVideoMediaInfo(item))[0];
}

export function createWebhookPayloads(event: FakeEvent): [string, Resource][] {
	const { title, items, quality } = event.release;
	const { title: name, year, tvdbId } = title.catalog;
	const createPayload = (eventType: string, episodes: FakeItem[]) => ({
		eventType,
		series: { id: title.id, title: name, year, tvdbId, path: getTitlePath(title) },
		episodes: episodes.map((item) => serializeEpisode(title, item)),
		...serializeWebhookRelease(event),
	});
	if (event.event === "failed") return [];
	if (event.event === "grabbed") return [["onGrab", createPayload("Grab", items)]];
	const episodeFiles = items.map((item) => ({ ...serializeEpisodeFile(title, item), quality }));
	return [
		...items.map((item, index): [string, Resource] => [
			"onDownload",
			{ ...createPayload("Download", [item]), episodeFile: episodeFiles[index], isUpgrade: false },
		]),
		[
			"onImportComplete",
			{ ...createPayload("Download", items), episodeFiles, fileCount: items.length },
		],
	];
}
