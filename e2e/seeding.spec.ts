import { TRACKER_PASSKEY } from "../dev/fake-servers/download-records";
import { getFakeDownload } from "../dev/testing/fake-downloads";
import { expect, test } from "./support/fixtures";
import { getQueueRow, getSeedingRow, openRowMenu, openView } from "./support/queue-driver";

test.describe("the Seeding view", () => {
	test.beforeEach(async ({ app, page }) => {
		const { qbittorrent } = await app.connect("qbittorrent");
		await app.navigate(`/client/${qbittorrent}`);
		await openView(page, "Seeding");
	});

	test("a row shows its tracker, size, seed time, ratio and what is left", async ({ page }) => {
		await expect(getSeedingRow(page, "Meridian")).toHaveText(
			/Meridian.*0\.41openreel\.example\s· 58\.4\sGB\s· 1\sd 4\sh1\sd 20\sh to go/,
		);
	});

	test("marks cross-seeds", async ({ page }) => {
		await expect(page.getByRole("img", { name: "2 cross-seeds" })).toHaveCount(3);
	});

	test("filters by goal", async ({ page }) => {
		await page.getByRole("radio", { name: "Goal met 1" }).click();
		await expect(getSeedingRow(page, "")).toHaveText([/^Northbound/]);
	});

	test("filters by tracker", async ({ app, page }) => {
		await app.getButton("Tracker").click();
		await app.sheet.getByRole("radio", { name: /^driftwood/ }).click();
		await expect(getSeedingRow(page, "")).toHaveText([/driftwood/, /driftwood/]);
	});

	test("sorts by ratio", async ({ app, page }) => {
		await app.getButton(/^Sort by/).click();
		await app.sheet.getByRole("radio", { name: "Highest ratio" }).click();
		await expect
			.poll(async () => {
				const boxes = await Promise.all(
					["6.30", "3.87", "0.41"].map((ratio) => getSeedingRow(page, ratio).boundingBox()),
				);
				const offsets = boxes.map((box) => box?.y ?? Number.NaN);
				return offsets.every((offset, index) => index === 0 || offset > (offsets[index - 1] ?? 0));
			})
			.toBe(true);
	});

	test("a tracker rule turns an unknown goal into a known one, also after a relaunch", async ({
		app,
		page,
	}) => {
		const row = getSeedingRow(page, "6.30");
		await expect(row).toContainText("Goal unknown");
		await app.getButton("qBittorrent options").click();
		await app.sheet.getByRole("button", { name: "Tracker rules" }).click();
		await app
			.getButton(/^openreel\.example/)
			.last()
			.click();
		await app.sheet.getByRole("textbox", { name: "Ratio" }).fill("1,5");
		await app.getButton("Save the rule").click();
		await expect(app.sheet).toContainText("Ratio 1.50");

		await app.launch("/queue?view=seeding");
		await expect(row).toContainText("Goal met");
	});

	test("Remove names the debt of a single torrent", async ({ app, page }) => {
		await getSeedingRow(page, "Meridian").click();
		await app.getButton("Remove").click();
		await expect(app.sheet).toContainText("Still owes openreel.example 1 d 20 h");
		await expect(app.getButton("Remove anyway")).toBeEnabled();
	});

	test("Select all and Remove keeps the torrents that may owe seeding", async ({
		app,
		page,
		stack,
	}) => {
		await expect(getSeedingRow(page, "Meridian")).toBeVisible();
		await app.getButton("Select downloads").click();
		await app.getButton("Select all").click();
		await app.getButton("Remove").click();
		await expect(
			page.getByRole("checkbox", { name: /^Also remove the 6 torrents/ }),
		).not.toBeChecked();
		await app.sheet.getByRole("button", { name: "Remove" }).click();

		await expect
			.poll(() =>
				stack.downloads.removals.map(({ download }) => download.name.split(/[.-]/)[0]).sort(),
			)
			.toEqual(["Northbound", "archlinux", "ubuntu"]);
	});

	test.describe("deleting data that cross-seeds use", () => {
		test.beforeEach(async ({ app, page }) => {
			await getSeedingRow(page, "6.30").click();
			await app.getButton("Remove").click();
			await page.getByRole("checkbox", { name: "Also delete the data" }).click();
		});

		test("names them and their debt", async ({ app }) => {
			await expect(app.sheet).toContainText("2 other torrents use the same files");
			await expect(app.sheet).toContainText("Still owes tidepool.example 2 d");
		});

		test("can keep the data instead", async ({ app, stack }) => {
			await app.getButton("Remove and keep the data").click();
			await expect.poll(() => stack.downloads.removals).toMatchObject([{ deletedData: false }]);
		});

		test("removes all of them after a second confirmation", async ({ app, stack }) => {
			await app.getButton("Delete all 3 torrents and their data").click();
			await app.getButton("Delete files").click();
			await expect.poll(() => stack.downloads.removals).toHaveLength(3);
		});
	});

	test("tags a selection and keeps its other tags", async ({ app, page, stack }) => {
		await app.getButton("Select downloads").click();
		await getSeedingRow(page, "6.30").click();
		await getSeedingRow(page, "Meridian").click();
		await app.getButton("More").click();
		await app.getButton("Tags").click();
		await app.sheet.getByRole("textbox", { name: "New tags" }).fill("archive");
		await app.getButton("Save tags").click();

		await expect.poll(() => getFakeDownload(stack, "Meridian").tags).toEqual(["archive"]);
		expect([...getFakeDownload(stack, "Perihelion").tags].sort()).toEqual(["archive", "keep"]);
	});
});

