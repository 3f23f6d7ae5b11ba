import type { HealthIssue } from "~/models/instances/health";
import type { Download, DownloadState, TransferState } from "~/models/queue/download";
import { DOWNLOAD_DEFAULTS, TRANSFER_DEFAULTS } from "~/models/queue/download";
import type { DownloadFile } from "~/models/queue/download-detail";
import { readMessage, readUnixTime, type StateAndActivity, toPercent } from "../downloads/fields";
import {
	type JsonObject,
	readEnum,
	readNumber,
	readObjects,
	readOptionalString,
	readPositiveNumber,
	readString,
} from "../http/decode";

const UNKNOWN_WORD = 2 ** 32 - 1;

const POST_PROCESSING_STATUS_PATTERN =
	/^(PP_|QS_|POST_|VERIFYING_|LOADING_PARS|REPAIRING|RENAMING|UNPACKING|MOVING|EXECUTING_SCRIPT)/;

const HISTORY_STATES: Record<string, DownloadState> = { SUCCESS: "completed", FAILURE: "failed" };

/** NZBGet reports only a code for a history entry. */
const PROBLEM_MESSAGES: Record<string, string> = {
	HEALTH: "Too many articles are missing",
	PAR: "The repair failed",
	UNPACK: "Unpacking failed",
	MOVE: "The files could not be moved",
	BAD: "Marked as bad",
	SCAN: "The NZB file is not valid",
	FETCH: "The NZB file could not be fetched",
	SKIPPED: "The link did not lead to an NZB file",
	SCRIPT: "A post-processing script failed",
	SPACE: "Not enough disk space to unpack",
	PASSWORD: "The archive needs a password",
	DAMAGED: "The files are damaged and were not repaired",
	REPAIRABLE: "The files are damaged but can be repaired",
};

/** Joins the two 32-bit words of a 64-bit value. Version 21 prints some low words as signed. */
export function readInt64(record: JsonObject, name: string): number {
	return readNumber(record[`${name}Hi`]) * 2 ** 32 + (readNumber(record[`${name}Lo`]) >>> 0);
}

/** A job whose NZB is not fetched yet is named `host/path?query`, which can contain an API key. */
function readJobName(job: JsonObject, name: unknown): string | null {
	return readMessage(job.Kind === "URL" ? readString(name).split(/[/?]/)[0] : name);
}

function mapJob(instanceId: string, job: JsonObject, name: unknown) {
	const id = String(job.NZBID);
	const drone = readObjects(job.Parameters).find((parameter) => parameter.Name === "drone");
	return {
		...DOWNLOAD_DEFAULTS,
		instanceId,
		id,
		joinKey: readOptionalString(drone?.Value)?.toLowerCase() ?? id,
		protocol: "usenet" as const,
		name: readJobName(job, name) ?? id,
		uploadSpeedBps: 0,
		category: readOptionalString(job.Category),
		addedAt: null,
	};
}

function readGroupState(group: JsonObject, isClientPaused: boolean): StateAndActivity {
	const status = readString(group.Status);
	if (status === "DOWNLOADING") {
		const isBeyondRepair = readNumber(group.Health) < readNumber(group.CriticalHealth);
		return [isBeyondRepair ? "warning" : "downloading", null];
	}
	if (status === "QUEUED") return [isClientPaused ? "paused" : "queued", null];
	if (status === "PAUSED") return ["paused", null];
	if (status === "FETCHING") return ["queued", "fetching_metadata"];
	if (POST_PROCESSING_STATUS_PATTERN.test(status)) return ["downloading", "post_processing"];
	return ["warning", null];
}

