import { TRACKER_PASSKEY } from "../dev/fake-servers/download-records";
import type { FakeSabnzbd } from "../dev/fake-servers/sabnzbd/server";
import { getFakeDownload } from "../dev/testing/fake-downloads";
import { createTorrentFile } from "../dev/testing/torrent-file";
import { expect, test } from "./support/fixtures";
import { getQueueRow, openRowMenu } from "./support/queue-driver";

const CLIENTS = ["qbittorrent", "transmission", "deluge", "sabnzbd", "nzbget"] as const;

for (const type of CLIENTS) {
	test(`adds a link to ${type}`, async ({ app, stack }) => {
		const instanceIds = await app.connect(type);
		await app.navigate(`/client/${instanceIds[type]}`);
		await app.getButton("Add a download").click();
		await app.sheet.getByRole("textbox").fill(` https://example.org/image-for-${type} `);
		await app.sheet.getByRole("radio", { name: "linux" }).click();
		await app.getButton(/^Add to/).click();
		await expect(app.sheet).toBeHidden();
		expect(stack.downloads.list(type).at(-1)).toMatchObject({
			name: `image-for-${type}`,
			...(type === "transmission" ? { tags: ["linux"] } : { category: "linux" }),
		});
	});
}

test("adds the magnet links of a pasted message from Queue, paused", async ({ app, stack }) => {
	const createMagnet = (digit: string) =>
		`magnet:?xt=urn:btih:${digit.repeat(40)}&dn=image-${digit}`;
	await app.connect("sabnzbd", "qbittorrent", "deluge");
	await app.navigate("/queue");
	await app.getButton("Add a download").click();
	await app.sheet.getByRole("textbox").fill(`Try ${createMagnet("1")}\nor ${createMagnet("2")}`);
	await expect(app.sheet.getByRole("radio", { name: "SABnzbd" })).toHaveCount(0);
	await app.sheet.getByRole("radio", { name: "Deluge" }).click();
	await app.sheet.getByRole("switch", { name: "Start paused" }).click();
	await app.getButton("Add to Deluge").click();

	await expect(app.getText("Added 2 downloads to Deluge")).toBeVisible();
	expect(stack.downloads.list("deluge").slice(-2)).toMatchObject([
		{ name: "image-1", state: "paused" },
		{ name: "image-2", state: "paused" },
	]);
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

test("a narrow header leaves adding a download to the client's options", async ({ app, page }) => {
	await page.setViewportSize({ width: 320, height: 693 });
	const { transmission } = await app.connect("transmission");
	await app.navigate(`/client/${transmission}`);

	await app.getButton("Transmission options").click();
	await app.sheet.getByRole("button", { name: "Add a download" }).click();

	await expect(app.getButton("Add to Transmission")).toBeVisible();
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
	await app.getButton("NZBGet options").click();
	await app.getButton("History").click();
	await page.getByRole("tab", { name: "Failed" }).click();
	await app.getButton(/^NetBSD/).click();
	await expect(app.sheet.getByText("Too many articles are missing")).toBeVisible();
	await app.getButton("Retry the download").click();
	await expect(app.getText("Nothing has failed")).toBeVisible();
	expect(failedJob?.state).toBe("queued");
});

test("limits a client's upload speed", async ({ app, page }) => {
	const { deluge } = await app.connect("deluge");
	await app.navigate(`/client/${deluge}`);
	async function openUploadLimits() {
		await app.getButton(/^Speed limit/).click();
		await page.getByRole("tab", { name: "Upload" }).click();
	}
	await openUploadLimits();
	await Promise.all([
		page.waitForResponse(
			(response) => response.request().postData()?.includes("set_config") === true,
		),
		app.sheet.getByRole("radio", { name: "250 kB/s" }).click(),
	]);
	await app.launch(`/client/${deluge}`);
	await openUploadLimits();
	await expect(app.sheet.getByRole("radio", { name: "250 kB/s" })).toBeChecked();
});

test.describe("a Usenet client", () => {
	test("sets a job's priority from its row", async ({ app, page, stack }) => {
		const { nzbget } = await app.connect("nzbget");
		await app.navigate(`/client/${nzbget}`);
		await openRowMenu(page, "slackware");
		await app.getButton("Priority").click();
		await app.sheet.getByRole("radio", { name: "High", exact: true }).click();
		await expect.poll(() => getFakeDownload(stack, "slackware").priority).toBe("high");
	});

	test("moves a job to the top from its row", async ({ app, page, stack }) => {
		const { nzbget } = await app.connect("nzbget");
		await app.navigate(`/client/${nzbget}`);
		await openRowMenu(page, "slackware");
		await app.getButton("Move to the top").click();
		await expect.poll(() => stack.downloads.listQueue("nzbget")[0]?.name).toMatch(/^slackware/);
	});

	test("pauses for a chosen time", async ({ app, stack }) => {
		const { sabnzbd } = await app.connect("sabnzbd");
		await app.navigate(`/client/${sabnzbd}`);
		await app.getButton("SABnzbd options").click();
		await app.getButton("Pause for a while").click();
		await app.getButton("15 min").click();
		await expect(app.getText(/^SABnzbd is paused until/)).toBeVisible();
		expect(stack.downloads.resumeTimes.has("sabnzbd")).toBe(true);
	});

	test("clears its warnings", async ({ app, stack }) => {
		const { warnings } = stack.getService<FakeSabnzbd>("sabnzbd");
		warnings.push({ type: "WARNING", text: "The disk is nearly full" });
		const { sabnzbd } = await app.connect("sabnzbd");
		await app.navigate(`/client/${sabnzbd}`);
		await app.getButton("Clear").click();
		await expect.poll(() => warnings).toEqual([]);
	});

	test("pages to its oldest history entry, and opens it", async ({ app, page, stack }) => {
		stack.reset({ itemCounts: { sabnzbd: 260 } });
		const { sabnzbd } = await app.connect("sabnzbd");
		await app.navigate(`/client-history/${sabnzbd}`);
		const oldestRow = getQueueRow(page, "archive-volume-00260");
		await getQueueRow(page, "archive-volume").first().hover();
		await expect(async () => {
			await page.mouse.wheel(0, 20_000);
			await expect(oldestRow).toBeInViewport({ timeout: 200 });
		}).toPass({ intervals: [0], timeout: 30_000 });
		await oldestRow.click();
		await expect(app.getButton(/^Release name/)).toContainText("archive-volume-00260");
	});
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

	test("sets the priority of a whole directory", async ({ app, page, stack }) => {
		await page.getByRole("tab", { name: "Files" }).click();
		await app.getButton("example-image, priority Normal").click();
		await app.sheet.getByRole("radio", { name: "High" }).click();
		await expect(app.getButton(/, priority High$/)).toHaveCount(4);
		await expect
			.poll(() => getFakeDownload(stack, "example-image").filePriorities)
			.toEqual({ 0: 7, 1: 7, 2: 7 });
	});

	test("switches on sequential download", async ({ page, stack }) => {
		await page.getByRole("switch", { name: "Download in order" }).click();
		await expect.poll(() => getFakeDownload(stack, "example-image").isSequential).toBe(true);
	});

	test("renames the download", async ({ app, stack }) => {
		await app.getButton("Rename").click();
		await app.sheet.getByRole("textbox").fill("renamed-image");
		await app.sheet.getByRole("button", { name: "Rename" }).click();
		await expect
			.poll(() => stack.downloads.list("deluge").at(-1)?.contentName)
			.toBe("renamed-image");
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
