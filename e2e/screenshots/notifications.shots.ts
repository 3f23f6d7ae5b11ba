import type { Page } from "@playwright/test";
import type { FakeSonarr } from "../../dev/fake-servers/sonarr/server";
import type { FakeBilling } from "../../dev/fakeBilling";
import { expect, test } from "../support/backend-fixtures";
import { captureScreen } from "../support/capture";
import { openAccount, subscribeToCloudPush } from "../support/pro-steps";

function setBilling(page: Page, state: Partial<FakeBilling>): Promise<void> {
	return page.evaluate((values) => {
		Object.assign(globalThis.cuestackDevice.billing, values);
	}, state);
}

async function waitForNoToast(page: Page): Promise<void> {
	await expect(page.getByRole("status")).toHaveCount(0);
}

test("free notifications", async ({ app, page }) => {
	await app.connect("sonarr", "radarr", "qbittorrent", "seerr");
	await app.navigate("/notifications");
	await page.getByRole("switch", { name: "Completed downloads" }).click();
	await page.getByRole("switch", { name: "Health alerts" }).click();
	await page.getByRole("switch", { name: "Needs attention" }).click();
	await captureScreen(page, "notifications");

	await page.getByRole("switch", { name: "Notifications from Radarr" }).click();
	await app.getButton("Send a test notification").scrollIntoViewIfNeeded();
	await captureScreen(page, "notifications-muted");

	await app.launch();
	await page.evaluate(() => {
		globalThis.cuestackDevice.notifier.permission = "denied";
	});
	await app.navigate("/notifications");
	await expect(app.getText("Notifications are blocked")).toBeVisible();
	await captureScreen(page, "notifications-denied");
});

test("the Pro offer", async ({ app, page, backend }) => {
	await app.connect("sonarr");
	await openAccount(app, page, backend);
	await expect(app.getText("$1.99")).toBeVisible();
	await captureScreen(page, "pro-offer");

	await page.route("**/billing/receipts", (route) => route.abort());
	await app.getButton("Subscribe").click();
	await expect(app.getText("Your purchase isn't confirmed yet")).toBeVisible();
	await captureScreen(page, "pro-unconfirmed");

	for (const [availability, notice] of [
		["store_unreachable", "The store can't be reached"],
		["store_absent", "Subscribe in the phone app"],
	] as const) {
		await app.launch();
		await setBilling(page, { availability });
		await app.navigate("/account");
		await expect(app.getText(notice)).toBeVisible();
		await captureScreen(page, `pro-${availability.replace("_", "-")}`);
	}
});

test("cloud push", async ({ app, page, context, stack, backend }) => {
	await app.connect("sonarr", "radarr", "listenarr", "prowlarr");
	await openAccount(app, page, backend);
	await subscribeToCloudPush(app, page);
	await waitForNoToast(page);
	await captureScreen(page, "notifications-cloud");

	await app.getButton("Send a test notification").scrollIntoViewIfNeeded();
	await captureScreen(page, "notifications-webhooks-absent");

	stack.setFault("prowlarr", { type: "reset" });
	await app.getButton("Set up for me").click();
	await expect(app.getText("3 of 4 servers set up")).toBeVisible();
	await captureScreen(page, "notifications-webhooks");
	await expect(page.getByRole("alert")).toHaveCount(0);

	await app.getButton("Sonarr, Webhook active").click();
	await captureScreen(page, "notifications-webhook-menu");
	await page.keyboard.press("Escape");

	await app.getButton("Replace the address").click();
	await captureScreen(page, "notifications-rotate");
	await page.keyboard.press("Escape");

	await context.setOffline(true);
	await expect(app.getButton("Replace the address")).toBeDisabled();
	await expect(app.getButton("Sonarr, Webhook active")).toBeVisible();
	await captureScreen(page, "notifications-offline");
	await context.setOffline(false);

	Object.assign(stack.getService<FakeSonarr>("sonarr").notifications.items[0] ?? {}, {
		name: "Cuestack",
	});
	await app.launch("/notifications");
	await app.getButton("Listenarr, Webhook active").scrollIntoViewIfNeeded();
	await expect(app.getButton("Update the webhooks")).toBeVisible();
	await captureScreen(page, "notifications-webhooks-outdated");

	await app.navigate("/instances");
	await page.getByRole("switch", { name: "Use Sonarr" }).click();
	await captureScreen(page, "instances-switch-off-webhook");
	await page.keyboard.press("Escape");

	await app.navigate("/account");
	await captureScreen(page, "pro-active");
	await app.getButton("Delete account").click();
	await captureScreen(page, "pro-delete-account");
	await page.keyboard.press("Escape");

	await backend.store.lapse();
	await expect(app.getText("Your Pro subscription has ended")).toBeVisible();
	await app.launch("/account");
	await captureScreen(page, "pro-lapsed");
	await app.launch("/notifications");
	await expect(app.getText("Webhooks still set up")).toBeVisible();
	await captureScreen(page, "notifications-lapsed");
});
