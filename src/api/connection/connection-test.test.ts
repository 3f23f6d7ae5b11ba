import { type InstanceSecrets, SERVICE_TYPES, type ServiceType } from "~/models/instances/instance";
import type { Transport } from "~/platform/transport/types";
import { SABNZBD_NZB_KEY } from "../../../dev/fake-servers/sabnzbd/server";
import { createMemoryDependencies } from "../../../dev/testing/memory-dependencies";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { type Route, VirtualNetwork } from "../../../dev/testing/virtual-network";
import { findPastedPage, testConnection } from "./connection-test";

const fakes = setUpFakeStack();
const LAN_URL = "http://nas:1000";
const PUBLIC_URL = "https://media.example.com";
const WRONG_SECRETS = { apiKey: "wrong", password: "wrong" };

let virtualNetwork: VirtualNetwork;
const getFakeUrl = (type: ServiceType) => fakes.stack.getDirectUrl(type);

type Options = {
	baseUrl?: string;
	fallbackUrl?: string;
	secrets?: Partial<InstanceSecrets>;
	transport?: Partial<Transport>;
	isLocalNetworkDenied?: boolean;
};

function runTest(type: ServiceType, routes: Record<string, Route>, options: Options = {}) {
	const { baseUrl = LAN_URL, fallbackUrl = null, isLocalNetworkDenied = false } = options;
	virtualNetwork = new VirtualNetwork(routes);
	const { network } = createMemoryDependencies(fakes.stack.url, fetch);
	return testConnection(
		{
			transport: { ...virtualNetwork.transport, ...options.transport },
			network: { ...network, isLocalNetworkDenied: async () => isLocalNetworkDenied },
		},
		{ type, baseUrl, fallbackUrl, allowInsecure: false },
		{ ...fakes.stack.getSecrets(type), ...options.secrets },
	);
}

const createStaticRoute =
	(status: number, headers = {}, body = "") =>
	() =>
		new Response(body, { status, headers });
const createRedirectRoute = (base: string) => (url: URL) =>
	new Response(null, { status: 307, headers: { Location: base + url.pathname } });
const serializeRequests = (prefix: string) => JSON.stringify(virtualNetwork.listRequests(prefix));

describe.each(SERVICE_TYPES)("%s", (type) => {
	test("reports its version", async () => {
		expect(await runTest(type, { [LAN_URL]: getFakeUrl(type) })).toMatchObject({
			version: expect.stringMatching(/^\d+\.\d+/),
		});
	});

	test("reports wrong credentials and offers no correction", async () => {
		const result = await runTest(type, { [LAN_URL]: getFakeUrl(type) }, { secrets: WRONG_SECRETS });
		expect(result).toMatchObject({ failure: { kind: "auth_failed" } });
		expect(result.correction).toBeUndefined();
	});

	test.each(["sonarr", "deluge"] as const)(
		"is recognized when entered as %s",
		async (enteredType) => {
			const result = await runTest(enteredType, { [LAN_URL]: getFakeUrl(type) });
			expect(result.correction).toEqual(type === enteredType ? undefined : { type });
		},
	);

	test("names a login page that answers instead of it", async () => {
		fakes.stack.setFault(type, { type: "html" });
		const result = await runTest(type, { [LAN_URL]: getFakeUrl(type) });
		expect(result).toMatchObject({ failure: { kind: "login_page" } });
	});

	test("names a proxy that asks for Basic authentication", async () => {
		const proxy = createStaticRoute(401, { "WWW-Authenticate": 'Basic realm="Restricted"' });
		expect(await runTest(type, { [LAN_URL]: proxy })).toMatchObject({
			failure: { kind: "proxy_auth_required" },
		});
	});

	test("selects baseUrl by its fingerprint", async () => {
		const routes = { [LAN_URL]: getFakeUrl(type), [PUBLIC_URL]: getFakeUrl(type) };
		const result = await runTest(type, routes, { fallbackUrl: PUBLIC_URL });
		expect(result).toMatchObject({ address: LAN_URL, version: expect.any(String) });
	});
});

