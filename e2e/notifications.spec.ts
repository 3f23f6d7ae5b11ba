import type { Page } from "@playwright/test";
import { serveBadGateway } from "../dev/backend/loopback-server";
import type { FakeSeerr } from "../dev/fake-servers/seerr/server";
import type { FakeSonarr } from "../dev/fake-servers/sonarr/server";
import type { FakeStack } from "../dev/fake-servers/stack";
import { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/backend-fixtures";
import { openAccount, subscribeToCloudPush } from "./support/pro-steps";

const REMOVAL_OPTION = { name: "Remove the cloud push webhook" };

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

	test("a tap on a blocked import opens its manual import", async ({ app, page, stack }) => {
		const tracked = getSonarr(stack).addDownload({ title: "Basalt" });
		await app.connect("sonarr");
		await switchOn(app, page, "Needs attention", "queue");
		await reopenAfter(app, page, () => getSonarr(stack).blockImport(tracked));
		await expect.poll(() => listShownTitles(page)).toEqual(["Import blocked in Sonarr"]);

		await tapLastNotification(page);

		await expect(page).toHaveURL(/\/import\//);
	});

	test("a tap on a new request opens the request", async ({ app, page, stack }) => {
		const { requests } = stack.getService<FakeSeerr>("seerr");
		await app.connect("seerr");
		await switchOn(app, page, "Requests", "requests");
		await reopenAfter(app, page, () =>
			requests.unshift(
				...requests.slice(0, 1).map((request) => ({ ...request, id: 900, createdAt: Date.now() })),
			),
		);
		await expect.poll(() => listShownTitles(page)).toEqual(["New request in Seerr"]);

		await tapLastNotification(page);

		await expect(page).toHaveURL(/\/requests\/.*\/900/);
	});
});

test.describe("with cloud push", () => {
	let email: string;

	test.beforeEach(async ({ app, page, backend }) => {
		await app.connect("sonarr");
		email = await openAccount(app, page, backend);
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

	test("a pushed event is not announced again when the app opens", async ({ app, page, stack }) => {
		await reopenAfter(app, page, async () => {
			await importEpisode(stack);
			// Sonarr has no webhook for a failure, so its notification shows that the check has run.
			await getSonarr(stack).addHistoryEvent({ event: "failed", title: "Basalt" });
		});

		await expect.poll(() => listShownTitles(page)).toEqual(["Download failed in Sonarr"]);
	});

	test("a row says when its last event arrived", async ({ app }) => {
		await expect(app.getText("Webhook active · Last event just now")).toBeVisible();
	});

	test("a muted instance sends no push", async ({ app, page, stack, backend }) => {
		const registration = page.waitForResponse("**/push/token");
		await getSwitch(page, "Notifications from Sonarr").click();
		await registration;
		await expect(app.getText("Muted")).toBeVisible();

		await importEpisode(stack);

		expect(backend.push.deliveries).toEqual([]);
	});

	test("a webhook without the blocked import event is offered an update", async ({
		app,
		page,
		stack,
	}) => {
		const { notifications } = getSonarr(stack);
		await reopenAfter(app, page, () =>
			Object.assign(notifications.items[0] ?? {}, { onManualInteractionRequired: false }),
		);

		await app.getButton("Update the webhooks").click();

		await expect(app.getButton("Sonarr, Webhook active")).toBeVisible();
		expect(notifications.items).toMatchObject([{ onManualInteractionRequired: true }]);
	});

	test("a second device adopts the account's switches", async ({
		page,
		browser,
		stack,
		backend,
	}) => {
		const change = page.waitForResponse("**/relay/preferences/changes");
		await getSwitch(page, "Grabs").click();
		await change;
		const tabletPage = await browser.newPage();
		const tablet = new AppDriver(tabletPage, stack.url);
		await tablet.connect("sonarr");
		await openAccount(tablet, tabletPage, backend, email);
		await tablet.navigate("/notifications");
		await getSwitch(tabletPage, "Grabs").click();

		await tabletPage.getByRole("radio", { name: "Cloud push (Pro)" }).click();

		await expect(getSwitch(tabletPage, "Health alerts")).toBeChecked();
		await expect(getSwitch(tabletPage, "Grabs")).not.toBeChecked();
		await tabletPage.close();
	});

	test("deleting the instance removes its webhook by default", async ({ app, page, stack }) => {
		await app.navigate("/instances");
		await app.getButton(/^Sonarr, (?!Webhook)/).click();
		await app.getButton("Delete").click();
		await expect(app.sheet.getByRole("checkbox", REMOVAL_OPTION)).toBeChecked();

		await app.sheet.getByRole("button", { name: "Delete" }).click();

		await expect(page).toHaveURL(/\/welcome/);
		expect(getSonarr(stack).notifications.items).toEqual([]);
	});

	test("switching the instance off keeps its webhook when the option is cleared", async ({
		app,
		page,
		stack,
	}) => {
		await app.navigate("/instances");
		await getSwitch(page, "Use Sonarr").click();
		await app.sheet.getByRole("checkbox", REMOVAL_OPTION).click();

		await app.sheet.getByRole("button", { name: "Switch off" }).click();

		await expect(app.getButton("Sonarr, Switched off")).toBeVisible();
		expect(getSonarr(stack).notifications.items).toHaveLength(1);
	});

	test("deleting the account removes its webhook by default", async ({ app, page, stack }) => {
		await app.navigate("/account");
		await app.getButton("Delete account").click();

		await app.sheet.getByRole("button", { name: "Delete account" }).click();

		await expect(page.getByRole("textbox", { name: "Email address" })).toBeVisible();
		expect(getSonarr(stack).notifications.items).toEqual([]);
	});
});
