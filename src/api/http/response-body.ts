import type { TransportResponse } from "~/platform/transport/types";
import { ServiceError } from "./service-error";

/** The limit of a buffered body, which fits about 40,000 of qBittorrent's torrents. A library is streamed instead. */
export const MAX_RESPONSE_BYTES = 64_000_000;

/** Throws `response_too_large` as soon as the declared or the received length exceeds `maxLength`. */
async function readChunks<Chunk extends { length: number }>(
	{ headers }: TransportResponse,
	readChunk: () => Promise<Chunk | null>,
	maxLength: number,
): Promise<Chunk[]> {
	if (Number(headers.get("content-length")) > maxLength)
		throw new ServiceError("response_too_large");
	const chunks: Chunk[] = [];
	let length = 0;
	for (let chunk = await readChunk(); chunk !== null; chunk = await readChunk()) {
		length += chunk.length;
		if (length > maxLength) throw new ServiceError("response_too_large");
		chunks.push(chunk);
	}
	return chunks;
}

/** Without a declared length, each character counts as one byte. */
export async function readText(
	response: TransportResponse,
	maxBytes: number = MAX_RESPONSE_BYTES,
): Promise<string> {
	return (await readChunks(response, response.readTextChunk, maxBytes)).join("");
}

export async function readBytes(
	response: TransportResponse,
	maxBytes: number,
): Promise<ArrayBuffer> {
	const chunks = await readChunks(response, response.readBinaryChunk, maxBytes);
	const bytes = new Uint8Array(chunks.reduce((total, { length }) => total + length, 0));
	let offset = 0;
	for (const chunk of chunks) {
		bytes.set(chunk, offset);
		offset += chunk.length;
	}
	return bytes.buffer;
}
