import type { FakeRadarr } from "../dev/fake-servers/radarr/server";
import { getFakeDownload } from "../dev/testing/fake-downloads";
import { expect, test } from "./support/fixtures";
import { getLibrary, getTile } from "./support/library";
import { getQueueRow, openRowMenu } from "./support/queue-driver";

test.describe("queue", () => {
	test("a removal that one client refuses counts the removed rows and keeps the others tracked", async ({
		app,
		page,
		stack,
	}) => {
		await app.connect("radarr", "qbittorrent", "sabnzbd");
		await app.navigate("/queue");
		await expect(getQueueRow(page, "Whiteout")).toContainText("qBittorrent");
		await expect(getQueueRow(page, "Rocky")).toBeAttached();
		await expect(getQueueRow(page, "debian")).toBeAttached();
		await openRowMenu(page, "Ocean of Glass");
		await app.getButton("Select").click();
		await getQueueRow(page, "Whiteout").click();
		stack.setFault("qbittorrent", { type: "status", status: 500, match: "torrents/delete" });
		await app.getButton("Remove").click();
		await app.sheet.getByRole("button", { name: "Remove" }).click();

		await expect(app.getText("1 of 2 removed")).toBeVisible();
		await expect(app.getText(/^qBittorrent: /)).toBeVisible();
		await expect(getQueueRow(page, "Whiteout")).toContainText("Radarr · qBittorrent");
	});

	test("a job that fails while Remove is open keeps its files until the user confirms again", async ({
		app,
		page,
		stack,
	}) => {
		await app.connect("nzbget");
		await app.navigate("/queue");
		await openRowMenu(page, "AlmaLinux");
		await app.getButton("Remove").click();
		await expect(app.sheet).toContainText("Its finished files stay on disk.");
		await app.sheet.getByRole("button", { name: "Remove" }).click();
		const failure = { state: "failed", problem: "unpack_failed", completedAt: Date.now() };
		Object.assign(getFakeDownload(stack, "AlmaLinux"), failure);
		await app.sheet.getByRole("button", { name: "Remove anyway" }).click();

		await expect(app.sheet).toContainText("Something changed");
		await expect(app.sheet).toContainText("NZBGet can't remove this download and keep its files.");
		expect(stack.downloads.removals).toEqual([]);
	});

	test("blocklisting a Usenet job keeps its files", async ({ app, page, stack }) => {
		const paths = stack.downloads.listFilePaths(getFakeDownload(stack, "Salt"));
		await app.connect("radarr", "sabnzbd");
		await app.navigate("/queue");
		await expect(getQueueRow(page, "Rocky")).toBeAttached();
		await getQueueRow(page, "Salt & Ember").click();
		await app.getButton("Blocklist and search again").click();
		await app.sheet.getByRole("button", { name: "Remove" }).click();

		await expect(app.getText("Blocklisted. Searching for a replacement")).toBeVisible();
		expect(stack.getService<FakeRadarr>("radarr").activity.blocklist.size).toBe(1);
		expect(paths.filter((path) => stack.disk.hasFile(path))).toEqual(paths);
	});

	test("a pause without an answer is not confirmed until the client is read", async ({
		app,
		page,
	}) => {
		await app.connect("deluge");
		await app.navigate("/queue");
		await openRowMenu(page, "openSUSE");
		let isPauseSent = false;
		await page.route(/\/deluge\/json/, async (route) => {
			if (isPauseSent) return route.fulfill({ status: 504 });
			isPauseSent = route.request().postData()?.includes("pause_torrent") === true;
			const response = await route.fetch();
			return route.fulfill(isPauseSent ? { status: 504 } : { response });
		});
		await app.getButton("Pause").click();
		await expect(getQueueRow(page, "openSUSE")).toContainText("Not confirmed");

		await page.unroute(/\/deluge\/json/);
		await app.getButton("Refresh").click();
		await expect(getQueueRow(page, "openSUSE")).toContainText("Paused");
		await expect(getQueueRow(page, "openSUSE")).not.toContainText("Not confirmed");
	});

	test("a removed download stays gone after a relaunch without its client", async ({
		app,
		page,
		stack,
	}) => {
		await app.connect("transmission");
		await app.navigate("/queue");
		await openRowMenu(page, "Fedora");
		await app.getButton("Remove").click();
		await app.sheet.getByRole("button", { name: "Remove" }).click();
		await expect(app.getText("Removed")).toBeVisible();

		stack.setFault("transmission", { type: "reset" });
		await app.launch("/queue");
		await expect(getQueueRow(page, "FreeBSD")).toContainText("Cached");
		await expect(getQueueRow(page, "Fedora")).toHaveCount(0);
	});

	test("a recheck of missing files asks first", async ({ app, page, stack }) => {
		const fields = {
			sizeBytes: 9e9,
			downloadedBytes: 9e9,
			state: "failed",
			problem: "missing_files",
		} as const;
		const torrent = stack.downloads.add({ client: "qbittorrent", name: "unmounted", ...fields });
		await app.connect("qbittorrent");
		await app.navigate("/queue");
		await getQueueRow(page, "unmounted").click();
		await app.getButton("Recheck the files").click();
		await expect(app.sheet).toContainText("Is the disk connected?");
		expect(torrent.problem).toBe("missing_files");

		await app.getButton("Recheck the files").click();
		await expect.poll(() => torrent.problem).toBeNull();
	});
});

