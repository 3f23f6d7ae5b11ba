import { fromUint8Array } from "js-base64";
import type { DownloadPriority } from "~/models/queue/download";
import type { DownloadClient, TagChange } from "../capabilities/download-client";
import { delay } from "../delay";
import { confirmWrites } from "../downloads/confirmed-client";
import { joinPath, toLimitUnits } from "../downloads/fields";
import { runForIds, TORRENT_HASH_PATTERN } from "../downloads/ids";
import { createListPoller } from "../downloads/list-poller";
import { pollResult } from "../downloads/polling";
import { type JsonObject, readObject, readObjects, readString, readStrings } from "../http/decode";
import type { Connection } from "../http/http-client";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import {
	DETAIL_FIELDS,
	FILE_FIELDS,
	mapDetail,
	mapFiles,
	mapPeer,
	PRIORITIES,
	RATIO_MODES,
} from "./mappers";
import { reannounceTorrents } from "./reannounce";
import { TransmissionRpc } from "./rpc";
import { requestFreeSpace, requestSpeedSettings, setSessionLimit } from "./session";
import { createActiveReader } from "./sync";
import type {
	AddResultWire,
	PeerWire,
	SessionWire,
	TorrentListWire,
	TorrentWire,
} from "./wire-types";

const RESTART_TIMEOUT_MS = 1_500;
/** The daemon carries out a pending stop in its upkeep, which runs every 500 ms. */
const PENDING_STOP_DELAY_MS = 750;

