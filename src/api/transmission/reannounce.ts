import { pollResult } from "../downloads/polling";
import { readNumber, readObjects, readString } from "../http/decode";
import { ServiceError } from "../http/service-error";
import { isRunning, type TorrentRecord } from "./mappers";
import type { TransmissionRpc } from "./rpc";
import type { TrackerStatWire } from "./wire-types";

const ANNOUNCE_QUEUED = 2;
/** Transmission starts queued announces every 500 ms. */
const ANNOUNCE_TIMEOUT_MS = 2_000;

const readTrackerStats = (torrent: TorrentRecord) =>
	readObjects<TrackerStatWire>(torrent.trackerStats);

function getLastStartTime(torrent: TorrentRecord): number {
	return Math.max(
		...readTrackerStats(torrent).map((tracker) => readNumber(tracker.lastAnnounceStartTime)),
	);
}

/** Transmission accepts a reannounce within a tracker's minimum interval, and ignores it. */
export async function reannounceTorrents(rpc: TransmissionRpc, ids: string[]): Promise<void> {
	const requestTorrents = async () =>
		(await rpc.getTorrents(ids, ["hashString", "status", "trackerStats"])).filter(
			(torrent) => isRunning(torrent) && readTrackerStats(torrent).length > 0,
		);
	const startTimes = new Map(
		(await requestTorrents()).map((torrent) => [
			readString(torrent.hashString),
			getLastStartTime(torrent),
		]),
	);
	if (startTimes.size === 0) throw new ServiceError("no_effect");
	await rpc.call("torrent-reannounce", { ids: [...startTimes.keys()] });

	const hasAnnounced = (torrent: TorrentRecord) =>
		getLastStartTime(torrent) !== startTimes.get(readString(torrent.hashString)) ||
		readTrackerStats(torrent).some(
			({ announceState }) => readNumber(announceState) >= ANNOUNCE_QUEUED,
		);
	const isConfirmed = await pollResult(
		async () => (await requestTorrents()).every(hasAnnounced),
		ANNOUNCE_TIMEOUT_MS,
	);
	if (!isConfirmed) throw new ServiceError("no_effect", { reason: "announce_too_soon" });
}
