import type { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";
import { getRadarr } from "./support/household";

test.describe("Upkeep", () => {
	async function openRadarr(app: AppDriver): Promise<void> {
		await app.navigate(`/instance/${(await app.connect("radarr")).radarr}`);
	}

	test("cancels a queued command", async ({ app, stack }) => {
		const { commands } = getRadarr(stack);
		commands.push({ id: 1, body: { name: "RssSync" }, message: "", status: "queued" });
		await openRadarr(app);
		await app.getButton("Cancel Rss Sync").click();

		await expect(app.getText("Cancelled Rss Sync")).toBeVisible();
		expect(commands).toEqual([]);
	});

	test("runs a scheduled task", async ({ app }) => {
		await openRadarr(app);
		await app.getButton("Scheduled tasks").click();
		await app.getButton("Run Housekeeping now").click();

		await expect(app.getText("Housekeeping finished")).toBeVisible();
	});

	test("asks before it runs a task that deletes files", async ({ app, stack }) => {
		await openRadarr(app);
		await app.getButton("Scheduled tasks").click();
		await app.getButton("Run Clean Up Recycle Bin now").click();

		await expect(app.sheet).toContainText("permanently deletes");
		expect(getRadarr(stack).commands).toEqual([]);
	});

	test("shows the log without its keys", async ({ app }) => {
		await openRadarr(app);
		await app.getButton("Warnings and errors").click();

		await expect(app.getText(/Driftwood server/)).toContainText("apikey=(removed)&offset=0");
	});

	test("shows the changes of an available update", async ({ app, stack }) => {
		getRadarr(stack).upkeep.latestVersion = "99.0.0.1";
		await openRadarr(app);
		await app.getButton(/^Update available/).click();

		await expect(app.sheet).toContainText("Slow start with large databases");
	});

	test("creates a backup", async ({ app }) => {
		await openRadarr(app);
		await app.getButton(/^Back up now/).click();

		await expect(app.getText(/Last backup just now/)).toBeVisible();
	});

	test("opens a download client in the browser", async ({ app, page, stack }) => {
		await app.navigate(`/instance/${(await app.connect("sabnzbd")).sabnzbd}`);
		const opening = page
			.context()
			.waitForEvent("request", (request) => request.isNavigationRequest());
		await page.getByRole("link", { name: "Open in the browser" }).click();

		expect((await opening).url()).toBe(stack.getUrl("sabnzbd"));
	});
});
