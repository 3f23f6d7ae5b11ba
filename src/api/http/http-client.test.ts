import { EMPTY_SECRETS } from "~/models/instances/instance";
import { createFetchTransport } from "~/platform/transport/fetch-transport";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { HttpClient } from "./http-client";
import { MAX_RESPONSE_BYTES } from "./response-body";

const fakes = setUpFakeStack();

function createHttpClient(overrides = {}) {
	return new HttpClient(fakes.createConnection("sonarr", overrides));
}

test.each([
	[401, "auth_failed"],
	[404, "not_found"],
	[400, "request_rejected"],
	[500, "server_error"],
])("maps status %d to %s", async (status, kind) => {
	fakes.stack.setFault("sonarr", { type: "status", status });
	await expect(createHttpClient().request("/api")).rejects.toMatchObject({ kind });
});

test("reports a server that does not answer as a timeout", async () => {
	fakes.stack.setFault("sonarr", { type: "hang" });
	await expect(createHttpClient().request("/api", { timeoutMs: 50 })).rejects.toMatchObject({
		kind: "timeout",
	});
});

test("reports a reset connection as a network error", async () => {
	fakes.stack.setFault("sonarr", { type: "reset" });
	await expect(createHttpClient().request("/api")).rejects.toMatchObject({ kind: "network_error" });
});

test("does not report a write as done when a login page answers it", async () => {
	fakes.stack.setFault("sonarr", { type: "html" });
	await expect(createHttpClient().request("/api", { method: "DELETE" })).rejects.toMatchObject({
		kind: "login_page",
	});
});

test("sends nothing to the target of a redirect", async () => {
	const headers = { Location: fakes.stack.getDirectUrl("radarr") };
	fakes.stack.setFault("sonarr", { type: "status", status: 307, headers });
	await expect(createHttpClient().request("/api")).rejects.toMatchObject({ kind: "redirected" });
	expect(fakes.stack.listRequests("radarr")).toEqual([]);
});

test("sends the custom headers and the proxy's Basic credentials", async () => {
	const secrets = {
		...EMPTY_SECRETS,
		basicAuth: { username: "sam", password: "sécret" },
		headers: [{ name: "CF-Access-Client-Id", value: "client-id" }],
	};
	await createHttpClient({ secrets }).send("/api");
	expect(fakes.stack.listRequests("sonarr")[0]?.headers).toMatchObject({
		authorization: "Basic c2FtOnPDqWNyZXQ=",
		"cf-access-client-id": "client-id",
	});
});

test.each(["Ocean's 8", "a&b", "C++", "Amélie", "千と千尋"])(
	"sends the query value %s intact",
	async (term) => {
		await createHttpClient().send("/api", { query: { term } });
		const path = fakes.stack.listRequests("sonarr")[0]?.path;
		expect(new URL(`http://localhost${path}`).searchParams.get("term")).toBe(term);
	},
);

test("reaches a fake through its sub-path on the proxy", async () => {
	await createHttpClient({ baseUrl: fakes.stack.getUrl("sonarr") }).send("/api", {
		method: "POST",
		json: { id: 1 },
	});
	expect(fakes.stack.listRequests("sonarr")).toMatchObject([
		{ method: "POST", path: "/api", body: '{"id":1}' },
	]);
});

test("lets the client's header replace a custom one that differs only in case", async () => {
	const secrets = { ...EMPTY_SECRETS, headers: [{ name: "x-api-key", value: "custom" }] };
	await createHttpClient({ secrets }).send("/api", { headers: { "X-Api-Key": "own" } });
	expect(fakes.stack.listRequests("sonarr")[0]?.headers["x-api-key"]).toBe("own");
});

test("sends a proxy's cookie together with the session cookie", async () => {
	const secrets = { ...EMPTY_SECRETS, headers: [{ name: "cookie", value: "proxy=1" }] };
	await createHttpClient({ secrets }).send("/api", { headers: { Cookie: "SID=2" } });
	expect(fakes.stack.listRequests("sonarr")[0]?.headers.cookie).toBe("proxy=1; SID=2");
});

test("does not report a redirected write as done", async () => {
	fakes.stack.setFault("sonarr", { type: "status", status: 301, headers: { Location: "/ping" } });
	await expect(createHttpClient().request("/api", { method: "DELETE" })).rejects.toMatchObject({
		kind: "redirected",
	});
});

describe("response body", () => {
	function sendForResponse(response: Response, isBrowser: boolean, options = {}) {
		const transport = createFetchTransport(async () => response, isBrowser);
		return createHttpClient({ transport }).send("/api", options);
	}

	test("is refused unread when its declared length exceeds the limit", async () => {
		const headers = { "Content-Length": String(MAX_RESPONSE_BYTES + 1) };
		await expect(
			sendForResponse(new Response(new ReadableStream(), { headers }), false),
		).rejects.toMatchObject({ kind: "response_too_large" });
	});

	test.each([
		["in a browser", true],
		["on a phone", false],
	])("is refused %s as soon as it streams past the limit", async (_label, isBrowser) => {
		const infiniteBody = new ReadableStream({
			pull: (stream) => stream.enqueue(new Uint8Array(64)),
		});
		await expect(
			sendForResponse(new Response(infiniteBody), isBrowser, { maxResponseBytes: 1000 }),
		).rejects.toMatchObject({ kind: "response_too_large" });
	});

	test("is refused on a phone when it exceeds the limit without a declared length", async () => {
		await expect(
			sendForResponse(new Response("12345"), false, { maxResponseBytes: 4 }),
		).rejects.toMatchObject({ kind: "response_too_large" });
	});

	test("keeps a character that spans two chunks", async () => {
		const body = new ReadableStream({
			start(stream) {
				for (const byte of new TextEncoder().encode("千é")) stream.enqueue(Uint8Array.of(byte));
				stream.close();
			},
		});
		expect((await sendForResponse(new Response(body), true)).text).toBe("千é");
	});

	test("times out although the platform never ends the read", async () => {
		await expect(
			sendForResponse(new Response(new ReadableStream()), false, { timeoutMs: 20 }),
		).rejects.toMatchObject({ kind: "timeout" });
	});
});
