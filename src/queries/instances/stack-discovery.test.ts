import { setImmediate } from "node:timers/promises";
import type { ServiceSettingsWire } from "~/api/seerr/service-references";
import { EMPTY_SECRETS, type ServiceType } from "~/models/instances/instance";
import { instancesAtom } from "~/state/instances";
import type { FakeInstanceName } from "../../../dev/test-logins";
import { setUpInstance } from "../../../dev/testing/instance-setup";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import type { Route } from "../../../dev/testing/virtual-network";
import { addInstance } from "./instance-changes";
import { connectCandidates, findRestOfStack } from "./stack-discovery";

const fakes = setUpFakeStack();

const NAS = "http://nas.local";
const SEERR_URL = `${NAS}:5055`;

/** Connects the first entry of `fakesByAddress`. The virtual network opens no socket to another address. */
async function setUpServer(
	fakesByAddress: Record<string, FakeInstanceName>,
	otherRoutes: Record<string, Route> = {},
) {
	const entries = Object.entries(fakesByAddress);
	const [baseUrl, type] = entries[0] as [string, ServiceType];
	const routes = Object.fromEntries(
		entries.map(([address, name]) => [address, fakes.stack.getDirectUrl(name)]),
	);
	const setup = await setUpInstance(fakes.stack, type, {
		settings: { baseUrl },
		routes: { ...otherRoutes, ...routes },
	});
	setup.runtime.dependencies.canProbe = () => true;
	const discover = () => findRestOfStack(setup.runtime, new AbortController().signal);
	const listFound = async () =>
		(await discover()).candidates
			.filter(({ isFound }) => isFound)
			.map(({ address, credentials }) => `${address} ${credentials.apiKey ?? ""}`.trim());
	return { ...setup, discover, listFound };
}

function createDraft(
	type: ServiceType,
	baseUrl: string,
	apiKey: string,
	fallbackUrl: string | null = null,
) {
	return {
		settings: { type, name: type, baseUrl, fallbackUrl, allowInsecure: false },
		secrets: { ...EMPTY_SECRETS, apiKey },
	};
}

function changeSeerrSonarr(change: Partial<ServiceSettingsWire>): void {
	fakes.stack.setFault("seerr", {
		type: "rewrite",
		match: "/settings/sonarr",
		rewrite: (body) => (body as ServiceSettingsWire[]).map((entry) => ({ ...entry, ...change })),
	});
}

describe("with Seerr connected", () => {
	const SERVER = {
		[SEERR_URL]: "seerr",
		[`${NAS}:8989`]: "sonarr",
		[`${NAS}:7878`]: "radarr",
		[`${NAS}:7879`]: "radarr4k",
		[`${NAS}:8181`]: "tautulli",
	} as const;

	test("replaces container names with the known host and takes each key", async () => {
		expect(await (await setUpServer(SERVER)).listFound()).toEqual([
			`${NAS}:8989 dev-sonarr-key`,
			`${NAS}:7878 dev-radarr-key`,
			`${NAS}:7879 dev-radarr4k-key`,
			`${NAS}:8181 dev-tautulli-key`,
		]);
	});

	test("sends no header to an address that is not connected", async () => {
		const { discover, virtualNetwork } = await setUpServer(SERVER);
		await discover();
		const probes = virtualNetwork.requests.filter(({ url }) => !url.startsWith(SEERR_URL));
		expect(new Set(probes.map(({ headers }) => JSON.stringify(headers)))).toEqual(new Set(["{}"]));
	});

	test("sends nothing to a container name", async () => {
		const { discover, virtualNetwork } = await setUpServer(SERVER);
		await discover();
		expect(new Set(virtualNetwork.requests.map(({ url }) => new URL(url).hostname))).toEqual(
			new Set(["nas.local"]),
		);
	});

	test("probes nothing that canProbe refuses", async () => {
		const { discover, runtime, virtualNetwork } = await setUpServer(SERVER);
		runtime.dependencies.canProbe = () => false;
		await discover();
		expect(virtualNetwork.requests.filter(({ url }) => !url.startsWith(SEERR_URL))).toEqual([]);
	});

	test.each([
		[{ hostname: "localhost" }, `${NAS}:8989`],
		[{ hostname: "172.18.0.4" }, `${NAS}:8989`],
		[{ hostname: "127.0.0.1", port: 18989, baseUrl: "/tv/" }, `${NAS}:18989/tv`],
		[{ hostname: "desktop.lan" }, "http://desktop.lan:8989"],
		[{ externalUrl: "https://tv.example.com/" }, "https://tv.example.com"],
	])("finds the Sonarr of the settings %j at %s", async (change, address) => {
		const { listFound } = await setUpServer({ [SEERR_URL]: "seerr", [address]: "sonarr" });
		changeSeerrSonarr(change);
		expect(await listFound()).toEqual([`${address} dev-sonarr-key`]);
	});

	test("offers no address at which another application answers", async () => {
		const { listFound } = await setUpServer({ [SEERR_URL]: "seerr", [`${NAS}:8989`]: "lidarr" });
		expect(await listFound()).toEqual([]);
	});

	test("asks for the address of a second Radarr instead of giving its key to the first", async () => {
		const { discover } = await setUpServer({ [SEERR_URL]: "seerr", [`${NAS}:7878`]: "radarr" });
		expect((await discover()).candidates.filter(({ type }) => type === "radarr")).toMatchObject([
			{ name: "Radarr", isFound: true },
			{ name: "Radarr 4K", isFound: false },
		]);
	});

	test("leaves out a service that is saved under another address", async () => {
		const { discover, runtime } = await setUpServer({
			[SEERR_URL]: "seerr",
			"https://tv.example.com": "sonarr",
		});
		const { settings, secrets } = createDraft("sonarr", "https://tv.example.com", "dev-sonarr-key");
		await addInstance(runtime, settings, secrets);
		expect((await discover()).candidates.map(({ type }) => type)).not.toContain("sonarr");
	});

	test("offers a named service whose fingerprint a proxy login hides", async () => {
		const { listFound } = await setUpServer(
			{ "https://media.example.com/seerr": "seerr" },
			{ "https://media.example.com/sonarr": () => new Response(null, { status: 403 }) },
		);
		expect(await listFound()).toEqual(["https://media.example.com/sonarr dev-sonarr-key"]);
	});

	test("still probes the host when the settings cannot be read", async () => {
		const { discover } = await setUpServer({ [SEERR_URL]: "seerr", [`${NAS}:9696`]: "prowlarr" });
		fakes.stack.setFault("seerr", { type: "status", status: 500, match: "/settings/radarr" });
		expect(await discover()).toMatchObject({
			candidates: [{ type: "prowlarr" }],
			failures: [{ failure: { kind: "server_error" } }],
		});
	});
});

