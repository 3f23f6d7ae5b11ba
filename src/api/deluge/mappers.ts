import type { Download } from "~/models/queue/download";
import { DOWNLOAD_DEFAULTS } from "~/models/queue/download";
import type {
	DownloadDetail,
	DownloadFile,
	FilePriority,
	Tracker,
} from "~/models/queue/download-detail";
import type { TrackerStatus } from "~/models/queue/download-torrent";
import {
	readHost,
	readMessage,
	readNonNegative,
	readUnixTime,
	type StateAndActivity,
	toPercent,
} from "../downloads/fields";
import {
	type JsonObject,
	readArray,
	readNumber,
	readObjects,
	readOptionalNumber,
	readOptionalString,
	readString,
} from "../http/decode";

export const LIST_KEYS = [
	"name",
	"state",
	"is_finished",
	"message",
	"tracker_status",
	"total_wanted",
	"total_done",
	"download_payload_rate",
	"upload_payload_rate",
	"label",
	"queue",
	"time_added",
	"completed_time",
];

export const DETAIL_KEYS = [
	"download_location",
	"is_auto_managed",
	"state",
	"total_uploaded",
	"ratio",
	"num_seeds",
	"num_peers",
	"total_seeds",
	"files",
	"file_progress",
	"file_priorities",
	"trackers",
	"tracker",
	"tracker_status",
];

export const FILE_PRIORITIES: Partial<Record<FilePriority, number>> = {
	skip: 0,
	low: 1,
	normal: 4,
	high: 7,
};

function readTrackerError(torrent: JsonObject): string | null {
	return readMessage(/^Error: (.*)/s.exec(readString(torrent.tracker_status))?.[1]);
}

function readState(torrent: JsonObject): StateAndActivity {
	const hasMetadata = readNumber(torrent.total_wanted) > 0;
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
			if (readTrackerError(torrent) && readNumber(torrent.download_payload_rate) === 0) {
				return ["warning", "stalled"];
			}
			return ["downloading", hasMetadata ? null : "fetching_metadata"];
		default:
			return ["warning", null];
	}
}

export function mapTorrent(instanceId: string, torrent: JsonObject): Download {
	const hash = readString(torrent.hash);
	const [state, activity] = readState(torrent);
	const sizeBytes = readNumber(torrent.total_wanted);
	const downloadedBytes = Math.min(sizeBytes, readNumber(torrent.total_done));
	const queueIndex = readNonNegative(torrent.queue);
	const trackerError = activity === "stalled" ? readTrackerError(torrent) : null;
	return {
		...DOWNLOAD_DEFAULTS,
		instanceId,
		id: hash,
		joinKey: hash,
		protocol: "torrent",
		name: readString(torrent.name) || hash,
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
		dataRemoval: "optional",
	};
}

/** Deluge accepts 0 to 7 and names ranges of them. */
function readFilePriority(value: unknown): FilePriority {
	const priority = readOptionalNumber(value) ?? 4;
	if (priority === 0) return "skip";
	if (priority === 4) return "normal";
	return priority < 4 ? "low" : "high";
}

function mapFiles(torrent: JsonObject): DownloadFile[] {
	const progressFractions = readArray(torrent.file_progress);
	const priorities = readArray(torrent.file_priorities);
	return readObjects(torrent.files).map((file, index) => ({
		index,
		path: readString(file.path),
		sizeBytes: readNumber(file.size),
		progress: toPercent(readNumber(progressFractions[index]), 1),
		priority: readFilePriority(priorities[index]),
	}));
}

/** Deluge reports one status: that of the tracker in use, or of the first when none works. */
function mapTrackers(torrent: JsonObject): Tracker[] {
	const urls = readObjects(torrent.trackers).map(({ url }) => url);
	const currentUrl = torrent.tracker || urls[0];
	const message = readTrackerError(torrent);
	const isWorking = readString(torrent.tracker_status).includes("OK");
	const status: TrackerStatus = message ? "failing" : isWorking ? "working" : "waiting";
	return urls.flatMap((url): Tracker[] => {
		const host = readHost(url);
		if (host === null) return [];
		if (url !== currentUrl) return [{ host, status: "waiting", message: null, seederCount: null }];
		const seederCount = isWorking ? readNonNegative(torrent.total_seeds) : null;
		return [{ host, status, message, seederCount }];
	});
}

export function mapDetail(torrent: JsonObject): DownloadDetail {
	const isRunning = torrent.state === "Downloading" || torrent.state === "Seeding";
	return {
		directory: readOptionalString(torrent.download_location),
		isForced: isRunning && torrent.is_auto_managed === false,
		files: mapFiles(torrent),
		swarm: {
			uploadedBytes: readNumber(torrent.total_uploaded),
			ratio: readNonNegative(torrent.ratio) ?? 0,
			seederCount: readNumber(torrent.num_seeds),
			leecherCount: readNumber(torrent.num_peers),
			trackers: mapTrackers(torrent),
			speedLimits: { downloadBps: null, uploadBps: null },
			isSequential: null,
			shareLimitAction: "stop",
		},
		articleHealth: null,
	};
}
