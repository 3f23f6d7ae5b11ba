import { INDEXER_FAILURE_CHECKS } from "~/models/instances/indexer-warnings";
import {
	type Backlog,
	type BacklogItem,
	type BacklogKind,
	MAX_BACKLOG_ITEM_COUNT,
} from "~/models/library/backlog";
import type { IndexerAvailability } from "~/models/library/missing-reason";
import type { BacklogOperations, BlocklistOperations } from "../capabilities/backlog-operations";
import {
	type JsonObject,
	readArray,
	readBoolean,
	readNumber,
	readObject,
	readOptionalString,
	readString,
} from "../http/decode";
import type { RequestParameters } from "../http/encode";
import type { ServarrApi } from "./api";
import { type ManagerProfile, readTitleReference } from "./manager-profile";
import { requestPage } from "./paging";
import { readQualityName } from "./release";
import { createSystemOperations } from "./system";
import type { BlocklistEntryWire, IndexerUsageWire } from "./wire/backlog";

const PAGE_SIZE = 500;

const BACKLOG_PATHS: Record<BacklogKind, string> = {
	missing: "/wanted/missing",
	cutoffUnmet: "/wanted/cutoff",
};

/** `lastSearchTimeVersion` is the first version of the manager whose records have `lastSearchTime`. */
export async function createBacklogMapper<Raw>(
	api: ServarrApi,
	lastSearchTimeVersion: string,
	mapItem: (instanceId: string, raw: Raw, reportsSearches: boolean) => BacklogItem,
	signal?: AbortSignal,
): Promise<(raw: Raw) => BacklogItem> {
	const reportsSearches = await api.hasMinimumVersion(lastSearchTimeVersion, signal);
	return (raw) => mapItem(api.instanceId, raw, reportsSearches);
}

/** Reads the pages of a list in descending order of `query.sortKey`, up to `MAX_BACKLOG_ITEM_COUNT`. */
export async function requestBacklog(
	api: ServarrApi,
	kind: BacklogKind,
	query: RequestParameters & { sortKey: string },
	mapItem: (raw: JsonObject) => BacklogItem,
	signal?: AbortSignal,
): Promise<Backlog> {
	// An insertion between two requests repeats a record on the next page.
	const itemsById = new Map<unknown, BacklogItem>();
	let hasMore = true;
	for (let page = 1; hasMore && page * PAGE_SIZE <= MAX_BACKLOG_ITEM_COUNT; page++) {
		const pageQuery = { ...query, page, pageSize: PAGE_SIZE, sortDirection: "descending" };
		const response = await requestPage(api, BACKLOG_PATHS[kind], pageQuery, signal);
		for (const raw of response.items) itemsById.set(raw.id, mapItem(raw));
		hasMore = response.hasMore;
	}
	return {
		items: [...itemsById.values()].filter(({ isReleased }) => isReleased),
		isTruncated: hasMore,
	};
}

export async function countBacklogRecords(
	api: ServarrApi,
	kind: BacklogKind,
	signal?: AbortSignal,
): Promise<number> {
	const query = { page: 1, pageSize: 1 };
	const { totalRecords } = await api.requestObject(BACKLOG_PATHS[kind], { query, signal });
	return readNumber(totalRecords);
}

/** Whether the ISO 8601 instant has passed. An absent one has not. */
export function hasInstantPassed(instant: string | null): boolean {
	return instant !== null && Date.parse(instant) <= Date.now();
}

async function getIndexerAvailability(
	api: ServarrApi,
	signal?: AbortSignal,
): Promise<IndexerAvailability> {
	const [indexers, issues] = await Promise.all([
		api.requestObjects<IndexerUsageWire>("/indexer", { signal }),
		createSystemOperations(api).listHealthIssues?.(signal) ?? [],
	]);
	return {
		tagIdLists: indexers
			.filter((raw) => readBoolean(raw.enableAutomaticSearch) || readBoolean(raw.enableRss))
			.map((raw) => readArray(raw.tags).map(readNumber)),
		// These health checks report an error only when every indexer is unavailable.
		areAllFailing: issues.some(
			({ source, severity }) => severity === "error" && INDEXER_FAILURE_CHECKS.includes(source),
		),
	};
}

function createBlocklistOperations(api: ServarrApi, profile: ManagerProfile): BlocklistOperations {
	return {
		async listEntries(request, signal) {
			const query = { ...request, sortKey: "date", sortDirection: "descending" };
			const { items, hasMore } = await requestPage(api, "/blocklist", query, signal);
			const entries = items.map((record) => {
				const raw = readObject<BlocklistEntryWire>(record);
				return {
					instanceId: api.instanceId,
					id: readNumber(raw.id),
					title: readTitleReference(profile, record),
					releaseName: readString(raw.sourceTitle),
					quality: readQualityName(raw.quality),
					indexerName: readOptionalString(raw.indexer),
					blockedAt: readString(raw.date),
					message: readOptionalString(raw.message),
				};
			});
			return { items: entries, hasMore };
		},
		removeEntries: (ids) => api.request("/blocklist/bulk", { method: "DELETE", json: { ids } }),
	};
}

export function createBacklogOperations(
	api: ServarrApi,
	profile: ManagerProfile,
): BacklogOperations {
	return {
		...profile.backlog,
		getIndexerAvailability: (signal) => getIndexerAvailability(api, signal),
		blocklist: createBlocklistOperations(api, profile),
	};
}
