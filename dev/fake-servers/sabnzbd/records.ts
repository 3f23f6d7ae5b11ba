import {
	DOWNLOAD_DIRECTORY,
	FREE_BYTES,
	listFiles,
	TOTAL_BYTES,
	toUnixSeconds,
} from "../download-records";
import type { DownloadStore, FakeDownload } from "../download-store";

const formatUnits = (bytes: number, power: number) => (bytes / 1024 ** power).toFixed(2);

function formatQueueSlot(job: FakeDownload, index: number, isClientPaused: boolean) {
	const waitingStatus = isClientPaused ? "Queued" : "Downloading";
	return {
		index,
		nzo_id: job.id,
		filename: job.name,
		status: job.state === "paused" ? "Paused" : waitingStatus,
		priority: job.isForced ? "Force" : "Normal",
		cat: job.category || "*",
		labels: [],
		mb: formatUnits(job.sizeBytes, 2),
		mbleft: formatUnits(job.sizeBytes - job.downloadedBytes, 2),
		mbmissing: "0.00",
		percentage: String(Math.floor((job.downloadedBytes / job.sizeBytes) * 100)),
		time_added: toUnixSeconds(job.addedAt),
	};
}

export function formatQueue(store: DownloadStore, version: string) {
	const isPaused = store.pausedClients.has("sabnzbd");
	const { speedBps } = store.getClientSpeeds("sabnzbd");
	const runningStatus = speedBps > 0 ? "Downloading" : "Idle";
	const slots = store
		.listQueue("sabnzbd")
		.map((job, index) => formatQueueSlot(job, index, isPaused));
	return {
		version,
		paused: isPaused,
		status: isPaused ? "Paused" : runningStatus,
		kbpersec: formatUnits(speedBps, 1),
		speedlimit_abs: String(store.speedLimits.get("sabnzbd") ?? 0),
		diskspace1: formatUnits(FREE_BYTES, 3),
		diskspace2: formatUnits(FREE_BYTES, 3),
		diskspacetotal1: formatUnits(TOTAL_BYTES, 3),
		diskspacetotal2: formatUnits(TOTAL_BYTES, 3),
		noofslots: slots.length,
		slots,
	};
}

export function formatHistorySlot(job: FakeDownload) {
	const isFailed = job.state === "failed";
	return {
		nzo_id: job.id,
		name: job.name,
		category: job.category || "*",
		status: isFailed ? "Failed" : "Completed",
		bytes: job.sizeBytes,
		downloaded: job.downloadedBytes,
		completed: toUnixSeconds(job.completedAt ?? job.addedAt),
		time_added: toUnixSeconds(job.addedAt),
		storage: isFailed ? "" : `${DOWNLOAD_DIRECTORY}/${job.category}/${job.name}`,
		path: `${DOWNLOAD_DIRECTORY}/incomplete/${job.name}`,
		fail_message: job.errorMessage ?? "",
		retry: Number(isFailed),
	};
}

export function formatFiles(job: FakeDownload) {
	return listFiles(job).map((file) => ({
		filename: file.path.split("/").at(-1),
		bytes: file.sizeBytes.toFixed(2),
		mb: formatUnits(file.sizeBytes, 2),
		mbleft: formatUnits(file.sizeBytes - file.downloadedBytes, 2),
		status: file.downloadedBytes === file.sizeBytes ? "finished" : "active",
	}));
}
