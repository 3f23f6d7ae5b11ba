import { expect, type Page } from "@playwright/test";
import type { Backend } from "../../dev/backend/backend";
import type { AppDriver } from "./app-driver";
import { signInByMail } from "./backend-fixtures";

/** Signs in to a new account on the Account screen. */
export async function openAccount(app: AppDriver, page: Page, backend: Backend): Promise<void> {
	await app.navigate("/account");
	await signInByMail(page, backend);
}

/** Starts on the Account screen and ends on the Notifications screen. */
export async function subscribeToCloudPush(app: AppDriver, page: Page): Promise<void> {
	await app.getButton("Subscribe").click();
	await app.getButton("Cloud push").click();
	const cloudMode = page.getByRole("radio", { name: "Cloud push (Pro)" });
	await cloudMode.click();
	await expect(cloudMode).toBeChecked();
}
