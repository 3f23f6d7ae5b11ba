import type { OpenSocket } from "~/platform/socket/types";
import { isObject, readArray, type Unverified } from "../http/decode";
import type { SocketTarget } from "../http/http-client";
import type { HubRecordWire } from "./wire/hub";

export const RECORD_SEPARATOR = "\x1e";
export const RECORD_TYPES = { invocation: 1, ping: 6, close: 7 } as const;

const HANDSHAKE = JSON.stringify({ protocol: "json", version: 1 }) + RECORD_SEPARATOR;

/** The hub pings every 15 s. The client sends none, because its first ping would start the hub's own timeout. */
export const IDLE_TIMEOUT_MS = 40_000;

type HubHandlers = {
	onConnect(): void;
	onInvocation(argument: unknown): void;
	onDisconnect(): void;
};

/** Skips a record that is not a JSON object. */
function parseRecords(frame: string): Unverified<HubRecordWire>[] {
	return frame.split(RECORD_SEPARATOR).flatMap((text) => {
		try {
			return [JSON.parse(text)].filter(isObject);
		} catch {
			return [];
		}
	});
}

/**
 * Listens to a SignalR hub in its JSON protocol, without negotiation. Returns the function that closes
 * the connection, after which no handler is called.
 */
export function connectHub(
	openSocket: OpenSocket,
	{ url, headers }: SocketTarget,
	handlers: HubHandlers,
): () => void {
	let isClosed = false;
	let idleTimer = setTimeout(disconnect, IDLE_TIMEOUT_MS);

	function closeSocket(): void {
		isClosed = true;
		clearTimeout(idleTimer);
		socket.close();
	}

	function disconnect(): void {
		if (isClosed) return;
		closeSocket();
		handlers.onDisconnect();
	}

	function handleRecord({ type, error, arguments: values }: Unverified<HubRecordWire>): void {
		if (isClosed) return;
		clearTimeout(idleTimer);
		idleTimer = setTimeout(disconnect, IDLE_TIMEOUT_MS);
		if (type === RECORD_TYPES.close || error !== undefined) disconnect();
		else if (type === RECORD_TYPES.invocation) handlers.onInvocation(readArray(values)[0]);
		// Only the answer to the handshake has no `type`.
		else if (type === undefined) handlers.onConnect();
	}

	const socket = openSocket(
		url,
		{
			onOpen: () => (isClosed ? socket.close() : socket.send(HANDSHAKE)),
			onMessage: (frame) => parseRecords(frame).forEach(handleRecord),
			onClose: disconnect,
		},
		headers,
	);
	return closeSocket;
}
