import { screen, waitFor, within } from "@testing-library/react-native";
import type { FakeSonarr } from "../../../dev/fake-servers/sonarr/server";
import {
	addMissingEpisode,
	failDownload,
	rejectEveryRelease,
} from "../../../dev/testing/fake-backlog";
import { getLibrary } from "../../../dev/testing/fake-library";
import { renderApp, stack } from "../../../dev/testing/render-app";
import { findRow, getRow } from "../../../dev/testing/rows";
import { pressButton, pressControl, pressText } from "../../../dev/testing/user-actions";

/** Waits until the one row that shows `subject` also shows `expectedText`. */
async function expectRowText(subject: RegExp, expectedText: RegExp): Promise<void> {
	await waitFor(() => expect(getRow("backlog-row", subject)).toHaveTextContent(expectedText));
}

function listCommands(name: "sonarr" | "radarr"): Record<string, unknown>[] {
	return stack.getService<FakeSonarr>(name).commands.map(({ body }) => body);
}

function listReleaseSearches(): string[] {
	return stack
		.listRequests("sonarr")
		.filter(({ method, path }) => method === "GET" && path.includes("/release?"))
		.map(({ path }) => path);
}

test("merges the missing episodes, movies, albums and books of all instances", async () => {
	addMissingEpisode(stack);
	await renderApp("/more", { fakes: ["sonarr", "radarr", "lidarr", "listenarr"] });
	await pressButton("Wanted");

	await expectRowText(/Kindred Lantern/, /Never searched/);
	await expectRowText(/Ocean of Glass/, /Downloading, \d+%/);
	expect(await findRow("backlog-row", /Velvet Atlas/)).toBeOnTheScreen();
	await pressControl("radio", "Listenarr");
	expect(await findRow("backlog-row", /Signal Fires/)).toBeOnTheScreen();
});

test("lists a wholly missing season as one row and searches for the season", async () => {
	const series = getLibrary(stack, "sonarr").getByName("Quiet Harbor");
	for (const episode of series.items) if (episode.seasonNumber === 2) episode.hasFile = false;
	await renderApp("/wanted", { fakes: ["sonarr"] });
	await expectRowText(/Quiet Harbor/, /Season 2 · 10 episodes/);

	await pressButton("Search for Quiet Harbor · Season 2");

	await expectRowText(/Quiet Harbor/, /Downloading/);
	expect(listCommands("sonarr")).toEqual([
		{ name: "SeasonSearch", seriesId: series.id, seasonNumber: 2 },
	]);
});

test("searches for all missing movies after a question, except for unreleased and downloading ones", async () => {
	const library = getLibrary(stack, "radarr");
	await renderApp("/wanted", { fakes: ["radarr"] });
	await expectRowText(/Ocean of Glass/, /Downloading/);
	await pressButton("Search all");
	await pressButton("Search now");

	await expectRowText(/Dust Choir/, /Downloading/);
	const movieIds = listCommands("radarr").flatMap((command) => command.movieIds);
	expect(movieIds).toContain(library.getByName("Dust Choir").id);
	expect(movieIds).not.toContain(library.getByName("Violet Hour").id);
	expect(movieIds).not.toContain(library.getByName("Ocean of Glass").id);
});

test("searches only for the selected rows", async () => {
	await renderApp("/wanted", { fakes: ["radarr"] });
	await pressButton("Select items");
	await pressControl("checkbox", /Dust Choir/);
	await pressButton("Search now");

	await expectRowText(/Dust Choir/, /Downloading/);
	expect(listCommands("radarr")).toEqual([
		{ name: "MoviesSearch", movieIds: [getLibrary(stack, "radarr").getByName("Dust Choir").id] },
	]);
});

test("lists a file below its cutoff under Upgrades", async () => {
	for (const item of getLibrary(stack, "radarr").getByName("Neon Mile").items)
		item.quality = "WEBRip-720p";
	await renderApp("/wanted", { fakes: ["radarr"] });
	await pressControl("tab", /^Upgrades \d/);

	await expectRowText(/Neon Mile/, /WEBRip-720p/);
});

test("removes a release from the blocklist", async () => {
	failDownload(stack, addMissingEpisode(stack));
	await renderApp("/wanted", { fakes: ["sonarr"] });
	await pressControl("tab", "Blocklist");
	await pressButton(/^Remove Northbound.* from the blocklist$/);
	await pressButton("Remove from blocklist");

	expect(await screen.findByText("The blocklist is empty")).toBeOnTheScreen();
	await waitFor(() =>
		expect(stack.getService<FakeSonarr>("sonarr").activity.blocklist.size).toBe(0),
	);
});

test("does not say that nothing is missing while an instance has failed", async () => {
	stack.reset({ itemCounts: { lidarr: 0 } });
	stack.setFault("sonarr", { type: "status", status: 500, match: "wanted/missing" });
	await renderApp("/wanted", { fakes: ["sonarr", "lidarr"] });

	expect(await screen.findByText("This may be incomplete")).toBeOnTheScreen();
	expect(screen.queryByText(/Nothing is missing/)).not.toBeOnTheScreen();
});

test("gives a failed download as the reason without searching the indexers", async () => {
	failDownload(stack, addMissingEpisode(stack));
	await renderApp("/wanted", { fakes: ["sonarr"] });
	await expectRowText(/Kindred Lantern/, /The last download failed/);
	await pressText(/Kindred Lantern/);

	expect(await screen.findByRole("button", { name: "Find out why" })).toBeOnTheScreen();
	expect(await screen.findByText("The last download failed")).toBeOnTheScreen();
	expect(listReleaseSearches()).toEqual([]);
});

describe("Find out why", () => {
	beforeEach(async () => {
		rejectEveryRelease(addMissingEpisode(stack));
		await renderApp("/wanted", { fakes: ["sonarr"] });
		await pressText(/Kindred Lantern/);
		await pressButton("Find out why");
		await screen.findByText("Every release was rejected");
	});

	test("groups the rejections by cause", () => {
		const causes = screen.getByLabelText("Why releases were rejected");
		expect(within(causes).getAllByRole("listitem")[0]).toHaveTextContent("3Too few seeders");
		expect(causes).toHaveTextContent(/1Quality isn't in the profile/);
	});

	test("shares its one search with the release list", async () => {
		await pressButton("Choose a release");
		await screen.findAllByTestId("release-row");
		expect(listReleaseSearches()).toHaveLength(1);
	});
});
