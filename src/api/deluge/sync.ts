import type { Download, DownloadList, TransferState } from "~/models/queue/download";
import { KIBIBYTE, readNonNegative, readSpeedLimit } from "../downloads/fields";
import type { FullReadSchedule } from "../downloads/full-read-schedule";
import { toHashes } from "../downloads/ids";
import { memoizeByRecord } from "../downloads/list-poller";
import { readArray, readNumber, readObject, readString, type Unverified } from "../http/decode";
import { LIST_KEYS, mapTorrent, POLL_KEYS, type TorrentRecord } from "./mappers";
import { type DelugeRpc, readTorrents } from "./rpc";
import type { FiltersWire, OverviewWire, StatsWire } from "./wire-types";

/** Selects the torrents that are sending or receiving data. */
const ACTIVE_FILTER = { state: "Active" };
const PSEUDO_STATES = new Set<unknown>(["All", "Active"]);
const IDLE_STATES = new Set<unknown>(["Seeding", "Paused", "Queued", "Error"]);

type ActiveReader = {
	/** Requests only active and unfinished torrents between full reads. */
	readList(): Promise<DownloadList>;
	/** Requests `ids`, and makes the next `readList` request them too. */
	readDownloads(ids: string[]): Promise<Download[]>;
};

/** Whether the fields of `torrent` can change while the number of torrents in each state stays the same. */
function canChange(torrent: TorrentRecord): boolean {
	const isUploading = readNumber(torrent.upload_payload_rate) > 0;
	const awaitsAnnounce =
		torrent.state === "Seeding" &&
		readArray(torrent.trackers).length > 0 &&
		/^(Announce Sent)?$/.test(readString(torrent.tracker_status));
	return isUploading || awaitsAnnounce || !IDLE_STATES.has(torrent.state);
}

function mapTransfer(stats: Unverified<StatsWire>, isPaused: boolean): TransferState {
	return {
		speedBps: isPaused ? 0 : Math.round(readNumber(stats.download_rate)),
		uploadSpeedBps: isPaused ? 0 : Math.round(readNumber(stats.upload_rate)),
		isPaused,
		pauseScope: "all_transfers",
		resumesAt: null,
		speedLimitBps: readSpeedLimit(stats.max_download, KIBIBYTE),
		uploadLimitBps: readSpeedLimit(stats.max_upload, KIBIBYTE),
		isAlternativeSpeedOn: null,
		freeBytes: readNonNegative(stats.free_space),
	};
}

/** Deluge's own diff mode is unusable, because all users of the web process share its baseline. */
export function createActiveReader(
	instanceId: string,
	rpc: DelugeRpc,
	schedule: FullReadSchedule,
): ActiveReader {
	const torrents = new Map<unknown, TorrentRecord>();
	const outdatedHashes = new Set<string>();
	const toDownload = memoizeByRecord((torrent: TorrentRecord) => mapTorrent(instanceId, torrent));

	async function requestOverview(): Promise<Unverified<OverviewWire>> {
		const requestUpdate = async () =>
			readObject<OverviewWire>(await rpc.call("web.update_ui", [POLL_KEYS, ACTIVE_FILTER]));
		const overview = await requestUpdate();
		if (overview.connected === true) return overview;
		await rpc.connectDaemon();
		return requestUpdate();
	}

	function storeTorrents(records: TorrentRecord[]): void {
		for (const record of records)
			torrents.set(record.hash, { ...torrents.get(record.hash), ...record });
	}

	/** A count that differs from the local one means that an idle torrent was added, removed or changed. */
	function matchesStateCounts(stateCounts: unknown): boolean {
		const localCounts = new Map<unknown, number>();
		for (const { state } of torrents.values()) {
			localCounts.set(state, (localCounts.get(state) ?? 0) + 1);
		}
		return readArray(stateCounts)
			.map(readArray)
			.every(
				([state, count]) => PSEUDO_STATES.has(state) || count === (localCounts.get(state) ?? 0),
			);
	}

	/** Returns false when only a full read can bring the list up to date. */
	async function applyChanges(overview: Unverified<OverviewWire>): Promise<boolean> {
		const active = readTorrents(overview.torrents);
		const activeHashes = new Set(active.map(({ hash }) => hash));
		const hashes = [...torrents.values()]
			.filter((torrent) => !activeHashes.has(torrent.hash))
			.filter((torrent) => canChange(torrent) || outdatedHashes.has(readString(torrent.hash)))
			.map(({ hash }) => readString(hash));
		outdatedHashes.clear();
		const inactive = hashes.length > 0 ? await rpc.getTorrents({ id: hashes }, POLL_KEYS) : [];
		const changed = [...active, ...inactive];
		// A new, removed or reordered torrent shifts the queue positions of idle ones.
		const keepsQueueOrder =
			inactive.length === hashes.length &&
			changed.every(({ hash, queue }) => torrents.has(hash) && torrents.get(hash)?.queue === queue);
		if (!keepsQueueOrder) return false;
		storeTorrents(changed);
		return matchesStateCounts(readObject<FiltersWire>(overview.filters).state);
	}

	async function readAll(): Promise<void> {
		const all = await rpc.getTorrents({}, LIST_KEYS);
		torrents.clear();
		storeTorrents(all);
	}

	return {
		async readList() {
			const overview = await requestOverview();
			const isPaused = (await rpc.call("core.is_session_paused")) === true;
			const isCurrent = !schedule.isDue() && (await applyChanges(overview));
			if (!isCurrent) await schedule.runFullRead(readAll);
			return {
				downloads: [...torrents.values()].map(toDownload),
				transfer: mapTransfer(readObject(overview.stats), isPaused),
			};
		},

		async readDownloads(ids) {
			const hashes = toHashes(ids);
			for (const hash of hashes) outdatedHashes.add(hash);
			await rpc.ensureConnected();
			return (await rpc.getTorrents({ id: hashes }, POLL_KEYS)).map((torrent) =>
				mapTorrent(instanceId, torrent),
			);
		},
	};
}
