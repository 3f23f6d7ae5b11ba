import { once } from "node:events";
import { createServer as createHttp1Server } from "node:http";
import { createServer as createHttp2Server } from "node:http2";
import type { AddressInfo, Server, Socket } from "node:net";
import { getRequestListener } from "@hono/node-server";
import { Hono } from "hono";
import { LOOPBACK_ADDRESS } from "../fake-servers/listen";

export type LoopbackServer = { url: string; port: number; stop(): Promise<void> };

/** Binds `server` to a free loopback port. `stop` also closes its open connections. */
export async function listenOnLoopback(server: Server): Promise<LoopbackServer> {
	const sockets = new Set<Socket>();
	server.on("connection", (socket) => {
		sockets.add(socket);
		socket.on("close", () => sockets.delete(socket));
	});
	await once(server.listen(0, LOOPBACK_ADDRESS), "listening");
	const { port } = server.address() as AddressInfo;
	return {
		url: `http://${LOOPBACK_ADDRESS}:${port}`,
		port,
		async stop() {
			const closed = once(server.close(), "close");
			for (const socket of sockets) socket.destroy();
			await closed;
		},
	};
}

/** "h2c" is HTTP/2 without TLS, which refuses HTTP/1.1 clients. */
export function serveOnLoopback(
	app: Hono,
	protocol: "http1" | "h2c" = "http1",
): Promise<LoopbackServer> {
	const listener = getRequestListener(app.fetch, { overrideGlobalObjects: false });
	return listenOnLoopback(
		protocol === "h2c" ? createHttp2Server(listener) : createHttp1Server(listener),
	);
}

/** Answers like a reverse proxy whose upstream server is down. */
export function serveBadGateway(): Promise<LoopbackServer> {
	return serveOnLoopback(new Hono().all("*", ({ body }) => body(null, 502)));
}
