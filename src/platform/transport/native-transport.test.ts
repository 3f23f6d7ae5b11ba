import { createServer, request as sendHttpsRequest } from "node:https";
import { buffer } from "node:stream/consumers";
import { HttpClient } from "~/api/http/http-client";
import { SERVICES } from "~/api/registry";
import { closeServer, listen } from "../../../dev/fake-servers/listen";
import type { FakeInstanceName } from "../../../dev/test-logins";
import { createSelfSignedPem } from "../../../dev/testing/certificate";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { waitUntil } from "../../../dev/testing/wait-until";
import type { NetworkModule } from "../../../modules/cuestack-network/types";
import { createNativeTransport } from "./native-transport";

const fakes = setUpFakeStack();
const pem = createSelfSignedPem();
const server = createServer({ key: pem, cert: pem }, (request, response) =>
	fakes.stack.proxy.server.emit("request", request, response),
);
let origin: string;
beforeAll(async () => {
	origin = `https://127.0.0.1:${await listen(server, "127.0.0.1", 0)}`;
});
afterAll(() => closeServer(server));

/** The contract of the Swift and Kotlin code, implemented with Node's HTTPS client. */
function createNodeModule() {
	const controllers = new Map<string, AbortController>();
	const sendInsecureRequest: NetworkModule["sendInsecureRequest"] = (request, body) =>
		new Promise((resolve, reject) => {
			const { id, url, method, headers, isBinary } = request;
			const controller = new AbortController();
			controllers.set(id, controller);
			const options = { method, headers, signal: controller.signal, rejectUnauthorized: false };
			sendHttpsRequest(url, options, async (response) => {
				const entries = Object.entries(response.headers);
				resolve({
					status: response.statusCode ?? 0,
					headers: Object.fromEntries(entries.map(([name, value]) => [name, String(value)])),
					body: (await buffer(response)).toString(isBinary ? "base64" : "utf8"),
				});
			})
				.on("error", reject)
				.end(body);
		});
	return {
		sendInsecureRequest: jest.fn(sendInsecureRequest),
		cancelRequest: jest.fn(async (id: string) => controllers.get(id)?.abort()),
		isLocalNetworkDenied: async () => false,
	};
}

function createConnection(
	name: FakeInstanceName,
	allowInsecure = true,
	networkModule = createNodeModule(),
) {
	const transport = createNativeTransport(fetch, networkModule);
	return fakes.createConnection(name, { transport, baseUrl: `${origin}/${name}`, allowInsecure });
}

test("reports a self-signed certificate as a certificate error", async () => {
	const client = SERVICES.sonarr.createClient(createConnection("sonarr", false));
	await expect(client.getStatus()).rejects.toMatchObject({ kind: "certificate_error" });
});

test.each(["sonarr", "qbittorrent", "deluge", "transmission"] as const)(
	"connects to %s when certificate errors are ignored",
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

test("sends a text body as UTF-8", async () => {
	await new HttpClient(createConnection("sonarr")).send("/api", { method: "POST", json: "千尋" });
	expect(fakes.stack.listRequests("sonarr")[0]?.body).toBe('"千尋"');
});

test("cancels the native request on a timeout", async () => {
	const networkModule = createNodeModule();
	fakes.stack.setFault("sonarr", { type: "hang" });
	const http = new HttpClient(createConnection("sonarr", true, networkModule));
	await expect(http.send("/api", { timeoutMs: 50 })).rejects.toMatchObject({ kind: "timeout" });
	const [request] = networkModule.sendInsecureRequest.mock.calls[0] ?? [];
	await waitUntil(() => expect(networkModule.cancelRequest).toHaveBeenCalledWith(request?.id));
});

test("sends plain HTTP without the native module", async () => {
	const networkModule = createNodeModule();
	const baseUrl = fakes.stack.getDirectUrl("sonarr");
	await new HttpClient({ ...createConnection("sonarr", true, networkModule), baseUrl }).send(
		"/ping",
	);
	expect(networkModule.sendInsecureRequest).not.toHaveBeenCalled();
});
