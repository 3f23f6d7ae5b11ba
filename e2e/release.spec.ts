import sirv from "sirv";
import { exportRelease, RELEASE_EXPORT_DIRECTORY } from "./support/export-app";
import { expect, test } from "./support/fixtures";
import { fillCredentials, fillField } from "./support/instance-form";
import { getQueueRow, openRowMenu } from "./support/queue-driver";

const EXPORT_TIMEOUT_MS = 600_000;

// One worker runs the whole file, so the export is made once.
test.describe.configure({ mode: "default" });

test.beforeAll(() => {
	test.setTimeout(EXPORT_TIMEOUT_MS);
	exportRelease();
});

test.beforeEach(({ stack }) => {
	stack.proxy.appTarget = sirv(RELEASE_EXPORT_DIRECTORY, { single: true });
});

test("the production export pauses a download of a client that the form connected", async ({
	app,
	page,
	stack,
}) => {
	const download = stack.downloads.add({
		client: "qbittorrent",
		name: "release-check.iso",
		sizeBytes: 9e9,
	});
	await page.goto(stack.url);
	await app.getButton("Add a service").click();
	await app.getButton(/^Service type/).click();
	await page.getByRole("radio", { name: /^qBittorrent/ }).click();
	await fillField(page, "Address", stack.getUrl("qbittorrent"));
	await fillCredentials(page, "qbittorrent", stack.getSecrets("qbittorrent"));
	await app.getButton("Save").click();

	await page.getByRole("tab", { name: "Queue" }).click();
	await openRowMenu(page, download.name);
	await app.sheet.getByRole("button", { name: "Pause" }).click();
	await expect(getQueueRow(page, download.name)).toContainText("Paused");
	await expect.poll(() => download.state).toBe("paused");
});

test("the production export has no developer menu", async ({ app, page, stack }) => {
	await page.goto(stack.url);

	await expect(app.getButton("Add a service")).toBeVisible();
	await expect(page.getByTestId("developer-menu")).toHaveCount(0);
});

test("the production export has a web manifest", async ({ page, stack }) => {
	await page.goto(stack.url);

	const manifestPath = await page.locator('link[rel="manifest"]').getAttribute("href");

	expect(await (await page.request.get(stack.url + manifestPath)).json()).toMatchObject({
		name: "Cuestack",
	});
});
