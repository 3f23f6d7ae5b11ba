import { randomUUID } from "node:crypto";
import type { Page } from "@playwright/test";
import { type Backend, startBackend } from "../../dev/backend/backend";
import { test as base, expect } from "./fixtures";

const BACKEND_START_TIMEOUT_MS = 120_000;

/** The fixtures of `./fixtures`, plus the real server. Its database is shared by a worker's tests. */
export const test = base.extend<{ backend: Backend }, { workerBackend: Backend }>({
	workerBackend: [
		async ({ workerStack }, use) => {
			const publicUrl = `${workerStack.url}/backend`;
			const backend = await startBackend({ publicUrl, proxy: workerStack.proxy });
			await use(backend);
			await backend.stop();
		},
		{ scope: "worker", timeout: BACKEND_START_TIMEOUT_MS },
	],

	backend: async ({ workerBackend }, use) => {
		workerBackend.mail.reset();
		workerBackend.push.reset();
		workerBackend.store.reset();
		await use(workerBackend);
	},
});

/** Signs in on the open Account screen and returns the address. The default address is a new one. */
export async function signInByMail(
	page: Page,
	backend: Backend,
	email = `${randomUUID().slice(0, 8)}@example.com`,
): Promise<string> {
	await page.getByRole("textbox", { name: "Email address" }).fill(email);
	await page.getByRole("button", { name: "Email me a code" }).click();
	await page
		.getByRole("textbox", { name: "Sign-in code" })
		.fill(await backend.mail.waitForCode(email));
	await expect(page.getByRole("heading", { name: "Signed-in devices" })).toBeVisible();
	return email;
}

export { expect };
