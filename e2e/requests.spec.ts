import type { Page } from "@playwright/test";
import { getCuratedTitle } from "../dev/fake-servers/catalog/catalog";
import { REQUEST_STATUS } from "../dev/fake-servers/seerr/requests";
import type { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";
import { findRequest, getCard, getMoviePath, getRadarr, getSeerr } from "./support/household";

test.describe("Requests", () => {
	async function openRequests(app: AppDriver, page: Page, filter: string): Promise<void> {
		await app.connect("seerr", "radarr", "sonarr");
		await app.navigate("/requests");
		await page.getByRole("tab", { name: filter }).click();
	}

	test("approves a movie with another profile and root folder", async ({ app, page, stack }) => {
		await openRequests(app, page, "Pending");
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

	test("changes the seasons of a request that stays pending", async ({ app, page, stack }) => {
		await openRequests(app, page, "Pending");
		await app.getButton("More actions for Wolf Hour").click();
		await app.getButton(/^Change before approving/).click();
		await page.getByRole("checkbox", { name: "Season 1" }).click();
		await page.getByRole("checkbox", { name: "Season 3" }).click();
		await app.getButton("Save without approving").click();

		await expect(app.getText("Saved the changes to Wolf Hour")).toBeVisible();
		expect(findRequest(stack, "Wolf Hour")).toMatchObject({
			status: REQUEST_STATUS.pending,
			seasonNumbers: [2, 3],
		});
	});

	test("keeps an added season ticked while the approval is pending", async ({
		app,
		page,
		stack,
	}) => {
		await openRequests(app, page, "Pending");
		await app.getButton("More actions for Wolf Hour").click();
		await app.getButton(/^Change before approving/).click();
		const season = page.getByRole("checkbox", { name: "Season 3" });
		await season.click();
		stack.setFault("seerr", { type: "hang", match: "/approve" });
		const tmdbId = getCuratedTitle("series", "Wolf Hour").tmdbId;
		const seasonsResponse = page.waitForResponse((response) =>
			response.url().includes(`/seerr/api/v1/tv/${tmdbId}`),
		);
		await app.getButton("Save and approve").click();
		await (await seasonsResponse).finished();

		await app.getButton(/^Quality profile/).click();
		await expect(season).toBeChecked();
	});

	test("deletes a request after saying that its download continues", async ({
		app,
		page,
		stack,
	}) => {
		await openRequests(app, page, "Approved");
		await app.getButton("More actions for Ocean of Glass").click();
		await app.getButton("Delete request").click();
		await expect(app.sheet).toContainText("The download isn't stopped");
		await app.getButton("Delete request").click();

		await expect(app.getText("Request deleted")).toBeVisible();
		expect(findRequest(stack, "Ocean of Glass")).toBeUndefined();
	});

	test("lists only the requests of the chosen user", async ({ app, page }) => {
		await openRequests(app, page, "Pending");
		await app.getButton("Requested by: Everyone").click();
		await page.getByRole("radio", { name: "Jonas" }).click();

		await expect(page.getByRole("button", { name: /^Approve / })).toHaveAccessibleName(
			"Approve Wolf Hour",
		);
	});

	test("shows the download of a request that was just approved", async ({ app, page }) => {
		await openRequests(app, page, "Failed");
		await app.getButton("Retry Timberline").click();
		await page.getByRole("tab", { name: "Approved" }).click();

		await expect(getCard(page, "Timberline")).toContainText(/Downloading.*\d+%/);
	});

	test("shows why an approved request is missing", async ({ app, page, stack }) => {
		getRadarr(stack).library.getByName("Dust Choir").monitored = false;
		await openRequests(app, page, "Approved");

		await expect(getCard(page, "Dust Choir")).toContainText(/not monitored/i);
	});

	test("shows that the manager is searching for an approved request", async ({
		app,
		page,
		stack,
	}) => {
		const { commands, library } = getRadarr(stack);
		const body = { name: "MoviesSearch", movieIds: [library.getByName("Dust Choir").id] };
		commands.push({ id: 1, body, message: "", status: "started" });
		await openRequests(app, page, "Approved");

		await expect(getCard(page, "Dust Choir")).toContainText("Radarr is searching");
	});

	test("says that a request failed when Seerr cannot pass it on", async ({ app, page, stack }) => {
		getSeerr(stack).settings.canReachManagers = false;
		await openRequests(app, page, "Pending");
		await app.getButton("Approve Marigold").click();

		await expect(app.getText("The request failed")).toBeVisible();
	});

	test("can approve a request whose title cannot be read", async ({ app, stack }) => {
		stack.setFault("seerr", { type: "status", status: 500, match: "/movie/" });
		const { seerr } = await app.connect("seerr");
		await app.navigate(`/requests/${seerr}/${findRequest(stack, "Marigold")?.id}`);
		await app.getButton(/^Approve TMDB title/).click();

		await expect.poll(() => findRequest(stack, "Marigold")?.status).toBe(REQUEST_STATUS.approved);
	});

	test("requests a movie for another user", async ({ app, page, stack }) => {
		await app.connect("seerr");
		await app.navigate(getMoviePath("Last Tram Home"));
		await app.getButton("Request").click();
		await app.getButton(/^Request for.*Admin/).click();
		await page.getByRole("radio", { name: "Maya" }).click();
		await app.getButton("Request film").click();

		await expect.poll(() => findRequest(stack, "Last Tram Home")?.requesterName).toBe("Maya");
	});
});
