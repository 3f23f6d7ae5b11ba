import type { FakeRadarr } from "../dev/fake-servers/radarr/server";
import type { AppDriver } from "./support/app-driver";
import { doubleTap } from "./support/double-tap";
import { expect, test, WITH_ANIMATIONS } from "./support/fixtures";
import { getQueueRow, openRowMenu } from "./support/queue-driver";

test.use(WITH_ANIMATIONS);

/** A click while the sheet opens or grows would scroll it away from its position. */
async function waitForPlan(app: AppDriver): Promise<void> {
	await expect(app.getText(/^What will happen$/)).toBeVisible();
	await expect(app.getButton("Cancel")).toBeInViewport({ ratio: 1 });
	await (await app.getButton("Cancel").elementHandle())?.waitForElementState("stable");
}

test("a double tap on Approve leaves the next request pending", async ({ app, page }) => {
	await app.connect("seerr");
	await app.navigate("/requests");
	const nextButton = app.getButton("Approve Wolf Hour");

	await doubleTap(page, app.getButton("Approve Marigold"), nextButton);

	await expect(app.getText("Approved Marigold")).toBeVisible();
	await page.getByRole("tab", { name: "All" }).click();
	await expect(page.getByRole("group", { name: "Marigold" })).toContainText("On its way");
	await expect(page.getByRole("group", { name: "Wolf Hour" })).toContainText("Pending");
});

test("a double tap does not confirm the deletion of a download's files", async ({
	app,
	page,
	stack,
}) => {
	await app.connect("deluge");
	await app.navigate("/queue");
	await openRowMenu(page, "openSUSE");
	await app.getButton("Remove").click();
	await waitForPlan(app);
	await page.getByRole("checkbox", { name: "Also delete the data" }).click();
	await waitForPlan(app);

	await doubleTap(page, app.getButton("Remove and delete files"), app.getButton("Delete files"));

	await app.getButton("Cancel").click();
	await expect(getQueueRow(page, "openSUSE")).toBeVisible();
	expect(stack.downloads.removals).toEqual([]);
});

test("a double tap does not confirm the deletion of a title's files", async ({
	app,
	page,
	stack,
}) => {
	const { radarr } = await app.connect("radarr");
	await app.navigate(`/title/${radarr}/6`);
	await app.getButton("More actions").click();
	await app.getButton("Delete from Radarr").click();
	await waitForPlan(app);
	await app.sheet.getByRole("checkbox", { name: /^Also delete the files/ }).click();
	await waitForPlan(app);

	await doubleTap(page, app.getButton("Continue"), app.getButton("Delete title and files"));

	await app.getButton("Cancel").click();
	expect(stack.getService<FakeRadarr>("radarr").library.deletions).toEqual([]);
});

test("a double tap on the calendar's arrow moves two months", async ({ app, page }) => {
	await page.clock.setFixedTime("2027-03-10T12:00:00Z");
	await app.connect("sonarr");
	await app.navigate("/calendar");
	const arrow = app.getButton("Next month");

	await doubleTap(page, arrow, arrow);

	await expect(app.getText("May 2027")).toBeVisible();
});