export function createTransmissionClient(connection: Connection): DownloadClient {
	const rpc = new TransmissionRpc(connection);
	const { readList, readDownloads, markOutdated } = createActiveReader(connection.instanceId, rpc);
	const listDownloads = createListPoller(readList);

	function sendCommand(method: string, ids: string[], parameters?: JsonObject): Promise<void> {
		return runForIds(ids, TORRENT_HASH_PATTERN, () => rpc.call(method, { ...parameters, ids }));
	}

	async function getTorrent(id: string, fields: (keyof TorrentWire)[], signal?: AbortSignal) {
		const [torrent] = await rpc.getTorrents([id], fields, signal);
		if (!torrent) throw new ServiceError("not_found");
		return torrent;
	}

	async function listLabels(signal?: AbortSignal): Promise<string[]> {
		const { torrents } = await rpc.call<TorrentListWire>(
			"torrent-get",
			{ fields: ["labels"] },
			{ signal },
		);
		return [
			...new Set(readObjects<TorrentWire>(torrents).flatMap(({ labels }) => readStrings(labels))),
		].sort();
	}

	/** "torrent-set" replaces all labels, so torrents with equal resulting labels share one request. */
	async function changeTags(ids: string[], { add, remove }: TagChange): Promise<void> {
		const hashesByLabels = new Map<string, string[]>();
		for (const torrent of await rpc.getTorrents(ids, ["hashString", "labels"])) {
			const labels = [...new Set([...readStrings(torrent.labels), ...add])];
			const key = JSON.stringify(labels.filter((label) => !remove.includes(label)));
			hashesByLabels.set(key, [...(hashesByLabels.get(key) ?? []), readString(torrent.hashString)]);
		}
		for (const [labels, hashes] of hashesByLabels) {
			await sendCommand("torrent-set", hashes, { labels: JSON.parse(labels) });
		}
	}

	/** Returns false while the files are still missing. Version 3 can ignore a start, so it is repeated. */
	function startWithRestoredFiles(id: string): Promise<boolean> {
		return pollResult(async () => {
			await sendCommand("torrent-start", [id]);
			const [download] = await readDownloads([id]);
			return download?.problemCode !== "missing_files";
		}, RESTART_TIMEOUT_MS);
	}

	/** The missing-files error leaves a stop pending, which undoes a start that precedes it. */
	async function clearMissingFilesError(id: string): Promise<void> {
		if (await startWithRestoredFiles(id)) await delay(PENDING_STOP_DELAY_MS);
		else await sendCommand("torrent-verify", [id]);
	}

	const client: DownloadClient = {
		listDownloads,
		changeTags,
		listTags: listLabels,
		listCategories: listLabels,
		filePriorities: ["skip", "low", "normal", "high"],
		priorities: Object.keys(PRIORITIES) as DownloadPriority[],
		shareLimitFields: ["ratio"],
		renamesData: true,
		pauseDownloads: (ids) => sendCommand("torrent-stop", ids),
		resumeDownloads: (ids) => sendCommand("torrent-start", ids),
		removeDownloads: (ids, { deleteData }) =>
			sendCommand("torrent-remove", ids, { "delete-local-data": deleteData }),
		recheckDownloads: (ids) => sendCommand("torrent-verify", ids),
		moveInQueue: (ids, move) => sendCommand(`queue-move-${move}`, ids),
		moveData: (ids, location) => sendCommand("torrent-set-location", ids, { location, move: true }),
		setPriority: (ids, priority) =>
			sendCommand("torrent-set", ids, { bandwidthPriority: PRIORITIES[priority] }),
		setSequential: (ids, isSequential) =>
			sendCommand("torrent-set", ids, { sequential_download: isSequential }),
		setSpeedLimit: (limitBps) => setSessionLimit(rpc, "down", limitBps),
		setUploadLimit: (limitBps) => setSessionLimit(rpc, "up", limitBps),

		async getStatus(signal) {
			const session = await rpc.call<SessionWire>(
				"session-get",
				{ fields: ["version"] },
				{ signal },
			);
			const [version] = readString(session.version).split(" ");
			if (!version) throw new ServiceError("wrong_application");
			return { version };
		},

		async getDownloadDetail(id, signal, { omitsFiles } = {}) {
			const fields = omitsFiles ? DETAIL_FIELDS : [...DETAIL_FIELDS, ...FILE_FIELDS];
			const torrent = await getTorrent(id, fields, signal);
			return mapDetail(torrent, (await requestSpeedSettings(rpc)).bytesPerUnit);
		},

		async listFilePaths(ids, signal) {
			const torrents = await rpc.getTorrents(ids, ["hashString", "downloadDir", "files"], signal);
			return new Map(
				torrents.map((torrent) => [
					readString(torrent.hashString),
					mapFiles(torrent).flatMap(({ path }) => joinPath(torrent.downloadDir, path) ?? []),
				]),
			);
		},

		async listPeers(id, signal) {
			const { peers } = await getTorrent(id, ["peers"], signal);
			return readObjects<PeerWire>(peers).map(mapPeer);
		},

		async reannounceDownloads(ids) {
			await reannounceTorrents(rpc, ids);
			markOutdated(ids);
		},

		async setForceStart(ids, isForced) {
			if (isForced) await sendCommand("torrent-start-now", ids);
		},

		async retryDownload(id, options) {
			if (options?.allowsRecheck) await clearMissingFilesError(id);
			await sendCommand("torrent-start", [id]);
			await sendCommand("torrent-reannounce", [id]);
		},

		setFilePriority(id, indexes, priority) {
			const parameters =
				priority === "skip"
					? { "files-unwanted": indexes }
					: { "files-wanted": indexes, [`priority-${priority}`]: indexes };
			return sendCommand("torrent-set", [id], parameters);
		},

		async setTorrentSpeedLimits(ids, { downloadBps, uploadBps }) {
			const { bytesPerUnit } = await requestSpeedSettings(rpc);
			const parameters: JsonObject = {};
			for (const [prefix, limitBps] of [
				["download", downloadBps],
				["upload", uploadBps],
			] as const) {
				if (limitBps === undefined) continue;
				parameters[`${prefix}Limited`] = limitBps !== null;
				if (limitBps !== null) parameters[`${prefix}Limit`] = toLimitUnits(limitBps, bytesPerUnit);
			}
			await sendCommand("torrent-set", ids, parameters);
		},

		async setShareLimits(ids, { ratio }) {
			if (ratio === undefined) return;
			const parameters =
				typeof ratio === "number"
					? { seedRatioMode: RATIO_MODES.own, seedRatioLimit: ratio }
					: { seedRatioMode: RATIO_MODES[ratio] };
			await sendCommand("torrent-set", ids, parameters);
		},

		async renameDownload(id, name) {
			const { name: path } = await getTorrent(id, ["name"]);
			await sendCommand("torrent-rename-path", [id], { path, name });
		},

		async addDownload(source, { category, isPaused }) {
			const content =
				source.type === "link"
					? { filename: source.url }
					: { metainfo: fromUint8Array(source.bytes) };
			const parameters = { ...content, ...(isPaused && { paused: true }) };
			const result = await rpc.call<AddResultWire>("torrent-add", parameters, {
				timeoutMs: TIMEOUT_MS.search,
			});
			if (result["torrent-duplicate"]) return "duplicate";
			const hash = readString(readObject<TorrentWire>(result["torrent-added"]).hashString);
			if (hash === "") throw new ServiceError("no_effect");
			if (category === null) return "added";
			// Version 3 ignores labels in "torrent-add".
			return changeTags([hash], { add: [category], remove: [] }).then(
				() => "added",
				() => "added_without_category",
			);
		},

		async setAlternativeSpeed(isOn) {
			await rpc.call("session-set", { "alt-speed-enabled": isOn });
		},

		async listDisks(signal) {
			const { path, freeBytes, totalBytes } = await requestFreeSpace(rpc, signal);
			return freeBytes === null ? [] : [{ label: path, freeBytes, totalBytes }];
		},
	};

	return confirmWrites(client, { readDownloads, reportsForceStart: false });
}
