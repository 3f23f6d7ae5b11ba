import { MINUTE_MS } from "~/models/duration";
import { waitUntil } from "../wait-until";
import type { ContractContext } from "./context";

export function defineUsenetTests(context: ContractContext): void {
	const { type, target } = context;
	const addEndedJob = (fixture: "completed" | "failed") =>
		context.addFixture(fixture, { state: fixture, completedAt: expect.any(String) });
	const addScriptJob = () =>
		context.addFixture("running_script", { postProcessing: { stage: "running_script" } });

	async function addWaitingJob() {
		await addScriptJob();
		return context.addFixture("awaiting_processing", { postProcessing: { stage: "waiting" } });
	}

	test("keeps the files of a completed job, as its dataRemoval says", async () => {
		const { id, name, dataRemoval } = await addEndedJob("completed");
		await context.client.removeDownloads([id], { deleteData: true });
		expect(await context.readDownload(name)).toBeUndefined();
		expect(dataRemoval).toBe("never");
		expect(context.hasData(name)).toBe(true);
	});

	test("says why a job failed", async () => {
		const { problemCode, errorMessage } = await addEndedJob("failed");
		expect(problemCode ?? errorMessage).toMatch(/missing|cannot be completed|not on your server/i);
	});

	test("runs a failed job again", async () => {
		const { id, name } = await addEndedJob("failed");
		await context.client.setClientPaused?.(true);
		await context.client.retryDownload(id);
		await context.waitForDownload(name, { state: "paused" });
	});

	test("deletes the files of a failed job on request", async () => {
		const { id, name } = await addEndedJob("failed");
		expect(context.hasData(name)).toBe(true);
		await context.client.removeDownloads([id], { deleteData: true });
		await waitUntil(() => expect(context.hasData(name)).toBe(false));
	});

	if (type === "nzbget") {
		/** Resolves once the job has a finished file and a partly downloaded one. */
		async function addJobWithFinishedFile() {
			const job = await context.addFixture("with_finished_file", { state: "downloading" });
			await waitUntil(async () => {
				expect((await context.readDownload(job.name))?.downloadedBytes).toBeGreaterThan(500_000);
				expect(target.countFiles(job.name)).toBeGreaterThan(1);
			});
			return job;
		}

		test("keeps the finished files of a removed job", async () => {
			const { id, name } = await addJobWithFinishedFile();
			await context.client.removeDownloads([id], { deleteData: false });
			expect(await context.readDownload(name)).toBeUndefined();
			expect(context.hasData(name)).toBe(true);
		});

		test("deletes only the unfinished file of a paused job, as its dataRemoval says", async () => {
			const { id, name } = await addJobWithFinishedFile();
			await context.client.pauseDownloads([id]);
			const { dataRemoval } = await context.waitForDownload(name, { state: "paused" });
			const fileCount = target.countFiles(name);
			await context.client.removeDownloads([id], { deleteData: false });
			expect(dataRemoval).toBe("unfinished_files");
			expect(target.countFiles(name)).toBe(fileCount - 1);
		});

		test("has no unfinished file in a job that has not started", async () => {
			await context.client.setClientPaused?.(true);
			expect((await context.addDownload()).dataRemoval).toBe("optional");
		});

		test("refuses to remove a failed job whose files are to be kept", async () => {
			const { id, name, dataRemoval } = await addEndedJob("failed");
			await expect(
				context.client.removeDownloads([id], { deleteData: false }),
			).rejects.toMatchObject({
				failure: { reason: "removal_deletes_files" },
			});
			expect(dataRemoval).toBe("always");
			expect(context.hasData(name)).toBe(true);
		});

		test("leaves paused repair files out of the size, also after a pause", async () => {
			const { id, name, sizeBytes } = await context.addFixture("with_repair_files", {
				state: "downloading",
				sizeBytes: 50_000_000,
			});
			await context.client.pauseDownloads([id]);
			await context.client.resumeDownloads([id]);
			await context.waitForDownload(name, { state: "downloading", sizeBytes });
		});
	} else {
		test("keeps the files of a failed job that is removed without them", async () => {
			const { id, name } = await addEndedJob("failed");
			await context.client.removeDownloads([id], { deleteData: false });
			expect(context.hasData(name)).toBe(true);
		});

		test("says that the files of a job that failed after its move stay", async () => {
			const { id, name, dataRemoval } = await context.addFixture("failed_script", {
				state: "failed",
			});
			await context.client.removeDownloads([id], { deleteData: true });
			expect(dataRemoval).toBe("never");
			expect(context.hasData(name)).toBe(true);
		});

		test("clears the warnings", async () => {
			const source = {
				type: "file",
				name: "notes",
				bytes: new TextEncoder().encode("text"),
			} as const;
			await Promise.allSettled([context.client.addDownload(source, { category: null })]);
			expect(await context.client.listHealthIssues?.()).not.toEqual([]);
			await context.client.clearWarnings?.();
			expect(await context.client.listHealthIssues?.()).toEqual([]);
		});
	}

	test("removes a job whose script is running, and keeps its moved files", async () => {
		const { id, name, dataRemoval } = await addScriptJob();
		await context.client.removeDownloads([id], { deleteData: false });
		expect(await context.readDownload(name)).toBeUndefined();
		expect(dataRemoval).toBe("never");
		expect(context.hasData(name)).toBe(true);
	});

	test.each([false, true])(
		"removes a job that awaits post-processing with deleteData=%s",
		async (deleteData) => {
			const { id, name } = await addWaitingJob();
			await context.client.removeDownloads([id], { deleteData });
			expect(await context.readDownload(name)).toBeUndefined();
			await waitUntil(() => expect(context.hasData(name)).toBe(!deleteData));
		},
	);

	test("lists the history in pages, newest first", async () => {
		const oldest = await addEndedJob("completed");
		// The history is ordered by whole seconds.
		await waitUntil(() =>
			expect(Date.now() - Date.parse(String(oldest.completedAt))).toBeGreaterThan(1_000),
		);
		await addEndedJob("completed");
		const page = await context.client.listHistory?.({ offset: 1, limit: 1 });
		expect(page).toMatchObject({ downloads: [{ id: oldest.id }], totalCount: 2 });
	});

	test("pauses the client for a duration", async () => {
		await context.client.pauseClientFor?.(15);
		const { resumesAt } = await context.readTransfer();
		expect((Date.parse(String(resumesAt)) - Date.now()) / MINUTE_MS).toBeCloseTo(15, 0);
	});

	test("keeps downloading a forced job during the global pause", async () => {
		const { id, name } = await context.addProgressingDownload();
		await context.client.setForceStart([id], true);
		await context.client.setClientPaused?.(true);
		await context.waitForDownload(name, { state: "downloading", isForced: true });
		expect((await context.readTransfer()).pauseScope).toBe("downloads");
	});

	test("renames a queued job", async () => {
		const { id } = await context.addDownload();
		const name = context.createName();
		await context.client.renameDownload?.(id, name);
		expect((await context.readDownload(name))?.id).toBe(id);
	});

	test("does not report a rename of a job that has ended", async () => {
		const { id } = await addEndedJob("completed");
		await expect(context.client.renameDownload?.(id, "other")).rejects.toMatchObject({
			failure: { reason: "job_in_history" },
		});
	});

	test("sets a password and keeps the name", async () => {
		const { id, name } = await context.addDownload();
		await context.client.setPassword?.(id, "a/b=c é");
		expect((await context.readDownload(name))?.id).toBe(id);
	});
}
