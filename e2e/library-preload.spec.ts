import { expect, test } from "./support/fixtures";
import { getTile } from "./support/library";

test("opens a title from the Library tab that a relaunch has preloaded", async ({ app, page }) => {
	await app.connect("radarr");
	await app.navigate("/library");
	await expect(getTile(page, "Copper Sky")).toBeVisible();

	await app.launch();
	await expect(getTile(page, "Copper Sky")).toBeAttached();
	await expect(page.getByRole("tab", { name: "Dashboard", selected: true })).toBeVisible();
	await expect(getTile(page, "Copper Sky").locator("img")).toHaveCount(0);

	await page.getByRole("tab", { name: "Library" }).click();
	await expect(getTile(page, "Copper Sky").locator("img")).toBeVisible();
	await getTile(page, "Copper Sky").click();
	await expect(page.getByRole("heading", { name: "Copper Sky" })).toBeVisible();
	await app.getButton("Back").click();
	await expect(app.getText("24 films")).toBeVisible();
});
