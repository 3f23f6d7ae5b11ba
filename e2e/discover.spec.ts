import type { Page } from "@playwright/test";
import { getCuratedTitle } from "../dev/fake-servers/catalog/catalog";
import { listCast } from "../dev/fake-servers/tmdb/people";
import { COLLECTION } from "../dev/fake-servers/tmdb/titles";
import type { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";
import { getMoviePath, getRadarr } from "./support/household";

test.describe("Discover", () => {
	const getTile = (app: AppDriver, page: Page, name: RegExp) =>
		app.getExposed(page.getByRole("link", { name })).first();

	test("lists the movies of a genre", async ({ app, page }) => {
		await app.connect("radarr");
		await app.navigate("/discover");
		await page.getByRole("link", { name: "Adventure films" }).click();

		await expect(getTile(app, page, /^Ocean of Glass/)).toBeVisible();
	});

	test("leads from the cast of a movie to that person's credits", async ({ app, page }) => {
		await app.connect("radarr");
		await app.navigate(getMoviePath("Marigold"));
		const [member] = listCast(getCuratedTitle("movie", "Marigold"));
		await page.getByRole("link", { name: member?.name }).click();

		await expect(getTile(app, page, new RegExp(`^Marigold.*${member?.character}`))).toBeVisible();
	});

	test("finds a person by name", async ({ app, page }) => {
		await app.connect("radarr");
		await app.navigate("/discover");
		await app.getButton("Search for people").click();
		await page.getByRole("searchbox", { name: "Search for people" }).fill(" ada  FALK ");

		await expect(app.getText("Bruno Aldous")).toBeHidden();
		await expect(app.getText("Ada Falk")).toBeVisible();
	});

	test("adds the selected missing movies of a collection", async ({ app, page, stack }) => {
		await app.connect("radarr");
		await app.navigate(getMoviePath("Ocean's Edge"));
		await page.getByRole("link", { name: COLLECTION.name }).click();
		await app.getButton("Add the missing films").click();
		await page.getByRole("checkbox", { name: "The Silent Ocean" }).click();
		await app.getButton("Add 2 films to Radarr").click();

		await expect(app.getText("4 of 5 in your library")).toBeVisible();
		const addedTitles = getRadarr(stack).library.titles.filter(({ addRequest }) => addRequest);
		expect(addedTitles.map(({ catalog }) => catalog.title)).toEqual([
			"Under a Paper Ocean",
			"Ocean's Edge",
		]);
	});

	for (const [title, expectedState] of [
		["Dark Side Diner", "Requested"],
		["Ocean of Glass", "Downloading"],
		["The Last Orchard", "In library"],
	] as const) {
		test(`the tile of ${title} says ${expectedState}`, async ({ app, page }) => {
			await app.connect("radarr", "seerr");
			await app.navigate("/discover/list/trending-movies");

			await expect(getTile(app, page, new RegExp(`^${title}`))).toContainText(expectedState);
		});
	}

	test("shows a 4K request on the title's page", async ({ app }) => {
		await app.connect("seerr");
		await app.navigate(getMoviePath("Dark Side Diner"));

		await expect(app.getText("Seerr, 4K: Awaiting approval")).toBeVisible();
	});

	test("says 4K when only that copy of a movie can be requested", async ({ app }) => {
		await app.connect("seerr");
		await app.navigate(getMoviePath("Marigold"));
		await app.getButton("Request in 4K").click();

		await expect(app.getButton("Request film in 4K")).toBeEnabled();
	});

	test("opens a movie in the library after it has reached Radarr and Refresh is pressed", async ({
		app,
		stack,
	}) => {
		await app.connect("radarr", "seerr");
		await app.navigate(getMoviePath("Marigold"));
		await expect
			.poll(() =>
				stack
					.listRequests("radarr")
					.map(({ path }) => path)
					.join(),
			)
			.toContain("/v3/movie");
		await expect(app.getButton("Add to library")).toBeVisible();
		getRadarr(stack).library.addTitle(getCuratedTitle("movie", "Marigold"), {});
		await app.getButton("Refresh").click();

		await expect(app.getButton("Open in library")).toBeVisible();
		await expect(app.getButton("Add to library")).toBeHidden();
	});

	test("offers to enter a token when TMDB rejects it while titles are shown", async ({
		app,
		stack,
	}) => {
		await app.connect("radarr");
		await app.navigate("/discover");
		await expect(app.getText("No. 1 this week")).toBeVisible();
		stack.setFault("tmdb", { type: "status", status: 401 });
		await app.getButton("Refresh").click();

		await expect(app.getButton("Enter TMDB token")).toBeVisible();
	});
});
