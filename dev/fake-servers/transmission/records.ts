import type { TorrentWire } from "~/api/transmission/wire-types";
import {
	getSwarm,
	getTrackerError,
	listFiles,
	listPeers,
	listTrackerUrls,
	toUnixSeconds,
} from "../download-records";
import type { DownloadStore, FakeDownload } from "../download-store";

const PRIORITIES = { very_low: -1, low: -1, normal: 0, high: 1, very_high: 1 };

const MISSING_FILES_MESSAGE =
	'No data found! Ensure your drives are connected or use "Set Location".';

/** Transmission's priorities are -1, 0 and 1. This value marks a file that is not wanted. */
export const UNWANTED_PRIORITY = -2;

/** Only a tracker's own refusal is an error of the torrent. An unreachable tracker is not. */
function formatError(download: FakeDownload): Pick<TorrentWire, "error" | "errorString"> {
	if (download.problem === "missing_files") return { error: 3, errorString: MISSING_FILES_MESSAGE };
	if (download.state === "failed") return { error: 3, errorString: download.errorMessage ?? "" };
	if (download.trackerStatus !== "unregistered") return { error: 0, errorString: "" };
	return { error: 2, errorString: getTrackerError(download) ?? "" };
}

export function formatTorrent(
	store: DownloadStore,
	download: FakeDownload,
	{ announcedAt, ...position }: { id: number; queuePosition: number; announcedAt: number },
	release: number,
): TorrentWire {
	const { state, downloadedBytes, ratioLimit } = download;
	const sizeBytes = download.hasMetadata ? download.sizeBytes : 0;
	const trackerError = getTrackerError(download);
	const swarm = getSwarm(download);
	const files = listFiles(download);
	const seedingStatus = download.isSeeding ? 6 : 0;
	const statuses = { paused: 0, failed: 0, queued: 3, downloading: 4, stalled: 4 };
	return {
		...position,
		hashString: download.id,
		name: download.name,
		status: state === "completed" ? seedingStatus : statuses[state],
		...formatError(download),
		isPrivate: download.isPrivate,
		isStalled: state === "stalled",
		percentDone: downloadedBytes / (sizeBytes || 1),
		metadataPercentComplete: Number(download.hasMetadata),
		sizeWhenDone: sizeBytes,
		leftUntilDone: sizeBytes - downloadedBytes,
		rateDownload: store.getCurrentSpeed(download),
		rateUpload: store.getCurrentUploadSpeed(download),
		labels: [download.category, ...download.tags].filter(Boolean),
		bandwidthPriority: PRIORITIES[download.priority],
		addedDate: toUnixSeconds(download.addedAt),
		doneDate: toUnixSeconds(download.completedAt),
		downloadDir: download.directory,
		secondsSeeding: download.seedTimeSeconds,
		seedRatioMode: typeof ratioLimit === "number" ? 1 : { global: 0, unlimited: 2 }[ratioLimit],
		seedRatioLimit: typeof ratioLimit === "number" ? ratioLimit : 2,
		downloadLimit: (download.downloadLimitBps ?? 100_000) / 1000,
		downloadLimited: download.downloadLimitBps !== null,
		uploadLimit: (download.uploadLimitBps ?? 100_000) / 1000,
		uploadLimited: download.uploadLimitBps !== null,
		...(release >= 4.1 && { sequential_download: download.isSequential }),
		peers: listPeers(download).map(
			({ ip, port, clientName, progress, speedBps, uploadSpeedBps }) => ({
				address: ip,
				port,
				clientName,
				progress,
				rateToClient: speedBps,
				rateToPeer: uploadSpeedBps,
			}),
		),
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
			announceState: 1,
			hasAnnounced: true,
			lastAnnounceStartTime: toUnixSeconds(announcedAt),
			lastAnnounceSucceeded: trackerError === null,
			lastAnnounceResult: trackerError ?? "Success",
			seederCount: trackerError ? -1 : 96 - tier * 55,
		})),
	};
}
