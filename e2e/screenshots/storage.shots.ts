import type { FakeServarrManager } from "../../dev/fake-servers/servarr/manager";
import { getLibrary } from "../../dev/testing/fake-library";
import { addImportedTorrent, OWED_GOAL } from "../../dev/testing/imported-torrent";
import { captureAt, captureScreen } from "../support/capture";
import { expect, test } from "../support/fixtures";
import {
	confirmCleanup,
	getStorageRows,
	reviewRows,
	STORAGE_FAKES,
	storeDiskSamples,
} from "../support/storage";

test("storage", async ({ app, page, stack }) => {
	const [freeBytes, totalBytes] = [420e9, 2.5e12];
	for (const name of ["sonarr", "radarr", "radarr4k", "lidarr"] as const) {
		stack.getService<FakeServarrManager>(name).setDisks([
			{ path: "/", label: "", freeSpace: 182e9, totalSpace: 500e9 },
			{ path: "/data", label: "", freeSpace: freeBytes, totalSpace: totalBytes },
		]);
	}
	const { sonarr } = await app.connect(...STORAGE_FAKES);
	await expect(app.getText(/ free$/).first()).toBeVisible();
	await storeDiskSamples(page, sonarr, { freeBytes, totalBytes, bytesPerDay: 8.6e9 });
	await app.launch("/storage");
	await expect(app.getButton(/^No plays recorded.*≤/)).toBeVisible();
	await captureScreen(page, "storage");
	await captureAt(page, "Largest", "storage-largest-section");

	for (const list of ["unplayed", "duplicates", "watched", "seeded", "largest"]) {
		await app.navigate(`/storage/${list}`);
		await expect(getStorageRows(app, page).first()).toBeVisible();
		await captureScreen(page, `storage-${list}`);
	}
});

test("storage cleanup", async ({ app, page, stack }) => {
	await addImportedTorrent(stack, "radarr", "Perihelion");
	await addImportedTorrent(stack, "radarr", "Neon Mile", OWED_GOAL);
	await app.connect(...STORAGE_FAKES);
	await app.navigate("/storage/duplicates");
	await app.getButton("Select items").click();
	await app.getButton("Select all").click();
	await captureScreen(page, "storage-selection");

	await app.getButton("Review").click();
	await expect(app.getText("What will happen")).toBeVisible();
	await captureScreen(page, "storage-plan");
	await page.getByRole("radio", { name: /^Delete the files/ }).click();
	await page.getByRole("checkbox", { name: /^Also remove/ }).click();
	await app.getButton("Continue").scrollIntoViewIfNeeded();
	await captureScreen(page, "storage-plan-chosen");
	await app.getButton("Continue").click();
	await captureScreen(page, "storage-plan-confirmation");

	stack.setFault("radarr", { type: "slow", delayMs: 4_000, match: "DELETE" });
	await app.getButton("Delete files").click();
	await expect(app.getText("Working on it")).toBeVisible();
	await captureScreen(page, "storage-running");
	stack.setFault("radarr", null);
	await expect(app.getText(/^\+[\d.]+\sGB$/)).toBeVisible({ timeout: 30_000 });
	await captureScreen(page, "storage-result");
	await app.getButton("Done").click();
	await captureScreen(page, "storage-list-empty");
});

test("storage stopped cleanup", async ({ app, page, stack }) => {
	await app.connect("radarr", "radarr4k");
	await app.navigate("/storage/duplicates");
	const { id } = getLibrary(stack, "radarr").getByName("Neon Mile");
	stack.setFault("radarr", { type: "status", status: 409, match: `DELETE /api/v3/movie/${id}?` });
	await reviewRows(app, page, "Perihelion", "Neon Mile", "Halfway to Saturn");
	await page.getByRole("radio", { name: /^Delete the titles/ }).click();
	await confirmCleanup(app);
	await expect(app.getText(/^Failed$/)).toBeVisible();
	await captureScreen(page, "storage-result-stopped");
});

test("storage states", async ({ app, page, stack }) => {
	await app.connect("prowlarr");
	await app.navigate("/storage");
	await captureScreen(page, "storage-no-service");

	stack.setFault("radarr", { type: "hang", match: "/api/v3/" });
	await app.connect("radarr");
	await captureScreen(page, "storage-loading");

	stack.setFault("radarr", { type: "status", status: 500 });
	await app.launch("/storage");
	await expect(app.getButton("Retry")).toBeVisible();
	await captureScreen(page, "storage-failed");

	stack.setFault("radarr", null);
	await app.launch("/storage");
	await expect(getStorageRows(app, page).first()).toBeVisible();
	await captureScreen(page, "storage-missing-services");

	stack.setFault("sonarr", { type: "status", status: 500 });
	await app.connect("sonarr", "tautulli");
	await expect(app.getText("Sonarr: Server error")).toBeVisible();
	await captureScreen(page, "storage-failed-instance");

	stack.setFault("sonarr", null);
	await app.launch("/storage/unplayed");
	await expect(app.getButton(/^Look up/)).toBeVisible();
	await captureScreen(page, "storage-lookup");

	await app.navigate("/storage");
	await page.context().setOffline(true);
	await captureScreen(page, "storage-offline");
});