describe("corrections", () => {
	test.each([
		["radarr", "/movie/12"],
		["sonarr", "/series/night-signal"],
		["transmission", "/transmission/web"],
		["tautulli", "/home"],
		["seerr", "/discover/movies"],
	] as const)("finds the base of a page pasted from %s", async (type, path) => {
		const { correction } = await runTest(
			type,
			{ [LAN_URL]: getFakeUrl(type) },
			{ baseUrl: LAN_URL + path },
		);
		const baseUrl = correction && "address" in correction ? correction.address : "";
		expect(await runTest(type, { [LAN_URL]: getFakeUrl(type) }, { baseUrl })).toHaveProperty(
			"version",
		);
	});

	test("prefers the nearest parent path to another instance at the root", async () => {
		const routes = {
			[`${LAN_URL}/4k`]: fakes.stack.getDirectUrl("radarr4k"),
			[LAN_URL]: getFakeUrl("radarr"),
		};
		const result = await runTest("radarr", routes, { baseUrl: `${LAN_URL}/4k/movie/12` });
		expect(result.correction).toEqual({ address: `${LAN_URL}/4k` });
	});

	test("offers the HTTPS address to which HTTP redirects", async () => {
		const result = await runTest("sonarr", {
			[LAN_URL]: createRedirectRoute(PUBLIC_URL),
			[PUBLIC_URL]: getFakeUrl("sonarr"),
		});
		expect(result).toMatchObject({
			failure: { kind: "redirected" },
			correction: { address: PUBLIC_URL },
		});
	});

	test("offers the URL base to which the server redirects", async () => {
		const routes = {
			[`${LAN_URL}/tv`]: getFakeUrl("sonarr"),
			[LAN_URL]: createRedirectRoute("/tv"),
		};
		expect((await runTest("sonarr", routes)).correction).toEqual({ address: `${LAN_URL}/tv` });
	});

	test("sends no credentials to the target of a redirect", async () => {
		const secrets = { headers: [{ name: "CF-Access-Client-Secret", value: "dev-secret" }] };
		await runTest(
			"sonarr",
			{ [LAN_URL]: createRedirectRoute(PUBLIC_URL), [PUBLIC_URL]: getFakeUrl("sonarr") },
			{ secrets },
		);
		expect(virtualNetwork.listRequests(PUBLIC_URL).map(({ headers }) => headers)).toEqual([{}]);
	});

	test("offers no address for a redirect loop", async () => {
		const routes = {
			[LAN_URL]: createRedirectRoute(PUBLIC_URL),
			[PUBLIC_URL]: createRedirectRoute(LAN_URL),
		};
		expect((await runTest("sonarr", routes)).correction).toBeUndefined();
	});

	test.each([
		["the default port", "http://nas", "http://nas:8989"],
		["HTTPS", "http://nas:9898", "https://nas:9898"],
		["HTTP on a port without TLS", "https://nas:8989", "http://nas:8989"],
		["the usual sub-path", "https://example.com", "https://example.com/sonarr"],
	])("offers %s", async (_description, baseUrl, address) => {
		const result = await runTest("sonarr", { [address]: getFakeUrl("sonarr") }, { baseUrl });
		expect(result.correction).toEqual({ address });
	});

	test.each(["https://example.com", "https://example.com:8989"])(
		"offers no unencrypted address for the public %s",
		async (baseUrl) => {
			const routes = {
				"http://example.com": getFakeUrl("sonarr"),
				"http://example.com:8989": getFakeUrl("sonarr"),
			};
			expect((await runTest("sonarr", routes, { baseUrl })).correction).toBeUndefined();
		},
	);
});

