import {
	DOWNLOAD_DIRECTORY,
	getSwarm,
	listFiles,
	listTrackerUrls,
	toUnixSeconds,
} from "../download-records";
import type { DownloadStore, FakeDownload } from "../download-store";

export const STATES = [
	"Allocating",
	"Checking",
	"Downloading",
	"Seeding",
	"Paused",
	"Error",
	"Queued",
	"Moving",
];

function formatState(store: DownloadStore, { state, isSeeding }: FakeDownload): string {
	if (state === "failed") return "Error";
	if (state === "paused" || store.pausedClients.has("deluge")) return "Paused";
	if (state === "completed") return isSeeding ? "Seeding" : "Paused";
	return state === "queued" ? "Queued" : "Downloading";
}

export function formatTorrents(store: DownloadStore) {
	let queueIndex = 0;
	return store.list("deluge").map((download) => {
		const { state, sizeBytes, downloadedBytes } = download;
		const swarm = getSwarm(download);
		const files = listFiles(download);
		return {
			hash: download.id,
			name: download.name,
			state: formatState(store, download),
			progress: state === "failed" ? 100 : (downloadedBytes / sizeBytes) * 100,
			is_finished: state === "completed",
			is_auto_managed: !download.isForced,
			message: download.errorMessage ?? "OK",
			total_wanted: sizeBytes,
			total_done: downloadedBytes,
			download_payload_rate: store.getCurrentSpeed(download),
			upload_payload_rate: store.getCurrentUploadSpeed(download),
			label: download.category,
			queue: state === "completed" ? -1 : queueIndex++,
			time_added: toUnixSeconds(download.addedAt),
			completed_time: toUnixSeconds(download.completedAt),
			download_location: DOWNLOAD_DIRECTORY,
			total_uploaded: swarm.uploadedBytes,
			ratio: downloadedBytes > 0 ? swarm.ratio : -1,
			num_seeds: swarm.seederCount,
			num_peers: swarm.leecherCount,
			total_seeds: 148,
			files: files.map((file, index) => ({ index, path: file.path, size: file.sizeBytes })),
			file_progress: files.map((file) => file.downloadedBytes / file.sizeBytes),
			file_priorities: files.map((_, index) => download.filePriorities[index] ?? 4),
			trackers: listTrackerUrls(download).map((url, tier) => ({ url, tier })),
			tracker: state === "stalled" ? "" : listTrackerUrls(download)[0],
			tracker_status: state === "stalled" ? "Error: Connection timed out" : "Announce OK",
		};
	});
}
