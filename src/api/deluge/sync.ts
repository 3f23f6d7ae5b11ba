import type { DownloadList } from "~/models/queue/download";
import { TRANSFER_DEFAULTS } from "~/models/queue/download";
import { KIBIBYTE, readNonNegative } from "../downloads/fields";
import type { FullReadSchedule } from "../downloads/full-read-schedule";
import { memoizeByRecord } from "../downloads/list-poller";
import {
	isObject,
	type JsonObject,
	readArray,
	readNumber,
	readObject,
	readPositiveNumber,
} from "../http/decode";
import { ServiceError } from "../http/service-error";
import { LIST_KEYS, mapTorrent } from "./mappers";
import type { DelugeRpc } from "./rpc";

/** Selects the torrents that are sending or receiving data. */
const ACTIVE_FILTER = { state: "Active" };
const PSEUDO_STATES = new Set<unknown>(["All", "Active"]);
const IDLE_STATES = new Set<unknown>(["Seeding", "Paused", "Queued", "Error"]);

function canChange(torrent: JsonObject): boolean {
	const isUploading = readNumber(torrent.upload_payload_rate) > 0;
	return isUploading || !IDLE_STATES.has(torrent.state);
}

/**
 * Returns a reader that requests only active and unfinished torrents between full reads. Deluge's own
 * diff mode is unusable, because all users of the web process share its baseline.
 */
export function createActiveReader(
	instanceId: string,
	rpc: DelugeRpc,
	schedule: FullReadSchedule,
): () => Promise<DownloadList> {
	const torrents = new Map<string, JsonObject>();
	const toDownload = memoizeByRecord((torrent: JsonObject) => mapTorrent(instanceId, torrent));

	async function requestOverview(): Promise<JsonObject> {
		const requestUpdate = async () =>
			readObject(await rpc.call("web.update_ui", [LIST_KEYS, ACTIVE_FILTER]));
		const overview = await requestUpdate();
		if (overview.connected === true) return overview;
		await rpc.connectDaemon();
		return requestUpdate();
	}

	async function requestTorrents(filter: JsonObject): Promise<JsonObject> {
		const result = await rpc.call("core.get_torrents_status", [filter, LIST_KEYS]);
		if (!isObject(result)) throw new ServiceError("invalid_response");
		return result;
	}

	function storeTorrents(torrentsByHash: JsonObject): void {
		for (const [hash, torrent] of Object.entries(torrentsByHash)) {
			torrents.set(hash, { ...readObject(torrent), hash });
		}
	}

	/** A difference means that an idle torrent was added, removed or changed. */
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
	async function applyChanges(overview: JsonObject): Promise<boolean> {
		const active = readObject(overview.torrents);
		const hashes = [...torrents]
			.filter(([hash, torrent]) => !active[hash] && canChange(torrent))
			.map(([hash]) => hash);
		const inactive = hashes.length > 0 ? await requestTorrents({ id: hashes }) : {};
		const changed = { ...active, ...inactive };
		const keepsQueueOrder = [...hashes, ...Object.keys(active)].every(
			(hash) => readObject(changed[hash]).queue === torrents.get(hash)?.queue,
		);
		if (!keepsQueueOrder) return false;
		storeTorrents(changed);
		return matchesStateCounts(readObject(overview.filters).state);
	}

	async function readAll(): Promise<void> {
		const all = await requestTorrents({});
		torrents.clear();
		storeTorrents(all);
	}

	async function updateTorrents(overview: JsonObject): Promise<void> {
		const isCurrent = !schedule.isDue() && (await applyChanges(overview));
		if (!isCurrent) await schedule.runFullRead(readAll);
	}

	return async () => {
		const overview = await requestOverview();
		const isPaused = (await rpc.call("core.is_session_paused")) === true;
		await updateTorrents(overview);
		const stats = readObject(overview.stats);
		const limitKibibytes = readPositiveNumber(stats.max_download);
		const transfer = {
			...TRANSFER_DEFAULTS,
			pauseScope: "all_transfers" as const,
			speedBps: isPaused ? 0 : Math.round(readNumber(stats.download_rate)),
			uploadSpeedBps: isPaused ? 0 : Math.round(readNumber(stats.upload_rate)),
			isPaused,
			speedLimitBps: limitKibibytes && limitKibibytes * KIBIBYTE,
			isAlternativeSpeedOn: null,
			freeBytes: readNonNegative(stats.free_space),
		};
		return { downloads: [...torrents.values()].map(toDownload), transfer };
	};
}
