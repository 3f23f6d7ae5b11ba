import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import type { FakeRadarr } from "../../../dev/fake-servers/radarr/server";
import { pullToRefresh } from "../../../dev/testing/refresh";
import { relaunchApp, renderApp, stack, type TestDevice } from "../../../dev/testing/render-app";
import { toggleSwitch } from "../../../dev/testing/switches";
import {
	navigateTo,
	pressButton,
	pressControl,
	pressElement,
} from "../../../dev/testing/user-actions";

const LOW_DISK = { path: "/data", label: "", freeSpace: 18e9, totalSpace: 8e12 };

function getRadarr(): FakeRadarr {
	return stack.getService<FakeRadarr>("radarr");
}

/** The badge is hidden from screen readers, so the query includes hidden elements. */
function getBadge(role: "tab" | "button", name: string) {
	return within(screen.getByRole(role, { name })).getByTestId("destination-badge", {
		includeHiddenElements: true,
	});
}

test("opens the latest arrival from its artwork", async () => {
	await getRadarr().addHistoryEvent({ event: "imported", title: "Low Tide" });
	await renderApp("/", { fakes: ["radarr"] });
	const card = await screen.findByRole("button", { name: /arrived since yesterday/ });
	expect(card).toHaveTextContent(/arrived since yesterdayLow Tide/);

	await pressElement(card);

	expect(await screen.findByRole("heading", { name: "Low Tide" })).toBeOnTheScreen();
});

test("shows what comes next when nothing has arrived", async () => {
	const body = JSON.stringify({ records: [], totalRecords: 0 });
	stack.setFault("sonarr", { type: "status", status: 200, body, match: "/history" });

	await renderApp("/", { fakes: ["sonarr"] });

	expect(await screen.findByRole("button", { name: /^Up next/ })).toBeOnTheScreen();
});

test("keeps the order of the cards across a launch", async () => {
	const device = await renderApp("/", { fakes: ["seerr", "tautulli"] });
	await pressButton("Arrange");
	await pressButton("Move Tautulli up");

	await relaunchApp(device, "/");

	await waitFor(() => {
		const cards = screen.getAllByRole("button", { name: /^(Seerr|Tautulli)$/ });
		expect(cards.length).toBe(2);
		expect(cards[0]).toHaveTextContent(/^Tautulli\d/);
		expect(cards[1]).toHaveTextContent(/^Seerr\d/);
	});
});

test("hides a section", async () => {
	await renderApp("/", { fakes: ["tautulli"] });
	// Without a layout event, the sections below the stack mount only at the first scroll.
	const stackHeading = await screen.findByText("Your stack");
	await act(async () => fireEvent.scroll(stackHeading));
	expect(await screen.findByText("Streaming now")).toBeOnTheScreen();

	await pressButton("Arrange");
	await toggleSwitch("Streaming now");
	await pressButton("Done");

	await screen.findByText("Your stack");
	expect(screen.queryByText("Streaming now")).toBeNull();
});

test("the Queue tab counts the downloads that have a problem", async () => {
	await renderApp("/", { fakes: ["radarr"] });

	await waitFor(() => expect(getBadge("tab", "Queue")).toHaveTextContent("2"));
});

test("Requests counts the pending ones", async () => {
	await renderApp("/more", { fakes: ["seerr"] });

	await waitFor(() => expect(getBadge("button", "Requests")).toHaveTextContent("4"));
});

describe("a dismissed problem", () => {
	let device: TestDevice;

	beforeEach(async () => {
		getRadarr().setDisks([LOW_DISK]);
		device = await renderApp("/problems", { fakes: ["radarr"] });
		await pressButton("Dismiss: A disk is almost full");
	});

	test("stays hidden after a launch", async () => {
		await relaunchApp(device, "/problems");

		expect(
			await screen.findByRole("button", { name: "Show 1 dismissed problem" }),
		).toBeOnTheScreen();
		expect(screen.queryByText("A disk is almost full")).toBeNull();
	});

	test("returns when it changes", async () => {
		await waitFor(() => expect(screen.queryByText("A disk is almost full")).not.toBeOnTheScreen());
		getRadarr().setDisks([{ ...LOW_DISK, freeSpace: 2e9 }]);

		await pullToRefresh();

		expect(await screen.findByText("A disk is almost full")).toBeOnTheScreen();
	});
});

test("sizes follow the units chosen in Appearance", async () => {
	getRadarr().setDisks([{ ...LOW_DISK, freeSpace: 500 * 2 ** 30 }]);
	await renderApp("/", { fakes: ["radarr"] });
	expect(await screen.findByText("537 GB free")).toBeOnTheScreen();

	await navigateTo("/appearance");
	await pressControl("radio", /^GiB/);
	await pressControl("tab", "Dashboard");

	expect(await screen.findByText("500 GiB free")).toBeOnTheScreen();
});
