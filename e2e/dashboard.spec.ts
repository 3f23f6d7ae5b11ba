import { FAKE_INSTANCE_NAMES } from "../dev/test-logins";
import { expect, test } from "./support/fixtures";

test("shows the sections below a long stack at the first scroll", async ({ app, page }) => {
	await app.connect(...FAKE_INSTANCE_NAMES);
	await app.getButton(/^Sonarr \d/).hover();
	await expect(app.getText("Streaming now")).toHaveCount(0);

	await page.mouse.wheel(0, 100);

	await expect(app.getText("Streaming now")).toBeVisible();
});
