import { createServer } from "node:http";
import { closeServer, LOOPBACK_ADDRESS, listen } from "./fake-servers/listen";
import { findFreePort } from "./free-port";
import { readDevPorts } from "./ports";

async function findFreePorts() {
	return { PROXY_PORT: String(await findFreePort()), EXPO_PORT: String(await findFreePort()) };
}

test("takes both ports from the environment", async () => {
	const environment = await findFreePorts();

	expect(await readDevPorts(environment)).toEqual({
		proxyPort: Number(environment.PROXY_PORT),
		expoPort: Number(environment.EXPO_PORT),
	});
});

test.each([
	["PROXY_PORT", LOOPBACK_ADDRESS],
	["EXPO_PORT", "localhost"],
])("names %s when its port is in use", async (variableName, host) => {
	const server = createServer();
	const port = await listen(server, host, 0);
	const environment = { ...(await findFreePorts()), [variableName]: String(port) };

	await expect(readDevPorts(environment).finally(() => closeServer(server))).rejects.toThrow(
		`Port ${port} is in use by another program. Set ${variableName} to a free port.`,
	);
});

test.each(["80x", "0", "70000", "1e3"])("refuses the port %s", async (text) => {
	await expect(readDevPorts({ PROXY_PORT: text })).rejects.toThrow(
		`PROXY_PORT=${text} is not a port number`,
	);
});

test("refuses one port for both", async () => {
	const { PROXY_PORT } = await findFreePorts();

	await expect(readDevPorts({ PROXY_PORT, EXPO_PORT: PROXY_PORT })).rejects.toThrow("must differ");
});