describe("a pasted page", () => {
	const PAGES = [
		["radarr", "/settings/general"],
		["lidarr", "/settings/general"],
		["listenarr", "/settings"],
		["prowlarr", "/settings/general"],
		["bazarr", "/settings/general"],
		["seerr", "/settings/main"],
		["tautulli", "/settings"],
		["sabnzbd", "/config/general"],
		["transmission", "/transmission/web"],
	] as const;

	test.each(PAGES)("of %s gives its type and its base address", async (type, path) => {
		const routes = { [LAN_URL]: getFakeUrl(type) };
		const { correction } = await runTest("sonarr", routes, { baseUrl: LAN_URL + path });
		expect(correction).toEqual({ type, address: LAN_URL });
	});

	test("behind a proxy that also serves the entered type gives its own service", async () => {
		const routes = {
			[`${PUBLIC_URL}/sonarr`]: getFakeUrl("sonarr"),
			[`${PUBLIC_URL}/radarr`]: getFakeUrl("radarr"),
		};
		const baseUrl = `${PUBLIC_URL}/radarr/settings/general`;
		const { correction } = await runTest("sonarr", routes, { baseUrl });
		expect(correction).toEqual({ type: "radarr", address: `${PUBLIC_URL}/radarr` });
	});

	test("is not assumed for the type's own sub-path while another service has the root", async () => {
		const routes = {
			[`${PUBLIC_URL}/sonarr`]: createStaticRoute(502),
			[PUBLIC_URL]: getFakeUrl("seerr"),
		};
		const result = await runTest("sonarr", routes, { baseUrl: `${PUBLIC_URL}/sonarr` });
		expect(result.correction).toBeUndefined();
	});

	test.each<[string, Route]>([
		["that answers", "sonarr"],
		["behind a login", createStaticRoute(403)],
	])("is corrected in an away address %s", async (_description, route) => {
		const fallbackUrl = `${PUBLIC_URL}/settings/general`;
		const routes = {
			[LAN_URL]: getFakeUrl("sonarr"),
			[PUBLIC_URL]: route === "sonarr" ? getFakeUrl(route) : route,
		};
		expect(await runTest("sonarr", routes, { fallbackUrl })).toMatchObject({
			enteredAddress: fallbackUrl,
			correction: { address: PUBLIC_URL },
		});
	});

	test.each([
		["/series/night-signal", { address: LAN_URL }],
		["/tv", undefined],
	])("is searched without a Test for the path %s", async (path, expectedCorrection) => {
		const { transport } = new VirtualNetwork({
			[`${LAN_URL}/tv`]: getFakeUrl("sonarr"),
			[LAN_URL]: getFakeUrl("sonarr"),
		});
		const baseUrl = LAN_URL + path;
		const endpoint = { type: "sonarr", baseUrl, fallbackUrl: null, allowInsecure: false } as const;
		expect((await findPastedPage([baseUrl], endpoint, transport))?.correction).toEqual(
			expectedCorrection,
		);
	});
});

describe("diagnosis", () => {
	test.each<[string, Route]>([
		[
			"login_page",
			createStaticRoute(302, { Location: "https://team.example.com/cdn-cgi/access/login/nas" }),
		],
		[
			"login_page",
			createStaticRoute(302, { Location: "https://id.example.com/?rd=http%3A%2F%2Fnas" }),
		],
		["proxy_auth_required", createStaticRoute(403, {}, "<html><h1>403 Forbidden</h1></html>")],
		["wrong_application", createStaticRoute(404)],
		["server_error", createStaticRoute(502)],
	])("gives %s for proxy response %#", async (kind, route) => {
		expect(await runTest("sonarr", { [LAN_URL]: route })).toMatchObject({ failure: { kind } });
	});

	test("recognizes SABnzbd's NZB key", async () => {
		const secrets = { apiKey: SABNZBD_NZB_KEY };
		expect(
			await runTest("sabnzbd", { [LAN_URL]: getFakeUrl("sabnzbd") }, { secrets }),
		).toMatchObject({
			failure: { kind: "wrong_key_type" },
		});
	});

	test.each(["transmission", "qbittorrent"] as const)(
		"connects to %s without a login",
		async (type) => {
			fakes.stack.reset({ secrets: { [type]: { username: "", password: "" } } });
			expect(await runTest(type, { [LAN_URL]: getFakeUrl(type) })).toHaveProperty("version");
		},
	);

	test.each([
		[LAN_URL, "local_network_denied"],
		[PUBLIC_URL, "local_network_denied"],
	])("gives %s the failure %s without the local-network permission", async (baseUrl, kind) => {
		const result = await runTest("sonarr", {}, { baseUrl, isLocalNetworkDenied: true });
		expect(result).toMatchObject({ failure: { kind } });
	});

	test.each([
		["https://app.example.com", LAN_URL, "mixed_content"],
		["https://app.example.com", "http://localhost:1000", "network_error"],
		["https://app.example.com", PUBLIC_URL, "https_failed"],
		["http://app.lan", LAN_URL, "network_error"],
		[PUBLIC_URL, `${PUBLIC_URL}/sonarr`, "network_error"],
	])(
		"gives a page at %s that cannot reach %s the failure %s",
		async (pageOrigin, baseUrl, kind) => {
			const result = await runTest(
				"sonarr",
				{},
				{ baseUrl, transport: { isBrowser: true, pageOrigin } },
			);
			expect(result).toMatchObject({ failure: { kind } });
		},
	);
});

