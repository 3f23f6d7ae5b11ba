import type { FakeRadarr } from "../dev/fake-servers/radarr/server";
import type { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";

const LOW_TIDE_PATH = "/data/movies/Low Tide/Low Tide (2020) Bluray-1080p.mkv";

async function openMovie(app: AppDriver) {
	const ids = await app.connect("radarr");
	await app.navigate(`/title/${ids.radarr}/6`);
}

test.describe("deleting a movie's file", () => {
	test.beforeEach(async ({ app, page }) => {
		await openMovie(app);
		await page.getByTestId("file-card").click();
		await app.getButton("Delete file").click();
	});

	test("shows the movie as missing after the second confirmation", async ({ app, stack }) => {
		await app.getButton("Continue").click();
		await app.getButton("Delete 1 file").click();
		await expect(app.getButton("Search now")).toBeVisible();
		expect(stack.disk.hasFile(LOW_TIDE_PATH)).toBe(false);
	});
});

test("Replace blocklists the release, keeps the file and lets the user choose", async ({
	app,
	page,
	stack,
}) => {
	await openMovie(app);
	await app.getButton("Replace").click();
	await app.sheet.getByText("Let me choose").click();
	await app.getButton("Choose a replacement").click();
	await expect(page.getByTestId("release-row").first()).toBeVisible();
	expect([...stack.getService<FakeRadarr>("radarr").activity.blocklist]).toEqual([
		"Low.Tide.2020.Bluray.1080p-LUMEN",
	]);
	expect(stack.disk.hasFile(LOW_TIDE_PATH)).toBe(true);
});
