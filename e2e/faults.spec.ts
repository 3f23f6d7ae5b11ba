import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";

test.describe("polling", () => {
	const POLL_PATTERN = /maindata|queue|get_activity/;
	/** Longer than the poll interval, and shorter than the status interval. */
	const OBSERVATION_MS = 20_000;

	/** Advances the page's clock and returns the polls that this caused. */
	async function listPolls(page: Page): Promise<string[]> {
		const urls: string[] = [];
		page.on("request", (request) => urls.push(request.url()));
		await page.clock.fastForward(OBSERVATION_MS);
		// Requests are reported in order, so every poll precedes this one.
		await page.evaluate(() => fetch("/manifest.webmanifest").then(({ ok }) => ok));
		return urls.filter((url) => POLL_PATTERN.test(url));
	}

	test.beforeEach(async ({ app, page }) => {
		await page.clock.install();
		await app.connect("sonarr", "qbittorrent", "tautulli");
		await app.navigate("/stats");
		await expect(app.getText(/stream/).first()).toBeVisible();
		await app.navigate("/queue");
		await expect(app.getText(/Sonarr\s· qBittorrent/).first()).toBeVisible();
	});

	// A read that began while the screen was visible can send further requests, so this test waits
	// for two consecutive observations without a poll.

	test("stops on a hidden page", async ({ page }) => {
		await page.evaluate(() => {
			Object.defineProperty(document, "visibilityState", { value: "hidden" });
			document.dispatchEvent(new Event("visibilitychange", { bubbles: true }));
		});
		await expect
			.poll(async () => [await listPolls(page), await listPolls(page)].flat())
			.toEqual([]);
	});
});
