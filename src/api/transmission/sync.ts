import { type ClockReading, getElapsedMs, readClock } from "~/models/clock";
import type { Download, DownloadList } from "~/models/queue/download";
import { FullReadSchedule } from "../downloads/full-read-schedule";
import { toHashes } from "../downloads/ids";
import { memoizeByRecord } from "../downloads/list-poller";
import { readArray, readObjects, readString } from "../http/decode";
import { ServiceError } from "../http/service-error";
import {
	isRunning,
	LIST_FIELDS,
	mapTorrent,
	mapTrackers,
	POLL_FIELDS,
	type TorrentRecord,
} from "./mappers";
import type { TransmissionRpc } from "./rpc";
import { requestFreeSpace, requestSpeedSettings } from "./session";
import type { TorrentListWire, TorrentWire } from "./wire-types";

/** "recently-active" covers 60 s. The remaining 15 s allow for the duration of the request. */
const MAX_POLL_GAP_MS = 45_000;
/** A label change, a stall or a failed announce does not make a torrent "recently active". */
const FULL_READ_INTERVAL_MS = 300_000;

type ActiveReader = {
	/** Requests only recently active torrents between full reads. */
	readList(): Promise<DownloadList>;
	/** Makes the next `readList` request `ids`, even if they are not recently active. */
	markOutdated(ids: string[]): void;
	/** Requests `ids`, and marks them as outdated. */
	readDownloads(ids: string[]): Promise<Download[]>;
};

/** Whether the `trackerStats` in `previous` may be outdated, given the polled fields in `current`. */
function hasOutdatedTrackers(previous: TorrentRecord | undefined, current: TorrentRecord): boolean {
	if (!previous || previous.error !== current.error || previous.status !== current.status)
		return true;
	const trackers = mapTrackers(previous);
	return (
		isRunning(current) &&
		trackers.length > 0 &&
		trackers.every(({ status }) => status === "waiting")
	);
}

export function createActiveReader(instanceId: string, rpc: TransmissionRpc): ActiveReader {
	const schedule = new FullReadSchedule(FULL_READ_INTERVAL_MS);
	const toDownload = memoizeByRecord((torrent: TorrentRecord) => mapTorrent(instanceId, torrent));
	/** Keyed by numeric id, which is valid only within the session `syncedSessionId`. */
	const torrentsById = new Map<unknown, TorrentRecord>();
	const outdatedHashes = new Set<string>();
	let syncedSessionId: string | null = null;
	let lastPoll: ClockReading | null = null;
	let freeBytes: number | null = null;

	async function requestTorrents(parameters: { ids?: "recently-active"; fields: string[] }) {
		const result = await rpc.call<TorrentListWire>("torrent-get", parameters);
		if (!Array.isArray(result.torrents)) throw new ServiceError("invalid_response");
		return {
			torrents: readObjects<TorrentWire>(result.torrents),
			removedIds: readArray(result.removed),
		};
	}

	function storeTorrents(torrents: TorrentRecord[]): void {
		for (const torrent of torrents) {
			const id = torrent.id ?? torrent.hashString;
			torrentsById.set(id, { ...torrentsById.get(id), ...torrent });
		}
	}

	async function readAll(): Promise<void> {
		const [{ torrents }, space] = await Promise.all([
			requestTorrents({ fields: LIST_FIELDS }),
			requestFreeSpace(rpc),
		]);
		torrentsById.clear();
		storeTorrents(torrents);
		syncedSessionId = rpc.sessionId;
		freeBytes = space.freeBytes;
	}

	/** Returns false when the daemon has a new session, in which the numeric ids can differ. */
	async function readChanges(): Promise<boolean> {
		const { torrents, removedIds } = await requestTorrents({
			ids: "recently-active",
			fields: POLL_FIELDS,
		});
		if (rpc.sessionId !== syncedSessionId) return false;
		for (const torrent of torrents) {
			if (hasOutdatedTrackers(torrentsById.get(torrent.id), torrent))
				outdatedHashes.add(readString(torrent.hashString));
		}
		for (const id of removedIds) torrentsById.delete(id);
		storeTorrents(torrents);

		const hashes = [...outdatedHashes];
		outdatedHashes.clear();
		if (hashes.length > 0) storeTorrents(await rpc.getTorrents(hashes, LIST_FIELDS));
		return rpc.sessionId === syncedSessionId;
	}

	async function updateTorrents(): Promise<void> {
		const start = readClock();
		const isWithinWindow = lastPoll !== null && getElapsedMs(lastPoll, start) <= MAX_POLL_GAP_MS;
		// A poll that fails halfway has lost changes, so the next one is a full read.
		lastPoll = null;
		const isCurrent = isWithinWindow && !schedule.isDue() && (await readChanges());
		if (!isCurrent) await schedule.runFullRead(readAll);
		lastPoll = start;
	}

	function markOutdated(ids: string[]): void {
		for (const hash of toHashes(ids)) outdatedHashes.add(hash);
	}

	return {
		markOutdated,

		async readList() {
			// This call precedes the concurrent ones in `readAll`, so that rejected credentials are sent once.
			const { isAlternativeSpeedOn, speedLimitBps, uploadLimitBps } =
				await requestSpeedSettings(rpc);
			await updateTorrents();
			const downloads = [...torrentsById.values()].map(toDownload);
			const transfer = {
				speedBps: downloads.reduce((sum, download) => sum + download.speedBps, 0),
				uploadSpeedBps: downloads.reduce((sum, download) => sum + download.uploadSpeedBps, 0),
				isPaused: null,
				pauseScope: null,
				resumesAt: null,
				speedLimitBps,
				uploadLimitBps,
				isAlternativeSpeedOn,
				freeBytes,
			};
			return { downloads, transfer };
		},

		async readDownloads(ids) {
			markOutdated(ids);
			return (await rpc.getTorrents(ids, POLL_FIELDS)).map((torrent) =>
				mapTorrent(instanceId, torrent),
			);
		},
	};
}
