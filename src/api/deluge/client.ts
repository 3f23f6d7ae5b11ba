import { fromUint8Array } from "js-base64";
import type { FilePriority } from "~/models/queue/download-detail";
import type { AddOptions, DownloadSource } from "~/models/queue/download-source";
import type { ShareLimit } from "~/models/queue/download-torrent";
import type { DownloadClient } from "../capabilities/download-client";
import { confirmWrites } from "../downloads/confirmed-client";
import {
	joinPath,
	KIBIBYTE,
	readMessage,
	readNonNegative,
	toLimitUnits,
} from "../downloads/fields";
import { FullReadSchedule } from "../downloads/full-read-schedule";
import { toHashes } from "../downloads/ids";
import { createListPoller } from "../downloads/list-poller";
import {
	type JsonObject,
	readArray,
	readObject,
	readObjects,
	readString,
	readStrings,
} from "../http/decode";
import type { Connection } from "../http/http-client";
import { ServiceError, toFailure } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import { DETAIL_KEYS, FILE_KEYS, FILE_PRIORITIES, mapDetail, mapFiles, mapPeer } from "./mappers";
import { DelugeRpc } from "./rpc";
import { createActiveReader } from "./sync";
import type { ConfigWire, PeerWire, TorrentWire } from "./wire-types";

/** The state counts do not reveal another user's label change, or an idle torrent's failed announce. */
const FULL_READ_INTERVAL_MS = 300_000;

function getAddCall(
	source: DownloadSource,
	{ isPaused }: AddOptions,
): [method: string, params: unknown[]] {
	const options = isPaused ? { add_paused: true } : {};
	if (source.type === "file") {
		return ["core.add_torrent_file", [source.name, fromUint8Array(source.bytes), options]];
	}
	const isMagnet = source.url.startsWith("magnet:");
	return [isMagnet ? "core.add_torrent_magnet" : "core.add_torrent_url", [source.url, options]];
}

/** Deluge's limits are KiB/s, and -1 is unlimited. JSON omits the undefined of an unchanged limit. */
function encodeSpeedLimit(limitBps: number | null | undefined): number | undefined {
	if (limitBps === undefined) return undefined;
	return limitBps === null ? -1 : toLimitUnits(limitBps, KIBIBYTE);
}

