import type { FakeBazarr } from "../dev/fake-servers/bazarr/server";
import { getCuratedTitle } from "../dev/fake-servers/catalog/catalog";
import type { FakeSeerr } from "../dev/fake-servers/seerr/server";
import type { FakeSonarr } from "../dev/fake-servers/sonarr/server";
import type { FakeTautulli } from "../dev/fake-servers/tautulli/server";
import { expect, test } from "./support/fixtures";

const GLASSHOUSE = getCuratedTitle("series", "Glasshouse");
const INCOMPLETE_MOVIE = getCuratedTitle("movie", "The Last Orchard");

test.describe("Discover", () => {
	test("adds a series to Sonarr by its TVDB id", async ({ app, page, stack }) => {
		await app.connect("sonarr");
		await app.navigate("/discover");
		await page
			.getByRole("link", { name: /^Glasshouse/ })
			.first()
			.click();
		await app.getButton("Add to library").click();
		await app.getButton("Add to Sonarr").click();
		await expect(app.getButton("Open in library")).toBeVisible();

		expect(
			stack.getService<FakeSonarr>("sonarr").library.getByName("Glasshouse").addRequest,
		).toMatchObject({ tvdbId: GLASSHOUSE.tvdbId });
	});

	test("says that it is unavailable when TMDB fails", async ({ app, stack }) => {
		stack.setFault("tmdb", { type: "status", status: 503 });
		await app.connect("radarr");
		await app.navigate("/discover");

		await expect(app.getText("Discovery unavailable")).toBeVisible();
	});
});

test.describe("Requests", () => {
	test("moves an approved request to Approved", async ({ app, page }) => {
		await app.connect("seerr");
		await app.navigate("/requests");
		await app.getButton("Approve Wolf Hour").click();
		const card = page.getByRole("group", { name: "Wolf Hour" });
		await expect(card).toBeHidden();

		await page.getByRole("tab", { name: "Approved" }).click();
		await expect(card).toContainText("On its way");
	});

	test("keeps a request pending and names the setting when CSRF protection refuses", async ({
		app,
		stack,
	}) => {
		stack.getService<FakeSeerr>("seerr").settings.csrfProtection = true;
		await app.connect("seerr");
		await app.navigate("/requests");
		await app.getButton("Approve Marigold").click();

		await expect(app.getText("Enable CSRF Protection")).toBeVisible();
		await expect(app.getButton("Approve Marigold")).toBeEnabled();
	});
});

test.describe("Stats", () => {
	test("shows the plays of the tapped day", async ({ app, page, stack }) => {
		const { plays } = stack.getService<FakeTautulli>("tautulli");
		plays.splice(5);
		for (const [index, play] of plays.entries())
			play.startedAt = Date.now() - (index < 2 ? 29 : 3) * 86_400_000;
		await app.connect("tautulli");
		await app.navigate("/stats");
		await expect(page.locator("canvas")).toBeVisible();
		await expect(page.getByRole("status").filter({ hasText: "5 plays" })).toBeVisible();

		await page.getByTestId("play-chart-plot").click({ position: { x: 4, y: 100 } });
		await expect(page.getByRole("status").filter({ hasText: "2 plays" })).toBeVisible();
	});

	test("shows a skeleton while the chart's renderer loads", async ({ app, page }) => {
		await page.route(/canvaskit.*\.wasm/, () => undefined);
		await app.connect("tautulli");
		await app.navigate("/stats");
		await expect(page.getByTestId("play-chart-plot").getByTestId("skeleton")).toBeVisible();
	});

	test("replaces the streams with a notice when Tautulli loses Plex", async ({
		app,
		page,
		stack,
	}) => {
		await app.connect("tautulli");
		await app.navigate("/stats");
		const stream = page.getByRole("group", { name: "Northbound" });
		await expect(stream).toContainText("Transcode");

		stack.getService<FakeTautulli>("tautulli").settings.isPlexReachable = false;
		await expect(app.getText("Tautulli can't reach Plex")).toBeVisible({ timeout: 10_000 });
		await expect(stream).toBeHidden();
	});
});

test.describe("Indexers", () => {
	test("tests all indexers and gives each its result", async ({ app, page }) => {
		await app.connect("prowlarr");
		await app.navigate("/indexers");
		await app.getButton("Test all").click();

		await expect(app.getText("4 passed, 1 failed")).toBeVisible();
		await expect(page.getByRole("group", { name: "Open Reel" })).toContainText("Test passed");
		await expect(page.getByRole("group", { name: "Driftwood" })).toContainText(
			"the request timed out",
		);
	});

	test("reverts a switch that Prowlarr refuses", async ({ app, page, stack }) => {
		stack.setFault("prowlarr", {
			type: "status",
			status: 500,
			body: '{"message":"Database is locked"}',
			match: "PUT",
		});
		await app.connect("prowlarr");
		await app.navigate("/indexers");
		const toggle = page.getByRole("switch", { name: "Open Reel enabled" });
		await toggle.click();

		await expect(app.getText("Database is locked")).toBeVisible();
		await expect(toggle).toBeChecked();
	});
});

test.describe("Subtitles", () => {
	test("completes a movie with the manual search", async ({ app, stack }) => {
		stack.getService<FakeBazarr>("bazarr").movies[0]?.presentCodes.push("es");
		const { radarr } = await app.connect("radarr", "bazarr");
		await app.navigate(`/subtitles/${radarr}/${INCOMPLETE_MOVIE.libraryId}`);
		await app.getButton("Manual search").click();
		await app.getButton("Download German from captionhub to the server").click();
		await expect(app.getText("Nothing is missing")).toBeVisible();
		expect(stack.getService<FakeBazarr>("bazarr").movies[0]?.presentCodes).toEqual([
			"en",
			"fr",
			"es",
			"de",
		]);
	});

	test("gives the reason when a manual search fails", async ({ app, stack }) => {
		stack.setFault("bazarr", {
			type: "status",
			status: 500,
			body: '"The video file is unreadable"',
			headers: { "Content-Type": "application/json" },
			match: "/providers/",
		});
		const { bazarr } = await app.connect("bazarr");
		await app.navigate(`/missing-subtitles/${bazarr}`);
		await app.getButton(/Night Signal S01E01/).click();
		await app.getButton("Manual search").click();
		await expect(app.sheet).toContainText("The video file is unreadable");
	});
});
