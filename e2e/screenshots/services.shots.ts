import type { FakeBazarr } from "../../dev/fake-servers/bazarr/server";
import { getCuratedTitle } from "../../dev/fake-servers/catalog/catalog";
import type { FakeTautulli } from "../../dev/fake-servers/tautulli/server";
import { captureAt, captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";

const LONG_MOVIE = "A Brief and Largely Accurate Account of the Great Marmalade Robbery of 1926";
const SERVER_ERROR = { type: "status", status: 500 } as const;

// Without a GPU, a screen with blurred artwork takes several seconds for each capture.
test.slow();

test("discover", async ({ app, page }) => {
	await app.connect("sonarr", "radarr", "seerr");
	await app.navigate("/discover");
	await expect(app.getText("In library").first()).toBeVisible();
	await captureScreen(page, "discover");
	await captureAt(page, "Popular series", "discover-footer");

	await app.navigate("/discover/list/popular-movies");
	await captureScreen(page, "discover-grid");

	await app.navigate(`/discover/movie/${getCuratedTitle("movie", LONG_MOVIE).tmdbId}`);
	await expect(app.getButton("Open in library")).toBeVisible();
	await captureScreen(page, "discover-detail-in-library");

	await app.navigate(`/discover/series/${getCuratedTitle("series", "The Salt Road").tmdbId}`);
	await expect(app.getButton("Add to library")).toBeVisible();
	await captureScreen(page, "discover-detail");
	await app.getButton("Request").click();
	await captureScreen(page, "discover-request-sheet");
});

test("discover detail states", async ({ app, page, stack }) => {
	await app.connect("radarr");
	await app.navigate(`/discover/movie/${getCuratedTitle("movie", "Home Movies").tmdbId}`);
	await expect(app.getButton("Open in library")).toBeVisible();
	await captureScreen(page, "discover-detail-no-poster");

	stack.setFault("tmdb", { type: "hang" });
	await app.navigate(`/discover/movie/${getCuratedTitle("movie", "Marigold").tmdbId}`);
	await captureScreen(page, "discover-detail-loading");
});

test("discover offline", async ({ app, page }) => {
	await app.connect("radarr");
	await page.context().setOffline(true);
	await app.navigate("/discover");
	await expect(app.getText("Discovery unavailable")).toBeVisible();
	await captureScreen(page, "discover-offline");
});

test("discover states", async ({ app, page, stack }) => {
	await app.connect("qbittorrent");
	await app.navigate("/discover");
	await captureScreen(page, "discover-connect");

	stack.setFault("tmdb", { type: "hang" });
	await app.connect("radarr");
	await captureScreen(page, "discover-loading");

	stack.setFault("tmdb", { type: "status", status: 401 });
	await app.launch("/discover");
	await expect(app.getText("Discovery unavailable")).toBeVisible();
	await captureScreen(page, "discover-unavailable");
	await app.getButton("Enter TMDB token").click();
	await captureScreen(page, "discover-token-sheet");
});

test("requests", async ({ app, page }) => {
	await app.connect("seerr");
	await app.navigate("/requests");
	await expect(app.getText("Marigold")).toBeVisible();
	await captureScreen(page, "requests");
	await app.getButton("Decline Marigold").click();
	await captureScreen(page, "requests-decline-sheet");
	await page.keyboard.press("Escape");
	await page.getByRole("link", { name: /Wolf Hour/ }).click();
	await expect(app.getText("Cast")).toBeVisible();
	await captureScreen(page, "requests-detail");
	// On a tablet, the list beside the detail has these buttons too.
	await app.getButton("Approve Wolf Hour").last().click();
	await expect(app.getText("On its way")).toBeVisible();
	await captureScreen(page, "requests-detail-approved");
	await app.getButton("Back").last().click();
	await page.getByRole("tab", { name: "Approved" }).click();
	await captureScreen(page, "requests-approved");
	await page.getByRole("tab", { name: "All" }).click();
	await captureScreen(page, "requests-all");
	await page.getByRole("tab", { name: "Failed" }).click();
	await app.getButton("Retry Timberline").click();
	await expect(app.getText("No failed requests")).toBeVisible();
	await captureScreen(page, "requests-empty");
	await page.getByRole("tab", { name: "Pending" }).click();
	await page.context().setOffline(true);
	await captureScreen(page, "requests-offline");
});

test("stats", async ({ app, page, stack }) => {
	await app.connect("tautulli");
	await app.navigate("/stats");
	await expect(page.locator("canvas")).toBeVisible();
	await captureScreen(page, "stats");
	await page.getByTestId("play-chart-plot").click();
	await captureAt(page, "Last 30 days", "stats-chart");
	await captureAt(page, "Top films", "stats-history");
	await page.context().setOffline(true);
	await app.getText("You're offline").scrollIntoViewIfNeeded();
	await captureScreen(page, "stats-offline");
	await page.context().setOffline(false);

	stack.getService<FakeTautulli>("tautulli").settings.isPlexReachable = false;
	await app.launch("/stats");
	await expect(app.getText("Tautulli can't reach Plex")).toBeVisible();
	await captureScreen(page, "stats-plex-unreachable");
	await app.getButton("View as list").click();
	await captureScreen(page, "stats-list-sheet");
});

test("indexers", async ({ app, page, stack }) => {
	await app.connect("prowlarr");
	await app.navigate("/indexers");
	await expect(app.getText("Driftwood")).toBeVisible();
	await captureScreen(page, "indexers");
	await app.getButton("Test all").click();
	await expect(app.getText("4 passed, 1 failed")).toBeVisible();
	await captureScreen(page, "indexers-tested");
	await page.context().setOffline(true);
	await captureScreen(page, "indexers-offline");
	await page.context().setOffline(false);

	stack.setFault("prowlarr", { type: "hang", match: "Driftwood" });
	await app.getButton("Test all").click();
	await captureScreen(page, "indexers-testing");
});

test("subtitles", async ({ app, page }) => {
	const ids = await app.connect("sonarr", "radarr", "radarr4k", "bazarr");
	await app.navigate(
		`/subtitles/${ids.radarr}/${getCuratedTitle("movie", "The Last Orchard").libraryId}`,
	);
	await expect(app.getButton("Search missing")).toBeVisible();
	await captureScreen(page, "subtitles-movie");
	await app.getButton("Manual search").click();
	await captureScreen(page, "subtitles-manual-search");
	await page.keyboard.press("Escape");

	await app.navigate(`/subtitles/${ids.sonarr}/1`);
	await captureScreen(page, "subtitles-series");
	await app.navigate(`/subtitles/${ids.radarr4k}/2`);
	await captureScreen(page, "subtitles-not-served");
	await app.navigate(`/missing-subtitles/${ids.bazarr}`);
	await captureScreen(page, "subtitles-missing");
});

test("missing subtitles states", async ({ app, page, stack }) => {
	const { bazarr } = await app.connect("bazarr");
	stack.setFault("bazarr", { type: "hang", match: "/wanted" });
	await app.navigate(`/missing-subtitles/${bazarr}`);
	await captureScreen(page, "subtitles-missing-loading");

	stack.setFault("bazarr", SERVER_ERROR);
	await app.launch(`/missing-subtitles/${bazarr}`);
	await expect(app.getButton("Edit connection")).toBeVisible();
	await captureScreen(page, "subtitles-missing-failed");

	stack.setFault("bazarr", null);
	stack.getService<FakeBazarr>("bazarr").episodes.length = 0;
	await app.getButton("Retry").click();
	await expect(app.getText("Nothing is missing")).toBeVisible();
	await captureScreen(page, "subtitles-missing-empty");
});

test("stats and indexers without data", async ({ app, page, stack }) => {
	stack.reset({ itemCounts: { tautulli: 0, prowlarr: 0 } });
	stack.getService<FakeTautulli>("tautulli").plays.length = 0;
	await app.connect("tautulli", "prowlarr");
	await app.navigate("/stats");
	await expect(app.getText("Nobody is streaming right now.")).toBeVisible();
	await captureScreen(page, "stats-empty");
	await app.navigate("/indexers");
	await expect(app.getText("No indexers yet")).toBeVisible();
	await captureScreen(page, "indexers-empty");
});

test("subtitles states", async ({ app, page, stack }) => {
	const { sonarr } = await app.connect("sonarr", "bazarr");
	const path = `/subtitles/${sonarr}/1`;
	stack.setFault("bazarr", { type: "hang", match: "/episodes" });
	await app.navigate(path);
	await captureScreen(page, "subtitles-loading");

	stack.setFault("bazarr", SERVER_ERROR);
	await app.launch(path);
	await expect(app.getButton("Edit connection")).toBeVisible();
	await captureScreen(page, "subtitles-failed");

	stack.setFault("bazarr", { type: "hang", match: "PATCH" });
	await app.launch(path);
	await app.getButton("Search missing").click();
	await captureScreen(page, "subtitles-searching");
	await app.getButton("Cancel search").click();
	await page.context().setOffline(true);
	await captureScreen(page, "subtitles-offline");
});

for (const [screen, fake] of [
	["requests", "seerr"],
	["stats", "tautulli"],
	["indexers", "prowlarr"],
] as const) {
	test(`${screen} states`, async ({ app, page, stack }) => {
		await app.connect("qbittorrent");
		await app.navigate(`/${screen}`);
		await captureScreen(page, `${screen}-connect`);

		stack.setFault(fake, { type: "hang" });
		await app.connect(fake);
		await captureScreen(page, `${screen}-loading`);

		stack.setFault(fake, SERVER_ERROR);
		await app.launch(`/${screen}`);
		await expect(app.getButton("Edit connection")).toBeVisible();
		await captureScreen(page, `${screen}-failed`);
	});
}
