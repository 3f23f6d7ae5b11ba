import type { FakeRadarr } from "../../dev/fake-servers/radarr/server";
import type { FakeSonarr } from "../../dev/fake-servers/sonarr/server";
import { addBlockedImport } from "../../dev/testing/fake-downloads";
import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { getTile } from "../support/library";

test("episode", async ({ app, page, stack }) => {
	const ids = await app.connect("sonarr", "bazarr");
	await app.navigate(`/episode/${ids.sonarr}/1/14`);
	await expect(app.getText("x264")).toBeVisible();
	await captureScreen(page, "episode-on-disk");
	await app.getButton("More actions").click();
	await captureScreen(page, "episode-menu");
	await page.keyboard.press("Escape");

	const { id, items } = stack.getService<FakeSonarr>("sonarr").library.getByName("Overpass");
	await app.navigate(`/episode/${ids.sonarr}/${id}/${items[2]?.id}`);
	await app.getButton("Show the still from TheTVDB").click();
	await captureScreen(page, "episode-missing");

	stack.setFault("sonarr", { type: "hang", match: "GET /api/v3/episode/" });
	await app.navigate(`/episode/${ids.sonarr}/1/2`);
	await captureScreen(page, "episode-loading");
	stack.setFault("sonarr", { type: "status", status: 500, match: "GET /api/v3/episode/" });
	await app.navigate(`/episode/${ids.sonarr}/1/3`);
	await expect(app.getText("Sonarr: Server error")).toBeVisible();
	await captureScreen(page, "episode-failed");
});

test("file sheets", async ({ app, page }) => {
	const ids = await app.connect("radarr");
	await app.navigate(`/title/${ids.radarr}/12`);
	await page.getByTestId("file-card").click();
	await expect(app.getButton("Delete file")).toBeVisible();
	await captureScreen(page, "file-details");
	await app.getButton("Delete file").click();
	await expect(app.getButton("Continue")).toBeEnabled();
	await captureScreen(page, "file-delete");
	await page.keyboard.press("Escape");

	await app.getButton("Replace").click();
	await expect(app.getButton("Search for a replacement")).toBeEnabled();
	await captureScreen(page, "file-replace");
	await app.sheet.getByRole("checkbox").click();
	await captureScreen(page, "file-replace-deleting");
	await page.keyboard.press("Escape");

	await app.getButton("Links").click();
	await captureScreen(page, "title-links");
	await page.keyboard.press("Escape");
	await app.getButton("More actions").click();
	await app.getButton("Rename files").click();
	await expect(app.getButton("Rename 1 file")).toBeVisible();
	await captureScreen(page, "file-rename");
});

test("bulk actions", async ({ app, page }) => {
	await app.connect("radarr");
	await app.navigate("/library");
	await app.getButton("Select titles").click();
	for (const name of ["A Brief[^,]*", "Copper Sky", "Dust Choir"])
		await getTile(page, name).click();
	const moreButton = page.getByRole("toolbar").getByRole("button", { name: "More" });
	await moreButton.click();
	await app.getButton(/^Edit/).click();
	await app.sheet.getByRole("button", { name: /^Root folder/ }).click();
	await app.sheet.getByRole("radio", { name: /^\/archive/ }).click();
	await app.sheet.getByRole("checkbox", { name: /^Move the files/ }).click();
	await captureScreen(page, "bulk-edit");
	await page.keyboard.press("Escape");
	await moreButton.click();
	await app.getButton("Delete from Radarr").click();
	await app.sheet.getByRole("checkbox", { name: /^Also delete/ }).click();
	await captureScreen(page, "bulk-delete");
	await page.keyboard.press("Escape");
	await app.getButton("Select all").click();
	await captureScreen(page, "bulk-selection");
	await app.getButton("Unmonitor").click();
	await captureScreen(page, "bulk-confirm");
});

test("manual import plan", async ({ app, page, stack }) => {
	const download = addBlockedImport(stack);
	const ids = await app.connect("sonarr");
	await app.navigate(`/import/${ids.sonarr}/${download.id}`);
	await app.getButton("Languages: English").last().click();
	await expect(app.sheet.getByRole("checkbox", { name: "French" })).toBeVisible();
	await captureScreen(page, "import-languages");
	await page.keyboard.press("Escape");
	await app.getButton("Quality: WEBDL-1080p").last().click();
	await app.sheet.getByRole("radio", { name: "HDTV-720p" }).click();
	await expect(app.getText(/^Not an upgrade/)).toBeVisible();
	await captureScreen(page, "import-corrected");
	await app.getButton("Import 1 file").click();
	await expect(app.getButton("Continue")).toBeEnabled();
	await captureScreen(page, "import-plan");
});

test("release filters", async ({ app, page, stack }) => {
	const { library, releaseMappings } = stack.getService<FakeRadarr>("radarr");
	releaseMappings.set("Dust.Choir.2019.Bluray.1080p-MOTH", library.getByName("Copper Sky"));
	const ids = await app.connect("radarr");
	await app.navigate(`/releases/${ids.radarr}/10`);
	await app.getButton(/^Grab: .*MOTH/).click();
	await captureScreen(page, "releases-other-title");
	await page.keyboard.press("Escape");
	await page.getByLabel("Filter by name or format").fill("remux");
	await captureScreen(page, "releases-no-match");
});
