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
	await first.hover();
	const box = await first.boundingBox();
	if (!box) throw new Error("The first control of the double tap is not visible");
	const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
	await page.mouse.click(point.x, point.y);
	// `:hover` is not updated when a transform moves an element under a resting pointer.
	const isUnderPointer = () =>
		second.evaluate(
			(element, { x, y }) => element.contains(document.elementFromPoint(x, y)),
			point,
		);
	await expect.poll(isUnderPointer).toBe(true);
	await page.mouse.down({ clickCount: 2 });
	await page.mouse.up({ clickCount: 2 });
}
