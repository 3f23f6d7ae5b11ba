import type { Backlog, BacklogItem, BacklogKind } from "~/models/library/backlog";
import type { BacklogReaders } from "../capabilities/backlog-operations";
import { type JsonObject, readBoolean, readObject, readOptionalString } from "../http/decode";
import { createBacklogItem, isTitleInBacklog } from "../managers/backlog";
import type { ServarrApi } from "../servarr/api";
import { countBacklogRecords, createBacklogMapper, requestBacklog } from "../servarr/backlog";
import type { BacklogMovieWire } from "../servarr/wire/backlog";
import { mapMovie } from "./mappers";

const BACKLOG_ROUTES_VERSION = "5.6";
const LAST_SEARCH_TIME_VERSION = "5.10.3";

function mapMovieItem(
	instanceId: string,
	movie: JsonObject,
	reportsSearches: boolean,
): BacklogItem {
	const raw = readObject<BacklogMovieWire>(movie);
	const title = mapMovie(instanceId, movie);
	return createBacklogItem(title, {
		releaseAt: readOptionalString(
			raw.releaseDate ?? raw.digitalRelease ?? raw.physicalRelease ?? raw.inCinemas,
		),
		isReleased: title.hasFile || readBoolean(raw.isAvailable),
		lastSearchAt: readOptionalString(raw.lastSearchTime),
		reportsSearches,
	});
}

/** For versions before `BACKLOG_ROUTES_VERSION`. */
async function filterLibrary(
	api: ServarrApi,
	kind: BacklogKind,
	signal?: AbortSignal,
): Promise<Backlog> {
	const items = await api.http.requestLibrary(
		`${api.prefix}/movie`,
		(raw) =>
			isTitleInBacklog(mapMovie(api.instanceId, raw), kind)
				? [mapMovieItem(api.instanceId, raw, false)]
				: [],
		signal,
	);
	return { items: items.flat(), isTruncated: false };
}

export function createRadarrBacklogReaders(api: ServarrApi): BacklogReaders {
	const createMapper = (signal?: AbortSignal) =>
		createBacklogMapper(api, LAST_SEARCH_TIME_VERSION, mapMovieItem, signal);

	return {
		async listItems(kind, signal) {
			if (!(await api.hasMinimumVersion(BACKLOG_ROUTES_VERSION, signal)))
				return filterLibrary(api, kind, signal);
			const query = { sortKey: "movieMetadata.year" };
			return requestBacklog(api, kind, query, await createMapper(signal), signal);
		},
		async countCutoffUnmetItems(signal) {
			if (await api.hasMinimumVersion(BACKLOG_ROUTES_VERSION, signal))
				return countBacklogRecords(api, "cutoffUnmet", signal);
			return (await filterLibrary(api, "cutoffUnmet", signal)).items.length;
		},
		async listItemsWithoutFile({ titleId }, signal) {
			const mapItem = await createMapper(signal);
			const item = mapItem(await api.requestObject(`/movie/${titleId}`, { signal }));
			return item.hasFile ? [] : [item];
		},
	};
}
