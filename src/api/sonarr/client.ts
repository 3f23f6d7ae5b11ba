import type { AddField } from "~/models/library/lookup";
import type { TitleScope } from "~/models/library/title";
import type { LibraryManager } from "../capabilities/library-manager";
import {
	isObject,
	readArray,
	readObjects,
	readOptionalNumber,
	type Unverified,
} from "../http/decode";
import type { Connection } from "../http/http-client";
import { ServiceError } from "../http/service-error";
import { createEnumField, createProfileField, mapNamedOption } from "../managers/options";
import { ServarrApi } from "../servarr/api";
import { type Command, startCommand } from "../servarr/commands";
import { createServarrManager } from "../servarr/manager";
import { type ManagerProfile, VIDEO_HISTORY_TYPES } from "../servarr/manager-profile";
import type { ReleaseWire } from "../servarr/wire/releases";
import { createSonarrBacklogReaders } from "./backlog";
import { listEpisodeFiles, listRawEpisodes, mapEpisodeDetail } from "./episodes";
import {
	mapCalendarEpisode,
	mapCoveredEpisode,
	mapEpisode,
	mapSeries,
	mapSeriesDetail,
} from "./mappers";
import { readMetadataLanguageId } from "./metadata-language";
import type { EpisodeWire, SeasonWire, SeriesWire } from "./wire-types";

const MONITOR_OPTIONS = ["all", "future", "missing", "existing", "pilot", "firstSeason"] as const;
const SERIES_TYPE_FIELD = createEnumField("seriesType", ["standard", "daily", "anime"]);
const SEASON_FOLDER_FIELD = createEnumField("seasonFolder", ["true", "false"]);

async function listAddFields(api: ServarrApi, signal?: AbortSignal): Promise<AddField[]> {
	if (await api.hasMinimumVersion("4", signal)) {
		return [
			createEnumField("monitor", [...MONITOR_OPTIONS, "lastSeason", "recent", "none"]),
			SERIES_TYPE_FIELD,
			SEASON_FOLDER_FIELD,
		];
	}
	const languageProfiles = await api.requestObjects("/languageprofile", { signal });
	return [
		createEnumField("monitor", [...MONITOR_OPTIONS, "latestSeason", "none"]),
		SERIES_TYPE_FIELD,
		SEASON_FOLDER_FIELD,
		createProfileField("languageProfile", languageProfiles.map(mapNamedOption)),
	];
}

function createSearchCommands(scopes: TitleScope[]): Command[] {
	const commands: Command[] = [];
	const episodeIds: number[] = [];
	for (const scope of scopes) {
		const seriesId = scope.titleId;
		if (scope.type === "part") episodeIds.push(scope.partId);
		else if (scope.type === "title") commands.push({ name: "SeriesSearch", seriesId });
		else commands.push({ name: "SeasonSearch", seriesId, seasonNumber: scope.groupId });
	}
	return episodeIds.length > 0 ? [...commands, { name: "EpisodeSearch", episodeIds }] : commands;
}

/** The episodes of `scope` that a release covers, when its name was mapped to another series. */
async function listOverrideEpisodeIds(
	api: ServarrApi,
	scope: TitleScope,
	{ fullSeason, episodeNumbers }: Unverified<ReleaseWire>,
): Promise<unknown[]> {
	if (scope.type !== "group") return scope.type === "part" ? [scope.partId] : [];
	const query = { seriesId: scope.titleId, seasonNumber: scope.groupId };
	return (await api.requestObjects<EpisodeWire>("/episode", { query }))
		.filter(({ episodeNumber }) => fullSeason || readArray(episodeNumbers).includes(episodeNumber))
		.map(({ id }) => id);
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
			exclusionParameter: "addImportListExclusion",
			// Sonarr 3 reads only `seriesId`, and would refresh every series without it.
			createRefreshCommand: (seriesId) => ({ name: "RefreshSeries", seriesId }),
			createRescanCommand: async (seriesId) => ({ name: "RescanSeries", seriesId }),
		},
		files: {
			resource: "episodefile",
			listFiles: (scope, signal) => listEpisodeFiles(api, scope, signal),
		},
		backlog: createSonarrBacklogReaders(api),
		lookup: {
			externalIdPrefix: "tvdb",
			listAddFields: (signal) => listAddFields(api, signal),
			readLanguageId: (signal) => readMetadataLanguageId(api, signal),
			createAddBody: ({ title, externalId }, { fields, searchNow }) => ({
				title,
				tvdbId: Number(externalId),
				seasonFolder: fields.seasonFolder !== "false",
				seriesType: fields.seriesType ?? "standard",
				languageProfileId: readOptionalNumber(fields.languageProfile) ?? undefined,
				addOptions: { monitor: fields.monitor ?? "all", searchForMissingEpisodes: searchNow },
			}),
		},
		search: {
			createCommands: createSearchCommands,
			requiresMonitoredTitle: ({ type }) => type !== "part",
			override: {
				minimumVersion: "4",
				createPartFields: async (scope, release) => ({
					episodeIds: await listOverrideEpisodeIds(api, scope, release),
				}),
			},
			getReleaseQuery,
		},
		records: {
			titleEmbedFlags: { includeSeries: true },
			partEmbedFlags: { includeEpisode: true },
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
			createPartFields: async ({ groupId, parts }) => ({
				seasonNumber: groupId,
				episodeIds: parts.map(({ id }) => id),
			}),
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
		async searchAllMissing() {
			await startCommand(api, { name: "MissingEpisodeSearch" });
			return { isStarted: true };
		},
		listParts: async (seriesId, seasonNumber, signal) =>
			(await listRawEpisodes(api, { seriesId, seasonNumber }, signal)).map(mapEpisode),
		getEpisode: async (episodeId, signal) =>
			mapEpisodeDetail(await api.requestObject(`/episode/${episodeId}`, { signal })),
		/** Only a PUT of the complete series also updates the season's episodes. */
		async setGroupMonitored(seriesId, seasonNumber, monitored) {
			const series = await api.requestObject<SeriesWire>(`/series/${seriesId}`);
			const season = readObjects<SeasonWire>(series.seasons).find(
				(raw) => raw.seasonNumber === seasonNumber,
			);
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
