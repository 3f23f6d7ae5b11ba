import type { Page } from "@playwright/test";
import type { FakeRadarr } from "../dev/fake-servers/radarr/server";
import type { FakeStack } from "../dev/fake-servers/stack";
import { HISTORY_POLL_INTERVAL_MS } from "../src/queries/live/follow-manager";
import type { AppDriver } from "./support/app-driver";
import { expect, test } from "./support/fixtures";
import { getTile } from "./support/library";
import { listStoredKeys } from "./support/stored-keys";

const MISSING_MOVIE = "Copper Sky";
const SOCKET_REFUSAL = { type: "status", status: 400, match: "/signalr/" } as const;

function getRadarr(stack: FakeStack): FakeRadarr {
	return stack.getService<FakeRadarr>("radarr");
}

function importMovie(stack: FakeStack): void {
	const { activity, addDownload } = getRadarr(stack);
	activity.importDownload(addDownload({ title: MISSING_MOVIE }));
}

function countLibraryReads(stack: FakeStack): number {
	return stack.listRequests("radarr").filter(({ path }) => path === "/api/v3/movie").length;
}

async function openLibrary(app: AppDriver, page: Page): Promise<void> {
	await app.connect("radarr");
	await app.navigate("/library");
	await expect(getTile(page, MISSING_MOVIE)).toHaveAccessibleName(/Missing/);
	await expect
		.poll(async () => (await listStoredKeys(page, "cuestack-cache")).join())
		.toContain("historyCursor");
}

async function expectImportedTile(page: Page): Promise<void> {
	await expect(getTile(page, MISSING_MOVIE)).not.toHaveAccessibleName(/Missing|Downloading/);
}

test.describe("with a working socket", () => {
	test.beforeEach(async ({ app, page, stack }) => {
		await openLibrary(app, page);
		await expect.poll(() => getRadarr(stack).hub.clientCount).toBe(1);
	});

	test("an import changes its tile without a download of the library", async ({ page, stack }) => {
		importMovie(stack);
		await expectImportedTile(page);
		expect(countLibraryReads(stack)).toBe(1);
	});
});

test.describe("with a dropped socket", () => {
	test.beforeEach(async ({ app, page, stack }) => {
		await openLibrary(app, page);
		await expect.poll(() => getRadarr(stack).hub.clientCount).toBe(1);
		getRadarr(stack).hub.dropClients();
	});

	test("an import in the gap shows after the reconnection", async ({ page, stack }) => {
		importMovie(stack);
		await expectImportedTile(page);
	});
});

test.describe("with a refused socket", () => {
	test.beforeEach(async ({ app, page, stack }) => {
		stack.setFault("radarr", SOCKET_REFUSAL);
		await page.clock.install();
		await openLibrary(app, page);
	});

	test("the next poll shows an import without a download of the library", async ({
		page,
		stack,
	}) => {
		importMovie(stack);
		await page.clock.fastForward(HISTORY_POLL_INTERVAL_MS.withoutSocket);
		await expectImportedTile(page);
		expect(countLibraryReads(stack)).toBe(1);
	});
});
