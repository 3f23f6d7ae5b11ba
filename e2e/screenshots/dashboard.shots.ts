import type { Page } from "@playwright/test";
import type { FakeRadarr } from "../../dev/fake-servers/radarr/server";
import { FAKE_INSTANCE_NAMES } from "../../dev/test-logins";
import { TIMEOUT_MS } from "../../src/api/http/timeouts";
import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import { fillField } from "../support/instance-form";

const CORE_STACK = ["sonarr", "radarr", "qbittorrent", "sabnzbd", "tautulli", "seerr"] as const;

/** Capturing every variant takes longer than a request's timeout, which would end the loading state. */
async function disableRequestTimeouts(page: Page): Promise<void> {
	await page.addInitScript((timeoutMs) => {
		const startTimer = window.setTimeout;
		Object.assign(window, {
			setTimeout: (handler: TimerHandler, delayMs?: number, ...handlerArguments: unknown[]) =>
				delayMs === timeoutMs ? 0 : startTimer(handler, delayMs, ...handlerArguments),
		});
	}, TIMEOUT_MS.default);
}

test("dashboard, problems and instance detail", async ({ app, page, stack }) => {
	const ids = await app.connect(...CORE_STACK);
	await expect(app.getButton(/^Radarr 24 films/)).toBeVisible();
	await captureScreen(page, "dashboard");

	await app.getButton(/^Radarr 24 films/).click();
	await captureScreen(page, "instance-radarr");
	await app.navigate(`/instance/${ids.tautulli}`);
	await captureScreen(page, "instance-tautulli");

	stack
		.getService<FakeRadarr>("radarr")
		.setDisks([{ path: "/data", label: "", freeSpace: 18e9, totalSpace: 8e12 }]);
	stack.setFault("tautulli", { type: "reset" });
	stack.setFault("bazarr", { type: "status", status: 401 });
	await app.connect("bazarr", "lidarr");
	await app.launch();
	await app.getButton("Refresh").click();
	await expect(app.getButton(/^Tautulli .*Offline/)).toBeVisible();
	await captureScreen(page, "dashboard-failed");
	await app.getButton(/need you/).click();
	await captureScreen(page, "problems");
	await app.navigate(`/instance/${ids.tautulli}`);
	await captureScreen(page, "instance-failed");
});

test("dashboard while loading", async ({ app, page, stack }) => {
	await disableRequestTimeouts(page);
	for (const name of CORE_STACK) stack.setFault(name, { type: "hang" });
	await app.connect(...CORE_STACK);
	await captureScreen(page, "dashboard-loading");
});

test("dashboard away from the server and offline", async ({ app, page, stack, context }) => {
	const ids = await app.connect(...CORE_STACK);
	await expect(app.getButton(/^Radarr 24 films/)).toBeVisible();
	await expect(app.getButton(/^qBittorrent .* active/)).toBeVisible();
	await expect(app.getText("Night Signal").first()).toBeVisible();
	await page.waitForLoadState("networkidle");

	for (const name of CORE_STACK) stack.setFault(name, { type: "reset" });
	await app.getButton("Refresh").click();
	await expect(app.getText("Can't reach your server")).toBeVisible();
	await captureScreen(page, "dashboard-unreachable");

	await context.setOffline(true);
	await captureScreen(page, "dashboard-offline");
	await app.navigate(`/instance/${ids.radarr}`);
	await captureScreen(page, "instance-offline");
});

test("dashboard with one instance", async ({ app, page }) => {
	const { sonarr } = await app.connect("sonarr");
	await app.navigate(`/connect?instanceId=${sonarr}`);
	await fillField(page, "Name", "Sonarr for anime on the basement server");
	await app.getButton("Save").click();
	await expect(app.getButton(/^Sonarr for anime.*, Online/)).toBeVisible();
	await app.launch();
	await expect(app.getButton(/24 series/)).toBeVisible();
	await captureScreen(page, "dashboard-one-instance");

	await page.getByRole("link", { name: "Online" }).click();
	await page.getByRole("switch").click();
	await app.getButton("Back").click();
	await captureScreen(page, "dashboard-empty");
	await app.navigate(`/instance/${sonarr}`);
	await captureScreen(page, "instance-disabled");
});

test("no problems", async ({ app, page }) => {
	await app.connect("tautulli");
	await app.navigate("/problems");
	await expect(app.getText("All is well")).toBeVisible();
	await captureScreen(page, "problems-empty");
});

test("dashboard with only a download client", async ({ app, page }) => {
	await app.connect("qbittorrent");
	await expect(app.getButton(/^qBittorrent .* active/)).toBeVisible();
	await captureScreen(page, "dashboard-one-client");
});

test("dashboard with every service", async ({ app, page }) => {
	await app.connect(...FAKE_INSTANCE_NAMES);
	await expect(app.getButton(/^Tautulli \d/)).toBeVisible();
	await captureScreen(page, "dashboard-many");
	await app.getButton(/^Tautulli \d/).hover();
	await page.mouse.wheel(0, 2000);
	await app.getText("Streaming now").hover();
	await page.mouse.wheel(0, 2000);
	await captureScreen(page, "dashboard-end");
	await app.getButton("Arrange").click();
	await captureScreen(page, "dashboard-arrange");
});
