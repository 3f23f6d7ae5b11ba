import type { Download, DownloadPriority } from "~/models/queue/download";
import type {
	DownloadDetail,
	DownloadFile,
	FilePriority,
	Tracker,
} from "~/models/queue/download-detail";
import type { Peer, ShareLimit, TorrentStatus } from "~/models/queue/download-torrent";
import {
	findKey,
	joinPath,
	readHost,
	readMessage,
	readNonNegative,
	readSeedTime,
	readTorrentIdentity,
	readUnixTime,
	type StateAndActivity,
	toPercent,
} from "../downloads/fields";
import { readTrackerFailure, summarizeTrackers } from "../downloads/trackers";
import {
	readEnum,
	readNumber,
	readObject,
	readObjects,
	readOptionalString,
	readString,
	readStrings,
	type Unverified,
} from "../http/decode";
import type { FileStatWire, FileWire, PeerWire, TorrentWire, TrackerStatWire } from "./wire-types";

export type TorrentRecord = Unverified<TorrentWire>;

/** The fields of each poll. `trackerStats` is larger than all of them together. */
export const POLL_FIELDS: (keyof TorrentWire)[] = [
	"id",
	"hashString",
	"name",
	"status",
	"error",
	"errorString",
	"isStalled",
	"isPrivate",
	"percentDone",
	"metadataPercentComplete",
	"sizeWhenDone",
	"leftUntilDone",
	"rateDownload",
	"rateUpload",
	"labels",
	"queuePosition",
	"bandwidthPriority",
	"addedDate",
	"doneDate",
	"downloadDir",
	"uploadedEver",
	"uploadRatio",
	"secondsSeeding",
	"seedRatioMode",
	"seedRatioLimit",
];

export const LIST_FIELDS: (keyof TorrentWire)[] = [...POLL_FIELDS, "trackerStats"];

export const FILE_FIELDS: (keyof TorrentWire)[] = ["files", "fileStats"];

export const DETAIL_FIELDS: (keyof TorrentWire)[] = [
	"downloadDir",
	"sizeWhenDone",
	"uploadedEver",
	"uploadRatio",
	"peersSendingToUs",
	"peersGettingFromUs",
	"trackerStats",
	"downloadLimit",
	"downloadLimited",
	"uploadLimit",
	"uploadLimited",
	"sequential_download",
];

const STATUS = {
	stopped: 0,
	checkQueued: 1,
	checking: 2,
	queued: 3,
	downloading: 4,
	seedQueued: 5,
	seeding: 6,
};

const LOCAL_ERROR = 3;
const MISSING_FILES_PATTERN = /no data (was )?found/i;

const FILE_PRIORITIES: Record<string, FilePriority> = { "-1": "low", 1: "high" };

export const PRIORITIES: Partial<Record<DownloadPriority, number>> = {
	low: -1,
	normal: 0,
	high: 1,
};

export const RATIO_MODES = { global: 0, own: 1, unlimited: 2 };

function readRunningState(torrent: TorrentRecord): StateAndActivity {
	const hasMetadata = (readNonNegative(torrent.metadataPercentComplete) ?? 1) >= 1;
	if (!hasMetadata) return ["downloading", "fetching_metadata"];
	// A tracker error or `isStalled` counts only while `rateDownload` is 0.
	const hasProblem = readNumber(torrent.error) > 0 || torrent.isStalled === true;
	return hasProblem && readNumber(torrent.rateDownload) === 0
		? ["warning", "stalled"]
		: ["downloading", null];
}

function readState(torrent: TorrentRecord): StateAndActivity {
	// The error stays set until the verification that can resolve it has ended.
	const isChecking = torrent.status === STATUS.checkQueued || torrent.status === STATUS.checking;
	if (isChecking) return ["queued", "checking"];
	if (torrent.error === LOCAL_ERROR) return ["failed", null];
	switch (torrent.status) {
		case STATUS.stopped: {
			const isComplete = torrent.percentDone === 1 && readNumber(torrent.sizeWhenDone) > 0;
			return [isComplete ? "completed" : "paused", null];
		}
		case STATUS.queued:
			return ["queued", null];
		case STATUS.downloading:
			return readRunningState(torrent);
		case STATUS.seedQueued:
		case STATUS.seeding:
			return ["completed", "seeding"];
		default:
			return ["warning", null];
	}
}

export function isRunning({ status }: TorrentRecord): boolean {
	return status === STATUS.downloading || status === STATUS.seeding;
}

function mapTracker(tracker: Unverified<TrackerStatWire>): Tracker[] {
	const host = readHost(tracker.announce);
	if (host === null) return [];
	const seederCount = readNonNegative(tracker.seederCount);
	if (!tracker.hasAnnounced) return [{ host, seederCount, status: "waiting", message: null }];
	if (tracker.lastAnnounceSucceeded)
		return [{ host, seederCount, status: "working", message: null }];
	return [{ host, seederCount, ...readTrackerFailure(tracker.lastAnnounceResult) }];
}

export function mapTrackers(torrent: TorrentRecord): Tracker[] {
	return readObjects<TrackerStatWire>(torrent.trackerStats).flatMap(mapTracker);
}

