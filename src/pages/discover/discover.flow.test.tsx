import { screen, waitFor } from "@testing-library/react-native";
import { getCuratedTitle } from "../../../dev/fake-servers/catalog/catalog";
import { listCast } from "../../../dev/fake-servers/tmdb/people";
import { COLLECTION } from "../../../dev/fake-servers/tmdb/titles";
import { waitForFirstReads } from "../../../dev/testing/first-reads";
import { getMoviePath, getRadarr, getSeerr } from "../../../dev/testing/household";
import { pullToRefresh } from "../../../dev/testing/refresh";
import { renderApp, stack } from "../../../dev/testing/render-app";
import {
	fillField,
	pressButton,
	pressControl,
	pressElement,
} from "../../../dev/testing/user-actions";

/** The first tile whose label matches `label`. A title can be in several rows. */
async function findTile(label: RegExp) {
	const [tile] = await screen.findAllByLabelText(label);
	if (!tile) throw new Error(`The screen has no tile with label=${label}`);
	expect(tile).toHaveProp("role", "link");
	return tile;
}

describe("browsing", () => {
	test("lists the movies of a genre", async () => {
		await renderApp("/discover", { fakes: ["radarr"] });
		await pressControl("link", "Adventure films");

		await waitFor(() => expect(screen.queryByText("No. 1 this week")).not.toBeOnTheScreen());
		expect(await findTile(/^Ocean of Glass/)).toBeOnTheScreen();
	});

	test("leads from the cast of a movie to that person's credits", async () => {
		await renderApp(getMoviePath("Marigold"), { fakes: ["radarr"] });
		const [member] = listCast(getCuratedTitle("movie", "Marigold"));
		await pressControl("link", new RegExp(`^${member?.name}`));

		expect(await findTile(new RegExp(`^Marigold.*${member?.character}`))).toBeOnTheScreen();
	});

	test("finds a person by name", async () => {
		await renderApp("/discover", { fakes: ["radarr"] });
		await pressButton("Search for people");
		await screen.findByText("Bruno Aldous");
		await fillField("Search for people", " ada  FALK ");

		await waitFor(() => {
			expect(screen.queryByText("Bruno Aldous")).not.toBeOnTheScreen();
			expect(screen.getByText("Ada Falk")).toBeOnTheScreen();
		});
	});

	test.each([
		["Dark Side Diner", "Requested"],
		["Ocean of Glass", "Downloading"],
		["The Last Orchard", "In library"],
	])("the tile of %s says %s", async (title, expectedState) => {
		await renderApp("/discover/list/trending-movies", { fakes: ["radarr", "seerr"] });

		await waitFor(() =>
			expect(screen.getByLabelText(new RegExp(`^${title}`))).toHaveTextContent(
				new RegExp(expectedState),
			),
		);
	});
});

describe("adding to a library", () => {
	test("adds the selected missing movies of a collection", async () => {
		await renderApp(getMoviePath("Ocean's Edge"), { fakes: ["radarr"] });
		await pressControl("link", new RegExp(COLLECTION.name));
		await pressButton("Add the missing films");
		await pressControl("checkbox", /^The Silent Ocean/);
		await pressButton("Add 2 films to Radarr");

		expect(await screen.findByText(/4 of 5 in your library/)).toBeOnTheScreen();
		const addedTitles = getRadarr(stack).library.titles.filter(({ addRequest }) => addRequest);
		expect(addedTitles.map(({ catalog }) => catalog.title)).toEqual([
			"Under a Paper Ocean",
			"Ocean's Edge",
		]);
	});

	test("marks an added series as in the library or downloading", async () => {
		await renderApp("/discover", { fakes: ["sonarr"] });
		await pressElement(await findTile(/^Glasshouse/));
		await pressButton("Add to library");
		await pressButton("Add to Sonarr");
		expect(await screen.findByRole("button", { name: "Open in library" })).toBeOnTheScreen();
		await pressButton("Back");

		expect(await findTile(/^Glasshouse.*(In library|Downloading)/)).toBeOnTheScreen();
	});

	test("opens a movie in the library after it has reached Radarr and the screen is refreshed", async () => {
		await renderApp(getMoviePath("Marigold"), { fakes: ["radarr", "seerr"] });
		const listRadarrPaths = () => stack.listRequests("radarr").map(({ path }) => path);
		await waitFor(() => expect(listRadarrPaths().join()).toContain("/v3/movie"));
		expect(await screen.findByRole("button", { name: "Add to library" })).toBeOnTheScreen();
		getRadarr(stack).library.addTitle(getCuratedTitle("movie", "Marigold"), {});
		await pullToRefresh();

		expect(await screen.findByRole("button", { name: "Open in library" })).toBeOnTheScreen();
		expect(screen.queryByRole("button", { name: "Add to library" })).toBeNull();
	});
});

describe("requesting", () => {
	test("requests the selected seasons", async () => {
		const { tmdbId } = getCuratedTitle("series", "Glasshouse");
		await renderApp(`/discover/series/${tmdbId}`, { fakes: ["seerr"] });
		await pressButton("Request");
		await pressControl("checkbox", /^Season 2/);
		await pressButton("Request 2 seasons");

		expect(await screen.findByText("Seerr: On its way")).toBeOnTheScreen();
		expect(getSeerr(stack).requests[0]).toMatchObject({
			title: { title: "Glasshouse" },
			seasonNumbers: [1, 3],
		});
	});

	test("shows a 4K request on the title's page", async () => {
		await renderApp(getMoviePath("Dark Side Diner"), { fakes: ["seerr"] });

		expect(await screen.findByText("Seerr, 4K: Awaiting approval")).toBeOnTheScreen();
	});

	test("says 4K when only that copy of a movie can be requested", async () => {
		await renderApp(getMoviePath("Marigold"), { fakes: ["seerr"] });
		await pressButton("Request in 4K");

		await waitFor(() =>
			expect(screen.getByRole("button", { name: "Request film in 4K" })).toBeEnabled(),
		);
	});
});

describe("when TMDB fails", () => {
	test("recovers on Retry", async () => {
		stack.setFault("tmdb", { type: "status", status: 503 });
		const { runtime } = await renderApp("/discover", { fakes: ["radarr"] });
		await screen.findByText("Retry");
		await waitForFirstReads(runtime);

		stack.setFault("tmdb", null);
		await pressButton("Retry");
		expect(await screen.findByText("No. 1 this week")).toBeOnTheScreen();
	});

	test("offers to enter a token when TMDB rejects it while titles are shown", async () => {
		await renderApp("/discover", { fakes: ["radarr"] });
		expect(await screen.findByText("No. 1 this week")).toBeOnTheScreen();
		stack.setFault("tmdb", { type: "status", status: 401 });
		await pullToRefresh();

		expect(await screen.findByRole("button", { name: "Enter TMDB token" })).toBeOnTheScreen();
	});
});
