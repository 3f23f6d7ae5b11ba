import { MINUTE_MS } from "~/models/duration";
import type { FakeSabnzbd } from "../../dev/fake-servers/sabnzbd/server";
import { getFakeDownload } from "../../dev/testing/fake-downloads";
import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { getSeedingRow, openProblemSheet, openRowMenu, openView } from "../support/queue-driver";

test("seeding view", async ({ app, page }) => {
	const { qbittorrent } = await app.connect("qbittorrent");
	await app.navigate(`/client/${qbittorrent}`);
	await openView(page, "Seeding");
	await expect(getSeedingRow(page, "Meridian")).toBeVisible();
	await captureScreen(page, "seeding");

	await app.getButton("qBittorrent options").click();
	await captureScreen(page, "client-menu");
	await app.sheet.getByRole("button", { name: "Tracker rules" }).click();
	await captureScreen(page, "seeding-rules");
	await app.sheet.getByRole("button", { name: /^driftwood/ }).click();
	await app.sheet.getByRole("textbox", { name: "Ratio" }).fill("1");
	await captureScreen(page, "seeding-rule");
	await page.keyboard.press("Escape");

	await app.getButton("Select downloads").click();
	await app.getButton("Select all").click();
	await captureScreen(page, "seeding-selection");
	await app.getButton("More").click();
	await captureScreen(page, "seeding-bulk-menu");
	await app.getButton("Tags").click();
	await captureScreen(page, "seeding-tags");
	await page.keyboard.press("Escape");
	await app.getButton("Remove").click();
	await expect(app.sheet).toContainText("may owe seeding stay");
	await captureScreen(page, "seeding-remove-bulk");
});

test("deleting data that another torrent may link to", async ({ app, page, stack }) => {
	const torrent = getFakeDownload(stack, "archlinux");
	stack.downloads.addCrossSeed(torrent, { directory: "/data/links" });
	const { qbittorrent } = await app.connect("qbittorrent");
	await app.navigate(`/download/${qbittorrent}/${torrent.id}`);
	await app.getButton("Remove").click();
	await page.getByRole("checkbox", { name: "Also delete the data" }).click();
	await expect(app.sheet).toContainText("may link to these files");
	await captureScreen(page, "seeding-remove-links");
});

test("seeding torrent", async ({ app, page, stack }) => {
	const { qbittorrent } = await app.connect("qbittorrent");
	await app.navigate(`/download/${qbittorrent}/${getFakeDownload(stack, "Perihelion").id}`);
	await expect(app.getButton(/^Location/)).toBeAttached();
	await captureScreen(page, "seeding-detail");
	await app.getButton("Remove").click();
	await page.getByRole("checkbox", { name: "Also delete the data" }).click();
	await captureScreen(page, "seeding-remove-cross-seeds");
	await app.getButton("Cancel").click();

	await app.getButton(/^Stop seeding at/).click();
	await page.getByRole("tab", { name: "Custom" }).click();
	await app.sheet.getByRole("textbox", { name: "Ratio" }).fill("2");
	await captureScreen(page, "download-share-limit");
	await app.getButton("Cancel").click();
	await app.getButton(/^Location/).click();
	await app.sheet.getByRole("textbox").fill("/data/archive");
	await captureScreen(page, "download-location");
	await app.getButton("Cancel").click();
	await app.getButton(/^Speed limits/).click();
	await captureScreen(page, "download-speed-limits");
	await page.keyboard.press("Escape");
	await page.getByRole("tab", { name: "Peers" }).click();
	await app.getText(/^Peers' addresses/).scrollIntoViewIfNeeded();
	await captureScreen(page, "download-peers");
});

test("seeding on Queue", async ({ app, page, stack }) => {
	const magnet = {
		name: "silent-magnet",
		sizeBytes: 0,
		hasMetadata: false,
		addedAt: Date.now() - 45 * MINUTE_MS,
	};
	stack.downloads.add({ client: "qbittorrent", ...magnet });
	stack.downloads.add({
		client: "sabnzbd",
		name: "locked-archive",
		sizeBytes: 9e9,
		state: "paused",
		problem: "encrypted",
	});
	await app.connect("qbittorrent", "transmission", "deluge", "sabnzbd");
	await app.navigate("/queue?view=seeding");
	await expect(getSeedingRow(page, "Meridian")).toBeVisible();
	await captureScreen(page, "queue-seeding");
	await openView(page, "Problems");
	await captureScreen(page, "queue-problems");
	await openProblemSheet(page, "locked-archive");
	await captureScreen(page, "queue-problem-encrypted");
	await page.keyboard.press("Escape");
	await app.getButton("Add a download").click();
	await captureScreen(page, "queue-add");
	await page.keyboard.press("Escape");
	await app.navigate("/problems");
	await captureScreen(page, "problems-seeding");
});

test("seeding without torrents", async ({ app, page, stack }) => {
	stack.reset({ itemCounts: { deluge: 0 } });
	await app.connect("deluge");
	await app.navigate("/queue?view=seeding");
	await expect(app.getText("Nothing is seeding")).toBeVisible();
	await captureScreen(page, "seeding-empty");
});

test("Usenet chores", async ({ app, page, stack }) => {
	stack
		.getService<FakeSabnzbd>("sabnzbd")
		.warnings.push({ type: "WARNING", text: "Server news.example uses an untrusted certificate" });
	stack.downloads.add({
		client: "sabnzbd",
		name: "debian-13.2.0-amd64-DVD-2",
		sizeBytes: 4e9,
		downloadedBytes: 4e9,
		postProcessingStage: "repairing",
	});
	const { sabnzbd } = await app.connect("sabnzbd");
	await app.navigate(`/client/${sabnzbd}`);
	await openRowMenu(page, "Rocky");
	await captureScreen(page, "client-usenet-menu");
	await page.keyboard.press("Escape");
	await app.getButton("SABnzbd options").click();
	await app.getButton("Pause for a while").click();
	await captureScreen(page, "client-timed-pause");
	await app.getButton("30 min").click();
	await expect(app.getText(/^SABnzbd is paused until/)).toBeVisible();
	await captureScreen(page, "client-paused");
});
