import type { Page } from "@playwright/test";
import { ABSENT_FIELDS, UNKNOWN_ENUM_VALUES } from "../dev/fake-servers/record-faults";
import { FAKE_INSTANCE_NAMES } from "../dev/test-logins";
import { expect, test } from "./support/fixtures";

const SCREENS = [
	["/", "Dashboard"],
	["/library", "Library"],
	["/calendar", "Calendar"],
	["/queue", "Queue"],
	["/activity", "Activity"],
	["/search?term=ocean", "Search"],
	["/requests", "Requests"],
	["/stats", "Stats"],
	["/indexers", "Indexers"],
	["/problems", "Problems"],
] as const;

const FAULTS = {
	"absent fields": ABSENT_FIELDS,
	"unknown enum values": UNKNOWN_ENUM_VALUES,
	"server errors": { type: "status", status: 500 },
} as const;

for (const [faultName, fault] of Object.entries(FAULTS)) {
	test(`every list renders without a skeleton or a raw value when all services answer with ${faultName}`, async ({
		app,
		page,
		stack,
	}) => {
		for (const name of FAKE_INSTANCE_NAMES) stack.setFault(name, fault);
		await app.connect(...FAKE_INSTANCE_NAMES);
		for (const [path, heading] of SCREENS) {
			await app.navigate(path);
			await expect(page.getByRole("heading", { name: heading, exact: true })).toBeVisible();
			await expect(
				app.getExposed(page.getByTestId("skeleton")),
				`skeletons on ${path}`,
			).toHaveCount(0);
			await expect(
				app.getText(/undefined|NaN|futureValue|\{\{/),
				`raw values on ${path}`,
			).toHaveCount(0);
		}
	});
}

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

	test("continues on a visible screen", async ({ page }) => {
		await listPolls(page);
		await expect.poll(() => listPolls(page)).not.toEqual([]);
	});

	// A read that began while the screen was visible can send further requests, so these tests wait
	// for two consecutive observations without a poll.
	test("stops on a hidden screen", async ({ app, page }) => {
		await app.navigate("/more");
		await expect(app.getText("Appearance")).toBeVisible();
		await expect
			.poll(async () => [await listPolls(page), await listPolls(page)].flat())
			.toEqual([]);
	});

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
