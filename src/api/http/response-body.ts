import type { TransportResponse } from "~/platform/transport/types";
import { ServiceError } from "./service-error";

/**
 * A library of 40,000 movies is 160 to 320 MB. V8's maximum string length is only slightly larger
 * than this limit.
 */
export const MAX_RESPONSE_BYTES = 500_000_000;

function assertWithinLimit(byteCount: number, maxBytes: number): void {
	if (byteCount > maxBytes) throw new ServiceError("response_too_large");
}

function assertDeclaredLength(response: TransportResponse, maxBytes: number): void {
	assertWithinLimit(Number(response.headers.get("content-length")), maxBytes);
}

async function readStream(stream: ReadableStream<Uint8Array>, maxBytes: number): Promise<string> {
	const reader = stream.getReader();
	const decoder = new TextDecoder();
	let text = "";
	let byteCount = 0;
	for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
		byteCount += chunk.value.length;
		assertWithinLimit(byteCount, maxBytes);
		text += decoder.decode(chunk.value, { stream: true });
	}
	return text + decoder.decode();
}

/** Throws `response_too_large` as early as the transport reveals the size. */
export async function readText(response: TransportResponse, maxBytes: number): Promise<string> {
	assertDeclaredLength(response, maxBytes);
	if (response.stream) return readStream(response.stream, maxBytes);
	const text = await response.text();
	assertWithinLimit(text.length, maxBytes);
	return text;
}

export async function readBytes(
	response: TransportResponse,
	maxBytes: number,
): Promise<ArrayBuffer> {
	assertDeclaredLength(response, maxBytes);
	const bytes = await response.arrayBuffer();
	assertWithinLimit(bytes.byteLength, maxBytes);
	return bytes;
}
