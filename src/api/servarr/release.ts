import type { DownloadProtocol, Release } from "~/models/library/release";
import {
	type JsonObject,
	readEnum,
	readNumber,
	readObject,
	readOptionalNumber,
	readOptionalString,
	readString,
	readStrings,
} from "../http/decode";

const PROTOCOLS: Record<string, DownloadProtocol> = {
	torrent: "torrent",
	usenet: "usenet",
	TorrentDownloadProtocol: "torrent",
	UsenetDownloadProtocol: "usenet",
};

export function readProtocol(value: unknown): DownloadProtocol | null {
	return readEnum<DownloadProtocol | null>(value, PROTOCOLS, null);
}

export function readQualityName(quality: unknown): string | null {
	return readOptionalString(readObject(readObject(quality).quality).name);
}

export function mapRelease(instanceId: string, raw: JsonObject): Release {
	return {
		instanceId,
		guid: readString(raw.guid),
		indexerId: readNumber(raw.indexerId),
		indexerName: readString(raw.indexer),
		title: readString(raw.title),
		protocol: readProtocol(raw.protocol),
		sizeBytes: readNumber(raw.size),
		ageHours: readOptionalNumber(raw.ageHours),
		seederCount: readOptionalNumber(raw.seeders),
		quality: readQualityName(raw.quality),
		score: readOptionalNumber(raw.customFormatScore),
		rejections: readStrings(raw.rejections),
	};
}
