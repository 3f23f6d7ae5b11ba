import { createServer } from "node:http";
import { HttpClient } from "~/api/http/http-client";
import { SERVICES } from "~/api/registry";
import { closeServer, listen } from "../../../dev/fake-servers/listen";
import type { FakeInstanceName } from "../../../dev/test-logins";
import { createNodeNetworkModule, setUpTlsProxy } from "../../../dev/testing/node-network-module";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { waitUntil } from "../../../dev/testing/wait-until";
import { createNativeTransport } from "./native-transport";
import type { Transport } from "./types";

const fakes = setUpFakeStack();
const tlsProxy = setUpTlsProxy(fakes);

function createConnection(
	name: FakeInstanceName,
	allowInsecure = true,
	networkModule = createNodeNetworkModule(),
) {
	const nativeTransport = createNativeTransport(fetch, networkModule);
	const transport: Transport = {
		...nativeTransport,
		send: (request) =>
			nativeTransport.send({ ...request, pinnedFingerprint: tlsProxy.fingerprint }),
	};
	return fakes.createConnection(name, {
		transport,
		baseUrl: `${tlsProxy.origin}/${name}`,
		allowInsecure,
	});
}

test("reports a self-signed certificate as a certificate error", async () => {
	const client = SERVICES.sonarr.createClient(createConnection("sonarr", false));
	await expect(client.getStatus()).rejects.toMatchObject({ kind: "certificate_error" });
});

test.each(["sonarr", "qbittorrent", "deluge", "transmission"] as const)(
	"connects to %s whose certificate is pinned",
	async (type) => {
		const { version } = await SERVICES[type].createClient(createConnection(type)).getStatus();
		expect(version).toMatch(/^\d+\./);
	},
);

test("still verifies another instance on the same host", async () => {
	const insecure = createConnection("sonarr");
	await SERVICES.sonarr.createClient(insecure).getStatus();
	const strict = { ...createConnection("radarr", false), transport: insecure.transport };
	await expect(SERVICES.radarr.createClient(strict).getStatus()).rejects.toMatchObject({
		kind: "certificate_error",
	});
});

test("downloads an image intact", async () => {
	fakes.stack.setFault("sonarr", { type: "status", status: 200, body: "\u0000é" });
	const { bytes } = await new HttpClient(createConnection("sonarr")).downloadImage("/poster.jpg");
	expect([...new Uint8Array(bytes)]).toEqual([0x00, 0xc3, 0xa9]);
});

test("fails an image whose body is interrupted", async () => {
	const server = createServer((_request, response) =>
		response.write("partial", () => response.destroy()),
	);
	const baseUrl = `http://127.0.0.1:${await listen(server, "127.0.0.1", 0)}`;
	// This fetch behaves as Expo's does on Android.
	const transport = createNativeTransport(
		async () => new Response("partial"),
		createNodeNetworkModule(),
	);

	const download = new HttpClient(
		fakes.createConnection("sonarr", { transport, baseUrl }),
	).downloadImage("/poster.jpg");

	await expect(download.finally(() => closeServer(server))).rejects.toMatchObject({
		kind: "network_error",
	});
});

test("reads a library through the native module, chunk by chunk", async () => {
	fakes.stack.reset({ itemCounts: { radarr: 100 } });
	const networkModule = createNodeNetworkModule();
	const baseUrl = fakes.stack.getDirectUrl("radarr");
	const readBodyChunk = jest.spyOn(networkModule, "readBodyChunk");

	const titles = await new HttpClient({
		...createConnection("radarr", false, networkModule),
		baseUrl,
	}).requestLibrary(
		`/api/v3/movie?apikey=${fakes.stack.getSecrets("radarr").apiKey}`,
		(raw) => raw,
	);

	expect(titles).toHaveLength(100);
	expect(readBodyChunk.mock.calls.length).toBeGreaterThan(2);
});

test("sends a text body as UTF-8", async () => {
	await new HttpClient(createConnection("sonarr")).send("/api", { method: "POST", json: "千尋" });
	expect(fakes.stack.listRequests("sonarr")[0]?.body).toBe('"千尋"');
});

test("cancels the native request on a timeout", async () => {
	const networkModule = createNodeNetworkModule();
	fakes.stack.setFault("sonarr", { type: "hang" });
	const http = new HttpClient(createConnection("sonarr", true, networkModule));
	await expect(http.send("/api", { timeoutMs: 50 })).rejects.toMatchObject({ kind: "timeout" });
	const [request] = networkModule.sendRequest.mock.calls[0] ?? [];
	await waitUntil(() => expect(networkModule.cancelRequest).toHaveBeenCalledWith(request?.id));
});

test("sends plain HTTP without the native module", async () => {
	const networkModule = createNodeNetworkModule();
	const baseUrl = fakes.stack.getDirectUrl("sonarr");
	await new HttpClient({ ...createConnection("sonarr", true, networkModule), baseUrl }).send(
		"/ping",
	);
	expect(networkModule.sendRequest).not.toHaveBeenCalled();
});
