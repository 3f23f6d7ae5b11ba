import type { DownloadList } from "~/models/download";
import { memoizeByRecord } from "../downloads/list-poller";
import { type JsonObject, readObject, readStrings } from "../http/decode";
import { parseObject } from "../http/response";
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
			torrents.set(hash, { ...torrents.get(hash), ...readObject(changes), hash });
		}
		serverState = { ...serverState, ...readObject(delta.server_state) };

		const transfer = mapServerState(serverState);
		const downloads = [...torrents.values()].map(toDownload);
		return {
			downloads: transfer.isPaused ? downloads.map(applySessionPause) : downloads,
			transfer,
		};
	};
}
