import type { FakeSonarr } from "../dev/fake-servers/sonarr/server";
import { expect, test } from "./support/fixtures";
import { getLibrary } from "./support/library";
import {
	addMissingEpisode,
	failDownload,
	getBacklogRow,
	listCommands,
	listReleaseSearches,
	rejectEveryRelease,
} from "./support/wanted";

test("merges the missing episodes, movies, albums and books of all instances", async ({
	app,
	page,
	stack,
}) => {
	addMissingEpisode(stack);
	await app.connect("sonarr", "radarr", "lidarr", "listenarr");
	await page.getByRole("tab", { name: "More" }).click();
	await app.getButton("Wanted").click();

	await expect(getBacklogRow(page, "Kindred Lantern")).toContainText("Never searched");
	await expect(getBacklogRow(page, "Ocean of Glass")).toContainText(/Downloading, \d+%/);
	await expect(getBacklogRow(page, "Velvet Atlas")).toBeVisible();
	await page.getByRole("radio", { name: "Listenarr" }).click();
	await expect(getBacklogRow(page, "Signal Fires")).toBeVisible();
});

test("lists a wholly missing season as one row and searches for the season", async ({
	app,
	page,
	stack,
}) => {
	const series = getLibrary(stack, "sonarr").getByName("Quiet Harbor");
	for (const episode of series.items) if (episode.seasonNumber === 2) episode.hasFile = false;
	await app.connect("sonarr");
	await app.navigate("/wanted");
	await expect(getBacklogRow(page, "Quiet Harbor")).toContainText("Season 2 · 10 episodes");

	await app.getButton("Search for Quiet Harbor · Season 2").click();

	await expect(getBacklogRow(page, "Quiet Harbor")).toContainText("Downloading");
	expect(listCommands(stack, "sonarr")).toEqual([
		{ name: "SeasonSearch", seriesId: series.id, seasonNumber: 2 },
	]);
});

test("searches for all missing movies after a question, except for unreleased and downloading ones", async ({
	app,
	page,
	stack,
}) => {
	const library = getLibrary(stack, "radarr");
	await app.connect("radarr");
	await app.navigate("/wanted");
	await expect(getBacklogRow(page, "Ocean of Glass")).toContainText("Downloading");
	await app.getButton("Search all").click();
	await app.sheet.getByRole("button", { name: "Search now" }).click();

	await expect(getBacklogRow(page, "Dust Choir")).toContainText("Downloading");
	const movieIds = listCommands(stack, "radarr").flatMap((command) => command.movieIds);
	expect(movieIds).toContain(library.getByName("Dust Choir").id);
	expect(movieIds).not.toContain(library.getByName("Violet Hour").id);
	expect(movieIds).not.toContain(library.getByName("Ocean of Glass").id);
});

test("searches only for the selected rows", async ({ app, page, stack }) => {
	await app.connect("radarr");
	await app.navigate("/wanted");
	await app.getButton("Select items").click();
	await page.getByRole("checkbox", { name: /Dust Choir/ }).click();
	await app.getButton("Search now").click();

	await expect(getBacklogRow(page, "Dust Choir")).toContainText("Downloading");
	expect(listCommands(stack, "radarr")).toEqual([
		{ name: "MoviesSearch", movieIds: [getLibrary(stack, "radarr").getByName("Dust Choir").id] },
	]);
});

test("lists a file below its cutoff under Upgrades", async ({ app, page, stack }) => {
	for (const item of getLibrary(stack, "radarr").getByName("Neon Mile").items)
		item.quality = "WEBRip-720p";
	await app.connect("radarr");
	await app.navigate("/wanted");
	await page.getByRole("tab", { name: /^Upgrades \d/ }).click();

	await expect(getBacklogRow(page, "Neon Mile")).toContainText("WEBRip-720p");
});

test("removes a release from the blocklist", async ({ app, page, stack }) => {
	failDownload(stack, addMissingEpisode(stack));
	await app.connect("sonarr");
	await app.navigate("/wanted");
	await page.getByRole("tab", { name: "Blocklist" }).click();
	await app.getButton(/^Remove Northbound.* from the blocklist$/).click();
	await app.getButton("Remove from blocklist").click();

	await expect(app.getText("The blocklist is empty")).toBeVisible();
	await expect.poll(() => stack.getService<FakeSonarr>("sonarr").activity.blocklist.size).toBe(0);
});

test("does not say that nothing is missing while an instance has failed", async ({
	app,
	stack,
}) => {
	stack.reset({ itemCounts: { lidarr: 0 } });
	stack.setFault("sonarr", { type: "status", status: 500, match: "wanted/missing" });
	await app.connect("sonarr", "lidarr");
	await app.navigate("/wanted");

	await expect(app.getText("This may be incomplete")).toBeVisible();
	await expect(app.getText("Nothing is missing")).toBeHidden();
});

test("grabs a release for a missing episode in four taps from the Dashboard", async ({
	app,
	page,
	stack,
}) => {
	const episode = addMissingEpisode(stack);
	await app.connect("sonarr");

	await page.getByRole("link", { name: /^Wanted: \d+ missing in Sonarr$/ }).click();
	await app.getButton(/^Northbound.*Kindred Lantern/).click();
	await app.getButton("Choose a release").click();
	await page.getByRole("button", { name: /: Northbound.*LUMEN/ }).click();

	const { activity } = stack.getService<FakeSonarr>("sonarr");
	await expect
		.poll(() => activity.listTracked().flatMap(({ release }) => release.items))
		.toContain(episode);
});

test("gives a failed download as the reason without searching the indexers", async ({
	app,
	page,
	stack,
}) => {
	failDownload(stack, addMissingEpisode(stack));
	await app.connect("sonarr");
	await app.navigate("/wanted");
	await expect(getBacklogRow(page, "Kindred Lantern")).toContainText("The last download failed");
	await app.getButton(/^Northbound.*Kindred Lantern/).click();

	await expect(app.getButton("Find out why")).toBeVisible();
	await expect(app.getText("The last download failed")).toBeVisible();
	expect(listReleaseSearches(stack)).toEqual([]);
});

test.describe("Find out why", () => {
	test.beforeEach(async ({ app, stack }) => {
		rejectEveryRelease(addMissingEpisode(stack));
		await app.connect("sonarr");
		await app.navigate("/wanted");
		await app.getButton(/^Northbound.*Kindred Lantern/).click();
		await app.getButton("Find out why").click();
		await expect(app.getText("Every release was rejected")).toBeVisible();
	});

	test("groups the rejections by cause", async ({ page }) => {
		const causes = page.getByRole("list", { name: "Why releases were rejected" });
		await expect(causes.getByRole("listitem").first()).toHaveText("3Too few seeders");
		await expect(causes).toContainText("1Quality isn't in the profile");
	});

	test("offers the profile as the fix for a rejected quality", async ({ app }) => {
		await app.getButton("Change profile").click();
		await expect(app.sheet).toContainText("Quality profile");
	});

	test("shares its one search with the release list", async ({ app, page, stack }) => {
		await app.getButton("Choose a release").click();
		await expect(page.getByTestId("release-row").first()).toBeVisible();
		expect(listReleaseSearches(stack)).toHaveLength(1);
	});
});
