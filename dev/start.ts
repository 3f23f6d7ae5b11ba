/** `npm run dev` starts the fake stack, the server and Expo. With `--lan` a phone on the same network can reach them. */
import { spawn } from "node:child_process";
import { once } from "node:events";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { type Backend, startBackend } from "./backend/backend";
import { getDatabaseUrl } from "./backend/database";
import { FakeStack } from "./fake-servers/stack";
import { type DevPorts, readDevPorts } from "./ports";
import { FAKE_INSTANCE_NAMES, TEST_LOGINS } from "./test-logins";
import { waitUntil } from "./testing/wait-until";

function findLanAddress(): string {
	const addresses = Object.values(networkInterfaces()).flat();
	const address = addresses.find((entry) => entry?.family === "IPv4" && !entry.internal)?.address;
	if (!address) throw new Error("--lan needs a network interface with an IPv4 address");
	return address;
}

async function startStack({ proxyPort, expoPort }: DevPorts, isLan: boolean): Promise<FakeStack> {
	const stack = await FakeStack.start({ port: proxyPort, host: isLan ? "0.0.0.0" : undefined });
	stack.proxy.appTarget = `http://localhost:${expoPort}`;
	if (isLan) stack.url = `http://${findLanAddress()}:${proxyPort}`;
	return stack;
}

/** Prints warnings and errors with their stacks, and omits the access log. */
function printServerProblem(line: string): void {
	if (!line.includes(" INFO ")) console.warn(`[server] ${line}`);
}

/** Everything except accounts and Pro works without the server, so a failure is only reported. */
async function tryStartBackend(stack: FakeStack, proxyPort: number): Promise<Backend | null> {
	try {
		// `publicUrl` is on loopback with --lan too, because the fakes post their webhooks to it.
		const publicUrl = `http://127.0.0.1:${proxyPort}/backend`;
		const backend = await startBackend({
			publicUrl,
			proxy: stack.proxy,
			databaseUrl: getDatabaseUrl(),
			onLog: printServerProblem,
		});
		backend.mail.on("mail", ({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`));
		return backend;
	} catch (error) {
		console.warn(`${(error as Error).message}\nThe app runs without accounts and Pro.\n`);
		return null;
	}
}

/** Resolves when Expo listens. Until then the proxy cannot serve the app. */
function waitForExpo(expoPort: number): Promise<Response> {
	return waitUntil(() => fetch(`http://localhost:${expoPort}/status`), Number.POSITIVE_INFINITY);
}

function printAddresses(stack: FakeStack, hasBackend: boolean): void {
	for (const fakeName of FAKE_INSTANCE_NAMES) {
		const { name, secrets } = TEST_LOGINS[fakeName];
		const login =
			secrets.apiKey || [secrets.username, secrets.password].filter(Boolean).join(" / ");
		console.log(`  ${name.padEnd(14)}${stack.getUrl(fakeName).padEnd(40)}${login}`);
	}
	if (hasBackend)
		console.log(
			`\n  Server        ${stack.url}/backend/health\n  Mail inbox    ${stack.url}/mail/`,
		);
	console.log(
		`\n  Open the app at ${stack.url}. The purple handle at its right edge connects all fakes.\n`,
	);
}

async function main(): Promise<void> {
	const { lan: isLan } = parseArgs({
		options: { lan: { type: "boolean", default: false } },
	}).values;
	const ports = await readDevPorts(process.env);
	const stack = await startStack(ports, isLan);
	const backend = await tryStartBackend(stack, ports.proxyPort);

	const expoArguments = [
		"start",
		"--dev-client",
		"--port",
		String(ports.expoPort),
		isLan ? "--lan" : "--localhost",
	];
	const expo = spawn(process.execPath, [require.resolve("expo/bin/cli"), ...expoArguments], {
		cwd: __dirname,
		env: { ...process.env, EXPO_PUBLIC_PROXY_PORT: String(ports.proxyPort) },
		stdio: "inherit",
	});
	for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => expo.kill(signal));

	waitForExpo(ports.expoPort).then(() => printAddresses(stack, backend !== null));

	const [exitCode] = await once(expo, "exit");
	await backend?.stop();
	await stack.stop();
	process.exit(exitCode ?? 0);
}

main().catch((error: Error) => {
	console.error(error.message);
	process.exit(1);
});