/** NZBGet has one total speed, which the jobs share in proportion to their open connections. */
export function mapGroups(
	instanceId: string,
	groups: JsonObject[],
	transfer: TransferState,
): Download[] {
	const connectionCount = groups.reduce((sum, group) => sum + readNumber(group.ActiveDownloads), 0);
	return groups.map((group, index) => {
		const [state, activity] = readGroupState(group, transfer.isPaused === true);
		const sizeBytes = readInt64(group, "FileSize");
		const isDownloaded = activity === "post_processing";
		const remainingBytes = isDownloaded ? 0 : readInt64(group, "RemainingSize");
		const downloadedBytes = Math.max(0, sizeBytes - remainingBytes);
		const speedShare =
			connectionCount > 0 ? readNumber(group.ActiveDownloads) / connectionCount : 0;
		const isUnhealthy = state === "warning" && group.Status === "DOWNLOADING";
		return {
			...mapJob(instanceId, group, group.NZBName),
			state,
			activity,
			progress: toPercent(downloadedBytes, sizeBytes),
			sizeBytes,
			downloadedBytes,
			speedBps: Math.round(transfer.speedBps * speedShare),
			queuePosition: isDownloaded ? null : index + 1,
			completedAt: null,
			errorMessage: isUnhealthy ? (PROBLEM_MESSAGES.HEALTH ?? null) : null,
			dataRemoval: "optional",
		};
	});
}

/** The conditions under which NZBGet deletes a job's directory together with its history entry. */
function deletesFilesOnRemoval({ DeleteStatus, ParStatus, UnpackStatus }: JsonObject): boolean {
	const wasDeleted = typeof DeleteStatus === "string" && DeleteStatus !== "NONE";
	return (
		wasDeleted ||
		ParStatus === "FAILURE" ||
		UnpackStatus === "FAILURE" ||
		UnpackStatus === "PASSWORD"
	);
}

export function isRemovedEntry(entry: JsonObject): boolean {
	return readString(entry.Status).startsWith("DELETED/");
}

export function mapHistoryEntry(instanceId: string, entry: JsonObject): Download {
	const [outcome, cause] = readString(entry.Status).split("/");
	const state = readEnum(outcome, HISTORY_STATES, "warning");
	const sizeBytes = readInt64(entry, "FileSize");
	const downloadedBytes =
		state === "failed" ? Math.min(sizeBytes, readInt64(entry, "DownloadedSize")) : sizeBytes;
	return {
		...mapJob(instanceId, entry, entry.Name),
		state,
		activity: null,
		progress: state === "failed" ? toPercent(downloadedBytes, sizeBytes) : 100,
		sizeBytes,
		downloadedBytes,
		speedBps: 0,
		queuePosition: null,
		completedAt: readUnixTime(entry.HistoryTime),
		errorMessage: state === "completed" ? null : readEnum(cause, PROBLEM_MESSAGES, null),
		dataRemoval: deletesFilesOnRemoval(entry) ? "always" : "never",
	};
}

export function mapTransfer(status: JsonObject): TransferState {
	const isSpaceKnown =
		status.FreeDiskSpaceHi !== undefined &&
		readNumber(status.FreeDiskSpaceHi) >>> 0 !== UNKNOWN_WORD;
	return {
		...TRANSFER_DEFAULTS,
		pauseScope: "downloads",
		speedBps: readInt64(status, "DownloadRate") || readNumber(status.DownloadRate),
		uploadSpeedBps: null,
		isPaused: status.DownloadPaused === true,
		speedLimitBps: readPositiveNumber(status.DownloadLimit),
		isAlternativeSpeedOn: null,
		freeBytes: isSpaceKnown ? readInt64(status, "FreeDiskSpace") : null,
	};
}

export function mapFile(file: JsonObject, index: number): DownloadFile {
	const sizeBytes = readInt64(file, "FileSize");
	return {
		index,
		path: readString(file.Filename),
		sizeBytes,
		progress: toPercent(sizeBytes - readInt64(file, "RemainingSize"), sizeBytes),
		priority: null,
	};
}

export function mapHealthIssues(instanceId: string, status: JsonObject): HealthIssue[] {
	const issues: HealthIssue[] = [];
	const common = { instanceId, severity: "warning", helpUrl: null } as const;
	if (status.QuotaReached === true) {
		issues.push({ ...common, source: "Quota", message: "The download quota is reached." });
	}
	if (
		Array.isArray(status.NewsServers) &&
		!readObjects(status.NewsServers).some((server) => server.Active)
	) {
		issues.push({ ...common, source: "NewsServers", message: "No news server is active." });
	}
	return issues;
}
