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

export type TrackerStatus = "working" | "failing" | "waiting";

/** It holds no announce URL, because those contain passkeys. */
export type Tracker = {
	host: string;
	status: TrackerStatus;
	message: string | null;
	seederCount: number | null;
};

type Swarm = {
	uploadedBytes: number;
	ratio: number;
	/** Connected peers that have the whole torrent. */
	seederCount: number;
	/** Other connected peers. */
	leecherCount: number;
	trackers: Tracker[];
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
