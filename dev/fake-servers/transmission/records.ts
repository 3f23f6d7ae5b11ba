import {
	DOWNLOAD_DIRECTORY,
	getSwarm,
	listFiles,
	listTrackerUrls,
	toUnixSeconds,
} from "../download-records";
import type { DownloadStore, FakeDownload } from "../download-store";

/** Transmission's priorities are -1, 0 and 1. This value marks a file that is not wanted. */
export const UNWANTED_PRIORITY = -2;

export function formatTorrent(
	store: DownloadStore,
	download: FakeDownload,
	position: { id: number; queuePosition: number },
): Record<string, unknown> {
	const { state, sizeBytes, downloadedBytes } = download;
	const swarm = getSwarm(download);
	const files = listFiles(download);
	const seedingStatus = download.isSeeding ? 6 : 0;
	const statuses = { paused: 0, failed: 0, queued: 3, downloading: 4, stalled: 4 };
	return {
		...position,
		hashString: download.id,
		name: download.name,
		status: state === "completed" ? seedingStatus : statuses[state],
		error: state === "failed" ? 3 : 0,
		errorString: download.errorMessage ?? "",
		isStalled: state === "stalled",
		percentDone: downloadedBytes / sizeBytes,
		metadataPercentComplete: 1,
		sizeWhenDone: sizeBytes,
		leftUntilDone: sizeBytes - downloadedBytes,
		rateDownload: store.getCurrentSpeed(download),
		rateUpload: store.getCurrentUploadSpeed(download),
		labels: download.category ? [download.category] : [],
		addedDate: toUnixSeconds(download.addedAt),
		doneDate: toUnixSeconds(download.completedAt),
		downloadDir: DOWNLOAD_DIRECTORY,
		uploadedEver: swarm.uploadedBytes,
		uploadRatio: downloadedBytes > 0 ? swarm.ratio : -1,
		peersSendingToUs: swarm.seederCount,
		peersGettingFromUs: swarm.leecherCount,
		files: files.map((file) => ({
			name: file.path,
			length: file.sizeBytes,
			bytesCompleted: file.downloadedBytes,
		})),
		fileStats: files.map((_, index) => {
			const priority = download.filePriorities[index] ?? 0;
			const wanted = priority !== UNWANTED_PRIORITY;
			return { wanted, priority: wanted ? priority : 0 };
		}),
		trackerStats: listTrackerUrls(download).map((announce, tier) => ({
			announce,
			tier,
			hasAnnounced: true,
			lastAnnounceSucceeded: state !== "stalled",
			lastAnnounceResult: state === "stalled" ? "Could not connect to tracker" : "Success",
			seederCount: state === "stalled" ? -1 : 96 - tier * 55,
		})),
	};
}
