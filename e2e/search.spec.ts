import type { FakeLidarr } from "../dev/fake-servers/lidarr/server";
import { expect, test } from "./support/fixtures";
import { getLibrary, getTile } from "./support/library";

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

test("adds a movie to the instance selected in the sheet", async ({ app, page, stack }) => {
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

test("lists a movie in the Library although the response to its addition was lost", async ({
	app,
	page,
	stack,
}) => {
	await app.connect("radarr");
	await app.navigate("/search?term=ocean");
	await app.getButton("Add The Silent Ocean to Radarr").click();
	stack.setFault("radarr", { type: "lost_response", match: "POST /api/v3/movie" });
	await app.getButton("Add to Radarr").click();
	await expect(app.getText("Already in Radarr")).toBeVisible();
	await page.keyboard.press("Escape");

	await app.navigate("/library");
	await app.getButton("Filter by name").click();
	await page.getByRole("searchbox", { name: "Filter by name" }).fill("silent");
	await expect(getTile(page, "The Silent Ocean")).toBeVisible();
});

test("does not remember Monitor: Nothing", async ({ app, page }) => {
	await app.connect("radarr");
	await app.navigate("/search?term=ocean");
	await app.getButton("Add The Silent Ocean to Radarr").click();
	await app.getButton(/^Monitor/).click();
	await page.getByRole("radio", { name: "Nothing" }).click();
	await app.getButton("Add to Radarr").click();
	await expect(app.sheet).toBeHidden();

	await app.getButton("Add Ocean's Edge to Radarr").click();
	await expect(app.getButton(/^Monitor/)).toContainText("This film");
});

test("adds a series with a tag and without season folders", async ({ app, page, stack }) => {
	await app.connect("sonarr");
	await app.navigate("/search?term=ocean");
	await app.getButton("Add Ocean Avenue to Sonarr").click();
	await page.getByRole("switch", { name: "Season folders" }).click();
	await page.getByRole("checkbox", { name: "family" }).click();
	await app.getButton("Add to Sonarr").click();
	await expect(app.sheet).toBeHidden();

	expect(getLibrary(stack, "sonarr").getByName("Ocean Avenue").addRequest).toMatchObject({
		seasonFolder: false,
		tags: [2],
	});
});

test("adds one album and monitors no other album of its artist", async ({ app, page, stack }) => {
	const { library } = stack.getService<FakeLidarr>("lidarr");
	const artist = library.getByName("Pylon Choir");
	const albumName = artist.items[0]?.name ?? "";
	library.deleteTitle(artist, false);
	await app.connect("lidarr");
	await app.navigate(`/search?term=${albumName}`);
	await page
		.getByRole("group", { name: "Lidarr albums" })
		.getByRole("button", { name: /^Add / })
		.first()
		.click();
	await app.getButton("Add to Lidarr").click();
	await expect(app.sheet).toBeHidden();

	const monitoredAlbums = library
		.getByName("Pylon Choir")
		.items.filter(({ monitored }) => monitored);
	expect(monitoredAlbums.map(({ name }) => name)).toEqual([albumName]);
});

test("finds a title of the saved library while offline", async ({ app, page }) => {
	await app.connect("radarr");
	await app.navigate("/library");
	await expect(getTile(page, "Copper Sky")).toBeVisible();
	await page.context().setOffline(true);
	await app.getButton("Search").click();
	await page.getByRole("searchbox").fill("salt and ember");

	await expect(page.getByRole("group", { name: "In your library" })).toContainText("Salt & Ember");
});

test("opens the title of an IMDb link inside a sentence", async ({ app, page, stack }) => {
	const { tmdbId } = getLibrary(stack, "radarr").getByName("Neon Mile").catalog;
	await app.connect("radarr");
	await app.navigate("/search");
	await page.getByRole("searchbox").fill(`Tonight? https://m.imdb.com/title/tt9${tmdbId}/?ref_=x`);

	await expect(page.getByRole("heading", { name: "Neon Mile" })).toBeVisible();
});

test("stops waiting for a hanging lookup on Cancel", async ({ app, page, stack }) => {
	stack.setFault("radarr", { type: "hang", match: "lookup" });
	await app.connect("radarr");
	await app.navigate("/search?term=ocean");
	const cancellation = page.waitForEvent("requestfailed", (request) =>
		request.url().includes("lookup"),
	);
	await app.getButton("Cancel").click();

	await expect(app.getText("Search cancelled")).toBeVisible();
	expect((await cancellation).failure()?.errorText).toBe("net::ERR_ABORTED");
});

test("drops the In library mark when a slow delete ends", async ({ app, page, stack }) => {
	let finishDelete = () => {};
	const deleteGate = new Promise<void>((resolve) => {
		finishDelete = resolve;
	});
	await page.route(/\/api\/v3\/movie/, async (route) => {
		if (route.request().method() === "DELETE") await deleteGate;
		await route.continue();
	});
	await app.connect("radarr");
	await app.navigate("/library");
	await getTile(page, "Copper Sky").click({ delay: 700 });
	await app.getButton("Delete from Radarr").click();
	await app.sheet
		.filter({ hasText: "What will happen" })
		.getByRole("button", { name: "Delete from Radarr" })
		.click();
	await expect(app.sheet).toBeHidden();
	await app.navigate("/search?term=copper sky");
	await expect(app.getButton(/^Copper Sky .* In library$/)).toBeVisible();

	finishDelete();

	await expect(app.getButton("Add Copper Sky to Radarr")).toBeVisible();
	expect(getLibrary(stack, "radarr").findByName("Copper Sky")).toBeUndefined();
});

test("leads from the Library's plus button to Discover with one further tap", async ({
	app,
	page,
}) => {
	await app.connect("radarr");
	await app.navigate("/library");
	await app.getButton("Add a title").click();
	await app.getButton("Browse Discover").click();

	await expect(page).toHaveURL(/\/discover$/);
});

test("opens Add to another library on the instance that lacks the title", async ({
	app,
	stack,
}) => {
	const { tmdbId } = getLibrary(stack, "radarr").getByName("Low Tide").catalog;
	await app.connect("radarr", "radarr4k");
	await app.navigate(`/discover/movie/${tmdbId}`);
	await app.getButton("Add to another library").click();

	await expect(app.getButton("Add to Radarr 4K")).toBeVisible();
});
