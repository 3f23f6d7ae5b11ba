import { basename } from "node:path";
import type {
	FileWire,
	GroupWire,
	HistoryEntryWire,
	Int64Wire,
	JobWire,
	StatusWire,
} from "~/api/nzbget/wire-types";
import type { DownloadProblemCode, PostProcessingStage } from "~/models/queue/download";
import { FREE_BYTES, listFiles, TOTAL_BYTES, toUnixSeconds } from "../download-records";
import type { DownloadStore, FakeDownload } from "../download-store";

export const PRIORITIES = { very_low: -100, low: -50, normal: 0, high: 50, very_high: 100 };
export const FORCE_PRIORITY = 900;
export const PASSWORD_PARAMETER = "*Unpack:Password";

const POST_PROCESSING_STATUSES: Record<PostProcessingStage, string> = {
	waiting: "PP_QUEUED",
	verifying: "VERIFYING_SOURCES",
	repairing: "REPAIRING",
	unpacking: "UNPACKING",
	moving: "MOVING",
	running_script: "EXECUTING_SCRIPT",
};

type Outcome = Pick<HistoryEntryWire, "Status" | "DeleteStatus" | "ParStatus" | "UnpackStatus">;

const SUCCESS: Outcome = {
	Status: "SUCCESS/ALL",
	DeleteStatus: "NONE",
	ParStatus: "NONE",
	UnpackStatus: "NONE",
};
/** With the default `HealthCheck=park`, NZBGet itself deletes an unhealthy job from the queue. */
const HEALTH_FAILURE = { Status: "FAILURE/HEALTH", DeleteStatus: "HEALTH" };

const FAILURES: Partial<Record<DownloadProblemCode, Partial<Outcome>>> = {
	invalid_nzb: { Status: "FAILURE/SCAN", DeleteStatus: "SCAN" },
	fetch_failed: { Status: "FAILURE/FETCH" },
	repair_failed: { Status: "FAILURE/PAR", ParStatus: "FAILURE" },
	unpack_failed: { Status: "FAILURE/UNPACK", UnpackStatus: "FAILURE" },
	encrypted: { Status: "WARNING/PASSWORD", UnpackStatus: "PASSWORD" },
	move_failed: { Status: "FAILURE/MOVE" },
	script_failed: { Status: "WARNING/SCRIPT" },
};

function getOutcome({ state, problem }: FakeDownload): Outcome {
	return state === "failed"
		? { ...SUCCESS, ...((problem && FAILURES[problem]) ?? HEALTH_FAILURE) }
		: SUCCESS;
}

/** Whether NZBGet deletes the job's directory together with its history entry. */
export function deletesFilesOnRemoval(job: FakeDownload): boolean {
	const { DeleteStatus, ParStatus, UnpackStatus } = getOutcome(job);
	return [DeleteStatus, ParStatus, UnpackStatus].some((status) => status !== "NONE");
}

function formatInt64<Name extends string>(name: Name, value: number): Int64Wire<Name> {
	return {
		[`${name}Lo`]: value % 2 ** 32,
		[`${name}Hi`]: Math.floor(value / 2 ** 32),
	} as Int64Wire<Name>;
}

function formatJob(job: FakeDownload, id: number): Omit<JobWire, "Status"> {
	return {
		NZBID: id,
		Kind: job.problem === "fetch_failed" ? "URL" : "NZB",
		Category: job.category,
		DestDir: `${job.directory}/${job.contentName}`,
		FinalDir: "",
		Health: job.state === "failed" || job.state === "stalled" ? 612 : 1000,
		CriticalHealth: 900,
		Parameters: [
			...(job.manager ? [{ Name: "drone", Value: job.id }] : []),
			...(job.password ? [{ Name: PASSWORD_PARAMETER, Value: job.password }] : []),
		],
		...formatInt64("FileSize", job.sizeBytes),
	};
}

export function formatGroup(store: DownloadStore, job: FakeDownload, id: number): GroupWire {
	const isActive = store.getCurrentSpeed(job) > 0;
	const runnableStatus = isActive || job.state === "stalled" ? "DOWNLOADING" : "QUEUED";
	const downloadStatus = job.state === "paused" ? "PAUSED" : runnableStatus;
	const remainingBytes = job.sizeBytes - job.downloadedBytes;
	return {
		...formatJob(job, id),
		...formatInt64("RemainingSize", remainingBytes),
		...formatInt64("PausedSize", job.state === "paused" ? remainingBytes : job.pausedRepairBytes),
		NZBName: job.name,
		Status: job.postProcessingStage
			? POST_PROCESSING_STATUSES[job.postProcessingStage]
			: downloadStatus,
		PostStageProgress: job.postProcessingStage ? 400 : 863_886_027,
		ActiveDownloads: isActive ? 8 : 0,
		MaxPriority: job.isForced ? FORCE_PRIORITY : PRIORITIES[job.priority],
	};
}

export function formatHistoryEntry(job: FakeDownload, id: number): HistoryEntryWire {
	return {
		...formatJob(job, id),
		...formatInt64("DownloadedSize", job.downloadedBytes),
		...getOutcome(job),
		Name: job.name,
		RetryData: job.state === "failed",
		HistoryTime: toUnixSeconds(job.completedAt ?? job.addedAt),
	};
}

/** Only unfinished files are listed. */
export function formatFiles(job: FakeDownload): FileWire[] {
	return listFiles(job)
		.filter((file) => file.downloadedBytes < file.sizeBytes)
		.map((file) => ({
			Filename: basename(file.path),
			...formatInt64("FileSize", file.sizeBytes),
			...formatInt64("RemainingSize", file.sizeBytes - file.downloadedBytes),
		}));
}

export function formatStatus(store: DownloadStore, version: string): StatusWire {
	const { speedBps } = store.getClientSpeeds("nzbget");
	return {
		DownloadRate: speedBps,
		DownloadLimit: store.speedLimits.get("nzbget") ?? 0,
		DownloadPaused: store.pausedClients.has("nzbget"),
		QuotaReached: false,
		ResumeTime: toUnixSeconds(store.resumeTimes.get("nzbget") ?? null),
		ServerTime: toUnixSeconds(Date.now()),
		NewsServers: [{ Active: true }],
		...formatInt64("FreeDiskSpace", FREE_BYTES),
		...(Number.parseFloat(version) >= 24.2 && {
			...formatInt64("DownloadRate", speedBps),
			...formatInt64("TotalDiskSpace", TOTAL_BYTES),
		}),
	};
}
