import { groupBy } from "~/models/group-by";
import type { BacklogItem } from "~/models/library/backlog";
import type { TitleScope } from "~/models/library/title";
import type { BacklogReaders } from "../capabilities/backlog-operations";
import {
	readBoolean,
	readNumber,
	readObject,
	readObjects,
	readOptionalString,
	readString,
	type Unverified,
} from "../http/decode";
import { TIMEOUT_MS } from "../http/timeouts";
import { createBacklogItem } from "../managers/backlog";
import type { ServarrApi } from "../servarr/api";
import {
	countBacklogRecords,
	createBacklogMapper,
	hasInstantPassed,
	requestBacklog,
} from "../servarr/backlog";
import { readQualityName } from "../servarr/release";
import type {
	BacklogEpisodeWire,
	BacklogFileWire,
	BacklogSeasonWire,
	BacklogSeriesWire,
} from "../servarr/wire/backlog";
import { mapSeries } from "./mappers";

const LAST_SEARCH_TIME_VERSION = "4.0.9.2332";

/** For more series than this, one request for the whole library replaces one request each. */
const MAX_SERIES_REQUEST_COUNT = 10;

type RawEpisode = Unverified<BacklogEpisodeWire>;

function mapEpisodeItem(
	instanceId: string,
	raw: RawEpisode,
	reportsSearches: boolean,
): BacklogItem {
	const series = mapSeries(instanceId, { id: raw.seriesId, ...readObject(raw.series) });
	const releaseAt = readOptionalString(raw.airDateUtc);
	return createBacklogItem(series, {
		scope: { type: "part", titleId: series.remoteId, partId: readNumber(raw.id) },
		subject: {
			type: "episode",
			seasonNumber: readNumber(raw.seasonNumber),
			episodeNumber: readNumber(raw.episodeNumber),
			title: readString(raw.title),
			isSeasonMissing: false,
		},
		releaseAt,
		isReleased: hasInstantPassed(releaseAt),
		isMonitored: readBoolean(raw.monitored),
		hasFile: readBoolean(raw.hasFile),
		fileQuality: readQualityName(readObject<BacklogFileWire>(raw.episodeFile).quality),
		lastSearchAt: readOptionalString(raw.lastSearchTime),
		reportsSearches,
	});
}

function getSeasonKey({ scope, subject }: BacklogItem): string {
	return `${scope.titleId}/${subject.type === "episode" && subject.seasonNumber}`;
}

/** The keys are those of `getSeasonKey`. The series that an episode embeds has no statistics. */
async function countSeasonEpisodes(
	api: ServarrApi,
	seriesIds: number[],
	signal?: AbortSignal,
): Promise<Map<string, number>> {
	const seriesList =
		seriesIds.length > MAX_SERIES_REQUEST_COUNT
			? await api.requestObjects<BacklogSeriesWire>("/series", {
					signal,
					timeoutMs: TIMEOUT_MS.library,
				})
			: await Promise.all(
					seriesIds.map((id) => api.requestObject<BacklogSeriesWire>(`/series/${id}`, { signal })),
				);
	return new Map(
		seriesList.flatMap(({ id, seasons }) =>
			readObjects<BacklogSeasonWire>(seasons).map(({ seasonNumber, statistics }) => [
				`${id}/${seasonNumber}`,
				readNumber(readObject<BacklogSeasonWire["statistics"] & {}>(statistics).totalEpisodeCount),
			]),
		),
	);
}

function isFirstEpisode({ subject }: BacklogItem): boolean {
	return subject.type === "episode" && subject.episodeNumber === 1;
}

/** Sets `isSeasonMissing` on the episodes of each season that `items` holds completely. */
async function markMissingSeasons(
	api: ServarrApi,
	items: BacklogItem[],
	signal?: AbortSignal,
): Promise<BacklogItem[]> {
	const episodesBySeason = groupBy(items, getSeasonKey);
	const candidateSeriesIds = [...episodesBySeason.values()]
		.filter((episodes) => episodes.length > 1 && episodes.some(isFirstEpisode))
		.map(([{ scope }]) => scope.titleId);
	const episodeCounts = await countSeasonEpisodes(api, [...new Set(candidateSeriesIds)], signal);
	return items.map((item) => {
		const seasonKey = getSeasonKey(item);
		const missingCount = episodesBySeason.get(seasonKey)?.length ?? 0;
		const isSeasonMissing = missingCount > 1 && missingCount === episodeCounts.get(seasonKey);
		if (!isSeasonMissing || item.subject.type !== "episode") return item;
		return { ...item, subject: { ...item.subject, isSeasonMissing } };
	});
}

/** Each result embeds its series. */
async function requestEpisodes(
	api: ServarrApi,
	scope: TitleScope,
	signal?: AbortSignal,
): Promise<RawEpisode[]> {
	if (scope.type === "part")
		return [await api.requestObject<BacklogEpisodeWire>(`/episode/${scope.partId}`, { signal })];
	const query = {
		seriesId: scope.titleId,
		seasonNumber: scope.type === "group" ? scope.groupId : undefined,
	};
	const [episodes, series] = await Promise.all([
		api.requestObjects<BacklogEpisodeWire>("/episode", { query, signal }),
		api.requestObject(`/series/${scope.titleId}`, { signal }),
	]);
	return episodes.map((raw) => ({ ...raw, series }));
}

export function createSonarrBacklogReaders(api: ServarrApi): BacklogReaders {
	const createMapper = (signal?: AbortSignal) =>
		createBacklogMapper(api, LAST_SEARCH_TIME_VERSION, mapEpisodeItem, signal);

	return {
		async listItems(kind, signal) {
			const query = {
				sortKey: "episodes.airDateUtc",
				includeSeries: true,
				includeEpisodeFile: kind === "cutoffUnmet" || undefined,
			};
			const backlog = await requestBacklog(api, kind, query, await createMapper(signal), signal);
			if (kind === "cutoffUnmet") return backlog;
			return { ...backlog, items: await markMissingSeasons(api, backlog.items, signal) };
		},
		countMissingItems: (signal) => countBacklogRecords(api, "missing", signal),
		countCutoffUnmetItems: (signal) => countBacklogRecords(api, "cutoffUnmet", signal),
		async listItemsWithoutFile(scope, signal) {
			const mapItem = await createMapper(signal);
			const items = (await requestEpisodes(api, scope, signal)).map(mapItem);
			return items.filter(({ hasFile }) => !hasFile);
		},
	};
}
