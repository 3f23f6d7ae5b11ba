import type { Locator, Page } from "@playwright/test";

/** The upper bound for the rows or tiles that a virtualized list mounts on a phone. */
export const MAX_MOUNTED_ROW_COUNT = 45;

/** A library tile, also in selection mode. `title` is a regular expression's source. */
export function getTile(page: Page, title: string): Locator {
	return page.getByTestId("library-tile").and(page.getByLabel(new RegExp(`^${title},`)));
}

export function scrollList(list: Locator, offset: number): Promise<void> {
	return list.evaluate((element, top) => {
		element.scrollTop = top;
	}, offset);
}
