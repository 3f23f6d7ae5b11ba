import { fromUint8Array } from "js-base64";
import type { DownloadClient } from "../capabilities/download-client";
import { toLimitUnits } from "../downloads/fields";
import { FullReadSchedule } from "../downloads/full-read-schedule";
import { assertValidId, runForIds, TORRENT_HASH_PATTERN } from "../downloads/ids";
import { createListPoller } from "../downloads/list-poller";
import { type JsonObject, readObject, readObjects, readString, readStrings } from "../http/decode";
import type { Connection } from "../http/http-client";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import { DETAIL_FIELDS, mapDetail } from "./mappers";
import { TransmissionRpc } from "./rpc";
import { requestFreeSpace, requestSpeedSettings } from "./session";
import { createActiveReader } from "./sync";

/** A label change or a stall does not make a torrent "recently active". */
const FULL_READ_INTERVAL_MS = 300_000;

export function createTransmissionClient(connection: Connection): DownloadClient {
	const rpc = new TransmissionRpc(connection);
	const schedule = new FullReadSchedule(FULL_READ_INTERVAL_MS);

	function sendCommand(method: string, ids: string[], parameters?: JsonObject): Promise<void> {
		return runForIds(ids, TORRENT_HASH_PATTERN, () => rpc.call(method, { ...parameters, ids }));
	}

	async function getTorrent(id: string, fields: string[], signal?: AbortSignal) {
		assertValidId(id, TORRENT_HASH_PATTERN);
		const { torrents } = await rpc.call("torrent-get", { ids: [id], fields }, { signal });
		const [torrent] = readObjects(torrents);
		if (!torrent) throw new ServiceError("not_found");
		return torrent;
	}

	/** The first label serves as the category. The others are kept. */
	async function setCategory(id: string, category: string | null): Promise<void> {
		const otherLabels = readStrings((await getTorrent(id, ["labels"])).labels).slice(1);
		const labels = [...new Set(category === null ? otherLabels : [category, ...otherLabels])];
		await schedule.runCommand(() => sendCommand("torrent-set", [id], { labels }));
	}

	return {
		async setCategory(ids, category) {
			for (const id of ids) await setCategory(id, category);
		},
		listDownloads: createListPoller(createActiveReader(connection.instanceId, rpc, schedule)),
		filePriorities: ["skip", "low", "normal", "high"],
		getDownloadDetail: async (id, signal) => mapDetail(await getTorrent(id, DETAIL_FIELDS, signal)),
		pauseDownloads: (ids) => sendCommand("torrent-stop", ids),
		resumeDownloads: (ids) => sendCommand("torrent-start", ids),
		removeDownloads: (ids, { deleteData }) =>
			sendCommand("torrent-remove", ids, { "delete-local-data": deleteData }),
		recheckDownloads: (ids) => sendCommand("torrent-verify", ids),
		moveInQueue: (ids, move) => sendCommand(`queue-move-${move}`, ids),
		setForceStart: (ids, isForced) =>
			sendCommand(isForced ? "torrent-start-now" : "torrent-start", ids),

		async getStatus(signal) {
			const session = await rpc.call("session-get", { fields: ["version"] }, { signal });
			const [version] = readString(session.version).split(" ");
			if (!version) throw new ServiceError("wrong_application");
			return { version };
		},

		async retryDownload(id) {
			await sendCommand("torrent-start", [id]);
			await sendCommand("torrent-reannounce", [id]);
		},

		setFilePriority(id, indexes, priority) {
			const parameters =
				priority === "skip"
					? { "files-unwanted": indexes }
					: { "files-wanted": indexes, [`priority-${priority}`]: indexes };
			return schedule.runCommand(() => sendCommand("torrent-set", [id], parameters));
		},

		async addDownload(source, { category }) {
			const result = await rpc.call(
				"torrent-add",
				source.type === "link"
					? { filename: source.url }
					: { metainfo: fromUint8Array(source.bytes) },
				{ timeoutMs: TIMEOUT_MS.search },
			);
			if (result["torrent-duplicate"]) return "duplicate";
			// Version 3 ignores labels in "torrent-add".
			const hash = readString(readObject(result["torrent-added"]).hashString);
			if (category !== null) await setCategory(hash, category);
			return "added";
		},

		async listCategories(signal) {
			const { torrents } = await rpc.call("torrent-get", { fields: ["labels"] }, { signal });
			return [
				...new Set(readObjects(torrents).flatMap(({ labels }) => readStrings(labels))),
			].sort();
		},

		async setSpeedLimit(limitBps) {
			if (limitBps === null) {
				// The alternative mode always has a limit, so removing the limit leaves that mode.
				await rpc.call("session-set", {
					"speed-limit-down-enabled": false,
					"alt-speed-enabled": false,
				});
				return;
			}
			const { isAlternativeSpeedOn, bytesPerUnit } = await requestSpeedSettings(rpc);
			const limit = toLimitUnits(limitBps, bytesPerUnit);
			await rpc.call(
				"session-set",
				isAlternativeSpeedOn
					? { "alt-speed-down": limit }
					: { "speed-limit-down": limit, "speed-limit-down-enabled": true },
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
}
