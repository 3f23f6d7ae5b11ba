import { createFetchTransport } from "~/platform/transport/fetch-transport";
import type { FakeDownloadClient } from "../../../dev/fake-servers/fake-service";
import {
	advanceClock,
	connectFakeClient,
	countRequests,
} from "../../../dev/testing/fake-download-client";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { delay } from "../delay";
import { mapTorrent } from "./mappers";

const fakes = setUpFakeStack();

const connectTransmission = () => connectFakeClient(fakes, "transmission");
const countActivePolls = () => countRequests(fakes, "transmission", "recently-active");

afterEach(() => jest.restoreAllMocks());

test.each(["", "/transmission", "/transmission/rpc"])(
	"accepts an address that ends in %j",
	async (path) => {
		const baseUrl = fakes.stack.getDirectUrl("transmission") + path;
		const client = connectFakeClient(fakes, "transmission", {}, { baseUrl });
		await expect(client.getStatus()).resolves.toEqual({ version: "4.0.6" });
	},
);

test("polls only recently active torrents after the first read", async () => {
	const client = connectTransmission();
	await client.listDownloads();
	await client.listDownloads();
	expect(countActivePolls()).toBe(1);
});

test("reads the whole list after a gap longer than the activity window", async () => {
	const client = connectTransmission();
	await client.listDownloads();
	advanceClock(61_000);
	await client.listDownloads();
	expect(countActivePolls()).toBe(0);
});

test("lists each torrent once after a restart reassigns the numeric ids", async () => {
	const client = connectTransmission();
	await client.listDownloads();
	fakes.stack.getService<FakeDownloadClient>("transmission").restart();
	fakes.stack.downloads.add({ client: "transmission", name: "new", sizeBytes: 9e9 });
	const { downloads } = await client.listDownloads();
	expect(downloads.map(({ id }) => id)).toEqual(
		fakes.stack.downloads.list("transmission").map(({ id }) => id),
	);
});

test("shows its own label change on an idle torrent", async () => {
	const { id } = fakes.stack.downloads.add({
		client: "transmission",
		name: "idle",
		sizeBytes: 9e9,
		state: "paused",
		addedAt: 1,
	});
	const client = connectTransmission();
	await client.listDownloads();
	await client.changeTags?.([id], { add: ["tv"], remove: [] });
	const { downloads } = await client.listDownloads();
	expect(downloads.find((row) => row.id === id)?.torrent?.tags).toEqual(["tv"]);
});

test("limits the alternative speed while that mode is on", async () => {
	const client = connectTransmission();
	await client.setAlternativeSpeed?.(true);
	await client.setSpeedLimit(3_000_000);
	expect((await client.listDownloads()).transfer).toMatchObject({
		isAlternativeSpeedOn: true,
		speedLimitBps: 3_000_000,
	});
});

test.each([
	[403, "<h1>403: Forbidden</h1><p>Unauthorized IP Address.</p>", "host_not_allowed"],
	[421, "<h1>421: Misdirected Request</h1>", "host_not_allowed"],
	[403, "<h1>403: Forbidden</h1><p>Too many unsuccessful login attempts.</p>", "address_banned"],
])("reports %d %s as %s", async (status, body, kind) => {
	// Node's fetch handles a 421 itself, so the response comes from the transport.
	const transport = createFetchTransport(async () => new Response(body, { status }), false);
	const client = connectFakeClient(fakes, "transmission", {}, { transport });
	await expect(client.getStatus()).rejects.toMatchObject({ kind });
});

test("does not take a stopped magnet without metadata for complete", () => {
	const torrent = { status: 0, percentDone: 1, sizeWhenDone: 0, leftUntilDone: 0 };
	expect(mapTorrent("id", torrent)).toMatchObject({ state: "paused", progress: 0 });
});

test("reports no speed for a stopped torrent whose rate is still decaying", () => {
	expect(mapTorrent("id", { status: 0, rateDownload: 5_000 }).speedBps).toBe(0);
});

test("has no category command, which would have to guess which label to replace", () => {
	expect(connectTransmission().setCategory).toBeUndefined();
});

test("requests no tracker statistics in an idle poll", async () => {
	const client = connectTransmission();
	await client.listDownloads();
	await client.listDownloads();
	expect(countRequests(fakes, "transmission", "trackerStats")).toBe(1);
});

test("refuses to rename a torrent's data to that of another torrent", async () => {
	const [torrent, other] = fakes.stack.downloads.list("transmission");
	await expect(
		connectTransmission().renameDownload?.(String(torrent?.id), String(other?.name)),
	).rejects.toMatchObject({
		failure: { reason: "download_name_taken" },
	});
});

test("a retry outlasts the stop that the missing-files error left pending", async () => {
	const { downloads } = fakes.stack;
	const torrent = downloads.add({
		client: "transmission",
		name: "remounted",
		sizeBytes: 9e9,
		downloadedBytes: 9e9,
	});
	Object.assign(torrent, { state: "failed", problem: "missing_files" });
	const pendingStop = delay(500).then(() => downloads.pause(torrent));
	await connectTransmission().retryDownload(torrent.id, { allowsRecheck: true });
	await pendingStop;
	expect(torrent.isSeeding).toBe(true);
});
