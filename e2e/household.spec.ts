import { getRadarr, getSeerr, getTautulli } from "../dev/testing/household";
import { expect, test } from "./support/fixtures";

test.describe("Requests", () => {
	test("approves a movie with another profile and root folder", async ({ app, page, stack }) => {
		await app.connect("seerr", "radarr", "sonarr");
		await app.navigate("/requests");
		await page.getByRole("tab", { name: "Pending" }).click();
		await app.getButton("More actions for Marigold").click();
		await app.getButton(/^Change before approving/).click();
		await app.getButton(/^Quality profile/).click();
		await page.getByRole("radio", { name: "Ultra-HD" }).click();
		await app.getButton(/^Root folder/).click();
		await page.getByRole("radio", { name: "/archive/movies" }).click();
		await app.getButton("Save and approve").click();

		await expect(app.getText("Approved Marigold")).toBeVisible();
		expect(getRadarr(stack).library.getByName("Marigold")).toMatchObject({
			qualityProfileId: 4,
			rootFolderPath: "/archive/movies",
		});
	});
});

test.describe("Issues", () => {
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
});

test.describe("Stats", () => {
	test("stops a stream with a message", async ({ app, page, stack }) => {
		await app.connect("tautulli");
		await app.navigate("/stats");
		await app.getButton(/^Northbound/).click();
		await app.getButton("Stop this stream").click();
		await page.getByRole("textbox", { name: "Message" }).fill("Bedtime");
		await app.getButton("Stop stream").click();

		await expect(app.getText("Stopped Jonas's stream")).toBeVisible();
		expect(getTautulli(stack).stopMessages).toEqual(["Bedtime"]);
	});
});
