import type { Download } from "~/models/queue/download";
import type {
	DownloadDetail,
	DownloadFile,
	FilePriority,
	Tracker,
} from "~/models/queue/download-detail";
import type { Peer, TorrentStatus } from "~/models/queue/download-torrent";
import {
	joinPath,
	KIBIBYTE,
	readHost,
	readMessage,
	readNonNegative,
	readSeedTime,
	readSpeedLimit,
	readTorrentIdentity,
	readUnixTime,
	type StateAndActivity,
	toPercent,
} from "../downloads/fields";
import { readTrackerFailure, summarizeTrackers } from "../downloads/trackers";
import {
	readArray,
	readBoolean,
	readNumber,
	readObjects,
	readOptionalNumber,
	readOptionalString,
	readString,
	type Unverified,
} from "../http/decode";
import type { FileWire, PeerWire, TorrentWire, TrackerWire } from "./wire-types";

export type TorrentRecord = Unverified<TorrentWire>;

/** The keys of each poll. `trackers` is larger than all of them together. */
export const POLL_KEYS: (keyof TorrentWire)[] = [
	"name",
	"state",
	"is_finished",
	"is_auto_managed",
	"private",
	"message",
	"tracker",
	"tracker_status",
	"total_wanted",
	"total_done",
	"total_uploaded",
	"download_payload_rate",
	"upload_payload_rate",
	"label",
	"queue",
	"time_added",
	"completed_time",
	"seeding_time",
	"download_location",
	"ratio",
	"stop_at_ratio",
	"stop_ratio",
];

export const LIST_KEYS: (keyof TorrentWire)[] = [...POLL_KEYS, "trackers"];

export const FILE_KEYS: (keyof TorrentWire)[] = ["files", "file_progress", "file_priorities"];

export const DETAIL_KEYS: (keyof TorrentWire)[] = [
	"download_location",
	"is_auto_managed",
	"state",
	"total_uploaded",
	"ratio",
	"num_seeds",
	"num_peers",
	"total_seeds",
	"trackers",
	"tracker",
	"tracker_status",
	"max_download_speed",
	"max_upload_speed",
	"sequential_download",
	"remove_at_ratio",
];

const MISSING_FILES_PATTERN = /missing or invalid torrent data|mismatching file size|no such file/i;

export const FILE_PRIORITIES: Partial<Record<FilePriority, number>> = {
	skip: 0,
	low: 1,
	normal: 4,
	high: 7,
};

function readTrackerState(torrent: TorrentRecord): Pick<Tracker, "status" | "message"> {
	const text = readString(torrent.tracker_status);
	if (text.startsWith("Error")) return readTrackerFailure(text.replace(/^Error:?/, ""));
	return { status: /^(Announce OK|Warning)/.test(text) ? "working" : "waiting", message: null };
}

/** Deluge reports one status: that of the tracker in use, or of the first when none works. */
function mapTrackers(torrent: TorrentRecord): Tracker[] {
	const urls = readObjects<TrackerWire>(torrent.trackers).map(({ url }) => url);
	const currentUrl = urls.includes(torrent.tracker) ? torrent.tracker : urls[0];
	const state = readTrackerState(torrent);
	return urls.flatMap((url): Tracker[] => {
		const host = readHost(url);
		if (host === null) return [];
		if (url !== currentUrl) return [{ host, status: "waiting", message: null, seederCount: null }];
		const seederCount = state.status === "working" ? readNonNegative(torrent.total_seeds) : null;
		return [{ host, ...state, seederCount }];
	});
}

function isRunning({ state }: TorrentRecord): boolean {
	return state === "Downloading" || state === "Seeding";
}

/** Deluge's queue limits apply only to automatically managed torrents. */
function isForced(torrent: TorrentRecord): boolean {
	return isRunning(torrent) && torrent.is_auto_managed === false;
}

function mapTorrentStatus(torrent: TorrentRecord): TorrentStatus {
	const hasFlag = typeof torrent.private === "boolean" && readNumber(torrent.total_wanted) > 0;
	return {
		isPrivate: hasFlag ? torrent.private === true : null,
		ratio: readNonNegative(torrent.ratio) ?? 0,
		uploadedBytes: readNumber(torrent.total_uploaded),
		seedTimeSeconds: readSeedTime(torrent.seeding_time),
		tags: [],
		shareLimits: {
			// The daemon's RPC encodes the ratio as a 32-bit float, which turns 1.1 into 1.100000023.
			ratio:
				torrent.stop_at_ratio === true
					? Math.round(readNumber(torrent.stop_ratio) * 100) / 100
					: "unlimited",
			seedTimeSeconds: "global",
		},
		...summarizeTrackers(mapTrackers(torrent), isRunning(torrent)),
	};
}

