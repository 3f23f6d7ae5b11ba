import type { Disk, HealthIssue } from "~/models/instances/health";
import type { Download, TransferState } from "~/models/queue/download";
import { DOWNLOAD_DEFAULTS, TRANSFER_DEFAULTS } from "~/models/queue/download";
import type { DownloadFile } from "~/models/queue/download-detail";
import {
	KIBIBYTE,
	readMessage,
	readNonNegative,
	readUnixTime,
	type StateAndActivity,
	toPercent,
} from "../downloads/fields";
import {
	type JsonObject,
	readEnum,
	readNumber,
	readObjects,
	readPositiveNumber,
	readString,
	readStrings,
} from "../http/decode";

const MEBIBYTE = KIBIBYTE ** 2;
const GIBIBYTE = KIBIBYTE ** 3;
const POST_PROCESSING: StateAndActivity = ["downloading", "post_processing"];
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
	Queued: POST_PROCESSING,
	QuickCheck: POST_PROCESSING,
	Verifying: POST_PROCESSING,
	Repairing: POST_PROCESSING,
	Fetching: POST_PROCESSING,
	Extracting: POST_PROCESSING,
	Moving: POST_PROCESSING,
	Running: POST_PROCESSING,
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

function mapJob(instanceId: string, slot: JsonObject, name: unknown, category: unknown) {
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

/** Every waiting job reads "Downloading", so the first one gets that state and the whole speed. */
export function mapQueue(instanceId: string, queue: JsonObject): Download[] {
	const slots = readObjects(queue.slots).filter(({ status }) => status !== "Deleted");
	const activeSlot = slots.find(({ status }) => status === "Downloading" || status === "Fetching");
	return slots.map((slot, index) => {
		const [waitingState, activity] = readEnum(slot.status, QUEUE_STATUSES, UNKNOWN);
		const inactiveState =
			queue.paused === true && slot.status === "Queued" ? "paused" : waitingState;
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
			// Labels such as "ENCRYPTED" or "DUPLICATE" say why SABnzbd paused the job.
			errorMessage:
				slot.status === "Paused" ? readMessage(readStrings(slot.labels).join(", ")) : null,
			dataRemoval: "optional",
		};
	});
}

export function mapHistorySlot(instanceId: string, slot: JsonObject): Download {
	const [state, activity] = readEnum(slot.status, HISTORY_STATUSES, UNKNOWN);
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
		completedAt: activity === "post_processing" ? null : readUnixTime(slot.completed),
		errorMessage: readPlainText(slot.fail_message),
		dataRemoval: state === "completed" ? "never" : "optional",
	};
}

export function mapDisks(queue: JsonObject): Disk[] {
	const disks = [
		["Completed downloads", queue.diskspace2, queue.diskspacetotal2],
		["Incomplete downloads", queue.diskspace1, queue.diskspacetotal1],
	]
		.filter(([, free]) => readNonNegative(free) !== null)
		.map(([label, free, total]) => ({
			label: readString(label),
			freeBytes: readBytes(free, GIBIBYTE),
			totalBytes: readBytes(total, GIBIBYTE) || null,
		}));
	const isOneDisk =
		queue.diskspace1 === queue.diskspace2 && queue.diskspacetotal1 === queue.diskspacetotal2;
	return isOneDisk ? disks.slice(0, 1) : disks;
}

export function mapTransfer(queue: JsonObject): TransferState {
	const freeByteCounts = mapDisks(queue).map(({ freeBytes }) => freeBytes);
	return {
		...TRANSFER_DEFAULTS,
		pauseScope: "downloads",
		speedBps: readBytes(queue.kbpersec, KIBIBYTE),
		uploadSpeedBps: null,
		isPaused: queue.paused === true,
		speedLimitBps: readPositiveNumber(queue.speedlimit_abs),
		isAlternativeSpeedOn: null,
		freeBytes: freeByteCounts.length > 0 ? Math.min(...freeByteCounts) : null,
	};
}

export function mapFile(file: JsonObject, index: number): DownloadFile {
	return {
		index,
		path: readString(file.filename),
		sizeBytes: Math.round(readNumber(file.bytes)),
		progress: toPercent(readNumber(file.mb) - readNumber(file.mbleft), readNumber(file.mb)),
		priority: null,
	};
}

/** The warning list is a log, so one text can occur many times. */
export function mapWarnings(instanceId: string, warnings: JsonObject[]): HealthIssue[] {
	const issues = new Map<string, HealthIssue>();
	for (const warning of warnings) {
		const message = readPlainText(warning.text);
		if (message === null) continue;
		const severity = warning.type === "ERROR" ? "error" : "warning";
		issues.set(message, { instanceId, source: message, severity, message, helpUrl: null });
	}
	return [...issues.values()];
}
