import type { Page } from "@playwright/test";
import type { FakeStack } from "../dev/fake-servers/stack";
import { expect, test } from "./support/fixtures";
import { fillField } from "./support/instance-form";
import { getQueueRow, openRowMenu, swipeRow } from "./support/queue-driver";
import { listStoredKeys } from "./support/stored-keys";

test("a fresh install shows Welcome and no data", async ({ app, page }) => {
	await app.launch();
	await expect(app.getText("Supplies no media")).toBeVisible();
	await expect(page.getByRole("tab")).toHaveCount(0);
	await expect(page.locator("img")).toHaveCount(0);
});

test.describe("with a valid address and key", () => {
	test.beforeEach(async ({ app, page, stack }) => {
		await app.launch();
		await app.getButton("Add a service").click();
		await fillField(page, "Address", stack.getUrl("sonarr"));
		await fillField(page, "API key", stack.getSecrets("sonarr").apiKey);
	});

	test("Test shows the version", async ({ app }) => {
		await app.getButton("Test").click();
		await expect(app.getText(/^Sonarr \d+\.\d+\.\d+.* answered in/)).toBeVisible();
	});

	test("Save lists the instance as online", async ({ app, page }) => {
		await app.getButton("Save").click();
		await expect(page.getByRole("heading", { name: "Instances" })).toBeVisible();
		await expect(app.getButton(/^Sonarr, Online/)).toBeVisible();
	});
});

test("testing a wrong key records that authentication failed", async ({ app, page }) => {
	await app.connect("sonarr");
	await app.navigate("/instances");
	await app.getButton(/^Sonarr, Online/).click();
	await fillField(page, "API key", "wrong-key");
	await app.getButton("Test").click();
	await expect(app.getText("Authentication failed")).toBeVisible();

	await app.getButton("Back").click();
	await app.getButton("Discard").click();
	await expect(app.getButton(/^Sonarr, Authentication failed/)).toBeVisible();
});

test.describe("a download", () => {
	function getClientState(stack: FakeStack): string | undefined {
		return stack.downloads.list("qbittorrent").find(({ name }) => name.startsWith("Night.Signal"))
			?.state;
	}

	test.beforeEach(async ({ app, page }) => {
		await app.connect("sonarr", "qbittorrent");
		await page.getByRole("tab", { name: "Queue" }).click();
		const row = getQueueRow(page, "Night Signal");
		await expect(row).toContainText("qBittorrent");
		// Only the client lists this download, and the rows are sorted again when its list arrives.
		await expect(getQueueRow(page, "debian")).toBeVisible();
		await swipeRow(page, "Night Signal");
		await row.getByRole("button", { name: "Pause" }).click();
	});

	test("pauses within 5 s", async ({ page, stack }) => {
		await expect(getQueueRow(page, "Night Signal")).toContainText("Paused", { timeout: 5000 });
		await expect.poll(() => getClientState(stack)).toBe("paused");
	});

	test("resumes", async ({ app, page, stack }) => {
		await expect.poll(() => getClientState(stack)).toBe("paused");
		await openRowMenu(page, "Night Signal");
		await app.sheet.getByRole("button", { name: "Resume" }).click();
		await expect(getQueueRow(page, "Night Signal")).toContainText("Downloading");
		await expect.poll(() => getClientState(stack)).toBe("downloading");
	});
});

test("offline, the dashboard shows cached values with their age", async ({
	app,
	page,
	context,
}) => {
	await page.clock.install();
	await app.connect("radarr");
	await expect(app.getButton(/^Radarr 24 films .* in queue/)).toBeVisible();

	await context.setOffline(true);
	await expect(app.getText("You're offline")).toBeVisible();
	await expect(app.getButton(/^Radarr 24 films .* Cached just now$/)).toBeVisible();
	await page.clock.fastForward("12:10");
	await expect(app.getButton(/^Radarr 24 films .* Cached 12 min ago$/)).toBeVisible();
});

test("offline, a download cannot be paused or removed", async ({ app, page, context }) => {
	await app.connect("sonarr", "qbittorrent");
	await app.navigate("/queue");
	await expect(getQueueRow(page, "Night Signal")).toContainText("Downloading");

	await context.setOffline(true);
	await openRowMenu(page, "Night Signal");
	await expect(app.sheet.getByRole("button", { name: "Pause" })).toBeDisabled();
	await expect(app.sheet.getByRole("button", { name: "Remove" })).toBeDisabled();
});

test.describe("deleting an instance", () => {
	const DATABASE_NAMES = ["cuestack-cache", "cuestack-images", "cuestack-secrets"];
	let instanceId: string;

	async function countKeys(page: Page, databaseName: string): Promise<number> {
		return (await listStoredKeys(page, databaseName)).filter((key) => key.includes(instanceId))
			.length;
	}

	test.beforeEach(async ({ app, page }) => {
		instanceId = (await app.connect("sonarr", "radarr")).sonarr;
		await expect(app.getButton(/^Sonarr 24 series/)).toBeVisible();
		await expect.poll(() => countKeys(page, "cuestack-images")).toBeGreaterThan(0);
		expect(await countKeys(page, "cuestack-cache")).toBeGreaterThan(0);
		expect(await countKeys(page, "cuestack-secrets")).toBe(1);

		await app.navigate("/instances");
		await app.getButton(/^Sonarr, Online/).click();
		await app.getButton("Delete").click();
		await app.sheet.getByRole("button", { name: /^Delete/ }).click();
		await expect(app.getButton(/^Radarr, Online/)).toBeVisible();
	});

	test("removes it from the list", async ({ app }) => {
		await expect(app.getButton(/^Sonarr/)).toHaveCount(0);
	});

	test("removes its cache, its secret and its settings from storage", async ({ page }) => {
		for (const databaseName of DATABASE_NAMES)
			await expect.poll(() => countKeys(page, databaseName)).toBe(0);
		expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(instanceId);
	});
});

test.describe("the theme", () => {
	const getHeading = (page: Page) => page.getByRole("heading", { name: "Appearance" });

	test.beforeEach(async ({ app, page }) => {
		await app.connect("sonarr");
		await app.navigate("/appearance");
		await expect(getHeading(page)).toHaveCSS("color", "rgb(255, 255, 255)");
		await page.emulateMedia({ colorScheme: "light" });
	});

	test("follows the device", async ({ page }) => {
		await expect(getHeading(page)).toHaveCSS("color", "rgb(32, 29, 28)");
	});

	test("that the user chooses stays after a relaunch", async ({ app, page }) => {
		await page.getByRole("radio", { name: "Dark" }).click();
		await app.launch("/appearance");
		await expect(getHeading(page)).toHaveCSS("color", "rgb(255, 255, 255)");
	});
});
