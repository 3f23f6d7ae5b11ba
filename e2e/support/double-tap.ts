import { type BrowserContext, expect, type Locator, type Page } from "@playwright/test";

/**
 * Sets the timestamps of mouse events, by which the app recognizes a double tap. A click is then 1 s
 * after the previous one and the second of a double click 200 ms, whatever the machine's speed.
 */
export async function installTapClock(context: BrowserContext): Promise<void> {
	await context.addInitScript(() => {
		let timestamp = 0;
		function setTimestamp(event: MouseEvent): void {
			if (event.type === "mousedown") timestamp += event.detail === 2 ? 200 : 1000;
			Object.defineProperty(event, "timeStamp", { value: timestamp });
		}
		for (const type of ["mousedown", "mousemove", "mouseup"] as const)
			addEventListener(type, setTimestamp, { capture: true });
	});
}

/** Taps `first`, waits until `second` is under the pointer, and taps again. */
export async function doubleTap(page: Page, first: Locator, second: Locator): Promise<void> {
	await first.click();
	await expect(second.and(page.locator(":hover"))).toBeVisible();
	await page.mouse.down({ clickCount: 2 });
	await page.mouse.up({ clickCount: 2 });
}
