import { screen, waitFor, within } from "@testing-library/react-native";
import type { InstanceIds } from "../../../dev/entry/connect-fakes";
import type { FakeRadarr } from "../../../dev/fake-servers/radarr/server";
import { waitForSheetText } from "../../../dev/testing/containers";
import { findTile } from "../../../dev/testing/library-screen";
import { relaunchApp, renderApp, stack } from "../../../dev/testing/render-app";
import { findRow } from "../../../dev/testing/rows";
import {
	fillField,
	navigateTo,
	pressButton,
	pressControl,
	pressElement,
} from "../../../dev/testing/user-actions";

function getDustChoirPath({ radarr }: InstanceIds): string {
	return `/releases/${radarr}/10`;
}

function listSonarrGrabs(): unknown[] {
	return stack
		.listRequests("sonarr")
		.filter(({ method }) => method === "POST")
		.map(({ body }) => JSON.parse(body));
}

test("grabs a rejected release only after a confirmation", async () => {
	await renderApp(({ sonarr }) => `/title/${sonarr}/1`, { fakes: ["sonarr"] });
	await pressButton("Actions for Season 2");
	await pressButton("Choose a release");
	const [firstRow] = await screen.findAllByTestId("release-row");
	expect(firstRow).toHaveTextContent(/GB.*1080p.*seeders.*Score/);
	const rejectedRow = await findRow("release-row", /Quality is not wanted/);
	await pressElement(within(rejectedRow).getByRole("button"));
	await waitForSheetText(/Quality is not wanted/);
	expect(listSonarrGrabs()).toEqual([]);

	await pressButton("Grab anyway");
	await waitFor(() => expect(rejectedRow).toHaveTextContent(/Sent/));
	expect(listSonarrGrabs()).toMatchObject([{ seriesId: 1, seasonNumber: 2 }]);
});

test("cancels a slow release search and runs it again", async () => {
	stack.setFault("radarr", { type: "hang", match: "/release" });
	await renderApp(({ radarr }) => `/releases/${radarr}/6`, { fakes: ["radarr"] });
	await pressButton("Cancel");
	stack.setFault("radarr", null);
	await pressButton("Search again");
	await waitFor(() => expect(screen.getAllByTestId("release-row").length).toBe(5));
});

test("filters the releases by indexer and by text", async () => {
	await renderApp(getDustChoirPath, { fakes: ["radarr"] });
	await pressButton("Indexer");
	await pressControl("radio", "Paper Trail");
	await fillField("Filter by name or format", "bluray 1080p");
	expect(await screen.findByTestId("release-row")).toHaveTextContent(/KESTREL/);
});

test("keeps the Sent mark after a restart", async () => {
	const device = await renderApp(getDustChoirPath, { fakes: ["radarr"] });
	await pressButton(/^Grab: .*KESTREL/);
	expect(await screen.findByText("Grabbed by Radarr")).toBeOnTheScreen();

	await relaunchApp(device, getDustChoirPath);
	expect(await findRow("release-row", /^Sent$/)).toHaveTextContent(/KESTREL/);
});

test("asks before it grabs a release that is mapped to another title", async () => {
	const { library, activity, releaseMappings } = stack.getService<FakeRadarr>("radarr");
	releaseMappings.set("Dust.Choir.2019.Bluray.1080p-LUMEN", library.getByName("Copper Sky"));
	// The confirmation sheet reads the names of both titles from the cached library.
	const { instanceIds } = await renderApp("/library", { fakes: ["radarr"] });
	await findTile("Dust Choir");
	await navigateTo(getDustChoirPath(instanceIds));
	await pressButton(/^Grab: .*LUMEN/);
	await waitForSheetText(/Radarr thinks this is Copper Sky/);
	await pressButton("Grab for Dust Choir");
	await waitFor(() =>
		expect(activity.listTracked().at(-1)?.release.title.catalog.title).toBe("Dust Choir"),
	);
});
