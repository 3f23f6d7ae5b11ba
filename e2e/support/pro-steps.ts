import { expect, type Page } from "@playwright/test";
import type { Backend } from "../../dev/backend/backend";
import type { AppDriver } from "./app-driver";
import { signInByMail } from "./backend-fixtures";

/** Signs in and returns the address. The default address is a new one. */
export async function openAccount(
	app: AppDriver,
	page: Page,
	backend: Backend,
	email?: string,
): Promise<string> {
	await app.navigate("/account");
	return signInByMail(page, backend, email);
}

/** Starts on the Account screen and ends on the Notifications screen. */
export async function subscribeToCloudPush(app: AppDriver, page: Page): Promise<void> {
	await app.getButton("Subscribe").click();
	await app.getButton("Cloud push").click();
	const cloudMode = page.getByRole("radio", { name: "Cloud push (Pro)" });
	await cloudMode.click();
	await expect(cloudMode).toBeChecked();
}
