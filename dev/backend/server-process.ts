import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { setTimeout } from "node:timers/promises";
import { LOOPBACK_ADDRESS } from "../fake-servers/listen";
import { findFreePort } from "../free-port";
import { createProcessEnvironment, type Environment, SERVER_DIRECTORY } from "./python";

const STARTUP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;
const MAX_LOG_LINE_COUNT = 10_000;

type ServerProcessOptions = {
	python: string;
	environment: Environment;
	/** The interpreter's arguments before `--port`. The program must answer `GET /health`. */
	args?: string[];
	onLog?: (line: string) => void;
};

type ServerProcess = {
	url: string;
	/** The latest lines that the process wrote. */
	logs: string[];
	stop(signal?: NodeJS.Signals): Promise<void>;
};

/** Starts one server process on a free loopback port, and resolves when it is healthy. */
export async function startServerProcess(options: ServerProcessOptions): Promise<ServerProcess> {
	const { python, environment, args = ["-m", "cuestack", "serve"], onLog } = options;
	const port = await findFreePort();
	const url = `http://${LOOPBACK_ADDRESS}:${port}`;

	const child = spawn(python, [...args, "--port", String(port)], {
		cwd: SERVER_DIRECTORY,
		env: createProcessEnvironment(environment),
		stdio: ["ignore", "ignore", "pipe"],
	});
	const killChild = () => child.kill("SIGKILL");
	process.on("exit", killChild);
	const closed = once(child, "close").finally(() => process.off("exit", killChild));

	const logs: string[] = [];
	createInterface(child.stderr).on("line", (line) => {
		if (logs.push(line) > MAX_LOG_LINE_COUNT) logs.shift();
		onLog?.(line);
	});

	async function stop(signal: NodeJS.Signals = "SIGTERM"): Promise<void> {
		child.kill(signal);
		await closed;
	}

	const deadline = Date.now() + STARTUP_TIMEOUT_MS;
	while (!(await isHealthy(url))) {
		if (child.exitCode !== null || Date.now() > deadline) {
			await stop("SIGKILL");
			throw new Error(["The server did not start.", ...logs.slice(-20)].join("\n"));
		}
		await setTimeout(POLL_INTERVAL_MS);
	}
	return { url, logs, stop };
}

function isHealthy(url: string): Promise<boolean> {
	return fetch(`${url}/health`).then(
		(response) => response.ok,
		() => false,
	);
}
