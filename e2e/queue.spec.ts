import type { Route } from "@playwright/test";
import type { FakeRadarr } from "../dev/fake-servers/radarr/server";
import type { FakeSonarr } from "../dev/fake-servers/sonarr/server";
import type { FakeStack } from "../dev/fake-servers/stack";
import { listRemovals } from "../dev/testing/fake-downloads";
import { SCREEN_MARGIN } from "../src/theme/tokens";
import { expect, test, WITH_ANIMATIONS } from "./support/fixtures";
import { dragRow, getQueueRow, openRowMenu, swipeRow } from "./support/queue-driver";

test.use(WITH_ANIMATIONS);

function getDownloadState(stack: FakeStack, name: string): string | undefined {
	return stack.downloads.list().find((download) => download.name.startsWith(name))?.state;
}

test.describe("with Sonarr and qBittorrent", () => {
	test.beforeEach(async ({ app, page }) => {
		await app.connect("sonarr", "qbittorrent");
		await app.navigate("/queue");
		await expect(getQueueRow(page, "debian")).toBeVisible();
	});

	test("shows a joined download as one row", async ({ page }) => {
		await expect(getQueueRow(page, "Signal")).toHaveText([
			/Night Signal\s· S02E07\d+%Sonarr\s· qBittorrentDownloading\s· [\d.]+\sMB\/s\d+\smin/,
		]);
	});

	test("shows a pack as one row", async ({ page }) => {
		await expect(getQueueRow(page, "Northbound")).toHaveText([/Season 1\d+%10 episodes\s· Sonarr/]);
	});

	test("pauses and resumes by swipe", async ({ app, page, stack }) => {
		await swipeRow(page, "Night Signal");
		await app.getButton("Pause").click();
		await expect(getQueueRow(page, "Night Signal")).toContainText("Paused—");
		await expect.poll(() => getDownloadState(stack, "Night.Signal")).toBe("paused");

		await swipeRow(page, "Night Signal");
		await app.getButton("Resume").click();
		await expect.poll(() => getDownloadState(stack, "Night.Signal")).toBe("downloading");
	});

	test("removes by swipe", async ({ app, page, stack }) => {
		await swipeRow(page, "Night Signal");
		await app.getButton("Remove").click();
		await expect(app.sheet).toContainText("The downloaded files stay on disk.");
		await app.sheet.getByRole("button", { name: "Remove" }).click();
		await expect(getQueueRow(page, "Signal")).toHaveCount(0);
		await expect.poll(() => listRemovals(stack)).toEqual([["Night", false]]);
	});
});

test("a swipe that starts on a row's menu button does not open the menu", async ({ app, page }) => {
	await app.connect("deluge");
	await app.navigate("/queue");
	await page.getByRole("button", { name: /^Actions for openSUSE/ }).hover();
	await page.mouse.down();
	const box = await getQueueRow(page, "openSUSE").boundingBox();
	await page.mouse.move(215, (box?.y ?? 0) + 40, { steps: 8 });
	await page.mouse.up();

	await expect(
		getQueueRow(page, "openSUSE").getByRole("button", { name: "Remove" }),
	).toBeInViewport({ ratio: 0.95 });
	await expect(app.sheet).toHaveCount(0);
});

test("a sheet stays on the bottom edge when the browser scrolls towards its content", async ({
	app,
	page,
}) => {
	await app.connect("deluge");
	await app.navigate("/queue");
	await openRowMenu(page, "openSUSE");
	await expect(app.getButton("Remove")).toBeInViewport({ ratio: 1 });

	await app.sheet.evaluate((sheet) => sheet.scrollIntoView({ block: "start" }));

	const readGap = () =>
		app.sheet.evaluate((sheet) => innerHeight - sheet.getBoundingClientRect().bottom);
	await expect.poll(readGap).toBeCloseTo(SCREEN_MARGIN, 0);
});

test("a recycled row does not inherit an open swipe", async ({ app, page, stack }) => {
	stack.reset({ itemCounts: { sabnzbd: 100 } });
	await app.connect("sabnzbd");
	await app.navigate("/queue?view=done");
	await swipeRow(
		page,
		(await page
			.getByText(/^archive-volume/)
			.first()
			.textContent()) ?? "",
	);
	await page.mouse.wheel(0, 6000);
	await expect(app.getButton("Remove")).toHaveCount(0);
	const offsets = await page
		.getByText(/^archive-volume/)
		.evaluateAll((titles) => titles.map((title) => title.getBoundingClientRect().x));
	expect(new Set(offsets).size).toBe(1);
});

