import type { HealthIssue } from "~/models/instances/health";
import {
	type DataRemoval,
	DOWNLOAD_DEFAULTS,
	type Download,
	type DownloadPriority,
	type DownloadProblemCode,
	type DownloadState,
	type PostProcessing,
	type PostProcessingStage,
	type TransferState,
} from "~/models/queue/download";
import type { DownloadFile } from "~/models/queue/download-detail";
import {
	normalizePath,
	readMessage,
	readUnixTime,
	type StateAndActivity,
	toPercent,
} from "../downloads/fields";
import {
	readEnum,
	readNumber,
	readObjects,
	readOptionalString,
	readPositiveNumber,
	readString,
	type Unverified,
} from "../http/decode";
import type {
	FileWire,
	GroupWire,
	HistoryEntryWire,
	Int64Wire,
	JobWire,
	NewsServerWire,
	OptionWire,
	StatusWire,
} from "./wire-types";

type Job = Unverified<JobWire>;
type Group = Unverified<GroupWire>;
type HistoryEntry = Unverified<HistoryEntryWire>;

const UNKNOWN_WORD = 2 ** 32 - 1;

export const FORCE_PRIORITY = 900;

export const PRIORITIES: Record<DownloadPriority, number> = {
	very_low: -100,
	low: -50,
	normal: 0,
	high: 50,
	very_high: 100,
};

const POST_PROCESSING_STAGES: Record<string, PostProcessingStage> = {
	PP_QUEUED: "waiting",
	QS_QUEUED: "waiting",
	LOADING_PARS: "verifying",
	VERIFYING_SOURCES: "verifying",
	VERIFYING_REPAIRED: "verifying",
	RENAMING: "verifying",
	REPAIRING: "repairing",
	UNPACKING: "unpacking",
	MOVING: "moving",
	POST_UNPACK_RENAMING: "moving",
	PP_FINISHED: "moving",
	EXECUTING_SCRIPT: "running_script",
	QS_EXECUTING: "running_script",
};

const HISTORY_STATES: Record<string, DownloadState> = { SUCCESS: "completed", FAILURE: "failed" };

/** By the second part of a history entry's `Status`. */
const PROBLEM_CODES: Record<string, DownloadProblemCode> = {
	HEALTH: "missing_articles",
	PAR: "repair_failed",
	UNPACK: "unpack_failed",
	MOVE: "move_failed",
	BAD: "marked_bad",
	SCAN: "invalid_nzb",
	SKIPPED: "invalid_nzb",
	FETCH: "fetch_failed",
	SCRIPT: "script_failed",
	SPACE: "disk_full",
	PASSWORD: "encrypted",
	DAMAGED: "damaged",
	REPAIRABLE: "repairable",
};

/** Joins the two 32-bit words of a 64-bit value. Version 21 prints some low words as signed. */
export function readInt64<Name extends string>(
	record: Unverified<Int64Wire<NoInfer<Name>>>,
	name: Name,
): number {
	return readNumber(record[`${name}Hi`]) * 2 ** 32 + (readNumber(record[`${name}Lo`]) >>> 0);
}

/** A job whose NZB is not fetched yet is named `host/path?query`, which can contain an API key. */
function readJobName(job: Job, name: unknown): string | null {
	return readMessage(job.Kind === "URL" ? readString(name).split(/[/?]/)[0] : name);
}

function mapJob(instanceId: string, job: Job, name: unknown) {
	const id = String(job.NZBID);
	const drone = readObjects<OptionWire>(job.Parameters).find(
		(parameter) => parameter.Name === "drone",
	);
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
		contentPath: normalizePath(job.FinalDir || job.DestDir),
	};
}

export function readPostProcessing(group: Group): PostProcessing | null {
	const stage = readEnum<PostProcessingStage | null>(group.Status, POST_PROCESSING_STAGES, null);
	if (stage === null) return null;
	const hasProgress = stage === "verifying" || stage === "repairing" || stage === "unpacking";
	return {
		stage,
		progress: hasProgress ? toPercent(readNumber(group.PostStageProgress), 1000) : null,
	};
}

/** The files are in their final directory, from which NZBGet deletes nothing. */
export function hasMovedFiles(group: Group): boolean {
	const stage = readPostProcessing(group)?.stage;
	return stage === "moving" || stage === "running_script";
}

/**
 * `GroupParkDelete` deletes a partly downloaded file unless one of its articles is in transfer at that
 * instant, which no request can ensure.
 */
function readDataRemoval(group: Group, downloadedBytes: number): DataRemoval {
	if (hasMovedFiles(group)) return "never";
	return downloadedBytes > 0 && !readPostProcessing(group) ? "unfinished_files" : "optional";
}

/** NZBGet accepts any number, so this is the nearest named priority. */
function readPriority(value: number): DownloadPriority {
	if (value === 0) return "normal";
	if (value > 0) return value >= PRIORITIES.very_high ? "very_high" : "high";
	return value <= PRIORITIES.very_low ? "very_low" : "low";
}

/** Excludes paused repair files, as NZBGet's own page does. In a paused job every file is paused. */
function readGroupSizes(group: Group): { sizeBytes: number; remainingBytes: number } {
	const remainingBytes = readInt64(group, "RemainingSize");
	const pausedBytes = readInt64(group, "PausedSize");
	const isJobPaused =
		pausedBytes === remainingBytes &&
		readPostProcessing(group) === null &&
		group.Status !== "DOWNLOADING";
	const excludedBytes = isJobPaused ? 0 : pausedBytes;
	return {
		sizeBytes: readInt64(group, "FileSize") - excludedBytes,
		remainingBytes: remainingBytes - excludedBytes,
	};
}

