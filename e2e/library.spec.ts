import type { FakeRadarr } from "../dev/fake-servers/radarr/server";
import type { FakeSonarr } from "../dev/fake-servers/sonarr/server";
import type { FakeStack } from "../dev/fake-servers/stack";
import { expect, test } from "./support/fixtures";
import { getTile, scrollList } from "./support/library";

const MAX_MOUNTED_ROW_COUNT = 45;

function getLibrary(stack: FakeStack, name: "sonarr" | "radarr" | "radarr4k") {
	return stack.getService<FakeRadarr>(name).library;
}

function countLibraryDownloads(stack: FakeStack) {
	return stack.listRequests("radarr").filter(({ path }) => path === "/api/v3/movie").length;
}

test("merges two film managers and shows a shared title once with two chips", async ({
	app,
	page,
}) => {
	await app.connect("sonarr", "radarr", "radarr4k");
	await page.getByRole("tab", { name: "Library" }).click();
	await page.getByRole("tab", { name: "Films" }).click();
	await expect(getTile(page, "Aurora Run")).toBeVisible();
	await expect(getTile(page, "Copper Sky")).toBeVisible();
	await expect(app.getText("26 films")).toBeVisible();

	await app.getButton("Filter by name").click();
	await page.getByRole("searchbox").fill("MÉRIDIAN");
	await expect(page.getByTestId("library-tile")).toHaveCount(1);
	await expect(getTile(page, "Meridian").getByTestId("instance-chip")).toHaveText([
		"Radarr",
		"Radarr 4K",
	]);
});

test("shows the remembered view from the cache after a relaunch", async ({ app, page, stack }) => {
	await app.connect("sonarr", "radarr");
	await app.navigate("/library");
	await page.getByRole("tab", { name: "Films" }).click();
	await app.getButton("Filter: All").click();
	await app.sheet.getByRole("radio", { name: "Missing" }).click();
	await app.getButton("Done").click();
	await app.getButton(/^Sort by/).click();
	await app.sheet.getByRole("radio", { name: /Z to A/ }).click();
	await expect(getTile(page, "Dust Choir")).toBeVisible();

	stack.setFault("radarr", { type: "hang" });
	await app.launch("/library");
	await expect(page.getByTestId("library-tile").first()).toHaveAccessibleName(
		/^Whiteout,.*Missing/,
	);
	await expect(app.getButton("Filter: Missing")).toBeVisible();
});

test("keeps the cached titles and disables Add and Delete while offline", async ({ app, page }) => {
	await app.connect("radarr");
	await app.navigate("/library");
	await expect(getTile(page, "Copper Sky")).toBeVisible();
	await page.context().setOffline(true);

	await expect(app.getText("You're offline")).toBeVisible();
	await expect(app.getText(/Cached just now/)).toBeVisible();
	await expect(app.getButton("Add a title")).toBeDisabled();
	await getTile(page, "Copper Sky").click();
	await expect(page.getByRole("heading", { name: "Copper Sky" })).toBeVisible();
	await app.getButton("More actions").click();
	await expect(app.getButton("Delete from Radarr")).toBeDisabled();
});

test("changes only the instance that the chips select", async ({ app, page, stack }) => {
	const ids = await app.connect("radarr", "radarr4k");
	await app.navigate(`/title/${ids.radarr}/5`);
	await page.getByRole("radio", { name: "Radarr 4K" }).click();
	await page.getByRole("switch", { name: "Monitored on Radarr 4K" }).click();

	await expect
		.poll(() => getLibrary(stack, "radarr4k").getByName("Meridian").monitored)
		.toBe(false);
	await page.getByRole("radio", { name: "Radarr", exact: true }).click();
	await expect(
		page.getByRole("switch", { name: "Monitored on Radarr", exact: true }),
	).toBeChecked();
	expect(getLibrary(stack, "radarr").getByName("Meridian").monitored).toBe(true);
});

test("reverts a refused change and shows the server's reason", async ({ app, page, stack }) => {
	const ids = await app.connect("radarr");
	await app.navigate(`/title/${ids.radarr}/6`);
	stack.setFault("radarr", {
		type: "status",
		status: 500,
		body: '{"message":"Database is locked"}',
		match: "PUT ",
	});
	await page.getByRole("switch", { name: "Monitored on Radarr" }).click();
	await expect(app.getText("Database is locked")).toBeVisible();
	await expect(page.getByRole("switch", { name: "Monitored on Radarr" })).toBeChecked();
});

test("unmonitors a season and monitors one of its episodes again", async ({ app, page, stack }) => {
	const ids = await app.connect("sonarr");
	await app.navigate(`/title/${ids.sonarr}/1`);
	await page.getByRole("switch", { name: "Monitor Season 2" }).click();
	await page.getByRole("button", { name: /Dead Air.*Not monitored/ }).click();
	await app.sheet.getByRole("button", { name: "Monitor", exact: true }).click();

	const { items } = getLibrary(stack, "sonarr").getByName("Night Signal");
	await expect
		.poll(() =>
			items.filter((item) => item.seasonNumber === 2 && item.monitored).map(({ name }) => name),
		)
		.toEqual(["Dead Air"]);
});

