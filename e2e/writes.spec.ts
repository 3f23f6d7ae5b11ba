import { getFakeDownload } from "../dev/testing/fake-downloads";
import { expect, test } from "./support/fixtures";
import { getTile } from "./support/library";
import { getQueueRow, openRowMenu } from "./support/queue-driver";

test.describe("queue", () => {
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
});

test.describe("titles", () => {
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
});
