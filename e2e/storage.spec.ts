import { expect, test } from "./support/fixtures";
import { confirmCleanup, reviewRows } from "./support/storage";

test("deleting a season shows its outcome and the measured gain", async ({ app, page }) => {
	await app.connect("sonarr");
	await app.navigate("/storage/largest");
	await page.getByRole("tab", { name: "Seasons" }).click();
	await reviewRows(app, page, "Season 1");
	await page.getByRole("radio", { name: /^Delete the files/ }).click();

	await confirmCleanup(app);

	await expect(app.getText(/\d+ files deleted.*Unmonitored/)).toBeVisible();
	await expect(app.getText(/^\+[\d.]+\sGB$/)).toBeVisible();
});

test("with 20,000 titles and 10,000 torrents it opens with a few requests and no library download", async ({
	app,
	stack,
}) => {
	test.slow();
	stack.reset({ itemCounts: { radarr: 20_000, qbittorrent: 10_000 } });
	const names = ["radarr", "qbittorrent", "tautulli", "seerr"] as const;
	await app.connect(...names);
	await app.navigate("/library");
	await expect(app.getText(/20,000/).first()).toBeVisible({ timeout: 60_000 });
	const earlierCounts = names.map((name) => stack.listRequests(name).length);

	await app.navigate("/storage");
	await expect(app.getButton(/^No plays recorded.*≤/)).toBeVisible({ timeout: 60_000 });

	const urls = names
		.flatMap((name, index) => stack.listRequests(name).slice(earlierCounts[index]))
		.map(({ path }) => path);
	const dataUrls = urls.filter((url) => !/mediacover/i.test(url));
	expect(dataUrls.filter((url) => /\/api\/v3\/movie\b/.test(url))).toEqual([]);
	expect(dataUrls.length).toBeLessThan(30);
});
