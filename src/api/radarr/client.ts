import type { LibraryManager } from "../capabilities/library-manager";
import type { Connection } from "../http/http-client";
import { createEnumField } from "../managers/options";
import { ServarrApi } from "../servarr/api";
import { startCommand } from "../servarr/commands";
import { createServarrManager } from "../servarr/manager";
import { type ManagerProfile, VIDEO_HISTORY_TYPES } from "../servarr/manager-profile";
import { mapCalendarMovie, mapMovie, mapMovieDetail } from "./mappers";

function createProfile(instanceId: string): ManagerProfile {
	return {
		resource: "movie",
		titles: {
			mapTitle: mapMovie,
			creditKey: "studio",
			loadDetailFields: async (raw) => mapMovieDetail(raw),
		},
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
			createCommand: ({ titleId }) => ({ name: "MoviesSearch", movieIds: [titleId] }),
			missingCommandName: "MissingMoviesSearch",
			getReleaseQuery: ({ titleId }) => ({ movieId: titleId }),
		},
		records: {
			embedFlags: { includeMovie: true },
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
			mapEntries: (raw, range) => mapCalendarMovie(instanceId, raw, range),
		},
	};
}

export function createRadarrClient(connection: Connection): LibraryManager {
	const api = new ServarrApi(connection, "radarr");
	return {
		...createServarrManager(api, createProfile(api.instanceId)),
		/** Unlike Sonarr and Lidarr, Radarr searches for many titles with one command. */
		async queueSearch(movieIds) {
			if (movieIds.length > 0) await startCommand(api, { name: "MoviesSearch", movieIds });
		},
	};
}
