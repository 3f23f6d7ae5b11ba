import type { FakeRadarr } from "../dev/fake-servers/radarr/server";
import { FAKE_INSTANCE_NAMES } from "../dev/test-logins";
import { expect, test } from "./support/fixtures";

const LOW_DISK = { path: "/data", label: "", freeSpace: 18e9, totalSpace: 8e12 };

test("opens the latest arrival from its artwork", async ({ app, page, stack }) => {
	await stack
		.getService<FakeRadarr>("radarr")
		.addHistoryEvent({ event: "imported", title: "Low Tide" });
	await app.connect("radarr");

	await app.getButton(/arrived since yesterday Low Tide/).click();

	await expect(page.getByRole("heading", { name: "Low Tide" })).toBeVisible();
});

test("shows what comes next when nothing has arrived", async ({ app, stack }) => {
	const body = JSON.stringify({ records: [], totalRecords: 0 });
	stack.setFault("sonarr", { type: "status", status: 200, body, match: "/history" });

	await app.connect("sonarr");

	await expect(app.getButton(/^Up next/)).toBeVisible();
});

test("keeps the order of the cards across a launch", async ({ app }) => {
	await app.connect("seerr", "tautulli");
	await app.getButton("Arrange").click();
	await app.getButton("Move Tautulli up").click();

	await app.launch();

	await expect(app.getButton(/^(Seerr|Tautulli) \d/)).toHaveText([/^Tautulli/, /^Seerr/]);
});

test("hides a section", async ({ app }) => {
	await app.connect("tautulli");
	await expect(app.getText("Streaming now")).toBeVisible();

	await app.getButton("Arrange").click();
	await app.sheet.getByRole("switch", { name: "Streaming now" }).click();
	await app.getButton("Done").click();

	await expect(app.getText("Streaming now")).toHaveCount(0);
});

test("shows the sections below a long stack at the first scroll", async ({ app, page }) => {
	await app.connect(...FAKE_INSTANCE_NAMES);
	await app.getButton(/^Sonarr \d/).hover();
	await expect(app.getText("Streaming now")).toHaveCount(0);

	await page.mouse.wheel(0, 100);

	await expect(app.getText("Streaming now")).toBeVisible();
});

test("the Queue tab counts the downloads that have a problem", async ({ app, page }) => {
	await app.connect("radarr");

	await expect(
		page.getByRole("tab", { name: "Queue" }).getByTestId("destination-badge"),
	).toHaveText("2");
});

test("Requests counts the pending ones", async ({ app }) => {
	await app.connect("seerr");
	await app.navigate("/more");

	await expect(app.getButton("Requests").getByTestId("destination-badge")).toHaveText("4");
});

test.describe("a dismissed problem", () => {
	test.beforeEach(async ({ app, stack }) => {
		stack.getService<FakeRadarr>("radarr").setDisks([LOW_DISK]);
		await app.connect("radarr");
		await app.navigate("/problems");
		await app.getButton("Dismiss: A disk is almost full").click();
	});

	test("stays hidden after a launch", async ({ app }) => {
		await app.launch("/problems");

		await expect(app.getButton("Show 1 dismissed problem")).toBeVisible();
		await expect(app.getText("A disk is almost full")).toHaveCount(0);
	});

	test("returns when it changes", async ({ app, stack }) => {
		await expect(app.getText("A disk is almost full")).toHaveCount(0);
		stack.getService<FakeRadarr>("radarr").setDisks([{ ...LOW_DISK, freeSpace: 2e9 }]);

		await app.getButton("Refresh").click();

		await expect(app.getText("A disk is almost full")).toBeVisible();
	});
});

test("sizes follow the units chosen in Appearance", async ({ app, page, stack }) => {
	stack.getService<FakeRadarr>("radarr").setDisks([{ ...LOW_DISK, freeSpace: 500 * 2 ** 30 }]);
	await app.connect("radarr");
	await expect(app.getText("537 GB free")).toBeVisible();

	await app.navigate("/appearance");
	await page.getByRole("radio", { name: /^GiB/ }).click();
	await page.getByRole("tab", { name: "Dashboard" }).click();

	await expect(app.getText("500 GiB free")).toBeVisible();
});
