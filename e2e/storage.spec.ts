import type { FakeServarrManager } from "../dev/fake-servers/servarr/manager";
import { addImportedTorrent } from "../dev/testing/imported-torrent";
import { expect, test } from "./support/fixtures";
import { getLibrary } from "./support/library";
import {
	confirmCleanup,
	getStorageRows,
	reviewRows,
	STORAGE_FAKES,
	storeDiskSamples,
} from "./support/storage";

test("More opens Storage", async ({ app }) => {
	await app.connect("sonarr");
	await app.navigate("/more");

	await app.getButton("Storage").click();

	await expect(app.getText("Worth a look")).toBeVisible();
});

test("the Dashboard's free space opens Storage", async ({ app, page }) => {
	await app.connect("sonarr");

	await page.getByRole("link", { name: "5.4 TB free" }).click();

	await expect(app.getText("Worth a look")).toBeVisible();
});

test("the low-disk problem opens Storage", async ({ app, stack }) => {
	stack
		.getService<FakeServarrManager>("sonarr")
		.setDisks([{ path: "/data", label: "", freeSpace: 9e9, totalSpace: 8e12 }]);
	await app.connect("sonarr");
	await app.navigate("/problems");

	await app.getButton("Free up space").click();

	await expect(app.getText(/^Almost full$/)).toBeVisible();
});

test("a disk that services report under different paths has one card with its shares", async ({
	app,
	page,
	stack,
}) => {
	const disk = { label: "", freeSpace: 2e12, totalSpace: 8e12 };
	stack.getService<FakeServarrManager>("sonarr").setDisks([{ ...disk, path: "/data" }]);
	stack.getService<FakeServarrManager>("radarr").setDisks([{ ...disk, path: "/data/movies" }]);
	await app.connect("sonarr", "radarr");

	await app.navigate("/storage");

	await expect(page.getByTestId("disk-card")).toHaveText([
		/^2(\.0)?TB free of 8(\.0)?\sTB.*Films.*Series.*Other/,
	]);
});

test("a month of samples says when the disk will be full", async ({ app, page }) => {
	const { sonarr } = await app.connect("sonarr");
	await expect(app.getText("5.4 TB free")).toBeVisible();
	await storeDiskSamples(page, sonarr, {
		freeBytes: 5.4e12,
		totalBytes: 16e12,
		bytesPerDay: 110e9,
	});

	await app.launch("/storage");

	await expect(app.getText("Full in about 7 weeks")).toBeVisible();
});

test("the default stack fills every list", async ({ app }) => {
	await app.connect(...STORAGE_FAKES);

	await app.navigate("/storage");

	for (const name of [
		"No plays recorded",
		"In both HD and 4K",
		"Requested and watched",
		"Seeding goal met",
	])
		await expect(app.getButton(new RegExp(`^${name}.*≤`))).toBeVisible();
});

test("a list without its service says what connecting it adds", async ({ app, page }) => {
	await app.connect("radarr");
	await app.navigate("/storage");

	await app.getButton(/Connect Tautulli to see what nobody plays/).click();

	await expect(page).toHaveURL(/connect\?type=tautulli/);
});

test("an unmatched title is unknown instead of unplayed", async ({ app, page }) => {
	await app.connect("radarr", "tautulli", "seerr");
	await app.navigate("/storage/unplayed");
	const rows = getStorageRows(app, page);
	await expect(rows).toHaveText([/No plays since/, /No plays since/, /No plays since/]);

	await page.getByRole("tab", { name: "Unknown 1" }).click();

	await expect(rows).toHaveText([/Home Movies.*Plays unknown/]);
});

test("a longer period omits the titles that were added during it", async ({ app, page }) => {
	await app.connect("radarr", "tautulli", "seerr");
	await app.navigate("/storage/unplayed");

	await page.getByRole("radio", { name: "2 years" }).click();

	await expect(app.getText("No matched title went unplayed")).toBeVisible();
});

test("without Seerr, titles are looked up in Plex on request", async ({ app, page }) => {
	await app.connect("radarr", "tautulli");
	await app.navigate("/storage/unplayed");

	await app.getButton("Look up 4 titles in Plex").click();

	await expect(getStorageRows(app, page)).toHaveCount(3);
});

test("a plan has no preselected choice", async ({ app, page, stack }) => {
	await addImportedTorrent(stack, "radarr", "Perihelion");
	await app.connect("radarr", "radarr4k", "qbittorrent");
	await app.navigate("/storage/duplicates");

	await reviewRows(app, page, "Perihelion");

	await expect(app.sheet.getByText("Your copy in Radarr 4K stays")).toBeVisible();
	await expect(app.sheet.locator("[aria-checked=false]")).toHaveCount(3);
	await expect(app.getButton("Choose what to delete")).toBeDisabled();
});

