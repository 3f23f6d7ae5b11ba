import { mkdirSync, mkdtempSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, relative } from "node:path";
import type { Connection } from "~/api/http/http-client";
import { SERVICES } from "~/api/registry";
import type { DownloadSource } from "~/models/queue/download-source";
import { createFetchTransport } from "~/platform/transport/fetch-transport";
import type { FakeClientName } from "../fake-servers/download-store";
import { LOOPBACK_ADDRESS } from "../fake-servers/listen";
import { TEST_LOGINS } from "../test-logins";
import type { ContractTarget } from "../testing/download-client-contract";
import { CONFIGURATIONS } from "./configurations";
import { ContentServer } from "./content-server";
import { configureNewsServer, createNzb } from "./news-server";
import { findFreePort, isInstalled, ProcessGroup } from "./processes";

export function listMissingPrograms(type: FakeClientName): string[] {
	return CONFIGURATIONS[type].requiredPrograms.filter((program) => !isInstalled(program));
}

/** An installed download client, run from a temporary directory on free loopback ports. */
export class RealDaemon implements ContractTarget {
	private readonly contentServer = new ContentServer();
	private readonly isUsenet: boolean;
	private root = "";
	private port = 0;
	private daemon?: ProcessGroup;
	private newsServer?: ProcessGroup;

	constructor(private readonly type: FakeClientName) {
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
		this.daemon = new ProcessGroup(this.root, commands);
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
		const bytes = this.isUsenet ? createNzb(name, "large") : this.contentServer.createTorrent(name);
		const fileName = `${name}.${this.isUsenet ? "nzb" : "torrent"}`;
		if (type === "file") return { type, name: fileName, bytes };
		return { type, url: this.contentServer.hostFile(fileName, bytes) };
	}

	hasData(name: string): boolean {
		const namePattern = new RegExp(`\\b${name}\\b`);
		return readdirSync(this.dataDirectory, { recursive: true, withFileTypes: true })
			.filter((entry) => entry.isFile())
			.map((entry) => relative(this.dataDirectory, join(entry.parentPath, entry.name)))
			.some((path) => namePattern.test(path) && !path.includes("__ADMIN__"));
	}
}
