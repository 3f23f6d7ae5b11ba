import type { FakeRadarr } from "../../dev/fake-servers/radarr/server";
import { captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";

const CORE_STACK = ["sonarr", "radarr", "qbittorrent", "sabnzbd", "tautulli", "seerr"] as const;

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
	await expect(app.getButton(/^Tautulli Offline/)).toBeVisible();
	await captureScreen(page, "dashboard-failed");
	await app.getButton(/things need you/).click();
	await captureScreen(page, "problems");
	await app.navigate(`/instance/${ids.tautulli}`);
	await captureScreen(page, "instance-failed");
});

test("dashboard while loading and offline", async ({ app, page, stack, context }) => {
	for (const name of CORE_STACK) stack.setFault(name, { type: "slow", delayMs: 9000 });
	await app.connect(...CORE_STACK);
	await captureScreen(page, "dashboard-loading");

	stack.reset();
	await app.launch();
	await expect(app.getButton(/^Radarr 24 films/)).toBeVisible();
	await expect(app.getText("Coming up")).toBeVisible();
	await expect(app.getButton(/^qBittorrent .* active/)).toBeVisible();
	await page.waitForLoadState("networkidle");
	await context.setOffline(true);
	await captureScreen(page, "dashboard-offline");
});

test("no problems", async ({ app, page }) => {
	await app.connect("tautulli");
	await app.navigate("/problems");
	await expect(app.getText("All is well")).toBeVisible();
	await captureScreen(page, "problems-empty");
});
