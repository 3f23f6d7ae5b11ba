import { expect, test } from "./support/fixtures";
import { getTile, MAX_MOUNTED_ROW_COUNT, scrollList } from "./support/library";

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

test.describe("offline", () => {
	test.beforeEach(async ({ app, page }) => {
		await app.connect("radarr");
		await app.navigate("/library");
		await expect(getTile(page, "Copper Sky")).toBeVisible();
		await page.context().setOffline(true);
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

test("jumps to a letter of the index", async ({ app, page, stack }) => {
	stack.reset({ itemCounts: { radarr: 500 } });
	await app.connect("radarr");
	await app.navigate("/library");
	const index = page.getByRole("slider", { name: "A to Z index" });
	const bounds = await index.getByText("S").boundingBox();
	await page.mouse.click((bounds?.x ?? 0) + 3, (bounds?.y ?? 0) + 7);

	await expect(getTile(page, "Salt & Ember")).toBeInViewport();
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
