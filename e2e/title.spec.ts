import type { FakeSonarr } from "../dev/fake-servers/sonarr/server";
import { expect, test } from "./support/fixtures";
import { MAX_MOUNTED_ROW_COUNT } from "./support/library";

test("shows a series' episodes within the first screen and a half", async ({ app, page }) => {
	const ids = await app.connect("sonarr", "qbittorrent");
	await app.navigate(`/title/${ids.sonarr}/1`);
	await expect(app.getText(/^Downloads$/)).toBeVisible();
	const box = await page.getByTestId("status-row").first().boundingBox();
	expect(box?.y).toBeLessThan(1.5 * (page.viewportSize()?.height ?? 0));
});

test("mounts only the episodes near the viewport in a season of 500", async ({
	app,
	page,
	stack,
}) => {
	const sonarr = stack.getService<FakeSonarr>("sonarr");
	for (let number = 9; number <= 500; number += 1)
		sonarr.addEpisode({
			title: "Night Signal",
			name: `Broadcast ${number}`,
			airsAt: "2020-01-01T20:00:00Z",
		});
	const ids = await app.connect("sonarr");
	await app.navigate(`/title/${ids.sonarr}/1`);
	await expect(app.getText("Broadcast 500")).toBeVisible();
	expect(await page.getByTestId("status-row").count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});
