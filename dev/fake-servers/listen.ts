import { once } from "node:events";
import { type Server, STATUS_CODES } from "node:http";
import type { AddressInfo } from "node:net";
import type { Duplex } from "node:stream";

export const LOOPBACK_ADDRESS = "127.0.0.1";

/** Returns the port that `server` listens on. Port 0 selects a free one. */
export async function listen(server: Server, host: string, port: number): Promise<number> {
	await once(server.listen(port, host), "listening");
	return (server.address() as AddressInfo).port;
}

export async function closeServer(server: Server): Promise<void> {
	server.close();
	server.closeAllConnections();
	await once(server, "close");
}

export function refuseUpgrade(socket: Duplex, status: number): void {
	socket.end(`HTTP/1.1 ${status} ${STATUS_CODES[status]}\r\nConnection: close\r\n\r\n`);
}
