import {
	DOWNLOAD_DEFAULTS,
	type Download,
	type DownloadList,
	TRANSFER_DEFAULTS,
	type TransferState,
} from "~/models/queue/download";
import type { TorrentStatus } from "~/models/queue/download-torrent";
import { joinQueue, type ManagedItem, type QueueRow } from "~/models/queue/queue-row";
import type { RemovalTarget } from "~/models/queue/row-removal";

/** A torrent that `createItem()` joins. */
export function createDownload(fields: Partial<Download> = {}): Download {
	const id = fields.id ?? "abc";
	return {
		...DOWNLOAD_DEFAULTS,
		instanceId: "client",
		id,
		joinKey: id,
		protocol: "torrent",
		name: "Low.Tide.2024.1080p",
		state: "downloading",
		activity: null,
		progress: 40,
		sizeBytes: 1000,
		downloadedBytes: 400,
		speedBps: 20,
		uploadSpeedBps: 0,
		category: null,
		queuePosition: null,
		addedAt: null,
		completedAt: null,
		errorMessage: null,
		dataRemoval: "optional",
		...fields,
	};
}

/** A public torrent without a limit. */
export function createTorrent(fields: Partial<TorrentStatus> = {}): TorrentStatus {
	return {
		isPrivate: false,
		ratio: 0,
		uploadedBytes: 0,
		seedTimeSeconds: 0,
		tags: [],
		shareLimits: { ratio: "global", seedTimeSeconds: "global" },
		trackerHost: "tracker.example",
		trackerStatus: "working",
		trackerMessage: null,
		...fields,
	};
}

export const SEEDING = { state: "completed", activity: "seeding", speedBps: 0 } as const;

export const USENET_HISTORY = {
	protocol: "usenet",
	state: "completed",
	completedAt: "2027-01-01T00:00:00Z",
	dataRemoval: "never",
} as const;

/** A Servarr item. */
export function createItem(fields: Partial<ManagedItem> = {}): ManagedItem {
	return {
		instanceId: "manager",
		id: "1",
		downloadId: "ABC",
		releaseName: "Low.Tide.2024.1080p",
		title: { titleId: 1, kind: "movie", title: "Low Tide", poster: null },
		parts: [],
		protocol: "torrent",
		clientLabel: "qBittorrent",
		quality: null,
		state: "downloading",
		stage: "downloading",
		sizeBytes: 1000,
		downloadedBytes: 250,
		speedBps: 5,
		problem: null,
		canRetryImport: true,
		hasPostImportCategory: false,
		canBlocklist: true,
		canImportManually: true,
		removalDeletesData: true,
		...fields,
	};
}

export const LISTENARR = {
	downloadId: null,
	canBlocklist: false,
	canImportManually: false,
	removalDeletesData: false,
} as const;

export function createList(
	downloads: Download[],
	transfer: Partial<TransferState> = {},
): DownloadList {
	return {
		downloads,
		transfer: {
			...TRANSFER_DEFAULTS,
			speedBps: 0,
			uploadSpeedBps: null,
			isPaused: null,
			speedLimitBps: null,
			isAlternativeSpeedOn: null,
			freeBytes: null,
			...transfer,
		},
	};
}

/** Pass null for a row that lacks its client or its manager. */
export function createRow(
	download: Partial<Download> | null,
	item: Partial<ManagedItem> | null = null,
): QueueRow {
	const lists = download ? [createList([createDownload(download)])] : [];
	const [row, ...otherRows] = joinQueue(lists, item ? [createItem(item)] : []);
	if (!row || otherRows.length > 0)
		throw new Error("download and item do not make exactly one row");
	return row;
}

/** A grabbed row that has not changed since it was selected. */
export function createRemovalTarget(
	row: QueueRow,
	fields: Partial<RemovalTarget> = {},
): RemovalTarget {
	const { download, item, isAmbiguous } = row;
	return {
		row,
		download,
		item,
		isAmbiguous,
		unreadableInstanceId: null,
		settings: null,
		grabRecordId: 1,
		crossSeeds: [],
		linkCandidates: [],
		...fields,
	};
}
