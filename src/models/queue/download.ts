import type { DownloadProtocol } from "~/models/library/release";

export type DownloadState =
	"queued" | "downloading" | "paused" | "completed" | "failed" | "warning";

/** What the client is doing with the download, where `DownloadState` alone does not say it. */
export type DownloadActivity =
	"seeding" | "stalled" | "checking" | "fetching_metadata" | "post_processing" | "moving";

/**
 * Whether removing a download deletes its files: on request, `never` (a completed Usenet job), or
 * `always` (NZBGet deletes the files of a failed job together with its history entry).
 */
type DataRemoval = "optional" | "never" | "always";

/** One torrent or Usenet job in a download client. */
export type Download = {
	instanceId: string;
	/** The id that the client's commands take. */
	id: string;
	/** The lower-case id by which managers refer to it: hash, `nzo_id` or `drone` parameter. */
	joinKey: string;
	protocol: DownloadProtocol;
	name: string;
	state: DownloadState;
	activity: DownloadActivity | null;
	/** 0 to 100. */
	progress: number;
	sizeBytes: number;
	downloadedBytes: number;
	speedBps: number;
	uploadSpeedBps: number;
	category: string | null;
	/** From 1. Null when the download has no position. */
	queuePosition: number | null;
	/** ISO 8601 instant in UTC. */
	addedAt: string | null;
	/** ISO 8601 instant in UTC. */
	completedAt: string | null;
	errorMessage: string | null;
	dataRemoval: DataRemoval;
};

/** The client as a whole. */
export type TransferState = {
	speedBps: number;
	uploadSpeedBps: number | null;
	/** Null when the client has no global pause. */
	isPaused: boolean | null;
	/** Null when unlimited. */
	speedLimitBps: number | null;
	/** Null when the client has no alternative speed mode. */
	isAlternativeSpeedOn: boolean | null;
	freeBytes: number | null;
};

export type DownloadList = { downloads: Download[]; transfer: TransferState };

/** A Usenet job that has left the client's queue, successfully or not. */
export function isHistoryEntry(download: Download): boolean {
	return download.protocol === "usenet" && download.completedAt !== null;
}
