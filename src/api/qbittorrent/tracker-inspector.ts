import { type ClockReading, getElapsedMs, readClock } from "~/models/clock";
import { MINUTE_MS } from "~/models/duration";
import { readHost } from "../downloads/fields";
import { readNumber, type Unverified } from "../http/decode";
import { parseObjects } from "../http/response";
import type { QbittorrentApi } from "./api";
import { isRunning, mapTrackers, readAnnounceUrl, type TorrentRecord } from "./mappers";
import type { TrackerWire } from "./wire-types";

const MAX_REQUESTS_PER_POLL = 10;
const FIRST_INTERVAL_MS = 1_000;
const MAX_INTERVAL_MS = 30 * MINUTE_MS;

type Inspection = { time: ClockReading; intervalMs: number };

function hasNoWorkingTracker(torrent: TorrentRecord): boolean {
	const hasError = torrent.has_tracker_error === true || torrent.has_other_announce_error === true;
	return (
		isRunning(torrent) &&
		(hasError || !torrent.tracker) &&
		Boolean(torrent.magnet_uri) &&
		readAnnounceUrl(torrent) !== null
	);
}

/**
 * Adds what the list lacks from `torrents/trackers`, which takes one request for each torrent: why no
 * tracker works, and before version 5 the private flag. A healthy list needs no request.
 */
export class TrackerInspector {
	private readonly inspections = new Map<string, Inspection>();
	/** Torrents with one announce URL have the same flag, so one of them is requested. */
	private readonly privateFlagsByUrl = new Map<string, boolean | null>();

	constructor(
		private readonly api: QbittorrentApi,
		private readonly torrents: Map<string, TorrentRecord>,
	) {}

	/** Inspects `hashes` at the next `update`, because an announce changes their state. */
	reset(hashes: string[]): void {
		for (const hash of hashes) this.inspections.delete(hash);
	}

	async update(): Promise<void> {
		const now = readClock();
		const dueHashes: string[] = [];
		const hashesByUnknownUrl = new Map<string, string>();
		for (const [hash, torrent] of this.torrents) {
			const inspection = this.inspections.get(hash);
			if (hasNoWorkingTracker(torrent)) {
				if (!inspection || getElapsedMs(inspection.time, now) >= inspection.intervalMs)
					dueHashes.push(hash);
			} else if (inspection && isRunning(torrent)) {
				this.inspections.delete(hash);
				this.torrents.set(hash, { ...torrent, trackers: undefined });
			}
			const url = this.getUrlOfUnflagged(torrent);
			if (url !== null && !this.privateFlagsByUrl.has(url)) hashesByUnknownUrl.set(url, hash);
		}
		const hashes = [...new Set([...hashesByUnknownUrl.values(), ...dueHashes])];
		await Promise.all(hashes.slice(0, MAX_REQUESTS_PER_POLL).map((hash) => this.inspect(hash)));
		this.applyPrivateFlags();
	}

	/** Null when the torrent has its private flag, or no metadata and therefore no flag yet. */
	private getUrlOfUnflagged(torrent: TorrentRecord): string | null {
		if (torrent.private !== undefined || readNumber(torrent.size) <= 0) return null;
		return readAnnounceUrl(torrent);
	}

	private applyPrivateFlags(): void {
		for (const [hash, torrent] of this.torrents) {
			const url = this.getUrlOfUnflagged(torrent);
			const isPrivate = url === null ? undefined : this.privateFlagsByUrl.get(url);
			if (isPrivate !== undefined) this.torrents.set(hash, { ...torrent, private: isPrivate });
		}
	}

	/** A failed request leaves the tracker state unknown, and does not fail the list. */
	private async inspect(hash: string): Promise<void> {
		const rows = await this.api
			.get("torrents/trackers", { hash })
			.then(parseObjects<TrackerWire>)
			.catch((): Unverified<TrackerWire>[] => []);
		const torrent = this.torrents.get(hash);
		if (!torrent) return;

		const url = this.getUrlOfUnflagged(torrent);
		const discoveryRow = rows.find((row) => readHost(row.url) === null);
		if (url !== null)
			this.privateFlagsByUrl.set(url, discoveryRow ? Boolean(discoveryRow.msg) : null);
		if (!hasNoWorkingTracker(torrent)) return;

		const trackers = mapTrackers(rows);
		const isPending = trackers.every(({ status }) => status === "waiting");
		const previousIntervalMs = this.inspections.get(hash)?.intervalMs;
		const pendingIntervalMs = Math.min(
			previousIntervalMs ? previousIntervalMs * 2 : FIRST_INTERVAL_MS,
			MAX_INTERVAL_MS,
		);
		this.inspections.set(hash, {
			time: readClock(),
			intervalMs: isPending ? pendingIntervalMs : MAX_INTERVAL_MS,
		});
		if (trackers.length > 0) this.torrents.set(hash, { ...torrent, trackers });
	}
}
