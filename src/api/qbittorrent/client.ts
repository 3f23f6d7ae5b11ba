import type { FilePriority, QueueMove } from "~/models/queue/download-detail";
import type { ShareLimit, ShareLimits } from "~/models/queue/download-torrent";
import type { DownloadClient } from "../capabilities/download-client";
import { confirmWrites } from "../downloads/confirmed-client";
import { KIBIBYTE, toLimitUnits } from "../downloads/fields";
import { runForIds, TORRENT_HASH_PATTERN, toHashes } from "../downloads/ids";
import { createListPoller } from "../downloads/list-poller";
import {
	readOptionalNumber,
	readOptionalString,
	readString,
	readStrings,
	type Unverified,
} from "../http/decode";
import type { RequestParameters } from "../http/encode";
import type { Connection } from "../http/http-client";
import { parseJson, parseObject } from "../http/response";
import { ServiceError, toFailure } from "../http/service-error";
import { createTorrentAdder } from "./add";
import { QbittorrentApi } from "./api";
import { requestDetail, requestFilePaths, requestPeers, requestTorrents } from "./detail";
import { FILE_PRIORITIES, SHARE_LIMIT_VALUES } from "./mappers";
import { createDeltaReader } from "./sync";
import type { ServerStateWire, TorrentWire } from "./wire-types";

const MOVE_ENDPOINTS: Record<QueueMove, string> = {
	top: "topPrio",
	up: "increasePrio",
	down: "decreasePrio",
	bottom: "bottomPrio",
};

/** qBittorrent stores whole KiB/s, and reads 0 as unlimited. */
function encodeSpeedLimit(limitBps: number | null): { limit: number } {
	return { limit: limitBps === null ? 0 : toLimitUnits(limitBps, KIBIBYTE) * KIBIBYTE };
}

/** `setShareLimits` requires every limit, so those that `limits` lacks are sent as `torrent` has them. */
function encodeShareLimits(
	torrent: Unverified<TorrentWire>,
	limits: Partial<ShareLimits>,
): RequestParameters {
	const encodeLimit = (limit: ShareLimit | undefined, convert: (value: number) => number) =>
		typeof limit === "number" ? convert(limit) : limit && SHARE_LIMIT_VALUES[limit];
	const keepLimit = (value: unknown) => readOptionalNumber(value) ?? SHARE_LIMIT_VALUES.global;
	return {
		ratioLimit: encodeLimit(limits.ratio, (ratio) => ratio) ?? keepLimit(torrent.ratio_limit),
		seedingTimeLimit:
			encodeLimit(limits.seedTimeSeconds, (seconds) => Math.ceil(seconds / 60)) ??
			keepLimit(torrent.seeding_time_limit),
		inactiveSeedingTimeLimit: keepLimit(torrent.inactive_seeding_time_limit),
		minSeedCountLimit: readOptionalNumber(torrent.min_seed_count_limit),
		shareLimitAction: readOptionalString(torrent.share_limit_action),
		shareLimitsMode: readOptionalString(torrent.share_limits_mode),
	};
}