test("follows a search from its outcome to the imported file", async ({ app, page, stack }) => {
	await page.clock.install();
	await app.connect("radarr");
	await app.navigate("/library");
	await getTile(page, "Copper Sky").click();
	const knownDownloads = new Set(stack.downloads.list());
	await app.getButton("Search now on Radarr").click();
	await expect(app.getText("Completed search. 1 reports downloaded.")).toBeVisible();
	await expect(app.getText(/^Downloads$/)).toBeVisible();

	for (const download of stack.downloads.list())
		if (!knownDownloads.has(download)) download.state = "completed";
	await page.clock.fastForward(5_000);
	await expect(app.getText(/^Copper Sky.*\.mkv$/)).toBeVisible();
});

test("grabs a rejected release only after a confirmation", async ({ app, page, stack }) => {
	const ids = await app.connect("sonarr");
	await app.navigate(`/title/${ids.sonarr}/1`);
	await app.getButton("Actions for Season 2").click();
	await app.getButton("Choose a release").click();
	await expect(page.getByTestId("release-row").first()).toContainText(/GB.*1080p.*seeders.*Score/);
	const rejected = page.getByTestId("release-row").filter({ hasText: "Quality is not wanted" });
	await rejected.getByRole("button").click();
	const listGrabs = () => stack.listRequests("sonarr").filter(({ method }) => method === "POST");
	await expect(app.sheet).toContainText("Quality is not wanted");
	expect(listGrabs()).toEqual([]);

	await app.getButton("Grab anyway").click();
	await expect(rejected).toContainText("Sent");
	expect(listGrabs().map(({ body }) => JSON.parse(body))).toMatchObject([
		{ seriesId: 1, seasonNumber: 2 },
	]);
});

test("cancels a slow release search and runs it again", async ({ app, page, stack }) => {
	stack.setFault("radarr", { type: "hang", match: "/release" });
	const ids = await app.connect("radarr");
	await app.navigate(`/releases/${ids.radarr}/6`);
	await app.getButton("Cancel").click();
	stack.setFault("radarr", null);
	await app.getButton("Search again").click();
	await expect(page.getByTestId("release-row")).toHaveCount(5);
});

test("edits the quality profile and the tags", async ({ app, page, stack }) => {
	getLibrary(stack, "radarr").getByName("Low Tide").tags = [1];
	const ids = await app.connect("radarr");
	await app.navigate(`/title/${ids.radarr}/6`);
	await app.getButton(/^Quality profile/).click();
	await app.sheet.getByRole("radio", { name: "Ultra-HD" }).click();
	await app.sheet.getByRole("checkbox", { name: "favorites" }).click();
	await app.sheet.getByRole("checkbox", { name: "family" }).click();
	await app.getButton("Save on Radarr").click();

	await expect(page.getByRole("button", { name: /^Quality profile.*Ultra-HD/ })).toBeVisible();
	expect(getLibrary(stack, "radarr").getByName("Low Tide")).toMatchObject({
		qualityProfileId: 4,
		tags: [2],
	});
});

test("deletes files only after the second confirmation", async ({ app, page, stack }) => {
	await app.connect("radarr");
	await app.navigate("/library");
	await getTile(page, "A Brief[^,]*").click();
	await app.getButton("More actions").click();
	await app.getButton("Delete from Radarr").click();
	await expect(app.sheet.getByRole("checkbox")).not.toBeChecked();
	await app.sheet.getByRole("checkbox").click();
	await app.getButton("Continue").click();
	await expect(app.getButton("Delete title and files")).toBeEnabled();
	expect(getLibrary(stack, "radarr").deletions).toEqual([]);

	await app.getButton("Delete title and files").click();
	await expect(app.getText("Its files were deleted too.")).toBeVisible();
	await expect(app.getText("23 films")).toBeVisible();
	expect(getLibrary(stack, "radarr").deletions).toMatchObject([{ deletedFiles: true }]);
	expect(countLibraryDownloads(stack)).toBe(1);
});

test("deletes a title from its tile and keeps the files", async ({ app, page, stack }) => {
	await app.connect("radarr");
	await app.navigate("/library");
	await getTile(page, "A Brief[^,]*").click({ delay: 700 });
	await app.getButton("Delete from Radarr").click();
	await app.sheet
		.filter({ hasText: "Also delete" })
		.getByRole("button", { name: "Delete from Radarr" })
		.click();
	await expect(app.getText("Its files are still on your server.")).toBeVisible();
	expect(getLibrary(stack, "radarr").deletions).toMatchObject([{ deletedFiles: false }]);
});

