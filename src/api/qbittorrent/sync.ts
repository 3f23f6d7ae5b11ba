import type { DownloadList } from "~/models/queue/download";
import { memoizeByRecord } from "../downloads/list-poller";
import { type JsonObject, readObject, readString, readStrings } from "../http/decode";
import { parseObject, parseObjects } from "../http/response";
import { ServiceError } from "../http/service-error";
import type { QbittorrentApi } from "./api";
import { applySessionPause, mapServerState, mapTorrent } from "./mappers";

/** Returns a reader that requests only the fields that changed since its previous call. */
export function createDeltaReader(
	instanceId: string,
	api: QbittorrentApi,
): () => Promise<DownloadList> {
	const torrents = new Map<string, JsonObject>();
	const toDownload = memoizeByRecord((torrent: JsonObject) => mapTorrent(instanceId, torrent));
	let serverState: JsonObject = {};
	let responseId = 0;

	/** Only the log says why a torrent is in the error state. It is read once for each new error. */
	async function attachLoggedErrors(): Promise<void> {
		const failed = [...torrents].filter(
			([, { state, loggedError }]) => state === "error" && loggedError === undefined,
		);
		if (failed.length === 0) return;
		const entries = await api
			.get("log/main", { normal: false, info: false })
			.then(parseObjects)
			.catch(() => []);
		const messages = entries.map((entry) => readString(entry.message)).reverse();
		for (const [hash, torrent] of failed) {
			const message = messages.find((text) => text.includes(`"${torrent.name}"`)) ?? "";
			torrents.set(hash, { ...torrent, loggedError: message.replace(/^.*Reason: "(.*)"$/s, "$1") });
		}
	}

	return async () => {
		const delta = parseObject(await api.get("sync/maindata", { rid: responseId }));
		if (typeof delta.rid !== "number") throw new ServiceError("invalid_response");
		responseId = delta.rid;
		if (delta.full_update === true) {
			torrents.clear();
			serverState = {};
		}
		for (const hash of readStrings(delta.torrents_removed)) torrents.delete(hash);
		for (const [hash, changes] of Object.entries(readObject(delta.torrents))) {
			const torrent: JsonObject = { ...torrents.get(hash), ...readObject(changes), hash };
			if (torrent.state !== "error") torrent.loggedError = undefined;
			torrents.set(hash, torrent);
		}
		serverState = { ...serverState, ...readObject(delta.server_state) };
		await attachLoggedErrors();

		const transfer = mapServerState(serverState);
		const downloads = [...torrents.values()].map(toDownload);
		return {
			downloads: transfer.isPaused ? downloads.map(applySessionPause) : downloads,
			transfer,
		};
	};
}
