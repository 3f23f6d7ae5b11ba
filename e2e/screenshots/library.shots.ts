import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { getTile } from "../support/library";

test("library", async ({ app, page }) => {
	await app.connect("sonarr", "radarr", "radarr4k", "lidarr", "listenarr");
	await app.navigate("/library");
	await page.getByRole("tab", { name: "Music" }).click();
	await expect(getTile(page, "Juniper & Ash")).toBeVisible();
	await captureScreen(page, "library-music");

	await page.getByRole("tab", { name: "Films" }).click();
	await expect(getTile(page, "Aurora Run")).toBeVisible();
	await captureScreen(page, "library-index");
	await app.getButton("Show a list").click();
	await captureScreen(page, "library-list");
	await page.getByRole("radio", { name: /^Missing/ }).click();
	await captureScreen(page, "library-missing");
	await page.getByRole("radio", { name: "All" }).click();
	await app.getButton("Show posters").click();
	await app.getButton(/^Sort by/).click();
	await captureScreen(page, "library-sort");
	await app.sheet.getByRole("radio", { name: "Date added" }).click();
	await captureScreen(page, "library-movies");

	await app.getButton("Filter").click();
	await captureScreen(page, "library-filter");
	await app.getButton("Done").click();

	await getTile(page, "Ocean of Glass").click({ delay: 700 });
	await captureScreen(page, "library-shared-menu");
	await app.sheet.getByRole("button", { name: "Select" }).click();
	await captureScreen(page, "library-selection");
	await app.getButton("Stop selecting").click();

	// A tablet always shows the field.
	if (await page.getByRole("searchbox").isHidden()) await app.getButton("Filter by name").click();
	await page.getByRole("searchbox").fill("zebra");
	await captureScreen(page, "library-no-match");
});

test("library states", async ({ app, page, stack }) => {
	stack.reset({ itemCounts: { lidarr: 0 } });
	stack.setFault("radarr", { type: "hang", match: "GET /api/v3/movie " });
	await app.connect("radarr", "lidarr");
	await app.navigate("/library");
	await captureScreen(page, "library-loading");
	await page.getByRole("tab", { name: "TV" }).click();
	await captureScreen(page, "library-not-connected");
	await page.getByRole("tab", { name: "Music" }).click();
	await expect(app.getText("No music or audiobooks yet")).toBeVisible();
	await captureScreen(page, "library-empty");

	stack.setFault("radarr", { type: "status", status: 401 });
	await app.launch("/library");
	await app.connect("radarr4k");
	await page.getByRole("tab", { name: "Films" }).click();
	await expect(getTile(page, "Aurora Run")).toBeVisible();
	await captureScreen(page, "library-failed-instance");

	await page.context().setOffline(true);
	await captureScreen(page, "library-offline");
	await getTile(page, "Aurora Run").click();
	await captureScreen(page, "title-offline");
});
