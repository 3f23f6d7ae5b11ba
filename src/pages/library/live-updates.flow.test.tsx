import { screen, waitFor } from "@testing-library/react-native";
import { MINUTE_MS } from "~/models/duration";
import type { FakeRadarr } from "../../../dev/fake-servers/radarr/server";
import { setUpAdjustableClock } from "../../../dev/testing/adjustable-clock";
import { requireInNode } from "../../../dev/testing/node-realm";
import { relaunchApp, renderApp, stack, type TestDevice } from "../../../dev/testing/render-app";
import { navigateTo } from "../../../dev/testing/user-actions";

const { openNodeSocket } = requireInNode("./node-socket.ts");

const MISSING_MOVIE = "Copper Sky";
const SOCKET_REFUSAL = { type: "status", status: 400, match: "/signalr/" } as const;

let device: TestDevice;

function getRadarr(): FakeRadarr {
	return stack.getService<FakeRadarr>("radarr");
}

function getTile() {
	return screen.getByLabelText(new RegExp(`^${MISSING_MOVIE},`));
}

function importMovie(): void {
	const { activity, addDownload } = getRadarr();
	activity.importDownload(addDownload({ title: MISSING_MOVIE }));
}

function unmonitorMovie(): void {
	const { library, announceTitle } = getRadarr();
	announceTitle(Object.assign(library.getByName(MISSING_MOVIE), { monitored: false }));
}

function waitForSocket(): Promise<void> {
	return waitFor(() => expect(getRadarr().hub.clientCount).toBe(1));
}

async function openLibrary(): Promise<void> {
	device = await renderApp("/library", {
		fakes: ["radarr"],
		overrides: { openSocket: openNodeSocket },
	});
	await waitFor(() => expect(getTile()).toHaveAccessibleName(/Missing/));
	await waitFor(async () =>
		expect((await device.dependencies.cacheStore.listKeys()).join()).toContain("historyCursor"),
	);
}

describe("with a working socket", () => {
	beforeEach(async () => {
		await openLibrary();
		await waitForSocket();
	});

	test("an edit that was made elsewhere changes its tile", async () => {
		unmonitorMovie();
		await waitFor(() => expect(getTile()).toHaveAccessibleName(/monitored/));
	});

	test("an import leaves Wanted", async () => {
		await navigateTo("/wanted");
		await screen.findAllByTestId("backlog-row");
		await screen.findByText(MISSING_MOVIE);
		importMovie();
		await waitFor(() => expect(screen.queryAllByText(MISSING_MOVIE).length).toBe(0));
	});

	test("a grab appears in Queue", async () => {
		await navigateTo("/queue");
		await screen.findAllByTestId("queue-row");
		getRadarr().addDownload({ title: MISSING_MOVIE, isExternal: true });
		expect(await screen.findByText(new RegExp(MISSING_MOVIE))).toBeOnTheScreen();
	});

	test("an import while the app was closed shows after a relaunch", async () => {
		screen.unmount();
		importMovie();
		await relaunchApp(device, "/library");
		await waitFor(() => expect(getTile()).not.toHaveAccessibleName(/Missing|Downloading/));
	});
});

describe("with a dropped socket", () => {
	test("later changes arrive over the new socket", async () => {
		await openLibrary();
		await waitForSocket();
		getRadarr().hub.dropClients();
		await waitForSocket();

		unmonitorMovie();

		await waitFor(() => expect(getTile()).toHaveAccessibleName(/monitored/));
	});
});

describe("with a refused socket", () => {
	const clock = setUpAdjustableClock();

	beforeEach(async () => {
		stack.setFault("radarr", SOCKET_REFUSAL);
		await openLibrary();
	});

	test("an edit that was made elsewhere shows when Library opens again", async () => {
		await navigateTo("/more");
		getRadarr().library.getByName(MISSING_MOVIE).monitored = false;
		await clock.fastForward(MINUTE_MS);
		await navigateTo("/library");
		await waitFor(() => expect(getTile()).toHaveAccessibleName(/monitored/));
	});

	test("the instance stays online", async () => {
		await waitFor(() => {
			const requests = stack.listRequests("radarr");
			expect(requests.filter(({ path }) => path.includes("/signalr/")).length).toBeGreaterThan(1);
		});
		await navigateTo("/instances");
		expect(await screen.findByText(/Online/)).toBeOnTheScreen();
	});
});
