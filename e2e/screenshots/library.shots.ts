import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { getTile, scrollList } from "../support/library";

test("library", async ({ app, page }) => {
	await app.connect("sonarr", "radarr", "radarr4k", "lidarr", "listenarr");
	await app.navigate("/library");
	await page.getByRole("tab", { name: "Music" }).click();
	await expect(getTile(page, "Juniper & Ash")).toBeVisible();
	await captureScreen(page, "library-music");

	await page.getByRole("tab", { name: "Films" }).click();
	await expect(getTile(page, "Aurora Run")).toBeVisible();
	await app.getButton(/^Sort by/).click();
	await app.sheet.getByRole("radio", { name: /Newest first/ }).click();
	await captureScreen(page, "library-films");

	await app.getButton("Filter: All").click();
	await captureScreen(page, "library-filter");
	await app.getButton("Done").click();

	await getTile(page, "Ocean of Glass").click({ delay: 700 });
	await captureScreen(page, "library-shared-menu");
	await app.sheet.getByRole("button", { name: "Select" }).click();
	await captureScreen(page, "library-selection");
	await app.getButton("Stop selecting").click();

	await app.getButton("Filter by name").click();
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

test("title detail", async ({ app, page, stack }) => {
	const ids = await app.connect(
		"sonarr",
		"radarr",
		"radarr4k",
		"lidarr",
		"listenarr",
		"bazarr",
		"qbittorrent",
		"sabnzbd",
	);
	await app.navigate(`/title/${ids.sonarr}/1`);
	await expect(app.getText("Dead Air")).toBeVisible();
	await captureScreen(page, "title-series");
	await scrollList(page.getByTestId("title-list"), 480);
	await captureScreen(page, "title-series-episodes");
	await app.getText("Dead Air").click();
	await captureScreen(page, "title-episode-menu");
	await page.keyboard.press("Escape");
	await scrollList(page.getByTestId("title-list"), 5000);
	await captureScreen(page, "title-series-history");

	await app.navigate(`/title/${ids.radarr}/5`);
	await expect(page.getByRole("radio", { name: "Radarr 4K" })).toBeVisible();
	await captureScreen(page, "title-film");
	await app.navigate(`/title/${ids.lidarr}/2`);
	await app
		.getButton(/ tracks/)
		.nth(1)
		.click();
	await captureScreen(page, "title-artist");
	await app.navigate(`/title/${ids.listenarr}/2`);
	await expect(app.getText("Details")).toBeAttached();
	await captureScreen(page, "title-audiobook");

	stack.setFault("radarr", { type: "hang", match: "GET /api/v3/movie/6" });
	await app.navigate(`/title/${ids.radarr}/6`);
	await captureScreen(page, "title-loading");
});

test("title actions", async ({ app, page, stack }) => {
	await app.connect("radarr");
	await app.navigate("/library");
	await getTile(page, "A Brief[^,]*").click();
	await expect(app.getText("Details")).toBeAttached();
	await captureScreen(page, "title-long-name");
	await app.getButton("More actions").click();
	await captureScreen(page, "title-menu");
	await app.getButton("Edit").click();
	await captureScreen(page, "title-edit");
	await page.keyboard.press("Escape");

	await app.getButton("More actions").click();
	await app.getButton("Delete from Radarr").click();
	await captureScreen(page, "title-delete");
	await app.sheet.getByRole("checkbox").click();
	await app.getButton("Continue").click();
	await captureScreen(page, "title-delete-files");
	await app.getButton("Cancel").click();

	stack.setFault("radarr", { type: "hang", match: "GET /api/v3/release" });
	await app.getButton("More actions").click();
	await app.getButton("Choose a release").click();
	await captureScreen(page, "releases-searching");
	await app.getButton("Cancel").click();
	await captureScreen(page, "releases-cancelled");
	stack.setFault("radarr", null);
	await app.getButton("Search again").click();
	await expect(page.getByTestId("release-row").first()).toBeVisible();
	await captureScreen(page, "releases");
	await app
		.getButton(/^Grab: /)
		.last()
		.click();
	await captureScreen(page, "releases-rejected");
});
