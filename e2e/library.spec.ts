import { expect, test } from "./support/fixtures";
import { getLibrary, getTile, MAX_MOUNTED_ROW_COUNT, scrollList } from "./support/library";

test("merges two movie managers", async ({ app, page }) => {
	await app.connect("sonarr", "radarr", "radarr4k");
	await page.getByRole("tab", { name: "Library" }).click();
	await page.getByRole("tab", { name: "Films" }).click();
	await expect(getTile(page, "Aurora Run")).toBeVisible();
	await expect(getTile(page, "Copper Sky")).toBeVisible();
	await expect(app.getText("26 films")).toBeVisible();
});

test("shows a shared title once with two chips", async ({ app, page }) => {
	await app.connect("radarr", "radarr4k");
	await app.navigate("/library");
	await app.getButton("Filter by name").click();
	await page.getByRole("searchbox").fill("MÉRIDIAN");
	await expect(page.getByTestId("library-tile")).toHaveCount(1);
	await expect(getTile(page, "Meridian").getByTestId("instance-chip")).toHaveText(["Radarr", "4K"]);
});

test("shows the remembered view from the cache after a relaunch", async ({ app, page, stack }) => {
	await app.connect("sonarr", "radarr");
	await app.navigate("/library");
	await page.getByRole("tab", { name: "Films" }).click();
	await page.getByRole("radio", { name: /^Missing/ }).click();
	await app.getButton("A to Z. Reverse the order").click();
	await expect(getTile(page, "Dust Choir")).toBeVisible();

	stack.setFault("radarr", { type: "hang" });
	await app.launch("/library");
	await expect(page.getByTestId("library-tile").first()).toHaveAccessibleName(
		/^Whiteout,.*Missing/,
	);
	await expect(page.getByRole("radio", { name: /^Missing/ })).toBeChecked();
});

test.describe("offline", () => {
	test.beforeEach(async ({ app, page }) => {
		await app.connect("radarr");
		await app.navigate("/library");
		await expect(getTile(page, "Copper Sky")).toBeVisible();
		await page.context().setOffline(true);
	});

	test("gives the age of the cached titles", async ({ app }) => {
		await expect(app.getText("You're offline")).toBeVisible();
		await expect(app.getText(/Cached just now/)).toBeVisible();
	});

	test("disables Add", async ({ app }) => {
		await expect(app.getButton("Add a title")).toBeDisabled();
	});

	test("opens a cached title with Delete disabled", async ({ app, page }) => {
		await getTile(page, "Copper Sky").click();
		await expect(page.getByRole("heading", { name: "Copper Sky" })).toBeVisible();
		await app.getButton("More actions").click();
		await expect(app.getButton("Delete from Radarr")).toBeDisabled();
	});
});

test("marks only the titles that are missing, downloading or unmonitored", async ({
	app,
	page,
}) => {
	await app.connect("radarr");
	await app.navigate("/library");
	await app.getButton("Filter by name").click();
	const expectedMarks = [
		["Neon Mile", /^Neon Mile, \d+$/, 0],
		["Dust Choir", /, Missing$/, 1],
		["Ocean of Glass", /, Downloading$/, 1],
		["Paper Moons", /, Not monitored$/, 1],
	] as const;
	for (const [name, label, badgeCount] of expectedMarks) {
		await page.getByRole("searchbox").fill(name);
		await expect(getTile(page, name)).toHaveAccessibleName(label);
		await expect(getTile(page, name).getByTestId("exception-badge")).toHaveCount(badgeCount);
	}
});

test("lists each title with its size and file quality", async ({ app, page }) => {
	await app.connect("radarr");
	await app.navigate("/library");
	await app.getButton("Show a list").click();

	await expect(getTile(page, "A Brief[^,]*")).toHaveAccessibleName(
		/\s· ★ \d\.\d\s· HD-1080p, [\d.]+\sGB, Bluray-1080p$/,
	);
});

test("sorts the largest title first", async ({ app, page, stack }) => {
	for (const item of getLibrary(stack, "radarr").getByName("Neon Mile").items)
		item.sizeBytes = 90e9;
	await app.connect("radarr");
	await app.navigate("/library");
	await app.getButton(/^Sort by/).click();
	await app.sheet.getByRole("radio", { name: "Size" }).click();

	await expect(getTile(page, "Neon Mile")).toHaveAccessibleName("Neon Mile, 90.0 GB");
	await expect(getTile(page, "Neon Mile")).toBeInViewport();
});

test("filters by tag", async ({ app, page, stack }) => {
	getLibrary(stack, "radarr").getByName("Neon Mile").tags = [3];
	await app.connect("radarr");
	await app.navigate("/library");
	await app.getButton("Filter").click();
	await app.getButton(/^Tag/).click();
	await app.sheet.getByRole("radio", { name: "keep" }).click();
	await app.getButton("Done").click();

	await expect(page.getByTestId("library-tile")).toHaveCount(1);
	await expect(getTile(page, "Neon Mile")).toBeVisible();
});

test("jumps to a letter of the index", async ({ app, page, stack }) => {
	stack.reset({ itemCounts: { radarr: 500 } });
	await app.connect("radarr");
	await app.navigate("/library");
	const index = page.getByRole("slider", { name: "A to Z index" });
	const bounds = await index.getByText("S").boundingBox();
	await page.mouse.click((bounds?.x ?? 0) + 3, (bounds?.y ?? 0) + 7);

	await expect(getTile(page, "Salt & Ember")).toBeInViewport();
});

test("opens Wanted from the missing titles", async ({ app, page }) => {
	await app.connect("radarr");
	await app.navigate("/library?filter=missing");
	await app.getButton(/^Open in Wanted/).click();

	await expect(page.getByRole("heading", { name: "Wanted" })).toBeVisible();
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
	await expect(app.getText("The files are still on your server.")).toBeVisible();
	expect(getLibrary(stack, "radarr").deletions).toMatchObject([{ deletedFiles: false }]);
});

test("marks a tile whose change is not confirmed, until a read decides", async ({
	app,
	page,
	stack,
}) => {
	await app.connect("radarr");
	await app.navigate("/library");
	await getTile(page, "Copper Sky").click({ delay: 700 });
	stack.setFault("radarr", { type: "status", status: 504, match: "/movie" });
	await app.getButton("Stop monitoring").click();
	await expect(getTile(page, "Copper Sky")).toContainText("Not confirmed");

	stack.setFault("radarr", null);
	await app.getButton("Refresh").click();
	await expect(getTile(page, "Copper Sky")).toContainText("Missing");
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
	await page.getByRole("toolbar").getByRole("button", { name: "Search" }).click();

	await expect(app.getText(/^Started \d+ searches$/)).toBeVisible();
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
