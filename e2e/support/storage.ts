import type { Locator, Page } from "@playwright/test";
import { DAY_MS } from "~/models/duration";
import type { AppDriver } from "./app-driver";

export const STORAGE_FAKES = [
	"sonarr",
	"radarr",
	"radarr4k",
	"lidarr",
	"qbittorrent",
	"tautulli",
	"seerr",
] as const;

export function getStorageRows(app: AppDriver, page: Page): Locator {
	return app.getExposed(page.getByTestId("storage-row"));
}

/** Selects the rows that contain `names`, and opens their plan. */
export async function reviewRows(app: AppDriver, page: Page, ...names: string[]): Promise<void> {
	await app.getButton("Select items").click();
	for (const name of names)
		await getStorageRows(app, page).filter({ hasText: name }).first().click();
	await app.getButton("Review").click();
}

/** Gives both confirmations of the open plan. */
export async function confirmCleanup(app: AppDriver): Promise<void> {
	await app.getButton("Continue").click();
	await app.getButton("Delete files").click();
}

/** Stores a month of samples for the next launch, in which `/data` has lost `bytesPerDay`. */
export async function storeDiskSamples(
	page: Page,
	instanceId: string,
	{
		freeBytes,
		totalBytes,
		bytesPerDay,
	}: Record<"freeBytes" | "totalBytes" | "bytesPerDay", number>,
): Promise<void> {
	const today = Math.floor(Date.now() / DAY_MS);
	const samples = Array.from({ length: 30 }, (_, age) => ({
		instanceId,
		label: "/data",
		day: today - age,
		freeBytes: freeBytes + age * bytesPerDay,
		totalBytes,
	}));
	await page.addInitScript((text) => {
		const key = Object.keys(localStorage).find((name) => name.endsWith("diskSamples"));
		if (key) localStorage.setItem(key, text);
	}, JSON.stringify(samples));
}
