import { FAKE_INSTANCE_NAMES } from "../../dev/test-logins";
import { getRouteForSystemUrl } from "../../src/models/incoming-link";
import { captureAt, captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { fillCredentials, fillField } from "../support/instance-form";
import { readTransfer, submitField, switchToNewDevice } from "../support/transfer";

test("the rest of the stack", async ({ app, page, stack }) => {
	for (const name of [
		"lidarr",
		"listenarr",
		"nzbget",
		"deluge",
		"transmission",
		"sabnzbd",
	] as const)
		stack.setFault(name, { type: "status", status: 502 });
	await app.connect("seerr");
	await app.navigate("/instances");
	await expect(app.getButton(/^Seerr, Online/)).toBeVisible();
	await captureScreen(page, "setup-offer");

	stack.setFault("seerr", { type: "hang", match: "/settings/sonarr" });
	await app.getButton("Add the rest of your stack").click();
	await captureScreen(page, "setup-searching");
	stack.setFault("seerr", null);
	await app.launch("/add-stack");
	await expect(app.getButton("Connect 4 services")).toBeVisible();
	await captureScreen(page, "setup-found");

	await app.getButton("Connect 4 services").click();
	await expect(app.getText(/User admin/).first()).toBeVisible();
	await app.getButton("Add login, qBittorrent").click();
	const clientRow = page.getByRole("checkbox", { name: /^qBittorrent/ });
	await captureScreen(page, "setup-password", clientRow);
	await fillField(page, "Password", "wrong");
	await app.getButton("Connect 1 service").click();
	await expect(app.getText("Authentication failed")).toBeVisible();
	await captureScreen(page, "setup-rejected", clientRow);
	await captureAt(page, "Needs an address", "setup-needs-address");
});

test("shared settings, and a complete stack", async ({ app, page, stack }) => {
	await app.launch("/connect?type=seerr");
	await fillField(page, "Address", stack.getUrl("seerr"));
	await fillCredentials(page, "seerr", stack.getSecrets("seerr"));
	await app.getButton("Advanced").click();
	await fillField(page, "Header 1 name", "X-Token");
	await fillField(page, "Header 1 value", "token");
	await app.getButton("Save").click();
	await app.getButton("Add the rest of your stack").click();
	await page.getByRole("switch", { name: "Use the proxy login and headers" }).click();
	await captureScreen(page, "setup-shared");

	await app.connect(...FAKE_INSTANCE_NAMES);
	await expect(app.getText(/^Nothing more was found/)).toBeVisible();
	await captureScreen(page, "setup-complete");
});

test("copying to another device", async ({ app, page, stack }) => {
	await app.connect("sonarr", "radarr", "radarr4k", "qbittorrent", "seerr");
	const { text, code } = await readTransfer(app, page);
	await expect(app.getText("Encrypted text copied")).toBeHidden();
	await captureScreen(page, "transfer-code");
	await app.getButton("Back to the QR code").click();
	await captureScreen(page, "transfer-qr-code");

	await switchToNewDevice(app, page, stack.url);
	await app.connect("sonarr");
	await app.navigate("/receive-setup");
	await submitField(app, page, "Encrypted text", text.slice(0, 80));
	await captureScreen(page, "transfer-damaged");
	await submitField(app, page, "Encrypted text", text);
	await submitField(app, page, "One-time code", "7K2M-9QXD-4HBT-R8WN-C3FA");
	await captureScreen(page, "transfer-wrong-code");
	await submitField(app, page, "One-time code", code);
	await captureScreen(page, "transfer-preview");
});

test("the form's warnings", async ({ app, page, stack }) => {
	await app.connect("sonarr");
	await app.navigate("/connect?type=radarr");
	await fillField(page, "Address", stack.getUrl("sonarr"));
	await captureScreen(page, "connect-duplicate");
	await fillField(page, "Address", `${stack.getUrl("radarr")}/settings/general`);
	await fillCredentials(page, "radarr", stack.getSecrets("radarr"));
	await app.getButton("Save").click();
	await expect(app.getButton("Save anyway")).toBeVisible();
	await captureScreen(page, "connect-page-address");
});

test("unreachable services", async ({ app, page, stack, context }) => {
	const names = ["sonarr", "radarr", "qbittorrent", "sabnzbd"] as const;
	await app.connect(...names);
	await app.navigate("/queue");
	await expect(app.getText("Night Signal").first()).toBeVisible();
	for (const name of names) stack.setFault(name, { type: "reset" });
	await app.getButton("Refresh").click();
	await expect(app.getText("Can't reach 4 services")).toBeVisible();
	await captureScreen(page, "queue-unreachable");
	await app.navigate("/instances");
	await context.setOffline(true);
	await captureScreen(page, "instances-offline");
});

test("incoming links", async ({ app, page }) => {
	const magnetPath = getRouteForSystemUrl(`magnet:?xt=urn:btih:${"ab".repeat(20)}&dn=debian-13`);
	await app.connect("sabnzbd");
	await app.launch(magnetPath);
	await captureScreen(page, "link-no-client");
	await app.launch(getRouteForSystemUrl("magnet:?xt=urn:btih:ab"));
	await captureScreen(page, "link-rejected");
	await app.connect("qbittorrent");
	await app.launch(magnetPath);
	await expect(app.getButton("Add to qBittorrent")).toBeVisible();
	await captureScreen(page, "link-add-sheet");
});
