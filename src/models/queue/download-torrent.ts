/** `unregistered`: the tracker answers, and says that it does not know the torrent. */
export type TrackerStatus = "working" | "failing" | "unregistered" | "waiting";

/** A torrent's own limit, or `global` when it follows the client's setting. */
export type ShareLimit = number | "global" | "unlimited";

export type ShareLimits = { ratio: ShareLimit; seedTimeSeconds: ShareLimit };

/** What the client does with a torrent that reaches a share limit. */
export type ShareLimitAction = "stop" | "continue" | "remove" | "remove_with_data";

/** The part of a `Download` that only torrents have. It holds no announce URL and no peer address. */
export type TorrentStatus = {
	/** Null when unknown: a magnet without metadata, or a flag that the client has not reported yet. */
	isPrivate: boolean | null;
	ratio: number;
	uploadedBytes: number;
	/** Rounded down to whole minutes, so that an idle torrent does not change with every poll. */
	seedTimeSeconds: number;
	/** qBittorrent's tags or Transmission's labels. */
	tags: string[];
	shareLimits: ShareLimits;
	/** The host of the working tracker, else of the first. Null without a tracker. */
	trackerHost: string | null;
	/** `working` when any of the torrent's trackers works. `waiting` while it is stopped or has none. */
	trackerStatus: TrackerStatus;
	/** The tracker's text while `trackerStatus` is `failing` or `unregistered`. */
	trackerMessage: string | null;
};

/** A connected peer. A query that holds peers must not be persisted, logged or reported. */
export type Peer = {
	/** IP address and port. */
	address: string;
	clientName: string | null;
	/** 0 to 100. */
	progress: number;
	speedBps: number;
	uploadSpeedBps: number;
};
