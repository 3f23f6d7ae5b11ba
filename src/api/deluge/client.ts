import { fromUint8Array } from "js-base64";
import type { FilePriority } from "~/models/queue/download-detail";
import type { DownloadSource } from "~/models/queue/download-source";
import type { DownloadClient } from "../capabilities/download-client";
import { KIBIBYTE, readMessage, readNonNegative, toLimitUnits } from "../downloads/fields";
import { FullReadSchedule } from "../downloads/full-read-schedule";
import { assertValidId, runForIds, TORRENT_HASH_PATTERN } from "../downloads/ids";
import { createListPoller } from "../downloads/list-poller";
import { readArray, readObject, readString, readStrings } from "../http/decode";
import type { Connection } from "../http/http-client";
import { ServiceError, toFailure } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import { DETAIL_KEYS, FILE_PRIORITIES, mapDetail } from "./mappers";
import { DelugeRpc } from "./rpc";
import { createActiveReader } from "./sync";

/** The state counts do not reveal another user's label change. */
const FULL_READ_INTERVAL_MS = 300_000;

function getAddCall(source: DownloadSource): [method: string, params: unknown[]] {
	if (source.type === "file") {
		return ["core.add_torrent_file", [source.name, fromUint8Array(source.bytes), {}]];
	}
	const isMagnet = source.url.startsWith("magnet:");
	return [isMagnet ? "core.add_torrent_magnet" : "core.add_torrent_url", [source.url, {}]];
}

export function createDelugeClient(connection: Connection): DownloadClient {
	const rpc = new DelugeRpc(connection);
	const schedule = new FullReadSchedule(FULL_READ_INTERVAL_MS);

	function callCommand(method: string, params?: unknown[], timeoutMs?: number): Promise<unknown> {
		return schedule.runCommand(() => rpc.callDaemon(method, params, { timeoutMs }));
	}

	/** Deluge finds a torrent only by its lower-case hash. */
	function runForHashes(ids: string[], execute: (hashes: string[]) => Promise<unknown>) {
		return runForIds(ids, TORRENT_HASH_PATTERN, () => execute(ids.map((id) => id.toLowerCase())));
	}

	/** Deluge stops at the first torrent that it no longer has, so those are left out. */
	function sendCommand(method: string, ids: string[], ...params: unknown[]): Promise<void> {
		return runForHashes(ids, async (requestedHashes) => {
			const torrents = await rpc.callDaemon("core.get_torrents_status", [
				{ id: requestedHashes },
				["state"],
			]);
			await runForHashes(Object.keys(readObject(torrents)), (hashes) =>
				callCommand(method, [hashes, ...params]),
			);
		});
	}

	async function getTorrent(id: string, keys: string[], signal?: AbortSignal) {
		assertValidId(id, TORRENT_HASH_PATTERN);
		const params = [id.toLowerCase(), keys];
		const torrent = readObject(await rpc.callDaemon("core.get_torrent_status", params, { signal }));
		if (Object.keys(torrent).length === 0) throw new ServiceError("not_found");
		return torrent;
	}

	const resumeDownloads = (ids: string[]) => sendCommand("core.resume_torrents", ids);

	const setCategory = (id: string, category: string | null) =>
		runForHashes([id], ([hash]) => callCommand("label.set_torrent", [hash, category ?? ""]));

	return {
		resumeDownloads,
		async setCategory(ids, category) {
			for (const id of ids) await setCategory(id, category);
		},
		listDownloads: createListPoller(createActiveReader(connection.instanceId, rpc, schedule)),
		filePriorities: Object.keys(FILE_PRIORITIES) as FilePriority[],
		getDownloadDetail: async (id, signal) => mapDetail(await getTorrent(id, DETAIL_KEYS, signal)),
		pauseDownloads: (ids) => sendCommand("core.pause_torrents", ids),
		recheckDownloads: (ids) => sendCommand("core.force_recheck", ids),
		moveInQueue: (ids, move) => sendCommand(`core.queue_${move}`, ids),

		async getStatus(signal) {
			const version = readString(await rpc.callDaemon("daemon.get_version", [], { signal }));
			if (!version) throw new ServiceError("wrong_application");
			return { version };
		},

		removeDownloads: (ids, { deleteData }) =>
			runForHashes(ids, async (hashes) => {
				const failures = readArray(await callCommand("core.remove_torrents", [hashes, deleteData]));
				// A torrent that is already gone needs no removal.
				const serverMessage = failures
					.map((failure) => readMessage(readArray(failure)[1]))
					.find((message) => !message?.includes("not in session"));
				if (serverMessage) throw new ServiceError("request_rejected", { serverMessage });
			}),

		async retryDownload(id) {
			await resumeDownloads([id]);
			await sendCommand("core.force_reannounce", [id]);
		},

		async setForceStart(ids, isForced) {
			await sendCommand("core.set_torrent_options", ids, { auto_managed: !isForced });
			if (isForced) await resumeDownloads(ids);
		},

		async setFilePriority(id, fileIndexes, priority) {
			const torrent = await getTorrent(id, ["file_priorities"]);
			const priorities = readArray(torrent.file_priorities).map((current, index) =>
				fileIndexes.includes(index) ? FILE_PRIORITIES[priority] : current,
			);
			await sendCommand("core.set_torrent_options", [id], { file_priorities: priorities });
		},

		async addDownload(source, { category }) {
			let hash: unknown;
			try {
				hash = await callCommand(...getAddCall(source), TIMEOUT_MS.search);
			} catch (error) {
				if (toFailure(error).serverMessage?.includes("already")) return "duplicate";
				throw error;
			}
			if (typeof hash !== "string") throw new ServiceError("request_rejected");
			if (category !== null) await setCategory(hash, category);
			return "added";
		},

		async listCategories(signal) {
			const plugins = readStrings(await rpc.callDaemon("core.get_enabled_plugins", [], { signal }));
			if (!plugins.includes("Label")) return [];
			return readStrings(await rpc.call("label.get_labels", [], { signal }));
		},

		async setClientPaused(isPaused) {
			await callCommand(isPaused ? "core.pause_session" : "core.resume_session");
		},

		async setSpeedLimit(limitBps) {
			const limit = limitBps === null ? -1 : toLimitUnits(limitBps, KIBIBYTE);
			await rpc.callDaemon("core.set_config", [{ max_download_speed: limit }]);
		},

		async listDisks(signal) {
			const path = await rpc.callDaemon("core.get_config_value", ["download_location"], { signal });
			const freeBytes = readNonNegative(await rpc.call("core.get_free_space", [], { signal }));
			return freeBytes === null ? [] : [{ label: readString(path), freeBytes, totalBytes: null }];
		},
	};
}