test("takes the keys of Bazarr's managers", async () => {
	const { listFound } = await setUpServer({ [`${NAS}:6767`]: "bazarr", [`${NAS}:8989`]: "sonarr" });
	expect(await listFound()).toEqual([`${NAS}:8989 dev-sonarr-key`]);
});

test("takes the user name of a manager's download client, and not its masked password", async () => {
	const { discover } = await setUpServer({
		[`${NAS}:8989`]: "sonarr",
		[`${NAS}:8080`]: "qbittorrent",
	});
	expect((await discover()).candidates.find(({ type }) => type === "qbittorrent")).toMatchObject({
		address: `${NAS}:8080`,
		credentials: { username: "admin", password: "" },
	});
});

test("does not ask for the address of a client that is saved at an address of the user's", async () => {
	const { discover, runtime } = await setUpServer({
		[`${NAS}:8989`]: "sonarr",
		[`${NAS}:20000`]: "sabnzbd",
	});
	const { settings, secrets } = createDraft("sabnzbd", `${NAS}:20000`, "dev-sabnzbd-key");
	await addInstance(runtime, settings, secrets);
	expect((await discover()).candidates.map(({ type }) => type)).not.toContain("sabnzbd");
});

test("finds Prowlarr through a manager's indexers", async () => {
	const { discover } = await setUpServer({
		[`${NAS}:8989`]: "sonarr",
		[`${NAS}:9697`]: "prowlarr",
	});
	expect((await discover()).candidates.find(({ type }) => type === "prowlarr")?.address).toBe(
		`${NAS}:9697`,
	);
});

test("finds services on default ports and sub-paths, each once", async () => {
	const { listFound } = await setUpServer({
		[`${NAS}:8181`]: "tautulli",
		[`${NAS}:8686`]: "lidarr",
		[`${NAS}/lidarr`]: "lidarr",
		[`${NAS}/bazarr`]: "bazarr",
	});
	expect(await listFound()).toEqual([`${NAS}:8686`, `${NAS}/bazarr`]);
});

test("sends fewer probes at once to a connected origin than a browser has connections", async () => {
	let activeCount = 0;
	let maxActiveCount = 0;
	const { discover, virtualNetwork } = await setUpServer({ [`${NAS}/tautulli`]: "tautulli" });
	virtualNetwork.routes[NAS] = async () => {
		activeCount += 1;
		maxActiveCount = Math.max(maxActiveCount, activeCount);
		await setImmediate();
		activeCount -= 1;
		return new Response(null, { status: 404 });
	};

	await discover();

	expect(maxActiveCount).toBeGreaterThan(0);
	expect(maxActiveCount).toBeLessThan(6);
});

describe("connecting", () => {
	const SERVER = {
		[SEERR_URL]: "seerr",
		[`${NAS}:8989`]: "sonarr",
		[`${NAS}:7878`]: "radarr",
	} as const;

	test("saves only the drafts that pass their test", async () => {
		const { runtime } = await setUpServer(SERVER);
		const failures = await connectCandidates(runtime, {
			tv: createDraft("sonarr", `${NAS}:8989`, "dev-sonarr-key"),
			movies: createDraft("radarr", `${NAS}:7878`, "wrong"),
		});
		expect(failures).toMatchObject({ movies: { kind: "auth_failed" } });
		expect(runtime.store.get(instancesAtom).map(({ type }) => type)).toEqual(["seerr", "sonarr"]);
	});

	test("drops an away address at which another instance answers", async () => {
		const awayAddress = "https://media.example.com/radarr";
		const { runtime } = await setUpServer({ ...SERVER, [awayAddress]: "radarr4k" });
		await connectCandidates(runtime, {
			movies: createDraft("radarr", `${NAS}:7878`, "dev-radarr-key", awayAddress),
		});
		expect(runtime.store.get(instancesAtom).at(-1)).toMatchObject({
			type: "radarr",
			fallbackUrl: null,
		});
	});
});
