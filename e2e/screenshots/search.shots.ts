import type { FakeLidarr } from "../../dev/fake-servers/lidarr/server";
import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";

test("search and the add sheet", async ({ app, page, stack, context }) => {
	await app.connect("tautulli");
	await app.navigate("/search");
	await captureScreen(page, "search-no-service");

	await app.connect("sonarr", "radarr", "radarr4k", "lidarr", "prowlarr");
	await app.navigate("/library");
	await page.getByRole("tab", { name: "Films" }).click();
	await page.getByTestId("library-tile").first().waitFor();
	await app.navigate("/search");
	await captureScreen(page, "search-empty");

	await page.getByRole("searchbox").fill("ocean");
	await app.getButton("Add The Silent Ocean to Radarr").waitFor();
	await captureScreen(page, "search");
	await app.getButton("Add The Silent Ocean to Radarr").click();
	await expect(app.getButton("Add to Radarr")).toBeVisible();
	await captureScreen(page, "add-title");
	await page.keyboard.press("Escape");

	await page.getByRole("searchbox").press("Enter");
	await page.getByTestId("release-row").last().scrollIntoViewIfNeeded();
	await captureScreen(page, "search-releases");

	stack.setFault("sonarr", { type: "status", status: 503, match: "lookup" });
	stack.setFault("radarr", { type: "hang", match: "lookup" });
	await page.getByRole("searchbox").fill("night");
	await app.getText("Server error").scrollIntoViewIfNeeded();
	await captureScreen(page, "search-failed-and-loading");
	await app.getButton("Cancel").first().scrollIntoViewIfNeeded();
	await captureScreen(page, "search-slow");
	await context.setOffline(true);
	await page.getByRole("searchbox").fill("tide");
	await expect(app.getText("You're offline")).toBeVisible();
	await captureScreen(page, "search-offline");
});

test("adding one album", async ({ app, page, stack }) => {
	const { library } = stack.getService<FakeLidarr>("lidarr");
	const artist = library.getByName("Pylon Choir");
	library.deleteTitle(artist, false);
	await app.connect("lidarr");
	await app.navigate(`/search?term=${artist.items[0]?.name}`);
	await page
		.getByRole("group", { name: "Lidarr albums" })
		.getByRole("button", { name: /^Add / })
		.first()
		.click();
	await expect(app.getButton("Add to Lidarr")).toBeVisible();
	await captureScreen(page, "add-album");
});
