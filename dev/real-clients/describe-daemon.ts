import { identifyService } from "~/api/connection/fingerprints";
import { SERVICES } from "~/api/registry";
import { SERVICE_TYPES } from "~/models/instances/instance";
import type { Download } from "~/models/queue/download";
import type { FakeClientName } from "../fake-servers/download-store";
import { createDownloadClient, defineContractTests } from "../testing/download-client-contract";
import { waitUntil } from "../testing/wait-until";
import { createNzb } from "./news-server";
import { listMissingPrograms, RealDaemon } from "./real-daemon";

/** The fakes cannot show what a Usenet client does with a job that ends. */
function defineHistoryTests(type: FakeClientName, daemon: RealDaemon): void {
	async function finishJob(name: string, content: "small" | "missing", state: Download["state"]) {
		const client = createDownloadClient(type, daemon.createConnection());
		const findJob = async () =>
			(await client.listDownloads()).downloads.find((job) => job.name === name);
		await client.addDownload(
			{ type: "file", name, bytes: createNzb(name, content) },
			{ category: null },
		);
		const job = await waitUntil(async () => {
			const current = await findJob();
			expect(current).toMatchObject({ state, completedAt: expect.any(String) });
			return current as Download;
		}, 90_000);
		return { client, job, findJob };
	}

	test("keeps the files of a completed job, as its dataRemoval says", async () => {
		const { client, job, findJob } = await finishJob("completed-job", "small", "completed");
		await client.removeDownloads([job.id], { deleteData: true });
		await waitUntil(async () => expect(await findJob()).toBeUndefined());
		expect([job.dataRemoval, daemon.hasData(job.name)]).toEqual(["never", true]);
	});

	test("says why a job failed", async () => {
		const { job } = await finishJob("failed-job", "missing", "failed");
		expect(job.errorMessage).toMatch(/missing|cannot be completed|not on your server/i);
	});

	test("runs a failed job again", async () => {
		const { client, job, findJob } = await finishJob("retried-job", "missing", "failed");
		await client.setClientPaused?.(true);
		await client.retryDownload(job.id);
		await waitUntil(async () => expect(await findJob()).toMatchObject({ state: "paused" }));
		await client.setClientPaused?.(false);
	});
}

/** A daemon that is not installed is skipped, except in CI. SABnzbd is optional there too. */
export function describeDaemon(type: FakeClientName): void {
	const missingPrograms = listMissingPrograms(type).join(", ");
	const isRequired = Boolean(process.env.CI) && type !== "sabnzbd";
	if (missingPrograms && isRequired) throw new Error(`Programs not on PATH: ${missingPrograms}`);
	const describeIfInstalled = missingPrograms ? describe.skip : describe;

	describeIfInstalled(`real ${SERVICES[type].label}`, () => {
		const daemon = new RealDaemon(type);
		beforeAll(() => daemon.start());
		afterAll(() => daemon.stop());
		test("is identified without credentials", async () => {
			const connection = daemon.createConnection();
			const options = { ...connection, signal: new AbortController().signal };
			expect(await identifyService(connection.baseUrl, SERVICE_TYPES, options)).toBe(type);
		});
		defineContractTests(type, daemon);
		if (SERVICES[type].protocol === "usenet") defineHistoryTests(type, daemon);
	});
}
