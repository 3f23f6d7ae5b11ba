import type { ShareLimitAction, TrackerStatus } from "./download-torrent";

export type FilePriority = "skip" | "low" | "normal" | "high" | "maximum";

export type QueueMove = "top" | "up" | "down" | "bottom";

export type DownloadFile = {
	index: number;
	/** Relative to the download's directory. */
	path: string;
	sizeBytes: number;
	/** 0 to 100. */
	progress: number;
	/** Null when the client has no file priorities. */
	priority: FilePriority | null;
};

/** A tracker is identified by `host` alone, because its announce URL contains a passkey. */
export type Tracker = {
	host: string;
	status: TrackerStatus;
	message: string | null;
	seederCount: number | null;
};

/** The limits of one torrent. Null is unlimited. */
export type SpeedLimits = { downloadBps: number | null; uploadBps: number | null };

type Swarm = {
	uploadedBytes: number;
	ratio: number;
	/** Connected peers that have the whole torrent. */
	seederCount: number;
	/** Other connected peers. */
	leecherCount: number;
	trackers: Tracker[];
	speedLimits: SpeedLimits;
	/** Null when this version of the client cannot download in order. */
	isSequential: boolean | null;
	/** A share limit that the torrent has already reached triggers this action at once. */
	shareLimitAction: ShareLimitAction;
};

/** What a client knows about one download beyond its `Download` record. */
export type DownloadDetail = {
	directory: string | null;
	/** The download ignores the client's queue limits. Null when the client does not record that. */
	isForced: boolean | null;
	files: DownloadFile[];
	/** Null for Usenet. */
	swarm: Swarm | null;
	/** The share of Usenet articles that are available, 0 to 100. Null when unknown. */
	articleHealth: number | null;
};
