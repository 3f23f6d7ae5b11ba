import type { Transport } from "./types";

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
			return {
				status: response.status,
				headers: response.headers,
				text: () => response.text(),
				arrayBuffer: () => response.arrayBuffer(),
				// On a phone, `text` decodes in native code and a stream would decode in JavaScript.
				stream: isBrowser ? response.body : null,
			};
		},
	};
}
