import { getRouteForSystemUrl } from "../src/models/incoming-link";
import { expect, test } from "./support/fixtures";
import { getQueueRow } from "./support/queue-driver";
import { readTransfer, submitField, switchToNewDevice } from "./support/transfer";

const MAX_TAP_COUNT = 12;

test("connects five services with one typed address, one typed key and at most 12 taps", async ({
	app,
	page,
	stack,
}) => {
	await app.launch();
	let tapCount = 0;
	await page.exposeFunction("countTap", () => {
		tapCount += 1;
	});
	await page.evaluate(`addEventListener("pointerdown", () => countTap(), true)`);
	async function typeText(label: string, text: string): Promise<void> {
		await page.getByLabel(label, { exact: true }).click();
		await page.keyboard.insertText(text);
	}

	await app.getButton("Add a service").click();
	await app.getButton("Service type: Sonarr").click();
	await page.getByRole("radio", { name: /^Seerr/ }).click();
	await typeText("Address", stack.getUrl("seerr"));
	await typeText("API key", stack.getSecrets("seerr").apiKey);
	await app.getButton("Save").click();
	await app.getButton("Add the rest of your stack").click();
	await app.getButton("Connect 4 services").click();
	await app.getButton("Done").click();

	for (const name of ["Seerr", "Sonarr", "Radarr", "Radarr 4K", "Tautulli"])
		await expect(app.getButton(new RegExp(`^${name}, Online`))).toBeVisible();
	expect(tapCount).toBeGreaterThan(0);
	expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});

test.describe("Add the rest of your stack", () => {
	test("focuses the field that Add key opens", async ({ app, page }) => {
		await app.connect("seerr");
		await app.navigate("/instances");
		await app.getButton(/^Add the rest of your stack/).click();
		await app.getButton("Connect 4 services").waitFor();

		await app.getButton("Add key, Prowlarr").click();

		await expect(page.getByLabel("API key", { exact: true })).toBeFocused();
	});
});

test.describe("Copy to another device", () => {
	test("connects the services on a new device, from Welcome", async ({ app, page, stack }) => {
		await app.connect("sonarr", "qbittorrent");
		const { text, code } = await readTransfer(app, page);
		await switchToNewDevice(app, page, stack.url);

		await app.getButton("Copy from another device").click();
		await submitField(app, page, "Encrypted text", text);
		await submitField(app, page, "One-time code", code);
		await app.getButton("Copy 2 services").click();

		await expect(app.getButton(/^Sonarr, Online/)).toBeVisible();
		await expect(app.getButton(/^qBittorrent, Online/)).toBeVisible();
	});
});

test.describe("an incoming link", () => {
	test("to a magnet shows the download in the Queue after the confirmation", async ({
		app,
		page,
	}) => {
		const magnet = `magnet:?xt=urn:btih:${"ab".repeat(20)}&dn=Linked.Download`;
		await app.connect("qbittorrent");
		await app.launch(getRouteForSystemUrl(magnet));

		await app.getButton("Add to qBittorrent").click();

		await expect(getQueueRow(page, "Linked")).toBeVisible();
	});
});
