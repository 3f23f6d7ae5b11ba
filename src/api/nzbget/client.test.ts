import { toTransportResponse } from "~/platform/transport/fetch-transport";
import type { Transport } from "~/platform/transport/types";
import { NZBGET_ADD_LOGIN } from "../../../dev/fake-servers/nzbget/server";
import { connectFakeClient, countRequests } from "../../../dev/testing/fake-download-client";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import type { DownloadClient } from "../capabilities/download-client";
import { mapHealthIssues, mapHistoryEntry, mapTransfer, readInt64 } from "./mappers";

const fakes = setUpFakeStack();

const connectNzbget = () => connectFakeClient(fakes, "nzbget");
const addJob = () => fakes.stack.downloads.add({ client: "nzbget", name: "job", sizeBytes: 9e9 });

async function findJobId(client: DownloadClient): Promise<string> {
	const { downloads } = await client.listDownloads();
	return String(downloads.find(({ name }) => name === "job")?.id);
}

test("rejects an account that may only add", async () => {
	const client = connectFakeClient(fakes, "nzbget", NZBGET_ADD_LOGIN);
	await expect(client.getStatus()).rejects.toMatchObject({ kind: "auth_failed" });
});

test("leaves the Authorization header to a proxy's credentials", async () => {
	await connectFakeClient(fakes, "nzbget", {
		basicAuth: { username: "a", password: "b" },
	}).getStatus();
	expect(fakes.stack.listRequests("nzbget")[0]?.headers.authorization).toBe("Basic YTpi");
});

describe("in a browser on another origin", () => {
	/** Fails like a browser for a response without CORS headers. */
	const transport: Transport = {
		isBrowser: true,
		pageOrigin: "https://app.example",
		async send({ url, method, headers, body }) {
			const origin = "https://app.example";
			const response = await fetch(url, { method, body, headers: { ...headers, origin } });
			if (response.headers.has("access-control-allow-origin")) return toTransportResponse(response);
			throw new TypeError("Failed to fetch");
		},
	};

	test("recognizes a wrong password", async () => {
		const client = connectFakeClient(fakes, "nzbget", { password: "wrong" }, { transport });
		await expect(client.getStatus()).rejects.toMatchObject({ kind: "auth_failed" });
	});

	test("does not report one lost connection as a wrong password", async () => {
		fakes.stack.setFault("nzbget", { type: "reset", match: '"status"' });
		const client = connectFakeClient(fakes, "nzbget", {}, { transport });
		await expect(client.getStatus()).rejects.toMatchObject({ kind: "network_error" });
	});
});

test("does not repeat the history call while no job ends", async () => {
	const client = connectNzbget();
	await client.listDownloads();
	await client.listDownloads();
	expect(countRequests(fakes, "nzbget", '"history"')).toBe(1);
});

test("follows a job from the queue to the history", async () => {
	const job = addJob();
	const client = connectNzbget();
	await client.listDownloads();
	job.state = "completed";
	const { downloads } = await client.listDownloads();
	expect(downloads.find(({ name }) => name === "job")?.state).toBe("completed");
});

test("deletes no files of a job that failed after the user chose to keep them", async () => {
	const job = addJob();
	const client = connectNzbget();
	const id = await findJobId(client);
	job.state = "failed";
	await client.listDownloads();
	await expect(client.removeDownloads([id], { deleteData: false })).rejects.toMatchObject({
		failure: { reason: "removal_deletes_files" },
	});
	expect(fakes.stack.downloads.removals).toEqual([]);
});

test("keeps the files of a job whose repair fails because it is cancelled", async () => {
	const job = Object.assign(addJob(), { postProcessingStage: "repairing" });
	const client = connectNzbget();
	await expect(
		client.removeDownloads([await findJobId(client)], { deleteData: false }),
	).rejects.toMatchObject({
		failure: { reason: "removal_deletes_files" },
	});
	expect(fakes.stack.disk.listFiles(fakes.stack.downloads.getContentPath(job))).toHaveLength(3);
});

test("leaves paused repair files out of the progress", async () => {
	Object.assign(addJob(), {
		sizeBytes: 1_000,
		downloadedBytes: 240,
		pausedRepairBytes: 200,
		speedBps: 0,
	});
	const { downloads } = await connectNzbget().listDownloads();
	expect(downloads.find(({ name }) => name === "job")).toMatchObject({
		sizeBytes: 800,
		progress: 30,
	});
});

test("reports the progress of unpacking", async () => {
	addJob().postProcessingStage = "unpacking";
	const { downloads } = await connectNzbget().listDownloads();
	expect(downloads.find(({ name }) => name === "job")?.postProcessing).toEqual({
		stage: "unpacking",
		progress: 40,
	});
});

test("sets the password of a failed job before it unpacks the job again", async () => {
	const job = Object.assign(addJob(), { state: "failed", problem: "encrypted" });
	const client = connectNzbget();
	await client.retryDownload(await findJobId(client), { password: "secret" });
	expect(job).toMatchObject({ state: "completed", password: "secret" });
});

test.each([
	[2, 410_065_408, 9_000_000_000],
	[0, -1_294_967_296, 3_000_000_000],
])("joins the words %d and %d", (high, low, expected) => {
	expect(readInt64({ SizeHi: high, SizeLo: low }, "Size")).toBe(expected);
});

test("reads the free space of a missing directory as unknown", () => {
	expect(
		mapTransfer({ FreeDiskSpaceHi: 4_294_967_295, FreeDiskSpaceLo: 4_294_967_295 }).freeBytes,
	).toBeNull();
});

test.each([
	[{ Status: "SUCCESS/ALL", DeleteStatus: "NONE" }, "never"],
	[{ Status: "FAILURE/MOVE", DeleteStatus: "NONE" }, "never"],
	[{ Status: "FAILURE/HEALTH", DeleteStatus: "HEALTH" }, "always"],
	[{ Status: "WARNING/PASSWORD", DeleteStatus: "NONE", UnpackStatus: "PASSWORD" }, "always"],
])("says that removing %j deletes files: %s", (entry, dataRemoval) => {
	expect(mapHistoryEntry("id", entry).dataRemoval).toBe(dataRemoval);
});

test("removes the indexer's key from the name of a job that was added by URL", () => {
	const entry = { Kind: "URL", Name: "indexer.example/api?t=get&apikey=KEY" };
	expect(mapHistoryEntry("id", entry).name).toBe("indexer.example");
});

test("says why a fetched link was skipped", () => {
	expect(mapHistoryEntry("id", { Status: "WARNING/SKIPPED" }).problemCode).toBe("invalid_nzb");
});

test("reports a reached quota and inactive news servers as health issues", () => {
	const issues = mapHealthIssues("id", { QuotaReached: true, NewsServers: [{ Active: false }] });
	expect(issues.map(({ source }) => source)).toEqual(["Quota", "NewsServers"]);
});
