import type { DownloadDetail } from "~/models/queue/download-detail";
import type { Peer, ShareLimitAction } from "~/models/queue/download-torrent";
import type { DetailOptions } from "../capabilities/download-client";
import { joinPath, normalizePath, readSpeedLimit } from "../downloads/fields";
import { assertValidId, TORRENT_HASH_PATTERN, toHashes } from "../downloads/ids";
import {
	readBoolean,
	readEnum,
	readNumber,
	readObject,
	readOptionalString,
	readString,
	type Unverified,
} from "../http/decode";
import { parseObject, parseObjects } from "../http/response";
import { ServiceError } from "../http/service-error";
import type { QbittorrentApi } from "./api";
import { mapFile, mapPeer, mapTrackers, readRatio } from "./mappers";
import type {
	CategoryWire,
	FileWire,
	PeersWire,
	PreferencesWire,
	TorrentWire,
	TrackerWire,
} from "./wire-types";

/** The preferences give the action as a number; torrents and categories give its name. */
const SHARE_LIMIT_ACTIONS: Record<string, ShareLimitAction> = {
	0: "stop",
	1: "remove",
	2: "continue",
	3: "remove_with_data",
	Stop: "stop",
	Remove: "remove",
	EnableSuperSeeding: "continue",
	RemoveWithContent: "remove_with_data",
};

/** The request is a POST, because thousands of hashes exceed the length limit of a URL. */
export async function requestTorrents(
	api: QbittorrentApi,
	ids: string[],
): Promise<Unverified<TorrentWire>[]> {
	const hashes = new Set(toHashes(ids));
	if (hashes.size === 0) return [];
	const response = await api.post("torrents/info", { hashes: [...hashes].join("|") });
	return parseObjects<TorrentWire>(response).filter(({ hash }) =>
		hashes.has(readString(hash).toLowerCase()),
	);
}

/** From 5.2 a torrent, its category or a parent category overrides the global action. */
async function requestShareLimitAction(
	api: QbittorrentApi,
	torrent: Unverified<TorrentWire>,
	signal?: AbortSignal,
): Promise<ShareLimitAction> {
	const overrides = [torrent.share_limit_action];
	if (torrent.share_limit_action === "Default" && torrent.category) {
		const categories = parseObject(await api.get("torrents/categories", {}, signal));
		const segments = readString(torrent.category).split("/");
		for (let length = segments.length; length > 0; length -= 1) {
			overrides.push(
				readObject<CategoryWire>(categories[segments.slice(0, length).join("/")])
					.share_limit_action,
			);
		}
	}
	const action =
		overrides.find((override) => override !== undefined && override !== "Default") ??
		parseObject<PreferencesWire>(await api.get("app/preferences", {}, signal)).max_ratio_act;
	return readEnum(action, SHARE_LIMIT_ACTIONS, "remove_with_data");
}

export async function requestDetail(
	api: QbittorrentApi,
	hash: string,
	signal?: AbortSignal,
	{ omitsFiles }: DetailOptions = {},
): Promise<DownloadDetail> {
	assertValidId(hash, TORRENT_HASH_PATTERN);
	const [[torrent], files, trackers] = await Promise.all([
		api.get("torrents/info", { hashes: hash }, signal).then(parseObjects<TorrentWire>),
		omitsFiles ? [] : api.get("torrents/files", { hash }, signal).then(parseObjects<FileWire>),
		api.get("torrents/trackers", { hash }, signal).then(parseObjects<TrackerWire>),
	]);
	if (!torrent) throw new ServiceError("not_found");
	return {
		directory: readOptionalString(torrent.save_path),
		isForced: readBoolean(torrent.force_start),
		files: files.map(mapFile),
		swarm: {
			uploadedBytes: readNumber(torrent.uploaded),
			ratio: readRatio(torrent.ratio),
			seederCount: readNumber(torrent.num_seeds),
			leecherCount: readNumber(torrent.num_leechs),
			trackers: mapTrackers(trackers),
			speedLimits: {
				downloadBps: readSpeedLimit(torrent.dl_limit),
				uploadBps: readSpeedLimit(torrent.up_limit),
			},
			isSequential: readBoolean(torrent.seq_dl),
			// An action that cannot be read is taken to be the most destructive one.
			shareLimitAction: await requestShareLimitAction(api, torrent, signal).catch(
				() => "remove_with_data" as const,
			),
		},
		articleHealth: null,
	};
}

/**
 * The directory to which the file names of `torrent` are relative. An incomplete torrent can be in a
 * temporary directory instead of `save_path`.
 */
function findStorageDirectory(torrent: Unverified<TorrentWire>): unknown {
	const contentPath = `${normalizePath(torrent.content_path)}/`;
	// One of the two directories can contain the other, so the longer match applies.
	const [directory] = [torrent.download_path, torrent.save_path]
		.flatMap((path) => normalizePath(path) ?? [])
		.filter((path) => contentPath.startsWith(`${path}/`))
		.sort((left, right) => right.length - left.length);
	return directory ?? torrent.save_path;
}

export async function requestFilePaths(
	api: QbittorrentApi,
	ids: string[],
	signal?: AbortSignal,
): Promise<Map<string, string[]>> {
	const pathsByHash = new Map<string, string[]>();
	for (const torrent of await requestTorrents(api, ids)) {
		const hash = readString(torrent.hash).toLowerCase();
		const files = parseObjects<FileWire>(await api.get("torrents/files", { hash }, signal));
		const directory = findStorageDirectory(torrent);
		pathsByHash.set(
			hash,
			files.flatMap((file) => joinPath(directory, file.name) ?? []),
		);
	}
	return pathsByHash;
}

export async function requestPeers(
	api: QbittorrentApi,
	hash: string,
	signal?: AbortSignal,
): Promise<Peer[]> {
	assertValidId(hash, TORRENT_HASH_PATTERN);
	const { peers } = parseObject<PeersWire>(
		await api.get("sync/torrentPeers", { hash, rid: 0 }, signal),
	);
	return Object.entries(readObject(peers)).map(([address, peer]) =>
		mapPeer(address, readObject(peer)),
	);
}
