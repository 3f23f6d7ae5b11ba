import type { IncomingMessage } from "node:http";
import type { Duplex } from "node:stream";
import { type WebSocket, WebSocketServer } from "ws";
import { RECORD_SEPARATOR, RECORD_TYPES } from "~/api/servarr/signalr";
import type { HubMessageWire, HubRecordWire } from "~/api/servarr/wire/hub";
import { refuseUpgrade } from "../listen";

const PING_INTERVAL_MS = 15_000;
const TICK_INTERVAL_MS = 1_000;

function sendRecord(client: WebSocket, record: HubRecordWire): void {
	client.send(JSON.stringify(record) + RECORD_SEPARATOR);
}

/** The SignalR hub at `/signalr/messages`. It delivers a message only to the clients of that moment. */
export class FakeHub {
	/** Called every second while a client is connected. */
	onTick: () => void = () => {};
	private readonly sockets = new Set<WebSocket>();
	/** The sockets that have completed the handshake. */
	private readonly clients = new Set<WebSocket>();

	/** Sonarr 5 has two `apiVersions`, and sends each message once for each. */
	constructor(
		private readonly apiKey: string,
		private readonly apiVersions: (number | undefined)[],
	) {}

	get clientCount(): number {
		return this.clients.size;
	}

	handleUpgrade(request: IncomingMessage, socket: Duplex, head: Buffer): void {
		const { pathname, searchParams } = new URL(request.url ?? "", "http://localhost");
		const key = request.headers["x-api-key"] ?? searchParams.get("access_token");
		if (pathname !== "/signalr/messages") refuseUpgrade(socket, 404);
		else if (key !== this.apiKey) refuseUpgrade(socket, 401);
		else
			new WebSocketServer({ noServer: true }).handleUpgrade(request, socket, head, (client) =>
				this.acceptClient(client),
			);
	}

	publish(name: string, body: HubMessageWire["body"] = { action: "sync" }): void {
		for (const client of this.clients)
			for (const version of this.apiVersions)
				sendRecord(client, {
					type: RECORD_TYPES.invocation,
					target: "receiveMessage",
					arguments: [{ name, version, body }],
				});
	}

	/** Ends every connection without a close frame, as a restart or a lost network does. */
	dropClients(): void {
		for (const socket of this.sockets) socket.terminate();
		this.clients.clear();
	}

	private acceptClient(client: WebSocket): void {
		const timers = [
			setInterval(() => sendRecord(client, { type: RECORD_TYPES.ping }), PING_INTERVAL_MS),
			setInterval(() => this.onTick(), TICK_INTERVAL_MS),
		];
		this.sockets.add(client);
		client.on("error", () => client.terminate());
		client.on("close", () => {
			for (const timer of timers) clearInterval(timer);
			this.sockets.delete(client);
			this.clients.delete(client);
		});
		client.once("message", (data) => {
			if (String(data) !== `{"protocol":"json","version":1}${RECORD_SEPARATOR}`) {
				sendRecord(client, { error: "Handshake was canceled." });
				return client.close();
			}
			sendRecord(client, {});
			this.clients.add(client);
			this.publish("version", {});
		});
	}
}
