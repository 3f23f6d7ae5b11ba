import { dirname } from "node:path";
import { waitUntil } from "../wait-until";
import type { ContractContext } from "./context";

export function defineTorrentActionTests(context: ContractContext): void {
	const { type, target } = context;
	const readSwarm = async (id: string) => (await context.client.getDownloadDetail(id)).swarm;

	/** Waits until each of the torrent's files is on disk in `directory`. */
	function waitForFiles(id: string, directory: string): Promise<void> {
		return waitUntil(async () => {
			const paths = (await context.client.listFilePaths?.([id]))?.get(id) ?? [];
			expect(paths.filter((path) => target.hasFile(path)).map(dirname)).toEqual(
				Array(3).fill(directory),
			);
		});
	}

	test("changes the priority of several files", async () => {
		const { id } = await context.addSeedingTorrent();
		await context.client.setFilePriority?.(id, [0, 2], "high");
		const { files } = await context.client.getDownloadDetail(id);
		expect(files.map(({ priority }) => priority)).toEqual(["high", "normal", "high"]);
	});

	test("continues a download after a recheck", async () => {
		const { id, name } = await context.addProgressingDownload();
		await context.client.recheckDownloads?.([id]);
		// Transmission reads the whole 1 GiB file, although most of it is empty.
		await context.waitForDownload(name, { state: "downloading" }, 90_000);
	});

	test("shows the tracker's new answer after a reannounce", async () => {
		const { id, name } = await context.addFixture("revoked", {
			torrent: { trackerStatus: "working" },
		});
		// Transmission applies the tracker's short minimum interval only from the second announce on.
		await context.client.pauseDownloads([id]);
		await context.client.resumeDownloads([id]);
		// A client delays or drops an announce that follows the previous one too closely.
		await waitUntil(async () => {
			await context.client.reannounceDownloads?.([id]);
			await context.waitForDownload(name, { torrent: { trackerStatus: "unregistered" } }, 3_000);
		}, 90_000);
	});

	if (type === "transmission") {
		test("does not report a reannounce that is ignored as too early", async () => {
			const { id } = await context.addFixture("seeding", { torrent: { trackerStatus: "working" } });
			await expect(context.client.reannounceDownloads?.([id])).rejects.toMatchObject({
				failure: { reason: "announce_too_soon" },
			});
		});
	}

	test("does not report a reannounce of a stopped torrent", async () => {
		const { id, name } = await context.addDownload({ isPaused: true });
		await context.waitForDownload(name, { state: "paused" });
		await expect(context.client.reannounceDownloads?.([id])).rejects.toMatchObject({
			failure: { reason: "torrent_stopped" },
		});
	});

	test("lists a magnet link that is waiting for its metadata", async () => {
		const name = context.createName();
		const url = `magnet:?xt=urn:btih:${"ab".repeat(20)}&dn=${name}`;
		expect(await context.client.addDownload({ type: "link", url }, { category: null })).toBe(
			"added",
		);
		await context.waitForDownload(name, {
			activity: "fetching_metadata",
			contentPath: null,
			torrent: { isPrivate: null },
		});
	});

	test("sets one speed limit of a torrent and keeps the other", async () => {
		const { id } = await context.addSeedingTorrent();
		await context.client.setTorrentSpeedLimits?.([id], {
			downloadBps: 256_000,
			uploadBps: 128_000,
		});
		await context.client.setTorrentSpeedLimits?.([id], { downloadBps: null });
		expect((await readSwarm(id))?.speedLimits).toEqual({ downloadBps: null, uploadBps: 128_000 });
	});

	test("sets and removes the upload limit", async () => {
		await context.client.setUploadLimit?.(512_000);
		expect((await context.readTransfer()).uploadLimitBps).toBe(512_000);
		await context.client.setUploadLimit?.(null);
		expect((await context.readTransfer()).uploadLimitBps).toBeNull();
	});

	test("switches to sequential download where the version has it", async () => {
		const { version } = await context.client.getStatus();
		const isSupported = type !== "transmission" || Number.parseFloat(version) >= 4.1;
		const { id } = await context.addDownload();
		if (isSupported) await context.client.setSequential?.([id], true);
		expect((await readSwarm(id))?.isSequential).toBe(isSupported ? true : null);
	});

	test("moves the data to another directory", async () => {
		const { id, name, contentPath } = await context.addSeedingTorrent();
		const directory = `${dirname(String(contentPath))}/moved`;
		await context.client.moveData?.([id], `${directory}/`);
		await waitForFiles(id, `${directory}/${name}`);
		await context.waitForDownload(name, { contentPath: `${directory}/${name}` });
	});

	test("renames a torrent, and its data exactly when it says so", async () => {
		const { id, contentPath } = await context.addSeedingTorrent();
		const name = context.createName();
		await context.client.renameDownload?.(id, name);
		const expectedPath = context.client.renamesData
			? `${dirname(String(contentPath))}/${name}`
			: String(contentPath);
		expect(await context.readDownload(name)).toMatchObject({ id, contentPath: expectedPath });
		await waitForFiles(id, expectedPath);
	});

	test("lists the connected peers", async () => {
		const { id } = await context.addSeedingTorrent("with_peer");
		await waitUntil(
			async () =>
				expect((await context.client.listPeers?.(id))?.[0]?.address).toMatch(/^[\d.]+:\d+$/),
			60_000,
		);
	});

	if (type !== "transmission") {
		test("creates a category that a torrent can then have", async () => {
			const { id, name } = await context.addDownload();
			const category = (await context.client.createCategory?.(" Linux-ISOs ")) ?? null;
			await context.client.setCategory?.([id], category);
			expect((await context.readDownload(name))?.category).toBe(
				type === "deluge" ? "linux-isos" : "Linux-ISOs",
			);
		});
	}

	if (type === "deluge") return;

	test("removes one tag and keeps the others", async () => {
		const { id, name } = await context.addDownload();
		await context.client.changeTags?.([id], { add: ["keep", "tv"], remove: [] });
		await context.client.changeTags?.([id], { add: [], remove: ["tv"] });
		expect((await context.readDownload(name))?.torrent?.tags).toEqual(["keep"]);
	});

	test("adds a tag to several torrents and keeps the tags of each", async () => {
		const tagged = await context.addDownload();
		const untagged = await context.addDownload();
		await context.client.changeTags?.([tagged.id], { add: ["keep"], remove: [] });
		await context.client.changeTags?.([tagged.id, untagged.id], { add: ["new"], remove: [] });
		expect((await context.readDownload(tagged.name))?.torrent?.tags).toEqual(["keep", "new"]);
		expect((await context.readDownload(untagged.name))?.torrent?.tags).toEqual(["new"]);
		expect(await context.client.listTags?.()).toContain("new");
	});
}
