import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";

test("calendar", async ({ app, page, stack, context }) => {
	await app.connect("tautulli");
	await app.navigate("/calendar");
	await captureScreen(page, "calendar-no-service");

	stack.setFault("sonarr", { type: "hang", match: "calendar" });
	await app.connect("sonarr");
	await captureScreen(page, "calendar-loading");

	stack.reset();
	await app.connect("radarr", "lidarr", "listenarr");
	await app.launch("/calendar");
	await expect(app.getText(/Dead Air/)).toBeVisible();
	await captureScreen(page, "calendar");
	await page.getByRole("tab", { name: "Upcoming" }).click();
	await captureScreen(page, "calendar-upcoming");

	stack.setFault("lidarr", { type: "reset" });
	await app.getButton("Refresh").click();
	await expect(app.getText(/Lidarr: /)).toBeVisible();
	await captureScreen(page, "calendar-failed");
	await context.setOffline(true);
	await captureScreen(page, "calendar-offline");
});

test("calendar without entries", async ({ app, page, stack }) => {
	stack.reset({ itemCounts: { radarr: 0 } });
	await app.connect("radarr");
	await app.navigate("/calendar?view=upcoming");
	await expect(app.getText("Nothing coming up")).toBeVisible();
	await captureScreen(page, "calendar-empty");

	stack.setFault("radarr", { type: "status", status: 500, match: "calendar" });
	await page.getByRole("tab", { name: "Month" }).click();
	await app.getButton("Next month").click();
	await expect(app.getText("Radarr: Server error")).toBeVisible();
	await captureScreen(page, "calendar-failed-without-cache");
});
