import type { FakeClientName } from "../../dev/fake-servers/download-store";
import type { FakeStack } from "../../dev/fake-servers/stack";
import type { AppDriver } from "../support/app-driver";
import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";

const LONG_NAME =
	"A.Very.Long.Release.Name.That.Never.Seems.To.End.2026.Collectors.Edition.Remastered.Part.One.x86_64-GROUP";

test("torrent client screen", async ({ app, page }) => {
	const { qbittorrent } = await app.connect("sonarr", "radarr", "qbittorrent");
	await app.navigate(`/client/${qbittorrent}`);
	await expect(app.getText("Night Signal · S02E07")).toBeVisible();
	await captureScreen(page, "client-torrent");

	await app.getButton(/^Speed limit/).click();
	await captureScreen(page, "client-speed-limit");
	await app.sheet.getByRole("radio", { name: "5.0 MB/s", exact: true }).click();

	await app.getButton("Add a download").click();
	await expect(app.sheet.getByRole("radio", { name: "linux" })).toBeVisible();
	await captureScreen(page, "client-add");
	await app.sheet.getByRole("textbox").fill("magnet:?xt=urn:btih:0123");
	await app.getButton("Add to qBittorrent").click();
	await captureScreen(page, "client-add-error");
	const chooser = page.waitForEvent("filechooser");
	await app.getButton("Choose a .torrent file").click();
	const buffer = Buffer.from("d4:infod4:name3:isoee");
	await (await chooser).setFiles({ name: `${LONG_NAME}.torrent`, mimeType: "text/plain", buffer });
	await captureScreen(page, "client-add-file");
});

test("Usenet client screen", async ({ app, page, stack }) => {
	const { nzbget } = await app.connect("nzbget");
	await app.navigate(`/client/${nzbget}`);
	await expect(app.getText("AlmaLinux-10.1-x86_64-dvd")).toBeVisible();
	await captureScreen(page, "client-usenet");
	await app.getButton("NZBGet options").click();
	await app.getButton("History").click();
	await captureScreen(page, "client-history");
	await app.getButton("Back").click();

	stack.setFault("nzbget", { type: "reset" });
	await app.getButton("Refresh").click();
	await expect(app.getButton("Retry")).toBeVisible();
	await captureScreen(page, "client-failed");
	await page.context().setOffline(true);
	await captureScreen(page, "client-offline");
});

test("client screen without rows", async ({ app, page, stack }) => {
	stack.reset({ itemCounts: { nzbget: 0 } });
	stack.setFault("transmission", { type: "hang", match: "torrent-get" });
	stack.setFault("deluge", { type: "status", status: 500 });
	const ids = await app.connect("nzbget", "transmission", "deluge");
	await app.navigate(`/client/${ids.transmission}`);
	await captureScreen(page, "client-loading");
	await app.navigate(`/client/${ids.deluge}`);
	await captureScreen(page, "client-unavailable");
	await app.navigate(`/client/${ids.nzbget}`);
	await captureScreen(page, "client-empty");
	await app.getButton("NZBGet options").click();
	await app.getButton("History").click();
	await captureScreen(page, "client-history-empty");
});

async function openDownload(
	app: AppDriver,
	stack: FakeStack,
	client: FakeClientName,
	namePattern: RegExp,
) {
	const instanceIds = await app.connect("sonarr", "radarr", client);
	const download = stack.downloads.list(client).find(({ name }) => namePattern.test(name));
	await app.navigate(`/download/${instanceIds[client]}/${download?.id}`);
	await expect(app.getButton(/^Release name/)).toBeAttached();
}

for (const [name, client, namePattern] of [
	["download-failed", "qbittorrent", /^A\.Very/],
	["download-seeding", "qbittorrent", /^ubuntu/],
	["download-usenet", "sabnzbd", /^Ocean/],
	["download-history", "sabnzbd", /^alpine/],
] as const) {
	test(name, async ({ app, page, stack }) => {
		const errorMessage = "No space left on device";
		const fields = { name: LONG_NAME, sizeBytes: 9e9, downloadedBytes: 4e9, errorMessage };
		stack.downloads.add({ ...fields, client: "qbittorrent", state: "failed" });
		await openDownload(app, stack, client, namePattern);
		await captureScreen(page, name);
	});
}

test("download overview", async ({ app, page, stack }) => {
	await openDownload(app, stack, "qbittorrent", /^Night/);
	await captureScreen(page, "download-torrent");
	await app.getButton(/^Hash/).scrollIntoViewIfNeeded();
	await captureScreen(page, "download-information");
	await app.getButton(/^Queue position/).click();
	await captureScreen(page, "download-move");
	await page.keyboard.press("Escape");
	await app.getButton(/^Category/).click();
	await captureScreen(page, "download-category");
});

test("download files and trackers", async ({ app, page, stack }) => {
	await openDownload(app, stack, "qbittorrent", /^Night/);
	await page.getByRole("tab", { name: "Files" }).click();
	await captureScreen(page, "download-files");
	await app.getButton(/^README/).click();
	await captureScreen(page, "download-priority");
	await page.keyboard.press("Escape");
	await page.getByRole("tab", { name: "Trackers" }).click();
	await captureScreen(page, "download-trackers");
});

test("download offline", async ({ app, page, stack }) => {
	await openDownload(app, stack, "qbittorrent", /^debian/);
	await page.context().setOffline(true);
	await captureScreen(page, "download-offline");
});

test("download removed", async ({ app, page }) => {
	const { qbittorrent } = await app.connect("qbittorrent");
	await app.navigate(`/download/${qbittorrent}/${"0".repeat(40)}`);
	await expect(app.getText("No longer in qBittorrent")).toBeVisible();
	await captureScreen(page, "download-removed");
});

test("download detail while it loads", async ({ app, page, stack }) => {
	stack.setFault("qbittorrent", { type: "hang", match: "maindata" });
	const { qbittorrent } = await app.connect("qbittorrent");
	await app.navigate(`/download/${qbittorrent}/${"0".repeat(40)}`);
	await captureScreen(page, "download-loading");
});
