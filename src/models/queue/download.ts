import type { DownloadProtocol } from "~/models/library/release";
import type { TorrentStatus } from "./download-torrent";

export type DownloadState =
	"queued" | "downloading" | "paused" | "completed" | "failed" | "warning";

/** What the client is doing with the download, where `DownloadState` alone does not say it. */
export type DownloadActivity =
	"seeding" | "stalled" | "checking" | "fetching_metadata" | "post_processing" | "moving";

/**
 * Whether removing a download deletes its files.
 * - `optional`: on request.
 * - `unfinished_files`: on request, but a partly downloaded file also without it (a started NZBGet job).
 * - `never`: a Usenet job whose files were moved to their destination.
 * - `always`: some failed NZBGet jobs, and emulators of SABnzbd that ignore `del_files`.
 */
export type DataRemoval = "optional" | "unfinished_files" | "never" | "always";

/** A known cause of a failed, unhealthy or automatically paused download. */
export type DownloadProblemCode =
	/** A torrent's data is absent from the disk, which may only be unmounted. */
	| "missing_files"
	/** The archive needs a password. SABnzbd pauses such a job; NZBGet fails to unpack it. */
	| "encrypted"
	| "unwanted_extension"
	| "duplicate"
	| "missing_articles"
	| "repair_failed"
	| "damaged"
	| "repairable"
	| "unpack_failed"
	| "disk_full"
	| "move_failed"
	| "script_failed"
	| "marked_bad"
	| "invalid_nzb"
	| "fetch_failed";

export type DownloadPriority = "very_low" | "low" | "normal" | "high" | "very_high";

export type PostProcessingStage =
	"waiting" | "verifying" | "repairing" | "unpacking" | "moving" | "running_script";

export type PostProcessing = {
	stage: PostProcessingStage;
	/** The progress of `stage`, 0 to 100. Null when the client reports none. */
	progress: number | null;
};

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
	/** The client's own text, without URLs. */
	errorMessage: string | null;
	problemCode: DownloadProblemCode | null;
	dataRemoval: DataRemoval;
	/** The download ignores queue limits; a Usenet job also ignores the global pause. */
	isForced: boolean;
	/** Null when the client has no priorities, and for a history entry. */
	priority: DownloadPriority | null;
	/**
	 * The absolute path of the download's file or top directory, with "/" as separator and no final
	 * slash. For a torrent without a top directory it is the save directory, which other torrents share.
	 */
	contentPath: string | null;
	/** Set while `activity` is `post_processing`. */
	postProcessing: PostProcessing | null;
	/** Null for Usenet. */
	torrent: TorrentStatus | null;
};

/** The client as a whole. */
export type TransferState = {
	speedBps: number;
	uploadSpeedBps: number | null;
	/** Null when the client has no global pause. */
	isPaused: boolean | null;
	/**
	 * What the global pause stops: `downloads` (all but forced ones), or `all_transfers`, which includes
	 * seeding. Null when the client has no global pause.
	 */
	pauseScope: "downloads" | "all_transfers" | null;
	/** The end of a timed pause, as an ISO 8601 instant in UTC. */
	resumesAt: string | null;
	/** Null when unlimited. */
	speedLimitBps: number | null;
	/** Null when unlimited, and for Usenet. */
	uploadLimitBps: number | null;
	/** Null when the client has no alternative speed mode. */
	isAlternativeSpeedOn: boolean | null;
	freeBytes: number | null;
};

export type DownloadList = { downloads: Download[]; transfer: TransferState };

/** A part of a Usenet client's history, newest first. `totalCount` counts the whole history. */
export type HistoryPage = { downloads: Download[]; totalCount: number };

/** The values of the `Download` fields that only some clients report. */
export const DOWNLOAD_DEFAULTS = {
	problemCode: null,
	isForced: false,
	priority: null,
	contentPath: null,
	postProcessing: null,
	torrent: null,
} satisfies Partial<Download>;

/** The values of the `TransferState` fields that only some clients report. */
export const TRANSFER_DEFAULTS = {
	pauseScope: null,
	resumesAt: null,
	uploadLimitBps: null,
} satisfies Partial<TransferState>;

/** A Usenet job that has left the client's queue, successfully or not. */
export function isHistoryEntry(download: Download): boolean {
	return download.protocol === "usenet" && download.completedAt !== null;
}
