import type {
	DownloadOrigin,
	ImportRetryOutcome,
	QueueItem,
	QueueRemoval,
	RemovalSettings,
} from "~/models/queue/queue-item";
import type { QueueOperations, QueueRequest } from "../capabilities/library-manager";
import { type JsonObject, readNumber, readObjects, readString } from "../http/decode";
import { ServiceError, toFailure } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import { readBack } from "../read-back";
import type { ServarrApi } from "./api";
import { runCommand } from "./commands";
import { createTitleReader, getEmbedFlags, type ManagerProfile } from "./manager-profile";
import { requestPage } from "./paging";
import { groupQueueRows } from "./queue-item";
import type {
	DownloadClientWire,
	DownloadConfigWire,
	DownloadEventWire,
	QueueRowWire,
} from "./queue-wire-types";
import type { PageWire } from "./wire/common";

const PAGE_SIZE = 500;
const REFRESH_COMMAND = { name: "RefreshMonitoredDownloads" };

async function listQueueRows(
	api: ServarrApi,
	profile: ManagerProfile,
	{ titleId, resolveTitles }: QueueRequest,
	signal?: AbortSignal,
): Promise<JsonObject[]> {
	const { resource, records } = profile;
	const embedFlags = getEmbedFlags(profile, resolveTitles);
	if (titleId !== undefined) {
		const query = { ...embedFlags, [`${resource}Id`]: titleId };
		return api.requestObjects("/queue/details", { query, signal });
	}
	// Keyed by id, because the order can change between two pages.
	const rows = new Map<unknown, JsonObject>();
	const query = {
		...embedFlags,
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
		api.requestObjects<DownloadClientWire>("/downloadclient", { signal }),
		api.requestObject<DownloadConfigWire>("/config/downloadclient", { signal }),
	]);
	return {
		clients: clients.map((client) => ({
			name: readString(client.name),
			removesCompleted: client.removeCompletedDownloads !== false,
			removesFailed: client.removeFailedDownloads !== false,
		})),
		redownloadsFailed: config.autoRedownloadFailed !== false,
	};
}

/** Sonarr 5 grabs only by the ids of its `/api/v5` queue, which differ from those of `/api/v3`. */
async function grabThroughV5(api: ServarrApi, { releaseName }: QueueItem): Promise<void> {
	for (let page = 1; ; page++) {
		const { records, totalRecords } = await api.http.requestObject<PageWire>("/api/v5/queue", {
			query: { page, pageSize: PAGE_SIZE },
		});
		const row = readObjects<QueueRowWire>(records).find(
			({ title, downloadId }) => title === releaseName && !downloadId,
		);
		if (row) {
			await api.http.request(`/api/v5/queue/grab/${readNumber(row.id)}`, {
				method: "POST",
				timeoutMs: TIMEOUT_MS.search,
			});
			return;
		}
		if (page * PAGE_SIZE >= readNumber(totalRecords)) throw new ServiceError("not_found");
	}
}

export function createQueueOperations(api: ServarrApi, profile: ManagerProfile): QueueOperations {
	async function listQueueItems(
		signal?: AbortSignal,
		request: QueueRequest = {},
	): Promise<QueueItem[]> {
		const rows = await listQueueRows(api, profile, request, signal);
		const readTitle = await createTitleReader(profile, rows, request.resolveTitles);
		return groupQueueRows(api.instanceId, profile, rows, readTitle);
	}

	async function findCurrentItem({
		id,
		downloadId,
		clientLabel,
	}: QueueItem): Promise<QueueItem | undefined> {
		return (await listQueueItems()).find((item) =>
			downloadId
				? item.downloadId === downloadId && item.clientLabel === clientLabel
				: item.id === id,
		);
	}

	async function getDownloadOrigin(downloadId: string): Promise<DownloadOrigin> {
		const query = {
			downloadId,
			page: 1,
			pageSize: PAGE_SIZE,
			sortKey: "date",
			sortDirection: "descending",
		};
		const records = readObjects<DownloadEventWire>(
			(await requestPage(api, "/history", query)).items,
		);
		const findRecord = (event: "grabbed" | "imported") =>
			records.find(({ eventType }) =>
				profile.records.historyTypes.some(
					(type) => type.name === eventType && type.event === event,
				),
			);
		const grab = findRecord("grabbed");
		return {
			grabRecordId: grab ? readNumber(grab.id) : null,
			isImported: findRecord("imported") !== undefined,
		};
	}

	/** Ignoring an unmatched download does nothing or fails. It leaves the queue once its client has dropped it. */
	async function dropUnmatchedItem(item: QueueItem): Promise<"absent"> {
		await runCommand(api, REFRESH_COMMAND);
		if (await readBack(() => findCurrentItem(item)))
			throw new ServiceError("no_effect", { reason: "queue_item_unmatched" });
		return "absent";
	}

	async function removeQueueItem(
		item: QueueItem,
		removal: QueueRemoval,
	): Promise<"removed" | "absent"> {
		const isIgnored = !removal.removeFromClient && !removal.changeCategory && !removal.blocklist;
		if (isIgnored && !item.title && item.stage !== "delayed") return dropUnmatchedItem(item);
		try {
			await api.request(`/queue/${item.id}`, {
				method: "DELETE",
				query: { ...removal, skipRedownload: true },
			});
			return "removed";
		} catch (error) {
			// A proxy's 404 also fails the read of the queue.
			if (toFailure(error).kind !== "not_found" || (await findCurrentItem(item))) throw error;
			return "absent";
		}
	}

	/** The refresh checks the download, the next command imports it, and the last updates the queue's snapshot. */
	async function retryImport(item: QueueItem): Promise<ImportRetryOutcome> {
		if (!item.canRetryImport) throw new ServiceError("no_effect", { reason: "import_still_stuck" });
		for (const command of [REFRESH_COMMAND, { name: "ProcessMonitoredDownloads" }, REFRESH_COMMAND])
			if ((await runCommand(api, command)) === "running") return "importing";
		const currentItem = await readBack(() => findCurrentItem(item));
		if (currentItem?.problem) throw new ServiceError("no_effect", { reason: "import_still_stuck" });
		if (currentItem) return "importing";
		const { isImported } = await readBack(() => getDownloadOrigin(item.downloadId ?? ""));
		if (!isImported) throw new ServiceError("not_found");
		return "imported";
	}

	return {
		canBlocklist: true,
		removalDeletesData: true,
		listQueueItems,
		getRemovalSettings: (signal) => getRemovalSettings(api, signal),
		getDownloadOrigin,
		removeQueueItem,
		failGrab: (grabRecordId) => api.request(`/history/failed/${grabRecordId}`, { method: "POST" }),
		async grabQueueItem(item) {
			if (api.type === "sonarr" && (await api.hasCurrentMinimumVersion("5")))
				return grabThroughV5(api, item);
			await api.request(`/queue/grab/${item.id}`, { method: "POST", timeoutMs: TIMEOUT_MS.search });
		},
		retryImport,
	};
}
