import { screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { waitForSheetText } from "../../../dev/testing/containers";
import { getRadarr } from "../../../dev/testing/household";
import { renderApp, stack } from "../../../dev/testing/render-app";
import { pressButton, pressControl } from "../../../dev/testing/user-actions";

jest.mock("expo-linking", () => ({ ...jest.requireActual("expo-linking"), openURL: jest.fn() }));

async function openRadarr(): Promise<void> {
	await renderApp(({ radarr }) => `/instance/${radarr}`, { fakes: ["radarr"] });
}

test("cancels a queued command", async () => {
	const { commands } = getRadarr(stack);
	commands.push({ id: 1, body: { name: "RssSync" }, message: "", status: "queued" });
	await openRadarr();
	await pressButton("Cancel Rss Sync");

	expect(await screen.findByText("Cancelled Rss Sync")).toBeOnTheScreen();
	expect(commands).toEqual([]);
});

test("runs a scheduled task", async () => {
	await openRadarr();
	await pressButton("Scheduled tasks");
	await pressButton("Run Housekeeping now");

	expect(await screen.findByText("Housekeeping finished")).toBeOnTheScreen();
});

test("asks before it runs a task that deletes files", async () => {
	await openRadarr();
	await pressButton("Scheduled tasks");
	await pressButton("Run Clean Up Recycle Bin now");

	await waitForSheetText(/permanently deletes/);
	expect(getRadarr(stack).commands).toEqual([]);
});

test("shows the log without its keys", async () => {
	await openRadarr();
	await pressButton("Warnings and errors");

	expect(await screen.findByText(/Driftwood server/)).toHaveTextContent(
		/apikey=\(removed\)&offset=0/,
	);
});

test("shows the changes of an available update", async () => {
	getRadarr(stack).upkeep.latestVersion = "99.0.0.1";
	await openRadarr();
	await pressButton(/^Update available/);

	await waitForSheetText(/Slow start with large databases/);
});

test("creates a backup", async () => {
	await openRadarr();
	await pressButton(/^Back up now/);

	expect(await screen.findByText(/Last backup just now/)).toBeOnTheScreen();
});

test("opens a download client in the browser", async () => {
	await renderApp(({ sabnzbd }) => `/instance/${sabnzbd}`, { fakes: ["sabnzbd"] });
	await pressControl("link", "Open in the browser");

	expect(openURL).toHaveBeenCalledWith(stack.getUrl("sabnzbd"));
});
