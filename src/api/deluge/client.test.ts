import type { FakeDeluge } from "../../../dev/fake-servers/deluge/server";
import { connectFakeClient, countRequests } from "../../../dev/testing/fake-download-client";
import { setUpFakeStack } from "../../../dev/testing/node-stack";

const fakes = setUpFakeStack();

const connectDeluge = () => connectFakeClient(fakes, "deluge");
const getFake = () => fakes.stack.getService<FakeDeluge>("deluge");
const countFullReads = () =>
	countRequests(fakes, "deluge", '"core.get_torrents_status","params":[{},');

test("connects the web process to its daemon once for concurrent requests", async () => {
	const client = connectDeluge();
	await Promise.all([client.getStatus(), client.listDownloads()]);
	expect(countRequests(fakes, "deluge", '"web.connect"')).toBe(1);
});

test.each(["getStatus", "listDownloads"] as const)(
	"%s says that the daemon is down",
	async (method) => {
		getFake().setDaemonRunning(false);
		await expect(connectDeluge()[method]()).rejects.toMatchObject({ kind: "daemon_unreachable" });
	},
);

test("reconnects when the daemon returns", async () => {
	const client = connectDeluge();
	getFake().setDaemonRunning(false);
	await Promise.allSettled([client.listDownloads()]);
	getFake().setDaemonRunning(true);
	expect((await client.listDownloads()).downloads).not.toEqual([]);
});

test("reads the whole list once while only active torrents change", async () => {
	const client = connectDeluge();
	await client.listDownloads();
	await client.listDownloads();
	expect(countFullReads()).toBe(1);
});

test("shows an active torrent that stops without reading the whole list", async () => {
	const torrent = fakes.stack.downloads.add({ client: "deluge", name: "active", sizeBytes: 9e9 });
	const client = connectDeluge();
	await client.listDownloads();
	torrent.state = "paused";
	const { downloads } = await client.listDownloads();
	expect(downloads.find(({ id }) => id === torrent.id)?.state).toBe("paused");
	expect(countFullReads()).toBe(1);
});

test("shows an idle torrent that another user adds", async () => {
	const client = connectDeluge();
	await client.listDownloads();
	const { id } = fakes.stack.downloads.add({
		client: "deluge",
		name: "idle",
		sizeBytes: 9e9,
		state: "paused",
	});
	expect((await client.listDownloads()).downloads.map((download) => download.id)).toContain(id);
});

test("accepts the upper-case hash that a manager reports", async () => {
	const torrent = fakes.stack.downloads.add({ client: "deluge", name: "grab", sizeBytes: 9e9 });
	await connectDeluge().pauseDownloads([torrent.id.toUpperCase()]);
	expect(torrent.state).toBe("paused");
});

test("reports the real progress of a torrent in the error state", async () => {
	fakes.stack.downloads.add({
		client: "deluge",
		name: "error",
		sizeBytes: 100,
		downloadedBytes: 25,
		state: "failed",
	});
	const { downloads } = await connectDeluge().listDownloads();
	expect(downloads.find(({ name }) => name === "error")).toMatchObject({
		state: "failed",
		progress: 25,
	});
});

test("reduces a daemon traceback to its message", async () => {
	const { id } = fakes.stack.downloads.add({ client: "deluge", name: "label", sizeBytes: 9e9 });
	await expect(connectDeluge().setCategory?.([id], "unknown")).rejects.toMatchObject({
		failure: { serverMessage: "Unknown Label" },
	});
});

test("reports a removal that the daemon lists as failed", async () => {
	const { id } = fakes.stack.downloads.add({ client: "deluge", name: "busy", sizeBytes: 9e9 });
	const rewrite = () => ({ result: [[id, "Permission denied"]], error: null });
	fakes.stack.setFault("deluge", { type: "rewrite", rewrite, match: "remove_torrents" });
	await expect(connectDeluge().removeDownloads([id], { deleteData: true })).rejects.toMatchObject({
		kind: "request_rejected",
	});
});

test("says that a torrent was added without its category when the label call fails", async () => {
	const source = { type: "link", url: "https://example.org/debian" } as const;
	expect(await connectDeluge().addDownload(source, { category: "unknown" })).toBe(
		"added_without_category",
	);
});
