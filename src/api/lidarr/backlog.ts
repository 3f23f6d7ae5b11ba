import type { BacklogItem } from "~/models/library/backlog";
import type { BacklogReaders } from "../capabilities/backlog-operations";
import {
	readBoolean,
	readNumber,
	readObject,
	readOptionalString,
	readString,
	type Unverified,
} from "../http/decode";
import { createBacklogItem } from "../managers/backlog";
import type { ServarrApi } from "../servarr/api";
import {
	countBacklogRecords,
	createBacklogMapper,
	hasInstantPassed,
	requestBacklog,
} from "../servarr/backlog";
import type { BacklogAlbumStatisticsWire, BacklogAlbumWire } from "../servarr/wire/backlog";
import { mapArtist } from "./mappers";

const LAST_SEARCH_TIME_VERSION = "2.6.3";

type RawAlbum = Unverified<BacklogAlbumWire>;

function mapAlbumItem(instanceId: string, raw: RawAlbum, reportsSearches: boolean): BacklogItem {
	const artist = mapArtist(instanceId, { id: raw.artistId, ...readObject(raw.artist) });
	const statistics = readObject<BacklogAlbumStatisticsWire>(raw.statistics);
	const fileCount = readNumber(statistics.trackFileCount);
	const releaseAt = readOptionalString(raw.releaseDate);
	return createBacklogItem(artist, {
		scope: { type: "group", titleId: artist.remoteId, groupId: readNumber(raw.id) },
		subject: { type: "album", title: readString(raw.title) },
		releaseAt,
		// Lidarr counts an album without a date as released.
		isReleased: releaseAt === null || hasInstantPassed(releaseAt),
		isMonitored: readBoolean(raw.monitored),
		hasFile: fileCount > 0 && fileCount >= readNumber(statistics.totalTrackCount),
		lastSearchAt: readOptionalString(raw.lastSearchTime),
		reportsSearches,
	});
}

export function createLidarrBacklogReaders(api: ServarrApi): BacklogReaders {
	const createMapper = (signal?: AbortSignal) =>
		createBacklogMapper(api, LAST_SEARCH_TIME_VERSION, mapAlbumItem, signal);

	return {
		async listItems(kind, signal) {
			const query = { sortKey: "releaseDate", includeArtist: true };
			return requestBacklog(api, kind, query, await createMapper(signal), signal);
		},
		countMissingItems: (signal) => countBacklogRecords(api, "missing", signal),
		countCutoffUnmetItems: (signal) => countBacklogRecords(api, "cutoffUnmet", signal),
		async listItemsWithoutFile(scope, signal) {
			const [mapItem, albums, artist] = await Promise.all([
				createMapper(signal),
				api.requestObjects<BacklogAlbumWire>("/album", {
					query: { artistId: scope.titleId },
					signal,
				}),
				api.requestObject(`/artist/${scope.titleId}`, { signal }),
			]);
			return albums
				.filter(({ id }) => scope.type !== "group" || id === scope.groupId)
				.map((raw) => mapItem({ ...raw, artist }))
				.filter(({ hasFile }) => !hasFile);
		},
	};
}
