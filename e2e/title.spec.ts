import type { FakeSonarr } from "../dev/fake-servers/sonarr/server";
import type { FakeStack } from "../dev/fake-servers/stack";
import type { AppDriver } from "./support/app-driver";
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
	await page.getByRole("switch", { name: "Monitor S02E08" }).click();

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
	await app.getButton("Search now").click();
	await expect(app.getText("Radarr grabbed 1 release")).toBeVisible();
	await expect(app.getText(/^Downloads$/)).toBeVisible();

	for (const download of stack.downloads.list())
		if (!knownDownloads.has(download)) download.state = "completed";
	await page.clock.fastForward(5_000);
	await expect(app.getText("On disk · Bluray-1080p")).toBeVisible();
});

test("edits the quality profile and the tags", async ({ app, page, stack }) => {
	getLibrary(stack, "radarr").getByName("Low Tide").tags = [1];
	const ids = await app.connect("radarr");
	await app.navigate(`/title/${ids.radarr}/6`);
	await app.getButton(/^Quality profile/).click();
	await app.sheet.getByRole("button", { name: /^Quality profile/ }).click();
	await app.sheet.getByRole("radio", { name: "Ultra-HD" }).click();
	await app.sheet.getByRole("checkbox", { name: "favorites" }).click();
	await app.sheet.getByRole("checkbox", { name: "family" }).click();
	await app.getButton("Save on Radarr").click();

	await expect(app.sheet).toBeHidden();
	await expect(page.getByRole("button", { name: /^Quality profile.*Ultra-HD/ })).toBeVisible();
	expect(getLibrary(stack, "radarr").getByName("Low Tide")).toMatchObject({
		qualityProfileId: 4,
		tags: [2],
	});
});

test.describe("deleting a title", () => {
	test.beforeEach(async ({ app, page }) => {
		await app.connect("radarr");
		await app.navigate("/library");
		await getTile(page, "A Brief[^,]*").click();
		await app.getButton("More actions").click();
		await app.getButton("Delete from Radarr").click();
	});

	function getFilesOption(app: AppDriver) {
		return app.sheet.getByRole("checkbox", { name: /^Also delete the files/ });
	}

	async function confirmFirstStep(app: AppDriver) {
		await getFilesOption(app).click();
		await app.getButton("Continue").click();
	}

	test("does not preselect its files", async ({ app }) => {
		await expect(getFilesOption(app)).not.toBeChecked();
	});

	test("deletes nothing after the first confirmation", async ({ app, stack }) => {
		await confirmFirstStep(app);
		await expect(app.getButton("Delete title and files")).toBeEnabled();
		expect(getLibrary(stack, "radarr").deletions).toEqual([]);
	});

	test("deletes its files after the second confirmation", async ({ app, stack }) => {
		await confirmFirstStep(app);
		await app.getButton("Delete title and files").click();
		await expect(app.getText("Your server is deleting the files.")).toBeVisible();
		expect(getLibrary(stack, "radarr").deletions).toMatchObject([{ deletedFiles: true }]);
	});

	test("updates the Library without downloading it again", async ({ app, stack }) => {
		await confirmFirstStep(app);
		await app.getButton("Delete title and files").click();
		await expect(app.getText("23 films")).toBeVisible();
		expect(countLibraryDownloads(stack)).toBe(1);
	});
});

test("shows a change as not confirmed until a read decides", async ({ app, page, stack }) => {
	const ids = await app.connect("radarr");
	await app.navigate(`/title/${ids.radarr}/6`);
	await expect(page.getByTestId("file-card")).toContainText("x264");
	stack.setFault("radarr", { type: "lost_response", status: 504, match: "/api/v3/movie/" });
	await page.getByRole("switch", { name: "Monitored on Radarr" }).click();
	const badge = page.getByTestId("title-list").getByText("Not confirmed");
	await expect(badge).toBeVisible();
	await expect(app.getText("Radarr: Server error")).toBeVisible();
	stack.setFault("radarr", null);
	await app.getButton("Refresh").click();
	await expect(badge).toBeHidden();
	await expect(page.getByRole("switch", { name: "Monitored on Radarr" })).not.toBeChecked();
});

test("shows a series' episodes within the first screen and a half", async ({ app, page }) => {
	const ids = await app.connect("sonarr", "qbittorrent");
	await app.navigate(`/title/${ids.sonarr}/1`);
	await expect(app.getText(/^Downloads$/)).toBeVisible();
	const box = await page.getByTestId("status-row").first().boundingBox();
	expect(box?.y).toBeLessThan(1.5 * (page.viewportSize()?.height ?? 0));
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
