import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";

test("search and the add sheet", async ({ app, page, stack, context }) => {
	await app.connect("tautulli");
	await app.navigate("/search");
	await captureScreen(page, "search-no-service");

	await app.connect("sonarr", "radarr", "radarr4k", "lidarr", "prowlarr");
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
	await context.setOffline(true);
	await page.getByRole("searchbox").fill("tide");
	await expect(page.getByRole("heading", { name: "You're offline" })).toBeVisible();
	await captureScreen(page, "search-offline");
});
