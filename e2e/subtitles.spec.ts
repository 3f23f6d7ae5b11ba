import { expect, test } from "./support/fixtures";

test("More leads to Missing subtitles, which names its Bazarr", async ({ app, page }) => {
	await page.setViewportSize({ width: 390, height: 844 });
	await app.connect("bazarr");
	await app.navigate("/more");
	await app.getButton("Missing subtitles").click();

	await expect(app.getButton(/Night Signal S01E01/)).toBeVisible();
	await expect(app.getText(/^Bazarr$/)).toBeVisible();
});