test("one confirmation deletes nothing", async ({ app, page, stack }) => {
	await app.connect("radarr", "radarr4k");
	await app.navigate("/storage/duplicates");
	await reviewRows(app, page, "Perihelion");
	await page.getByRole("radio", { name: /^Delete the files/ }).click();

	await app.getButton("Continue").click();
	await expect(app.getButton("Delete files")).toBeVisible();
	await app.getButton("Cancel").click();

	await expect(app.sheet).toBeHidden();
	expect(stack.disk.listFiles("/data/movies/Perihelion")).toHaveLength(1);
});

test("deleting a season shows its outcome and the measured gain", async ({ app, page }) => {
	await app.connect("sonarr");
	await app.navigate("/storage/largest");
	await page.getByRole("tab", { name: "Seasons" }).click();
	await reviewRows(app, page, "Season 1");
	await page.getByRole("radio", { name: /^Delete the files/ }).click();

	await confirmCleanup(app);

	await expect(app.getText(/\d+ files deleted.*Unmonitored/)).toBeVisible();
	await expect(app.getText(/^\+[\d.]+\sGB$/)).toBeVisible();
});

test("deleting a title with its torrent takes it off the list", async ({ app, page, stack }) => {
	const torrent = await addImportedTorrent(stack, "radarr", "Perihelion");
	await app.connect("radarr", "radarr4k", "qbittorrent");
	await app.navigate("/storage/duplicates");
	await reviewRows(app, page, "Perihelion");
	await page.getByRole("radio", { name: /^Delete the titles/ }).click();
	await page.getByRole("checkbox", { name: /^Also remove its torrent/ }).click();

	await confirmCleanup(app);
	await expect(app.getText("Removed from qBittorrent")).toBeVisible();
	await app.getButton("Done").click();

	await expect(getStorageRows(app, page)).toHaveCount(2);
	expect(stack.disk.listFiles(stack.downloads.getContentPath(torrent))).toEqual([]);
	expect(stack.disk.listFiles("/data/movies-4k/Perihelion")).toHaveLength(1);
});

test("a failure stops the rest and says what was done", async ({ app, page, stack }) => {
	await app.connect("radarr", "radarr4k");
	await app.navigate("/storage/duplicates");
	const names = ["Perihelion", "Neon Mile", "Halfway to Saturn"];
	const [, second] = names
		.map((name) => getLibrary(stack, "radarr").getByName(name))
		.sort((left, right) => (right.items[0]?.sizeBytes ?? 0) - (left.items[0]?.sizeBytes ?? 0));
	stack.setFault("radarr", {
		type: "status",
		status: 409,
		match: `DELETE /api/v3/movie/${second?.id}?`,
	});
	await reviewRows(app, page, ...names);
	await page.getByRole("radio", { name: /^Delete the titles/ }).click();

	await confirmCleanup(app);

	await expect(app.getText(/^(Done|Failed|Not started)$/)).toHaveText([
		"Done",
		"Failed",
		"Not started",
		"Done",
	]);
	expect(getLibrary(stack, "radarr").deletions).toHaveLength(1);
});

test("a torrent that has met its goal is removed from its list", async ({ app, page }) => {
	await app.connect("qbittorrent");
	await app.navigate("/storage/seeded");
	await reviewRows(app, page, "Northbound");

	await app.sheet.getByRole("button", { name: "Remove", exact: true }).click();

	await expect(app.getText("Removed from qBittorrent")).toBeVisible();
});

test("with 20,000 titles and 10,000 torrents it opens with a few requests and no library download", async ({
	app,
	stack,
}) => {
	test.slow();
	stack.reset({ itemCounts: { radarr: 20_000, qbittorrent: 10_000 } });
	const names = ["radarr", "qbittorrent", "tautulli", "seerr"] as const;
	await app.connect(...names);
	await app.navigate("/library");
	await expect(app.getText(/20,000/).first()).toBeVisible({ timeout: 60_000 });
	const earlierCounts = names.map((name) => stack.listRequests(name).length);

	await app.navigate("/storage");
	await expect(app.getButton(/^No plays recorded.*≤/)).toBeVisible({ timeout: 60_000 });

	const urls = names
		.flatMap((name, index) => stack.listRequests(name).slice(earlierCounts[index]))
		.map(({ path }) => path);
	const dataUrls = urls.filter((url) => !/mediacover/i.test(url));
	expect(dataUrls.filter((url) => /\/api\/v3\/movie\b/.test(url))).toEqual([]);
	expect(dataUrls.length).toBeLessThan(30);
});
