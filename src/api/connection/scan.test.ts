import { setMaxListeners } from "node:events";
import { SERVICE_TYPES } from "~/models/instances/instance";
import { createMemoryDependencies } from "../../../dev/testing/memory-dependencies";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { type Route, VirtualNetwork } from "../../../dev/testing/virtual-network";
import { SERVICES } from "../registry";
import { type FoundService, MAX_CONCURRENT_PROBES, type ScanRequest, scanHosts } from "./scan";

const fakes = setUpFakeStack();
const HOSTS = Array.from({ length: 254 }, (_, index) => `127.0.0.${index + 1}`);
const PORTS = [...new Set(SERVICE_TYPES.map((type) => SERVICES[type].defaultPort))];

function startScan(
	routes: Record<string, Route>,
	overrides: Partial<ScanRequest>,
	isDenied = false,
) {
	const virtualNetwork = new VirtualNetwork(routes);
	const { network } = createMemoryDependencies(fakes.stack.url, fetch);
	const controller = new AbortController();
	setMaxListeners(MAX_CONCURRENT_PROBES, controller.signal);
	const found: FoundService[] = [];
	const percentages: number[] = [];
	const completion = scanHosts(
		{
			transport: virtualNetwork.transport,
			network: { ...network, isLocalNetworkDenied: async () => isDenied },
		},
		{
			hosts: HOSTS.slice(0, 2),
			preferredType: "sonarr",
			signal: controller.signal,
			onFound: (service) => found.push(service),
			onProgress: (percent) => percentages.push(percent),
			...overrides,
		},
	);
	return { completion, controller, found, percentages, requests: virtualNetwork.requests };
}

/** SABnzbd and qBittorrent share a default port, so qBittorrent gets a host of its own. */
const SERVICES_ON_DEFAULT_PORTS = SERVICE_TYPES.map((type) => ({
	type,
	address: `http://${HOSTS[type === "qbittorrent" ? 1 : 0]}:${SERVICES[type].defaultPort}`,
}));

function routeAllServices(): Record<string, Route> {
	return Object.fromEntries(
		SERVICES_ON_DEFAULT_PORTS.map(({ type, address }) => [address, fakes.stack.getDirectUrl(type)]),
	);
}

function routeUnresponsiveHosts(hosts: string[]): Record<string, Route> {
	return Object.fromEntries(
		hosts.flatMap((host) => PORTS.map((port) => [`http://${host}:${port}`, "hang"])),
	);
}

test("identifies all thirteen services on their default ports", async () => {
	const { completion, found } = startScan(routeAllServices(), {});
	await completion;
	expect(new Set(found)).toEqual(new Set(SERVICES_ON_DEFAULT_PORTS));
});

test("sends no header and no body", async () => {
	const { completion, requests } = startScan(routeAllServices(), {});
	await completion;
	expect(new Set(requests.map(({ headers, body }) => JSON.stringify([headers, body])))).toEqual(
		new Set(["[{},null]"]),
	);
});

test("includes the URL base to which a service redirects", async () => {
	const address = "http://127.0.0.1:8989";
	const { completion, found } = startScan(
		{
			[`${address}/tv`]: fakes.stack.getDirectUrl("sonarr"),
			[address]: ({ pathname }) =>
				new Response(null, { status: 307, headers: { Location: `/tv${pathname}` } }),
		},
		{},
	);
	await completion;
	expect(found).toEqual([{ type: "sonarr", address: `${address}/tv` }]);
});

test("does not follow a redirect to another host", async () => {
	const redirect: Route = ({ pathname }) =>
		new Response(null, { status: 307, headers: { Location: `http://127.0.0.9${pathname}` } });
	const { completion, requests } = startScan({ "http://127.0.0.1:8989": redirect }, {});
	await completion;
	expect(requests.filter(({ url }) => url.includes("127.0.0.9"))).toEqual([]);
});

test("lists no unknown application", async () => {
	const { completion, found } = startScan(
		{ "http://127.0.0.1:8080": () => new Response("{}") },
		{},
	);
	await completion;
	expect(found).toEqual([]);
});

test("sends nothing when the local-network permission is denied", async () => {
	const { completion, requests } = startScan({}, {}, true);
	await expect(completion).rejects.toMatchObject({ kind: "local_network_denied" });
	expect(requests).toEqual([]);
});

describe("with hosts that do not answer", () => {
	beforeEach(() => void jest.useFakeTimers());
	afterEach(() => void jest.useRealTimers());

	test("bounds the number of concurrent probes", async () => {
		const { controller, requests } = startScan(routeUnresponsiveHosts(HOSTS), { hosts: HOSTS });
		await jest.advanceTimersByTimeAsync(100);
		controller.abort();
		expect(requests).toHaveLength(MAX_CONCURRENT_PROBES);
	});

	test("starts no probe after it is cancelled", async () => {
		const { completion, controller, requests } = startScan(routeUnresponsiveHosts(HOSTS), {
			hosts: HOSTS,
		});
		await jest.advanceTimersByTimeAsync(100);
		controller.abort();
		await completion;
		expect(requests).toHaveLength(MAX_CONCURRENT_PROBES);
	});

	test("waits longer for a slow server when it scans a single host", async () => {
		const hosts = HOSTS.slice(0, 1);
		const { controller, percentages } = startScan(routeUnresponsiveHosts(hosts), { hosts });
		await jest.advanceTimersByTimeAsync(4_000);
		controller.abort();
		expect(percentages).toEqual([]);
	});

	test("reports each percentage once", async () => {
		const hosts = HOSTS.slice(0, 20);
		const { percentages } = startScan(routeUnresponsiveHosts(hosts), { hosts });
		await jest.runAllTimersAsync();
		expect(percentages).toEqual(Array.from({ length: 100 }, (_, index) => index + 1));
	});

	test("probes every port of the last host within 10 s when that host refuses a connection", async () => {
		const { controller, requests } = startScan(routeUnresponsiveHosts(HOSTS.slice(0, -1)), {
			hosts: HOSTS,
		});
		await jest.advanceTimersByTimeAsync(10_000);
		controller.abort();
		expect(requests.filter(({ url }) => url.includes("127.0.0.254:"))).toHaveLength(PORTS.length);
	});
});
