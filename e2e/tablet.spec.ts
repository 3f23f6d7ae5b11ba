import { expect, test } from "./support/fixtures";
import { getQueueRow, openView } from "./support/queue-driver";

const LANDSCAPE = { width: 1180, height: 820 };
const PORTRAIT = { width: 820, height: 1180 };

test.use({ viewport: LANDSCAPE });

test.describe("Instances", () => {
	test.beforeEach(async ({ app }) => {
		await app.connect("sonarr", "radarr");
		await app.navigate("/instances");
	});

	test("shows an instance beside the list", async ({ app, page }) => {
		await app.getButton(/^Radarr, Online/).click();

		await expect(page.getByRole("heading", { name: "Instances" })).toBeVisible();
		await expect(app.getButton("Edit Radarr")).toBeVisible();
	});

	test("Back leads to the list, also after a second row was opened", async ({ app, page }) => {
		await app.getButton(/^Radarr, Online/).click();
		await app.getButton(/^Sonarr, Online/).click();
		await expect(app.getButton("Edit Sonarr")).toBeVisible();

		await app.getButton("Back").last().click();

		await expect(page).toHaveURL(/\/instances$/);
		await expect(app.getText("No instance is open")).toBeVisible();
	});

	test("a narrower window keeps the open detail and hides the list", async ({ app, page }) => {
		await app.getButton(/^Radarr, Online/).click();

		await page.setViewportSize({ width: 999, height: 820 });

		await expect(app.getButton("Edit Radarr")).toBeVisible();
		await expect(page.getByRole("heading", { name: "Instances" })).toBeHidden();
	});
});

test.describe("Queue", () => {
	test.beforeEach(async ({ app, page }) => {
		await app.connect("radarr", "qbittorrent");
		await app.navigate("/queue");
		await expect(getQueueRow(page, "debian")).toBeVisible();
		await getQueueRow(page, "Whiteout").filter({ hasText: "Radarr" }).click();
		await expect(page).toHaveURL(/\/download\//);
	});

	test("marks the row whose download is shown beside the list", async ({ page }) => {
		await expect(getQueueRow(page, "Whiteout").getByTestId("open-row")).toBeVisible();
	});
});

test.describe("rotating the tablet", () => {
	test("keeps the view and the filter of Queue", async ({ app, page }) => {
		await app.connect("qbittorrent");
		await app.navigate("/queue");
		await openView(page, "Problems");
		await app.getButton("Filter by name").click();
		await page.getByRole("searchbox").fill("Whiteout");

		await page.setViewportSize(PORTRAIT);

		await expect(app.getText("No download is open")).toBeHidden();
		await expect(page.getByRole("tab", { name: "Problems 1", selected: true })).toBeVisible();
		await expect(page.getByRole("searchbox")).toHaveValue("Whiteout");
	});
});
