import { screen, waitFor } from "@testing-library/react-native";
import { getFakeDownload } from "../../../dev/testing/fake-downloads";
import { getListOffset } from "../../../dev/testing/list-layout";
import {
	findSeedingRow,
	getSeedingRow,
	openView,
	pressSeedingRow,
} from "../../../dev/testing/queue-screen";
import { relaunchApp, renderApp, stack, type TestDevice } from "../../../dev/testing/render-app";
import { fillField, pressButton, pressControl } from "../../../dev/testing/user-actions";

let device: TestDevice;

beforeEach(async () => {
	device = await renderApp(({ qbittorrent }) => `/client/${qbittorrent}`, {
		fakes: ["qbittorrent"],
	});
	await openView("Seeding");
	await findSeedingRow(/^Meridian/);
});

test("a row shows its tracker, size, seed time, ratio and what is left", async () => {
	await waitFor(() =>
		expect(getSeedingRow(/^Meridian/)).toHaveTextContent(
			/Meridian.*0\.41openreel\.example · 58\.4 GB · 1 d 4 h1 d 20 h to go/,
		),
	);
});

test("marks cross-seeds", async () => {
	await waitFor(() => expect(screen.getAllByLabelText("2 cross-seeds").length).toBe(3));
});

test("filters by goal", async () => {
	await pressControl("radio", "Goal met 1");
	expect(screen.getByTestId("seeding-row")).toHaveTextContent(/^Northbound/);
});

test("filters by tracker", async () => {
	await pressButton("Tracker");
	await pressControl("radio", /^driftwood/);

	const rows = screen.getAllByTestId("seeding-row");
	expect(rows).toHaveLength(2);
	for (const row of rows) expect(row).toHaveTextContent(/driftwood/);
});

test("sorts by ratio", async () => {
	await pressButton(/^Sort by/);
	await pressControl("radio", "Highest ratio");

	const getRowOffset = (ratio: RegExp) => getListOffset(getSeedingRow(ratio));
	expect(getRowOffset(/^6\.30$/)).toBeLessThan(getRowOffset(/^3\.87$/));
	expect(getRowOffset(/^3\.87$/)).toBeLessThan(getRowOffset(/^0\.41$/));
});

test("a tracker rule turns an unknown goal into a known one, also after a relaunch", async () => {
	expect(await findSeedingRow(/^6\.30$/)).toHaveTextContent(/Goal unknown/);
	await pressButton("qBittorrent options");
	await pressButton(/^Tracker rules/);
	await pressButton(/^openreel\.example/);
	await fillField("Ratio", "1,5");
	await pressButton("Save the rule");
	expect(await screen.findByText(/Ratio 1\.50/)).toBeOnTheScreen();

	await relaunchApp(device, "/queue?view=seeding");
	expect(await findSeedingRow(/^6\.30$/)).toHaveTextContent(/Goal met/);
});

test("Remove names the debt of a single torrent", async () => {
	await pressSeedingRow(/^Meridian/);
	await pressButton("Remove");

	expect(await screen.findByText(/Still owes openreel\.example 1 d 20 h/)).toBeOnTheScreen();
	await waitFor(() => expect(screen.getByRole("button", { name: "Remove anyway" })).toBeEnabled());
});

test("Select all and Remove keeps the torrents that may owe seeding", async () => {
	await pressButton("Select downloads");
	await pressButton("Select all");
	await pressButton("Remove");
	expect(
		await screen.findByRole("checkbox", { name: /^Also remove the 6 torrents/ }),
	).not.toBeChecked();
	await pressButton(/^Remove/);

	await screen.findByText("Removed");
	const names = stack.downloads.removals.map(({ download }) => download.name.split(/[.-]/)[0]);
	expect(names.sort()).toEqual(["Northbound", "archlinux", "ubuntu"]);
});

describe("deleting data that cross-seeds use", () => {
	beforeEach(async () => {
		await pressSeedingRow(/^6\.30$/);
		await pressButton("Remove");
		await pressControl("checkbox", /^Also delete the data/);
	});

	test("names them and their debt", async () => {
		expect(await screen.findByText(/2 other torrents use the same files/)).toBeOnTheScreen();
		expect(await screen.findByText(/Still owes tidepool\.example 2 d/)).toBeOnTheScreen();
	});

	test("can keep the data instead", async () => {
		await pressButton("Remove and keep the data");
		await waitFor(() => expect(stack.downloads.removals).toMatchObject([{ deletedData: false }]));
	});
});

test("tags a selection and keeps its other tags", async () => {
	await pressButton("Select downloads");
	await pressSeedingRow(/^6\.30$/);
	await pressSeedingRow(/^Meridian/);
	await pressButton("More");
	await pressButton("Tags");
	await fillField("New tags", "archive");
	await pressButton("Save tags");

	await waitFor(() => expect(getFakeDownload(stack, "Meridian").tags).toEqual(["archive"]));
	expect([...getFakeDownload(stack, "Perihelion").tags].sort()).toEqual(["archive", "keep"]);
});
