import type { LibraryManager } from "../capabilities/library-manager";
import { readObjects } from "../http/decode";
import type { Connection } from "../http/http-client";
import { createEnumField } from "../managers/options";
import { ServarrApi } from "../servarr/api";
import { mapLibraryFile } from "../servarr/files";
import { createServarrManager } from "../servarr/manager";
import { type ManagerProfile, VIDEO_HISTORY_TYPES } from "../servarr/manager-profile";
import { createRadarrBacklogReaders } from "./backlog";
import {
	mapCalendarMovie,
	mapCollectionMovie,
	mapCredits,
	mapMovie,
	mapMovieDetail,
} from "./mappers";
import type { CollectionMovieWire, CollectionWire } from "./wire-types";

function createProfile(api: ServarrApi): ManagerProfile {
	return {
		resource: "movie",
		titles: {
			mapTitle: mapMovie,
			creditKey: "studio",
			loadDetailFields: async (raw) => mapMovieDetail(raw),
			exclusionParameter: "addImportExclusion",
			createRefreshCommand: (movieId) => ({ name: "RefreshMovie", movieIds: [movieId] }),
			createRescanCommand: async (movieId) => ({ name: "RescanMovie", movieId }),
		},
		files: {
			resource: "moviefile",
			async listFiles({ titleId: movieId }, signal) {
				const files = await api.requestObjects("/moviefile", { query: { movieId }, signal });
				return files.map((raw) => mapLibraryFile(raw, { parts: [], isMonitored: true }));
			},
		},
		backlog: createRadarrBacklogReaders(api),
		lookup: {
			externalIdPrefix: "tmdb",
			listAddFields: async () => [
				createEnumField("monitor", ["movieOnly", "movieAndCollection", "none"]),
				createEnumField("minimumAvailability", ["released", "inCinemas", "announced"]),
			],
			createAddBody: ({ title, externalId }, { fields, searchNow }) => ({
				title,
				tmdbId: Number(externalId),
				minimumAvailability: fields.minimumAvailability ?? "released",
				addOptions: { monitor: fields.monitor ?? "movieOnly", searchForMovie: searchNow },
			}),
		},
		search: {
			createCommands: (scopes) => [
				{ name: "MoviesSearch", movieIds: scopes.map(({ titleId }) => titleId) },
			],
			requiresMonitoredTitle: () => false,
			override: { minimumVersion: "5", createPartFields: async () => ({}) },
			getReleaseQuery: ({ titleId }) => ({ movieId: titleId }),
		},
		records: {
			titleEmbedFlags: { includeMovie: true },
			partEmbedFlags: {},
			unknownItemsFlag: "includeUnknownMovieItems",
			historyTypes: VIDEO_HISTORY_TYPES,
			historyFilterVersion: "5.3.1",
			readPart: () => null,
		},
		imports: {
			readMatchedParts: () => ({ groupId: null, parts: [] }),
			createPartFields: async () => ({}),
		},
		calendar: {
			embedFlags: {},
			mapEntries: (raw, range) => mapCalendarMovie(api.instanceId, raw, range),
		},
	};
}

export function createRadarrClient(connection: Connection): LibraryManager {
	const api = new ServarrApi(connection, "radarr");
	const manager = createServarrManager(api, createProfile(api));
	return {
		...manager,
		/** Radarr's own `MissingMoviesSearch` also searches for movies that are not available yet. */
		async searchAllMissing() {
			const [movies, items] = await Promise.all([manager.listTitles(), manager.listQueueItems()]);
			const queuedIds = new Set(items.map(({ title }) => title?.titleId));
			const scopes = movies
				.filter(({ isMissing, remoteId }) => isMissing && !queuedIds.has(remoteId))
				.map(({ remoteId }) => ({ type: "title", titleId: remoteId }) as const);
			await manager.queueSearch(scopes);
			return { isStarted: scopes.length > 0 };
		},
		listCredits: async (movieId, signal) =>
			mapCredits(await api.requestObjects("/credit", { query: { movieId }, signal })),
		async listCollectionMovies(tmdbId, signal) {
			const options = { query: { tmdbId }, signal };
			const [collection] = await api.requestObjects<CollectionWire>("/collection", options);
			return readObjects<CollectionMovieWire>(collection?.movies).map(mapCollectionMovie);
		},
	};
}
