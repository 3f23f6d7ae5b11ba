import {
	Agent,
	createServer,
	type IncomingMessage,
	type RequestListener,
	type Server,
} from "node:http";
import type { Socket } from "node:net";
import { createProxyServer, type ServerOptions } from "http-proxy-3";

/** Below the 5 s after which a Node server closes an idle connection, so that none is reused while it closes. */
const IDLE_CONNECTION_TIMEOUT_MS = 2_000;

/**
 * Serves the app and each service on one origin, as a real stack's reverse proxy does.
 * `/name/...` goes to the target mounted as `name`, without that prefix.
 */
export class ReverseProxy {
	readonly server: Server;
	/** What serves every other path: a request listener, or the address of the Expo dev server. */
	appTarget: RequestListener | string = (_request, response) => response.writeHead(404).end();
	private readonly targets = new Map<string, string>();
	private readonly upgradedSockets = new Set<Socket>();
	private readonly proxy = createProxyServer();
	/** Without an agent, the proxy closes both of its connections after each response. */
	private agent: Agent | undefined;

	constructor() {
		this.server = createServer((request, response) => {
			const route = this.resolveRoute(request);
			if (typeof route === "function") return route(request, response);
			this.proxy.web(request, response, { ...route, agent: this.agent }, () => response.destroy());
		});
		// A closed page resets its WebSocket, and an error without a listener would end the process.
		this.proxy.on("error", (_error, _request, connection) => connection.destroy());
		this.server.on("upgrade", (request, socket: Socket, head) => {
			const route = this.resolveRoute(request);
			if (typeof route === "function") return socket.destroy();
			this.upgradedSockets.add(socket.on("close", () => this.upgradedSockets.delete(socket)));
			this.proxy.ws(request, socket, head, route, () => socket.destroy());
		});
	}

	/** Not for a browser, which repeats a request when a fault resets a reused connection. */
	enableKeepAlive(): void {
		this.agent = new Agent({ keepAlive: true, timeout: IDLE_CONNECTION_TIMEOUT_MS });
		this.server.keepAliveTimeout = 0;
	}

	mount(name: string, targetUrl: string): void {
		this.targets.set(name, targetUrl);
	}

	/**
	 * `closeAllConnections` does not close WebSockets, and a half-open one keeps the server from
	 * closing.
	 */
	closeWebSockets(): void {
		for (const socket of this.upgradedSockets) socket.destroy();
	}

	/** Also strips the mount prefix from `request.url`. */
	private resolveRoute(request: IncomingMessage): ServerOptions | RequestListener {
		const [, name = "", rest = ""] = /^\/([^/?]*)(.*)$/.exec(request.url ?? "") ?? [];
		const target = this.targets.get(name);
		if (target) {
			request.url = rest.startsWith("/") ? rest : `/${rest}`;
			return { target, xfwd: true, cookiePathRewrite: `/${name}/` };
		}
		return typeof this.appTarget === "string" ? { target: this.appTarget } : this.appTarget;
	}
}
