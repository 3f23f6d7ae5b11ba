import { HOUR_MS } from "~/models/duration";
import type { FakeSonarr } from "../../dev/fake-servers/sonarr/server";
import {
	addMissingEpisode,
	failDownload,
	rejectEveryRelease,
} from "../../dev/testing/fake-backlog";
import { getLibrary } from "../../dev/testing/fake-library";
import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { getBacklogRow } from "../support/wanted";

test("wanted", async ({ app, page, stack }) => {
	failDownload(stack, addMissingEpisode(stack));
	const movies = getLibrary(stack, "radarr");
	for (const item of movies.getByName("The Last Orchard").items)
		Object.assign(item, { hasFile: false, lastSearchAt: Date.now() - 2 * HOUR_MS });
	for (const name of ["Neon Mile", "Low Tide"])
		for (const item of movies.getByName(name).items) item.quality = "WEBRip-720p";
	await app.connect("sonarr", "radarr", "radarr4k", "lidarr");
	await app.navigate("/wanted");
	await expect(getBacklogRow(page, "Kindred Lantern")).toContainText("The last download failed");
	await captureScreen(page, "wanted");

	await app.getButton("Search all").click();
	await captureScreen(page, "wanted-search-all");
	await page.keyboard.press("Escape");
	await app.getButton("Select items").click();
	await page.getByRole("checkbox", { name: /Kindred Lantern/ }).click();
	await captureScreen(page, "wanted-selection");

	await page.getByRole("tab", { name: /^Upgrades/ }).click();
	await expect(getBacklogRow(page, "Neon Mile")).toBeVisible();
	await captureScreen(page, "wanted-upgrades");

	await page.getByRole("tab", { name: "Blocklist" }).click();
	await expect(page.getByTestId("blocklist-row")).toBeVisible();
	await captureScreen(page, "wanted-blocklist");
	await app.getButton(/from the blocklist$/).click();
	await captureScreen(page, "wanted-blocklist-remove");
});

test("wanted states", async ({ app, page, stack }) => {
	stack.reset({ itemCounts: { lidarr: 0 } });
	await app.connect("tautulli");
	await app.navigate("/wanted");
	await captureScreen(page, "wanted-no-service");

	await app.connect("lidarr");
	await expect(app.getText("Nothing is missing")).toBeVisible();
	await captureScreen(page, "wanted-empty");

	stack.setFault("radarr", { type: "hang", match: "wanted" });
	await app.connect("radarr");
	await captureScreen(page, "wanted-loading");

	stack.setFault("radarr", { type: "status", status: 500, match: "wanted" });
	await app.launch("/wanted");
	await app.connect("sonarr");
	await expect(app.getText("Radarr: Server error")).toBeVisible();
	await captureScreen(page, "wanted-failed-instance");

	await page.context().setOffline(true);
	await captureScreen(page, "wanted-offline");
});

test("the reason card", async ({ app, page, stack }) => {
	const episode = addMissingEpisode(stack);
	episode.lastSearchAt = Date.now() - 2 * HOUR_MS;
	rejectEveryRelease(episode);
	const { sonarr } = await app.connect("sonarr");
	const series = stack.getService<FakeSonarr>("sonarr").library.getByName("Northbound");
	await app.navigate(`/episode/${sonarr}/${series.id}/${episode.id}`);
	await expect(app.getButton("Find out why")).toBeVisible();
	await captureScreen(page, "reason-searched");

	stack.setFault("sonarr", { type: "hang", match: "/release" });
	await app.getButton("Find out why").click();
	await captureScreen(page, "reason-searching");
	await app.getButton("Cancel").click();

	stack.setFault("sonarr", null);
	await app.getButton("Find out why").click();
	await expect(app.getText("Every release was rejected")).toBeVisible();
	await captureScreen(page, "reason-all-rejected");

	episode.releaseRejection = undefined;
	await app.getButton("Check again").click();
	await expect(app.getText("Releases are available")).toBeVisible();
	await captureScreen(page, "reason-available");
});
