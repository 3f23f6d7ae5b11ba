import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";

const LONG_NAME =
	"A.Very.Long.Release.Name.That.Never.Seems.To.End.2026.Collectors.Edition.Remastered.Part.One.x86_64-GROUP";

test("client screen", async ({ app, page, stack }) => {
	const { qbittorrent, nzbget } = await app.connect("sonarr", "radarr", "qbittorrent", "nzbget");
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
	await page.keyboard.press("Escape");

	await app.navigate(`/client/${nzbget}`);
	await expect(app.getText("AlmaLinux-10.1-x86_64-dvd")).toBeVisible();
	await captureScreen(page, "client-usenet");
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
	await app.getButton("History").click();
	await captureScreen(page, "client-history-empty");
});

test("download detail", async ({ app, page, stack }) => {
	const errorMessage = "No space left on device";
	const fields = { name: LONG_NAME, sizeBytes: 9e9, downloadedBytes: 4e9, errorMessage };
	stack.downloads.add({ ...fields, client: "qbittorrent", state: "failed" });
	const ids = await app.connect("sonarr", "radarr", "qbittorrent", "sabnzbd");
	async function openDownload(client: "qbittorrent" | "sabnzbd", namePattern: RegExp) {
		const download = stack.downloads.list(client).find(({ name }) => namePattern.test(name));
		await app.navigate(`/download/${ids[client]}/${download?.id}`);
		await expect(app.getButton(/^Release name/)).toContainText(String(download?.name));
		await expect(page.getByTestId("skeleton").filter({ visible: true })).toHaveCount(0);
	}

	await openDownload("qbittorrent", /^A\.Very/);
	await captureScreen(page, "download-failed");
	await openDownload("qbittorrent", /^ubuntu/);
	await captureScreen(page, "download-seeding");
	await openDownload("sabnzbd", /^Ocean/);
	await captureScreen(page, "download-usenet");
	await openDownload("sabnzbd", /^alpine/);
	await captureScreen(page, "download-history");

	await openDownload("qbittorrent", /^Night/);
	await captureScreen(page, "download-torrent");
	await app.getButton(/^Queue position/).click();
	await captureScreen(page, "download-move");
	await page.keyboard.press("Escape");
	await app.getButton(/^Category/).click();
	await captureScreen(page, "download-category");
	await page.keyboard.press("Escape");
	await app.getButton(/^Hash/).scrollIntoViewIfNeeded();
	await captureScreen(page, "download-information");
	await page.getByRole("tab", { name: "Files" }).click();
	await captureScreen(page, "download-files");
	await app.getButton(/^README/).click();
	await captureScreen(page, "download-priority");
	await page.keyboard.press("Escape");
	await page.getByRole("tab", { name: "Trackers" }).click();
	await captureScreen(page, "download-trackers");

	await app.navigate(`/download/${ids.qbittorrent}/${"0".repeat(40)}`);
	await captureScreen(page, "download-removed");
	await openDownload("qbittorrent", /^debian/);
	await page.context().setOffline(true);
	await captureScreen(page, "download-offline");
});

test("download detail while it loads", async ({ app, page, stack }) => {
	stack.setFault("qbittorrent", { type: "hang", match: "maindata" });
	const { qbittorrent } = await app.connect("qbittorrent");
	await app.navigate(`/download/${qbittorrent}/${"0".repeat(40)}`);
	await captureScreen(page, "download-loading");
});
