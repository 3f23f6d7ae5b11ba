import type { FilePriority, QueueMove } from "~/models/queue/download-detail";
import type { DownloadSource } from "~/models/queue/download-source";
import type { DownloadClient } from "../capabilities/download-client";
import { KIBIBYTE, toLimitUnits } from "../downloads/fields";
import { runForIds, TORRENT_HASH_PATTERN } from "../downloads/ids";
import { createListPoller } from "../downloads/list-poller";
import type { RequestParameters } from "../http/encode";
import type { Connection, RequestOptions } from "../http/http-client";
import { encodeMultipart } from "../http/multipart";
import { parseObject } from "../http/response";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import { assertAccepted, QbittorrentApi } from "./api";
import { requestDetail } from "./detail";
import { FILE_PRIORITIES } from "./mappers";
import { createDeltaReader } from "./sync";

const MOVE_ENDPOINTS: Record<QueueMove, string> = {
	top: "topPrio",
	up: "increasePrio",
	down: "decreasePrio",
	bottom: "bottomPrio",
};

function encodeSource(source: DownloadSource, category: string | null): RequestOptions {
	if (source.type === "link") return { form: { urls: source.url, category } };
	return { rawBody: encodeMultipart({ category }, { ...source, fieldName: "torrents" }) };
}

export function createQbittorrentClient(connection: Connection): DownloadClient {
	const { instanceId } = connection;
	const api = new QbittorrentApi(connection);
	const listDownloads = createListPoller(createDeltaReader(instanceId, api));
	let knownVersion: string | null = null;

	async function getStatus(signal?: AbortSignal): Promise<{ version: string }> {
		const { text } = await api.get("app/version", {}, signal);
		const version = /^v(\d+\.\d+\S*)$/.exec(text.trim())?.[1];
		if (!version) throw new ServiceError("wrong_application");
		knownVersion = version;
		return { version };
	}

	function sendCommand(endpoint: string, ids: string[], form?: RequestParameters): Promise<void> {
		return runForIds(ids, TORRENT_HASH_PATTERN, (hashes) =>
			api.post(`torrents/${endpoint}`, { ...form, hashes: hashes.join("|") }),
		);
	}

	/** Version 5 renamed "pause" and "resume". */
	function sendRenamedCommand(version4Name: string, name: string, ids: string[]): Promise<void> {
		return runForIds(ids, TORRENT_HASH_PATTERN, async () => {
			const version = knownVersion ?? (await getStatus()).version;
			await sendCommand(version.startsWith("4.") ? version4Name : name, ids);
		});
	}

	const resumeDownloads = (ids: string[]) => sendRenamedCommand("resume", "start", ids);

	return {
		getStatus,
		listDownloads,
		resumeDownloads,
		filePriorities: Object.keys(FILE_PRIORITIES) as FilePriority[],
		getDownloadDetail: (id, signal) => requestDetail(api, id, signal),
		pauseDownloads: (ids) => sendRenamedCommand("pause", "stop", ids),
		removeDownloads: (ids, { deleteData }) =>
			sendCommand("delete", ids, { deleteFiles: deleteData }),
		recheckDownloads: (ids) => sendCommand("recheck", ids),
		setCategory: (ids, category) => sendCommand("setCategory", ids, { category: category ?? "" }),
		moveInQueue: (ids, move) => sendCommand(MOVE_ENDPOINTS[move], ids),
		setForceStart: (ids, isForced) => sendCommand("setForceStart", ids, { value: isForced }),

		async retryDownload(id) {
			await resumeDownloads([id]);
			await sendCommand("reannounce", [id]);
		},

		setFilePriority: (id, fileIndexes, priority) =>
			runForIds([id], TORRENT_HASH_PATTERN, () =>
				api.post("torrents/filePrio", {
					hash: id,
					id: fileIndexes.join("|"),
					priority: FILE_PRIORITIES[priority],
				}),
			),

		async addDownload(source, { category }) {
			const response = await api.send("torrents/add", {
				method: "POST",
				timeoutMs: TIMEOUT_MS.search,
				...encodeSource(source, category),
			});
			if (response.status === 409 || response.text === "Fails.") return "duplicate";
			assertAccepted(response);
			return "added";
		},

		async listCategories(signal) {
			return Object.keys(parseObject(await api.get("torrents/categories", {}, signal)));
		},

		async setClientPaused(isPaused) {
			await api.post(isPaused ? "transfer/pauseSession" : "transfer/resumeSession");
		},

		async setSpeedLimit(limitBps) {
			// qBittorrent stores whole KiB/s.
			const limit = limitBps === null ? 0 : toLimitUnits(limitBps, KIBIBYTE) * KIBIBYTE;
			await api.post("transfer/setDownloadLimit", { limit });
		},

		async setAlternativeSpeed(isOn) {
			// Versions before 4.5 can only toggle the mode.
			const { text } = await api.get("transfer/speedLimitsMode");
			if ((text === "1") !== isOn) await api.post("transfer/toggleSpeedLimitsMode");
		},

		async listHealthIssues(signal) {
			const info = parseObject(await api.get("transfer/info", {}, signal));
			if (info.connection_status !== "disconnected") return [];
			const message = "Disconnected: qBittorrent cannot listen on its network interface or port.";
			return [
				{ instanceId, source: "ConnectionStatus", severity: "error", message, helpUrl: null },
			];
		},

		async listDisks(signal) {
			const [{ transfer }, { text: label }] = await Promise.all([
				listDownloads(),
				api.get("app/defaultSavePath", {}, signal),
			]);
			const { freeBytes } = transfer;
			return freeBytes === null ? [] : [{ label, freeBytes, totalBytes: null }];
		},
	};
}
