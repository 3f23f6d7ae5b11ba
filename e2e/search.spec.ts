import { expect, test } from "./support/fixtures";
import { getLibrary } from "./support/library";

test("groups results by source and adds a film with the chosen profile", async ({
	app,
	page,
	stack,
}) => {
	await app.connect("sonarr", "radarr");
	await app.getButton("Search").click();
	await page.getByRole("searchbox").fill("ocean");
	await expect(page.getByRole("group", { name: "Sonarr" })).toContainText("Ocean Avenue");
	await expect(page.getByRole("group", { name: "Radarr" })).toContainText("The Silent Ocean");

	await app.getButton("Add The Silent Ocean to Radarr").click();
	await app.getButton(/^Quality profile/).click();
	await page.getByRole("radio", { name: "HD-1080p" }).click();
	await app.getButton("Add to Radarr").click();

	await expect(app.getButton(/^The Silent Ocean .* In library$/)).toBeVisible();
	expect(getLibrary(stack, "radarr").getByName("The Silent Ocean").qualityProfileId).toBe(2);
});

test("remembers the choices of the last title added to an instance", async ({ app, page }) => {
	await app.connect("radarr");
	await app.navigate("/search?term=ocean");
	await app.getButton("Add The Silent Ocean to Radarr").click();
	await app.getButton(/^Root folder/).click();
	await page.getByRole("radio", { name: "/archive/movies" }).click();
	await app.getButton("Add to Radarr").click();
	await expect(app.sheet).toBeHidden();

	await app.getButton("Add Ocean's Edge to Radarr").click();
	await expect(app.getButton(/^Root folder/)).toContainText("/archive/movies");
});

test("adds a film to the instance selected in the sheet", async ({ app, page, stack }) => {
	await app.connect("radarr", "radarr4k");
	await app.navigate("/search?term=ocean");
	await app.getButton("Add The Silent Ocean to Radarr").click();
	await page.getByRole("radio", { name: "Radarr 4K" }).click();
	await app.getButton("Add to Radarr 4K").click();
	await expect(app.sheet).toBeHidden();

	expect(getLibrary(stack, "radarr4k").findByName("The Silent Ocean")).toBeDefined();
	expect(getLibrary(stack, "radarr").findByName("The Silent Ocean")).toBeUndefined();
});

test("cancels the lookup of a term that was replaced", async ({ app, page, stack }) => {
	stack.setFault("radarr", { type: "hang", match: "term=slow" });
	await app.connect("radarr");
	const slowRequest = page.waitForRequest(/term=slow/);
	await app.navigate("/search?term=slow");
	await slowRequest;

	const cancellation = page.waitForEvent("requestfailed", (request) =>
		request.url().includes("term=slow"),
	);
	await page.getByRole("searchbox").fill("ocean");
	expect((await cancellation).failure()?.errorText).toBe("net::ERR_ABORTED");
});

test("sends an indexer's release to the download client", async ({ app, page, stack }) => {
	await app.connect("prowlarr");
	await app.navigate("/search?term=ocean");
	await app.getButton(/^Search indexers/).click();
	await page
		.getByRole("button", { name: /^Send to download client: / })
		.first()
		.click();
	await app.getButton("Send to download client").click();

	await expect(app.getText("Sent to the download client of Prowlarr")).toBeVisible();
	expect(stack.listRequests("prowlarr")).toContainEqual(
		expect.objectContaining({ method: "POST", path: "/api/v1/search" }),
	);
});
