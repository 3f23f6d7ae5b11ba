import type { Disk, HealthIssue } from "~/models/instances/health";
import {
	type DataRemoval,
	DOWNLOAD_DEFAULTS,
	type Download,
	type DownloadPriority,
	type DownloadProblemCode,
	type PostProcessing,
	type PostProcessingStage,
	type TransferState,
} from "~/models/queue/download";
import type { DownloadFile } from "~/models/queue/download-detail";
import {
	KIBIBYTE,
	normalizePath,
	readMessage,
	readNonNegative,
	readUnixTime,
	type StateAndActivity,
	toPercent,
} from "../downloads/fields";
import {
	readEnum,
	readNumber,
	readObjects,
	readPositiveNumber,
	readString,
	readStrings,
	type Unverified,
} from "../http/decode";
import type { Implementation } from "./api";
import { findLabelProblem } from "./labels";
import type {
	FileWire,
	HistorySlotWire,
	QueueSlotWire,
	QueueWire,
	WarningWire,
} from "./wire-types";

const MEBIBYTE = KIBIBYTE ** 2;
const GIBIBYTE = KIBIBYTE ** 3;
const UNKNOWN: StateAndActivity = ["warning", null];

const QUEUE_STATUSES: Record<string, StateAndActivity> = {
	Downloading: ["queued", null],
	Fetching: ["queued", null],
	Queued: ["queued", null],
	Propagating: ["queued", null],
	Grabbing: ["queued", "fetching_metadata"],
	Checking: ["queued", "checking"],
	Paused: ["paused", null],
};

const HISTORY_STATUSES: Record<string, StateAndActivity> = {
	Completed: ["completed", null],
	Failed: ["failed", null],
};

const POST_PROCESSING_STAGES: Record<string, PostProcessingStage> = {
	Queued: "waiting",
	QuickCheck: "verifying",
	Verifying: "verifying",
	Repairing: "repairing",
	Fetching: "repairing",
	Extracting: "unpacking",
	Moving: "moving",
	Running: "running_script",
};

const PRIORITY_NAMES: Record<string, DownloadPriority> = {
	Low: "low",
	High: "high",
	Repair: "high",
};

function readBytes(value: unknown, bytesPerUnit: number): number {
	return Math.round(readNumber(value) * bytesPerUnit);
}

function readPlainText(html: unknown): string | null {
	return readMessage(
		readString(html)
			.replace(/<br\s*\/?>/gi, " ")
			.replace(/<\/?[a-z][^>]*>/gi, ""),
	);
}

function mapJob(
	instanceId: string,
	slot: Unverified<QueueSlotWire | HistorySlotWire>,
	name: unknown,
	category: unknown,
) {
	const id = readString(slot.nzo_id);
	const categoryName = readString(category);
	return {
		...DOWNLOAD_DEFAULTS,
		instanceId,
		id,
		joinKey: id.toLowerCase(),
		protocol: "usenet" as const,
		// The name of a job that was added by URL is that URL until the NZB arrives.
		name: readMessage(name) ?? id,
		uploadSpeedBps: 0,
		category: ["", "*", "None"].includes(categoryName) ? null : categoryName,
		addedAt: readUnixTime(slot.time_added),
	};
}

/** Every waiting job has the status "Downloading". Only the first gets that state, and all of `kbpersec`. */
export function mapQueue(
	instanceId: string,
	queue: Unverified<QueueWire>,
	implementation: Implementation = "sabnzbd",
): Download[] {
	const slots = readObjects<QueueSlotWire>(queue.slots).filter(
		({ status }) => status !== "Deleted",
	);
	const activeSlot = slots.find(({ status }) => status === "Downloading" || status === "Fetching");
	return slots.map((slot, index) => {
		const [waitingState, activity] = readEnum(slot.status, QUEUE_STATUSES, UNKNOWN);
		const inactiveState =
			queue.paused === true && slot.status === "Queued" ? "paused" : waitingState;
		// The labels of a paused job say why SABnzbd paused it.
		const labels = slot.status === "Paused" ? readStrings(slot.labels) : [];
		const problemCode = findLabelProblem(labels);
		const sizeBytes = readBytes(slot.mb, MEBIBYTE);
		const downloadedBytes = Math.max(0, sizeBytes - readBytes(slot.mbleft, MEBIBYTE));
		return {
			...mapJob(instanceId, slot, slot.filename, slot.cat),
			state: slot === activeSlot ? "downloading" : inactiveState,
			activity,
			progress: toPercent(downloadedBytes, sizeBytes),
			sizeBytes,
			downloadedBytes,
			speedBps: slot === activeSlot ? readBytes(queue.kbpersec, KIBIBYTE) : 0,
			queuePosition: index + 1,
			completedAt: null,
			errorMessage: problemCode === null ? readMessage(labels.join(", ")) : null,
			problemCode,
			dataRemoval: implementation === "emulator" ? "always" : "optional",
			isForced: slot.priority === "Force",
			priority: readEnum(slot.priority, PRIORITY_NAMES, "normal"),
		};
	});
}

/** A job can read "Failed" before its post-processing has ended. `loaded` is then still true. */
export function readPostProcessing(slot: Unverified<HistorySlotWire>): PostProcessing | null {
	const stage = readEnum<PostProcessingStage | null>(
		slot.status,
		POST_PROCESSING_STAGES,
		slot.loaded === true ? "moving" : null,
	);
	if (stage === null) return null;
	const line = stage === "running_script" || stage === "moving" ? "" : readString(slot.action_line);
	const [, percent] = /(\d+(?:\.\d+)?)\s*%/.exec(line) ?? [];
	const [, part, total] = /(\d+)\/(\d+)/.exec(line) ?? [];
	if (percent) return { stage, progress: toPercent(Number(percent), 100) };
	return { stage, progress: total ? toPercent(Number(part), Number(total)) : null };
}

