import type { Download, TransferState } from "~/models/queue/download";
import { DOWNLOAD_DEFAULTS, TRANSFER_DEFAULTS } from "~/models/queue/download";
import type { DownloadFile, FilePriority, Tracker } from "~/models/queue/download-detail";
import type { TrackerStatus } from "~/models/queue/download-torrent";
import {
	findKey,
	readHost,
	readMessage,
	readNonNegative,
	readUnixTime,
	type StateAndActivity,
	toPercent,
} from "../downloads/fields";
import {
	type JsonObject,
	readBoolean,
	readEnum,
	readNumber,
	readOptionalString,
	readPositiveNumber,
	readString,
} from "../http/decode";

const STATES: Record<string, StateAndActivity> = {
	downloading: ["downloading", null],
	forcedDL: ["downloading", null],
	metaDL: ["downloading", "fetching_metadata"],
	forcedMetaDL: ["downloading", "fetching_metadata"],
	queuedDL: ["queued", null],
	allocating: ["queued", null],
	checkingDL: ["queued", "checking"],
	checkingResumeData: ["queued", "checking"],
	moving: ["queued", "moving"],
	pausedDL: ["paused", null],
	stoppedDL: ["paused", null],
	uploading: ["completed", "seeding"],
	stalledUP: ["completed", "seeding"],
	forcedUP: ["completed", "seeding"],
	queuedUP: ["completed", "seeding"],
	checkingUP: ["completed", "checking"],
	pausedUP: ["completed", null],
	stoppedUP: ["completed", null],
	stalledDL: ["warning", "stalled"],
	error: ["failed", null],
	missingFiles: ["failed", null],
};

export const FILE_PRIORITIES: Partial<Record<FilePriority, number>> = {
	skip: 0,
	normal: 1,
	high: 6,
	maximum: 7,
};

const TRACKER_STATUSES: Record<string, TrackerStatus> = {
	2: "working",
	4: "failing",
	5: "failing",
	6: "failing",
};

export function mapTorrent(instanceId: string, torrent: JsonObject): Download {
	const hash = readString(torrent.hash).toLowerCase();
	const progress = toPercent(readNumber(torrent.progress), 1);
	const [listedState, activity] = readEnum(torrent.state, STATES, ["warning", null]);
	const state = activity === "moving" && progress === 100 ? "completed" : listedState;
	const sizeBytes = readNonNegative(torrent.size) ?? 0;
	const isRunning = state === "downloading" || activity === "stalled" || activity === "seeding";
	return {
		...DOWNLOAD_DEFAULTS,
		instanceId,
		id: hash,
		joinKey: hash,
		protocol: "torrent",
		name: readString(torrent.name) || hash,
		state,
		activity,
		progress,
		sizeBytes,
		downloadedBytes: readNonNegative(torrent.completed) ?? 0,
		speedBps: state === "downloading" ? readNumber(torrent.dlspeed) : 0,
		uploadSpeedBps: isRunning ? readNumber(torrent.upspeed) : 0,
		category: readOptionalString(torrent.category),
		queuePosition: readPositiveNumber(torrent.priority),
		addedAt: readUnixTime(torrent.added_on),
		completedAt: readUnixTime(torrent.completion_on),
		errorMessage:
			torrent.state === "missingFiles" ? "Missing files" : readMessage(torrent.loggedError),
		dataRemoval: "optional",
	};
}

/** Torrents keep their running state while the whole session is paused. */
export function applySessionPause(download: Download): Download {
	if (download.state === "completed" || download.state === "failed") return download;
	return { ...download, state: "paused", activity: null, speedBps: 0, uploadSpeedBps: 0 };
}

export function mapServerState(state: JsonObject): TransferState {
	return {
		...TRANSFER_DEFAULTS,
		pauseScope: typeof state.session_state === "boolean" ? "all_transfers" : null,
		speedBps: readNumber(state.dl_info_speed),
		uploadSpeedBps: readNumber(state.up_info_speed),
		isPaused: typeof state.session_state === "boolean" ? state.session_state : null,
		speedLimitBps: readPositiveNumber(state.dl_rate_limit),
		isAlternativeSpeedOn: readBoolean(state.use_alt_speed_limits),
		// 4.x reports 0 or -1 until its first disk check has finished.
		freeBytes: readPositiveNumber(state.free_space_on_disk),
	};
}

export function mapFile(file: JsonObject, index: number): DownloadFile {
	return {
		index: readNonNegative(file.index) ?? index,
		path: readString(file.name),
		sizeBytes: readNumber(file.size),
		progress: toPercent(readNumber(file.progress), 1),
		priority: findKey(FILE_PRIORITIES, file.priority) ?? "normal",
	};
}

/** Omits the DHT, PeX and LSD rows, which have no URL. */
export function mapTrackers(trackers: JsonObject[]): Tracker[] {
	return trackers.flatMap((tracker) => {
		const host = readHost(tracker.url);
		if (host === null) return [];
		return {
			host,
			status: readEnum(tracker.status, TRACKER_STATUSES, "waiting"),
			message: readMessage(tracker.msg),
			seederCount: readNonNegative(tracker.num_seeds),
		};
	});
}
