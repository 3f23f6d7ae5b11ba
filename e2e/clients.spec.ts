import { TRACKER_PASSKEY } from "../dev/fake-servers/download-records";
import { createTorrentFile } from "../dev/testing/torrent-file";
import { expect, test } from "./support/fixtures";

const CLIENTS = ["qbittorrent", "transmission", "deluge", "sabnzbd", "nzbget"] as const;

test("adds a link to each of the five clients", async ({ app, stack }) => {
	const instanceIds = await app.connect(...CLIENTS);
	for (const type of CLIENTS) {
		await app.navigate(`/client/${instanceIds[type]}`);
		await app.getButton("Add a download").click();
		await app.sheet.getByRole("textbox").fill(` https://example.org/image-for-${type} `);
		await app.sheet.getByRole("radio", { name: "linux" }).click();
		await app.getButton(/^Add to/).click();
		await expect(app.sheet).toBeHidden();
		expect(stack.downloads.list(type).at(-1)).toMatchObject({
			name: `image-for-${type}`,
			category: "linux",
		});
	}
});

test("uploads a torrent file", async ({ app, page }) => {
	const { qbittorrent } = await app.connect("qbittorrent");
	await app.navigate(`/client/${qbittorrent}`);
	await app.getButton("Add a download").click();
	const chooser = page.waitForEvent("filechooser");
	await app.getButton("Choose a .torrent file").click();
	const buffer = Buffer.from(
		createTorrentFile({ name: "uploaded-image", pieceCount: 1, piece: Buffer.alloc(0) }),
	);
	await (await chooser).setFiles({
		name: "image.torrent",
		mimeType: "application/x-bittorrent",
		buffer,
	});
	await expect(app.sheet.getByText("image.torrent")).toBeVisible();
	await app.getButton("Add to qBittorrent").click();
	await expect(app.getText("uploaded-image")).toBeAttached();
});

test("shows the alternative limit when that mode is switched on", async ({ app, page }) => {
	const { transmission } = await app.connect("transmission");
	await app.navigate(`/client/${transmission}`);
	await app.getButton(/^Speed limit/).click();
	await app.sheet.getByRole("switch", { name: "Alternative speed" }).click();
	await expect(app.sheet.getByRole("radio", { name: "500 kB/s" })).toBeChecked();
	await page.keyboard.press("Escape");
	await expect(app.getButton(/^Alternative limit/)).toContainText("500 kB/s");
});

test("retries a failed job from the Usenet history", async ({ app, page, stack }) => {
	const failedJob = stack.downloads.list("nzbget").find(({ state }) => state === "failed");
	const { nzbget } = await app.connect("nzbget");
	await app.navigate(`/client/${nzbget}`);
	await app.getButton("History").click();
	await page.getByRole("tab", { name: "Failed" }).click();
	await app.getButton(/^NetBSD/).click();
	await expect(app.sheet.getByText("Too many articles are missing")).toBeVisible();
	await app.getButton("Retry the download").click();
	await expect(app.getText("Nothing has failed")).toBeVisible();
	expect(failedJob?.state).toBe("queued");
});

test.describe("download detail", () => {
	test.beforeEach(async ({ app, stack }) => {
		stack.downloads.add({ client: "deluge", name: "example-image", sizeBytes: 9e9 });
		const { deluge } = await app.connect("deluge");
		await app.navigate(`/client/${deluge}`);
		await app.getButton(/^example-image/).click();
	});

	test("moves the download to the top of the queue", async ({ app, stack }) => {
		await app.getButton(/^Queue position/).click();
		await app.getButton("Move to the top").click();
		await expect(app.getButton(/^Queue position/)).toContainText("1 of 2");
		await expect.poll(() => stack.downloads.listQueue("deluge")[0]?.name).toBe("example-image");
	});

	test("skips one file", async ({ app, page, stack }) => {
		await page.getByRole("tab", { name: "Files" }).click();
		await app.getButton("README.txt, priority Normal").click();
		await app.sheet.getByRole("radio", { name: /^Skip/ }).click();
		await expect(app.getButton("README.txt, priority Skip")).toBeVisible();
		await expect
			.poll(() => stack.downloads.list("deluge").at(-1)?.filePriorities)
			.toEqual({ 0: 4, 1: 0, 2: 4 });
	});

	test("shows trackers without their passkey", async ({ app, page }) => {
		await page.getByRole("tab", { name: "Trackers" }).click();
		await expect(app.getText("tracker.example.org")).toBeVisible();
		expect(await page.content()).not.toContain(TRACKER_PASSKEY);
	});

	test("returns to the client after a removal", async ({ app, stack }) => {
		await app.getButton("Remove").click();
		await app.sheet.getByRole("button", { name: "Remove", exact: true }).click();
		await expect(app.getButton("Add a download")).toBeVisible();
		await expect.poll(() => stack.downloads.removals).toMatchObject([{ deletedData: false }]);
	});
});
