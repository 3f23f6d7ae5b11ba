import type { Download, TransferState } from "~/models/queue/download";
import type { DownloadFile, FilePriority, Tracker } from "~/models/queue/download-detail";
import type { Peer, ShareLimit, TorrentStatus } from "~/models/queue/download-torrent";
import {
	findKey,
	normalizePath,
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
	readBoolean,
	readEnum,
	readNumber,
	readOptionalNumber,
	readOptionalString,
	readPositiveNumber,
	readString,
	type Unverified,
} from "../http/decode";
import type { FileWire, PeerWire, ServerStateWire, TorrentWire, TrackerWire } from "./wire-types";

/** A torrent of the list, with the values that only further requests return. */
export type TorrentRecord = Unverified<Omit<TorrentWire, "trackers">> & {
	loggedError?: string;
	/** Absent until `TrackerInspector` has requested them. */
	trackers?: Tracker[];
};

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

const TRACKER_WORKING = 2;
/** Not working, tracker error and unreachable. */
const TRACKER_FAILURES = new Set<unknown>([4, 5, 6]);

export const SHARE_LIMIT_VALUES = { global: -2, unlimited: -1 };
/** qBittorrent sends -1 for a ratio above this value. */
const MAX_RATIO = 9999;

function readShareLimit(value: unknown, factor: number): ShareLimit {
	const limit = readOptionalNumber(value) ?? SHARE_LIMIT_VALUES.global;
	return limit >= 0 ? limit * factor : (findKey(SHARE_LIMIT_VALUES, limit) ?? "global");
}

export function readRatio(value: unknown): number {
	return value === -1 ? MAX_RATIO : readNumber(value);
}

/** The announce URL of the working tracker, else of the first. It contains a passkey. */
export function readAnnounceUrl(torrent: TorrentRecord): string | null {
	const workingUrl = readOptionalString(torrent.tracker);
	if (workingUrl !== null) return workingUrl;
	const encodedUrl = /[?&]tr=([^&]+)/.exec(readString(torrent.magnet_uri))?.[1];
	return (
		encodedUrl?.replace(/%([0-7][0-9a-f])/gi, (sequence) => decodeURIComponent(sequence)) ?? null
	);
}

export function isRunning(torrent: TorrentRecord): boolean {
	return /^(downloading|uploading|stalled|forced|metaDL)/.test(readString(torrent.state));
}

function mapTorrentStatus(torrent: TorrentRecord): TorrentStatus {
	const host = readHost(readAnnounceUrl(torrent));
	const status = torrent.tracker ? "working" : "waiting";
	const trackers = torrent.trackers ?? (host ? [{ host, status, message: null } as const] : []);
	return {
		isPrivate: typeof torrent.private === "boolean" ? torrent.private : null,
		ratio: readRatio(torrent.ratio),
		uploadedBytes: readNumber(torrent.uploaded),
		seedTimeSeconds: readSeedTime(torrent.seeding_time),
		tags: readString(torrent.tags).split(/,\s*/).filter(Boolean),
		shareLimits: {
			ratio: readShareLimit(torrent.ratio_limit, 1),
			seedTimeSeconds: readShareLimit(torrent.seeding_time_limit, 60),
		},
		...summarizeTrackers(trackers, isRunning(torrent)),
	};
}

export function mapTorrent(instanceId: string, torrent: TorrentRecord): Download {
	const hash = readString(torrent.hash).toLowerCase();
	const progress = toPercent(readNumber(torrent.progress), 1);
	const [listedState, activity] = readEnum(torrent.state, STATES, ["warning", null]);
	const state = activity === "moving" && progress === 100 ? "completed" : listedState;
	return {
		instanceId,
		...readTorrentIdentity(hash, torrent.name),
		state,
		activity,
		progress,
		sizeBytes: readNonNegative(torrent.size) ?? 0,
		downloadedBytes: readNonNegative(torrent.completed) ?? 0,
		speedBps: state === "downloading" ? readNumber(torrent.dlspeed) : 0,
		uploadSpeedBps: isRunning(torrent) ? readNumber(torrent.upspeed) : 0,
		category: readOptionalString(torrent.category),
		queuePosition: readPositiveNumber(torrent.priority),
		addedAt: readUnixTime(torrent.added_on),
		completedAt: readUnixTime(torrent.completion_on),
		errorMessage: readMessage(torrent.loggedError),
		problemCode: torrent.state === "missingFiles" ? "missing_files" : null,
		dataRemoval: "optional",
		isForced: readBoolean(torrent.force_start),
		priority: null,
		contentPath: normalizePath(torrent.content_path),
		postProcessing: null,
		torrent: mapTorrentStatus(torrent),
	};
}

/** Torrents keep their running state while the whole session is paused, although none transfers. */
export function applySessionPause(download: Download): Download {
	if (download.state === "failed") return download;
	const state = download.state === "completed" ? "completed" : "paused";
	return { ...download, state, activity: null, speedBps: 0, uploadSpeedBps: 0 };
}

export function mapServerState(state: Unverified<ServerStateWire>): TransferState {
	const isPaused = typeof state.session_state === "boolean" ? state.session_state : null;
	return {
		speedBps: readNumber(state.dl_info_speed),
		uploadSpeedBps: readNumber(state.up_info_speed),
		isPaused,
		pauseScope: isPaused === null ? null : "all_transfers",
		resumesAt: null,
		speedLimitBps: readPositiveNumber(state.dl_rate_limit),
		uploadLimitBps: readPositiveNumber(state.up_rate_limit),
		isAlternativeSpeedOn: readBoolean(state.use_alt_speed_limits),
		// 4.x reports 0 or -1 until its first disk check has finished.
		freeBytes: readPositiveNumber(state.free_space_on_disk),
	};
}

export function mapFile(file: Unverified<FileWire>, index: number): DownloadFile {
	return {
		index: readNonNegative(file.index) ?? index,
		path: readString(file.name),
		sizeBytes: readNumber(file.size),
		progress: toPercent(readNumber(file.progress), 1),
		priority: findKey(FILE_PRIORITIES, file.priority) ?? "normal",
	};
}

/** Omits the DHT, PeX and LSD rows, which have no URL. */
export function mapTrackers(trackers: Unverified<TrackerWire>[]): Tracker[] {
	return trackers.flatMap((tracker): Tracker[] => {
		const host = readHost(tracker.url);
		if (host === null) return [];
		const seederCount = readNonNegative(tracker.num_seeds);
		if (TRACKER_FAILURES.has(tracker.status))
			return [{ host, seederCount, ...readTrackerFailure(tracker.msg) }];
		const status = tracker.status === TRACKER_WORKING ? "working" : "waiting";
		return [{ host, seederCount, status, message: null }];
	});
}

export function mapPeer(address: string, peer: Unverified<PeerWire>): Peer {
	return {
		address,
		clientName: readOptionalString(peer.client),
		progress: toPercent(readNumber(peer.progress), 1),
		speedBps: readNumber(peer.dl_speed),
		uploadSpeedBps: readNumber(peer.up_speed),
	};
}
