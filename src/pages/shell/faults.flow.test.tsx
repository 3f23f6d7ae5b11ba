import { screen, waitFor } from "@testing-library/react-native";
import { ABSENT_FIELDS, UNKNOWN_ENUM_VALUES } from "../../../dev/fake-servers/record-faults";
import { FAKE_INSTANCE_NAMES, type FakeInstanceName } from "../../../dev/test-logins";
import { setUpAdjustableClock } from "../../../dev/testing/adjustable-clock";
import { waitForFirstReads } from "../../../dev/testing/first-reads";
import { requireInNode } from "../../../dev/testing/node-realm";
import { renderApp, stack, type TestDevice } from "../../../dev/testing/render-app";
import { navigateTo } from "../../../dev/testing/user-actions";

const { openNodeSocket } = requireInNode("./node-socket.ts");

const SCREENS = [
	["/", "Dashboard"],
	["/library", "Library"],
	["/calendar", "Calendar"],
	["/queue", "Queue"],
	["/activity", "Activity"],
	["/search?term=ocean", "Search"],
	["/requests", "Requests"],
	["/stats", "Stats"],
	["/indexers", "Indexers"],
	["/problems", "Problems"],
] as const;

describe.each([
	["absent fields", ABSENT_FIELDS],
	["unknown enum values", UNKNOWN_ENUM_VALUES],
	["server errors", { type: "status", status: 500 }],
] as const)("when all services answer with %s", (_faultName, fault) => {
	test.each(SCREENS)("%s renders without a skeleton or a raw value", async (path, heading) => {
		for (const name of FAKE_INSTANCE_NAMES) stack.setFault(name, fault);

		const { runtime } = await renderApp(path, { fakes: FAKE_INSTANCE_NAMES });
		await waitForFirstReads(runtime);

		expect(screen.getByRole("heading", { name: heading })).toBeOnTheScreen();
		expect(screen.queryByText(/undefined|NaN|futureValue|\{\{/)).not.toBeOnTheScreen();
	});
});

describe("polling", () => {
	const FAKES: FakeInstanceName[] = ["sonarr", "qbittorrent", "tautulli"];
	const POLL_PATTERN = /maindata|queue|get_activity/;
	/** Longer than the poll interval. Two observations are shorter than the status interval. */
	const OBSERVATION_MS = 20_000;
	const clock = setUpAdjustableClock();
	let device: TestDevice;

	function waitForResponses(): Promise<void> {
		return waitFor(() => expect(device.runtime.queryClient.isFetching()).toBe(0));
	}

	/** Advances the clock and returns the polls that this caused. */
	async function listPolls(): Promise<string[]> {
		await waitForResponses();
		const send = jest.spyOn(device.dependencies.transport, "send");
		await clock.fastForward(OBSERVATION_MS);
		await waitForResponses();
		const urls = send.mock.calls.map(([{ url }]) => url);
		send.mockRestore();
		return urls.filter((url) => POLL_PATTERN.test(url));
	}

	beforeEach(async () => {
		device = await renderApp("/stats", { fakes: FAKES, overrides: { openSocket: openNodeSocket } });
		await screen.findAllByText(/stream/);
		await navigateTo("/queue");
		await screen.findAllByText(/Sonarr · qBittorrent/);
	});

	test("continues on a visible screen", async () => {
		await listPolls();
		expect(await listPolls()).not.toEqual([]);
	});

	test("stops on a hidden screen", async () => {
		await navigateTo("/more");
		await screen.findByText("Appearance");
		expect([...(await listPolls()), ...(await listPolls())]).toEqual([]);
	});
});
