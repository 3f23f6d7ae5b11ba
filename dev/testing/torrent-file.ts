import { createHash } from "node:crypto";

export const PIECE_BYTES = 65_536;

type BencodeValue = string | number | Buffer | BencodeValue[] | { [key: string]: BencodeValue };

export function encodeBencode(value: BencodeValue): Buffer {
	if (typeof value === "number") return Buffer.from(`i${value}e`);
	if (typeof value === "string") return encodeBencode(Buffer.from(value));
	if (Buffer.isBuffer(value)) return Buffer.concat([Buffer.from(`${value.length}:`), value]);
	const items = Array.isArray(value)
		? value
		: Object.entries(value)
				.sort(([left], [right]) => (left < right ? -1 : 1))
				.flat(1);
	const prefix = Buffer.from(Array.isArray(value) ? "l" : "d");
	return Buffer.concat([prefix, ...items.map(encodeBencode), Buffer.from("e")]);
}

type TorrentOptions = {
	name: string;
	pieceCount: number;
	piece: Buffer;
	webSeedUrl?: string;
	announceUrl?: string;
	isPrivate?: boolean;
	/** Makes it a directory in which each file is one piece. */
	fileNames?: string[];
	/** Changes the hash and nothing else, as for a cross-seed. */
	source?: string;
};

/** A torrent whose content is `piece`, repeated `pieceCount` times. By default it is private and one file. */
export function createTorrentFile(options: TorrentOptions): Uint8Array<ArrayBuffer> {
	const {
		name,
		pieceCount,
		piece,
		webSeedUrl,
		announceUrl,
		isPrivate = true,
		fileNames,
		source,
	} = options;
	const pieceHash = createHash("sha1").update(piece).digest();
	const info: Record<string, BencodeValue> = {
		name,
		"piece length": PIECE_BYTES,
		pieces: Buffer.alloc(pieceCount * pieceHash.length, pieceHash),
	};
	if (fileNames)
		info.files = fileNames.map((fileName) => ({ length: PIECE_BYTES, path: [fileName] }));
	else info.length = pieceCount * PIECE_BYTES;
	if (isPrivate) info.private = 1;
	if (source) info.source = source;
	const torrent = {
		info,
		"url-list": webSeedUrl ? [webSeedUrl] : [],
		...(announceUrl && { announce: announceUrl }),
	};
	return new Uint8Array(encodeBencode(torrent));
}
