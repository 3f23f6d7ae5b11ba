import { createServer, type IncomingMessage, type Server } from "node:http";
import type { Duplex } from "node:stream";
import { getRequestListener, type HttpBindings } from "@hono/node-server";
import { Hono } from "hono";
import { compress } from "hono/compress";
import type { FakeService } from "./fake-service";
import { applyFault, type Fault } from "./faults";
import { refuseUpgrade } from "./listen";

export type RecordedRequest = {
	method: string;
	/** With its query string. */
	path: string;
	headers: Record<string, string>;
	body: string;
};

/** The HTTP server of one fake. It records requests, injects the fault and can compress responses. */
export class FakeHost {
	readonly server: Server;
	requests: RecordedRequest[] = [];
	fault: Fault | null = null;
	private createService = (): FakeService => ({ app: new Hono() });
	private service: FakeService | null = null;

	constructor(usesCompression: boolean) {
		const app = new Hono<{ Bindings: HttpBindings }>();
		if (usesCompression) app.use(compress());
		app.all("*", ({ req, env }) => this.handleRequest(req.raw, env));
		this.server = createServer(getRequestListener(app.fetch, { overrideGlobalObjects: false }));
		this.server.on("upgrade", (request, socket, head) => this.handleUpgrade(request, socket, head));
	}

	/** The first call after a reset creates the service. */
	getService(): FakeService {
		this.service ??= this.createService();
		return this.service;
	}

	/** `closeAllConnections` does not close WebSockets. */
	closeWebSockets(): void {
		this.service?.hub?.dropClients();
	}

	reset(createService: () => FakeService): void {
		this.closeWebSockets();
		this.createService = createService;
		this.service = null;
		this.requests = [];
		this.fault = null;
	}

	/** A fault of any type refuses the upgrades that it matches, as a proxy that does not forward them would. */
	private handleUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void {
		const { url: path = "", headers } = request;
		this.requests.push({
			method: "GET",
			path,
			headers: headers as Record<string, string>,
			body: "",
		});
		socket.on("error", () => socket.destroy());
		const { hub } = this.getService();
		const isAffected = this.fault && `GET ${path} `.includes(this.fault.match ?? "");
		if (hub && !isAffected) hub.handleUpgrade(request, socket, head);
		else refuseUpgrade(socket, 400);
	}

	private async handleRequest(request: Request, bindings: HttpBindings): Promise<Response> {
		const { method, url, headers } = request;
		const bytes = await request.arrayBuffer();
		const path = bindings.incoming.url ?? "";
		const body = new TextDecoder().decode(bytes);
		this.requests.push({ method, path, headers: Object.fromEntries(headers), body });

		const replay = new Request(url, { method, headers, body: bytes.byteLength > 0 ? bytes : null });
		// A request that a fault delays past a reset must not change the next service.
		const service = this.getService();
		const createResponse = async () => service.app.fetch(replay, bindings);
		const { fault } = this;
		const isAffected = fault && `${method} ${path} ${body}`.includes(fault.match ?? "");
		return isAffected ? applyFault(fault, bindings.incoming, createResponse) : createResponse();
	}
}
