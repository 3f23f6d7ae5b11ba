import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import { listBrokenWords, setFontScale } from "./text-layout";

const VARIANTS = {
	"phone-dark": { width: 390, height: 844, colorScheme: "dark", fontScale: 1 },
	"phone-light": { width: 390, height: 844, colorScheme: "light", fontScale: 1 },
	"narrow-light": { width: 320, height: 693, colorScheme: "light", fontScale: 1 },
	"large-text-dark": { width: 390, height: 844, colorScheme: "dark", fontScale: 2 },
	"tablet-dark": { width: 1180, height: 820, colorScheme: "dark", fontScale: 1 },
	"desktop-light": { width: 1440, height: 900, colorScheme: "light", fontScale: 1 },
} as const;

type VariantName = keyof typeof VARIANTS;

/** `VARIANTS=phone-dark,tablet-dark` limits a run. */
const selectedVariants = (process.env.VARIANTS?.split(",") ??
	Object.keys(VARIANTS)) as VariantName[];

/** Resolves when the page's images are loaded and its layout has not changed for twenty frames. */
function waitForStableLayout(page: Page): Promise<void> {
	return page.evaluate(async () => {
		const deadline = performance.now() + 4000;
		let previousMarkup = "";
		for (let stableFrameCount = 0; stableFrameCount < 20 && performance.now() < deadline;) {
			await new Promise(requestAnimationFrame);
			const markup = document.body.innerHTML;
			const areImagesLoaded = [...document.images].every((image) => image.complete);
			stableFrameCount = markup === previousMarkup && areImagesLoaded ? stableFrameCount + 1 : 0;
			previousMarkup = markup;
		}
	});
}

async function applyVariant(page: Page, name: VariantName): Promise<void> {
	const { width, height, colorScheme, fontScale } = VARIANTS[name];
	await page.emulateMedia({ colorScheme });
	await setFontScale(page, fontScale);
	await page.setViewportSize({ width, height });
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

/** Checks the current state with axe and for broken words, and writes it to `screenshots/<variant>/<name>.png` in every variant. */
export async function captureScreen(page: Page, name: string): Promise<void> {
	await waitForStableLayout(page);
	expect.soft(await listSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
	for (const variant of selectedVariants) {
		await applyVariant(page, variant);
		await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
		expect.soft(await listBrokenWords(page), `broken words in ${variant}/${name}`).toEqual([]);
	}
	await applyVariant(page, "phone-dark");
}

/** Like `captureScreen`, with the heading named `heading` scrolled to the top. */
export async function captureAt(page: Page, heading: string, name: string): Promise<void> {
	await page
		.getByRole("heading", { name: heading })
		.evaluate((element) => element.scrollIntoView());
	await captureScreen(page, name);
}
