import type { TorrentWire } from "~/api/deluge/wire-types";
import {
	getSwarm,
	getTrackerError,
	listFiles,
	listPeers,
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

function formatSpeedLimit(limitBps: number | null): number {
	return limitBps === null ? -1 : limitBps / 1024;
}

export function formatTorrents(store: DownloadStore): TorrentWire[] {
	let queueIndex = 0;
	return store.list("deluge").map((download) => {
		const { state, downloadedBytes, ratioLimit } = download;
		const sizeBytes = download.hasMetadata ? download.sizeBytes : 0;
		const trackerError = getTrackerError(download);
		const swarm = getSwarm(download);
		const files = listFiles(download);
		return {
			hash: download.id,
			name: download.name,
			state: formatState(store, download),
			private: download.isPrivate,
			is_finished: state === "completed",
			is_auto_managed: !download.isForced,
			message:
				download.problem === "missing_files"
					? "Missing or invalid torrent data!"
					: (download.errorMessage ?? "OK"),
			total_wanted: sizeBytes,
			total_done: downloadedBytes,
			download_payload_rate: store.getCurrentSpeed(download),
			upload_payload_rate: store.getCurrentUploadSpeed(download),
			label: download.category,
			queue: state === "completed" ? -1 : queueIndex++,
			time_added: toUnixSeconds(download.addedAt),
			completed_time: toUnixSeconds(download.completedAt),
			download_location: download.directory,
			seeding_time: download.seedTimeSeconds,
			stop_at_ratio: typeof ratioLimit === "number",
			stop_ratio: typeof ratioLimit === "number" ? ratioLimit : 2,
			remove_at_ratio: store.shareLimitActions.get("deluge") === "remove",
			max_download_speed: formatSpeedLimit(download.downloadLimitBps),
			max_upload_speed: formatSpeedLimit(download.uploadLimitBps),
			sequential_download: download.isSequential,
			peers: listPeers(download).map(
				({ ip, port, clientName, progress, speedBps, uploadSpeedBps }) => ({
					ip: `${ip}:${port}`,
					client: clientName,
					progress,
					down_speed: speedBps,
					up_speed: uploadSpeedBps,
				}),
			),
			total_uploaded: swarm.uploadedBytes,
			ratio: downloadedBytes > 0 ? swarm.ratio : -1,
			num_seeds: swarm.seederCount,
			num_peers: swarm.leecherCount,
			total_seeds: 148,
			files: files.map((file, index) => ({ index, path: file.path, size: file.sizeBytes })),
			file_progress: files.map((file) => file.downloadedBytes / file.sizeBytes),
			file_priorities: files.map((_, index) => download.filePriorities[index] ?? 4),
			trackers: listTrackerUrls(download).map((url, tier) => ({ url, tier })),
			tracker: trackerError ? "" : (listTrackerUrls(download)[0] ?? ""),
			tracker_status: trackerError ? `Error: ${trackerError}` : "Announce OK",
		};
	});
}
