import { screen, waitFor } from "@testing-library/react-native";
import { DAY_MS } from "~/models/duration";
import { getCuratedTitle } from "../../dev/fake-servers/catalog/catalog";
import { getContainer, waitForSheetText } from "../../dev/testing/containers";
import { getTautulli } from "../../dev/testing/household";
import { getListOffset } from "../../dev/testing/list-layout";
import { renderApp, stack } from "../../dev/testing/render-app";
import { fillField, pressButton, pressControl } from "../../dev/testing/user-actions";

describe("Stats", () => {
	async function openStream(): Promise<void> {
		await renderApp("/stats", { fakes: ["tautulli"] });
		await pressButton(/^Northbound/);
	}

	test("says why a stream transcodes", async () => {
		await openStream();

		await waitForSheetText(/The quality is limited to 4 Mbps 720p/);
	});

	test("names Plex Pass when stopping is refused", async () => {
		getTautulli(stack).settings.hasPlexPass = false;
		await openStream();
		await pressButton("Stop this stream");
		await pressButton("Stop stream");

		expect(await screen.findByText(/Stopping needs Plex Pass/)).toBeOnTheScreen();
	});

	test("counts the plays of 90 days", async () => {
		const { plays } = getTautulli(stack);
		plays.splice(3);
		for (const play of plays) play.startedAt = Date.now() - 60 * DAY_MS;
		await renderApp("/stats", { fakes: ["tautulli"] });
		await pressControl("tab", "90 days");

		await waitFor(() => expect(getContainer("status")).toHaveTextContent(/\D3 plays$/));
	});

	test("shows the chart when the rankings cannot be read", async () => {
		stack.setFault("tautulli", { type: "status", status: 500, match: "get_home_stats" });
		await renderApp("/stats", { fakes: ["tautulli"] });

		expect(await screen.findByText(/The rankings couldn't be loaded/)).toBeOnTheScreen();
		expect(await screen.findByTestId("play-chart-plot")).toBeOnTheScreen();
	});
});

describe("Indexers", () => {
	const SIZE_PATTERN = /([\d.]+)\sGB/;

	async function enterSearchTerm(): Promise<void> {
		await renderApp("/indexers", { fakes: ["prowlarr"] });
		// The indexer sheet lists only the indexers that have loaded when it opens.
		await screen.findByText("Archive Commons");
		await pressButton("Search indexers");
		await fillField("Release name", "ocean");
	}

	/** The sizes in GB, from top to bottom. */
	function listSizes(): number[] {
		return screen
			.getAllByText(SIZE_PATTERN)
			.sort((first, second) => getListOffset(first) - getListOffset(second))
			.map(({ children }) => Number(SIZE_PATTERN.exec(children.join(""))?.[1]));
	}

	test("searches one category of one indexer", async () => {
		await enterSearchTerm();
		await pressButton("All categories");
		await pressControl("radio", "Films");
		await pressButton("All indexers");
		await pressControl("radio", "Archive Commons");
		await pressButton("Search");

		expect(await screen.findByText("2 releases")).toBeOnTheScreen();
		const searches = stack.listRequests("prowlarr").filter(({ path }) => path.includes("/search"));
		expect(searches).toMatchObject([
			{ path: expect.stringContaining("categories=2000&indexerIds=1") },
		]);
	});

	test("sorts the results by size", async () => {
		await enterSearchTerm();
		await pressButton("Search");
		expect(await screen.findByText("8 releases")).toBeOnTheScreen();
		await pressButton("Newest");
		await pressControl("radio", "Largest");

		await waitFor(() => {
			const sizes = listSizes();
			expect(sizes.length).toBeGreaterThan(3);
			expect(sizes).toEqual([...sizes].sort((first, second) => second - first));
		});
	});

	test("an indexer that fails in Prowlarr and in Radarr is one problem", async () => {
		const { runtime } = await renderApp("/problems", { fakes: ["radarr", "prowlarr"] });

		expect(await screen.findAllByText(/Prowlarr/)).not.toHaveLength(0);
		await waitFor(() => expect(runtime.queryClient.isFetching()).toBe(0));
		expect(await screen.findAllByText(/Indexers unavailable/)).toHaveLength(1);
	});
});

describe("Subtitles", () => {
	test("More leads to Missing subtitles, which names its Bazarr", async () => {
		await renderApp("/more", { fakes: ["bazarr"] });
		await pressButton("Missing subtitles");

		expect(await screen.findByRole("button", { name: "S01E01 · Golden Year" })).toHaveTextContent(
			/Night Signal/,
		);
		expect(screen.getByText("Bazarr")).toBeOnTheScreen();
	});

	test("finds a language with the automatic search", async () => {
		const { libraryId } = getCuratedTitle("movie", "The Last Orchard");
		await renderApp(({ radarr }) => `/subtitles/${radarr}/${libraryId}`, {
			fakes: ["radarr", "bazarr"],
		});
		await pressButton("Search missing");

		expect(await screen.findByText("1 language missing")).toBeOnTheScreen();
	});
});
