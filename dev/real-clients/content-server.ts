import { randomBytes } from "node:crypto";
import { createServer, type IncomingMessage, type ServerResponse } from "node:http";
import { closeServer, LOOPBACK_ADDRESS, listen } from "../fake-servers/listen";
import { createTorrentFile, PIECE_BYTES } from "../testing/torrent-file";

const PIECE_COUNT = 16_384;
const CHUNK_BYTES = 16_384;
const CHUNK_INTERVAL_MS = 50;

/** A throttled web seed, so that a torrent progresses without a tracker or a peer. Also hosts files. */
export class ContentServer {
	private url = "";
	private readonly piece = randomBytes(PIECE_BYTES);
	private readonly filesByPath = new Map<string | undefined, Uint8Array>();
	private readonly server = createServer((request, response) => {
		const file = this.filesByPath.get(request.url);
		response.setHeader("Content-Type", "application/octet-stream");
		if (file) response.end(file);
		else this.sendRange(request, response);
	});

	async start(): Promise<void> {
		this.url = `http://${LOOPBACK_ADDRESS}:${await listen(this.server, LOOPBACK_ADDRESS, 0)}`;
	}

	stop(): Promise<void> {
		return closeServer(this.server);
	}

	/** A torrent of 1 GiB that this server seeds. */
	createTorrent(name: string): Uint8Array<ArrayBuffer> {
		const webSeedUrl = `${this.url}/seed/${name}`;
		return createTorrentFile({ name, pieceCount: PIECE_COUNT, piece: this.piece, webSeedUrl });
	}

	/** Returns the file's URL. */
	hostFile(name: string, bytes: Uint8Array): string {
		this.filesByPath.set(`/${name}`, bytes);
		return `${this.url}/${name}`;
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
