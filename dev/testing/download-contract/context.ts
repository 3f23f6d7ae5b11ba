import type { DownloadClient } from "~/api/capabilities/download-client";
import type { Connection } from "~/api/http/http-client";
import { SERVICES } from "~/api/registry";
import type { Download, TransferState } from "~/models/queue/download";
import type { AddOptions, DownloadSource } from "~/models/queue/download-source";
import type { FakeClientName } from "../../fake-servers/download-store";
import { waitUntil } from "../wait-until";

/** Complete torrents with several files. All but `public` are private. `cross_seed` reuses the files of its name,
 * and `revoked` is unregistered from its first reannounce on. */
export type TorrentFixture =
	| "seeding"
	| "public"
	| "cross_seed"
	| "unregistered"
	| "revoked"
	| "failing_tracker"
	| "with_peer";

/** `running_script` does not end by itself, and `awaiting_processing` needs such a job ahead of it. */
export type UsenetFixture =
	| "completed"
	| "failed"
	| "running_script"
	| "awaiting_processing"
	| "failed_script"
	| "with_finished_file"
	| "with_repair_files";

/** A fake or real download client that has the category "tv". */
export type ContractTarget = {
	createConnection(): Connection;
	/** A file or link for a download named `name` that takes minutes to finish. */
	createSource(name: string, type: DownloadSource["type"]): DownloadSource;
	/** A link that answers 404. */
	createBrokenLink(): DownloadSource;
	/** Gives the client a download named `name` that reaches the state `fixture`. */
	addFixture(name: string, fixture: TorrentFixture | UsenetFixture): Promise<void>;
	/** The number of files that exist of the download named `name`. */
	countFiles(name: string): number;
	hasFile(path: string): boolean;
	restart(): Promise<void>;
	/** Restarts the client without the files of `name`. Returns a function that brings them back. */
	unmountData(name: string): Promise<() => void>;
};

export function createDownloadClient(type: FakeClientName, connection: Connection): DownloadClient {
	return SERVICES[type].createClient(connection) as DownloadClient;
}

/** A real client starts its first transfer after up to a minute. */
const FIRST_TRANSFER_TIMEOUT_MS = 90_000;

/** The client of the running test. A `read` method reads once, so it shows what a write has confirmed. */
export class ContractContext {
	client!: DownloadClient;
	private nameCount = 0;

	constructor(
		readonly type: FakeClientName,
		readonly target: ContractTarget,
	) {}

	createName(): string {
		this.nameCount += 1;
		return `contract-${this.nameCount}`;
	}

	hasData(name: string): boolean {
		return this.target.countFiles(name) > 0;
	}

	async readDownload(name: string): Promise<Download | undefined> {
		return (await this.client.listDownloads()).downloads.find((download) => download.name === name);
	}

	async readTransfer(): Promise<TransferState> {
		return (await this.client.listDownloads()).transfer;
	}

	waitForDownload(name: string, expected: object = {}, timeoutMs?: number): Promise<Download> {
		return waitUntil(async () => {
			const download = await this.readDownload(name);
			expect(download).toMatchObject(expected);
			return download as Download;
		}, timeoutMs);
	}

	async addDownload(
		options: Partial<AddOptions> = {},
		sourceType: DownloadSource["type"] = "file",
	) {
		const name = this.createName();
		const source = this.target.createSource(name, sourceType);
		expect(await this.client.addDownload(source, { category: null, ...options })).toBe("added");
		const download = await this.readDownload(name);
		expect(download).toBeDefined();
		return { ...(download as Download), source };
	}

	async addProgressingDownload() {
		const { name, source } = await this.addDownload();
		return waitUntil(async () => {
			const download = await this.waitForDownload(name, { state: "downloading" });
			expect(download.downloadedBytes).toBeGreaterThan(0);
			expect(download.speedBps).toBeGreaterThan(0);
			expect(this.hasData(name)).toBe(true);
			return { ...download, source };
		}, FIRST_TRANSFER_TIMEOUT_MS);
	}

	/** Waits until the download matches `expected`. */
	async addFixture(fixture: TorrentFixture | UsenetFixture, expected: object): Promise<Download> {
		const name = this.createName();
		await this.target.addFixture(name, fixture);
		// A new client reads NZBGet's history at once. The old one would wait for `HISTORY_INTERVAL_MS`.
		this.client = createDownloadClient(this.type, this.target.createConnection());
		return this.waitForDownload(name, expected, FIRST_TRANSFER_TIMEOUT_MS);
	}

	addSeedingTorrent(fixture: TorrentFixture = "seeding"): Promise<Download> {
		return this.addFixture(fixture, { state: "completed", activity: "seeding" });
	}
}

/** Gives each test a new client, and removes every download after it. */
export function setUpContract(type: FakeClientName, target: ContractTarget): ContractContext {
	const context = new ContractContext(type, target);
	beforeEach(() => {
		context.client = createDownloadClient(type, target.createConnection());
	});
	afterEach(async () => {
		const { client } = context;
		// NZBGet closes a connection after a 401 without announcing it, which fails the next request.
		const { downloads, transfer } = await waitUntil(() => client.listDownloads());
		await client.removeDownloads(
			downloads.map(({ id }) => id),
			{ deleteData: true },
		);
		if (transfer.isPaused) await client.setClientPaused?.(false);
	});
	return context;
}
