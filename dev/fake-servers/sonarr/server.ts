import type { MetadataSettingsWire } from "~/api/servarr/wire/lookup";
import { isVersionAtLeast } from "~/models/instances/version";
import { getArtworkUrl } from "../catalog/artwork";
import type { FakeContext } from "../fake-service";
import { createManagerState } from "../manager/fake-manager";
import type { FakeItem, FakeLibrary, FakeTitle } from "../manager/library";
import { getById } from "../servarr/errors";
import { createFakeServarrManager, type FakeServarrManager } from "../servarr/manager";
import type { Query, ServarrDefinition } from "../servarr/manager-definition";
import {
	getItem,
	listMonitoredItems,
	selectByItemIds,
	selectByTitleIds,
	VIDEO_HISTORY_TYPES,
} from "../servarr/resources";
import {
	createWebhookPayloads,
	isSeasonMonitored,
	listSeasonEpisodes,
	serializeEpisode,
	serializeEpisodeFile,
	serializeMetadata,
	serializeSeries,
} from "./resources";
import { SERIES_DOWNLOADS, SERIES_LIBRARY } from "./seed";

export type FakeSonarr = FakeServarrManager & {
	/** Served from version 5. The object is live: changing it changes the fake. */
	metadataSettings: MetadataSettingsWire;
	/** Appends an episode to the last season of the series named `title`. `airsAt` is an ISO 8601 instant. */
	addEpisode(episode: { title: string; name: string; airsAt: string; hasFile?: boolean }): FakeItem;
};

function createDefinition(context: FakeContext, library: FakeLibrary): ServarrDefinition {
	const isVersion3 = context.version?.startsWith("3.") ?? false;
	const embedSeries = (title: FakeTitle, query: Query) =>
		query.includeSeries === "true" ? { series: serializeSeries(context, title) } : {};
	return {
		identity: {
			appName: "Sonarr",
			apiVersion: "v3",
			defaultVersion: "4.0.20.3012",
			eventFlags: [
				"onGrab",
				"onDownload",
				"onUpgrade",
				...(isVersion3 ? [] : ["onImportComplete", "onManualInteractionRequired"]),
			],
		},
		resource: "series",
		externalIdKey: "tvdbId",
		requiredAddKeys: isVersion3 ? ["title", "languageProfileId"] : ["title"],
		searchOnAddKey: "searchForMissingEpisodes",
		missingSearchCommand: "MissingEpisodeSearch",
		historyTypes: VIDEO_HISTORY_TYPES,
		historyFilterVersion: "4.0.1",
		serializeMetadata,
		serializeTitle: (title) => serializeSeries(context, title),
		serializeReferences: (title, item, query) => ({
			seriesId: title.id,
			episodeId: item.id,
			episode: query.includeEpisode === "true" ? serializeEpisode(title, item) : undefined,
			...embedSeries(title, query),
		}),
		serializeImportMatch: (title, item) => ({
			series: serializeSeries(context, title),
			seasonNumber: item.seasonNumber,
			episodes: [serializeEpisode(title, item)],
			releaseType: "singleEpisode",
		}),
		listCalendarResources: (start, end, query) =>
			listMonitoredItems(library, start, end).map(({ title, item }) => ({
				...serializeEpisode(title, item),
				...embedSeries(title, query),
			})),
		selectItems({ episodeIds, episodeId, seriesId, seasonNumber }) {
			if (episodeIds ?? episodeId) return selectByItemIds(library, episodeIds ?? episodeId);
			return selectByTitleIds(library, seriesId).map(({ title, items }) => ({
				title,
				items: seasonNumber === undefined ? items : listSeasonEpisodes(title, seasonNumber),
			}));
		},
		createWebhookPayloads,
	};
}

export function createFakeSonarr(context: FakeContext): FakeSonarr {
	const state = createManagerState(context, SERIES_LIBRARY, SERIES_DOWNLOADS);
	const { library } = state;
	const manager = createFakeServarrManager(context, state, createDefinition(context, library));
	const { api, version } = manager;

	const metadataSettings = { preferredMetadataLanguage: 1 };
	if (isVersionAtLeast(version, "5"))
		manager.app.get("/api/v5/settings/metadata", ({ json }) => json(metadataSettings));
	api.get("/languageprofile", ({ json }) => json([{ id: 1, name: "English" }]));
	api.get("/episode", ({ req, json }) => {
		const { seriesId, seasonNumber, episodeFileId, includeEpisodeFile } = req.query();
		if (episodeFileId) {
			const match = getItem(library, episodeFileId);
			return json([serializeEpisode(match.title, match.item)]);
		}
		const title = getById(library.titles, seriesId);
		const episodes =
			seasonNumber === undefined ? title.items : listSeasonEpisodes(title, seasonNumber);
		const embedsFiles = includeEpisodeFile === "true" && isVersionAtLeast(version, "4.0.9");
		return json(
			episodes.map((item) => ({
				...serializeEpisode(title, item),
				episodeFile: embedsFiles && item.hasFile ? serializeEpisodeFile(title, item) : undefined,
			})),
		);
	});
	api.get("/episode/:id", ({ req, json }) => {
		const { title, item } = getItem(library, req.param("id"));
		return json({
			...serializeEpisode(title, item),
			series: serializeSeries(context, title),
			episodeFile: serializeEpisodeFile(title, item),
			images: [
				{ coverType: "screenshot", remoteUrl: getArtworkUrl(context, item.name, "backdrop") },
			],
		});
	});
	api.get("/episodefile", ({ req, json }) => {
		const title = getById(library.titles, req.query("seriesId"));
		const episodes = title.items.filter(({ hasFile }) => hasFile);
		return json(episodes.map((item) => serializeEpisodeFile(title, item)));
	});
	api.put("/episode/monitor", async ({ req, json }) => {
		const { episodeIds, monitored } = await req.json();
		for (const id of episodeIds) getItem(library, id).item.monitored = monitored;
		return json([], 202);
	});
	api.put("/series/:id", async ({ req, json }) => {
		const title = getById(library.titles, req.param("id"));
		const { monitored, qualityProfileId, tags, seasons } = await req.json();
		Object.assign(title, { monitored, qualityProfileId, tags });
		for (const season of seasons) {
			const episodes = listSeasonEpisodes(title, season.seasonNumber);
			if (season.monitored === isSeasonMonitored(episodes)) continue;
			for (const episode of episodes) episode.monitored = season.monitored;
		}
		return json(serializeSeries(context, title), 202);
	});

	return {
		...manager,
		metadataSettings,
		addEpisode({ title: seriesName, name, airsAt, hasFile = false }) {
			const title = library.getByName(seriesName);
			const { seasonNumber = 1, number = 0 } = title.items.at(-1) ?? {};
			return library.addItem(title, {
				name,
				seasonNumber,
				number: number + 1,
				releasesAt: Date.parse(airsAt),
				sizeBytes: 2.5e9,
				hasFile,
			});
		},
	};
}
