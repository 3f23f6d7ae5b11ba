import type { Page } from "@playwright/test";
import { TIMEOUT_MS } from "~/api/http/timeouts";
import { type InstanceSecrets, SERVICE_TYPES, type ServiceType } from "~/models/instances/instance";
import { SERVICES } from "../src/api/registry";
import type { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";
import { fillCredentials, fillField } from "./support/instance-form";

const WRONG_SECRETS = { apiKey: "wrong", password: "wrong" };

/** Matches the row or card of the instance that has its type's name, and not that of "Radarr 4K". */
function matchInstance(type: ServiceType, status: string): RegExp {
	return new RegExp(`^${SERVICES[type].label},? ?${status}`);
}

async function fillForm(
	app: AppDriver,
	page: Page,
	type: ServiceType,
	address: string,
	secrets: InstanceSecrets,
): Promise<void> {
	await app.navigate(`/connect?type=${type}`);
	await app.getButton(`Service type: ${SERVICES[type].label}`).waitFor();
	await fillField(page, "Address", address);
	await fillCredentials(page, type, secrets);
}

test("connects all thirteen types through the form", async ({ app, page, stack }) => {
	await app.launch();
	for (const type of SERVICE_TYPES) {
		await fillForm(app, page, type, stack.getUrl(type), stack.getSecrets(type));
		await app.getButton("Test").click();
		await expect(
			app.getText(new RegExp(`^${SERVICES[type].label} \\d\\S+ answered in`)),
		).toBeVisible();
		await app.getButton("Save").click();
		await expect(app.getButton(matchInstance(type, "Online"))).toBeVisible();
	}
});

test("Test names wrong credentials for all thirteen types", async ({ app, page, stack }) => {
	await app.launch();
	for (const type of SERVICE_TYPES) {
		await fillForm(app, page, type, stack.getUrl(type), {
			...stack.getSecrets(type),
			...WRONG_SECRETS,
		});
		await app.getButton("Test").click();
		await expect(app.getText("Authentication failed")).toBeVisible();
	}
});

test("shows thirteen hanging services as offline after 10 s while another card stays live", async ({
	app,
	page,
}) => {
	await page.clock.install();
	await app.launch();
	// The requests are held in the browser: on the proxy they would use up its six connections per origin.
	const hangingPaths = new RegExp(`^/(${SERVICE_TYPES.join("|")})/`);
	await page.route(
		(url) => hangingPaths.test(url.pathname),
		() => undefined,
	);
	await app.connect(...SERVICE_TYPES, "radarr4k");
	const liveCard = app.getButton(/^Radarr 4K/).filter({ hasText: /7\s*films/ });
	await expect(liveCard).toBeVisible();

	await page.clock.fastForward(TIMEOUT_MS.default);

	for (const type of SERVICE_TYPES)
		await expect(app.getButton(matchInstance(type, "Offline"))).toBeVisible();
	await expect(liveCard).not.toContainText(/Offline|Cached/);
});

test.describe("Save", () => {
	test.beforeEach(async ({ app, page, stack }) => {
		await app.launch();
		await fillForm(app, page, "sonarr", stack.getUrl("sonarr"), stack.getSecrets("sonarr"));
	});

	test("adds one instance for a double click", async ({ app }) => {
		await app.getButton("Save").dblclick();
		await expect(app.getButton(/^Sonarr.*, Online/)).toHaveCount(1);
	});

	test("keeps the key across a reload", async ({ app, page }) => {
		await app.getButton("Save").click();
		await app.getButton(/^Sonarr, Online/).waitFor();
		await page.reload();
		await app.getButton(/^Sonarr, Online/).click();
		await expect(page.getByLabel("API key", { exact: true })).toHaveValue("dev-sonarr-key");
	});

	test("keeps the key out of plain storage", async ({ app, page }) => {
		await app.getButton("Save").click();
		await app.getButton(/^Sonarr, Online/).waitFor();
		expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("dev-sonarr-key");
	});
});

test.describe("the browser's Back with typed text", () => {
	test.beforeEach(async ({ app, page }) => {
		await app.connect("sonarr");
		await page.getByRole("tab", { name: "More" }).click();
		await app.getButton("Instances").click();
		await app.getButton(/^Sonarr, /).click();
		await fillField(page, "Name", "TV");
		await page.evaluate(() => history.back());
	});

	test("keeps the text after Cancel", async ({ app, page }) => {
		await app.getButton("Cancel").click();
		await expect(page.getByLabel("Name", { exact: true })).toHaveValue("TV");
	});

	test("asks again, and leaves after Discard", async ({ app, page }) => {
		await app.getButton("Cancel").click();
		await expect(app.sheet).toBeHidden();
		await page.evaluate(() => history.back());
		await app.getButton("Discard").click();
		await expect(app.getButton(/^Sonarr, /)).toBeVisible();
		await expect(page).toHaveURL(/\/instances$/);
	});
});

test("names a wrong password whose rejection CORS hides", async ({ app, page, stack }) => {
	await app.launch("/connect?type=nzbget");
	await fillField(page, "Address", stack.getDirectUrl("nzbget"));
	await fillField(page, "Password", "wrong");
	await app.getButton("Test").click();
	await expect(app.getText("Authentication failed")).toBeVisible();
});

test("names a CORS refusal", async ({ app, page, stack }) => {
	await app.launch("/connect?type=deluge");
	await fillField(page, "Address", stack.getDirectUrl("deluge"));
	await fillField(page, "Password", "wrong");
	await app.getButton("Test").click();
	await expect(app.getText(/^Deluge doesn't allow requests from this page/)).toBeVisible();
});

test("says that credentials are temporary outside a secure context", async ({ app, page }) => {
	await page.addInitScript(() =>
		Object.defineProperty(window, "isSecureContext", { value: false }),
	);
	await app.launch("/connect");
	await expect(app.getText("Credentials last until you close this tab")).toBeVisible();
});

test("cannot ignore certificate errors in a browser", async ({ app, page }) => {
	await app.launch("/connect");
	await app.getButton("Advanced").click();
	await expect(page.getByRole("switch", { name: "Ignore certificate errors" })).toBeDisabled();
});
