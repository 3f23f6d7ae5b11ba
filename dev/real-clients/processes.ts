import { type ChildProcess, spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, mkdirSync, writeFileSync } from "node:fs";
import { connect } from "node:net";
import { delimiter, dirname, join } from "node:path";
import { LOOPBACK_ADDRESS } from "../fake-servers/listen";
import { waitUntil } from "../testing/wait-until";

const START_TIMEOUT_MS = 60_000;

export type Command = {
	program: string;
	args: string[];
	/** The process is ready when this port accepts connections. */
	port: number;
};

export function isInstalled(program: string, searchPath = process.env.PATH ?? ""): boolean {
	return searchPath.split(delimiter).some((directory) => existsSync(join(directory, program)));
}

export function writeFile(path: string, content: string | Uint8Array, mode?: number): void {
	mkdirSync(dirname(path), { recursive: true });
	writeFileSync(path, content, { mode });
}

async function connectOnce(port: number): Promise<void> {
	const socket = connect(port, LOOPBACK_ADDRESS);
	await once(socket, "connect").finally(() => socket.destroy());
}

/** Processes that start in order, with `homeDirectory` as their only writable location. */
export class ProcessGroup {
	private children: ChildProcess[] = [];

	constructor(
		private readonly homeDirectory: string,
		private readonly commands: Command[],
		private readonly searchPath = process.env.PATH,
	) {}

	async start(): Promise<void> {
		const env = {
			...process.env,
			PATH: this.searchPath,
			HOME: this.homeDirectory,
			LANG: "C.UTF-8",
		};
		for (const { program, args, port } of this.commands) {
			this.children.unshift(spawn(program, args, { env, stdio: "ignore" }));
			await waitUntil(() => connectOnce(port), START_TIMEOUT_MS);
		}
	}

	async stop(): Promise<void> {
		const running = this.children.filter((child) => child.exitCode === null && !child.signalCode);
		this.children = [];
		for (const child of running) child.kill("SIGTERM");
		await Promise.all(running.map((child) => once(child, "exit")));
	}
}