describe("fallbackUrl", () => {
	const options = { fallbackUrl: PUBLIC_URL };

	test.each<[string, Record<string, Route>]>([
		["refuses", {}],
		["does not answer", { [LAN_URL]: "hang" }],
	])("is used when baseUrl %s", async (_description, routes) => {
		const result = await runTest(
			"sonarr",
			{ ...routes, [PUBLIC_URL]: getFakeUrl("sonarr") },
			options,
		);
		expect(result).toMatchObject({ address: PUBLIC_URL, version: expect.any(String) });
	});

	test("sends no credentials to another device at baseUrl", async () => {
		const routes = {
			[LAN_URL]: createStaticRoute(200, {}, "<html>Router</html>"),
			[PUBLIC_URL]: getFakeUrl("sonarr"),
		};
		const secrets = { basicAuth: { username: "sam", password: "secret" } };
		expect(await runTest("sonarr", routes, { ...options, secrets })).toMatchObject({
			address: PUBLIC_URL,
		});
		expect(serializeRequests(LAN_URL)).not.toMatch(/dev-sonarr-key|Basic/);
	});

	test("sends no credentials to another device when fallbackUrl is down too", async () => {
		const result = await runTest(
			"sonarr",
			{ [LAN_URL]: createStaticRoute(200, {}, "{}") },
			options,
		);
		expect(result).toMatchObject({ failure: { kind: "wrong_application" } });
		expect(serializeRequests(LAN_URL)).not.toContain("dev-sonarr-key");
	});

	test("counts a proxy's refusal of the probe as reachable", async () => {
		const proxy: Route = (url, headers) =>
			headers.has("X-Token")
				? fetch(getFakeUrl("sonarr") + url.pathname, { headers })
				: createStaticRoute(403)();
		const secrets = { headers: [{ name: "X-Token", value: "token" }] };
		expect(
			await runTest("sonarr", { [PUBLIC_URL]: proxy }, { ...options, secrets }),
		).toHaveProperty("version");
	});

	describe("with a proxy login at baseUrl", () => {
		const loginProxy = createStaticRoute(401, { "WWW-Authenticate": 'Basic realm="Restricted"' });
		const secrets = { basicAuth: { username: "sam", password: "secret" } };

		test("is used, and the result says why baseUrl is not", async () => {
			const routes = { [LAN_URL]: loginProxy, [PUBLIC_URL]: getFakeUrl("sonarr") };
			expect(await runTest("sonarr", routes, { ...options, secrets })).toMatchObject({
				address: PUBLIC_URL,
				primaryFailure: { reason: "identity_hidden" },
			});
		});

		test("names the login when it is down", async () => {
			expect(
				await runTest("sonarr", { [LAN_URL]: loginProxy }, { ...options, secrets }),
			).toMatchObject({
				failure: { reason: "identity_hidden" },
			});
		});

		test("is not used when a certificate proves baseUrl", async () => {
			const baseUrl = "https://nas.lan";
			const proxy: Route = (url, headers) =>
				headers.has("Authorization")
					? fetch(getFakeUrl("sonarr") + url.pathname, { headers })
					: loginProxy();
			const routes = { [baseUrl]: proxy, [PUBLIC_URL]: "hang" as const };
			expect(await runTest("sonarr", routes, { ...options, baseUrl, secrets })).toMatchObject({
				address: baseUrl,
				version: expect.any(String),
			});
		});
	});

	test("is checked although baseUrl works", async () => {
		expect(await runTest("sonarr", { [LAN_URL]: getFakeUrl("sonarr") }, options)).toMatchObject({
			version: expect.any(String),
			fallbackFailure: { kind: "network_error" },
		});
	});
});

describe("timeout", () => {
	beforeEach(() => void jest.useFakeTimers());
	afterEach(() => void jest.useRealTimers());

	const createDelayedRoute = (delayMs: number) => () =>
		new Promise<Response>((resolve) =>
			setTimeout(() => resolve(createStaticRoute(404)()), delayMs),
		);

	test.each<[string, Record<string, Route>, Options]>([
		["one unresponsive address", { [LAN_URL]: "hang" }, {}],
		[
			"two unresponsive addresses",
			{ [LAN_URL]: "hang", [PUBLIC_URL]: "hang" },
			{ fallbackUrl: PUBLIC_URL },
		],
		[
			"a slow probe and a slow status call",
			{ [PUBLIC_URL]: createDelayedRoute(7000) },
			{ fallbackUrl: PUBLIC_URL },
		],
		["a slow search for a correction", { [LAN_URL]: createDelayedRoute(4500) }, {}],
	])("ends after 10 s with %s", async (_description, routes, options) => {
		const startTime = Date.now();
		const duration = runTest("sonarr", routes, options).then(() => Date.now() - startTime);
		await jest.advanceTimersByTimeAsync(60_000);
		expect(await duration).toBeCloseTo(10_000, -1);
	});
});