export function createQbittorrentClient(connection: Connection): DownloadClient {
	const { instanceId } = connection;
	const api = new QbittorrentApi(connection);
	const { readList, trackerInspector } = createDeltaReader(instanceId, api);
	const listDownloads = createListPoller(readList);
	let isVersion4 = false;

	const listCategories = async (signal?: AbortSignal) =>
		Object.keys(parseObject(await api.get("torrents/categories", {}, signal)));

	async function readDownloads(ids: string[]) {
		const hashes = new Set(toHashes(ids));
		return (await listDownloads()).downloads.filter(({ id }) => hashes.has(id));
	}

	function sendCommand(endpoint: string, ids: string[], form?: RequestParameters): Promise<void> {
		return runForIds(ids, TORRENT_HASH_PATTERN, (hashes) =>
			api.post(`torrents/${endpoint}`, { ...form, hashes: hashes.join("|") }),
		);
	}

	/** Version 5 renamed "pause" and "resume". A 404 means that the server has the other version. */
	async function sendRenamedCommand(
		version4Name: string,
		name: string,
		ids: string[],
	): Promise<void> {
		const usesVersion4Name = isVersion4;
		try {
			await sendCommand(usesVersion4Name ? version4Name : name, ids);
		} catch (error) {
			if (toFailure(error).httpStatus !== 404) throw error;
			await sendCommand(usesVersion4Name ? name : version4Name, ids);
			isVersion4 = !usesVersion4Name;
		}
	}

	async function sendToMatching(
		endpoint: string,
		ids: string[],
		isMatch: (torrent: Unverified<TorrentWire>) => boolean,
		form?: RequestParameters,
	): Promise<void> {
		const torrents = (await requestTorrents(api, ids)).filter(isMatch);
		await sendCommand(
			endpoint,
			torrents.map(({ hash }) => readString(hash)),
			form,
		);
	}

	const resumeDownloads = (ids: string[]) => sendRenamedCommand("resume", "start", ids);

	async function reannounceDownloads(ids: string[]): Promise<void> {
		await sendCommand("reannounce", ids);
		trackerInspector.expectAnnounce(toHashes(ids));
	}

	const client: DownloadClient = {
		listDownloads,
		listCategories,
		resumeDownloads,
		reannounceDownloads,
		filePriorities: Object.keys(FILE_PRIORITIES) as FilePriority[],
		shareLimitFields: ["ratio", "seedTimeSeconds"],
		addDownload: createTorrentAdder(api, listDownloads),
		getDownloadDetail: (id, signal, options) => requestDetail(api, id, signal, options),
		listFilePaths: (ids, signal) => requestFilePaths(api, ids, signal),
		listPeers: (id, signal) => requestPeers(api, id, signal),
		listTags: async (signal) => readStrings(parseJson(await api.get("torrents/tags", {}, signal))),
		pauseDownloads: (ids) => sendRenamedCommand("pause", "stop", ids),
		removeDownloads: (ids, { deleteData }) =>
			sendCommand("delete", ids, { deleteFiles: deleteData }),
		recheckDownloads: (ids) => sendCommand("recheck", ids),
		setCategory: (ids, category) => sendCommand("setCategory", ids, { category: category ?? "" }),
		moveInQueue: (ids, move) => sendCommand(MOVE_ENDPOINTS[move], ids),
		moveData: (ids, location) => sendCommand("setLocation", ids, { location }),
		setSequential: (ids, isSequential) =>
			sendToMatching("toggleSequentialDownload", ids, (torrent) => torrent.seq_dl !== isSequential),
		// The value false also starts a stopped torrent, so it goes only to forced ones.
		setForceStart: (ids, isForced) =>
			sendToMatching("setForceStart", ids, (torrent) => torrent.force_start !== isForced, {
				value: isForced,
			}),

		async getStatus(signal) {
			const { text } = await api.get("app/version", {}, signal);
			const version = /^v(\d+\.\d+\S*)$/.exec(text.trim())?.[1];
			if (!version) throw new ServiceError("wrong_application");
			// rdt-client answers "app/version" without a login, so another request proves the credentials.
			await listCategories(signal);
			isVersion4 = version.startsWith("4.");
			return { version };
		},

		async retryDownload(id, options) {
			if (options?.allowsRecheck) await client.recheckDownloads?.([id]);
			await resumeDownloads([id]);
			await reannounceDownloads([id]);
		},

		async createCategory(input) {
			const category = input.trim();
			if (!(await listCategories()).includes(category))
				await api.post("torrents/createCategory", { category });
			return category;
		},

		async changeTags(ids, { add, remove }) {
			if (add.length > 0) await sendCommand("addTags", ids, { tags: add.join(",") });
			// An empty "tags" value would remove every tag.
			const tags = remove.filter((tag) => tag.trim() !== "").join(",");
			if (tags !== "") await sendCommand("removeTags", ids, { tags });
		},

		async setTorrentSpeedLimits(ids, { downloadBps, uploadBps }) {
			if (downloadBps !== undefined)
				await sendCommand("setDownloadLimit", ids, encodeSpeedLimit(downloadBps));
			if (uploadBps !== undefined)
				await sendCommand("setUploadLimit", ids, encodeSpeedLimit(uploadBps));
		},

		async setShareLimits(ids, limits) {
			for (const torrent of await requestTorrents(api, ids)) {
				await sendCommand(
					"setShareLimits",
					[readString(torrent.hash)],
					encodeShareLimits(torrent, limits),
				);
			}
		},

		renameDownload: (id, name) =>
			runForIds([id], TORRENT_HASH_PATTERN, () => api.post("torrents/rename", { hash: id, name })),

		setFilePriority: (id, fileIndexes, priority) =>
			runForIds([id], TORRENT_HASH_PATTERN, () =>
				api.post("torrents/filePrio", {
					hash: id,
					id: fileIndexes.join("|"),
					priority: FILE_PRIORITIES[priority],
				}),
			),

		async setClientPaused(isPaused) {
			await api.post(isPaused ? "transfer/pauseSession" : "transfer/resumeSession");
		},

		async setSpeedLimit(limitBps) {
			await api.post("transfer/setDownloadLimit", encodeSpeedLimit(limitBps));
		},

		async setUploadLimit(limitBps) {
			await api.post("transfer/setUploadLimit", encodeSpeedLimit(limitBps));
		},

		async setAlternativeSpeed(isOn) {
			// Versions before 4.5 can only toggle the mode.
			const { text } = await api.get("transfer/speedLimitsMode");
			if ((text === "1") !== isOn) await api.post("transfer/toggleSpeedLimitsMode");
		},

		async listHealthIssues(signal) {
			const info = parseObject<ServerStateWire>(await api.get("transfer/info", {}, signal));
			if (info.connection_status !== "disconnected") return [];
			const common = { instanceId, message: "", helpUrl: null };
			return [{ ...common, source: "ConnectionStatus", severity: "error", code: "disconnected" }];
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

	return confirmWrites(client, { readDownloads });
}
