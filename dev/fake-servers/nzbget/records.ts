import {
	DOWNLOAD_DIRECTORY,
	FREE_BYTES,
	listFiles,
	TOTAL_BYTES,
	toUnixSeconds,
} from "../download-records";
import type { DownloadStore, FakeDownload } from "../download-store";

/** The `errorMessage` of a job whose NZB could not be parsed. */
export const INVALID_NZB_MESSAGE = "Invalid NZB";

function formatInt64(name: string, value: number): Record<string, number> {
	return { [`${name}Lo`]: value % 2 ** 32, [`${name}Hi`]: Math.floor(value / 2 ** 32) };
}

function formatJob(job: FakeDownload, id: number) {
	return {
		NZBID: id,
		NZBName: job.name,
		Kind: "NZB",
		Category: job.category,
		DestDir: `${DOWNLOAD_DIRECTORY}/${job.category}/${job.name}`,
		FinalDir: "",
		Health: job.state === "failed" || job.state === "stalled" ? 612 : 1000,
		CriticalHealth: 900,
		Parameters: job.manager ? [{ Name: "drone", Value: job.id }] : [],
		...formatInt64("FileSize", job.sizeBytes),
		...formatInt64("DownloadedSize", job.downloadedBytes),
	};
}

export function formatGroup(store: DownloadStore, job: FakeDownload, id: number) {
	const isActive = store.getCurrentSpeed(job) > 0;
	const runnableStatus = isActive || job.state === "stalled" ? "DOWNLOADING" : "QUEUED";
	const remainingBytes = job.sizeBytes - job.downloadedBytes;
	return {
		...formatJob(job, id),
		...formatInt64("RemainingSize", remainingBytes),
		...formatInt64("PausedSize", job.state === "paused" ? remainingBytes : 0),
		Status: job.state === "paused" ? "PAUSED" : runnableStatus,
		ActiveDownloads: isActive ? 8 : 0,
		MaxPriority: job.isForced ? 900 : 0,
	};
}

export function formatHistoryEntry(job: FakeDownload, id: number) {
	const cause = job.errorMessage === INVALID_NZB_MESSAGE ? "SCAN" : "HEALTH";
	const isFailed = job.state === "failed";
	return {
		...formatJob(job, id),
		Name: job.name,
		Status: isFailed ? `FAILURE/${cause}` : "SUCCESS/ALL",
		DeleteStatus: isFailed ? cause : "NONE",
		ParStatus: "NONE",
		UnpackStatus: "NONE",
		RetryData: isFailed,
		HistoryTime: toUnixSeconds(job.completedAt ?? job.addedAt),
	};
}

/** Only unfinished files are listed. */
export function formatFiles(job: FakeDownload) {
	return listFiles(job)
		.filter((file) => file.downloadedBytes < file.sizeBytes)
		.map((file) => ({
			Filename: file.path.split("/").at(-1),
			...formatInt64("FileSize", file.sizeBytes),
			...formatInt64("RemainingSize", file.sizeBytes - file.downloadedBytes),
		}));
}

/** Version 24 added the 64-bit rate and the total disk space. */
export function formatStatus(store: DownloadStore, version: string) {
	const { speedBps } = store.getClientSpeeds("nzbget");
	return {
		DownloadRate: speedBps,
		DownloadLimit: store.speedLimits.get("nzbget") ?? 0,
		DownloadPaused: store.pausedClients.has("nzbget"),
		QuotaReached: false,
		NewsServers: [{ ID: 1, Active: true }],
		...formatInt64("FreeDiskSpace", FREE_BYTES),
		...(Number.parseFloat(version) >= 24.2 && {
			...formatInt64("DownloadRate", speedBps),
			...formatInt64("TotalDiskSpace", TOTAL_BYTES),
		}),
	};
}
