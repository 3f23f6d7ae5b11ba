import type { Locator, Page } from "@playwright/test";
import { getRouteForSystemUrl } from "../src/models/incoming-link";
import type { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";
import { fillField } from "./support/instance-form";
import { getLibrary } from "./support/library";
import { getQueueRow } from "./support/queue-driver";
import { readTransfer, submitField, switchToNewDevice } from "./support/transfer";

const MAX_TAP_COUNT = 12;

function getConnectedRow(page: Page, name: string): Locator {
	return page.getByRole("group", { name: `${name}, Connected` });
}

async function openStackSetup(app: AppDriver): Promise<void> {
	await app.navigate("/instances");
	await app.getButton(/^Add the rest of your stack/).click();
}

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
	test.beforeEach(async ({ app }) => {
		await app.connect("seerr");
		await openStackSetup(app);
		await app.getButton("Connect 4 services").waitFor();
	});

	test("shows an address before its key is sent", async ({ page, stack }) => {
		await expect(page.getByRole("checkbox", { name: /^Radarr 4K/ })).toContainText(
			stack.getUrl("radarr4k").replace("http://", ""),
		);
		expect(JSON.stringify(stack.listRequests("radarr4k"))).not.toContain("dev-radarr4k-key");
	});

	test("sends no key to a service that is deselected", async ({ app, page, stack }) => {
		await page.getByRole("checkbox", { name: /^Tautulli/ }).click();
		await app.getButton("Connect 3 services").click();
		await expect(getConnectedRow(page, "Sonarr")).toBeVisible();
		expect(JSON.stringify(stack.listRequests("tautulli"))).not.toContain("dev-tautulli-key");
	});

	test("asks only for the password of a client that a manager names", async ({
		app,
		page,
		stack,
	}) => {
		await app.getButton("Connect 4 services").click();
		await app.getText(/qbittorrent\s· User admin/).waitFor();
		await app.getButton("Add login, qBittorrent").click();
		await fillField(page, "Password", stack.getSecrets("qbittorrent").password);
		await app.getButton("Connect 1 service").click();
		await expect(getConnectedRow(page, "qBittorrent")).toBeVisible();
	});

	test("keeps a service with a wrong key in the list, with the cause", async ({ app, page }) => {
		await app.getButton("Add key, Prowlarr").click();
		await fillField(page, "API key", "wrong");
		await app.getButton("Connect 5 services").click();
		await expect(getConnectedRow(page, "Sonarr")).toBeVisible();
		await expect(page.getByRole("group", { name: "Prowlarr", exact: true })).toContainText(
			"Authentication failed",
		);
	});

	test("names the service that it could not connect", async ({ app, page }) => {
		await app.getButton("Add key, Prowlarr").click();
		await fillField(page, "API key", "wrong");
		await app.getButton("Connect 5 services").click();
		await expect(app.getText("Couldn't connect Prowlarr")).toBeVisible();
	});

	test("focuses the field that Add key opens", async ({ app, page }) => {
		await app.getButton("Add key, Prowlarr").click();
		await expect(page.getByLabel("API key", { exact: true })).toBeFocused();
	});
});

test("the form suggests the address of the next service", async ({ app, page, stack }) => {
	await app.connect("sonarr");
	await app.navigate("/connect?type=bazarr");
	await expect(page.getByLabel("Address", { exact: true })).toHaveValue(stack.getUrl("bazarr"));
});

test("the form pastes a key", async ({ app, page, context }) => {
	await context.grantPermissions(["clipboard-read", "clipboard-write"]);
	await app.launch("/connect");
	await page.evaluate(() => navigator.clipboard.writeText("copied-key"));
	await app.getButton("Paste into API key").click();
	await expect(page.getByLabel("API key", { exact: true })).toHaveValue("copied-key");
});

