import { existsSync, mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, relative } from "node:path";
import type { Connection } from "~/api/http/http-client";
import { SERVICES } from "~/api/registry";
import type { DownloadSource } from "~/models/queue/download-source";
import { createFetchTransport } from "~/platform/transport/fetch-transport";
import type { FakeClientName } from "../fake-servers/download-store";
import { LOOPBACK_ADDRESS } from "../fake-servers/listen";
import { findFreePort } from "../free-port";
import { TEST_LOGINS } from "../test-logins";
import {
	type ContractTarget,
	createDownloadClient,
	type TorrentFixture,
	type UsenetFixture,
} from "../testing/download-contract/context";
import { CONFIGURATIONS } from "./configurations";
import { ContentServer } from "./content-server";
import { configureNewsServer, createNzb, type NzbContent } from "./news-server";
import { isInstalled, ProcessGroup } from "./processes";

const USENET_FIXTURES: Record<UsenetFixture, [content: NzbContent, category: string | null]> = {
	completed: ["small", null],
	failed: ["partly_missing", null],
	running_script: ["small", "slow"],
	awaiting_processing: ["small", null],
	failed_script: ["small", "failing"],
	with_finished_file: ["small_then_large", null],
	with_repair_files: ["with_repair_files", null],
};

/** The launchers that `.ci/unpack-debian-13-clients` writes. */
export const DEBIAN_13_PATH = `${process.env.DEBIAN_13_CLIENTS}/bin`;

export function listMissingPrograms(type: FakeClientName, searchPath?: string): string[] {
	return CONFIGURATIONS[type].requiredPrograms.filter(
		(program) => !isInstalled(program, searchPath),
	);
}

/** An installed download client, run from a temporary directory on free loopback ports. */
export class RealDaemon implements ContractTarget {
	private readonly contentServer = new ContentServer();
	private readonly isUsenet: boolean;
	private root = "";
	private port = 0;
	private daemon?: ProcessGroup;
	private newsServer?: ProcessGroup;

	/** `searchPath` replaces `PATH` for the client's programs. */
	constructor(
		private readonly type: FakeClientName,
		private readonly searchPath?: string,
	) {
		this.isUsenet = SERVICES[type].protocol === "usenet";
	}

	private get dataDirectory(): string {
		return join(this.root, "data");
	}

	async start(): Promise<void> {
		this.root = mkdtempSync(join(tmpdir(), `cuestack-${this.type}-`));
		mkdirSync(this.dataDirectory);
		await this.contentServer.start();
		const newsPort = await findFreePort();
		if (this.isUsenet) {
			this.newsServer = new ProcessGroup(this.root, [configureNewsServer(this.root, newsPort)]);
			await this.newsServer.start();
		}
		this.port = await findFreePort();
		const commands = await CONFIGURATIONS[this.type].configure({
			root: this.root,
			dataDirectory: this.dataDirectory,
			port: this.port,
			newsPort,
			secrets: TEST_LOGINS[this.type].secrets,
		});
		this.daemon = new ProcessGroup(this.root, commands, this.searchPath);
		await this.daemon.start();
	}

	async restart(): Promise<void> {
		await this.daemon?.stop();
		await this.daemon?.start();
	}

	async stop(): Promise<void> {
		await Promise.all([this.daemon?.stop(), this.newsServer?.stop(), this.contentServer.stop()]);
		rmSync(this.root, { recursive: true });
	}

	createConnection(): Connection {
		return {
			instanceId: this.type,
			transport: createFetchTransport(fetch, false),
			baseUrl: `http://${LOOPBACK_ADDRESS}:${this.port}`,
			allowInsecure: false,
			secrets: TEST_LOGINS[this.type].secrets,
		};
	}

	createSource(name: string, type: DownloadSource["type"]): DownloadSource {
		const bytes = this.isUsenet
			? createNzb(this.root, name, "large")
			: this.contentServer.createTorrent(name);
		const fileName = `${name}.${this.isUsenet ? "nzb" : "torrent"}`;
		if (type === "file") return { type, name: fileName, bytes };
		return { type, url: this.contentServer.hostFile(fileName, bytes) };
	}

	createBrokenLink(): DownloadSource {
		return { type: "link", url: this.contentServer.getBrokenUrl() };
	}

	async addFixture(name: string, fixture: TorrentFixture | UsenetFixture): Promise<void> {
		const client = createDownloadClient(this.type, this.createConnection());
		if (!this.isUsenet) {
			const bytes = this.contentServer.createCompleteTorrent(
				name,
				fixture as TorrentFixture,
				this.dataDirectory,
			);
			await client.addDownload(
				{ type: "file", name: `${name}.torrent`, bytes },
				{ category: null },
			);
			return;
		}
		// The job is added paused, because `addDownload` reports one that has already failed as rejected.
		const [content, category] = USENET_FIXTURES[fixture as UsenetFixture];
		await client.addDownload(
			{ type: "file", name, bytes: createNzb(this.root, name, content) },
			{ category, isPaused: true },
		);
		const { downloads } = await client.listDownloads();
		await client.retryDownload(String(downloads.find((job) => job.name === name)?.id));
	}

	async unmountData(name: string): Promise<() => void> {
		const [mountedPath, unmountedPath] = [join(this.dataDirectory, name), join(this.root, name)];
		await this.daemon?.stop();
		renameSync(mountedPath, unmountedPath);
		await this.daemon?.start();
		return () => renameSync(unmountedPath, mountedPath);
	}

	hasFile(path: string): boolean {
		return existsSync(path);
	}

	countFiles(name: string): number {
		const namePattern = new RegExp(`\\b${name}\\b`);
		return readdirSync(this.dataDirectory, { recursive: true, withFileTypes: true })
			.filter((entry) => entry.isFile())
			.map((entry) => relative(this.dataDirectory, join(entry.parentPath, entry.name)))
			.filter((path) => namePattern.test(path) && !path.includes("__ADMIN__")).length;
	}
}
