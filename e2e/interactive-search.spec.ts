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
