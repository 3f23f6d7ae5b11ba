import { type FakeSabnzbd, SABNZBD_NZB_KEY } from "../../../dev/fake-servers/sabnzbd/server";
import { connectFakeClient } from "../../../dev/testing/fake-download-client";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { mapHistorySlot, mapQueue } from "./mappers";

const fakes = setUpFakeStack();

const connectSabnzbd = () => connectFakeClient(fakes, "sabnzbd");

test("recognizes the NZB key", async () => {
	const client = connectFakeClient(fakes, "sabnzbd", { apiKey: SABNZBD_NZB_KEY });
	await expect(client.getStatus()).rejects.toMatchObject({ kind: "wrong_key_type" });
});

test.each([
	[403, "Access denied - Hostname verification failed", "host_not_allowed"],
	[403, "External internet access denied", "host_not_allowed"],
	[200, '{"status":false,"error":"API Key Incorrect"}', "auth_failed"],
])("reports %d %s as %s", async (status, body, kind) => {
	fakes.stack.setFault("sabnzbd", { type: "status", status, body });
	await expect(connectSabnzbd().getStatus()).rejects.toMatchObject({ kind });
});

test("keeps the API key out of URLs", async () => {
	await connectSabnzbd().listDownloads();
	expect(new Set(fakes.stack.listRequests("sabnzbd").map(({ path }) => path))).toEqual(
		new Set(["/api"]),
	);
});

test("keeps the history while SABnzbd reports it as unchanged", async () => {
	const client = connectSabnzbd();
	const { downloads } = await client.listDownloads();
	expect((await client.listDownloads()).downloads).toHaveLength(downloads.length);
	expect(fakes.stack.listRequests("sabnzbd").at(-1)?.body).toContain("last_history_update=1");
});

test("removes jobs from the queue and the history in one call", async () => {
	const client = connectSabnzbd();
	const ids = (await client.listDownloads()).downloads.map(({ id }) => id);
	await client.removeDownloads(ids, { deleteData: false });
	expect(fakes.stack.downloads.list("sabnzbd")).toEqual([]);
});

test("lists a repeated warning once and without HTML", async () => {
	const warning = {
		type: "ERROR",
		text: 'Cannot connect.<br>See <a href="https://example.org">help</a>',
	};
	fakes.stack.getService<FakeSabnzbd>("sabnzbd").warnings.push(warning, warning);
	expect(await connectSabnzbd().listHealthIssues?.()).toMatchObject([
		{ severity: "error", message: "Cannot connect. See help" },
	]);
});

test("gives the speed to the first job that is not paused", () => {
	const slots = ["Paused", "Downloading", "Downloading"].map((status) => ({ status }));
	expect(mapQueue("id", { kbpersec: "2.00", slots })).toMatchObject([
		{ state: "paused", speedBps: 0 },
		{ state: "downloading", speedBps: 2_048 },
		{ state: "queued", speedBps: 0 },
	]);
});

test("removes the indexer's key from the name of a job that is being fetched", () => {
	const slots = [
		{ status: "Grabbing", filename: "Fetching NZB from https://indexer.example/get?apikey=KEY" },
	];
	expect(mapQueue("id", { slots })[0]?.name).toBe("Fetching NZB from indexer.example");
});

test("shows a job that is being unpacked as unfinished", () => {
	expect(mapHistorySlot("id", { status: "Extracting", bytes: 10, completed: 1 })).toMatchObject({
		state: "downloading",
		activity: "post_processing",
		progress: 100,
		completedAt: null,
	});
});

test.each([
	["ENCRYPTED", "encrypted"],
	["VERSCHLÜSSELT", "encrypted"],
	["UNWANTED", "unwanted_extension"],
	["INDÉSIRABLE", "unwanted_extension"],
	["DUPLICATE", "duplicate"],
	["TOO LARGE", null],
])("reads the label %s of a paused job as %s", (label, problemCode) => {
	expect(mapQueue("id", { slots: [{ status: "Paused", labels: [label] }] })[0]?.problemCode).toBe(
		problemCode,
	);
});

test.each([
	["Repairing", "Repairing: 37% - 0:01:12 left", { stage: "repairing", progress: 37 }],
	["Extracting", "Unpacking: 02/08 - 0:00:48 left", { stage: "unpacking", progress: 25 }],
	["Running", "Running script: 1/2", { stage: "running_script", progress: null }],
])("reads the progress of the status %s", (status, actionLine, expected) => {
	expect(mapHistorySlot("id", { status, action_line: actionLine }).postProcessing).toEqual(
		expected,
	);
});

test("passes the password when it retries a failed job", async () => {
	const job = fakes.stack.downloads.add({
		client: "sabnzbd",
		name: "job",
		sizeBytes: 9e9,
		state: "failed",
	});
	await connectSabnzbd().retryDownload(job.id, { password: "secret" });
	expect(job.password).toBe("secret");
});

describe("Decypharr", () => {
	beforeEach(() => fakes.stack.reset({ versions: { sabnzbd: "decypharr" } }));

	test("says of every job that its removal deletes the files", async () => {
		const { downloads } = await connectSabnzbd().listDownloads();
		expect(new Set(downloads.map(({ dataRemoval }) => dataRemoval))).toEqual(new Set(["always"]));
	});

	test("refuses a removal with the files kept", async () => {
		const ids = fakes.stack.downloads.list("sabnzbd").map(({ id }) => id);
		await expect(
			connectSabnzbd().removeDownloads(ids, { deleteData: false }),
		).rejects.toMatchObject({
			failure: { reason: "removal_deletes_files" },
		});
		expect(fakes.stack.downloads.removals).toEqual([]);
	});

	test("has no global pause", async () => {
		expect((await connectSabnzbd().listDownloads()).transfer.pauseScope).toBeNull();
	});
});

describe("nzbdav", () => {
	beforeEach(() => fakes.stack.reset({ versions: { sabnzbd: "nzbdav" } }));

	test("passes the status check without a version in its queue", async () => {
		expect(await connectSabnzbd().getStatus()).toEqual({ version: "4.5.1" });
	});

	test("gets the ids of a removal in the query", async () => {
		const ids = fakes.stack.downloads.list("sabnzbd").map(({ id }) => id);
		await connectSabnzbd().removeDownloads(ids, { deleteData: false });
		expect(fakes.stack.downloads.list("sabnzbd")).toEqual([]);
	});
});
