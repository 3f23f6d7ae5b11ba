import { toUint8Array } from "js-base64";
import uuid from "react-native-uuid";
import type { NetworkModule } from "../../../modules/cuestack-network/types";
import { createFetchTransport } from "./fetch-transport";
import {
	type Transport,
	type TransportRequest,
	type TransportResponse,
	UntrustedCertificateError,
} from "./types";

async function sendModuleRequest(
	networkModule: NetworkModule,
	{
		url,
		method,
		headers,
		body,
		signal,
		isBinary = false,
		pinnedFingerprint = "",
	}: TransportRequest,
): Promise<TransportResponse> {
	if (signal.aborted) throw new Error("The request's signal was aborted before it was sent");
	const id = uuid.v4();
	signal.addEventListener("abort", () => networkModule.cancelRequest(id));
	const response = await networkModule.sendRequest(
		{ id, url, method, headers, isBinary, pinnedFingerprint },
		typeof body === "string" ? new TextEncoder().encode(body) : (body ?? null),
	);
	if ("untrustedFingerprint" in response)
		throw new UntrustedCertificateError(response.untrustedFingerprint);

	let hasEnded = false;
	async function readTextChunk(): Promise<string | null> {
		if (hasEnded) return null;
		const { text, isLast } = await networkModule.readBodyChunk(id);
		hasEnded = isLast;
		return text;
	}
	return {
		status: response.status,
		headers: { get: (name) => response.headers[name.toLowerCase()] ?? null },
		readTextChunk,
		async readBinaryChunk() {
			const text = await readTextChunk();
			return text === null ? null : toUint8Array(text);
		},
	};
}

/**
 * The native module sends the requests that can need a pinned certificate. It also reads large bodies
 * and images: Expo's fetch buffers whatever JavaScript has not read yet, leaves the decoding of a stream
 * to JavaScript, and on Android can report an interrupted body as complete.
 */
export function createNativeTransport(
	fetchFunction: typeof fetch,
	networkModule: NetworkModule,
): Transport {
	const standardTransport = createFetchTransport(fetchFunction, false);
	return {
		isBrowser: false,
		send: (request) =>
			request.isBinary ||
			request.isLarge ||
			(request.allowInsecure && request.url.startsWith("https:"))
				? sendModuleRequest(networkModule, request)
				: standardTransport.send(request),
	};
}
