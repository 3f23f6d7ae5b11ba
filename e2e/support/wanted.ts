import type { Locator, Page } from "@playwright/test";

export function getBacklogRow(page: Page, text: string): Locator {
	return page.getByTestId("backlog-row").filter({ hasText: text });
}
