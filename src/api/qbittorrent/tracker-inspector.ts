import { type ClockReading, getElapsedMs, readClock } from "~/models/clock";
import { MINUTE_MS } from "~/models/duration";
import { readHost } from "../downloads/fields";
import { readNumber, readObjects, readString, type Unverified } from "../http/decode";
import { parseObjects } from "../http/response";
import type { QbittorrentApi } from "./api";
import { isRunning, mapTrackers, readAnnounceUrl, type TorrentRecord } from "./mappers";
import type { TorrentWire, TrackerWire } from "./wire-types";

type TrackerRows = Unverified<TrackerWire>[];

type Inspection = { time: ClockReading; intervalMs: number };

/** From 5.1 one request returns the trackers of many torrents. */
const BATCH_LIMITS = { torrentsPerPoll: 500, intervalMs: 5 * MINUTE_MS };
const SINGLE_LIMITS = { torrentsPerPoll: 10, intervalMs: 30 * MINUTE_MS };
/** The interval doubles from this value while a torrent waits for its first announce. */
const FIRST_PENDING_INTERVAL_MS = 1_000;

/** From 5.2 the list has error flags. Before, `tracker` can name a tracker that has failed since. */
function mayHaveFailed(torrent: TorrentRecord): boolean {
	if (!torrent.magnet_uri || readAnnounceUrl(torrent) === null) return false;
	if (torrent.has_tracker_error === undefined) return true;
	return torrent.has_tracker_error === true || torrent.has_other_announce_error === true;
}

/** Null when the torrent has its private flag, or no metadata and therefore no flag yet. */
function getUrlOfUnflagged(torrent: TorrentRecord): string | null {
	if (torrent.private !== undefined || readNumber(torrent.size) <= 0) return null;
	return readAnnounceUrl(torrent);
}

/** Adds to `torrents` what `sync/maindata` lacks: the state of the trackers, and on 4.x the private flag. */
export class TrackerInspector {
	private readonly inspections = new Map<string, Inspection>();
	/** Torrents with one announce URL have the same flag, so one of them is requested. */
	private readonly privateFlagsByUrl = new Map<string, boolean | null>();
	private limits = BATCH_LIMITS;

	constructor(
		private readonly api: QbittorrentApi,
		private readonly torrents: Map<string, TorrentRecord>,
	) {}

	/** Inspects `hashes` again shortly, after the announce that a command has started. */
	expectAnnounce(hashes: string[]): void {
		for (const hash of hashes)
			this.inspections.set(hash, { time: readClock(), intervalMs: FIRST_PENDING_INTERVAL_MS });
	}

	/** A failed request leaves the previous state until the next interval, and does not fail the list. */
	async update(): Promise<void> {
		const hashes = this.listDueHashes();
		const rowsByHash = hashes.length > 0 ? await this.requestTrackers(hashes) : [];
		for (const [hash, rows] of rowsByHash) this.storeTrackers(hash, rows);
		for (const [hash, torrent] of this.torrents) {
			const url = getUrlOfUnflagged(torrent);
			const isPrivate = url === null ? undefined : this.privateFlagsByUrl.get(url);
			if (isPrivate !== undefined) this.torrents.set(hash, { ...torrent, private: isPrivate });
			else if (torrent.trackers && !mayHaveFailed(torrent)) this.forgetTrackers(hash, torrent);
		}
	}

	private forgetTrackers(hash: string, torrent: TorrentRecord): void {
		this.inspections.delete(hash);
		this.torrents.set(hash, { ...torrent, trackers: undefined });
	}

	/** Unknown private flags come first, then the torrents for which the list names no tracker. */
	private listDueHashes(): string[] {
		const now = readClock();
		const hashesByUnknownUrl = new Map<string, string>();
		const hashesWithoutTracker: string[] = [];
		const otherHashes: string[] = [];
		for (const [hash, torrent] of this.torrents) {
			const url = getUrlOfUnflagged(torrent);
			if (url !== null && !this.privateFlagsByUrl.has(url)) hashesByUnknownUrl.set(url, hash);
			const inspection = this.inspections.get(hash);
			if (inspection && getElapsedMs(inspection.time, now) < inspection.intervalMs) continue;
			if (isRunning(torrent) && mayHaveFailed(torrent))
				(torrent.tracker ? otherHashes : hashesWithoutTracker).push(hash);
		}
		// An unknown private flag means version 4, which has no batch request.
		if (hashesByUnknownUrl.size > 0) this.limits = SINGLE_LIMITS;
		return [...new Set([...hashesByUnknownUrl.values(), ...hashesWithoutTracker, ...otherHashes])];
	}

	private async requestTrackers(dueHashes: string[]): Promise<[hash: string, rows: TrackerRows][]> {
		const hashes = dueHashes.slice(0, this.limits.torrentsPerPoll);
		if (this.limits === SINGLE_LIMITS) {
			const requestRows = (hash: string) =>
				this.api
					.get("torrents/trackers", { hash })
					.then(parseObjects<TrackerWire>)
					.catch(() => []);
			return Promise.all(hashes.map(async (hash) => [hash, await requestRows(hash)]));
		}
		const torrents = await this.api
			.post("torrents/info", { hashes: hashes.join("|"), includeTrackers: true })
			.then(parseObjects<TorrentWire>)
			.catch(() => []);
		if (torrents.some(({ trackers }) => trackers === undefined)) {
			this.limits = SINGLE_LIMITS;
			return this.requestTrackers(dueHashes);
		}
		const rowsByHash = new Map(
			torrents.map(({ hash, trackers }) => [readString(hash), readObjects<TrackerWire>(trackers)]),
		);
		return hashes.map((hash) => [hash, rowsByHash.get(hash) ?? []]);
	}

	private storeTrackers(hash: string, rows: TrackerRows): void {
		const torrent = this.torrents.get(hash);
		if (!torrent) return;
		const url = getUrlOfUnflagged(torrent);
		const discoveryRow = rows.find((row) => readHost(row.url) === null);
		if (url !== null)
			this.privateFlagsByUrl.set(url, discoveryRow ? Boolean(discoveryRow.msg) : null);

		const trackers = mapTrackers(rows);
		const isPending = trackers.every(({ status }) => status === "waiting");
		const previousIntervalMs = this.inspections.get(hash)?.intervalMs;
		const pendingIntervalMs = previousIntervalMs
			? previousIntervalMs * 2
			: FIRST_PENDING_INTERVAL_MS;
		const intervalMs = isPending
			? Math.min(pendingIntervalMs, this.limits.intervalMs)
			: this.limits.intervalMs;
		this.inspections.set(hash, { time: readClock(), intervalMs });
		if (trackers.length > 0) this.torrents.set(hash, { ...torrent, trackers });
	}
}
