import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";

test("welcome, more and appearance", async ({ app, page }) => {
	await app.launch();
	await expect(app.getButton("Add a service")).toBeVisible();
	await captureScreen(page, "welcome");

	await app.connect("sonarr");
	await page.getByRole("tab", { name: "More" }).click();
	await captureScreen(page, "more");

	await app.getButton("Appearance").click();
	await captureScreen(page, "appearance");

	await app.navigate("/unknown");
	await captureScreen(page, "not-found");
});
