import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { getTile, scrollList } from "../support/library";

test("title detail", async ({ app, page }) => {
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
	await app.getButton("Actions for Season 2").click();
	await captureScreen(page, "title-season-menu");
	await page.keyboard.press("Escape");
	await scrollList(page.getByTestId("title-list"), 5000);
	await captureScreen(page, "title-series-history");

	await app.navigate(`/title/${ids.radarr4k}/4`);
	await expect(page.getByRole("radio", { name: "Radarr 4K" })).toBeVisible();
	await captureScreen(page, "title-movie");
	await scrollList(app.getExposed(page.getByTestId("title-list")), 560);
	await captureScreen(page, "title-movie-cast");
	await app.navigate(`/title/${ids.radarr}/10`);
	await expect(app.getButton("Search now")).toBeVisible();
	await captureScreen(page, "title-movie-missing");
	await app.navigate(`/title/${ids.sonarr}/4`);
	await expect(app.getText("Next episode")).toBeVisible();
	await captureScreen(page, "title-series-airing");
	await app.navigate(`/title/${ids.lidarr}/2`);
	await app
		.getButton(/ tracks/)
		.nth(1)
		.click();
	await captureScreen(page, "title-artist");
	await app.navigate(`/title/${ids.listenarr}/2`);
	await expect(app.getText("Details")).toBeAttached();
	await captureScreen(page, "title-audiobook");
});

test("title states", async ({ app, page, stack }) => {
	const ids = await app.connect("sonarr", "radarr", "bazarr");
	await app.navigate(`/title/${ids.radarr}/19`);
	await expect(app.getText("Details")).toBeAttached();
	await captureScreen(page, "title-no-poster");

	stack.setFault("sonarr", { type: "hang", match: "GET /api/v3/series/1" });
	await app.navigate(`/title/${ids.sonarr}/1`);
	await captureScreen(page, "title-loading");

	stack.setFault("radarr", { type: "status", status: 500, match: "GET /api/v3/movie/" });
	await app.navigate(`/title/${ids.radarr}/6`);
	await expect(app.getText("Radarr: Server error")).toBeVisible();
	await captureScreen(page, "title-failed");
	await app.navigate(`/title/${ids.radarr}/999`);
	await expect(page.getByRole("heading", { name: "Radarr: Server error" })).toBeVisible();
	await captureScreen(page, "title-failed-without-cache");
});

test("title actions", async ({ app, page }) => {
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
	await app.sheet.getByRole("checkbox", { name: /^Also delete/ }).click();
	await captureScreen(page, "title-delete-plan");
	await app.getButton("Continue").click();
	await captureScreen(page, "title-delete-files");
});

test("releases", async ({ app, page, stack }) => {
	stack.setFault("radarr", { type: "hang", match: "GET /api/v3/release" });
	const ids = await app.connect("radarr");
	await app.navigate(`/releases/${ids.radarr}/16`);
	await captureScreen(page, "releases-searching");
	await app.getButton("Cancel").click();
	await captureScreen(page, "releases-cancelled");
	stack.setFault("radarr", { type: "status", status: 500, match: "GET /api/v3/release" });
	await app.getButton("Search again").click();
	await expect(app.getText("Server error")).toBeVisible();
	await captureScreen(page, "releases-failed");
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
