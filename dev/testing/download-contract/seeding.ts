import { dirname } from "node:path";
import { TRACKER_PASSKEY } from "../../fake-servers/download-records";
import { waitUntil } from "../wait-until";
import type { ContractContext } from "./context";

/** Transmission and Deluge announce only after their first check of the data. */
const ANNOUNCE_TIMEOUT_MS = 60_000;

export function defineSeedingTests(context: ContractContext): void {
	const { type, target } = context;

	test("reports the seeding data of a private torrent", async () => {
		const { name } = await context.addSeedingTorrent();
		const torrent = {
			isPrivate: true,
			ratio: 0,
			uploadedBytes: 0,
			seedTimeSeconds: 0,
			trackerHost: "127.0.0.1",
			trackerStatus: "working",
		};
		await context.waitForDownload(name, { torrent }, ANNOUNCE_TIMEOUT_MS);
	});

	test("reports a public torrent as not private", async () => {
		const { name } = await context.addSeedingTorrent("public");
		await context.waitForDownload(name, { torrent: { isPrivate: false } });
	});

	test("reports a torrent that its tracker does not know as unregistered", async () => {
		const { name } = await context.addSeedingTorrent("unregistered");
		const torrent = {
			trackerHost: "127.0.0.1",
			trackerStatus: "unregistered",
			trackerMessage: expect.stringContaining("Unregistered torrent"),
		};
		await context.waitForDownload(name, { state: "completed", torrent }, ANNOUNCE_TIMEOUT_MS);
	});

	test("reports a tracker that does not answer as failing", async () => {
		const { name } = await context.addSeedingTorrent("failing_tracker");
		await context.waitForDownload(
			name,
			{ torrent: { trackerHost: "127.0.0.1", trackerStatus: "failing" } },
			ANNOUNCE_TIMEOUT_MS,
		);
	});

	test("keeps the passkey out of the list and the detail", async () => {
		const { id, name } = await context.addSeedingTorrent("unregistered");
		const download = await context.waitForDownload(
			name,
			{ torrent: { trackerStatus: "unregistered" } },
			ANNOUNCE_TIMEOUT_MS,
		);
		expect(JSON.stringify(download)).not.toContain(TRACKER_PASSKEY);
		expect(JSON.stringify(await context.client.getDownloadDetail(id))).not.toContain(
			TRACKER_PASSKEY,
		);
	});

	test("lists the paths that the files have on disk", async () => {
		const { id, contentPath } = await context.addSeedingTorrent();
		const paths = (await context.client.listFilePaths?.([id]))?.get(id) ?? [];
		expect(paths.filter((path) => target.hasFile(path)).map(dirname)).toEqual(
			Array(3).fill(contentPath),
		);
	});

	test("gives a cross-seed the content path and the files of its original", async () => {
		const original = await context.addSeedingTorrent();
		await target.addFixture(original.name, "cross_seed");
		const crossSeed = await waitUntil(async () => {
			const other = (await context.client.listDownloads()).downloads.find(
				({ id }) => id !== original.id,
			);
			expect(other).toMatchObject({ activity: "seeding", contentPath: original.contentPath });
			return other;
		});
		const paths = await context.client.listFilePaths?.([original.id, String(crossSeed?.id)]);
		expect(paths?.get(String(crossSeed?.id))).toEqual(paths?.get(original.id));
	});

	test("stops and resumes seeding", async () => {
		const { id, name } = await context.addSeedingTorrent();
		await context.client.pauseDownloads([id]);
		expect(await context.readDownload(name)).toMatchObject({ state: "completed", activity: null });
		await context.client.resumeDownloads([id]);
		await context.waitForDownload(name, { state: "completed", activity: "seeding" });
	});

	test("sets and removes a torrent's ratio limit", async () => {
		const { id, name } = await context.addSeedingTorrent();
		await context.client.setShareLimits?.([id], { ratio: 1.1 });
		expect((await context.readDownload(name))?.torrent?.shareLimits.ratio).toBeCloseTo(1.1, 1);
		await context.client.setShareLimits?.([id], { ratio: "unlimited" });
		expect((await context.readDownload(name))?.torrent?.shareLimits.ratio).toBe("unlimited");
	});

	test("says that reaching a share limit stops the torrent", async () => {
		const { id } = await context.addSeedingTorrent();
		expect((await context.client.getDownloadDetail(id)).swarm?.shareLimitAction).toBe("stop");
	});

	if (type === "qbittorrent") {
		test("keeps the ratio limit when the time limit changes", async () => {
			const { id, name } = await context.addSeedingTorrent();
			await context.client.setShareLimits?.([id], { ratio: 2 });
			await context.client.setShareLimits?.([id], { seedTimeSeconds: 259_200 });
			expect((await context.readDownload(name))?.torrent?.shareLimits).toEqual({
				ratio: 2,
				seedTimeSeconds: 259_200,
			});
		});
	}

	if (type === "deluge") {
		test("says that the global pause also stops seeding", async () => {
			const { name } = await context.addSeedingTorrent();
			await context.client.setClientPaused?.(true);
			expect((await context.readTransfer()).pauseScope).toBe("all_transfers");
			await context.waitForDownload(name, { state: "completed", activity: null });
		});
	}

	test("retries a torrent with missing files only with a recheck", async () => {
		const { id, name } = await context.addSeedingTorrent();
		const mountData = await target.unmountData(name);
		await context.waitForDownload(name, { state: "failed", problemCode: "missing_files" });
		await expect(context.client.retryDownload(id)).rejects.toMatchObject({
			failure: { reason: "recheck_required" },
		});
		mountData();
		await context.client.retryDownload(id, { allowsRecheck: true });
		await context.waitForDownload(name, {
			state: "completed",
			activity: "seeding",
			problemCode: null,
		});
	});
}
