import { act, screen, waitFor, within } from "@testing-library/react-native";
import { getContainer } from "../../../dev/testing/containers";
import { getLibrary } from "../../../dev/testing/fake-library";
import { findTile, openTileMenu, selectTiles } from "../../../dev/testing/library-screen";
import { pullToRefresh } from "../../../dev/testing/refresh";
import { relaunchApp, renderApp, stack } from "../../../dev/testing/render-app";
import {
	fillField,
	pressButton,
	pressControl,
	pressElement,
} from "../../../dev/testing/user-actions";

test("shows the remembered view from the cache after a relaunch", async () => {
	const device = await renderApp("/library", { fakes: ["sonarr", "radarr"] });
	await pressControl("tab", "Films");
	await pressControl("radio", /^Missing/);
	await pressButton("A to Z. Reverse the order");
	expect(await findTile("Dust Choir")).toBeOnTheScreen();

	stack.setFault("radarr", { type: "hang" });
	await relaunchApp(device, "/library");
	const [firstTile] = await screen.findAllByTestId("library-tile");
	expect(firstTile).toHaveAccessibleName(/^Whiteout,.*Missing/);
	expect(screen.getByRole("radio", { name: /^Missing/ })).toBeChecked();
});

test("gives the age of the cached titles while offline", async () => {
	const { dependencies } = await renderApp("/library", { fakes: ["radarr"] });
	await findTile("Copper Sky");
	await act(async () => dependencies.network.setConnected(false));

	expect(await screen.findByText("You're offline")).toBeOnTheScreen();
	expect(await screen.findByText(/Cached just now/)).toBeOnTheScreen();
});

test("marks only the titles that are missing, downloading or unmonitored", async () => {
	await renderApp("/library", { fakes: ["radarr"] });
	const expectedMarks = [
		["Neon Mile", /^Neon Mile, \d+$/, 0],
		["Dust Choir", /, Missing$/, 1],
		["Ocean of Glass", /, Downloading$/, 1],
		["Paper Moons", /, Not monitored$/, 1],
	] as const;
	await pressButton("Filter by name");
	for (const [name, label, badgeCount] of expectedMarks) {
		await fillField("Filter by name", name);
		await waitFor(() => expect(screen.getByTestId("library-tile")).toHaveAccessibleName(label));
		expect(within(await findTile(name)).queryAllByTestId("exception-badge").length).toBe(
			badgeCount,
		);
	}
});

test("lists each title with its size and file quality", async () => {
	await renderApp("/library", { fakes: ["radarr"] });
	await pressButton("Show a list");

	expect(
		await screen.findByLabelText(
			/^A Brief[^,]*,.* · ★ \d\.\d · HD-1080p, [\d.]+ GB, Bluray-1080p$/,
		),
	).toBeOnTheScreen();
});

test("sorts the largest title first", async () => {
	for (const item of getLibrary(stack, "radarr").getByName("Neon Mile").items)
		item.sizeBytes = 90e9;
	await renderApp("/library", { fakes: ["radarr"] });
	await pressButton(/^Sort by/);
	await pressControl("radio", "Size");

	await waitFor(() =>
		expect(screen.getAllByTestId("library-tile")[0]).toHaveAccessibleName("Neon Mile, 90.0 GB"),
	);
});

test("filters by tag", async () => {
	getLibrary(stack, "radarr").getByName("Neon Mile").tags = [3];
	await renderApp("/library", { fakes: ["radarr"] });
	await findTile("Neon Mile");
	await pressButton("Filter");
	await pressButton(/^Tag/);
	await pressControl("radio", "keep");
	await pressButton("Done");

	await waitFor(() => expect(screen.getAllByTestId("library-tile").length).toBe(1));
	expect(await findTile("Neon Mile")).toBeOnTheScreen();
});

test("opens Wanted from the missing titles", async () => {
	await renderApp("/library?filter=missing", { fakes: ["radarr"] });
	await pressButton(/^Open in Wanted/);

	expect(await screen.findByRole("heading", { name: "Wanted" })).toBeOnTheScreen();
});

