import { createHash } from "node:crypto";
import type {
	DownloadPriority,
	DownloadProblemCode,
	PostProcessingStage,
} from "~/models/queue/download";
import type { ShareLimit } from "~/models/queue/download-torrent";
import type { FakeInstanceName } from "../test-logins";

export const FREE_BYTES = 1_840e9;
export const TOTAL_BYTES = 8_000e9;
export const DOWNLOAD_DIRECTORY = "/data/downloads";
export const CATEGORIES = ["audiobooks", "linux", "movies", "music", "tv"];
export const TRACKER_PASSKEY = "dev-tracker-passkey";

export type FakeClientName = "qbittorrent" | "sabnzbd" | "nzbget" | "transmission" | "deluge";

export type FakeDownloadState =
	"queued" | "downloading" | "paused" | "stalled" | "failed" | "completed";

export type FakeDownload = {
	client: FakeClientName;
	/** The torrent hash, SABnzbd `nzo_id` or NZBGet `drone` parameter: a manager's `downloadId`. */
	id: string;
	name: string;
	state: FakeDownloadState;
	sizeBytes: number;
	downloadedBytes: number;
	/** The mean speed while the state is `downloading`. */
	speedBps: number;
	category: string;
	addedAt: number;
	completedAt: number | null;
	errorMessage: string | null;
	/** The cause that the client reports while the state is `failed` or, for SABnzbd, `paused`. */
	problem: DownloadProblemCode | null;
	/** The manager that grabbed it. */
	manager: FakeInstanceName | null;
	isForced: boolean;
	priority: DownloadPriority;
	/** The files are in `directory`/`contentName`. Cross-seeds have equal values. */
	directory: string;
	contentName: string;
	/** The name of the largest file. */
	mainFileName: string;

	/** A completed torrent seeds until it is paused. */
	isSeeding: boolean;
	uploadSpeedBps: number;
	/** The client's own priority values by file index. An absent one is the client's default. */
	filePriorities: Record<number, number>;
	/** False for a magnet link whose file list has not arrived. */
	hasMetadata: boolean;
	isPrivate: boolean;
	trackerHost: string;
	trackerStatus: "working" | "failing" | "unregistered";
	/** Replaces `trackerStatus` at the next reannounce. */
	nextTrackerStatus?: FakeDownload["trackerStatus"];
	ratio: number;
	seedTimeSeconds: number;
	ratioLimit: ShareLimit;
	seedTimeLimitSeconds: ShareLimit;
	/** On Transmission the labels are `category`, followed by `tags`. */
	tags: string[];
	isSequential: boolean;
	downloadLimitBps: number | null;
	uploadLimitBps: number | null;

	/** A Usenet job in the state `downloading` stays at this stage until the field is null. */
	postProcessingStage: PostProcessingStage | null;
	password: string;
	/** The part of `sizeBytes` that is repair files, which NZBGet pauses until it needs them. */
	pausedRepairBytes: number;
};

export type NewDownload = Pick<FakeDownload, "client" | "name" | "sizeBytes"> &
	Partial<FakeDownload>;

export function createDownloadId(client: FakeClientName, name: string): string {
	const hash = createHash("sha1").update(`${client}/${name}`).digest("hex");
	if (client === "sabnzbd") return `SABnzbd_nzo_${hash.slice(0, 8)}`;
	return client === "nzbget" ? hash.slice(0, 32) : hash;
}