/** `del_files` deletes only `path`, so it does not reach files that were moved to `storage`. */
function hasMovedFiles(slot: Unverified<HistorySlotWire>): boolean {
	if (slot.status === "Completed" || slot.status === "Moving" || slot.status === "Running")
		return true;
	const storage = readString(slot.storage);
	// A failed unpack leaves the download in `path`, and only an empty or partial "_FAILED_" directory.
	const isUnpackFailure =
		storage.includes("_FAILED_") && !/unwanted/i.test(readString(slot.fail_message));
	return storage !== "" && storage !== slot.path && !isUnpackFailure;
}

export function readDataRemoval(
	slot: Unverified<HistorySlotWire>,
	implementation: Implementation,
): DataRemoval {
	if (implementation === "emulator") return "always";
	return hasMovedFiles(slot) ? "never" : "optional";
}

/** `fail_message` is translated, so a cause in another language has no code and keeps only its text. */
function readFailureProblem(message: string): DownloadProblemCode | null {
	if (/password|encrypt/i.test(message)) return "encrypted";
	if (/unwanted/i.test(message)) return "unwanted_extension";
	return /dupli/i.test(message) ? "duplicate" : null;
}

export function mapHistorySlot(
	instanceId: string,
	slot: Unverified<HistorySlotWire>,
	implementation: Implementation = "sabnzbd",
): Download {
	const postProcessing = readPostProcessing(slot);
	const [state, activity]: StateAndActivity = postProcessing
		? ["downloading", "post_processing"]
		: readEnum(slot.status, HISTORY_STATUSES, UNKNOWN);
	const sizeBytes = readNumber(slot.bytes);
	const downloadedBytes = state === "failed" ? readNumber(slot.downloaded) : sizeBytes;
	return {
		...mapJob(instanceId, slot, slot.name, slot.category),
		state,
		activity,
		progress: state === "failed" ? toPercent(downloadedBytes, sizeBytes) : 100,
		sizeBytes,
		downloadedBytes: Math.min(sizeBytes, downloadedBytes),
		speedBps: 0,
		queuePosition: null,
		completedAt: postProcessing ? null : readUnixTime(slot.completed),
		errorMessage: readPlainText(slot.fail_message),
		problemCode: state === "failed" ? readFailureProblem(readString(slot.fail_message)) : null,
		dataRemoval: readDataRemoval(slot, implementation),
		contentPath: normalizePath(hasMovedFiles(slot) ? slot.storage : slot.path),
		postProcessing,
	};
}

function mapDisk(
	purpose: NonNullable<Disk["purpose"]>,
	freeGibibytes: unknown,
	totalGibibytes: unknown,
): Disk[] {
	if (readNonNegative(freeGibibytes) === null) return [];
	const totalBytes = readBytes(totalGibibytes, GIBIBYTE) || null;
	return [{ label: purpose, purpose, freeBytes: readBytes(freeGibibytes, GIBIBYTE), totalBytes }];
}

export function mapDisks(queue: Unverified<QueueWire>): Disk[] {
	const disks = [
		...mapDisk("completed_downloads", queue.diskspace2, queue.diskspacetotal2),
		...mapDisk("incomplete_downloads", queue.diskspace1, queue.diskspacetotal1),
	];
	const isOneDisk =
		queue.diskspace1 === queue.diskspace2 && queue.diskspacetotal1 === queue.diskspacetotal2;
	return isOneDisk ? disks.slice(0, 1) : disks;
}

function readResumeTime(queue: Unverified<QueueWire>): string | null {
	const [, minutes, seconds] = /^(\d+):(\d+)$/.exec(readString(queue.pause_int)) ?? [];
	if (minutes === undefined || queue.paused !== true) return null;
	return new Date(Date.now() + (Number(minutes) * 60 + Number(seconds)) * 1000).toISOString();
}

export function mapTransfer(
	queue: Unverified<QueueWire>,
	implementation: Implementation,
): TransferState {
	const hasGlobalPause = implementation === "sabnzbd";
	const freeByteCounts = mapDisks(queue).map(({ freeBytes }) => freeBytes);
	return {
		speedBps: readBytes(queue.kbpersec, KIBIBYTE),
		uploadSpeedBps: null,
		isPaused: hasGlobalPause ? queue.paused === true : null,
		pauseScope: hasGlobalPause ? "downloads" : null,
		resumesAt: readResumeTime(queue),
		uploadLimitBps: null,
		speedLimitBps: readPositiveNumber(queue.speedlimit_abs),
		isAlternativeSpeedOn: null,
		freeBytes: freeByteCounts.length > 0 ? Math.min(...freeByteCounts) : null,
	};
}

export function mapFile(file: Unverified<FileWire>, index: number): DownloadFile {
	return {
		index,
		path: readString(file.filename),
		sizeBytes: Math.round(readNumber(file.bytes)),
		progress: toPercent(readNumber(file.mb) - readNumber(file.mbleft), readNumber(file.mb)),
		priority: null,
	};
}

/** The warning list is a log, so one text can occur many times. */
export function mapWarnings(
	instanceId: string,
	warnings: Unverified<WarningWire>[],
): HealthIssue[] {
	const issues = new Map<string, HealthIssue>();
	for (const warning of warnings) {
		const message = readPlainText(warning.text);
		if (message === null) continue;
		const severity = warning.type === "ERROR" ? "error" : "warning";
		issues.set(message, { instanceId, source: message, severity, message, helpUrl: null });
	}
	return [...issues.values()];
}
