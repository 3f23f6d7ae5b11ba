import { screen, waitFor } from "@testing-library/react-native";
import { SERVICES } from "~/api/registry";
import { DAY_MS, MINUTE_MS } from "~/models/duration";
import { SERVICE_TYPES } from "~/models/instances/instance";
import { QUEUE_POLL_INTERVAL_MS } from "~/queries/queue/queue";
import { setUpAdjustableClock } from "../../../dev/testing/adjustable-clock";
import { getFakeDownload } from "../../../dev/testing/fake-downloads";
import { getQueueRow, openRowMenu } from "../../../dev/testing/queue-screen";
import { pullToRefresh } from "../../../dev/testing/refresh";
import {
	nodeFetch,
	relaunchApp,
	renderApp,
	stack,
	type TestDevice,
} from "../../../dev/testing/render-app";
import { fillField, navigateTo, pressButton } from "../../../dev/testing/user-actions";
import { VirtualNetwork } from "../../../dev/testing/virtual-network";

const WRONG_SECRETS = { apiKey: "wrong", password: "wrong" };

const clock = setUpAdjustableClock();

async function waitForRadarrCard(text: RegExp, options?: { timeout: number }): Promise<void> {
	await waitFor(
		() => expect(screen.getByRole("button", { name: "Radarr" })).toHaveTextContent(text),
		options,
	);
}

test("shows the cached counts after a relaunch while the instance does not answer", async () => {
	const device = await renderApp("/", { fakes: ["radarr"] });
	await waitFor(async () =>
		expect((await device.dependencies.cacheStore.listKeys()).join()).toContain("titles"),
	);
	stack.setFault("radarr", { type: "hang" });

	await relaunchApp(device, "/");

	await waitForRadarrCard(/^Radarr24 films/, { timeout: 5000 });
});

describe("a card's count", () => {
	let device: TestDevice;

	beforeEach(async () => {
		device = await renderApp("/", { fakes: ["radarr", "qbittorrent", "sabnzbd"] });
		await screen.findByText(/^5 missing · 3 in queue/);
		await waitForRadarrCard(/^Radarr24 films5 missing · 3 in queue/);
	});

	test("of missing movies equals that of Library", async () => {
		await navigateTo(`/library?instanceId=${device.instanceIds.radarr}&filter=missing`);
		expect(await screen.findByText("5 films")).toBeOnTheScreen();
	});

	test("of downloads equals that of Queue", async () => {
		await navigateTo(`/queue?instanceId=${device.instanceIds.radarr}`);
		expect(await screen.findByRole("tab", { name: "Active 3" })).toBeOnTheScreen();
	});
});

test("checks the status again after a minute", async () => {
	const { runtime } = await renderApp("/instances", { fakes: ["sonarr"] });
	await screen.findByLabelText(/^Sonarr, Online/);
	await waitFor(() => expect(runtime.pendingChecks.size).toBe(0));

	stack.setFault("sonarr", { type: "status", status: 401 });
	await clock.fastForward(MINUTE_MS);

	expect(await screen.findByLabelText(/^Sonarr, Authentication failed/)).toBeOnTheScreen();
});

test("Refresh shows that all thirteen types no longer accept their credentials", async () => {
	const { runtime } = await renderApp("/instances", { fakes: [...SERVICE_TYPES] });
	await waitFor(() => expect(runtime.pendingChecks.size).toBe(0));
	expect(await screen.findAllByLabelText(/, Online/)).toHaveLength(SERVICE_TYPES.length);

	stack.reset({ secrets: Object.fromEntries(SERVICE_TYPES.map((type) => [type, WRONG_SECRETS])) });
	await pullToRefresh();

	for (const type of SERVICE_TYPES) {
		const label = new RegExp(`^${SERVICES[type].label}, Authentication failed`);
		expect(await screen.findByLabelText(label)).toBeOnTheScreen();
	}
});

test("returns to the Dashboard after an instance is deleted from its detail", async () => {
	await renderApp("/", { fakes: ["sonarr", "radarr"] });
	await pressButton(/^24 series$/);
	await pressButton("Edit Sonarr");
	await pressButton("Delete");
	await screen.findByText("Delete Sonarr?");

	await pressButton("Delete");

	expect(await screen.findByText("Your stack")).toBeOnTheScreen();
	expect(screen.queryByText(/Nothing here/, { includeHiddenElements: true })).toBeNull();
});

test("scans one host and fills in the type and the address", async () => {
	const routes = { "http://127.0.0.2:7878": stack.getDirectUrl("radarr") };
	const { transport } = new VirtualNetwork(routes, nodeFetch);
	await renderApp("/connect", { overrides: { transport } });
	await pressButton("Scan local network");
	await fillField("Server name or IP address", "127.0.0.2");
	await pressButton("Scan");

	await pressButton(/^Radarr/);

	expect(await screen.findByRole("button", { name: "Service type: Radarr" })).toBeOnTheScreen();
	expect(screen.getByLabelText("Address")).toHaveDisplayValue("http://127.0.0.2:7878");
});

test("Search shows one notice for the services that cannot be reached", async () => {
	const fakes = ["sonarr", "radarr", "prowlarr"] as const;
	for (const name of fakes) stack.setFault(name, { type: "reset" });

	await renderApp("/search?term=ocean", { fakes: [...fakes] });

	expect(await screen.findByText("Can't reach 3 services")).toBeOnTheScreen();
	expect(screen.getAllByRole("button", { name: "Retry" })).toHaveLength(1);
});

test("a resumed download shows as downloading after the clock is set back", async () => {
	const download = getFakeDownload(stack, "debian");
	const { queryClient } = (await renderApp("/queue", { fakes: ["qbittorrent"] })).runtime;
	await openRowMenu(/^debian/);
	await pressButton("Pause");
	await waitFor(() => expect(download.state).toBe("paused"));
	await waitFor(() => expect(queryClient.isMutating() + queryClient.isFetching()).toBe(0));
	expect(getQueueRow(/^debian/)).toHaveTextContent(/Paused/);

	clock.shiftWallTime(-DAY_MS);
	download.state = "downloading";
	await clock.fastForward(QUEUE_POLL_INTERVAL_MS);

	await waitFor(() => expect(getQueueRow(/^debian/)).toHaveTextContent(/Downloading/));
});
