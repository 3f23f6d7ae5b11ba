import type { Transport } from "./types";

export function createFetchTransport(fetchFunction: typeof fetch, isBrowser: boolean): Transport {
	return {
		isBrowser,
		send: ({ url, method, headers, body, signal, browserCredentials = "same-origin", isOpaque }) =>
			fetchFunction(url, {
				method,
				headers,
				body,
				signal,
				redirect: "manual",
				credentials: isBrowser ? browserCredentials : "omit",
				// A browser refuses "no-cors" with any other redirect mode.
				...(isBrowser && isOpaque && { mode: "no-cors", redirect: "follow" }),
			}),
	};
}
