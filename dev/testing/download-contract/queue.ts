import { waitUntil } from "../wait-until";
import { type ContractContext, createDownloadClient } from "./context";

export function defineQueueTests(context: ContractContext): void {
	const { type, target } = context;
	const listQueueOrder = async () =>
		(await context.client.listDownloads()).downloads
			.filter(({ queuePosition }) => queuePosition !== null)
			.sort((left, right) => Number(left.queuePosition) - Number(right.queuePosition))
			.map(({ id }) => id);

	test("reports the version", async () => {
		expect((await context.client.getStatus()).version).toMatch(/^\d+\.\d+/);
	});

	test("rejects wrong credentials", async () => {
		const connection = target.createConnection();
		const wrongSecret = connection.secrets.apiKey ? { apiKey: "wrong" } : { password: "wrong" };
		const secrets = { ...connection.secrets, ...wrongSecret };
		const rejectedClient = createDownloadClient(type, { ...connection, secrets });
		await expect(rejectedClient.getStatus()).rejects.toMatchObject({ kind: "auth_failed" });
	});

	test("lists a download with its size and progress", async () => {
		const download = await context.addProgressingDownload();
		expect(download.sizeBytes).toBeGreaterThan(download.downloadedBytes);
		expect(download.progress).toBeCloseTo((download.downloadedBytes / download.sizeBytes) * 100, 0);
	});

	test("pauses only the selected download", async () => {
		const selected = await context.addProgressingDownload();
		const other = await context.addDownload();
		await context.client.pauseDownloads([selected.id]);
		expect(await context.readDownload(selected.name)).toMatchObject({
			state: "paused",
			speedBps: 0,
		});
		expect((await context.readDownload(other.name))?.state).not.toBe("paused");
	});

	test("pauses the other downloads when one of them is already removed", async () => {
		const removed = await context.addDownload();
		await context.client.removeDownloads([removed.id], { deleteData: true });
		const { id, name } = await context.addProgressingDownload();
		await context.client.pauseDownloads([removed.id, id]);
		expect((await context.readDownload(name))?.state).toBe("paused");
	});

	test("does not report a pause of a download that is already removed", async () => {
		const { id } = await context.addDownload();
		await context.client.removeDownloads([id], { deleteData: true });
		await expect(context.client.pauseDownloads([id])).rejects.toMatchObject({ kind: "not_found" });
	});

	test("resumes a paused download", async () => {
		const { id, name } = await context.addProgressingDownload();
		await context.client.pauseDownloads([id]);
		await context.client.resumeDownloads([id]);
		await context.waitForDownload(name, { state: "downloading" });
	});

	test("starts a paused download that is retried", async () => {
		const { id, name } = await context.addDownload({ isPaused: true });
		await context.client.retryDownload(id);
		await context.waitForDownload(name, { state: "downloading" });
	});

	// NZBGet keeps only finished files, which `defineUsenetTests` covers.
	if (type !== "nzbget") {
		test.each(["running", "paused"])("keeps the data of a removed %s download", async (state) => {
			const { id, name } = await context.addProgressingDownload();
			if (state === "paused") await context.client.pauseDownloads([id]);
			await context.client.removeDownloads([id], { deleteData: false });
			expect(await context.readDownload(name)).toBeUndefined();
			expect(context.hasData(name)).toBe(true);
		});
	}

	test("deletes the data of a removed download on request", async () => {
		const { id, name } = await context.addProgressingDownload();
		await context.client.removeDownloads([id], { deleteData: true });
		expect(await context.readDownload(name)).toBeUndefined();
		await waitUntil(() => expect(context.hasData(name)).toBe(false));
	});

	test("moves a download in the queue", async () => {
		await context.addDownload();
		const { id, name } = await context.addDownload();
		await context.client.moveInQueue([id], "top");
		expect((await context.readDownload(name))?.queuePosition).toBe(1);
		await context.client.moveInQueue([id], "down");
		expect((await context.readDownload(name))?.queuePosition).toBe(2);
	});

	test("moves several downloads to the bottom in their order", async () => {
		const first = await context.addDownload();
		const second = await context.addDownload();
		const third = await context.addDownload();
		await context.client.moveInQueue([first.id, second.id], "bottom");
		expect(await listQueueOrder()).toEqual([third.id, first.id, second.id]);
	});

	test("starts a paused download that is forced", async () => {
		const { id, name } = await context.addDownload({ isPaused: true });
		await context.client.setForceStart([id], true);
		await context.waitForDownload(name, {
			state: "downloading",
			isForced: type !== "transmission",
		});
	});

	test("pauses a forced download", async () => {
		const { id, name } = await context.addProgressingDownload();
		await context.client.setForceStart([id], true);
		await context.client.pauseDownloads([id]);
		expect(await context.readDownload(name)).toMatchObject({ state: "paused", isForced: false });
	});

	test("leaves a paused download paused when force start is switched off", async () => {
		const { id, name } = await context.addDownload({ isPaused: true });
		await context.client.setForceStart([id], false);
		await context.waitForDownload(name, { state: "paused" });
	});

	test("describes the files of a download", async () => {
		const { id, name } = await context.addDownload();
		const { sizeBytes } = await context.waitForDownload(name, { state: "downloading" });
		const { files } = await context.client.getDownloadDetail(id);
		const totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
		expect(totalBytes / sizeBytes).toBeCloseTo(1, 2);
	});

	test("reports the detail of a removed download as not found", async () => {
		const { id } = await context.addDownload();
		await context.client.removeDownloads([id], { deleteData: true });
		await expect(context.client.getDownloadDetail(id)).rejects.toMatchObject({ kind: "not_found" });
	});

	test("sets and removes the speed limit", async () => {
		await context.client.setSpeedLimit(2_048_000);
		expect((await context.readTransfer()).speedLimitBps).toBe(2_048_000);
		await context.client.setSpeedLimit(null);
		expect((await context.readTransfer()).speedLimitBps).toBeNull();
	});

	test("reports the free space", async () => {
		await waitUntil(async () =>
			expect((await context.client.listDisks?.())?.[0]?.freeBytes).toBeGreaterThan(0),
		);
	});

	if (type === "qbittorrent" || type === "transmission") {
		test("switches the alternative speed on and off", async () => {
			await context.client.setAlternativeSpeed?.(true);
			expect((await context.readTransfer()).isAlternativeSpeedOn).toBe(true);
			await context.client.setAlternativeSpeed?.(false);
			expect((await context.readTransfer()).isAlternativeSpeedOn).toBe(false);
		});
	} else {
		test("pauses and resumes the whole client", async () => {
			const { name } = await context.addProgressingDownload();
			await context.client.setClientPaused?.(true);
			expect((await context.readTransfer()).isPaused).toBe(true);
			await context.waitForDownload(name, { state: "paused" });
			await context.client.setClientPaused?.(false);
			await context.waitForDownload(name, { state: "downloading" });
		});
	}

	if (type !== "qbittorrent" && type !== "deluge") {
		test("sets the priority of several downloads and leaves a paused one paused", async () => {
			const running = await context.addDownload();
			const paused = await context.addDownload({ isPaused: true });
			await context.client.setPriority?.([running.id, paused.id], "high");
			expect((await context.readDownload(running.name))?.priority).toBe("high");
			await context.waitForDownload(paused.name, { priority: "high", state: "paused" });
		});
	}

	test("keeps working after the daemon restarts", async () => {
		const { id, name } = await context.addProgressingDownload();
		await target.restart();
		await context.waitForDownload(name, { id, state: "downloading" });
		await context.client.pauseDownloads([id]);
		expect((await context.readDownload(name))?.state).toBe("paused");
	});
}
