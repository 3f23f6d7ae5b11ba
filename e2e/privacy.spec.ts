import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import type { Backend } from "../dev/backend/backend";
import { signInTestAccount } from "../dev/backend/test-account";
import type { AppDriver } from "./support/app-driver";
import { expect, signInByMail, test } from "./support/backend-fixtures";
import { readBrowserStorage, recordTraffic } from "./support/traffic";

/** Signs this device and a second one in to a new account, and ends on the Privacy screen. */
async function signInTwoDevices(app: AppDriver, page: Page, backend: Backend) {
	await app.launch("/account");
	const email = await signInByMail(page, backend);
	const otherDevice = await signInTestAccount(backend, email);
	await app.launch("/privacy");
	return { email, otherDevice };
}

async function deleteAccount(app: AppDriver) {
	await app.getButton("Delete account").click();
	await app.sheet.getByRole("button", { name: "Delete account" }).click();
	await expect(app.getText("Account deleted")).toBeVisible();
}

test("no screen of a fresh install sends a request, however long it stays open", async ({
	app,
	page,
	stack,
}) => {
	const requests = recordTraffic(page, stack.url);
	await page.clock.install();
	await app.launch("/discover");

	for (const [button, heading] of [
		["About", "Cuestack supplies no media"],
		["Privacy", "Stays on this device"],
		["Account", "Sign in with your email"],
	] as const) {
		await app.getButton(button).click();
		await expect(page.getByRole("heading", { name: heading })).toBeVisible();
		await page.clock.fastForward("30:00");
		await app.getButton("Back").click();
	}

	await expect(app.getButton("Add a service")).toBeVisible();
	expect(requests).toEqual([]);
});

test("the export holds the account and its sessions", async ({ app, page, backend }) => {
	const { email, otherDevice } = await signInTwoDevices(app, page, backend);

	const download = page.waitForEvent("download");
	await app.getButton("Export my data").click();

	const exported = JSON.parse(await readFile(await (await download).path(), "utf8"));
	expect(exported.account).toMatchObject({ email, uid: otherDevice.uid });
	expect(exported.sessions).toHaveLength(2);
});

test("deleting the account leaves nothing of it on the device", async ({ app, page, backend }) => {
	const { email } = await signInTwoDevices(app, page, backend);

	await deleteAccount(app);

	expect(await readBrowserStorage(page)).not.toMatch(new RegExp(`${email}|session-token`));
});
