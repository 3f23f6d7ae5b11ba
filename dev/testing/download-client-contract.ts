import type { DownloadClient } from "~/api/capabilities/download-client";
import type { Connection } from "~/api/http/http-client";
import { SERVICES } from "~/api/registry";
import type { Download } from "~/models/queue/download";
import type { DownloadSource } from "~/models/queue/download-source";
import type { FakeClientName } from "../fake-servers/download-store";
import { waitUntil } from "./wait-until";

/** A fake or real download client that has the category "tv". */
export type ContractTarget = {
	createConnection(): Connection;
	/** A file or link for a download named `name` that takes minutes to finish. */
	createSource(name: string, type: DownloadSource["type"]): DownloadSource;
	/** Whether partial data of the download named `name` exists. */
	hasData(name: string): boolean;
	restart(): Promise<void>;
};

export function createDownloadClient(type: FakeClientName, connection: Connection): DownloadClient {
	return SERVICES[type].createClient(connection) as DownloadClient;
}

/** The behaviour that every `DownloadClient` has, against a fake and against the real daemon. */
export function defineContractTests(type: FakeClientName, target: ContractTarget): void {
	const isTorrentClient = SERVICES[type].protocol === "torrent";
	let client: DownloadClient;
	let downloadCount = 0;

	const listDownloads = async () => (await client.listDownloads()).downloads;
	const findDownload = async (name: string) =>
		(await listDownloads()).find((download) => download.name === name);

	const waitForDownload = (name: string, expected: Partial<Download> = {}) =>
		waitUntil(async () => {
			const download = await findDownload(name);
			expect(download).toMatchObject(expected);
			return download as Download;
		});

	const waitForTransfer = (expected: object) =>
		waitUntil(async () => expect((await client.listDownloads()).transfer).toMatchObject(expected));

	async function addDownload(
		sourceType: DownloadSource["type"] = "file",
		category: string | null = null,
	) {
		downloadCount += 1;
		const name = `contract-${downloadCount}`;
		const source = target.createSource(name, sourceType);
		expect(await client.addDownload(source, { category })).toBe("added");
		return { ...(await waitForDownload(name)), source };
	}

	async function addProgressingDownload(): Promise<Download> {
		const { name } = await addDownload();
		return waitUntil(async () => {
			const download = await waitForDownload(name, { state: "downloading" });
			expect(download.downloadedBytes).toBeGreaterThan(0);
			expect(download.speedBps).toBeGreaterThan(0);
			expect(target.hasData(name)).toBe(true);
			return download;
		}, 90_000);
	}

	beforeEach(() => {
		client = createDownloadClient(type, target.createConnection());
	});

	afterEach(async () => {
		// NZBGet closes a connection after a 401 without announcing it, which fails the next request.
		const ids = (await waitUntil(listDownloads)).map(({ id }) => id);
		await client.removeDownloads(ids, { deleteData: true });
	});

	test("reports the version", async () => {
		expect((await client.getStatus()).version).toMatch(/^\d+\.\d+/);
	});

	test("rejects wrong credentials", async () => {
		const connection = target.createConnection();
		const wrongSecret = connection.secrets.apiKey ? { apiKey: "wrong" } : { password: "wrong" };
		const secrets = { ...connection.secrets, ...wrongSecret };
		const rejectedClient = createDownloadClient(type, { ...connection, secrets });
		await expect(rejectedClient.getStatus()).rejects.toMatchObject({ kind: "auth_failed" });
	});

	test("lists a download with its size and progress", async () => {
		const download = await addProgressingDownload();
		expect(download.sizeBytes).toBeGreaterThan(download.downloadedBytes);
		expect(download.progress).toBeCloseTo((download.downloadedBytes / download.sizeBytes) * 100, 0);
	});

	test("pauses only the selected download", async () => {
		const selected = await addProgressingDownload();
		const other = await addDownload();
		await client.pauseDownloads([selected.id]);
		await waitForDownload(selected.name, { state: "paused", speedBps: 0 });
		expect((await findDownload(other.name))?.state).not.toBe("paused");
	});

	test("pauses the other downloads when one of them is already removed", async () => {
		const removed = await addDownload();
		await client.removeDownloads([removed.id], { deleteData: true });
		const { id, name } = await addProgressingDownload();
		await client.pauseDownloads([removed.id, id]);
		await waitForDownload(name, { state: "paused" });
	});

	test("resumes a paused download", async () => {
		const { id, name } = await addProgressingDownload();
		await client.pauseDownloads([id]);
		await waitForDownload(name, { state: "paused" });
		await client.resumeDownloads([id]);
		await waitForDownload(name, { state: "downloading" });
	});

	test("starts a paused download that is retried", async () => {
		const { id, name } = await addProgressingDownload();
		await client.pauseDownloads([id]);
		await waitForDownload(name, { state: "paused" });
		await client.retryDownload(id);
		await waitForDownload(name, { state: "downloading" });
	});

	test("keeps the data of a removed download", async () => {
		const { id, name } = await addProgressingDownload();
		await client.removeDownloads([id], { deleteData: false });
		await waitUntil(async () => expect(await findDownload(name)).toBeUndefined());
		expect(target.hasData(name)).toBe(true);
	});

	test("deletes the data of a removed download on request", async () => {
		const { id, name } = await addProgressingDownload();
		await client.removeDownloads([id], { deleteData: true });
		await waitUntil(async () => expect(await findDownload(name)).toBeUndefined());
		await waitUntil(() => expect(target.hasData(name)).toBe(false));
	});

	test.each(["file", "link"] as const)("adds a %s with a category", async (sourceType) => {
		const { name } = await addDownload(sourceType, "tv");
		await waitForDownload(name, { category: "tv" });
		expect(await client.listCategories()).toContain("tv");
	});

	test("refuses a file that is not valid", async () => {
		const source = {
			type: "file",
			name: "notes",
			bytes: new TextEncoder().encode("text"),
		} as const;
		await expect(client.addDownload(source, { category: null })).rejects.toMatchObject({
			kind: "request_rejected",
		});
	});

	test("removes the category", async () => {
		const { id, name } = await addDownload("file", "tv");
		await waitForDownload(name, { category: "tv" });
		await client.setCategory?.([id], null);
		await waitForDownload(name, { category: null });
	});

	test("moves a download in the queue", async () => {
		await addDownload();
		const { id, name } = await addDownload();
		await client.moveInQueue([id], "top");
		await waitForDownload(name, { queuePosition: 1 });
		await client.moveInQueue([id], "down");
		await waitForDownload(name, { queuePosition: 2 });
	});

	test("starts a paused download that is forced", async () => {
		const { id, name } = await addProgressingDownload();
		await client.pauseDownloads([id]);
		await waitForDownload(name, { state: "paused" });
		await client.setForceStart([id], true);
		await waitForDownload(name, { state: "downloading" });
	});

	test("describes the files of a download", async () => {
		const { id, sizeBytes } = await addDownload();
		const { files } = await client.getDownloadDetail(id);
		const totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
		expect(totalBytes / sizeBytes).toBeCloseTo(1, 2);
	});

	test("reports the detail of a removed download as not found", async () => {
		const { id } = await addDownload();
		await client.removeDownloads([id], { deleteData: true });
		await waitUntil(() =>
			expect(client.getDownloadDetail(id)).rejects.toMatchObject({ kind: "not_found" }),
		);
	});

	test("sets and removes the speed limit", async () => {
		await client.setSpeedLimit(2_048_000);
		await waitForTransfer({ speedLimitBps: 2_048_000 });
		await client.setSpeedLimit(null);
		await waitForTransfer({ speedLimitBps: null });
	});

	test("reports the free space", async () => {
		await waitUntil(async () =>
			expect((await client.listDisks?.())?.[0]?.freeBytes).toBeGreaterThan(0),
		);
	});

	if (isTorrentClient) {
		test("reports a torrent that it already has as a duplicate", async () => {
			const { source } = await addDownload();
			expect(await client.addDownload(source, { category: null })).toBe("duplicate");
		});

		test("changes the priority of a file", async () => {
			const { id } = await addProgressingDownload();
			await client.setFilePriority?.(id, [0], "high");
			await waitUntil(async () =>
				expect((await client.getDownloadDetail(id)).files[0]?.priority).toBe("high"),
			);
		});

		test("continues a download after a recheck", async () => {
			const { id, name } = await addProgressingDownload();
			await client.recheckDownloads?.([id]);
			await waitForDownload(name, { state: "downloading" });
		});
	}

	if (type === "qbittorrent" || type === "transmission") {
		test("switches the alternative speed on and off", async () => {
			await client.setAlternativeSpeed?.(true);
			await waitForTransfer({ isAlternativeSpeedOn: true });
			await client.setAlternativeSpeed?.(false);
			await waitForTransfer({ isAlternativeSpeedOn: false });
		});
	} else {
		test("pauses and resumes the whole client", async () => {
			const { name } = await addProgressingDownload();
			await client.setClientPaused?.(true);
			await waitForTransfer({ isPaused: true });
			await waitForDownload(name, { state: "paused" });
			await client.setClientPaused?.(false);
			await waitForDownload(name, { state: "downloading" });
		});
	}

	test("keeps working after the daemon restarts", async () => {
		const { id, name } = await addProgressingDownload();
		await target.restart();
		await waitForDownload(name, { id, state: "downloading" });
		await client.pauseDownloads([id]);
		await waitForDownload(name, { state: "paused" });
	});
}