function readState(torrent: TorrentRecord): StateAndActivity {
	const hasMetadata = readNumber(torrent.total_wanted) > 0;
	const isStalled =
		readTrackerState(torrent).message !== null && readNumber(torrent.download_payload_rate) === 0;
	const isFinished = torrent.is_finished === true;
	const waitingState = isFinished ? "completed" : "queued";
	switch (torrent.state) {
		case "Error":
			return ["failed", null];
		case "Seeding":
			return ["completed", "seeding"];
		case "Paused":
			return [isFinished ? "completed" : "paused", null];
		case "Queued":
			return [waitingState, isFinished ? "seeding" : null];
		case "Allocating":
			return [waitingState, null];
		case "Checking":
			return [waitingState, "checking"];
		case "Moving":
			return [waitingState, "moving"];
		case "Downloading":
			if (!hasMetadata) return ["downloading", "fetching_metadata"];
			return isStalled ? ["warning", "stalled"] : ["downloading", null];
		default:
			return ["warning", null];
	}
}

export function mapTorrent(instanceId: string, torrent: TorrentRecord): Download {
	const hash = readString(torrent.hash);
	const [state, activity] = readState(torrent);
	const sizeBytes = readNumber(torrent.total_wanted);
	const downloadedBytes = Math.min(sizeBytes, readNumber(torrent.total_done));
	const queueIndex = readNonNegative(torrent.queue);
	const trackerError = activity === "stalled" ? readTrackerState(torrent).message : null;
	return {
		instanceId,
		...readTorrentIdentity(hash, torrent.name),
		state,
		activity,
		// Deluge's own "progress" is 100 in the error state and describes the move while moving.
		progress: toPercent(downloadedBytes, sizeBytes),
		sizeBytes,
		downloadedBytes,
		speedBps: state === "downloading" ? readNumber(torrent.download_payload_rate) : 0,
		uploadSpeedBps: torrent.state === "Paused" ? 0 : readNumber(torrent.upload_payload_rate),
		category: readOptionalString(torrent.label),
		queuePosition: queueIndex === null ? null : queueIndex + 1,
		addedAt: readUnixTime(torrent.time_added),
		completedAt: readUnixTime(torrent.completed_time),
		errorMessage: state === "failed" ? readMessage(torrent.message) : trackerError,
		problemCode:
			state === "failed" && MISSING_FILES_PATTERN.test(readString(torrent.message))
				? "missing_files"
				: null,
		dataRemoval: "optional",
		isForced: isForced(torrent),
		priority: null,
		contentPath: sizeBytes > 0 ? joinPath(torrent.download_location, torrent.name) : null,
		postProcessing: null,
		torrent: mapTorrentStatus(torrent),
	};
}

/** A priority is 0 to 7: 0 is skip, 1 to 3 low, 4 normal, and 5 to 7 high. */
function readFilePriority(value: unknown): FilePriority {
	const priority = readOptionalNumber(value) ?? 4;
	if (priority === 0) return "skip";
	if (priority === 4) return "normal";
	return priority < 4 ? "low" : "high";
}

export function mapFiles(torrent: TorrentRecord): DownloadFile[] {
	const progressFractions = readArray(torrent.file_progress);
	const priorities = readArray(torrent.file_priorities);
	return readObjects<FileWire>(torrent.files).map((file, index) => ({
		index,
		path: readString(file.path),
		sizeBytes: readNumber(file.size),
		progress: toPercent(readNumber(progressFractions[index]), 1),
		priority: readFilePriority(priorities[index]),
	}));
}

export function mapDetail(torrent: TorrentRecord): DownloadDetail {
	return {
		directory: readOptionalString(torrent.download_location),
		isForced: isForced(torrent),
		files: mapFiles(torrent),
		swarm: {
			uploadedBytes: readNumber(torrent.total_uploaded),
			ratio: readNonNegative(torrent.ratio) ?? 0,
			seederCount: readNumber(torrent.num_seeds),
			leecherCount: readNumber(torrent.num_peers),
			trackers: mapTrackers(torrent),
			speedLimits: {
				downloadBps: readSpeedLimit(torrent.max_download_speed, KIBIBYTE),
				uploadBps: readSpeedLimit(torrent.max_upload_speed, KIBIBYTE),
			},
			isSequential: readBoolean(torrent.sequential_download),
			shareLimitAction: torrent.remove_at_ratio === true ? "remove" : "stop",
		},
		articleHealth: null,
	};
}

export function mapPeer(peer: Unverified<PeerWire>): Peer {
	return {
		address: readString(peer.ip),
		clientName: readOptionalString(peer.client),
		progress: toPercent(readNumber(peer.progress), 1),
		speedBps: readNumber(peer.down_speed),
		uploadSpeedBps: readNumber(peer.up_speed),
	};
}
