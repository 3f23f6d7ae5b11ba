import type { FakeRadarr } from "../dev/fake-servers/radarr/server";
import { expect, test } from "./support/fixtures";

test("grabs a rejected release only after a confirmation", async ({ app, page, stack }) => {
	const ids = await app.connect("sonarr");
	await app.navigate(`/title/${ids.sonarr}/1`);
	await app.getButton("Actions for Season 2").click();
	await app.getButton("Choose a release").click();
	await expect(page.getByTestId("release-row").first()).toContainText(/GB.*1080p.*seeders.*Score/);
	const rejected = page.getByTestId("release-row").filter({ hasText: "Quality is not wanted" });
	await rejected.getByRole("button").click();
	const listGrabs = () => stack.listRequests("sonarr").filter(({ method }) => method === "POST");
	await expect(app.sheet).toContainText("Quality is not wanted");
	expect(listGrabs()).toEqual([]);

	await app.getButton("Grab anyway").click();
	await expect(rejected).toContainText("Sent");
	expect(listGrabs().map(({ body }) => JSON.parse(body))).toMatchObject([
		{ seriesId: 1, seasonNumber: 2 },
	]);
});

test("cancels a slow release search and runs it again", async ({ app, page, stack }) => {
	stack.setFault("radarr", { type: "hang", match: "/release" });
	const ids = await app.connect("radarr");
	await app.navigate(`/releases/${ids.radarr}/6`);
	await app.getButton("Cancel").click();
	stack.setFault("radarr", null);
	await app.getButton("Search again").click();
	await expect(page.getByTestId("release-row")).toHaveCount(5);
});

test("filters the releases by indexer and by text", async ({ app, page }) => {
	const ids = await app.connect("radarr");
	await app.navigate(`/releases/${ids.radarr}/10`);
	await app.getButton("Indexer").click();
	await app.sheet.getByRole("radio", { name: "Paper Trail" }).click();
	await page.getByLabel("Filter by name or format").fill("bluray 1080p");
	await expect(page.getByTestId("release-row")).toHaveText([/KESTREL/]);
});

test("keeps the Sent mark after a restart", async ({ app, page }) => {
	const ids = await app.connect("radarr");
	await app.navigate(`/releases/${ids.radarr}/10`);
	await app.getButton(/^Grab: .*KESTREL/).click();
	await expect(app.getText("Grabbed by Radarr")).toBeVisible();
	await app.launch(`/releases/${ids.radarr}/10`);
	await expect(page.getByTestId("release-row").filter({ hasText: "Sent" })).toHaveText([/KESTREL/]);
});

test("asks before it grabs a release that is mapped to another title", async ({ app, stack }) => {
	const { library, activity, releaseMappings } = stack.getService<FakeRadarr>("radarr");
	releaseMappings.set("Dust.Choir.2019.Bluray.1080p-LUMEN", library.getByName("Copper Sky"));
	const ids = await app.connect("radarr");
	await app.navigate(`/releases/${ids.radarr}/10`);
	await app.getButton(/^Grab: .*LUMEN/).click();
	await expect(app.sheet).toContainText("Radarr thinks this is Copper Sky");
	await app.getButton("Grab for Dust Choir").click();
	await expect
		.poll(() => activity.listTracked().at(-1)?.release.title.catalog.title)
		.toBe("Dust Choir");
});
