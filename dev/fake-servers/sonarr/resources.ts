import type { CatalogTitle } from "../catalog/catalog";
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
import type { Resource } from "../servarr/manager-definition";
import {
	getTitlePath,
	serializeFile,
	serializeLibraryFields,
	serializeWebhookRelease,
} from "../servarr/resources";
import { formatEpisodeCode } from "./seed";

const RUNTIME_MINUTES = 48;

export function serializeMetadata({
	title,
	year,
	tvdbId,
	tmdbId,
	overview,
	genres,
	credit,
}: CatalogTitle): Resource {
	return {
		...{ title, year, tvdbId, tmdbId, overview, genres },
		sortTitle: title.toLowerCase(),
		network: credit,
		runtime: RUNTIME_MINUTES,
		seriesType: "standard",
		certification: "TV-14",
		originalLanguage: { id: 1, name: "English" },
		ratings: { votes: tvdbId % 9000, value: 7.9 },
	};
}

function serializeStatistics(episodes: FakeItem[]): Resource {
	const episodeFileCount = episodes.filter(({ hasFile }) => hasFile).length;
	return {
		episodeFileCount,
		episodeCount: episodeFileCount + episodes.filter(isMissing).length,
		totalEpisodeCount: episodes.length,
		sizeOnDisk: getSizeOnDisk(episodes),
		releaseGroups: ["LUMEN"],
	};
}

export function listSeasonEpisodes(title: FakeTitle, seasonNumber: unknown): FakeItem[] {
	return title.items.filter((item) => item.seasonNumber === Number(seasonNumber));
}

export function isSeasonMonitored(episodes: FakeItem[]): boolean {
	return episodes.some(({ monitored }) => monitored);
}

export function serializeSeries(context: FakeContext, title: FakeTitle): Resource {
	const seasonNumbers = [...new Set(title.items.map(({ seasonNumber }) => seasonNumber))];
	return {
		...serializeMetadata(title.catalog),
		...serializeLibraryFields(context, title),
		status: title.items.every(isReleased) ? "ended" : "continuing",
		seasonFolder: true,
		seasons: seasonNumbers.map((seasonNumber) => {
			const episodes = listSeasonEpisodes(title, seasonNumber);
			return {
				seasonNumber,
				monitored: isSeasonMonitored(episodes),
				statistics: serializeStatistics(episodes),
			};
		}),
		statistics: { seasonCount: seasonNumbers.length, ...serializeStatistics(title.items) },
	};
}

export function serializeEpisode(title: FakeTitle, item: FakeItem): Resource {
	const { id, seasonNumber, monitored, hasFile } = item;
	return {
		...{ id, seasonNumber, monitored, hasFile },
		seriesId: title.id,
		episodeNumber: item.number,
		title: item.name,
		airDateUtc: formatInstant(item.releasesAt),
		runtime: RUNTIME_MINUTES,
		episodeFileId: hasFile ? id : 0,
	};
}

export function serializeEpisodeFile(title: FakeTitle, item: FakeItem): Resource {
	const fileName = `${title.catalog.title} - ${formatEpisodeCode([item])} - ${item.name}.mkv`;
	return serializeFile(title, item, `Season ${item.seasonNumber}/${fileName}`);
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
