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
	const cancelRequest = () => networkModule.cancelRequest(id);
	signal.addEventListener("abort", cancelRequest);
	try {
		const response = await networkModule.sendRequest(
			{ id, url, method, headers, isBinary, pinnedFingerprint },
			typeof body === "string" ? new TextEncoder().encode(body) : (body ?? null),
		);
		if ("untrustedFingerprint" in response)
			throw new UntrustedCertificateError(response.untrustedFingerprint);
		return {
			status: response.status,
			headers: { get: (name) => response.headers[name.toLowerCase()] ?? null },
			text: async () => response.body,
			arrayBuffer: async () => new Uint8Array(toUint8Array(response.body)).buffer,
		};
	} finally {
		signal.removeEventListener("abort", cancelRequest);
	}
}

/**
 * The native module sends the requests that can need a pinned certificate. It also downloads images,
 * because Expo's fetch on Android reports an interrupted body as complete, which would then be cached.
 */
export function createNativeTransport(
	fetchFunction: typeof fetch,
	networkModule: NetworkModule,
): Transport {
	const standardTransport = createFetchTransport(fetchFunction, false);
	return {
		isBrowser: false,
		send: (request) =>
			request.isBinary || (request.allowInsecure && request.url.startsWith("https:"))
				? sendModuleRequest(networkModule, request)
				: standardTransport.send(request),
	};
}