test("unmonitors several selected titles", async ({ app, page, stack }) => {
	await app.connect("radarr");
	await app.navigate("/library");
	await app.getButton("Select titles").click();
	await getTile(page, "Copper Sky").click();
	await getTile(page, "Dust Choir").click();
	await app.getButton("Unmonitor").click();

	await expect(app.getText("Stopped monitoring 2 titles")).toBeVisible();
	await expect(getTile(page, "Dust Choir")).toHaveAccessibleName(/Not monitored$/);
	expect(getLibrary(stack, "radarr").getByName("Copper Sky").monitored).toBe(false);
});

test("searches for every missing title, on the instance that lacks it", async ({
	app,
	page,
	stack,
}) => {
	await app.connect("radarr", "radarr4k");
	await app.navigate("/library?filter=missing");
	await expect(getTile(page, "Dust Choir")).toBeVisible();
	await expect(getTile(page, "Meridian")).toBeVisible();
	await app.getButton("Select titles").click();
	await app.getButton("Select all").click();
	await app.getButton("Search now").click();

	await expect(app.getText(/^Searching for \d+ titles$/)).toBeVisible();
	const commands = stack.listRequests("radarr4k").filter(({ method }) => method === "POST");
	expect(commands.map(({ body }) => JSON.parse(body))).toEqual([
		{ name: "MoviesSearch", movieIds: [1] },
	]);
});

test("mounts only the tiles near the viewport with 20,000 titles", async ({ app, page, stack }) => {
	stack.reset({ itemCounts: { radarr: 20_000 } });
	await app.connect("radarr");
	await app.navigate("/library");
	await expect(app.getText("20,000 films")).toBeVisible({ timeout: 60_000 });
	const tiles = page.getByTestId("library-tile");
	const firstName = await tiles.first().getAttribute("aria-label");
	expect(await tiles.count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);

	await scrollList(page.getByTestId("library-grid"), 600_000);
	await expect(page.getByLabel(String(firstName), { exact: true })).toHaveCount(0);
	const countVisibleTiles = () =>
		tiles.evaluateAll(
			(elements) =>
				elements
					.map((tile) => tile.getBoundingClientRect().top)
					.filter((top) => top > 0 && top < innerHeight).length,
		);
	await expect.poll(countVisibleTiles).toBeGreaterThanOrEqual(6);
	expect(await tiles.count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test("mounts no further tiles while another screen covers the library", async ({
	app,
	page,
	stack,
}) => {
	stack.reset({ itemCounts: { radarr: 500 } });
	await app.connect("radarr");
	await app.navigate("/library");
	await expect(app.getText("500 films")).toBeVisible();

	await app.navigate("/search?term=ocean");
	await expect(app.getText("The Silent Ocean")).toBeVisible();
	expect(await page.getByTestId("library-tile").count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test("mounts only the episodes near the viewport in a season of 500", async ({
	app,
	page,
	stack,
}) => {
	const sonarr = stack.getService<FakeSonarr>("sonarr");
	for (let number = 9; number <= 500; number += 1)
		sonarr.addEpisode({
			title: "Night Signal",
			name: `Broadcast ${number}`,
			airsAt: "2020-01-01T20:00:00Z",
		});
	const ids = await app.connect("sonarr");
	await app.navigate(`/title/${ids.sonarr}/1`);
	await expect(app.getText("Broadcast 500")).toBeVisible();
	expect(await page.getByTestId("episode-row").count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test("groups results by source and adds a film with the chosen profile", async ({
	app,
	page,
	stack,
}) => {
	await app.connect("sonarr", "radarr");
	await app.getButton("Search").click();
	await page.getByRole("searchbox").fill("ocean");
	await expect(page.getByRole("group", { name: "Sonarr" })).toContainText("Ocean Avenue");
	await expect(page.getByRole("group", { name: "Radarr" })).toContainText("The Silent Ocean");

	await app.getButton("Add The Silent Ocean to Radarr").click();
	await app.getButton(/^Quality profile/).click();
	await page.getByRole("radio", { name: "HD-1080p" }).click();
	await app.getButton("Add to Radarr").click();

	await expect(app.getButton(/^The Silent Ocean .* In library$/)).toBeVisible();
	expect(
		stack.getService<FakeRadarr>("radarr").library.getByName("The Silent Ocean").qualityProfileId,
	).toBe(2);
});

test.describe("in UTC+2", () => {
	test.use({ timezoneId: "Africa/Johannesburg" });

	test("shows an episode at 02:00 UTC at 04:00", async ({ app, page, stack }) => {
		const now = new Date(Date.now() + 2 * 3_600_000).toISOString();
		stack.getService<FakeSonarr>("sonarr").addEpisode({
			title: "Northbound",
			name: "Early Start",
			airsAt: `${now.slice(0, 7)}-15T02:00:00Z`,
		});
		await app.connect("sonarr");
		await page.getByRole("tab", { name: "Calendar" }).click();
		await page.getByRole("radio", { name: / 15 / }).click();
		await expect(app.getButton(/Early Start/)).toContainText("04:00");
	});
});
