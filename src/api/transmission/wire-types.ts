export type ResponseWire = { result: string; arguments: object };

export type TrackerStatWire = {
	announce: string;
	/** 0 is inactive, 1 waiting, 2 queued and 3 active. */
	announceState: number;
	hasAnnounced: boolean;
	lastAnnounceStartTime: number;
	lastAnnounceSucceeded: boolean;
	lastAnnounceResult: string;
	seederCount: number;
};

export type FileWire = { name: string; length: number; bytesCompleted: number };

/** Version 4.0 sends `wanted` as 0 or 1. */
export type FileStatWire = { wanted: boolean | number; priority: number };

export type PeerWire = {
	address: string;
	port: number;
	clientName: string;
	progress: number;
	rateToClient: number;
	rateToPeer: number;
};

export type TorrentWire = {
	id: number;
	hashString: string;
	name: string;
	status: number;
	error: number;
	errorString: string;
	isStalled: boolean;
	isPrivate: boolean;
	percentDone: number;
	metadataPercentComplete: number;
	sizeWhenDone: number;
	leftUntilDone: number;
	rateDownload: number;
	rateUpload: number;
	labels: string[];
	queuePosition: number;
	bandwidthPriority: number;
	addedDate: number;
	doneDate: number;
	downloadDir: string;
	uploadedEver: number;
	/** -1 is not available, and -2 is infinite. */
	uploadRatio: number;
	secondsSeeding: number;
	/** 0 is the global limit, 1 is `seedRatioLimit`, and 2 is unlimited. */
	seedRatioMode: number;
	seedRatioLimit: number;
	downloadLimit: number;
	downloadLimited: boolean;
	uploadLimit: number;
	uploadLimited: boolean;
	/** From 4.1. */
	sequential_download?: boolean;
	peersSendingToUs: number;
	peersGettingFromUs: number;
	files: FileWire[];
	fileStats: FileStatWire[];
	trackerStats: TrackerStatWire[];
	peers: PeerWire[];
};

export type TorrentListWire = { torrents: Partial<TorrentWire>[]; removed?: number[] };

type AddedTorrentWire = Pick<TorrentWire, "hashString">;

export type AddResultWire = {
	"torrent-added"?: AddedTorrentWire;
	"torrent-duplicate"?: AddedTorrentWire;
};

export type UnitsWire = { "speed-bytes": number };

export type SessionWire = {
	version: string;
	"download-dir": string;
	"speed-limit-down": number;
	"speed-limit-down-enabled": boolean;
	"speed-limit-up": number;
	"speed-limit-up-enabled": boolean;
	"alt-speed-down": number;
	"alt-speed-up": number;
	"alt-speed-enabled": boolean;
	units: UnitsWire;
};

export type FreeSpaceWire = { "size-bytes": number; total_size?: number };
