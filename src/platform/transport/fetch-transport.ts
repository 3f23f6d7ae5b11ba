import type { Transport, TransportResponse } from "./types";

export function toTransportResponse({ status, headers, body }: Response): TransportResponse {
	const reader = body?.getReader();
	const decoder = new TextDecoder();
	const readBinaryChunk = async () => (await reader?.read())?.value ?? null;
	return {
		status,
		headers,
		readBinaryChunk,
		async readTextChunk() {
			const bytes = await readBinaryChunk();
			return bytes ? decoder.decode(bytes, { stream: true }) : decoder.decode() || null;
		},
	};
}

export function createFetchTransport(fetchFunction: typeof fetch, isBrowser: boolean): Transport {
	return {
		isBrowser,
		async send({ url, method, headers, body, signal, browserCredentials, isOpaque }) {
			const response = await fetchFunction(url, {
				method,
				headers,
				body,
				signal,
				redirect: "manual",
				credentials: isBrowser ? (browserCredentials ?? "same-origin") : "omit",
				// A browser refuses "no-cors" with any other redirect mode.
				...(isBrowser && isOpaque && { mode: "no-cors", redirect: "follow" }),
			});
			return toTransportResponse(response);
		},
	};
}
