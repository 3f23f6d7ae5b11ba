import type { FakeTautulli } from "../dev/fake-servers/tautulli/server";
import { DAY_MS } from "../src/models/duration";
import type { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";

test.describe("Stats", () => {
	async function openStream(app: AppDriver): Promise<void> {
		await app.connect("tautulli");
		await app.navigate("/stats");
		await app.getButton(/^Northbound/).click();
	}

	test("says why a stream transcodes", async ({ app }) => {
		await openStream(app);

		await expect(app.sheet).toContainText("The quality is limited to 4 Mbps 720p");
	});

	test("stops a stream with a message", async ({ app, page, stack }) => {
		await openStream(app);
		await app.getButton("Stop this stream").click();
		await page.getByRole("textbox", { name: "Message" }).fill("Bedtime");
		await app.getButton("Stop stream").click();

		await expect(app.getText("Stopped Jonas's stream")).toBeVisible();
		expect(stack.getService<FakeTautulli>("tautulli").stopMessages).toEqual(["Bedtime"]);
	});

	test("names Plex Pass when stopping is refused", async ({ app, stack }) => {
		stack.getService<FakeTautulli>("tautulli").settings.hasPlexPass = false;
		await openStream(app);
		await app.getButton("Stop this stream").click();
		await app.getButton("Stop stream").click();

		await expect(app.getText("Stopping needs Plex Pass")).toBeVisible();
	});

	test("counts the plays of 90 days", async ({ app, page, stack }) => {
		const { plays } = stack.getService<FakeTautulli>("tautulli");
		plays.splice(3);
		for (const play of plays) play.startedAt = Date.now() - 60 * DAY_MS;
		await app.connect("tautulli");
		await app.navigate("/stats");
		await page.getByRole("tab", { name: "90 days" }).click();

		await expect(page.getByRole("status").filter({ hasText: "3 plays" })).toBeVisible();
	});

	test("shows the chart when the rankings cannot be read", async ({ app, page, stack }) => {
		stack.setFault("tautulli", { type: "status", status: 500, match: "get_home_stats" });
		await app.connect("tautulli");
		await app.navigate("/stats");

		await expect(app.getText("The rankings couldn't be loaded")).toBeVisible();
		await expect(page.getByTestId("play-chart-plot")).toBeVisible();
	});
});
