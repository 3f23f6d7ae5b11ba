import { createFetchTransport } from "~/platform/transport/fetch-transport";
import type { Transport } from "~/platform/transport/types";

/** The address of a fake that serves the requests, a handler, or a host that never answers. */
export type Route =
	string | ((url: URL, headers: Headers) => Response | Promise<Response>) | "hang";

type VirtualRequest = { url: string; headers: Record<string, string>; body: unknown };

function waitForAbort(signal?: AbortSignal | null): Promise<never> {
	return new Promise((_resolve, reject) => signal?.addEventListener("abort", reject));
}

/** Gives fakes invented addresses. A request to any other address fails without opening a socket. */
export class VirtualNetwork {
	readonly requests: VirtualRequest[] = [];
	readonly transport: Transport;

	/** Each key of `routes` is an address prefix, such as `http://nas:8989` or `https://example.com/tv`. */
	constructor(
		public routes: Record<string, Route> = {},
		private readonly fetchFunction: typeof fetch = fetch,
	) {
		this.transport = createFetchTransport(
			(url, init) => this.routeRequest(String(url), init),
			false,
		);
	}

	listRequests(prefix: string): VirtualRequest[] {
		return this.requests.filter(({ url }) => url.startsWith(prefix));
	}

	private async routeRequest(url: string, init: RequestInit = {}): Promise<Response> {
		const headers = (init.headers ?? {}) as Record<string, string>;
		this.requests.push({ url, headers, body: init.body });
		const entry = Object.entries(this.routes).find(([prefix]) => url.startsWith(`${prefix}/`));
		if (!entry) throw new TypeError(`No route for url=${url}`);
		const [prefix, route] = entry;
		if (route === "hang") return waitForAbort(init.signal);
		if (typeof route === "function") return route(new URL(url), new Headers(headers));
		return this.fetchFunction(route + url.slice(prefix.length), init);
	}
}
