import { createServer } from "node:http";
import { closeServer, LOOPBACK_ADDRESS, listen } from "./fake-servers/listen";

const PORTS_PER_PROCESS = 20;
/** Processes that run side by side have different ids, and so use different ports from 10000 to 29999. */
const FIRST_PORT = 10_000 + (process.pid % 1000) * PORTS_PER_PROCESS;

let candidateCount = 0;

async function isPortFree(port: number): Promise<boolean> {
	const server = createServer();
	return listen(server, LOOPBACK_ADDRESS, port).then(
		() => closeServer(server).then(() => true),
		() => false,
	);
}

/**
 * Returns a loopback port for a child process. The port is below the system's ephemeral range, from which
 * any other socket could take it before the child binds it.
 */
export async function findFreePort(): Promise<number> {
	for (let attempt = 0; attempt < PORTS_PER_PROCESS; attempt++) {
		const port = FIRST_PORT + (candidateCount++ % PORTS_PER_PROCESS);
		if (await isPortFree(port)) return port;
	}
	throw new Error(`All ${PORTS_PER_PROCESS} ports from FIRST_PORT=${FIRST_PORT} are in use`);
}
