import { TRACKER_PASSKEY } from "../dev/fake-servers/download-records";
import { getFakeDownload } from "../dev/testing/fake-downloads";
import { expect, test } from "./support/fixtures";
import { getSeedingRow, openView } from "./support/queue-driver";

test.describe("deleting data that cross-seeds use", () => {
	test("removes all of them after a second confirmation", async ({ app, page, stack }) => {
		const { qbittorrent } = await app.connect("qbittorrent");
		await app.navigate(`/client/${qbittorrent}`);
		await openView(page, "Seeding");
		await getSeedingRow(page, "6.30").click();
		await app.getButton("Remove").click();
		await page.getByRole("checkbox", { name: "Also delete the data" }).click();
		await app.getButton("Delete all 3 torrents and their data").click();
		await app.getButton("Delete files").click();
		await expect.poll(() => stack.downloads.removals).toHaveLength(3);
	});
});

test("shows peers and stores neither their addresses nor a passkey", async ({
	app,
	page,
	stack,
}) => {
	const { qbittorrent } = await app.connect("qbittorrent");
	await app.navigate(`/download/${qbittorrent}/${getFakeDownload(stack, "Perihelion").id}`);
	await page.getByRole("tab", { name: "Peers" }).click();
	await expect(app.getText(/^203\.0\.113\./).first()).toBeVisible();
	const storedText = JSON.stringify(await page.context().storageState({ indexedDB: true }));
	expect(storedText).toContain("openreel.example");
	expect(storedText).not.toContain("203.0.113.");
	expect(storedText).not.toContain(TRACKER_PASSKEY);
});

test("mounts only the visible rows of 10,000 seeding torrents", async ({ app, page, stack }) => {
	test.slow();
	stack.reset({ itemCounts: { qbittorrent: 10_010 } });
	await app.connect("qbittorrent");
	await app.navigate("/queue?view=seeding");
	await expect(page.getByRole("tab", { name: "Seeding 10,000" })).toBeVisible({ timeout: 30_000 });
	expect(await page.getByTestId("seeding-row").count()).toBeLessThan(60);
});
