import type { RemovalSettings } from "~/models/queue/queue-item";
import type { QueueOperations } from "../capabilities/library-manager";
import { type JsonObject, readObject, readObjects, readString } from "../http/decode";
import { TIMEOUT_MS } from "../http/timeouts";
import type { ServarrApi } from "./api";
import { runCommand } from "./commands";
import type { ManagerProfile } from "./manager-profile";
import { requestPage } from "./paging";
import { groupQueueRows } from "./queue-item";
import type { DownloadClientWire, DownloadConfigWire } from "./queue-wire-types";

const PAGE_SIZE = 500;

async function listQueueRows(
	api: ServarrApi,
	{ records }: ManagerProfile,
	signal?: AbortSignal,
): Promise<JsonObject[]> {
	// Keyed by id, because the order can change between two pages.
	const rows = new Map<unknown, JsonObject>();
	const query = {
		...records.embedFlags,
		[records.unknownItemsFlag]: true,
		sortDirection: "ascending",
	};
	for (let page = 1; ; page++) {
		const { items, hasMore } = await requestPage(
			api,
			"/queue",
			{ ...query, page, pageSize: PAGE_SIZE },
			signal,
		);
		for (const row of items) rows.set(row.id ?? row, row);
		if (!hasMore) return [...rows.values()];
	}
}

/** An absent setting reads as on, which is its default and its most destructive value. */
async function getRemovalSettings(api: ServarrApi, signal?: AbortSignal): Promise<RemovalSettings> {
	const [clients, config] = await Promise.all([
		api.requestObjects("/downloadclient", { signal }),
		api.requestObject("/config/downloadclient", { signal }),
	]);
	return {
		clients: readObjects<DownloadClientWire>(clients).map((client) => ({
			name: readString(client.name),
			removesCompleted: client.removeCompletedDownloads !== false,
			removesFailed: client.removeFailedDownloads !== false,
		})),
		redownloadsFailed: readObject<DownloadConfigWire>(config).autoRedownloadFailed !== false,
	};
}

export function createQueueOperations(api: ServarrApi, profile: ManagerProfile): QueueOperations {
	return {
		canBlocklist: true,
		removalDeletesData: true,
		listQueueItems: async (signal) =>
			groupQueueRows(api.instanceId, profile, await listQueueRows(api, profile, signal)),
		getRemovalSettings: (signal) => getRemovalSettings(api, signal),
		removeQueueItem: (item, { removeFromClient, blocklist }) =>
			api.request(`/queue/${item.id}`, {
				method: "DELETE",
				query: {
					removeFromClient,
					blocklist: blocklist !== "none",
					skipRedownload: blocklist !== "blocklist_and_search",
				},
			}),
		grabQueueItem: (item) =>
			api.request(`/queue/grab/${item.id}`, { method: "POST", timeoutMs: TIMEOUT_MS.search }),
		async retryImport() {
			await runCommand(api, { name: "RefreshMonitoredDownloads" });
		},
	};
}
