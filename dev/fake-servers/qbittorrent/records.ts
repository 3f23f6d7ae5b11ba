import {
	DOWNLOAD_DIRECTORY,
	getSwarm,
	listFiles,
	listTrackerUrls,
	toUnixSeconds,
} from "../download-records";
import type { DownloadStore, FakeDownload } from "../download-store";

export type Fields = Record<string, unknown>;

const UNKNOWN_ETA = 8_640_000;

function formatState(download: FakeDownload, pausedPrefix: string): string {
	const seedingState = download.uploadSpeedBps > 0 ? "uploading" : "stalledUP";
	return {
		queued: "queuedDL",
		downloading: download.isForced ? "forcedDL" : "downloading",
		paused: `${pausedPrefix}DL`,
		stalled: "stalledDL",
		failed: "error",
		completed: download.isSeeding ? seedingState : `${pausedPrefix}UP`,
	}[download.state];
}

/** The torrents by hash, as `sync/maindata` describes them. */
export function formatTorrents(store: DownloadStore, isVersion4: boolean): Record<string, Fields> {
	let queuePosition = 0;
	const entries = store.list("qbittorrent").map((download) => {
		const swarm = getSwarm(download);
		const speedBps = store.getCurrentSpeed(download);
		const remainingBytes = download.sizeBytes - download.downloadedBytes;
		const fields = {
			name: download.name,
			state: formatState(download, isVersion4 ? "paused" : "stopped"),
			progress: download.downloadedBytes / download.sizeBytes,
			size: download.sizeBytes,
			total_size: download.sizeBytes,
			completed: download.downloadedBytes,
			amount_left: remainingBytes,
			dlspeed: speedBps,
			upspeed: store.getCurrentUploadSpeed(download),
			eta: speedBps > 0 ? Math.round(remainingBytes / speedBps) : UNKNOWN_ETA,
			priority: download.state === "completed" ? 0 : ++queuePosition,
			category: download.category,
			tags: "",
			added_on: toUnixSeconds(download.addedAt),
			completion_on: toUnixSeconds(download.completedAt) || (isVersion4 ? 0 : -1),
			ratio: swarm.ratio,
			uploaded: swarm.uploadedBytes,
			num_seeds: swarm.seederCount,
			num_leechs: swarm.leecherCount,
			save_path: `${DOWNLOAD_DIRECTORY}/${download.category}`,
			tracker: listTrackerUrls(download)[0],
			force_start: download.isForced,
		};
		return [download.id, fields];
	});
	return Object.fromEntries(entries);
}

export function formatFiles(download: FakeDownload): Fields[] {
	return listFiles(download).map((file, index) => ({
		index,
		name: file.path,
		size: file.sizeBytes,
		progress: file.downloadedBytes / file.sizeBytes,
		priority: download.filePriorities[index] ?? 1,
	}));
}

export function formatTrackers(download: FakeDownload): Fields[] {
	const isStalled = download.state === "stalled";
	return [
		{ url: "** [DHT] **", tier: -1, status: 2, msg: "", num_seeds: 0 },
		...listTrackerUrls(download).map((url, tier) => ({
			url,
			tier,
			status: isStalled ? 4 : 2,
			msg: isStalled ? "Connection timed out" : "",
			num_seeds: isStalled ? -1 : 212 - tier * 140,
		})),
	];
}

export type Snapshot = { rid: number; torrents: Record<string, Fields>; server_state: Fields };

function diffFields(previous: Fields | undefined, current: Fields): Fields | undefined {
	const changes = Object.entries(current).filter(([key, value]) => previous?.[key] !== value);
	return changes.length > 0 ? Object.fromEntries(changes) : undefined;
}

export function diffSnapshots(previous: Snapshot, current: Snapshot): Fields {
	const changed = Object.entries(current.torrents)
		.map(([hash, fields]) => [hash, diffFields(previous.torrents[hash], fields)])
		.filter(([, changes]) => changes);
	const removed = Object.keys(previous.torrents).filter((hash) => !current.torrents[hash]);
	return {
		rid: current.rid,
		torrents: changed.length > 0 ? Object.fromEntries(changed) : undefined,
		torrents_removed: removed.length > 0 ? removed : undefined,
		server_state: diffFields(previous.server_state, current.server_state),
	};
}
