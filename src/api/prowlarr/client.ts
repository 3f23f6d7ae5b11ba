import type { Indexer } from "~/models/indexers/indexer";
import type { SearchCategory } from "~/models/indexers/indexer-search";
import type { IndexerManager } from "../capabilities/indexer-manager";
import { readObjects } from "../http/decode";
import type { Connection } from "../http/http-client";
import { assertSuccess, parseJson, tryParseJson } from "../http/response";
import { TIMEOUT_MS } from "../http/timeouts";
import { readServarrErrorMessage, ServarrApi } from "../servarr/api";
import { mapRelease } from "../servarr/release";
import { createSystemOperations } from "../servarr/system";
import type { ReleaseWire } from "../servarr/wire/releases";
import { mapIndexer, mapUsage } from "./mappers";
import type {
	IndexerStatsWire,
	IndexerStatusWire,
	IndexerUsageWire,
	IndexerWire,
	TestFailureWire,
} from "./wire-types";

/** Newznab's top-level categories. Each includes its subcategories. */
const CATEGORY_IDS: Record<SearchCategory, number> = {
	movies: 2000,
	audio: 3000,
	software: 4000,
	series: 5000,
	books: 7000,
};

export function createProwlarrClient(connection: Connection): IndexerManager {
	const { instanceId } = connection;
	const api = new ServarrApi(connection, "prowlarr");

	async function listIndexers(signal?: AbortSignal): Promise<Indexer[]> {
		const [rows, statuses] = await Promise.all([
			api.requestObjects<IndexerWire>("/indexer", { signal }),
			api.requestObjects<IndexerStatusWire>("/indexerstatus", { signal }),
		]);
		const statusesById = new Map(statuses.map((status) => [status.indexerId, status]));
		return rows
			.map((row) => mapIndexer(instanceId, row, statusesById.get(row.id)))
			.sort((left, right) => left.name.localeCompare(right.name));
	}

	return {
		...createSystemOperations(api),

		listIndexers,

		async getSummary(signal) {
			const indexers = await listIndexers(signal);
			const enabledIndexers = indexers.filter((indexer) => indexer.enabled);
			return {
				indexerCount: indexers.length,
				enabledCount: enabledIndexers.length,
				failingCount: enabledIndexers.filter((indexer) => indexer.backoffUntil).length,
			};
		},

		async listIndexerUsage(startDate, signal) {
			const stats = await api.requestObject<IndexerStatsWire>("/indexerstats", {
				query: { startDate },
				signal,
			});
			return readObjects<IndexerUsageWire>(stats.indexers).map(mapUsage);
		},

		setIndexerEnabled: (indexerId, enable) =>
			api.request("/indexer/bulk", { method: "PUT", json: { ids: [indexerId], enable } }),

		async testIndexer(indexerId, signal) {
			// The test takes the complete resource, which is not kept because it holds credentials.
			const json = await api.requestObject(`/indexer/${indexerId}`, { signal });
			const response = await api.http.send(`${api.prefix}/indexer/test`, {
				method: "POST",
				json,
				timeoutMs: TIMEOUT_MS.search,
				signal,
			});
			const failures =
				response.status === 400 ? readObjects<TestFailureWire>(tryParseJson(response)) : [];
			if (failures.length > 0) {
				return {
					passed: failures.every((failure) => failure.isWarning === true),
					message: readServarrErrorMessage(response) ?? null,
				};
			}
			assertSuccess(response, readServarrErrorMessage);
			// Success has an empty or a JSON body. Anything else came from a proxy.
			if (response.text !== "") parseJson(response);
			return { passed: true, message: null };
		},

		async searchReleases(term, filter, signal) {
			const options = {
				query: {
					query: term,
					type: "search",
					categories: filter?.category && CATEGORY_IDS[filter.category],
					indexerIds: filter?.indexerId,
				},
				timeoutMs: TIMEOUT_MS.search,
				signal,
			};
			return (await api.requestObjects<ReleaseWire>("/search", options)).map((row) =>
				mapRelease(instanceId, row),
			);
		},

		sendRelease: ({ guid, indexerId }) =>
			api.request("/search", {
				method: "POST",
				json: { guid, indexerId },
				timeoutMs: TIMEOUT_MS.search,
			}),
	};
}
