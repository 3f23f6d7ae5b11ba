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
	test(`every list finishes loading when all services answer with ${faultName}`, async ({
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

test("sends no request from a hidden screen or a hidden page", async ({ app, page }) => {
	await page.clock.install();
	await app.connect("sonarr", "qbittorrent", "tautulli");
	for (const [path, text] of [
		["/stats", /stream/],
		["/queue", /Downloading/],
		["/more", /Appearance/],
	] as const) {
		await app.navigate(path);
		await expect(app.getText(text).first()).toBeVisible();
	}
	const requestedPaths: string[] = [];
	page.on("request", (request) => requestedPaths.push(request.url()));
	await page.clock.runFor(20_000);
	expect(requestedPaths.filter((url) => /maindata|queue|get_activity/.test(url))).toEqual([]);

	await app.navigate("/queue");
	await page.waitForResponse(/maindata/);
	await page.evaluate(() => {
		Object.defineProperty(document, "visibilityState", { value: "hidden" });
		document.dispatchEvent(new Event("visibilitychange", { bubbles: true }));
	});
	await page.clock.runFor(1000);
	requestedPaths.length = 0;
	await page.clock.fastForward("05:00");
	await page.evaluate(() => fetch("/manifest.webmanifest"));
	expect(requestedPaths.filter((url) => url.includes("/api"))).toEqual([]);
});
