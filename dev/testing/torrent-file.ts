import { createHash } from "node:crypto";

export const PIECE_BYTES = 65_536;

type BencodeValue = string | number | Buffer | BencodeValue[] | { [key: string]: BencodeValue };

function encodeBencode(value: BencodeValue): Buffer {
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

type TorrentOptions = { name: string; pieceCount: number; piece: Buffer; webSeedUrl?: string };

/** A private single-file torrent whose content is `piece`, repeated `pieceCount` times. */
export function createTorrentFile({ name, pieceCount, piece, webSeedUrl }: TorrentOptions) {
	const pieceHash = createHash("sha1").update(piece).digest();
	const info = {
		length: pieceCount * PIECE_BYTES,
		name,
		"piece length": PIECE_BYTES,
		pieces: Buffer.alloc(pieceCount * pieceHash.length, pieceHash),
		private: 1,
	};
	return new Uint8Array(encodeBencode({ info, "url-list": webSeedUrl ? [webSeedUrl] : [] }));
}
