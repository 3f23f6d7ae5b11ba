import type { AddField } from "~/models/library/lookup";
import type { ImportMatch } from "~/models/library/manual-import";
import type { TitleScope } from "~/models/library/title";
import type { LibraryManager } from "../capabilities/library-manager";
import { isObject, type JsonObject, readNumber, readObjects } from "../http/decode";
import type { Connection } from "../http/http-client";
import { createEnumField, createProfileField, mapNamedOption } from "../managers/options";
import { ServarrApi } from "../servarr/api";
import { type Command, startCommand } from "../servarr/commands";
import { createServarrManager } from "../servarr/manager";
import { GRAB_AND_FAILURE_TYPES, type ManagerProfile } from "../servarr/manager-profile";
import { createAlbumOperations } from "./albums";
import { createLidarrBacklogReaders } from "./backlog";
import { mapArtist, mapArtistDetail, mapCalendarAlbum, mapCoveredPart, mapTracks } from "./mappers";
import { listTrackFiles } from "./track-files";
import type { AlbumReleaseWire, AlbumWire, ArtistWire } from "./wire-types";

async function listAddFields(api: ServarrApi, signal?: AbortSignal): Promise<AddField[]> {
	const profiles = (await api.requestObjects("/metadataprofile", { signal })).map(mapNamedOption);
	// The profile named "None" admits no albums, so it goes last and is not the default.
	profiles.sort((first, second) => Number(first.name === "None") - Number(second.name === "None"));
	return [
		createEnumField("monitor", ["all", "future", "missing", "existing", "latest", "first", "none"]),
		createProfileField("metadataProfile", profiles),
	];
}

/** A corrected match belongs to the monitored release of its album, whose tracks `listParts` lists. */
async function getAlbumReleaseId(
	api: ServarrApi,
	match: ImportMatch,
	metadata: JsonObject,
): Promise<unknown> {
	if (match.groupId === metadata.albumId) return metadata.albumReleaseId;
	const album = await api.requestObject<AlbumWire>(`/album/${match.groupId}`);
	return readObjects<AlbumReleaseWire>(album.releases).find((release) => release.monitored === true)
		?.id;
}

function createSearchCommands(scopes: TitleScope[]): Command[] {
	const albumIds = scopes.flatMap((scope) => (scope.type === "group" ? [scope.groupId] : []));
	const commands = scopes
		.filter(({ type }) => type !== "group")
		.map(({ titleId }) => ({ name: "ArtistSearch", artistId: titleId }));
	return albumIds.length > 0 ? [...commands, { name: "AlbumSearch", albumIds }] : commands;
}

function createProfile(api: ServarrApi): ManagerProfile {
	return {
		resource: "artist",
		titles: {
			mapTitle: mapArtist,
			creditKey: "disambiguation",
			async loadDetailFields(raw, signal) {
				const query = { artistId: readNumber(raw.id) };
				return mapArtistDetail(raw, await api.requestObjects("/album", { query, signal }));
			},
			exclusionParameter: "addImportListExclusion",
			createRefreshCommand: (artistId) => ({ name: "RefreshArtist", artistId }),
			// Without `folders`, the command scans every root folder.
			async createRescanCommand(artistId) {
				const { path } = await api.requestObject<ArtistWire>(`/artist/${artistId}`);
				return { name: "RescanFolders", folders: [path], artistIds: [artistId] };
			},
		},
		files: {
			resource: "trackfile",
			listFiles: (scope, signal) => listTrackFiles(api, scope, signal),
		},
		backlog: createLidarrBacklogReaders(api),
		lookup: {
			externalIdPrefix: "lidarr",
			listAddFields: (signal) => listAddFields(api, signal),
			createAddBody: ({ title, externalId }, { fields, searchNow }) => ({
				artistName: title,
				foreignArtistId: externalId,
				metadataProfileId: readNumber(fields.metadataProfile),
				monitorNewItems: "all",
				addOptions: { monitor: fields.monitor ?? "all", searchForMissingAlbums: searchNow },
			}),
		},
		search: {
			createCommands: createSearchCommands,
			requiresMonitoredTitle: ({ type }) => type !== "group",
			getReleaseQuery(scope): Record<string, number> | null {
				if (scope.type === "group") return { albumId: scope.groupId };
				return scope.type === "title" ? { artistId: scope.titleId } : null;
			},
		},
		records: {
			titleEmbedFlags: { includeArtist: true },
			partEmbedFlags: { includeAlbum: true },
			unknownItemsFlag: "includeUnknownArtistItems",
			historyTypes: [
				...GRAB_AND_FAILURE_TYPES,
				{ name: "downloadImported", code: 8, event: "imported" },
				{ name: "albumImportIncomplete", code: 7, event: "failed" },
			],
			historyFilterVersion: "2.1.3",
			readPart: ({ album }) => (isObject(album) ? mapCoveredPart(album) : null),
		},
		imports: {
			readMatchedParts({ album, tracks }) {
				const parts = readObjects(tracks).map(mapCoveredPart);
				return isObject(album) && parts.length > 0
					? { groupId: readNumber(album.id), parts }
					: null;
			},
			createPartFields: async (match, importMetadata) => ({
				albumId: match.groupId,
				albumReleaseId: await getAlbumReleaseId(api, match, importMetadata),
				trackIds: match.parts.map(({ id }) => id),
			}),
		},
		calendar: {
			embedFlags: { includeArtist: true },
			mapEntries: (raw) => mapCalendarAlbum(api.instanceId, raw),
		},
	};
}

export function createLidarrClient(connection: Connection): LibraryManager {
	const api = new ServarrApi(connection, "lidarr");
	return {
		...createServarrManager(api, createProfile(api)),
		albums: createAlbumOperations(api),
		async searchAllMissing() {
			await startCommand(api, { name: "MissingAlbumSearch" });
			return { isStarted: true };
		},
		listMetadataProfiles: async (signal) =>
			(await api.requestObjects("/metadataprofile", { signal })).map(mapNamedOption),
		async listParts(_artistId, albumId, signal) {
			const options = { query: { albumId }, signal };
			const [tracks, files] = await Promise.all([
				api.requestObjects("/track", options),
				api.requestObjects("/trackfile", options),
			]);
			return mapTracks(tracks, files);
		},
		setGroupMonitored: (_artistId, albumId, monitored) =>
			api.request("/album/monitor", { method: "PUT", json: { albumIds: [albumId], monitored } }),
	};
}