test.describe("Copy to another device", () => {
	let transfer: { text: string; code: string };

	test.beforeEach(async ({ app, page, stack }) => {
		await app.connect("sonarr", "qbittorrent");
		transfer = await readTransfer(app, page);
		await switchToNewDevice(app, page, stack.url);
	});

	async function openTransfer(app: AppDriver, page: Page, code = transfer.code): Promise<void> {
		await submitField(app, page, "Encrypted text", transfer.text);
		await submitField(app, page, "One-time code", code);
	}

	test("connects the services on a new device, from Welcome", async ({ app, page }) => {
		await app.getButton("Copy from another device").click();
		await openTransfer(app, page);
		await app.getButton("Copy 2 services").click();
		await expect(app.getButton(/^Sonarr, Online/)).toBeVisible();
		await expect(app.getButton(/^qBittorrent, Online/)).toBeVisible();
	});

	test("keeps the device's services and does not add one of them twice", async ({ app, page }) => {
		await app.connect("sonarr", "radarr");
		await app.navigate("/receive-setup");
		await openTransfer(app, page);
		await app.getButton("Copy 1 service").click();
		await expect(app.getButton(/, Online/)).toHaveText([/^Sonarr/, /^Radarr/, /^qBittorrent/]);
	});

	test("sends no request before the user confirms", async ({ app, page }) => {
		await app.getButton("Copy from another device").click();
		const requestedUrls: string[] = [];
		page.on("request", (request) => requestedUrls.push(request.url()));
		await openTransfer(app, page);
		await app.getButton("Copy 2 services").waitFor();
		expect(requestedUrls).toEqual([]);
	});

	test("changes nothing for a wrong code", async ({ app, page }) => {
		await app.getButton("Copy from another device").click();
		await openTransfer(app, page, "0000-0000-0000-0000-0000");
		await expect(app.getText(/^This code doesn't unlock the copy/)).toBeVisible();
		await app.launch();
		await expect(app.getButton("Add a service")).toBeVisible();
	});

	test("names damaged text before it asks for the code", async ({ app, page }) => {
		await app.getButton("Copy from another device").click();
		await submitField(app, page, "Encrypted text", transfer.text.slice(0, -20));
		await expect(app.getText(/^Part of the text is missing/)).toBeVisible();
	});
});

test.describe("an incoming link", () => {
	const HASH = "ab".repeat(20);
	const MAGNET = `magnet:?xt=urn:btih:${HASH}&dn=Linked.Download`;

	function openLink(app: AppDriver, link: string): Promise<void> {
		return app.launch(getRouteForSystemUrl(link));
	}

	test("to a magnet adds nothing by itself", async ({ app, stack }) => {
		await app.connect("qbittorrent");
		await openLink(app, MAGNET);
		await expect(app.getButton("Add to qBittorrent")).toBeVisible();
		expect(JSON.stringify(stack.listRequests("qbittorrent"))).not.toContain(HASH);
	});

	test("to a magnet shows the download in the Queue after the confirmation", async ({
		app,
		page,
	}) => {
		await app.connect("qbittorrent");
		await openLink(app, MAGNET);
		await app.getButton("Add to qBittorrent").click();
		await expect(getQueueRow(page, "Linked")).toBeVisible();
	});

	test("to a magnet asks for a torrent client when none is connected", async ({ app }) => {
		await app.connect("sabnzbd");
		await openLink(app, MAGNET);
		await expect(app.getText("Connect a torrent client")).toBeVisible();
	});

	test("to a title in the library opens that title", async ({ app, page, stack }) => {
		const { tmdbId } = getLibrary(stack, "radarr").getByName("Neon Mile").catalog;
		await app.connect("radarr");
		await openLink(app, `https://www.themoviedb.org/movie/${tmdbId}-neon-mile`);
		await expect(page.getByRole("heading", { name: "Neon Mile" })).toBeVisible();
	});

	test("to another title opens its add sheet", async ({ app, stack }) => {
		const library = getLibrary(stack, "radarr");
		const title = library.getByName("Neon Mile");
		library.titles.splice(library.titles.indexOf(title), 1);
		await app.connect("radarr");
		await openLink(app, `https://www.themoviedb.org/movie/${title.catalog.tmdbId}`);
		await expect(app.sheet).toContainText("Neon Mile");
	});

	test("leads to Welcome without a service", async ({ app }) => {
		await openLink(app, MAGNET);
		await expect(app.getButton("Add a service")).toBeVisible();
	});
});
