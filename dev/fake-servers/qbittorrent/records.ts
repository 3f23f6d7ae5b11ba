import type {
	FileWire,
	MainDataWire,
	PeersWire,
	ServerStateWire,
	TorrentWire,
	TrackerWire,
} from "~/api/qbittorrent/wire-types";
import type { ShareLimit } from "~/models/queue/download-torrent";
import {
	getSwarm,
	getTrackerError,
	listFiles,
	listPeers,
	listTrackerUrls,
	toUnixSeconds,
} from "../download-records";
import type { DownloadStore, FakeDownload } from "../download-store";

type ListedTorrent = Omit<TorrentWire, "hash">;

function formatState(download: FakeDownload, pausedPrefix: string): string {
	const uploadingState = download.uploadSpeedBps > 0 ? "uploading" : "stalledUP";
	const seedingState = download.isForced ? "forcedUP" : uploadingState;
	const downloadingState = download.isForced ? "forcedDL" : "downloading";
	return {
		queued: "queuedDL",
		downloading: download.hasMetadata ? downloadingState : "metaDL",
		paused: `${pausedPrefix}DL`,
		stalled: "stalledDL",
		failed: download.problem === "missing_files" ? "missingFiles" : "error",
		completed: download.isSeeding ? seedingState : `${pausedPrefix}UP`,
	}[download.state];
}

function formatShareLimit(limit: ShareLimit, divisor: number): number {
	return typeof limit === "number" ? limit / divisor : { global: -2, unlimited: -1 }[limit];
}

export function parseShareLimit(value: unknown, factor: number): ShareLimit {
	const limit = Number(value);
	if (limit >= 0) return limit * factor;
	return limit === -1 ? "unlimited" : "global";
}

/** The torrents by hash, as `sync/maindata` of the version `release` describes them. */
export function formatTorrents(
	store: DownloadStore,
	release: number,
): Record<string, ListedTorrent> {
	let queuePosition = 0;
	const entries = store.list("qbittorrent").map((download) => {
		const swarm = getSwarm(download);
		const trackerUrls = listTrackerUrls(download);
		const fields: ListedTorrent = {
			name: download.name,
			state: formatState(download, release < 5 ? "paused" : "stopped"),
			progress: download.downloadedBytes / (download.sizeBytes || 1),
			size: download.hasMetadata ? download.sizeBytes : 0,
			completed: download.downloadedBytes,
			dlspeed: store.getCurrentSpeed(download),
			upspeed: store.getCurrentUploadSpeed(download),
			priority: download.state === "completed" ? 0 : ++queuePosition,
			category: download.category,
			tags: download.tags.join(", "),
			added_on: toUnixSeconds(download.addedAt),
			completion_on: toUnixSeconds(download.completedAt) || (release < 5 ? 0 : -1),
			ratio: swarm.ratio,
			uploaded: swarm.uploadedBytes,
			seeding_time: download.seedTimeSeconds,
			num_seeds: swarm.seederCount,
			num_leechs: swarm.leecherCount,
			save_path: download.directory,
			download_path: "",
			content_path: download.hasMetadata ? store.getContentPath(download) : "",
			magnet_uri: `magnet:?xt=urn:btih:${download.id}${trackerUrls.map((url) => `&tr=${encodeURIComponent(url)}`).join("")}`,
			tracker: trackerUrls[0] ?? "",
			force_start: download.isForced,
			seq_dl: download.isSequential,
			dl_limit: download.downloadLimitBps ?? 0,
			up_limit: download.uploadLimitBps ?? 0,
			ratio_limit: formatShareLimit(download.ratioLimit, 1),
			seeding_time_limit: formatShareLimit(download.seedTimeLimitSeconds, 60),
			inactive_seeding_time_limit: -2,
			...(release >= 5 && { private: download.hasMetadata ? download.isPrivate : null }),
			...(release >= 5.2 && {
				share_limit_action: "Default",
				has_tracker_error: download.trackerStatus === "unregistered",
				has_other_announce_error:
					download.trackerStatus !== "unregistered" && getTrackerError(download) !== null,
			}),
			...(release >= 5.3 && { share_limits_mode: "Default", min_seed_count_limit: -2 }),
		};
		return [download.id, fields];
	});
	return Object.fromEntries(entries);
}

export function formatFiles(download: FakeDownload): FileWire[] {
	return listFiles(download).map((file, index) => ({
		index,
		name: file.path,
		size: file.sizeBytes,
		progress: file.downloadedBytes / file.sizeBytes,
		priority: download.filePriorities[index] ?? 1,
	}));
}

export function formatTrackers(download: FakeDownload): TrackerWire[] {
	const error = getTrackerError(download);
	return [
		{
			url: "** [DHT] **",
			status: 0,
			msg: download.isPrivate ? "This torrent is private" : "",
			num_seeds: 0,
		},
		...listTrackerUrls(download).map((url, tier) => ({
			url,
			status: error ? 4 : 2,
			msg: error ?? "",
			num_seeds: error ? -1 : 212 - tier * 140,
		})),
	];
}

export function formatPeers(download: FakeDownload): PeersWire {
	const peers: PeersWire["peers"] = {};
	for (const { ip, port, clientName, progress, speedBps, uploadSpeedBps } of listPeers(download)) {
		peers[`${ip}:${port}`] = {
			client: clientName,
			progress,
			dl_speed: speedBps,
			up_speed: uploadSpeedBps,
		};
	}
	return { peers };
}

export type Snapshot = {
	rid: number;
	torrents: Record<string, ListedTorrent>;
	server_state: ServerStateWire;
};

function diffFields<Fields extends object>(
	previous: Fields | undefined,
	current: Fields,
): Partial<Fields> | undefined {
	const changes = Object.entries(current).filter(
		([key, value]) => previous?.[key as keyof Fields] !== value,
	);
	return changes.length > 0 ? (Object.fromEntries(changes) as Partial<Fields>) : undefined;
}

export function diffSnapshots(previous: Snapshot, current: Snapshot): MainDataWire {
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
