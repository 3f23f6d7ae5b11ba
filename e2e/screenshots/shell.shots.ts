import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";

test("welcome, more and appearance", async ({ app, page }) => {
	await app.launch();
	await expect(app.getButton("Add a service")).toBeVisible();
	await captureScreen(page, "welcome");

	await app.connect("sonarr");
	await app.navigate("/more");
	await captureScreen(page, "more");

	await app.getButton("Appearance").click();
	await captureScreen(page, "appearance");

	await app.navigate("/unknown");
	await captureScreen(page, "not-found");
});

test("nothing could be loaded", async ({ app, page, stack }) => {
	stack.setFault("prowlarr", { type: "reset" });
	await app.connect("prowlarr");
	await app.navigate("/indexers");
	await expect(app.getButton("Edit connection")).toBeVisible();
	await captureScreen(page, "load-failure");

	await page.context().setOffline(true);
	await expect(page.getByRole("heading", { name: "You're offline" })).toBeVisible();
	await captureScreen(page, "load-failure-offline");
});

test("several instances failed", async ({ app, page, stack }) => {
	stack.setFault("sonarr", { type: "reset" });
	stack.setFault("radarr", { type: "status", status: 401 });
	await app.connect("sonarr", "radarr");
	await app.navigate("/queue");
	await expect(page.getByRole("heading", { name: "Nothing could be loaded" })).toBeVisible();
	await captureScreen(page, "load-failure-several");
});
