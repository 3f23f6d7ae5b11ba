import type { Download, DownloadList } from "~/models/queue/download";
import { TRANSFER_DEFAULTS } from "~/models/queue/download";
import type { FullReadSchedule } from "../downloads/full-read-schedule";
import { type JsonObject, readArray, readObjects } from "../http/decode";
import { ServiceError } from "../http/service-error";
import { LIST_FIELDS, mapTorrent } from "./mappers";
import type { TransmissionRpc } from "./rpc";
import { requestFreeSpace, requestSpeedSettings } from "./session";

/** "recently-active" covers 60 s. The rest of that is a margin for the request's own duration. */
const MAX_POLL_GAP_MS = 45_000;

/** Returns a reader that requests only recently active torrents between full reads. */
export function createActiveReader(
	instanceId: string,
	rpc: TransmissionRpc,
	schedule: FullReadSchedule,
): () => Promise<DownloadList> {
	/** Keyed by numeric id, which is valid only within the session `syncedSessionId`. */
	const downloadsById = new Map<unknown, Download>();
	let syncedSessionId: string | null = null;
	let polledAt = 0;
	let freeBytes: number | null = null;

	async function requestTorrents(selection: { ids?: "recently-active" }) {
		const result = await rpc.call("torrent-get", { ...selection, fields: LIST_FIELDS });
		if (!Array.isArray(result.torrents)) throw new ServiceError("invalid_response");
		return { torrents: readObjects(result.torrents), removedIds: readArray(result.removed) };
	}

	function storeTorrents(torrents: JsonObject[]): void {
		for (const torrent of torrents) {
			downloadsById.set(torrent.id ?? torrent.hashString, mapTorrent(instanceId, torrent));
		}
	}

	async function readAll(): Promise<void> {
		const [{ torrents }, space] = await Promise.all([requestTorrents({}), requestFreeSpace(rpc)]);
		downloadsById.clear();
		storeTorrents(torrents);
		syncedSessionId = rpc.sessionId;
		freeBytes = space.freeBytes;
	}

	async function updateTorrents(): Promise<void> {
		const startedAt = Date.now();
		const needsFullRead = schedule.isDue() || startedAt - polledAt > MAX_POLL_GAP_MS;
		const changes = needsFullRead ? null : await requestTorrents({ ids: "recently-active" });
		if (changes && rpc.sessionId === syncedSessionId) {
			for (const id of changes.removedIds) downloadsById.delete(id);
			storeTorrents(changes.torrents);
		} else {
			await schedule.runFullRead(readAll);
		}
		polledAt = startedAt;
	}

	return async () => {
		// This small call comes first, so that rejected credentials are sent once.
		const { isAlternativeSpeedOn, speedLimitBps } = await requestSpeedSettings(rpc);
		await updateTorrents();
		const downloads = [...downloadsById.values()];
		const transfer = {
			...TRANSFER_DEFAULTS,
			pauseScope: null,
			speedBps: downloads.reduce((sum, download) => sum + download.speedBps, 0),
			uploadSpeedBps: downloads.reduce((sum, download) => sum + download.uploadSpeedBps, 0),
			isPaused: null,
			speedLimitBps,
			isAlternativeSpeedOn,
			freeBytes,
		};
		return { downloads, transfer };
	};
}
