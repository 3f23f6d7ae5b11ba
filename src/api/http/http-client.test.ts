import { EMPTY_SECRETS } from "~/models/instance";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { HttpClient } from "./http-client";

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
