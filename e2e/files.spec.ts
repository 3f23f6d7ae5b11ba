import type { Page } from "@playwright/test";
import type { FakeRadarr } from "../dev/fake-servers/radarr/server";
import type { FakeSonarr } from "../dev/fake-servers/sonarr/server";
import type { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";
import { getLibrary, getTile } from "./support/library";

const LOW_TIDE_PATH = "/data/movies/Low Tide/Low Tide (2020) Bluray-1080p.mkv";

async function openMovie(app: AppDriver, titleId = 6) {
	const ids = await app.connect("radarr");
	await app.navigate(`/title/${ids.radarr}/${titleId}`);
}

async function selectMovies(app: AppDriver, page: Page, names: string[]) {
	await app.connect("radarr");
	await app.navigate("/library");
	await app.getButton("Select titles").click();
	for (const name of names) await getTile(page, name).click();
}

test("shows a file's streams, formats and path", async ({ app, page }) => {
	await openMovie(app);
	await page.getByTestId("file-card").click();
	await expect(app.sheet).toContainText(
		/x264\s· 1920x800.*DTS 5\.1.*English, French, Spanish.*LUMEN.*Tier 1 group\s· Score \+1,650.*\/data\/movies\/Low Tide\//,
	);
});

test.describe("deleting a movie's file", () => {
	test.beforeEach(async ({ app, page }) => {
		await openMovie(app);
		await page.getByTestId("file-card").click();
		await app.getButton("Delete file").click();
	});

	test("says that it can be downloaded again", async ({ app }) => {
		await expect(app.sheet).toContainText("Radarr can download it again");
	});

	test("deletes nothing after the first confirmation", async ({ app, stack }) => {
		await app.getButton("Continue").click();
		await expect(app.getButton("Delete 1 file")).toBeEnabled();
		expect(stack.disk.hasFile(LOW_TIDE_PATH)).toBe(true);
	});

	test("shows the movie as missing after the second", async ({ app, stack }) => {
		await app.getButton("Continue").click();
		await app.getButton("Delete 1 file").click();
		await expect(app.getButton("Search now")).toBeVisible();
		expect(stack.disk.hasFile(LOW_TIDE_PATH)).toBe(false);
	});
});

test("deletes the files of one season only", async ({ app, stack }) => {
	const otherPaths = stack.disk.listFiles("/data/tv/Night Signal/Season 2");
	const ids = await app.connect("sonarr");
	await app.navigate(`/title/${ids.sonarr}/1`);
	await app.getButton(/^Season 2, /).click();
	await app.getButton("Actions for Season 1").click();
	await app.getButton("Delete files").click();
	await app.getButton("Continue").click();
	await app.getButton("Delete 8 files").click();
	await expect(app.getText("Deleted 8 files")).toBeVisible();
	expect(stack.disk.listFiles("/data/tv/Night Signal")).toEqual(otherPaths);
});

test("Replace blocklists the release, keeps the file and lets the user choose", async ({
	app,
	page,
	stack,
}) => {
	await openMovie(app);
	await app.getButton("Replace").click();
	await app.sheet.getByText("Let me choose").click();
	await app.getButton("Choose a replacement").click();
	await expect(page.getByTestId("release-row").first()).toBeVisible();
	expect([...stack.getService<FakeRadarr>("radarr").activity.blocklist]).toEqual([
		"Low.Tide.2020.Bluray.1080p-LUMEN",
	]);
	expect(stack.disk.hasFile(LOW_TIDE_PATH)).toBe(true);
});

test("moves a movie to another root folder", async ({ app, stack }) => {
	await openMovie(app);
	await app.getButton("More actions").click();
	await app.getButton("Edit").click();
	await app.sheet.getByRole("button", { name: /^Root folder/ }).click();
	await app.sheet.getByRole("radio", { name: /^\/archive\/movies/ }).click();
	await app.getButton("Save on Radarr").click();
	await expect(app.getText("Saved Low Tide on Radarr")).toBeVisible();
	expect(stack.disk.listFiles("/archive/movies/Low Tide")).toHaveLength(1);
});

test("renames a file to the name in the preview", async ({ app, stack }) => {
	await openMovie(app, 12);
	await app.getButton("More actions").click();
	await app.getButton("Rename files").click();
	await expect(app.sheet).toContainText("Neon Mile (2022) Bluray-1080p.mkv");
	await app.getButton("Rename 1 file").click();
	await expect(app.getText("Renamed 1 file")).toBeVisible();
	expect(stack.disk.hasFile("/data/movies/Neon Mile/Neon Mile (2022) Bluray-1080p.mkv")).toBe(true);
});

test("gives a selection a new tag", async ({ app, page, stack }) => {
	await selectMovies(app, page, ["Copper Sky", "Dust Choir"]);
	await page.getByRole("toolbar").getByRole("button", { name: "More" }).click();
	await app.getButton(/^Edit/).click();
	await app.getButton("New tag").click();
	await app.sheet.getByLabel("Tag name").fill(" Movie Night ");
	await app.getButton("Create tag").click();
	await expect(app.sheet.getByRole("checkbox", { name: "movie-night" })).toBeChecked();
	await app.getButton("Change 2 titles on Radarr").click();
	await expect(app.getText("Changed 2 titles on Radarr")).toBeVisible();
	const taggedTitles = getLibrary(stack, "radarr").titles.filter(({ tags }) => tags.includes(4));
	expect(taggedTitles.map(({ catalog }) => catalog.title)).toEqual(["Dust Choir", "Copper Sky"]);
});

test("deletes a selection and excludes it from import lists", async ({ app, page, stack }) => {
	await selectMovies(app, page, ["Copper Sky", "Dust Choir"]);
	await page.getByRole("toolbar").getByRole("button", { name: "More" }).click();
	await app.getButton("Delete from Radarr").click();
	await app.sheet.getByRole("checkbox", { name: /^Exclude from import lists/ }).click();
	await app.getButton("Delete from Radarr").click();
	await expect(app.getText("Deleted 2 titles")).toBeVisible();
	expect(getLibrary(stack, "radarr").exclusions).toHaveLength(2);
});

test("asks with the count before it unmonitors a large selection", async ({ app, page, stack }) => {
	stack.reset({ itemCounts: { radarr: 1200 } });
	await selectMovies(app, page, []);
	await app.getButton("Select all").click();
	await app.getButton("Unmonitor").click();
	await expect(app.sheet).toContainText("Stop monitoring 1,200 titles?");
	expect(stack.listRequests("radarr").filter(({ method }) => method === "PUT")).toEqual([]);
});

test.describe("an episode", () => {
	test("opens from its series and shows only its own history", async ({ app }) => {
		const ids = await app.connect("sonarr");
		await app.navigate(`/title/${ids.sonarr}/1`);
		await app.getText("Skip Zone").click();
		await expect(app.getText(/^Night\.Signal\./)).toHaveText([/S02E06/, /S02E06/]);
	});

	test("leads from the end of a season to the next one", async ({ app, page }) => {
		const ids = await app.connect("sonarr");
		await app.navigate(`/episode/${ids.sonarr}/1/8`);
		await app.getButton("Next: S02E01").click();
		await expect(page.getByRole("heading", { name: "Sign On" })).toBeVisible();
	});

	test("loads its still from a third party only on request", async ({ app, page }) => {
		const artworkUrls: string[] = [];
		page.on("request", (request) => {
			if (request.url().includes("/artwork/")) artworkUrls.push(request.url());
		});
		const ids = await app.connect("sonarr");
		await app.navigate(`/episode/${ids.sonarr}/1/8`);
		await expect(app.getButton("Next: S02E01")).toBeVisible();
		expect(artworkUrls).toEqual([]);
		await app.getButton("Show the still from TheTVDB").click();
		await expect.poll(() => artworkUrls.length).toBeGreaterThan(0);
	});

	test("shows its absolute number in an anime series", async ({ app, stack }) => {
		getLibrary(stack, "sonarr").getByName("Night Signal").settings = { seriesType: "anime" };
		const ids = await app.connect("sonarr");
		await app.navigate(`/episode/${ids.sonarr}/1/10`);
		await expect(app.getText("Night Signal · S02E02 · No. 10")).toBeVisible();
	});
});

test("a manual import warns when a corrected quality is worse than the file that it deletes", async ({
	app,
	stack,
}) => {
	const { download } = stack.getService<FakeSonarr>("sonarr").addDownload({
		title: "Basalt",
		client: "sabnzbd",
		state: "completed",
		progress: 1,
		isImportBlocked: true,
	});
	const ids = await app.connect("sonarr");
	await app.navigate(`/import/${ids.sonarr}/${download.id}`);
	await app.getButton("Quality: WEBDL-1080p").last().click();
	await app.sheet.getByRole("radio", { name: "HDTV-720p" }).click();
	await expect(app.getText(/^Not an upgrade/)).toBeVisible();
	await app.getButton("Import 1 file").click();
	await expect(app.sheet).toContainText(
		/Not an upgrade.*The file you have is deleted.*The file you didn't select is deleted/s,
	);
});
