import type { DownloadDetail } from "~/models/queue/download-detail";
import { readNonNegative } from "../downloads/fields";
import { assertValidId, TORRENT_HASH_PATTERN } from "../downloads/ids";
import { readBoolean, readNumber, readOptionalString } from "../http/decode";
import type { RequestParameters } from "../http/encode";
import { parseObjects } from "../http/response";
import { ServiceError } from "../http/service-error";
import type { QbittorrentApi } from "./api";
import { mapFile, mapTrackers } from "./mappers";

export async function requestDetail(
	api: QbittorrentApi,
	hash: string,
	signal?: AbortSignal,
): Promise<DownloadDetail> {
	assertValidId(hash, TORRENT_HASH_PATTERN);
	const getObjects = async (path: string, query: RequestParameters) =>
		parseObjects(await api.get(path, query, signal));

	const [[torrent], files, trackers] = await Promise.all([
		getObjects("torrents/info", { hashes: hash }),
		getObjects("torrents/files", { hash }),
		getObjects("torrents/trackers", { hash }),
	]);
	if (!torrent) throw new ServiceError("not_found");
	return {
		directory: readOptionalString(torrent.save_path),
		isForced: readBoolean(torrent.force_start),
		files: files.map(mapFile),
		swarm: {
			uploadedBytes: readNumber(torrent.uploaded),
			ratio: readNonNegative(torrent.ratio) ?? 0,
			seederCount: readNumber(torrent.num_seeds),
			leecherCount: readNumber(torrent.num_leechs),
			trackers: mapTrackers(trackers),
			speedLimits: { downloadBps: null, uploadBps: null },
			isSequential: null,
			shareLimitAction: "stop",
		},
		articleHealth: null,
	};
}
