import { groupBy } from "~/models/group-by";
import { type Download, type DownloadList, type DownloadState, isHistoryEntry } from "./download";
import type { QueueItem, QueueProblem } from "./queue-item";
import { getDownloadProblem, isMetadataOverdue } from "./queue-problem";

/** What the manager of a queue item can do with it. */
type ManagerCapabilities = {
	canBlocklist: boolean;
	canImportManually: boolean;
	/** Removing a download from its client through the manager also deletes the data. */
	removalDeletesData: boolean;
};

export type ManagedItem = QueueItem & ManagerCapabilities;

/** One download, as its client, its manager or both report it. At least one of the two is set. */
export type QueueRow = {
	/** Unique among all instances, and stable between polls. */
	key: string;
	/** The instance that reports the progress and the speed: the client, or else the manager. */
	sourceId: string;
	download: Download | null;
	item: ManagedItem | null;
	/** The library title, or else the release name. */
	name: string;
	state: DownloadState;
	/** 0 to 100. */
	progress: number;
	sizeBytes: number;
	downloadedBytes: number;
	speedBps: number;
	problem: QueueProblem | null;
	/** The client's global pause is on, so resuming this download alone has no effect. */
	isClientPaused: boolean;
	/** A connected client lists the download, but the match is not unique and it has its own row. */
	isAmbiguous: boolean;
};

export function getDownloadKey({ instanceId, id }: Pick<Download, "instanceId" | "id">): string {
	return `${instanceId}/${id}`;
}

/** Prefers `downloadId`, because the `id` of a pack is that of whichever part is listed first. */
export function getItemKey({ instanceId, id, downloadId, clientLabel }: QueueItem): string {
	return downloadId ? `${instanceId}/${clientLabel}/${downloadId}` : `${instanceId}/${id}`;
}

/** A row keeps its identity while its inputs do, so that a poll renders only the rows that changed. */
const rowCache = new WeakMap<Download | QueueItem, QueueRow>();

/** Ignores `downloadedBytes` and `speedBps`, because a joined row takes both from the client. */
function isSameJoinedItem(first: ManagedItem | null, second: ManagedItem | null): boolean {
	if (first === second) return true;
	if (!first || !second) return false;
	return (Object.keys(first) as (keyof ManagedItem)[]).every(
		(key) => key === "downloadedBytes" || key === "speedBps" || first[key] === second[key],
	);
}

function getDownloadRow(
	download: Download,
	item: ManagedItem | null,
	isClientPaused: boolean,
	now: number,
): QueueRow {
	const cachedRow = rowCache.get(download);
	const isCacheCurrent =
		cachedRow?.isClientPaused === isClientPaused &&
		isSameJoinedItem(cachedRow.item, item) &&
		(cachedRow.problem !== null || !isMetadataOverdue(download, now));
	if (isCacheCurrent) return cachedRow;
	const row: QueueRow = {
		key: getDownloadKey(download),
		sourceId: download.instanceId,
		download,
		item,
		name: item?.title?.title ?? download.name,
		state: download.state,
		progress: download.progress,
		sizeBytes: download.sizeBytes,
		downloadedBytes: download.downloadedBytes,
		speedBps: download.speedBps,
		problem: getDownloadProblem(download, item, now),
		isClientPaused,
		isAmbiguous: false,
	};
	rowCache.set(download, row);
	return row;
}

function getItemRow(item: ManagedItem, isAmbiguous: boolean): QueueRow {
	const cachedRow = rowCache.get(item);
	if (cachedRow?.isAmbiguous === isAmbiguous) return cachedRow;
	const row: QueueRow = {
		key: getItemKey(item),
		sourceId: item.instanceId,
		download: null,
		item,
		name: item.title?.title ?? item.releaseName,
		state: item.state,
		progress: item.sizeBytes > 0 ? (item.downloadedBytes / item.sizeBytes) * 100 : 0,
		sizeBytes: item.sizeBytes,
		downloadedBytes: item.downloadedBytes,
		speedBps: item.speedBps,
		problem: item.problem,
		isClientPaused: false,
		isAmbiguous,
	};
	rowCache.set(item, row);
	return row;
}

type JoinedList = { downloads: Download[]; transfer: Pick<DownloadList["transfer"], "isPaused"> };

