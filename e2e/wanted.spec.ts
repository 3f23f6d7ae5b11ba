import type { FakeSonarr } from "../dev/fake-servers/sonarr/server";
import { addMissingEpisode, rejectEveryRelease } from "../dev/testing/fake-backlog";
import { expect, test } from "./support/fixtures";

test("grabs a release for a missing episode in four taps from the Dashboard", async ({
	app,
	page,
	stack,
}) => {
	const episode = addMissingEpisode(stack);
	await app.connect("sonarr");

	await page.getByRole("link", { name: /^Wanted: \d+ missing in Sonarr$/ }).click();
	await app.getButton(/^Northbound.*Kindred Lantern/).click();
	await app.getButton("Choose a release").click();
	await page.getByRole("button", { name: /: Northbound.*LUMEN/ }).click();

	const { activity } = stack.getService<FakeSonarr>("sonarr");
	await expect
		.poll(() => activity.listTracked().flatMap(({ release }) => release.items))
		.toContain(episode);
});

test.describe("Find out why", () => {
	test.beforeEach(async ({ app, stack }) => {
		rejectEveryRelease(addMissingEpisode(stack));
		await app.connect("sonarr");
		await app.navigate("/wanted");
		await app.getButton(/^Northbound.*Kindred Lantern/).click();
		await app.getButton("Find out why").click();
		await expect(app.getText("Every release was rejected")).toBeVisible();
	});

	test("offers the profile as the fix for a rejected quality", async ({ app }) => {
		await app.getButton("Change profile").click();
		await expect(app.sheet).toContainText("Quality profile");
	});
});
