import type { Page } from "@playwright/test";
import type { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";

test.describe("Indexer search", () => {
	async function enterTerm(app: AppDriver, page: Page): Promise<void> {
		await app.connect("prowlarr");
		await app.navigate("/indexers");
		await app.getButton("Search indexers").click();
		await page.getByRole("searchbox", { name: "Release name" }).fill("ocean");
	}

	test("searches one category of one indexer", async ({ app, page, stack }) => {
		await enterTerm(app, page);
		await app.getButton("All categories").click();
		await page.getByRole("radio", { name: "Films" }).click();
		await app.getButton("All indexers").click();
		await page.getByRole("radio", { name: "Archive Commons" }).click();
		await app.getButton("Search").click();

		await expect(app.getText("2 releases")).toBeVisible();
		const searches = stack.listRequests("prowlarr").filter(({ path }) => path.includes("/search"));
		expect(searches).toMatchObject([
			{ path: expect.stringContaining("categories=2000&indexerIds=1") },
		]);
	});

	test("sorts the results by size", async ({ app, page }) => {
		await enterTerm(app, page);
		await app.getButton("Search").click();
		await expect(app.getText("8 releases")).toBeVisible();
		await app.getButton("Newest").click();
		await page.getByRole("radio", { name: "Largest" }).click();

		const listSizes = () =>
			app
				.getText(/[\d.]+\sGB/)
				.evaluateAll((elements) =>
					elements
						.sort(
							(first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
						)
						.map((element) => Number(/([\d.]+)\sGB/.exec(element.textContent ?? "")?.[1])),
				);
		await expect(async () => {
			const sizes = await listSizes();
			expect(sizes.length).toBeGreaterThan(3);
			expect(sizes).toEqual([...sizes].sort((first, second) => second - first));
		}).toPass();
	});
});

test("an indexer that fails in Prowlarr and in Radarr is one problem", async ({ app }) => {
	await app.connect("radarr", "prowlarr");
	await app.navigate("/problems");

	await expect(app.getText(/Prowlarr/).first()).toBeVisible();
	await expect(app.getText(/Indexers unavailable/)).toHaveCount(1);
});
