import type { DownloadList } from "~/models/queue/download";
import { memoizeByRecord } from "../downloads/list-poller";
import { readObject, readString, readStrings, type Unverified } from "../http/decode";
import { parseObject, parseObjects } from "../http/response";
import { ServiceError } from "../http/service-error";
import type { QbittorrentApi } from "./api";
import { applySessionPause, mapServerState, mapTorrent, type TorrentRecord } from "./mappers";
import { TrackerInspector } from "./tracker-inspector";
import type { LogEntryWire, MainDataWire, ServerStateWire, TorrentWire } from "./wire-types";

type DeltaReader = {
	/** Requests only the fields that changed since its previous call. */
	readList(): Promise<DownloadList>;
	trackerInspector: TrackerInspector;
};

export function createDeltaReader(instanceId: string, api: QbittorrentApi): DeltaReader {
	const torrents = new Map<string, TorrentRecord>();
	const trackerInspector = new TrackerInspector(api, torrents);
	const toDownload = memoizeByRecord((torrent: TorrentRecord) => mapTorrent(instanceId, torrent));
	let serverState: Unverified<ServerStateWire> = {};
	let responseId = 0;

	/** Only the log says why a torrent is in the error state. It is read once for each new error. */
	async function attachLoggedErrors(): Promise<void> {
		const failed = [...torrents.values()].filter(
			({ state, loggedError }) => state === "error" && loggedError === undefined,
		);
		if (failed.length === 0) return;
		const entries = await api
			.get("log/main", { normal: false, info: false })
			.then(parseObjects<LogEntryWire>)
			.catch(() => []);
		const messages = entries.map((entry) => readString(entry.message)).reverse();
		for (const torrent of failed) {
			const message = messages.find((text) => text.includes(`"${torrent.name}"`)) ?? "";
			const loggedError = message.replace(/^.*Reason: "(.*)"$/s, "$1");
			torrents.set(readString(torrent.hash), { ...torrent, loggedError });
		}
	}

	/** A full update keeps each remaining record's added values. An emulator sends one with every poll. */
	function applyDelta(delta: Unverified<MainDataWire>): void {
		const changesByHash = readObject(delta.torrents);
		const isFullUpdate = delta.full_update === true;
		const removedHashes = isFullUpdate
			? [...torrents.keys()].filter((hash) => !changesByHash[hash])
			: readStrings(delta.torrents_removed);
		for (const hash of removedHashes) torrents.delete(hash);
		for (const [hash, changes] of Object.entries(changesByHash)) {
			const torrent: TorrentRecord = {
				...torrents.get(hash),
				...readObject<Omit<TorrentWire, "trackers">>(changes),
				hash,
			};
			if (torrent.state !== "error") torrent.loggedError = undefined;
			torrents.set(hash, torrent);
		}
		serverState = { ...(isFullUpdate ? {} : serverState), ...readObject(delta.server_state) };
	}

	async function readList(): Promise<DownloadList> {
		const delta = parseObject<MainDataWire>(await api.get("sync/maindata", { rid: responseId }));
		if (typeof delta.rid !== "number") throw new ServiceError("invalid_response");
		responseId = delta.rid;
		applyDelta(delta);
		await attachLoggedErrors();
		await trackerInspector.update();

		const transfer = mapServerState(serverState);
		const downloads = [...torrents.values()].map(toDownload);
		return {
			downloads: transfer.isPaused ? downloads.map(applySessionPause) : downloads,
			transfer,
		};
	}

	return { readList, trackerInspector };
}