export function createRecord(fields: NewDownload): FakeDownload {
	const { client, name, category, manager, state, completedAt } = fields;
	return {
		id: createDownloadId(client, name),
		state: "downloading",
		downloadedBytes: 0,
		speedBps: 4_000_000,
		category: "",
		addedAt: Date.now(),
		completedAt: null,
		errorMessage: null,
		problem: null,
		manager: null,
		isForced: false,
		priority: "normal",
		directory: category ? `${DOWNLOAD_DIRECTORY}/${category}` : DOWNLOAD_DIRECTORY,
		contentName: name,
		mainFileName: `${name}.${manager ? "mkv" : "iso"}`,
		isSeeding: true,
		uploadSpeedBps: 0,
		filePriorities: {},
		hasMetadata: true,
		isPrivate: false,
		trackerHost: "tracker.example.org",
		trackerStatus: "working",
		ratio: state === "completed" ? 1 + name.length / 25 : 0.12,
		seedTimeSeconds: completedAt ? Math.round((Date.now() - completedAt) / 1000) : 0,
		ratioLimit: "global",
		seedTimeLimitSeconds: "global",
		tags: [],
		isSequential: false,
		downloadLimitBps: null,
		uploadLimitBps: null,
		postProcessingStage: null,
		password: "",
		pausedRepairBytes: 0,
		...fields,
	};
}

type FakeFile = { path: string; sizeBytes: number; downloadedBytes: number };

/** Each `path` is relative to `download.directory`. */
export function listFiles(download: FakeDownload): FakeFile[] {
	if (!download.hasMetadata) return [];
	const sizesByName = {
		[download.mainFileName]: Math.max(0, download.sizeBytes - 6_000),
		"README.txt": 5_000,
		SHA256SUMS: 1_000,
	};
	return Object.entries(sizesByName).map(([fileName, sizeBytes]) => ({
		path: `${download.contentName}/${fileName}`,
		sizeBytes,
		downloadedBytes: Math.min(sizeBytes, download.downloadedBytes),
	}));
}

export function getSwarm({ state, downloadedBytes, name, ratio }: FakeDownload) {
	return {
		ratio,
		uploadedBytes: Math.round(downloadedBytes * ratio),
		seederCount: state === "downloading" ? 8 + (name.length % 30) : 0,
		leecherCount: state === "downloading" || state === "completed" ? 1 + (name.length % 7) : 0,
	};
}

export function listTrackerUrls({ trackerHost, isPrivate }: FakeDownload): string[] {
	const mainUrl = `https://${trackerHost}/${TRACKER_PASSKEY}/announce`;
	return isPrivate ? [mainUrl] : [mainUrl, "udp://open.example.net:6969/announce"];
}

/** The text of the last failed announce, or null while the trackers work. */
export function getTrackerError({ trackerStatus, state }: FakeDownload): string | null {
	if (trackerStatus === "unregistered") return "Unregistered torrent";
	return trackerStatus === "failing" || state === "stalled" ? "Connection timed out" : null;
}

export function isTransferring({ state, isSeeding }: FakeDownload): boolean {
	return state === "completed" ? isSeeding : state === "downloading" || state === "stalled";
}

/** The addresses are in 203.0.113.0/24, which is reserved for documentation. */
export function listPeers(download: FakeDownload) {
	if (!isTransferring(download)) return [];
	const { seederCount, leecherCount } = getSwarm(download);
	const clientNames = ["qBittorrent 5.1.0", "Transmission 4.0.6", "Deluge 2.2.0"];
	return Array.from({ length: seederCount + leecherCount }, (_, index) => {
		const isSeeder = index < seederCount;
		return {
			ip: `203.0.113.${index + 10}`,
			port: 51_413 + index,
			clientName: clientNames[index % clientNames.length] as string,
			progress: isSeeder ? 1 : ((index * 37) % 100) / 100,
			speedBps: isSeeder ? Math.round(download.speedBps / seederCount) : 0,
			uploadSpeedBps: isSeeder ? 0 : Math.round(download.uploadSpeedBps / leecherCount),
		};
	});
}

export function toUnixSeconds(timeMs: number | null): number {
	return Math.floor((timeMs ?? 0) / 1000);
}

/** Gives each download the next integer id when it is first seen. */
export function createNumericIds(firstId = 1): (download: FakeDownload) => number {
	const ids = new Map<FakeDownload, number>();
	return (download) => {
		if (!ids.has(download)) ids.set(download, firstId + ids.size);
		return ids.get(download) as number;
	};
}

export function pickFields(record: object, keys: string[]): Record<string, unknown> {
	return Object.fromEntries(Object.entries(record).filter(([key]) => keys.includes(key)));
}
