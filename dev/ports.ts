import { createServer } from "node:http";
import { closeServer, LOOPBACK_ADDRESS, listen } from "./fake-servers/listen";

export type DevPorts = {
	/** The reverse proxy, which serves the web app, the fakes and the server on one origin. */
	proxyPort: number;
	expoPort: number;
};

type Environment = Record<string, string | undefined>;

const MAX_PORT = 65_535;

async function readFreePort(
	environment: Environment,
	variableName: string,
	defaultPort: number,
	host: string,
): Promise<number> {
	const text = environment[variableName]?.trim() || String(defaultPort);
	const port = Number(text);
	if (!/^\d+$/.test(text) || port < 1 || port > MAX_PORT)
		throw new Error(`${variableName}=${text} is not a port number from 1 to ${MAX_PORT}.`);
	const server = createServer();
	await listen(server, host, port).catch(({ code }: NodeJS.ErrnoException) => {
		const cause =
			code === "EADDRINUSE" ? "is in use by another program" : `cannot be opened (${code})`;
		throw new Error(`Port ${port} ${cause}. Set ${variableName} to a free port.`);
	});
	await closeServer(server);
	return port;
}

/** Rejects with a message that names the variable when a port is invalid or cannot be opened. */
export async function readDevPorts(environment: Environment): Promise<DevPorts> {
	const proxyPort = await readFreePort(environment, "PROXY_PORT", 8090, LOOPBACK_ADDRESS);
	const expoPort = await readFreePort(environment, "EXPO_PORT", 8081, "localhost");
	if (proxyPort === expoPort)
		throw new Error(`PROXY_PORT and EXPO_PORT are both ${proxyPort}. They must differ.`);
	return { proxyPort, expoPort };
}