export function createDelugeClient(connection: Connection): DownloadClient {
	const rpc = new DelugeRpc(connection);
	const schedule = new FullReadSchedule(FULL_READ_INTERVAL_MS);
	const { readList, readDownloads } = createActiveReader(connection.instanceId, rpc, schedule);

	async function getTorrents(ids: string[], keys: (keyof TorrentWire)[], signal?: AbortSignal) {
		const hashes = toHashes(ids);
		// An empty "id" filter selects every torrent.
		if (hashes.length === 0) return [];
		await rpc.ensureConnected(signal);
		return rpc.getTorrents({ id: hashes }, keys, signal);
	}

	async function getTorrent(id: string, keys: (keyof TorrentWire)[], signal?: AbortSignal) {
		const [torrent] = await getTorrents([id], keys, signal);
		if (!torrent) throw new ServiceError("not_found");
		return torrent;
	}

	/** A command stops at the first torrent that Deluge no longer has, so those are left out. */
	const listExistingHashes = async (ids: string[]) =>
		(await getTorrents(ids, ["state"])).map(({ hash }) => hash);

	async function sendCommand(method: string, ids: string[], ...params: unknown[]): Promise<void> {
		const hashes = await listExistingHashes(ids);
		// An empty list of hashes selects every torrent.
		if (hashes.length > 0) await rpc.call(method, [hashes, ...params]);
	}

	const setOptions = (ids: string[], options: JsonObject) =>
		sendCommand("core.set_torrent_options", ids, options);
	const resumeDownloads = (ids: string[]) => sendCommand("core.resume_torrents", ids);
	const reannounceDownloads = (ids: string[]) => sendCommand("core.force_reannounce", ids);

	async function getConfig(keys: (keyof ConfigWire)[], signal?: AbortSignal) {
		return readObject<ConfigWire>(
			await rpc.callDaemon("core.get_config_values", [keys], { signal }),
		);
	}

	async function setConfig(values: Partial<ConfigWire>): Promise<void> {
		await rpc.callDaemon("core.set_config", [values]);
	}

	async function hasLabelPlugin(signal?: AbortSignal): Promise<boolean> {
		return readStrings(await rpc.callDaemon("core.get_enabled_plugins", [], { signal })).includes(
			"Label",
		);
	}

	async function listCategories(signal?: AbortSignal): Promise<string[]> {
		if (!(await hasLabelPlugin(signal))) return [];
		return readStrings(await rpc.call("label.get_labels", [], { signal }));
	}

	async function setCategory(ids: string[], category: string | null): Promise<void> {
		for (const hash of await listExistingHashes(ids))
			await rpc.call("label.set_torrent", [hash, category ?? ""]);
	}

	/** A torrent cannot follow the global limit, so `global` copies its current value. */
	async function encodeRatioLimit(ratio: ShareLimit): Promise<JsonObject> {
		if (typeof ratio === "number") return { stop_at_ratio: true, stop_ratio: ratio };
		if (ratio === "unlimited") return { stop_at_ratio: false };
		const config = await getConfig(["stop_seed_at_ratio", "stop_seed_ratio"]);
		return { stop_at_ratio: config.stop_seed_at_ratio, stop_ratio: config.stop_seed_ratio };
	}

	const client: DownloadClient = {
		resumeDownloads,
		reannounceDownloads,
		listCategories,
		setCategory,
		listDownloads: createListPoller(readList),
		filePriorities: Object.keys(FILE_PRIORITIES) as FilePriority[],
		shareLimitFields: ["ratio"],
		renamesData: true,
		getDownloadDetail: async (id, signal, { omitsFiles } = {}) =>
			mapDetail(
				await getTorrent(id, omitsFiles ? DETAIL_KEYS : [...DETAIL_KEYS, ...FILE_KEYS], signal),
			),
		pauseDownloads: (ids) => sendCommand("core.pause_torrents", ids),
		recheckDownloads: (ids) => sendCommand("core.force_recheck", ids),
		moveInQueue: (ids, move) => schedule.runCommand(() => sendCommand(`core.queue_${move}`, ids)),
		moveData: (ids, directory) => sendCommand("core.move_storage", ids, directory),
		setSequential: (ids, isSequential) => setOptions(ids, { sequential_download: isSequential }),
		setTorrentSpeedLimits: (ids, { downloadBps, uploadBps }) =>
			setOptions(ids, {
				max_download_speed: encodeSpeedLimit(downloadBps),
				max_upload_speed: encodeSpeedLimit(uploadBps),
			}),
		setSpeedLimit: (limitBps) => setConfig({ max_download_speed: encodeSpeedLimit(limitBps) }),
		setUploadLimit: (limitBps) => setConfig({ max_upload_speed: encodeSpeedLimit(limitBps) }),

		async getStatus(signal) {
			const version = readString(await rpc.callDaemon("daemon.get_version", [], { signal }));
			if (!version) throw new ServiceError("wrong_application");
			return { version };
		},

		async listFilePaths(ids, signal) {
			const torrents = await getTorrents(ids, ["download_location", "files"], signal);
			return new Map(
				torrents.map((torrent) => [
					readString(torrent.hash),
					mapFiles(torrent).flatMap(({ path }) => joinPath(torrent.download_location, path) ?? []),
				]),
			);
		},

		async listPeers(id, signal) {
			const { peers } = await getTorrent(id, ["peers"], signal);
			return readObjects<PeerWire>(peers).map(mapPeer);
		},

		async removeDownloads(ids, { deleteData }) {
			const failures = readArray(
				await rpc.callDaemon("core.remove_torrents", [toHashes(ids), deleteData]),
			);
			// A torrent that is already gone needs no removal.
			const serverMessage = failures
				.map((failure) => readMessage(readArray(failure)[1]))
				.find((message) => !message?.includes("not in session"));
			if (serverMessage) throw new ServiceError("request_rejected", { serverMessage });
		},

		async retryDownload(id, options) {
			if (options?.allowsRecheck) await client.recheckDownloads?.([id]);
			await resumeDownloads([id]);
			await reannounceDownloads([id]);
		},

		async setForceStart(ids, isForced) {
			await setOptions(ids, { auto_managed: !isForced });
			if (isForced) await resumeDownloads(ids);
		},

		async setShareLimits(ids, { ratio }) {
			if (ratio !== undefined) await setOptions(ids, await encodeRatioLimit(ratio));
		},

		async setFilePriority(id, fileIndexes, priority) {
			const indexes = new Set(fileIndexes);
			const torrent = await getTorrent(id, ["file_priorities"]);
			const priorities = readArray(torrent.file_priorities).map((current, index) =>
				indexes.has(index) ? FILE_PRIORITIES[priority] : current,
			);
			await setOptions([id], { file_priorities: priorities });
		},

		/** Deluge derives the name from the top directory, or from the only file. */
		async renameDownload(id, name) {
			const torrent = await getTorrent(id, ["files"]);
			const [firstFile] = mapFiles(torrent);
			if (!firstFile)
				throw new ServiceError("request_rejected", { reason: "torrent_has_no_metadata" });
			const [topName, childName] = firstFile.path.split("/");
			if (childName === undefined) await rpc.call("core.rename_files", [torrent.hash, [[0, name]]]);
			else await rpc.call("core.rename_folder", [torrent.hash, `${topName}/`, `${name}/`]);
		},

		async addDownload(source, options) {
			let hash: unknown;
			try {
				hash = await rpc.callDaemon(...getAddCall(source, options), {
					timeoutMs: TIMEOUT_MS.search,
				});
			} catch (error) {
				if (toFailure(error).serverMessage?.includes("already")) return "duplicate";
				throw error;
			}
			if (typeof hash !== "string") throw new ServiceError("request_rejected");
			if (options.category === null) return "added";
			return setCategory([hash], options.category).then(
				() => "added",
				() => "added_without_category",
			);
		},

		async createCategory(input) {
			if (!(await hasLabelPlugin()))
				throw new ServiceError("request_rejected", { reason: "label_plugin_disabled" });
			const label = input.trim().toLowerCase();
			if (!(await listCategories()).includes(label)) await rpc.call("label.add", [label]);
			return label;
		},

		async setClientPaused(isPaused) {
			await schedule.runCommand(() =>
				rpc.callDaemon(isPaused ? "core.pause_session" : "core.resume_session"),
			);
		},

		async listDisks(signal) {
			const { download_location: path } = await getConfig(["download_location"], signal);
			const freeBytes = readNonNegative(await rpc.call("core.get_free_space", [], { signal }));
			return freeBytes === null ? [] : [{ label: readString(path), freeBytes, totalBytes: null }];
		},
	};

	return confirmWrites(client, { readDownloads });
}
