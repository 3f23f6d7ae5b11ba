import { getLibrary } from "../dev/testing/fake-library";
import { expect, test } from "./support/fixtures";

test("groups results by source", async ({ app, page }) => {
	await app.connect("sonarr", "radarr");
	await app.getButton("Search").click();
	await page.getByRole("searchbox").fill("ocean");
	await expect(page.getByRole("group", { name: "Sonarr" })).toContainText("Ocean Avenue");
	await expect(page.getByRole("group", { name: "Radarr" })).toContainText("The Silent Ocean");
});

test("adds a movie with the chosen profile", async ({ app, page, stack }) => {
	await app.connect("radarr");
	await app.navigate("/search?term=ocean");
	await app.getButton("Add The Silent Ocean to Radarr").click();
	await app.getButton(/^Quality profile/).click();
	await page.getByRole("radio", { name: "HD-1080p" }).click();
	await app.getButton("Add to Radarr").click();

	await expect(app.getButton(/^The Silent Ocean .* In library$/)).toBeVisible();
	expect(getLibrary(stack, "radarr").getByName("The Silent Ocean").qualityProfileId).toBe(2);
});
