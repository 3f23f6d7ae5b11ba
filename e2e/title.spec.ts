import type { FakeSonarr } from "../dev/fake-servers/sonarr/server";
import type { FakeStack } from "../dev/fake-servers/stack";
import { expect, test } from "./support/fixtures";
import { getLibrary, getTile, MAX_MOUNTED_ROW_COUNT } from "./support/library";

function countLibraryDownloads(stack: FakeStack) {
	return stack.listRequests("radarr").filter(({ path }) => path === "/api/v3/movie").length;
}

test("changes only the instance that the chips select", async ({ app, page, stack }) => {
	const ids = await app.connect("radarr", "radarr4k");
	await app.navigate(`/title/${ids.radarr}/5`);
	await page.getByRole("radio", { name: "Radarr 4K" }).click();
	await page.getByRole("switch", { name: "Monitored on Radarr 4K" }).click();

	await expect
		.poll(() => getLibrary(stack, "radarr4k").getByName("Meridian").monitored)
		.toBe(false);
	await page.getByRole("radio", { name: "Radarr", exact: true }).click();
	await expect(
		page.getByRole("switch", { name: "Monitored on Radarr", exact: true }),
	).toBeChecked();
	expect(getLibrary(stack, "radarr").getByName("Meridian").monitored).toBe(true);
});

test("reverts a refused change and shows the server's reason", async ({ app, page, stack }) => {
	const ids = await app.connect("radarr");
	await app.navigate(`/title/${ids.radarr}/6`);
	stack.setFault("radarr", {
		type: "status",
		status: 500,
		body: '{"message":"Database is locked"}',
		match: "PUT ",
	});
	await page.getByRole("switch", { name: "Monitored on Radarr" }).click();
	await expect(app.getText("Database is locked")).toBeVisible();
	await expect(page.getByRole("switch", { name: "Monitored on Radarr" })).toBeChecked();
});

test("unmonitors a season and monitors one of its episodes again", async ({ app, page, stack }) => {
	const ids = await app.connect("sonarr");
	await app.navigate(`/title/${ids.sonarr}/1`);
	await page.getByRole("switch", { name: "Monitor Season 2" }).click();
	await page.getByRole("button", { name: /Dead Air.*Not monitored/ }).click();
	await app.sheet.getByRole("button", { name: "Monitor", exact: true }).click();

	const { items } = getLibrary(stack, "sonarr").getByName("Night Signal");
	await expect
		.poll(() =>
			items.filter((item) => item.seasonNumber === 2 && item.monitored).map(({ name }) => name),
		)
		.toEqual(["Dead Air"]);
});

test("follows a search from its outcome to the imported file", async ({ app, page, stack }) => {
	await page.clock.install();
	await app.connect("radarr");
	await app.navigate("/library");
	await getTile(page, "Copper Sky").click();
	const knownDownloads = new Set(stack.downloads.list());
	await app.getButton("Search now on Radarr").click();
	await expect(app.getText("Completed search. 1 reports downloaded.")).toBeVisible();
	await expect(app.getText(/^Downloads$/)).toBeVisible();

	for (const download of stack.downloads.list())
		if (!knownDownloads.has(download)) download.state = "completed";
	await page.clock.fastForward(5_000);
	await expect(app.getText(/^Copper Sky.*\.mkv$/)).toBeVisible();
});

test("edits the quality profile and the tags", async ({ app, page, stack }) => {
	getLibrary(stack, "radarr").getByName("Low Tide").tags = [1];
	const ids = await app.connect("radarr");
	await app.navigate(`/title/${ids.radarr}/6`);
	await app.getButton(/^Quality profile/).click();
	await app.sheet.getByRole("radio", { name: "Ultra-HD" }).click();
	await app.sheet.getByRole("checkbox", { name: "favorites" }).click();
	await app.sheet.getByRole("checkbox", { name: "family" }).click();
	await app.getButton("Save on Radarr").click();

	await expect(page.getByRole("button", { name: /^Quality profile.*Ultra-HD/ })).toBeVisible();
	expect(getLibrary(stack, "radarr").getByName("Low Tide")).toMatchObject({
		qualityProfileId: 4,
		tags: [2],
	});
});

test("deletes files only after the second confirmation", async ({ app, page, stack }) => {
	await app.connect("radarr");
	await app.navigate("/library");
	await getTile(page, "A Brief[^,]*").click();
	await app.getButton("More actions").click();
	await app.getButton("Delete from Radarr").click();
	await expect(app.sheet.getByRole("checkbox")).not.toBeChecked();
	await app.sheet.getByRole("checkbox").click();
	await app.getButton("Continue").click();
	await expect(app.getButton("Delete title and files")).toBeEnabled();
	expect(getLibrary(stack, "radarr").deletions).toEqual([]);

	await app.getButton("Delete title and files").click();
	await expect(app.getText("Its files were deleted too.")).toBeVisible();
	await expect(app.getText("23 films")).toBeVisible();
	expect(getLibrary(stack, "radarr").deletions).toMatchObject([{ deletedFiles: true }]);
	expect(countLibraryDownloads(stack)).toBe(1);
});

test("mounts only the episodes near the viewport in a season of 500", async ({
	app,
	page,
	stack,
}) => {
	const sonarr = stack.getService<FakeSonarr>("sonarr");
	for (let number = 9; number <= 500; number += 1)
		sonarr.addEpisode({
			title: "Night Signal",
			name: `Broadcast ${number}`,
			airsAt: "2020-01-01T20:00:00Z",
		});
	const ids = await app.connect("sonarr");
	await app.navigate(`/title/${ids.sonarr}/1`);
	await expect(app.getText("Broadcast 500")).toBeVisible();
	expect(await page.getByTestId("status-row").count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});