test("deletes a title from its tile and keeps the files", async () => {
	await renderApp("/library", { fakes: ["radarr"] });
	await openTileMenu("A Brief[^,]*");
	await pressButton("Delete from Radarr");
	await screen.findByText(/^Also delete/);
	await pressButton("Delete from Radarr");

	expect(await screen.findByText("The files are still on your server.")).toBeOnTheScreen();
	expect(getLibrary(stack, "radarr").deletions).toMatchObject([{ deletedFiles: false }]);
});

test("marks a tile whose change is not confirmed, until a read decides", async () => {
	await renderApp("/library", { fakes: ["radarr"] });
	const tile = await findTile("Copper Sky");
	await openTileMenu("Copper Sky");
	stack.setFault("radarr", { type: "status", status: 504, match: "/movie" });
	await pressButton("Stop monitoring");
	await waitFor(() => expect(tile).toHaveTextContent(/Not confirmed/));

	stack.setFault("radarr", null);
	await pullToRefresh();
	await waitFor(() => expect(tile).toHaveTextContent(/Missing/));
});

describe("a selection", () => {
	test("unmonitors several selected titles", async () => {
		await renderApp("/library", { fakes: ["radarr"] });
		await selectTiles("Copper Sky", "Dust Choir");
		await pressButton("Unmonitor");

		expect(await screen.findByText("Stopped monitoring 2 titles")).toBeOnTheScreen();
		expect(await screen.findByLabelText(/^Dust Choir,.*Not monitored$/)).toBeOnTheScreen();
		expect(getLibrary(stack, "radarr").getByName("Copper Sky").monitored).toBe(false);
	});

	test("searches for every missing title, on the instance that lacks it", async () => {
		await renderApp("/library?filter=missing", { fakes: ["radarr", "radarr4k"] });
		await findTile("Dust Choir");
		await findTile("Meridian");
		await pressButton("Select titles");
		await pressButton("Select all");
		await pressElement(within(getContainer("toolbar")).getByRole("button", { name: "Search" }));

		expect(await screen.findByText(/^Started \d+ searches$/)).toBeOnTheScreen();
		const commands = stack.listRequests("radarr4k").filter(({ method }) => method === "POST");
		expect(commands.map(({ body }) => JSON.parse(body))).toEqual([
			{ name: "MoviesSearch", movieIds: [1] },
		]);
	});

	test("gives a selection a new tag", async () => {
		await renderApp("/library", { fakes: ["radarr"] });
		await selectTiles("Copper Sky", "Dust Choir");
		await pressButton("More");
		await pressButton(/^Edit/);
		await pressButton("New tag");
		await fillField("Tag name", " Movie Night ");
		await pressButton("Create tag");
		await screen.findByRole("checkbox", { name: "movie-night", checked: true });
		await pressButton("Change 2 titles on Radarr");

		expect(await screen.findByText("Changed 2 titles on Radarr")).toBeOnTheScreen();
		const taggedTitles = getLibrary(stack, "radarr").titles.filter(({ tags }) => tags.includes(4));
		expect(taggedTitles.map(({ catalog }) => catalog.title)).toEqual(["Dust Choir", "Copper Sky"]);
	});

	test("deletes a selection and excludes it from import lists", async () => {
		await renderApp("/library", { fakes: ["radarr"] });
		await selectTiles("Copper Sky", "Dust Choir");
		await pressButton("More");
		await pressButton("Delete from Radarr");
		await pressControl("checkbox", /^Exclude from import lists/);
		await pressButton("Delete from Radarr");

		expect(await screen.findByText("Deleted 2 titles")).toBeOnTheScreen();
		expect(getLibrary(stack, "radarr").exclusions).toHaveLength(2);
	});

	test("asks with the count before it unmonitors a large selection", async () => {
		stack.reset({ itemCounts: { radarr: 1200 } });
		await renderApp("/library", { fakes: ["radarr"] });
		await selectTiles();
		await pressButton("Select all");
		await pressButton("Unmonitor");

		expect(await screen.findByText("Stop monitoring 1,200 titles?")).toBeOnTheScreen();
		expect(stack.listRequests("radarr").filter(({ method }) => method === "PUT")).toEqual([]);
	});
});
