import { TIMEOUT_MS } from "~/api/http/timeouts";
import { SERVICE_TYPES, type ServiceType } from "~/models/instances/instance";
import { SERVICES } from "../src/api/registry";
import { expect, test } from "./support/fixtures";
import { fillCredentials, fillField, routeHostPorts } from "./support/instance-form";

const WRONG_SECRETS = { apiKey: "wrong", password: "wrong" };

/** Matches the row or card of the instance that has its type's name, and not that of "Radarr 4K". */
function matchInstance(type: ServiceType, status: string): RegExp {
	return new RegExp(`^${SERVICES[type].label},? ?${status}`);
}

test("connects all thirteen types through the form, after wrong credentials fail", async ({
	app,
	page,
	stack,
}) => {
	await app.launch();
	for (const type of SERVICE_TYPES) {
		const { label } = SERVICES[type];
		const secrets = stack.getSecrets(type);
		await app.navigate(`/connect?type=${type}`);
		await fillField(page, "Address", stack.getUrl(type));
		await fillCredentials(page, type, { ...secrets, ...WRONG_SECRETS });
		await app.getButton("Test").click();
		await expect(app.getText("Authentication failed")).toBeVisible();

		await fillCredentials(page, type, secrets);
		await app.getButton("Test").click();
		await expect(app.getText(new RegExp(`^${label} \\d\\S+ answered in`))).toBeVisible();
		await app.getButton("Save").click();
		await expect(app.getButton(matchInstance(type, "Online"))).toBeVisible();
	}

	stack.reset({ secrets: Object.fromEntries(SERVICE_TYPES.map((type) => [type, WRONG_SECRETS])) });
	await app.getButton("Refresh").click();
	for (const type of SERVICE_TYPES)
		await expect(app.getButton(matchInstance(type, "Authentication failed"))).toBeVisible();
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

test("adds one instance for a double click on Save, and keeps its key out of plain storage", async ({
	app,
	page,
	stack,
}) => {
	await app.launch();
	await app.getButton("Add a service").click();
	await fillField(page, "Address", stack.getUrl("sonarr"));
	await fillCredentials(page, "sonarr", stack.getSecrets("sonarr"));
	await app.getButton("Save").dblclick();
	await expect(app.getButton(/^Sonarr.*, Online/)).toHaveCount(1);

	await page.reload();
	await app.getButton(/^Sonarr, Online/).click();
	await expect(page.getByLabel("API key", { exact: true })).toHaveValue("dev-sonarr-key");
	expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain("dev-sonarr-key");
});

test("asks before the browser's Back discards typed text", async ({ app, page }) => {
	await app.connect("sonarr");
	await page.getByRole("tab", { name: "More" }).click();
	await app.getButton("Instances").click();
	await app.getButton(/^Sonarr, /).click();
	await fillField(page, "Name", "TV");
	await page.evaluate(() => history.back());
	await app.getButton("Cancel").click();
	await expect(page.getByLabel("Name", { exact: true })).toHaveValue("TV");

	await page.evaluate(() => history.back());
	await app.getButton("Discard").click();
	await expect(app.getButton(/^Sonarr, /)).toBeVisible();
	await expect(page).toHaveURL(/\/instances$/);
});

test("tells a CORS refusal from a wrong password that CORS hides", async ({ app, page, stack }) => {
	await app.launch("/connect?type=nzbget");
	await fillField(page, "Address", stack.getDirectUrl("nzbget"));
	await fillField(page, "Password", "wrong");
	await app.getButton("Test").click();
	await expect(app.getText("Authentication failed")).toBeVisible();

	await app.getButton("Service type: NZBGet").click();
	await page.getByRole("radio", { name: /^Deluge/ }).click();
	await fillField(page, "Address", stack.getDirectUrl("deluge"));
	await app.getButton("Test").click();
	await expect(app.getText(/^Deluge doesn't allow requests from this page/)).toBeVisible();
});

test("scans one host and fills in the type and the address", async ({ app, page, stack }) => {
	await routeHostPorts(page, "127.0.0.2", { 7878: stack.getDirectUrl("radarr") });
	await app.launch("/connect");
	await app.getButton("Scan local network").click();
	await fillField(page, "Server name or IP address", "127.0.0.2");
	await app.getButton("Scan").click();
	await app.getButton(/^Radarr/).click();
	await expect(app.getButton("Service type: Radarr")).toBeVisible();
	await expect(page.getByLabel("Address", { exact: true })).toHaveValue("http://127.0.0.2:7878");
});

test("says what a page outside a secure context cannot do", async ({ app, page }) => {
	await page.addInitScript(() =>
		Object.defineProperty(window, "isSecureContext", { value: false }),
	);
	await app.launch("/connect");
	await app.getButton("Advanced").click();
	await expect(app.getText("Credentials last until you close this tab")).toBeVisible();
	await expect(page.getByRole("switch", { name: "Ignore certificate errors" })).toBeDisabled();
});
