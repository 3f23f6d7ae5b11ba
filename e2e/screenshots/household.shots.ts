import { getCuratedTitle } from "../../dev/fake-servers/catalog/catalog";
import type { FakeSeerr } from "../../dev/fake-servers/seerr/server";
import type { FakeServarrManager } from "../../dev/fake-servers/servarr/manager";
import type { FakeTautulli } from "../../dev/fake-servers/tautulli/server";
import { COLLECTION } from "../../dev/fake-servers/tmdb/titles";
import { captureAt, captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";

const SERVER_ERROR = { type: "status", status: 500 } as const;

// Without a GPU, a screen with blurred artwork takes several seconds for each capture.
test.slow();

test("request changes", async ({ app, page }) => {
	await app.connect("seerr", "radarr", "sonarr");
	await app.navigate("/requests");
	await app.getButton("More actions for Wolf Hour").click();
	await captureScreen(page, "requests-menu");
	await app.getButton(/^Change before approving/).click();
	await expect(app.getText("Root folder")).toBeVisible();
	await captureScreen(page, "requests-edit-sheet");
	await page.keyboard.press("Escape");

	await page.getByRole("tab", { name: "Approved" }).click();
	await expect(app.getText(/Downloading/).first()).toBeVisible();
	await captureScreen(page, "requests-progress");
	await app.getButton("More actions for Ocean of Glass").click();
	await app.getButton("Delete request").click();
	await expect(app.getText("The download isn't stopped")).toBeVisible();
	await captureScreen(page, "requests-delete-sheet");
	await page.keyboard.press("Escape");

	await page.getByRole("link", { name: /Dust Choir/ }).click();
	await expect(app.getButton("Open in library")).toBeVisible();
	await captureScreen(page, "requests-detail-missing");
});

test("request filter and failures", async ({ app, page, stack }) => {
	const { seerr } = await app.connect("seerr");
	await app.navigate("/requests");
	await app.getButton("Requested by: Everyone").click();
	await captureScreen(page, "requests-requester-sheet");
	await page.getByRole("radio", { name: "Admin" }).click();
	await expect(app.getText("Admin has no pending requests")).toBeVisible();
	await captureScreen(page, "requests-requester-empty");

	stack.setFault("seerr", { ...SERVER_ERROR, match: "/movie/" });
	await app.navigate(`/requests/${seerr}/10`);
	await expect(app.getButton("Retry")).toBeVisible();
	await captureScreen(page, "requests-detail-title-failed");
});

test("issues", async ({ app, page }) => {
	await app.connect("seerr", "radarr", "sonarr");
	await app.navigate("/problems");
	await app.getButton("Review issues").scrollIntoViewIfNeeded();
	await captureScreen(page, "issues-problem");
	await app.navigate("/issues");
	await expect(app.getText("Quiet Harbor")).toBeVisible();
	await captureScreen(page, "issues");
	await page.getByRole("link", { name: /Quiet Harbor/ }).click();
	await expect(app.getButton("Replace the file")).toBeVisible();
	await captureScreen(page, "issues-detail");
	await app.getButton("Mark as resolved").click();
	await expect(app.getText("Issue resolved")).toBeVisible();
	await page.context().setOffline(true);
	await captureScreen(page, "issues-detail-resolved-offline");
});

test("issues states", async ({ app, page, stack }) => {
	await app.connect("seerr");
	stack.setFault("seerr", { type: "hang", match: "sort=added" });
	await app.navigate("/issues");
	await captureScreen(page, "issues-loading");

	stack.setFault("seerr", SERVER_ERROR);
	await app.launch("/issues");
	await expect(app.getButton("Edit connection")).toBeVisible();
	await captureScreen(page, "issues-failed");

	stack.setFault("seerr", null);
	stack.getService<FakeSeerr>("seerr").issues.length = 0;
	await app.getButton("Retry").click();
	await expect(app.getText("No open issues")).toBeVisible();
	await captureScreen(page, "issues-empty");
});

test("discover genres and collections", async ({ app, page }) => {
	await app.connect("sonarr", "radarr", "seerr");
	await app.navigate("/discover");
	await captureAt(page, "Films by genre", "discover-genres");
	await captureAt(page, "Upcoming films", "discover-upcoming");
	await page.getByRole("link", { name: "Adventure films" }).click();
	await captureScreen(page, "discover-genre");

	await app.navigate(`/discover/collection/${COLLECTION.id}`);
	await expect(app.getButton("Add the missing films")).toBeVisible();
	await captureScreen(page, "discover-collection");
	await app.getButton("Add the missing films").click();
	await captureScreen(page, "discover-collection-sheet");
	await page.keyboard.press("Escape");

	await app.navigate(`/discover/movie/${getCuratedTitle("movie", "Marigold").tmdbId}`);
	await app.getButton("Request in 4K").click();
	await captureScreen(page, "discover-request-4k-sheet");
});

test("discover people", async ({ app, page, stack }) => {
	await app.connect("sonarr", "radarr", "seerr");
	await app.navigate("/discover/people");
	await expect(app.getText("Ada Falk")).toBeVisible();
	await captureScreen(page, "discover-people");
	await page.getByRole("searchbox").fill("zzz");
	await expect(app.getText("Nobody found")).toBeVisible();
	await captureScreen(page, "discover-people-empty");

	await app.navigate("/discover/person/1");
	await expect(app.getText(/in your library/)).toBeVisible();
	await captureScreen(page, "discover-person");
	stack.setFault("tmdb", { type: "hang" });
	await app.navigate("/discover/person/2");
	await captureScreen(page, "discover-person-loading");
});

test("discover with a rejected token", async ({ app, page, stack }) => {
	await app.connect("radarr");
	await app.navigate("/discover");
	await expect(app.getText("No. 1 this week")).toBeVisible();
	stack.setFault("tmdb", { type: "status", status: 401 });
	await app.getButton("Refresh").click();
	await expect(app.getButton("Enter TMDB token")).toBeVisible();
	await captureScreen(page, "discover-token-rejected");
});

test("streams", async ({ app, page, stack }) => {
	stack.getService<FakeTautulli>("tautulli").settings.hasPlexPass = false;
	await app.connect("tautulli");
	await app.navigate("/stats");
	for (const count of [7, 90]) {
		await page.getByRole("tab", { name: `${count} days` }).click();
		await expect(page.locator("canvas")).toBeVisible();
		await captureAt(page, `Last ${count} days`, `stats-${count}-days`);
	}
	stack.setFault("tautulli", { ...SERVER_ERROR, match: "get_home_stats" });
	await app.getButton("Refresh").click();
	await app.getText("The rankings couldn't be loaded").scrollIntoViewIfNeeded();
	await captureScreen(page, "stats-rankings-failed");

	await app.getButton(/^Halfway to Saturn/).click();
	await captureScreen(page, "stats-stream-direct-sheet");
	await page.keyboard.press("Escape");
	await app.getButton(/^Northbound/).click();
	await captureScreen(page, "stats-stream-sheet");
	await app.getButton("Stop this stream").click();
	await app.getButton("Stop stream").click();
	await expect(app.getText("Stopping needs Plex Pass")).toBeVisible();
	await captureScreen(page, "stats-stop-sheet");
});

test("indexer search", async ({ app, page, stack }) => {
	await app.connect("prowlarr");
	await app.navigate("/indexer-search");
	await captureScreen(page, "indexer-search");
	const field = page.getByRole("searchbox");
	await field.fill("ocean");
	await field.press("Enter");
	await expect(app.getText("8 releases")).toBeVisible();
	await captureScreen(page, "indexer-search-results");
	await field.fill("zzz");
	await field.press("Enter");
	await expect(app.getText("No releases found")).toBeVisible();
	await captureScreen(page, "indexer-search-empty");
	stack.setFault("prowlarr", { type: "hang", match: "/search" });
	await app.getButton("Search").click();
	await captureScreen(page, "indexer-search-running");
});

test("upkeep", async ({ app, page, stack }) => {
	const { commands, upkeep } = stack.getService<FakeServarrManager>("radarr");
	commands.push(
		{ id: 1, body: { name: "RefreshMovie" }, message: "Scanning Low Tide", status: "started" },
		{ id: 2, body: { name: "RssSync" }, message: "", status: "queued" },
	);
	upkeep.latestVersion = "7.3.0.11240";
	const { radarr } = await app.connect("radarr");
	await app.navigate(`/instance/${radarr}`);
	await captureAt(page, "Running now", "upkeep-commands");
	await captureAt(page, "Upkeep", "upkeep");
	await app.getButton(/^Update available/).click();
	await captureScreen(page, "upkeep-update-sheet");
	await page.keyboard.press("Escape");

	await app.navigate(`/tasks/${radarr}`);
	await expect(app.getText("Housekeeping")).toBeVisible();
	await captureScreen(page, "upkeep-tasks");
	await app.getButton("Run Clean Up Recycle Bin now").click();
	await captureScreen(page, "upkeep-task-sheet");
	await page.keyboard.press("Escape");

	await app.navigate(`/log/${radarr}`);
	await expect(app.getText(/Driftwood server/)).toBeVisible();
	await captureScreen(page, "upkeep-log");
	upkeep.log = [];
	await app.getButton("Refresh").click();
	await expect(app.getText("No warnings or errors")).toBeVisible();
	await captureScreen(page, "upkeep-log-empty");
});

for (const [screen, match] of [
	["tasks", "/system/task"],
	["log", "/log"],
] as const) {
	test(`upkeep ${screen} states`, async ({ app, page, stack }) => {
		const { radarr } = await app.connect("radarr");
		stack.setFault("radarr", { type: "hang", match });
		await app.navigate(`/${screen}/${radarr}`);
		await captureScreen(page, `upkeep-${screen}-loading`);

		stack.setFault("radarr", SERVER_ERROR);
		await app.launch(`/${screen}/${radarr}`);
		await expect(app.getButton("Edit connection")).toBeVisible();
		await captureScreen(page, `upkeep-${screen}-failed`);
	});
}
