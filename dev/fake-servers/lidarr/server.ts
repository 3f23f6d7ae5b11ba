import { createArtworkResponse } from "../catalog/artwork";
import type { FakeContext } from "../fake-service";
import { createManagerState } from "../manager/fake-manager";
import type { FakeLibrary, FakeTitle } from "../manager/library";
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
import { createAlbumRoutes } from "./album-routes";
import {
	createWebhookPayloads,
	getAlbumReleaseId,
	serializeAlbum,
	serializeArtist,
	serializeMetadata,
	serializeTrackFiles,
	serializeTracks,
} from "./resources";
import { ARTIST_DOWNLOADS, ARTIST_LIBRARY } from "./seed";

export type FakeLidarr = FakeServarrManager;

const METADATA_PROFILES = ["None", "Standard", "Albums and EPs"].map((name, index) => ({
	id: index + 1,
	name,
}));

function createDefinition(context: FakeContext, library: FakeLibrary): ServarrDefinition {
	const embedArtist = (title: FakeTitle, query: Query) =>
		query.includeArtist === "true" ? { artist: serializeArtist(context, title) } : {};
	return {
		identity: {
			appName: "Lidarr",
			apiVersion: "v1",
			defaultVersion: "4.0.0.5292",
			eventFlags: [
				"onGrab",
				"onReleaseImport",
				"onUpgrade",
				"onDownloadFailure",
				"onImportFailure",
			],
		},
		resource: "artist",
		externalIdKey: "foreignArtistId",
		requiredAddKeys: ["artistName", "metadataProfileId"],
		searchOnAddKey: "searchForMissingAlbums",
		missingSearchCommand: "MissingAlbumSearch",
		historyTypes: { ...VIDEO_HISTORY_TYPES, imported: { name: "downloadImported", code: 8 } },
		historyFilterVersion: "2.1.3",
		serializeMetadata,
		serializeTitle: (title) => serializeArtist(context, title),
		serializeReferences: (title, album, query) => ({
			artistId: title.id,
			albumId: album.id,
			album: query.includeAlbum === "true" ? serializeAlbum(context, title, album) : undefined,
			...embedArtist(title, query),
		}),
		serializeImportMatch: (title, album) => ({
			artist: serializeArtist(context, title),
			album: serializeAlbum(context, title, album),
			albumReleaseId: getAlbumReleaseId(album),
			tracks: serializeTracks(album).slice(0, 1),
		}),
		listCalendarResources: (start, end, query) =>
			listMonitoredItems(library, start, end).map(({ title, item }) => ({
				...serializeAlbum(context, title, item),
				...embedArtist(title, query),
			})),
		selectItems: ({ albumIds, albumId, artistId }) =>
			(albumIds ?? albumId)
				? selectByItemIds(library, albumIds ?? albumId)
				: selectByTitleIds(library, artistId),
		createWebhookPayloads,
	};
}

export function createFakeLidarr(context: FakeContext): FakeLidarr {
	const state = createManagerState(context, ARTIST_LIBRARY, ARTIST_DOWNLOADS);
	const { library } = state;
	const definition = createDefinition(context, library);
	const manager = createFakeServarrManager(context, state, definition);
	const { api } = manager;

	api.get("/metadataprofile", ({ json }) => json(METADATA_PROFILES));
	api.route("/", createAlbumRoutes(context, state));
	api.get("/album", ({ req, json }) => {
		const title = getById(library.titles, req.query("artistId"));
		return json(title.items.map((album) => serializeAlbum(context, title, album)));
	});
	api.get("/album/:id", ({ req, json }) => {
		const { title, item } = getItem(library, req.param("id"));
		return json(serializeAlbum(context, title, item));
	});
	api.put("/album/monitor", async ({ req, json }) => {
		const { albumIds, monitored } = await req.json();
		for (const id of albumIds) getItem(library, id).item.monitored = monitored;
		return json([], 202);
	});
	api.get("/track", ({ req, json }) =>
		json(
			definition.selectItems(req.query()).flatMap(({ items }) => items.flatMap(serializeTracks)),
		),
	);
	api.get("/trackfile", ({ req, json }) =>
		json(
			definition
				.selectItems(req.query())
				.flatMap(({ title, items }) => items.flatMap((album) => serializeTrackFiles(title, album))),
		),
	);
	api.get("/mediacover/album/:id/:fileName", ({ req }) =>
		createArtworkResponse(getItem(library, req.param("id")).item.name, "cover"),
	);
	return manager;
}
