import { screen, waitFor } from "@testing-library/react-native";
import { getFakeDownload } from "../../../dev/testing/fake-downloads";
import { findSeedingRow, openView } from "../../../dev/testing/queue-screen";
import { relaunchApp, renderApp, stack, type TestDevice } from "../../../dev/testing/render-app";
import { fillField, pressButton, pressControl, pressText } from "../../../dev/testing/user-actions";

let device: TestDevice;

beforeEach(async () => {
	device = await renderApp(({ qbittorrent }) => `/client/${qbittorrent}`, {
		fakes: ["qbittorrent"],
	});
	await openView("Seeding");
});

test("a row shows its tracker, size, seed time, ratio and what is left", async () => {
	expect(await findSeedingRow(/^Meridian/)).toHaveTextContent(
		/Meridian.*0\.41openreel\.example · 58\.4 GB · 1 d 4 h1 d 20 h to go/,
	);
});

test("filters by goal", async () => {
	await pressControl("radio", "Goal met 1");
	expect(screen.getByTestId("seeding-row")).toHaveTextContent(/^Northbound/);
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

test("tags a selection and keeps its other tags", async () => {
	await pressButton("Select downloads");
	await pressText("6.30");
	await pressText(/^Meridian/);
	await pressButton("More");
	await pressButton("Tags");
	await fillField("New tags", "archive");
	await pressButton("Save tags");

	await waitFor(() => expect(getFakeDownload(stack, "Meridian").tags).toEqual(["archive"]));
	expect([...getFakeDownload(stack, "Perihelion").tags].sort()).toEqual(["archive", "keep"]);
});
