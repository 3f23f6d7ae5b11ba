import { toUint8Array } from "js-base64";
import uuid from "react-native-uuid";
import type { NetworkModule } from "../../../modules/cuestack-network/types";
import { createFetchTransport } from "./fetch-transport";
import type { Transport, TransportRequest, TransportResponse } from "./types";

async function sendInsecureRequest(
	networkModule: NetworkModule,
	{ url, method, headers, body, signal, isBinary = false }: TransportRequest,
): Promise<TransportResponse> {
	if (signal.aborted) throw new Error("The request's signal was aborted before it was sent");
	const id = uuid.v4();
	const cancelRequest = () => networkModule.cancelRequest(id);
	signal.addEventListener("abort", cancelRequest);
	try {
		const response = await networkModule.sendInsecureRequest(
			{ id, url, method, headers, isBinary },
			typeof body === "string" ? new TextEncoder().encode(body) : (body ?? null),
		);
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

/** Only the HTTPS requests of an instance that ignores certificate errors go through the native module. */
export function createNativeTransport(
	fetchFunction: typeof fetch,
	networkModule: NetworkModule,
): Transport {
	const standardTransport = createFetchTransport(fetchFunction, false);
	return {
		isBrowser: false,
		send: (request) =>
			request.allowInsecure && request.url.startsWith("https:")
				? sendInsecureRequest(networkModule, request)
				: standardTransport.send(request),
	};
}
