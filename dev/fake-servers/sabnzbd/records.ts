import { basename } from "node:path";
import type { FileWire, HistorySlotWire, QueueSlotWire, QueueWire } from "~/api/sabnzbd/wire-types";
import type { DownloadProblemCode, PostProcessingStage } from "~/models/queue/download";
import { FREE_BYTES, listFiles, TOTAL_BYTES, toUnixSeconds } from "../download-records";
import type { DownloadStore, FakeDownload } from "../download-store";

const PRIORITY_NAMES = {
	very_low: "Low",
	low: "Low",
	normal: "Normal",
	high: "High",
	very_high: "High",
};

const LABELS: Partial<Record<DownloadProblemCode, string>> = {
	encrypted: "ENCRYPTED",
	unwanted_extension: "UNWANTED",
	duplicate: "DUPLICATE",
};

const FAILURE_MESSAGES: Partial<Record<DownloadProblemCode, string>> = {
	encrypted: "Unpacking failed, archive requires a password",
	duplicate: "Duplicate NZB",
	missing_articles: "Aborted, cannot be completed",
	script_failed: "Script exit code is 1",
	fetch_failed: "URL Fetching failed; File not on server",
};

const POST_PROCESSING_STEPS: Record<PostProcessingStage, [status: string, actionLine: string]> = {
	waiting: ["Queued", ""],
	verifying: ["Verifying", "Verifying: 04/10"],
	repairing: ["Repairing", "Repairing: 40% - 0:01:12 left"],
	unpacking: ["Extracting", "Unpacking: 04/10 - 0:00:48 left"],
	moving: ["Moving", "Moving: README.txt"],
	running_script: ["Running", "Running script: notify.py"],
};

const formatUnits = (bytes: number, power: number) => (bytes / 1024 ** power).toFixed(2);

/** Whether the files have left the incomplete directory, the only one from which SABnzbd deletes. */
export function hasMovedFiles({
	state,
	problem,
	postProcessingStage: stage,
}: FakeDownload): boolean {
	return (
		state === "completed" ||
		problem === "script_failed" ||
		stage === "moving" ||
		stage === "running_script"
	);
}

function formatQueueSlot(job: FakeDownload, isClientPaused: boolean): QueueSlotWire {
	const waitingStatus = isClientPaused && !job.isForced ? "Queued" : "Downloading";
	const label = job.problem && LABELS[job.problem];
	return {
		nzo_id: job.id,
		filename: job.name,
		status: job.state === "paused" ? "Paused" : waitingStatus,
		priority: job.isForced ? "Force" : PRIORITY_NAMES[job.priority],
		cat: job.category || "*",
		labels: label ? [label] : [],
		password: job.password,
		mb: formatUnits(job.sizeBytes, 2),
		mbleft: formatUnits(job.sizeBytes - job.downloadedBytes, 2),
		mbmissing: "0.00",
		time_added: toUnixSeconds(job.addedAt),
	};
}

function formatRemainingPause(resumeTime: number | undefined): string {
	if (resumeTime === undefined) return "0";
	const seconds = Math.floor((resumeTime - Date.now()) / 1000);
	return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}

export function formatQueue(store: DownloadStore, version: string): QueueWire {
	const { speedBps } = store.getClientSpeeds("sabnzbd");
	const isPaused = store.pausedClients.has("sabnzbd");
	const slots = store.listQueue("sabnzbd").map((job) => formatQueueSlot(job, isPaused));
	return {
		version,
		paused: isPaused,
		pause_int: formatRemainingPause(store.resumeTimes.get("sabnzbd")),
		kbpersec: formatUnits(speedBps, 1),
		speedlimit_abs: String(store.speedLimits.get("sabnzbd") ?? 0),
		diskspace1: formatUnits(FREE_BYTES, 3),
		diskspace2: formatUnits(FREE_BYTES, 3),
		diskspacetotal1: formatUnits(TOTAL_BYTES, 3),
		diskspacetotal2: formatUnits(TOTAL_BYTES, 3),
		slots,
	};
}

export function formatHistorySlot(store: DownloadStore, job: FakeDownload): HistorySlotWire {
	const isFailed = job.state === "failed";
	const stage = job.postProcessingStage;
	const [status, actionLine] = stage
		? POST_PROCESSING_STEPS[stage]
		: [isFailed ? "Failed" : "Completed", ""];
	const contentPath = store.getContentPath(job);
	return {
		nzo_id: job.id,
		name: job.name,
		category: job.category || "*",
		status,
		action_line: actionLine,
		loaded: stage !== null && stage !== "waiting",
		report: job.problem === "fetch_failed" ? "future" : "",
		bytes: job.sizeBytes,
		downloaded: job.downloadedBytes,
		completed: toUnixSeconds(job.completedAt ?? job.addedAt),
		time_added: toUnixSeconds(job.addedAt),
		storage: stage ? "" : contentPath,
		path: hasMovedFiles(job) ? `/data/incomplete/${job.name}` : contentPath,
		fail_message: job.errorMessage ?? (job.problem && FAILURE_MESSAGES[job.problem]) ?? "",
		retry: Number(isFailed),
	};
}

export function formatFiles(job: FakeDownload): FileWire[] {
	return listFiles(job).map((file) => ({
		filename: basename(file.path),
		bytes: file.sizeBytes.toFixed(2),
		mb: formatUnits(file.sizeBytes, 2),
		mbleft: formatUnits(file.sizeBytes - file.downloadedBytes, 2),
	}));
}
