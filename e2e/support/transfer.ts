import type { Page } from "@playwright/test";
import type { AppDriver } from "./app-driver";
import { fillField } from "./instance-form";

/** Opens "Copy to another device", and returns the text that it copies and the code that it shows. */
export async function readTransfer(
	app: AppDriver,
	page: Page,
): Promise<{ text: string; code: string }> {
	await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
	await app.navigate("/instances");
	await app.getButton(/^Copy to another device/).click();
	await app.getButton("Copy as text").click();
	await app.getText("Encrypted text copied").waitFor();
	const text = await page.evaluate(() => navigator.clipboard.readText());
	await app.getButton("Show the code").click();
	return { text, code: await page.getByRole("group", { name: /^Code: / }).innerText() };
}

/** Continues on a device that has never run the app. */
export async function switchToNewDevice(app: AppDriver, page: Page, origin: string): Promise<void> {
	await page.goto("about:blank");
	const session = await page.context().newCDPSession(page);
	await session.send("Storage.clearDataForOrigin", { origin, storageTypes: "all" });
	await app.launch();
}

export async function submitField(
	app: AppDriver,
	page: Page,
	label: string,
	text: string,
): Promise<void> {
	await fillField(page, label, text);
	await app.getButton("Continue").click();
}
