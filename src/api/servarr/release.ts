import type { DownloadProtocol, Release, ReleaseFlag } from "~/models/library/release";
import {
	readEnum,
	readNumber,
	readObject,
	readObjects,
	readOptionalNumber,
	readOptionalString,
	readPositiveNumber,
	readString,
	readStrings,
	type Unverified,
} from "../http/decode";
import type { NamedWire, QualityWire } from "./wire/common";
import type { ReleaseWire } from "./wire/releases";

const PROTOCOLS: Record<string, DownloadProtocol> = {
	torrent: "torrent",
	usenet: "usenet",
	TorrentDownloadProtocol: "torrent",
	UsenetDownloadProtocol: "usenet",
};

/** Each flag's bits in Sonarr's and Lidarr's mask, and its names in Radarr and Prowlarr. */
const FLAGS: { flag: ReleaseFlag; mask: number; namePattern: RegExp }[] = [
	{ flag: "freeleech", mask: 1, namePattern: /freeleech$/i },
	{ flag: "partialFreeleech", mask: 2 | 32 | 64, namePattern: /halfleech|freeleech\d/i },
	{ flag: "doubleUpload", mask: 4, namePattern: /doubleupload/i },
	{ flag: "internal", mask: 8, namePattern: /internal/i },
	{ flag: "scene", mask: 16, namePattern: /scene/i },
	{ flag: "nuked", mask: 128, namePattern: /nuked/i },
];

function readFlags(value: unknown): ReleaseFlag[] {
	const bits = readNumber(value);
	const names = readStrings(value);
	return FLAGS.filter(
		({ mask, namePattern }) => (bits & mask) !== 0 || names.some((name) => namePattern.test(name)),
	).map(({ flag }) => flag);
}

/** The names in a list of languages or custom formats. */
export function readNames(value: unknown): string[] {
	return readStrings(readObjects<NamedWire>(value).map(({ name }) => name));
}

export function readProtocol(value: unknown): DownloadProtocol | null {
	return readEnum<DownloadProtocol | null>(value, PROTOCOLS, null);
}

export function readQualityName(quality: unknown): string | null {
	return readOptionalString(readObject<NamedWire>(readObject<QualityWire>(quality).quality).name);
}

export function mapRelease(instanceId: string, raw: Unverified<ReleaseWire>): Release {
	const { quality, languages, fullSeason, episodeNumbers } = raw;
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
		languages: readNames(languages),
		customFormats: readNames(raw.customFormats),
		flags: readFlags(raw.indexerFlags),
		isPack: fullSeason === true || raw.discography === true,
		mappedTitleId: readPositiveNumber(raw.mappedSeriesId ?? raw.mappedMovieId),
		grabMetadata: { quality, languages, fullSeason, episodeNumbers },
	};
}
