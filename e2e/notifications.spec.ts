import type { Page } from "@playwright/test";
import { serveBadGateway } from "../dev/backend/loopback-server";
import type { FakeSonarr } from "../dev/fake-servers/sonarr/server";
import type { FakeStack } from "../dev/fake-servers/stack";
import type { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/backend-fixtures";
import { openAccount, subscribeToCloudPush } from "./support/pro-steps";

const getSonarr = (stack: FakeStack) => stack.getService<FakeSonarr>("sonarr");
const getSwitch = (page: Page, name: string) => page.getByRole("switch", { name, exact: true });
const importEpisode = (stack: FakeStack) =>
	getSonarr(stack).addHistoryEvent({ event: "imported", title: "Northbound" });

function listShownTitles(page: Page): Promise<string[]> {
	return page.evaluate(() =>
		globalThis.cuestackDevice.notifier.notifications.map(({ title }) => title),
	);
}

function tapLastNotification(page: Page): Promise<void> {
	return page.evaluate(() => {
		const { notifier } = globalThis.cuestackDevice;
		notifier.tapNotification(notifier.notifications.at(-1));
	});
}

/** Events that precede the first read of `source` are recorded without a notification. */
async function waitForFirstRead(page: Page, source: string): Promise<void> {
	await page.waitForFunction(
		(name) =>
			Object.entries(localStorage).some(
				([key, value]) => key.endsWith("eventReadTimes") && value.includes(`"${name}"`),
			),
		source,
	);
}

/** Runs `changeServices` while the app is closed, then opens it on the Notifications screen. */
async function reopenAfter(app: AppDriver, page: Page, changeServices: () => unknown) {
	await page.goto("about:blank");
	await changeServices();
	await app.launch("/notifications");
}

test.describe("with in-app checks", () => {
	async function switchOn(app: AppDriver, page: Page, name: string, source: string) {
		await app.navigate("/notifications");
		await getSwitch(page, name).click();
		await waitForFirstRead(page, source);
	}

	test("a tap on an imported episode opens the episode", async ({ app, page, stack }) => {
		await app.connect("sonarr");
		await switchOn(app, page, "Completed downloads", "history");
		await reopenAfter(app, page, () => importEpisode(stack));
		await expect.poll(() => listShownTitles(page)).toEqual(["Downloaded by Sonarr"]);

		await tapLastNotification(page);

		await expect(page).toHaveURL(/\/episode\//);
	});
});

test.describe("with cloud push", () => {
	test.beforeEach(async ({ app, page, backend }) => {
		await app.connect("sonarr");
		await openAccount(app, page, backend);
		await subscribeToCloudPush(app, page);
		await app.getButton("Set up for me").click();
		await expect(app.getButton("Sonarr, Webhook active")).toBeVisible();
		await waitForFirstRead(page, "history");
	});

	test("an event that the server missed is announced when the app opens", async ({
		app,
		page,
		stack,
		backend,
	}) => {
		await reopenAfter(app, page, async () => {
			const badGateway = await serveBadGateway();
			stack.proxy.mount("backend", badGateway.url);
			await importEpisode(stack);
			stack.proxy.mount("backend", backend.url);
			await badGateway.stop();
		});

		await expect.poll(() => listShownTitles(page)).toEqual(["Downloaded by Sonarr"]);
	});
});
