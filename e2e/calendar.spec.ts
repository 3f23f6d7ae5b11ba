import { addMonths } from "~/models/calendar/calendar";
import type { FakeSonarr } from "../dev/fake-servers/sonarr/server";
import { expect, test } from "./support/fixtures";

const monthFormat = new Intl.DateTimeFormat("en-GB", {
	month: "long",
	year: "numeric",
	timeZone: "UTC",
});

function formatMonthFromNow(monthCount: number): string {
	return monthFormat.format(new Date(addMonths(new Date().toISOString().slice(0, 7), monthCount)));
}

test("moves to the next month on a swipe, and back with Today", async ({ app, page }) => {
	await app.connect("sonarr");
	await app.navigate("/calendar");
	await page.getByRole("radiogroup").hover({ position: { x: 320, y: 100 } });
	await page.mouse.down();
	await page.mouse.move(40, 300, { steps: 8 });
	await page.mouse.up();
	await expect(page.getByRole("heading", { name: formatMonthFromNow(1) })).toBeVisible();

	await app.getButton("Today").click();
	await expect(page.getByRole("heading", { name: formatMonthFromNow(0) })).toBeVisible();
});

test.describe("in UTC+2", () => {
	test.use({ timezoneId: "Africa/Johannesburg" });

	test("shows an episode at 02:00 UTC at 04:00", async ({ app, page, stack }) => {
		const now = new Date(Date.now() + 2 * 3_600_000).toISOString();
		stack.getService<FakeSonarr>("sonarr").addEpisode({
			title: "Northbound",
			name: "Early Start",
			airsAt: `${now.slice(0, 7)}-15T02:00:00Z`,
		});
		await app.connect("sonarr");
		await page.getByRole("tab", { name: "Calendar" }).click();
		await page.getByRole("radio", { name: / 15 / }).click();
		await expect(app.getButton(/Early Start/)).toContainText("04:00");
	});
});

test.describe("in the United States", () => {
	test.use({ locale: "en-US" });

	test("starts the week on Sunday", async ({ app, page }) => {
		await app.connect("sonarr");
		await app.navigate("/calendar");
		await expect(page.getByRole("radio").first()).toHaveAccessibleName(/^Sunday/);
	});
});

test("the dashboard's upcoming row shows its later titles once it is scrolled", async ({
	app,
	page,
}) => {
	await app.connect("sonarr");
	const tiles = page.getByRole("button", { name: / (Today|Tomorrow|\w{3},? \d+ \w+)/ });
	await expect(tiles).toHaveCount(6);
	await tiles.last().scrollIntoViewIfNeeded();
	await expect.poll(() => tiles.count()).toBeGreaterThan(6);
});
