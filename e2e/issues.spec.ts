import { expect, test } from "./support/fixtures";
import { getSeerr } from "./support/household";

test.describe("Issues", () => {
	test("leads from Problems to the comments of an open issue", async ({ app, page }) => {
		await app.connect("seerr");
		await app.navigate("/problems");
		await expect(app.getText("2 reported issues are open")).toBeVisible();
		await app.getButton("Review issues").click();
		await page.getByRole("link", { name: /Quiet Harbor/ }).click();

		await expect(app.getText("Is it the same on the tablet?")).toBeVisible();
	});

	test("sends a reply", async ({ app, page, stack }) => {
		const { seerr } = await app.connect("seerr");
		await app.navigate(`/issues/${seerr}/2`);
		const field = page.getByRole("textbox", { name: "Reply to Theo" });
		await field.fill("  Getting a new copy.\n");
		await app.getButton("Send reply").click();

		await expect(field).toHaveValue("");
		await expect(app.getText("Getting a new copy.")).toBeVisible();
		expect(getSeerr(stack).issues[1]?.comments.at(-1)?.message).toBe("Getting a new copy.");
	});

	test("keeps the text of a reply that is refused", async ({ app, page, stack }) => {
		getSeerr(stack).settings.csrfProtection = true;
		const { seerr } = await app.connect("seerr");
		await app.navigate(`/issues/${seerr}/2`);
		const field = page.getByRole("textbox", { name: "Reply to Theo" });
		await field.fill("Getting a new copy.");
		await app.getButton("Send reply").click();

		await expect(app.getText("Enable CSRF Protection")).toBeVisible();
		await expect(field).toHaveValue("Getting a new copy.");
	});

	for (const [issueId, label, expectedStatus] of [
		[2, "Mark as resolved", "resolved"],
		[1, "Reopen", "open"],
	] as const) {
		test(`${label} gives an issue the status ${expectedStatus}`, async ({ app, stack }) => {
			const { seerr } = await app.connect("seerr");
			await app.navigate(`/issues/${seerr}/${issueId}`);
			await app.getButton(label).click();

			const getStatus = () => getSeerr(stack).issues.find(({ id }) => id === issueId)?.status;
			await expect.poll(getStatus).toBe(expectedStatus);
		});
	}

	for (const [issueId, expectedSubject] of [
		[2, "Low Tide · Radarr"],
		[3, "Quiet Harbor · S01E03"],
	] as const) {
		test(`opens Replace for ${expectedSubject}`, async ({ app }) => {
			const { seerr } = await app.connect("seerr", "radarr", "sonarr");
			await app.navigate(`/issues/${seerr}/${issueId}`);
			await app.getButton("Replace the file").click();

			await expect(app.sheet).toContainText(expectedSubject);
		});
	}
});
