import type { LookupResult } from "~/models/library/lookup";
import type { AlbumOperations } from "../capabilities/album-operations";
import {
	readBoolean,
	readNumber,
	readObject,
	readOptionalString,
	readPositiveNumber,
	readString,
	readYear,
	type Unverified,
} from "../http/decode";
import { TIMEOUT_MS } from "../http/timeouts";
import type { ServarrApi } from "../servarr/api";
import { startCommand } from "../servarr/commands";
import type { AlbumLookupWire } from "../servarr/wire/lookup";
import { mapArtist } from "./mappers";

/** An album without its own or its artist's MusicBrainz id cannot be added, and is dropped. */
function mapAlbumResults(instanceId: string, raw: Unverified<AlbumLookupWire>): LookupResult[] {
	const artist = mapArtist(instanceId, readObject(raw.artist));
	const externalId = readOptionalString(raw.foreignAlbumId);
	if (externalId === null || artist.externalId === null) return [];
	const albumId = readPositiveNumber(raw.id);
	const artistId = artist.remoteId || null;
	// Lidarr stores every album of an artist that it has, so only a monitored one counts as added.
	const isAdded = albumId !== null && readBoolean(raw.monitored);
	return [
		{
			instanceId,
			kind: "artist",
			externalId,
			tmdbId: null,
			title: readString(raw.title),
			year: readYear(raw.releaseDate),
			overview: readString(raw.overview),
			credit: artist.title,
			poster: readOptionalString(raw.remoteCover),
			libraryId: isAdded ? artistId : null,
			album: { albumId, artistId, artistExternalId: artist.externalId },
			addMetadata: {},
		},
	];
}

export function createAlbumOperations(api: ServarrApi): AlbumOperations {
	const timeoutMs = TIMEOUT_MS.search;

	async function monitorAlbum(albumId: number, searchNow: boolean): Promise<void> {
		const albumIds = [albumId];
		await api.request("/album/monitor", { method: "PUT", json: { albumIds, monitored: true } });
		if (searchNow) await startCommand(api, { name: "AlbumSearch", albumIds });
	}

	return {
		async lookupAlbums(term, signal) {
			const options = { query: { term }, timeoutMs, signal };
			const results = await api.requestObjects<AlbumLookupWire>("/album/lookup", options);
			return results.flatMap((raw) => mapAlbumResults(api.instanceId, raw));
		},
		async addAlbum({ externalId, credit, album }, choices) {
			const { qualityProfileId, rootFolderPath, tagIds, fields, searchNow } = choices;
			if (album?.albumId && album.artistId) {
				const artist = await api.requestObject(`/artist/${album.artistId}`);
				await monitorAlbum(album.albumId, searchNow);
				return mapArtist(api.instanceId, artist);
			}
			const json = {
				foreignAlbumId: externalId,
				monitored: true,
				addOptions: { searchForNewAlbum: searchNow },
				// Lidarr requires these fields, and ignores them when it has the artist already.
				artist: {
					artistName: credit,
					foreignArtistId: album?.artistExternalId,
					qualityProfileId,
					metadataProfileId: readNumber(fields.metadataProfile),
					rootFolderPath,
					tags: tagIds,
					monitored: true,
					monitorNewItems: "none",
					// The `monitor` value "none" would unmonitor the artist, and nothing would download.
					addOptions: { monitor: "unknown", albumsToMonitor: [externalId] },
				},
			};
			const added = await api.requestObject<AlbumLookupWire>("/album", {
				method: "POST",
				json,
				timeoutMs,
			});
			return mapArtist(api.instanceId, { id: added.artistId, ...readObject(added.artist) });
		},
	};
}
