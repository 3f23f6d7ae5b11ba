import type { Page } from "@playwright/test";

/** The keys of one of the app's IndexedDB databases. Empty until the app has created it. */
export function listStoredKeys(page: Page, databaseName: string): Promise<string[]> {
	return page.evaluate(async (name) => {
		// Opening an absent database would create it without its store, and the app could not add one.
		if (!(await indexedDB.databases()).some((database) => database.name === name)) return [];
		return new Promise<string[]>((resolve) => {
			const opening = indexedDB.open(name);
			opening.onsuccess = () => {
				const request = opening.result.transaction("entries").objectStore("entries").getAllKeys();
				request.onsuccess = () => resolve(request.result.map(String));
			};
		});
	}, databaseName);
}
