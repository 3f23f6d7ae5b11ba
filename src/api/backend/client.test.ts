import { createFetchTransport } from "~/platform/transport/fetch-transport";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { type BackendConnection, requestBackend } from "./client";

const fakes = setUpFakeStack();

afterEach(() => jest.restoreAllMocks());

/** Any fake can stand in for a faulty server, because a fault replaces its response. */
function requestAccount(overrides: Partial<BackendConnection> = {}) {
	const transport = createFetchTransport(fetch, false);
	const url = fakes.stack.getDirectUrl("sonarr");
	return requestBackend({ url, transport, token: "token", ...overrides }, (api) =>
		api.GET("/account"),
	);
}

test("a build without a server address sends nothing", async () => {
	await expect(requestAccount({ url: null })).rejects.toMatchObject({ code: "not_configured" });
	expect(fakes.stack.listRequests("sonarr")).toEqual([]);
});

test("a server that does not answer is unavailable after 10 s", async () => {
	const createTimeout = AbortSignal.timeout.bind(AbortSignal);
	const timeout = jest.spyOn(AbortSignal, "timeout").mockImplementation(() => createTimeout(20));
	fakes.stack.setFault("sonarr", { type: "hang" });

	await expect(requestAccount()).rejects.toMatchObject({ code: "unavailable" });
	expect(timeout).toHaveBeenCalledWith(10_000);
});

test.each([
	["a reset connection", { type: "reset" }],
	["a captive portal's page", { type: "html" }],
	["a proxy's 502", { type: "status", status: 502, body: "Bad Gateway" }],
	["a proxy's 401", { type: "status", status: 401 }],
	["a redirect", { type: "status", status: 302, headers: { Location: "/login" } }],
] as const)("%s means that the server is unavailable", async (_name, fault) => {
	fakes.stack.setFault("sonarr", fault);

	await expect(requestAccount()).rejects.toMatchObject({ code: "unavailable" });
});

test("a rate limit carries its delay", async () => {
	fakes.stack.setFault("sonarr", {
		type: "status",
		status: 429,
		body: JSON.stringify({ code: "rate_limited", message: "" }),
		headers: { "Retry-After": "90" },
	});

	await expect(requestAccount()).rejects.toMatchObject({
		code: "rate_limited",
		retryAfterSeconds: 90,
	});
});