/** Finds the downloads that each item can be. An item without the client's id matches by name and size. */
function findCandidates(lists: JoinedList[], items: ManagedItem[]): Map<Download, ManagedItem[]> {
	const itemsByJoinKey = groupBy(
		items.filter(({ downloadId }) => downloadId),
		({ downloadId }) => downloadId?.toLowerCase(),
	);
	const itemsByName = groupBy(
		items.filter(({ downloadId, stage }) => !downloadId && stage !== "delayed"),
		({ releaseName }) => releaseName,
	);
	const itemsByDownload = new Map<Download, ManagedItem[]>();
	if (items.length === 0) return itemsByDownload;
	for (const { downloads } of lists) {
		for (const download of downloads) {
			const matches =
				itemsByJoinKey.get(download.joinKey) ??
				itemsByName.get(download.name)?.filter((item) => item.sizeBytes === download.sizeBytes);
			if (matches) itemsByDownload.set(download, matches);
		}
	}
	return itemsByDownload;
}

/** Joins an item and a download only when the match is one-to-one, because removing the row removes both. */
export function joinQueue(lists: JoinedList[], items: ManagedItem[], now = Date.now()): QueueRow[] {
	const itemsByDownload = findCandidates(lists, items);
	const matchCounts = new Map<ManagedItem, number>();
	for (const item of [...itemsByDownload.values()].flat())
		matchCounts.set(item, (matchCounts.get(item) ?? 0) + 1);

	const rows: QueueRow[] = [];
	const unjoinedItems = new Set(items);
	for (const { downloads, transfer } of lists) {
		for (const download of downloads) {
			const matches = itemsByDownload.get(download);
			const onlyMatch = matches?.length === 1 ? matches[0] : undefined;
			const item = onlyMatch && matchCounts.get(onlyMatch) === 1 ? onlyMatch : null;
			if (item) unjoinedItems.delete(item);
			rows.push(getDownloadRow(download, item, transfer.isPaused === true, now));
		}
	}
	for (const item of unjoinedItems) rows.push(getItemRow(item, matchCounts.has(item)));
	return rows;
}

/** The row of a download that no manager tracks. */
export function createDownloadRow(download: Download): QueueRow {
	return getDownloadRow(download, null, false, Date.now());
}

export function isRowOfInstance({ download, item }: QueueRow, instanceId: string): boolean {
	return download?.instanceId === instanceId || item?.instanceId === instanceId;
}

/** Null at speed 0 and while the size is unknown. */
export function getEtaSeconds({
	sizeBytes,
	downloadedBytes,
	speedBps,
}: Pick<QueueRow, "sizeBytes" | "downloadedBytes" | "speedBps">): number | null {
	return speedBps > 0 && sizeBytes > 0 ? Math.max(0, sizeBytes - downloadedBytes) / speedBps : null;
}

export type PauseAction = "pause" | "resume";

/** The one of pause and resume that applies to `download`. For a completed torrent it controls seeding. */
export function getPauseAction(download: Download): PauseAction | null {
	const { state, activity } = download;
	if (isHistoryEntry(download) || activity === "post_processing" || state === "failed") return null;
	if (state === "completed") {
		if (download.protocol !== "torrent") return null;
		return activity === null ? "resume" : "pause";
	}
	return state === "paused" ? "resume" : "pause";
}

type QueueSummary = {
	speedBps: number;
	downloadingCount: number;
	/** Queued or paused. */
	waitingCount: number;
	/** The time until everything that is downloading or queued has arrived at the current speed. */
	etaSeconds: number | null;
};

export function summarizeRows(rows: QueueRow[]): QueueSummary {
	const totals = { speedBps: 0, sizeBytes: 0, downloadedBytes: 0 };
	const counts = { downloadingCount: 0, waitingCount: 0 };
	for (const { state, isAmbiguous, speedBps, sizeBytes, downloadedBytes } of rows) {
		if (isAmbiguous) continue;
		if (state === "downloading") counts.downloadingCount += 1;
		if (state === "queued" || state === "paused") counts.waitingCount += 1;
		if (state !== "downloading" && state !== "queued") continue;
		totals.speedBps += speedBps;
		totals.sizeBytes += sizeBytes;
		totals.downloadedBytes += downloadedBytes;
	}
	return { ...counts, speedBps: totals.speedBps, etaSeconds: getEtaSeconds(totals) };
}
