import AxeBuilder from "@axe-core/playwright";
import { expect, type Locator, type Page, test } from "@playwright/test";
import { SCREENSHOT_VARIANTS, type ScreenshotProject, type Variant } from "./screenshot-variants";
import { listBrokenWords, setFontScale } from "./text-layout";

/** Resolves when the page's visible images are loaded and its layout has not changed for twenty frames. */
function waitForStableLayout(page: Page): Promise<void> {
	return page.evaluate(async () => {
		const deadline = performance.now() + 4000;
		let previousMarkup = "";
		for (let stableFrameCount = 0; stableFrameCount < 20 && performance.now() < deadline;) {
			await new Promise(requestAnimationFrame);
			const markup = document.body.innerHTML;
			const areImagesLoaded = [...document.images].every(
				(image) => image.complete || !image.checkVisibility(),
			);
			stableFrameCount = markup === previousMarkup && areImagesLoaded ? stableFrameCount + 1 : 0;
			previousMarkup = markup;
		}
	});
}

async function applyVariant(
	page: Page,
	{ viewport, colorScheme, fontScale }: Variant,
): Promise<void> {
	await page.emulateMedia({ colorScheme });
	await setFontScale(page, fontScale);
	await page.setViewportSize(viewport);
	await waitForStableLayout(page);
}

async function listSeriousViolations(page: Page): Promise<string[]> {
	const { violations } = await new AxeBuilder({ page })
		.options({ resultTypes: ["violations"] })
		.analyze();
	return violations
		.filter(({ impact }) => impact === "serious" || impact === "critical")
		.map(
			({ id, nodes }) =>
				`${id}: ${nodes[0]?.html.slice(0, 200)} ${nodes[0]?.any[0]?.message ?? ""}`,
		);
}

/**
 * Checks the current state with axe and for broken words, and writes it to `screenshots/<variant>/<name>.png` in the
 * project's variants. `topElement` is scrolled to the top in each variant.
 */
export async function captureScreen(page: Page, name: string, topElement?: Locator): Promise<void> {
	await waitForStableLayout(page);
	expect.soft(await listSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
	const variants = SCREENSHOT_VARIANTS[test.info().project.name as ScreenshotProject];
	for (const variant of variants) {
		const path = `screenshots/${variant.name}/${name}.png`;
		await applyVariant(page, variant);
		if (topElement) {
			await topElement.evaluate((element) => element.scrollIntoView());
			await waitForStableLayout(page);
		}
		await page.screenshot({ path });
		expect.soft(await listBrokenWords(page), `broken words in ${path}`).toEqual([]);
	}
	await applyVariant(page, variants[0]);
}

/** Like `captureScreen`, with the heading named `heading` scrolled to the top. */
export async function captureAt(page: Page, heading: string, name: string): Promise<void> {
	await captureScreen(page, name, page.getByRole("heading", { name: heading }));
}