test("a row that is recycled during a swipe ignores the rest of it", async ({ app, page }) => {
	const heldRoutes: Route[] = [];
	await page.route(/maindata/, (route) => heldRoutes.push(route));
	await app.connect("sonarr", "qbittorrent");
	await app.navigate("/queue");
	await dragRow(page, "Night Signal");
	await expect(app.getButton("Remove")).toBeVisible();

	await page.route(/maindata/, (route) => route.continue());
	for (const route of heldRoutes) await route.continue();
	await expect(getQueueRow(page, "debian")).toBeVisible();
	await page.mouse.move(60, 260);
	await page.mouse.up();

	const offsets = await page
		.getByRole("button", { name: /^Actions for/ })
		.evaluateAll((buttons) => buttons.map((button) => button.getBoundingClientRect().x));
	expect(new Set(offsets).size).toBe(1);
	await expect(app.sheet).toHaveCount(0);
});

test("Resume all after a relaunch resumes only what Pause all paused", async ({
	app,
	page,
	stack,
}) => {
	await app.connect("transmission", "sabnzbd");
	await app.navigate("/queue");
	await expect(app.getText(/^2 running/)).toBeVisible();
	await app.getButton("Pause all").click();
	await expect.poll(() => getDownloadState(stack, "Fedora")).toBe("paused");
	await expect.poll(() => [...stack.downloads.pausedClients]).toEqual(["sabnzbd"]);

	await app.launch("/queue");
	await expect(getQueueRow(page, "Fedora")).toContainText("Paused");
	await app.getButton("Resume all").click();
	await expect.poll(() => getDownloadState(stack, "Fedora")).toBe("downloading");
	await expect.poll(() => stack.downloads.pausedClients.size).toBe(0);
	expect(getDownloadState(stack, "FreeBSD")).toBe("paused");
});

test("blocklists a stalled download and shows its replacement", async ({ app, page, stack }) => {
	await app.connect("radarr", "qbittorrent");
	await app.navigate("/queue");
	await expect(getQueueRow(page, "debian")).toBeAttached();
	await getQueueRow(page, "Whiteout").click();
	await expect(app.sheet).toContainText("Nobody is sending this torrent to qBittorrent");
	await app.getButton("Blocklist and search again").click();
	await expect(page.getByRole("checkbox", { name: "Search for a replacement" })).toBeChecked();
	await app.sheet.getByRole("button", { name: "Remove" }).click();
	await expect(getQueueRow(page, "Whiteout")).toHaveText([/Whiteout0%Radarr/]);
	expect(stack.getService<FakeRadarr>("radarr").activity.blocklist.size).toBe(1);
});

test("imports a blocked download with a corrected match", async ({ app, page, stack }) => {
	const sonarr = stack.getService<FakeSonarr>("sonarr");
	sonarr.addDownload({ title: "Overpass", state: "completed", progress: 1, isImportBlocked: true });
	await app.connect("sonarr", "qbittorrent");
	await app.navigate("/queue?view=problems");
	// The client's own problems move the row when they arrive.
	await expect(getQueueRow(page, "Paper.Moons")).toBeVisible();
	await getQueueRow(page, "Overpass · S01E01").click();
	await app.getButton("Review and import").click();
	await expect(app.getButton("Import 1 file")).toBeEnabled();

	await app.getText("Not matched").click();
	await app.sheet.getByText("Overpass").click();
	await app.sheet.getByText("Season 1").click();
	await app.sheet.getByRole("radio", { name: /^2\./ }).click();
	await expect(app.getText("Overpass · S01E02")).toBeVisible();
	await app.getButton("Import 2 files").click();
	await app.getButton("Import them").click();

	await expect(app.getText("Imported 2 files")).toBeVisible();
	await expect(getQueueRow(page, "Overpass")).toHaveCount(0);
	const episodes = sonarr.library.getByName("Overpass").items.slice(0, 3);
	expect(episodes.map(({ hasFile }) => hasFile)).toEqual([true, true, false]);
});

test("a failed instance affects only its own rows", async ({ app, page, stack }) => {
	await app.connect("transmission", "deluge");
	await app.navigate("/queue");
	await expect(app.getText(/^2 running/)).toBeVisible();
	stack.setFault("deluge", { type: "status", status: 500 });
	await app.getButton("Refresh").click();
	await expect(page.getByRole("alert")).toContainText("Deluge");
	await expect(getQueueRow(page, "openSUSE")).toContainText("Cached");
	await expect(getQueueRow(page, "Fedora")).not.toContainText("Cached");
	await openRowMenu(page, "openSUSE");
	await expect(app.getButton("Pause")).toBeDisabled();
});
