import { expect, type Locator, type Page } from "@playwright/test";

export function getQueueRow(page: Page, title: string): Locator {
	return page.getByTestId("queue-row").filter({ hasText: title, visible: true });
}

export function getSeedingRow(page: Page, text: string): Locator {
	return page.getByTestId("seeding-row").filter({ hasText: text, visible: true });
}

export async function openView(
	page: Page,
	name: "Active" | "Seeding" | "Problems" | "Done",
): Promise<void> {
	await page.getByRole("tab", { name: new RegExp(`^${name} [\\d,]+$`) }).click();
}

export async function openRowMenu(page: Page, title: string): Promise<void> {
	await getQueueRow(page, title)
		.getByRole("button", { name: /^Actions for/ })
		.click();
}

/** Uses the row's menu, because beside its detail a tap on the row opens the download instead. */
export async function openProblemSheet(page: Page, title: string): Promise<void> {
	await openRowMenu(page, title);
	await page.getByRole("button", { name: "Fix this download" }).click();
}

/** Drags the row to the left and keeps the pointer down. */
export async function dragRow(page: Page, title: string): Promise<void> {
	const row = getQueueRow(page, title);
	await row.hover();
	const box = await row.boundingBox();
	if (!box) throw new Error(`The row with title=${title} is not visible`);
	const y = box.y + box.height / 2;
	await page.mouse.move(box.x + 300, y);
	await page.mouse.down();
	await page.mouse.move(box.x + 100, y, { steps: 8 });
}

/** Drags the row to the left until its actions show. */
export async function swipeRow(page: Page, title: string): Promise<void> {
	await dragRow(page, title);
	await page.mouse.up();
	const removeButton = getQueueRow(page, title).getByRole("button", { name: "Remove" });
	await expect(removeButton).toBeInViewport({ ratio: 0.95 });
}
