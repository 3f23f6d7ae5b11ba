import type { AddField } from "~/models/library/lookup";
import type { TitlePart, TitleScope } from "~/models/library/title";
import type { LibraryManager } from "../capabilities/library-manager";
import { isObject, readNumber, readObjects, readOptionalNumber } from "../http/decode";
import type { Connection } from "../http/http-client";
import { ServiceError } from "../http/service-error";
import { createEnumField, createProfileField, mapNamedOption } from "../managers/options";
import { ServarrApi } from "../servarr/api";
import type { Command } from "../servarr/commands";
import { createServarrManager } from "../servarr/manager";
import { type ManagerProfile, VIDEO_HISTORY_TYPES } from "../servarr/manager-profile";
import { mapEpisodeDetail } from "./episodes";
import {
	mapCalendarEpisode,
	mapCoveredEpisode,
	mapEpisode,
	mapSeries,
	mapSeriesDetail,
} from "./mappers";

const MONITOR_OPTIONS = ["all", "future", "missing", "existing", "pilot", "firstSeason"] as const;
const SERIES_TYPE_FIELD = createEnumField("seriesType", ["standard", "daily", "anime"]);

async function listAddFields(api: ServarrApi, signal?: AbortSignal): Promise<AddField[]> {
	if (await api.hasMinimumVersion("4", signal)) {
		return [
			createEnumField("monitor", [...MONITOR_OPTIONS, "lastSeason", "recent", "none"]),
			SERIES_TYPE_FIELD,
		];
	}
	const languageProfiles = await api.requestObjects("/languageprofile", { signal });
	return [
		createEnumField("monitor", [...MONITOR_OPTIONS, "latestSeason", "none"]),
		SERIES_TYPE_FIELD,
		createProfileField("languageProfile", languageProfiles.map(mapNamedOption)),
	];
}

async function listEpisodes(
	api: ServarrApi,
	seriesId: number,
	seasonNumber: number,
	signal?: AbortSignal,
): Promise<TitlePart[]> {
	const query = { seriesId, seasonNumber, includeEpisodeFile: true };
	const episodes = await api.requestObjects("/episode", { query, signal });
	// Versions before 4.0.9 ignore `includeEpisodeFile`.
	const lacksFiles = episodes.some(({ hasFile, episodeFile }) => hasFile && !episodeFile);
	const files = lacksFiles
		? await api.requestObjects("/episodefile", { query: { seriesId }, signal })
		: [];
	const filesById = new Map(files.map((file) => [file.id, file]));
	return episodes
		.sort((first, second) => readNumber(first.episodeNumber) - readNumber(second.episodeNumber))
		.map((raw) => mapEpisode({ episodeFile: filesById.get(raw.episodeFileId), ...raw }));
}

function createSearchCommand(scope: TitleScope): Command {
	switch (scope.type) {
		case "title":
			return { name: "SeriesSearch", seriesId: scope.titleId };
		case "group":
			return { name: "SeasonSearch", seriesId: scope.titleId, seasonNumber: scope.groupId };
		case "part":
			return { name: "EpisodeSearch", episodeIds: [scope.partId] };
	}
}

function getReleaseQuery(scope: TitleScope): Record<string, number> | null {
	if (scope.type === "part") return { episodeId: scope.partId };
	return scope.type === "group" ? { seriesId: scope.titleId, seasonNumber: scope.groupId } : null;
}

function createProfile(api: ServarrApi): ManagerProfile {
	return {
		resource: "series",
		titles: {
			mapTitle: mapSeries,
			creditKey: "network",
			loadDetailFields: async (raw) => mapSeriesDetail(raw),
		},
		lookup: {
			externalIdPrefix: "tvdb",
			listAddFields: (signal) => listAddFields(api, signal),
			createAddBody: ({ title, externalId }, { fields, searchNow }) => ({
				title,
				tvdbId: Number(externalId),
				seasonFolder: true,
				seriesType: fields.seriesType ?? "standard",
				languageProfileId: readOptionalNumber(fields.languageProfile) ?? undefined,
				addOptions: { monitor: fields.monitor ?? "all", searchForMissingEpisodes: searchNow },
			}),
		},
		search: {
			createCommand: createSearchCommand,
			missingCommandName: "MissingEpisodeSearch",
			getReleaseQuery,
		},
		records: {
			embedFlags: { includeSeries: true, includeEpisode: true },
			unknownItemsFlag: "includeUnknownSeriesItems",
			historyTypes: VIDEO_HISTORY_TYPES,
			historyFilterVersion: "4.0.1",
			readPart: ({ episode }) => (isObject(episode) ? mapCoveredEpisode(episode) : null),
		},
		imports: {
			readMatchedParts(candidate) {
				const parts = readObjects(candidate.episodes).map(mapCoveredEpisode);
				return parts[0] ? { groupId: parts[0].seasonNumber, parts } : null;
			},
			createPartFields: async ({ parts }) => ({ episodeIds: parts.map(({ id }) => id) }),
		},
		calendar: {
			embedFlags: { includeSeries: true },
			mapEntries: (raw) => mapCalendarEpisode(api.instanceId, raw),
		},
	};
}

export function createSonarrClient(connection: Connection): LibraryManager {
	const api = new ServarrApi(connection, "sonarr");
	return {
		...createServarrManager(api, createProfile(api)),
		listParts: (seriesId, seasonNumber, signal) =>
			listEpisodes(api, seriesId, seasonNumber, signal),
		getEpisode: async (episodeId, signal) =>
			mapEpisodeDetail(await api.requestObject(`/episode/${episodeId}`, { signal })),
		/** Only a PUT of the complete series also updates the season's episodes. */
		async setGroupMonitored(seriesId, seasonNumber, monitored) {
			const series = await api.requestObject(`/series/${seriesId}`);
			const season = readObjects(series.seasons).find((raw) => raw.seasonNumber === seasonNumber);
			if (!season) throw new ServiceError("not_found");
			season.monitored = monitored;
			await api.request(`/series/${seriesId}`, { method: "PUT", json: series });
		},
		setPartMonitored: (episodeId, monitored) =>
			api.request("/episode/monitor", {
				method: "PUT",
				json: { episodeIds: [episodeId], monitored },
			}),
	};
}