test.describe("titles", () => {
	test("the last of three taps on Monitored wins while Radarr is slow", async ({
		app,
		page,
		stack,
	}) => {
		const { radarr } = await app.connect("radarr");
		await app.navigate(`/title/${radarr}/5`);
		const monitoredSwitch = page.getByRole("switch", { name: "Monitored on Radarr" });
		await expect(monitoredSwitch).toBeChecked();
		stack.setFault("radarr", { type: "slow", delayMs: 1_000, match: "PUT " });
		for (const checked of [false, true, false]) {
			await monitoredSwitch.click();
			await expect(monitoredSwitch).toBeChecked({ checked });
		}

		await expect
			.poll(() => stack.listRequests("radarr").filter(({ method }) => method === "PUT"))
			.toHaveLength(3);
		await expect
			.poll(() => getLibrary(stack, "radarr").getByName("Meridian").monitored)
			.toBe(false);
		await expect(monitoredSwitch).not.toBeChecked();
	});

	test("Library follows a change whose response was lost", async ({ app, page, stack }) => {
		await app.connect("radarr");
		await app.navigate("/library");
		await getTile(page, "Copper Sky").click();
		stack.setFault("radarr", { type: "lost_response", status: 504, match: "PUT " });
		await page.getByRole("switch", { name: "Monitored on Radarr" }).click();
		await expect(app.getText(/^No confirmation came from Radarr/)).toBeVisible();

		await app.getButton("Back").click();
		await expect(getTile(page, "Copper Sky")).toHaveAccessibleName(/Not monitored|Unmonitored/);
	});
});

test.describe("requests", () => {
	test("an approval that never arrived leaves the request pending", async ({ app, stack }) => {
		await app.connect("seerr");
		await app.navigate("/requests");
		stack.setFault("seerr", { type: "status", status: 504, match: "/approve" });
		await app.getButton("Approve Marigold").click();

		await expect(app.getText(/^No confirmation came from Seerr/)).toBeVisible();
		await expect(app.getButton("Approve Marigold")).toBeEnabled();
	});

	test("an approval whose response was lost leaves Pending", async ({ app, page, stack }) => {
		await app.connect("seerr");
		await app.navigate("/requests");
		stack.setFault("seerr", { type: "lost_response", status: 504, match: "/approve" });
		await app.getButton("Approve Marigold").click();

		await expect(app.getText(/^No confirmation came from Seerr/)).toBeVisible();
		await expect(page.getByRole("group", { name: "Marigold" })).toBeHidden();
	});
});
