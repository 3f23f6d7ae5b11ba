import { randomBytes } from "node:crypto";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import { connect, type Socket } from "node:net";
import { join } from "node:path";
import { TRACKER_PASSKEY } from "../fake-servers/download-records";
import { closeServer, LOOPBACK_ADDRESS, listen } from "../fake-servers/listen";
import type { TorrentFixture } from "../testing/download-contract/context";
import { createTorrentFile, encodeBencode, PIECE_BYTES } from "../testing/torrent-file";
import { writeFile } from "./processes";

const PIECE_COUNT = 16_384;
const CHUNK_BYTES = 16_384;
const CHUNK_INTERVAL_MS = 50;

const FILE_NAMES = ["a.bin", "b.bin", "c.bin"];
const HANDSHAKE_PREFIX = Buffer.from(`\x13BitTorrent protocol${"\0".repeat(8)}`, "latin1");

/** A tracker, a file host, and a throttled web seed, with which a torrent progresses without a peer. */
export class ContentServer {
	private url = "";
	private readonly piece = randomBytes(PIECE_BYTES);
	private readonly filesByPath = new Map<string | undefined, Uint8Array>();
	private readonly peerSockets: Socket[] = [];
	private readonly server = createServer((request, response) => {
		const { url = "" } = request;
		const file = this.filesByPath.get(url);
		response.setHeader("Content-Type", "application/octet-stream");
		if (file) response.end(file);
		else if (url.startsWith("/seed/")) this.sendRange(request, response);
		else if (url.startsWith("/announce/")) this.answerAnnounce(url, response);
		else response.writeHead(404).end();
	});

	async start(): Promise<void> {
		this.url = `http://${LOOPBACK_ADDRESS}:${await listen(this.server, LOOPBACK_ADDRESS, 0)}`;
	}

	stop(): Promise<void> {
		for (const socket of this.peerSockets) socket.destroy();
		return closeServer(this.server);
	}

	/** A torrent of 1 GiB that this server seeds. */
	createTorrent(name: string): Uint8Array<ArrayBuffer> {
		const webSeedUrl = `${this.url}/seed/${name}`;
		return createTorrentFile({ name, pieceCount: PIECE_COUNT, piece: this.piece, webSeedUrl });
	}

	/** Writes the torrent's files into `directory`, so that a client finds it complete. */
	createCompleteTorrent(
		name: string,
		fixture: TorrentFixture,
		directory: string,
	): Uint8Array<ArrayBuffer> {
		if (fixture !== "cross_seed") {
			for (const fileName of FILE_NAMES) writeFile(join(directory, name, fileName), this.piece);
		}
		return createTorrentFile({
			name,
			piece: this.piece,
			pieceCount: FILE_NAMES.length,
			fileNames: FILE_NAMES,
			isPrivate: fixture !== "public",
			source: fixture,
			// libtorrent contacts a loopback tracker only when the path starts with "/announce".
			announceUrl: `${this.url}/announce/${fixture}/${TRACKER_PASSKEY}`,
		});
	}

	getBrokenUrl(): string {
		return `${this.url}/404`;
	}

	/** Returns the file's URL. */
	hostFile(name: string, bytes: Uint8Array): string {
		this.filesByPath.set(`/${name}`, bytes);
		return `${this.url}/${name}`;
	}

	private answerAnnounce(url: string, response: ServerResponse): void {
		const fixture = url.split("/")[2];
		const isRevoked = fixture === "revoked" && !/event=\w/.test(url);
		if (fixture === "failing_tracker") response.writeHead(503).end();
		else if (fixture === "unregistered" || isRevoked)
			response.end(encodeBencode({ "failure reason": "Unregistered torrent" }));
		else response.end(encodeBencode({ interval: 1800, "min interval": 1, peers: "" }));
		if (fixture === "with_peer" && url.includes("event=started")) this.connectAsPeer(url);
	}

	/** Connects to the client that sent the announce `url`, as a peer that has no piece. */
	private connectAsPeer(url: string): void {
		const encodedHash = /info_hash=([^&]+)/.exec(url)?.[1] ?? "";
		const hash = encodedHash.replace(/%(..)/g, (_, hex) =>
			String.fromCharCode(Number.parseInt(hex, 16)),
		);
		const socket = connect(Number(/[?&]port=(\d+)/.exec(url)?.[1]), LOOPBACK_ADDRESS);
		socket.on("error", () => socket.destroy()).resume();
		socket.write(Buffer.concat([HANDSHAKE_PREFIX, Buffer.from(hash, "latin1"), randomBytes(20)]));
		this.peerSockets.push(socket);
	}

	private sendRange(request: IncomingMessage, response: ServerResponse): void {
		const [, first = 0, last = 0] =
			/(\d+)-(\d+)/.exec(request.headers.range ?? "")?.map(Number) ?? [];
		response.writeHead(206, {
			"Content-Range": `bytes ${first}-${last}/${PIECE_COUNT * PIECE_BYTES}`,
			"Content-Length": last - first + 1,
		});
		let offset = first;
		const timer = setInterval(() => {
			const start = offset % PIECE_BYTES;
			const chunk = this.piece.subarray(start, start + Math.min(CHUNK_BYTES, last + 1 - offset));
			offset += chunk.length;
			response.write(chunk);
			if (offset <= last) return;
			clearInterval(timer);
			response.end();
		}, CHUNK_INTERVAL_MS);
		response.on("close", () => clearInterval(timer));
	}
}
