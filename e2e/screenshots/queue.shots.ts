import type { FakeRadarr } from "../../dev/fake-servers/radarr/server";
import type { FakeSonarr } from "../../dev/fake-servers/sonarr/server";
import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import {
	getQueueRow,
	openProblemSheet,
	openRowMenu,
	openView,
	swipeRow,
} from "../support/queue-driver";

const MANAGERS = ["sonarr", "radarr", "radarr4k", "lidarr", "listenarr"] as const;

test("queue and its row actions", async ({ app, page }) => {
	await app.connect(...MANAGERS, "qbittorrent", "sabnzbd", "transmission", "nzbget");
	await app.navigate("/queue");
	await expect(getQueueRow(page, "Ocean of Glass")).toContainText("Downloading");

	await openProblemSheet(page, "Salt & Ember");
	await captureScreen(page, "queue-problem");
	await page.keyboard.press("Escape");

	await openRowMenu(page, "Ocean of Glass");
	await captureScreen(page, "queue-menu");
	await app.getButton("Remove").click();
	await expect(app.sheet).toContainText("What will happen");
	await captureScreen(page, "queue-remove");
	await page.getByRole("checkbox", { name: "Blocklist this release" }).click();
	await captureScreen(page, "queue-remove-blocklist");
	await page.getByRole("checkbox", { name: "Also delete the data" }).click();
	await app.getButton("Remove and delete files").click();
	await captureScreen(page, "queue-remove-confirm");
	await app.getButton("Cancel").click();
	await captureScreen(page, "queue");

	await swipeRow(page, "Whiteout");
	await captureScreen(page, "queue-swipe");

	await openRowMenu(page, "Ocean of Glass");
	await app.getButton("Select").click();
	await captureScreen(page, "queue-selection");
	await app.getButton("Stop selecting").click();

	await openView(page, "Done");
	await app.getButton("Filter by name").click();
	await captureScreen(page, "queue-done");
	await page.getByRole("searchbox").fill("no such download");
	await captureScreen(page, "queue-no-match");

	await app.getButton("Clear filters").click();
	await openView(page, "Active");
	await getQueueRow(page, "Night Signal").click();
	await expect(app.getButton(/^Release name/)).toBeAttached();
	await captureScreen(page, "queue-detail");
});

test("queue states", async ({ app, page, stack }) => {
	await app.connect("prowlarr");
	await app.navigate("/queue");
	await captureScreen(page, "queue-connect");

	stack.reset({ itemCounts: { transmission: 0 } });
	await app.connect("transmission");
	await expect(app.getText("Idle")).toBeVisible();
	await captureScreen(page, "queue-empty");

	await app.connect("radarr", "sabnzbd", "qbittorrent");
	await expect(getQueueRow(page, "Ocean of Glass")).toContainText("Downloading");
	await expect(page.getByRole("tab", { name: "Done 1" })).toBeVisible();
	stack.setFault("sabnzbd", { type: "status", status: 500 });
	await app.getButton("Refresh").click();
	await expect(page.getByRole("alert")).toBeVisible();
	await captureScreen(page, "queue-failed-instance");

	await page.context().setOffline(true);
	await expect(app.getText("You're offline")).toBeVisible();
	await captureScreen(page, "queue-offline");
});

test("removing a started NZBGet job", async ({ app, page }) => {
	await app.connect("nzbget");
	await app.navigate("/queue");
	await openRowMenu(page, "AlmaLinux");
	await app.sheet.getByRole("button", { name: "Remove" }).click();
	await expect(app.sheet).toContainText("An unfinished file may be deleted");
	await captureScreen(page, "queue-remove-unfinished");
	await app.sheet.getByRole("button", { name: "Remove" }).click();
	await expect(app.sheet).toContainText("Give up the unfinished file?");
	await captureScreen(page, "queue-remove-unfinished-confirm");
});

test("queue with long names and a paused stack", async ({ app, page, stack }) => {
	const radarr = stack.getService<FakeRadarr>("radarr");
	const longTitle = radarr.library.titles.find(({ catalog }) =>
		catalog.title.startsWith("A Brief"),
	);
	radarr.addDownload({
		title: longTitle?.catalog.title ?? "",
		client: "nzbget",
		state: "failed",
		progress: 0.7,
		completedAt: Date.now(),
	});
	await app.connect("radarr", "nzbget", "qbittorrent", "sabnzbd");
	await app.navigate("/queue");
	await expect(app.getText(/^7 running/)).toBeVisible();
	await app.getButton("Pause all").click();
	await expect(app.getButton("Resume all")).toBeVisible();
	await captureScreen(page, "queue-paused");
	await openProblemSheet(page, "A Brief");
	await captureScreen(page, "queue-problem-failed");
});

test("queue and activity while loading", async ({ app, page, stack }) => {
	stack.setFault("radarr", { type: "hang", match: "page=" });
	await app.connect("radarr");
	await app.navigate("/queue");
	await captureScreen(page, "queue-loading");
	await app.navigate("/activity");
	await captureScreen(page, "activity-loading");
});

test("manual import", async ({ app, page, stack }) => {
	stack.getService<FakeSonarr>("sonarr").addDownload({
		title: "Overpass",
		partCount: 3,
		state: "completed",
		progress: 1,
		isImportBlocked: true,
	});
	await app.connect("sonarr", "qbittorrent", "sabnzbd");
	await app.navigate("/queue");
	await openProblemSheet(page, "Overpass");
	await app.getButton("Review and import").click();
	await expect(app.getText("Not matched")).toBeVisible();
	await captureScreen(page, "manual-import");

	await app.getText("Not matched").click();
	await expect(app.sheet.getByText("Overpass")).toBeVisible();
	await captureScreen(page, "manual-import-title");
	await app.sheet.getByText("Overpass").click();
	await app.sheet.getByText("Season 1").click();
	await expect(app.sheet.getByRole("radio").first()).toBeVisible();
	await captureScreen(page, "manual-import-episodes");
});

test("activity", async ({ app, page }) => {
	await app.connect(...MANAGERS);
	await app.navigate("/activity");
	await expect(app.getText(/^(Today|Yesterday)$/).first()).toBeVisible();
	await captureScreen(page, "activity");
	await page.getByRole("radio", { name: "Failed" }).click();
	await expect(app.getText(/Repair failed/).first()).toBeVisible();
	await captureScreen(page, "activity-failed");
	await page.context().setOffline(true);
	await expect(app.getText("You're offline")).toBeVisible();
	await captureScreen(page, "activity-offline");
});

test("queue and activity without data", async ({ app, page, stack }) => {
	await app.connect("prowlarr");
	await app.navigate("/activity");
	await captureScreen(page, "activity-connect");

	stack.setFault("radarr", { type: "status", status: 500 });
	await app.connect("radarr");
	await expect(app.getButton("Edit connection")).toBeVisible();
	await captureScreen(page, "activity-unavailable");
	await app.navigate("/queue");
	await captureScreen(page, "queue-unavailable");

	await app.navigate("/problems");
	await page.context().setOffline(true);
	await expect(app.getText("You're offline")).toBeVisible();
	await captureScreen(page, "problems-offline");
});
