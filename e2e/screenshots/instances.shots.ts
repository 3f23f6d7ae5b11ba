import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { fillCredentials, fillField, routeHostPorts } from "../support/instance-form";

test("the instance form", async ({ app, page, stack }) => {
	await app.launch();
	await app.getButton("Add a service").click();
	await captureScreen(page, "connect-empty");

	await app.getButton("Service type: Sonarr").click();
	await captureScreen(page, "connect-types");
	await page.getByRole("radio", { name: /^Sonarr/ }).click();

	await fillField(page, "Address", "nas.local:8989");
	await app.getButton("Save").click();
	await captureScreen(page, "connect-errors");

	await fillField(page, "Address", stack.getUrl("radarr"));
	await fillCredentials(page, "sonarr", stack.getSecrets("sonarr"));
	await app.getButton("Test").click();
	await expect(app.getText("This is Radarr")).toBeVisible();
	await captureScreen(page, "connect-correction");

	await fillField(page, "Address", stack.getUrl("sonarr"));
	await app.getButton("Test").click();
	await expect(app.getText("Connected")).toBeVisible();
	await captureScreen(page, "connect-connected");

	await app.getButton("Back").click();
	await captureScreen(page, "connect-discard");
	await app.getButton("Cancel").click();

	await fillField(page, "API key", "");
	await app.getButton("Advanced").click();
	await fillField(page, "Away address", "http://media.example.com");
	await app.getButton("Add another header").scrollIntoViewIfNeeded();
	await captureScreen(page, "connect-advanced");
});

test("instances", async ({ app, page, stack }) => {
	stack.setFault("radarr4k", { type: "reset" });
	stack.setFault("sabnzbd", { type: "status", status: 401 });
	await app.connect("sonarr", "radarr", "radarr4k", "sabnzbd", "qbittorrent", "seerr");
	await app.navigate("/instances");
	await page.getByRole("switch", { name: "Use qBittorrent" }).click();
	await expect(app.getButton(/^Radarr 4K, Offline/)).toBeVisible();
	await captureScreen(page, "instances");

	await app.getButton(/^SABnzbd, Authentication failed/).click();
	// Beside its list, a row opens the instance's screen instead of its form.
	if (test.info().project.name === "screenshots-tablet") await app.getButton("Edit").click();
	await expect(app.getButton("Save")).toBeVisible();
	await captureScreen(page, "connect-edit");
	await app.getButton("Delete").click();
	await captureScreen(page, "connect-delete");
});

test("the scan", async ({ app, page, stack }) => {
	await routeHostPorts(page, "127.0.0.2", {
		8989: stack.getDirectUrl("sonarr"),
		7878: stack.getDirectUrl("radarr"),
		8080: stack.getDirectUrl("sabnzbd"),
	});
	await routeHostPorts(page, "127.0.0.3", {});
	await app.launch("/connect");
	await app.getButton("Scan local network").click();
	await fillField(page, "Server name or IP address", "127.0.0.3");
	await app.getButton("Scan").click();
	await expect(app.getText("No services found")).toBeVisible();
	await captureScreen(page, "connect-scan-empty");

	await fillField(page, "Server name or IP address", "127.0.0.2");
	await app.getButton("Scan").click();
	await expect(app.getText("3 services found")).toBeVisible();
	await captureScreen(page, "connect-scan");
});