/** Transmission reports no finite ratio for data that it did not download, such as a cross-seed. */
function readRatio({ uploadRatio, uploadedEver, sizeWhenDone }: TorrentRecord): number {
	const sizeBytes = readNumber(sizeWhenDone);
	return readNonNegative(uploadRatio) ?? (sizeBytes > 0 ? readNumber(uploadedEver) / sizeBytes : 0);
}

function readRatioLimit(torrent: TorrentRecord): ShareLimit {
	const mode = findKey(RATIO_MODES, torrent.seedRatioMode) ?? "global";
	return mode === "own" ? readNumber(torrent.seedRatioLimit) : mode;
}

function mapTorrentStatus(torrent: TorrentRecord): TorrentStatus {
	const hasFlag = typeof torrent.isPrivate === "boolean" && torrent.metadataPercentComplete === 1;
	return {
		isPrivate: hasFlag ? torrent.isPrivate === true : null,
		ratio: readRatio(torrent),
		uploadedBytes: readNumber(torrent.uploadedEver),
		seedTimeSeconds: readSeedTime(torrent.secondsSeeding),
		tags: readStrings(torrent.labels),
		shareLimits: { ratio: readRatioLimit(torrent), seedTimeSeconds: "global" },
		...summarizeTrackers(mapTrackers(torrent), isRunning(torrent)),
	};
}

export function mapTorrent(instanceId: string, torrent: TorrentRecord): Download {
	const hash = readString(torrent.hashString).toLowerCase();
	const [state, activity] = readState(torrent);
	const sizeBytes = readNumber(torrent.sizeWhenDone);
	const isLocalError = state === "failed";
	const errorMessage = isLocalError
		? readMessage(torrent.errorString)
		: readTrackerFailure(torrent.errorString).message;
	return {
		instanceId,
		...readTorrentIdentity(hash, torrent.name),
		state,
		activity,
		progress: sizeBytes > 0 ? toPercent(readNumber(torrent.percentDone), 1) : 0,
		sizeBytes,
		downloadedBytes: Math.max(0, sizeBytes - readNumber(torrent.leftUntilDone)),
		speedBps: state === "downloading" ? readNumber(torrent.rateDownload) : 0,
		uploadSpeedBps: torrent.status === STATUS.stopped ? 0 : readNumber(torrent.rateUpload),
		// Transmission has no categories. Its labels are equal in rank, so all of them are tags.
		category: null,
		queuePosition: state === "completed" ? null : readNumber(torrent.queuePosition) + 1,
		addedAt: readUnixTime(torrent.addedDate),
		completedAt: readUnixTime(torrent.doneDate),
		errorMessage,
		problemCode:
			isLocalError && MISSING_FILES_PATTERN.test(errorMessage ?? "") ? "missing_files" : null,
		dataRemoval: "optional",
		isForced: false,
		priority: findKey(PRIORITIES, torrent.bandwidthPriority) ?? "normal",
		contentPath: sizeBytes > 0 ? joinPath(torrent.downloadDir, torrent.name) : null,
		postProcessing: null,
		torrent: mapTorrentStatus(torrent),
	};
}

export function mapFiles(torrent: TorrentRecord): DownloadFile[] {
	const fileStats = readObjects<FileStatWire>(torrent.fileStats);
	return readObjects<FileWire>(torrent.files).map((file, index) => {
		const { wanted, priority } = readObject<FileStatWire>(fileStats[index]);
		const isSkipped = wanted === false || wanted === 0;
		return {
			index,
			path: readString(file.name),
			sizeBytes: readNumber(file.length),
			progress: toPercent(readNumber(file.bytesCompleted), readNumber(file.length)),
			priority: isSkipped ? "skip" : readEnum(priority, FILE_PRIORITIES, "normal"),
		};
	});
}

/** `bytesPerUnit` is the daemon's unit of speed limits. */
export function mapDetail(torrent: TorrentRecord, bytesPerUnit: number): DownloadDetail {
	const readLimit = (isLimited: unknown, limit: unknown) =>
		isLimited === true ? readNumber(limit) * bytesPerUnit : null;
	return {
		directory: readOptionalString(torrent.downloadDir),
		// Transmission starts a torrent ahead of its queue without recording that it did.
		isForced: null,
		files: mapFiles(torrent),
		swarm: {
			uploadedBytes: readNumber(torrent.uploadedEver),
			ratio: readRatio(torrent),
			seederCount: readNumber(torrent.peersSendingToUs),
			leecherCount: readNumber(torrent.peersGettingFromUs),
			trackers: mapTrackers(torrent),
			speedLimits: {
				downloadBps: readLimit(torrent.downloadLimited, torrent.downloadLimit),
				uploadBps: readLimit(torrent.uploadLimited, torrent.uploadLimit),
			},
			isSequential:
				typeof torrent.sequential_download === "boolean" ? torrent.sequential_download : null,
			shareLimitAction: "stop",
		},
		articleHealth: null,
	};
}

export function mapPeer(peer: Unverified<PeerWire>): Peer {
	const ip = readString(peer.address);
	return {
		address: `${ip.includes(":") ? `[${ip}]` : ip}:${readNumber(peer.port)}`,
		clientName: readOptionalString(peer.clientName),
		progress: toPercent(readNumber(peer.progress), 1),
		speedBps: readNumber(peer.rateToClient),
		uploadSpeedBps: readNumber(peer.rateToPeer),
	};
}