function readGroupState(group: Group, isClientPaused: boolean): StateAndActivity {
	const status = readString(group.Status);
	if (status === "DOWNLOADING") {
		const isBeyondRepair = readNumber(group.Health) < readNumber(group.CriticalHealth);
		return [isBeyondRepair ? "warning" : "downloading", null];
	}
	if (group.Kind === "URL") return ["queued", "fetching_metadata"];
	const isForced = readNumber(group.MaxPriority) >= FORCE_PRIORITY;
	if (status === "QUEUED") return [isClientPaused && !isForced ? "paused" : "queued", null];
	if (status === "PAUSED") return ["paused", null];
	if (readPostProcessing(group)) return ["downloading", "post_processing"];
	return ["warning", null];
}

/** NZBGet has one total speed, which the jobs share in proportion to their open connections. */
export function mapGroups(
	instanceId: string,
	groups: Group[],
	transfer: Pick<TransferState, "isPaused" | "speedBps">,
): Download[] {
	const connectionCount = groups.reduce((sum, group) => sum + readNumber(group.ActiveDownloads), 0);
	return groups.map((group, index) => {
		const [state, activity] = readGroupState(group, transfer.isPaused === true);
		const { sizeBytes, remainingBytes } = readGroupSizes(group);
		const isDownloaded = activity === "post_processing";
		const downloadedBytes = isDownloaded ? sizeBytes : Math.max(0, sizeBytes - remainingBytes);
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
			errorMessage: null,
			problemCode: isUnhealthy ? "missing_articles" : null,
			dataRemoval: readDataRemoval(group, downloadedBytes),
			isForced: readNumber(group.MaxPriority) >= FORCE_PRIORITY,
			priority: readPriority(readNumber(group.MaxPriority)),
			postProcessing: readPostProcessing(group),
		};
	});
}

/** The conditions under which NZBGet deletes a job's directory together with its history entry. */
export function deletesFilesOnRemoval({
	Kind,
	DeleteStatus,
	ParStatus,
	UnpackStatus,
}: HistoryEntry): boolean {
	if (Kind === "URL") return false;
	const wasDeleted = typeof DeleteStatus === "string" && DeleteStatus !== "NONE";
	return (
		wasDeleted ||
		ParStatus === "FAILURE" ||
		UnpackStatus === "FAILURE" ||
		UnpackStatus === "PASSWORD"
	);
}

/** The entry of a job that a user removed, or that NZBGet skipped as a duplicate. */
export function isRemovedEntry(entry: HistoryEntry): boolean {
	return readString(entry.Status).startsWith("DELETED/");
}

export function mapHistoryEntry(instanceId: string, entry: HistoryEntry): Download {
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
		errorMessage: null,
		problemCode: state === "completed" ? null : readEnum(cause, PROBLEM_CODES, null),
		dataRemoval: deletesFilesOnRemoval(entry) ? "always" : "never",
	};
}

/** Converts `ResumeTime` to the device's clock, which can differ from the server's. */
function readResumeTime(status: Unverified<StatusWire>): string | null {
	if (status.DownloadPaused !== true || readNumber(status.ResumeTime) === 0) return null;
	const remainingSeconds = readNumber(status.ResumeTime) - readNumber(status.ServerTime);
	return new Date(Date.now() + remainingSeconds * 1000).toISOString();
}

export function mapTransfer(status: Unverified<StatusWire>): TransferState {
	const isSpaceKnown =
		status.FreeDiskSpaceHi !== undefined &&
		readNumber(status.FreeDiskSpaceHi) >>> 0 !== UNKNOWN_WORD;
	return {
		speedBps: readInt64(status, "DownloadRate") || readNumber(status.DownloadRate),
		uploadSpeedBps: null,
		isPaused: status.DownloadPaused === true,
		pauseScope: "downloads",
		resumesAt: readResumeTime(status),
		uploadLimitBps: null,
		speedLimitBps: readPositiveNumber(status.DownloadLimit),
		isAlternativeSpeedOn: null,
		freeBytes: isSpaceKnown ? readInt64(status, "FreeDiskSpace") : null,
	};
}

export function mapFile(file: Unverified<FileWire>, index: number): DownloadFile {
	const sizeBytes = readInt64(file, "FileSize");
	return {
		index,
		path: readString(file.Filename),
		sizeBytes,
		progress: toPercent(sizeBytes - readInt64(file, "RemainingSize"), sizeBytes),
		priority: null,
	};
}

export function mapHealthIssues(instanceId: string, status: Unverified<StatusWire>): HealthIssue[] {
	const issues: HealthIssue[] = [];
	const common = { instanceId, severity: "warning", message: "", helpUrl: null } as const;
	if (status.QuotaReached === true) {
		issues.push({ ...common, source: "Quota", code: "quota_reached" });
	}
	if (
		Array.isArray(status.NewsServers) &&
		!readObjects<NewsServerWire>(status.NewsServers).some((server) => server.Active)
	) {
		issues.push({ ...common, source: "NewsServers", code: "no_news_server" });
	}
	return issues;
}
