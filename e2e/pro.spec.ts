import type { FakeSonarr } from "../dev/fake-servers/sonarr/server";
import { expect, test } from "./support/backend-fixtures";
import { openAccount, subscribeToCloudPush } from "./support/pro-steps";

const INDEXER_WARNING = {
	source: "IndexerStatusCheck",
	type: "warning",
	message: "Indexers unavailable due to failures: Example",
} as const;

test.beforeEach(async ({ app, page, backend }) => {
	await app.connect("sonarr");
	await openAccount(app, page, backend);
});

test("a health warning is pushed while the app is closed", async ({
	app,
	page,
	stack,
	backend,
}) => {
	await subscribeToCloudPush(app, page);
	await app.getButton("Set up for me").click();
	await expect(app.getButton("Sonarr, Webhook active")).toBeVisible();
	const token = await page.evaluate(() => globalThis.cuestackDevice.notifier.pushToken);
	await page.close();

	await stack.getService<FakeSonarr>("sonarr").setHealthIssues([INDEXER_WARNING]);

	expect(backend.push.deliveries).toMatchObject([
		{ token, title: "Sonarr health warning", body: "An indexer is unavailable." },
	]);
});

test.describe("after the subscription has expired", () => {
	test.beforeEach(async ({ app, page, backend }) => {
		await subscribeToCloudPush(app, page);
		await page.goto("about:blank");
		await backend.store.lapse();
		await app.launch("/notifications");
	});

	test("Notifications says that it has ended", async ({ app }) => {
		await expect(app.getText("Your Pro subscription has ended")).toBeVisible();
	});

	test("the mode is in-app checks", async ({ page }) => {
		await expect(page.getByRole("radio", { name: "In-app checks (free)" })).toBeChecked();
	});
});

test("an open browser shows an event sent to the copied address", async ({
	app,
	page,
	context,
	request,
}) => {
	await context.grantPermissions(["clipboard-read", "clipboard-write"]);
	await subscribeToCloudPush(app, page);
	await app.getButton("Copy webhook address").click();
	await expect(app.getText("Webhook address copied")).toBeVisible();

	await request.post(await page.evaluate(() => navigator.clipboard.readText()), {
		data: { eventType: "Grab", instanceName: "Radarr", movie: { id: 1, title: "Paper Comet" } },
	});

	await expect(app.getText("Paper Comet")).toBeVisible();
});