test.describe("a torrent's options", () => {
	test.beforeEach(async ({ app, stack }) => {
		const { qbittorrent } = await app.connect("qbittorrent");
		await app.navigate(`/download/${qbittorrent}/${getFakeDownload(stack, "Perihelion").id}`);
	});

	test("sets a share limit", async ({ app, page, stack }) => {
		await app.getButton(/^Stop seeding at/).click();
		await page.getByRole("tab", { name: "Custom" }).click();
		await app.sheet.getByRole("textbox", { name: "Ratio" }).fill("10");
		await app.getButton("Set the limit").click();
		await expect.poll(() => getFakeDownload(stack, "Perihelion").ratioLimit).toBe(10);
	});

	test("says when a share limit would delete the data", async ({ app, page, stack }) => {
		stack.downloads.shareLimitActions.set("qbittorrent", "remove_with_data");
		await app.getButton(/^Stop seeding at/).click();
		await page.getByRole("tab", { name: "Custom" }).click();
		await app.sheet.getByRole("textbox", { name: "Ratio" }).fill("2");
		await expect(app.sheet).toContainText(
			"At the limit, qBittorrent removes it and deletes 57.1 GB",
		);
	});

	test("moves the data after naming the cross-seeds that break", async ({ app, stack }) => {
		await app.getButton(/^Location/).click();
		await app.sheet.getByRole("textbox", { name: "Folder" }).fill("/data/archive");
		await expect(app.sheet).toContainText("2 other torrents use the same files");
		await app.getButton("Move the files").click();
		await expect.poll(() => getFakeDownload(stack, "Perihelion").directory).toBe("/data/archive");
	});

	test("creates a category", async ({ app, stack }) => {
		await app.getButton(/^Category/).click();
		await app.getButton("New category").click();
		await app.sheet.getByRole("textbox", { name: "Name" }).fill("long-term");
		await app.getButton("Create and use it").click();
		await expect.poll(() => getFakeDownload(stack, "Perihelion").category).toBe("long-term");
	});

	test("limits the upload speed", async ({ app }) => {
		await app.getButton(/^Speed limits/).click();
		await app.sheet.getByRole("radio", { name: "500 kB/s" }).click();
		await expect(app.getButton(/^Speed limits/)).toContainText("↑ 500 kB/s");
	});

	test("shows peers and stores neither their addresses nor a passkey", async ({ app, page }) => {
		await page.getByRole("tab", { name: "Peers" }).click();
		await expect(app.getText(/^203\.0\.113\./).first()).toBeVisible();
		const storedText = JSON.stringify(await page.context().storageState({ indexedDB: true }));
		expect(storedText).toContain("openreel.example");
		expect(storedText).not.toContain("203.0.113.");
		expect(storedText).not.toContain(TRACKER_PASSKEY);
	});
});

test("Stop tracking leaves the torrent in its client", async ({ app, page, stack }) => {
	await app.connect("radarr", "qbittorrent");
	await app.navigate("/queue");
	await expect(getQueueRow(page, "debian")).toBeAttached();
	await openRowMenu(page, "Whiteout");
	await app.getButton("Stop tracking, keep seeding").click();
	await expect(app.getText("No longer tracked")).toBeVisible();
	await expect(getQueueRow(page, "Whiteout")).not.toContainText("Radarr");
	expect(stack.downloads.removals).toEqual([]);
});

test.describe("Problems", () => {
	test("lists a failing tracker once for all clients, and shows its torrents", async ({
		app,
		page,
	}) => {
		await app.connect("transmission", "deluge");
		await app.navigate("/problems");
		await expect(app.getText(/^2 torrents can't reach this tracker/)).toBeVisible();
		await app.getButton("Show torrents").click();
		await expect(getSeedingRow(page, "")).toHaveText([/saltmarsh/, /saltmarsh/]);
	});

	test("explains an unregistered torrent", async ({ app }) => {
		await app.connect("qbittorrent");
		await app.navigate("/problems");
		await expect(app.getText(/^driftwood\.example no longer lists this torrent/)).toBeVisible();
	});

	test("resumes an encrypted job with its password", async ({ app, page, stack }) => {
		const job = stack.downloads.add({
			client: "sabnzbd",
			name: "locked",
			sizeBytes: 9e9,
			state: "paused",
			problem: "encrypted",
		});
		await app.connect("sabnzbd");
		await app.navigate("/queue?view=problems");
		await getQueueRow(page, "locked").click();
		await app.getButton("Enter the password").click();
		await app.sheet.getByRole("textbox", { name: "Password" }).fill("open sesame");
		await app.getButton("Save the password").click();
		await expect.poll(() => job).toMatchObject({ password: "open sesame", problem: null });
	});
});

test("mounts only the visible rows of 10,000 seeding torrents", async ({ app, page, stack }) => {
	test.slow();
	stack.reset({ itemCounts: { qbittorrent: 10_010 } });
	await app.connect("qbittorrent");
	await app.navigate("/queue?view=seeding");
	await expect(page.getByRole("tab", { name: "Seeding 10,000" })).toBeVisible({ timeout: 30_000 });
	expect(await page.getByTestId("seeding-row").count()).toBeLessThan(60);
});
