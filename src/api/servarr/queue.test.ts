import { connectManager, overrideFirstRecord } from "../../../dev/testing/managers";
import { setUpFakeStack } from "../../../dev/testing/node-stack";

const fakes = setUpFakeStack();

async function getFirstItemWith(fields: object) {
	fakes.stack.setFault("sonarr", overrideFirstRecord("/queue", fields));
	return (await connectManager(fakes, "sonarr").client.listQueueItems())[0];
}

test("a pack of 100 rows is one item with its size counted once", async () => {
	const { client, fake } = connectManager(fakes, "sonarr");
	fake.addDownload({ title: "Basalt", partCount: 100, sizeBytes: 90e9 });
	const items = (await client.listQueueItems()).filter(({ title }) => title?.title === "Basalt");
	expect(items).toMatchObject([{ sizeBytes: 90e9, parts: { length: 100 } }]);
});

test("reads every row of a queue of several pages", async () => {
	const { fake, getQueueItem } = connectManager(fakes, "sonarr");
	fake.addDownload({ title: "Basalt", partCount: 620 });
	expect((await getQueueItem("Basalt")).parts).toHaveLength(620);
});

test("one hash in two clients is two items", async () => {
	const { client, fake } = connectManager(fakes, "radarr");
	fake.addDownload({ title: "Low Tide", id: "abc", client: "qbittorrent" });
	fake.addDownload({ title: "Low Tide", id: "abc", client: "deluge" });
	const items = (await client.listQueueItems()).filter(({ downloadId }) => downloadId === "ABC");
	expect(items.map(({ clientLabel }) => clientLabel)).toEqual(["qBittorrent", "Deluge"]);
});

test.each([
	["sonarr", "includeUnknownSeriesItems"],
	["radarr", "includeUnknownMovieItems"],
	["lidarr", "includeUnknownArtistItems"],
] as const)("%s requests unmatched downloads with %s", async (name, flag) => {
	await connectManager(fakes, name).client.listQueueItems();
	expect(fakes.stack.listRequests(name)[0]?.path).toContain(`${flag}=true`);
});

test("lists a download that matches no title", async () => {
	expect(await getFirstItemWith({ series: undefined, episode: undefined })).toMatchObject({
		title: null,
		parts: [],
	});
});

test.each([
	["00:01:40", 1000],
	["00:01:40.5000000", 1000],
	["1.03:46:40", 1],
	["00:00:00", 0],
	[undefined, 0],
])("derives the speed from timeleft=%s", async (timeleft, speedBps) => {
	expect(await getFirstItemWith({ size: 300_000, sizeleft: 100_000, timeleft })).toMatchObject({
		downloadedBytes: 200_000,
		speedBps,
	});
});

test.each([
	[{ status: "completed", trackedDownloadState: "importBlocked" }, "import_blocked"],
	[{ status: "completed", trackedDownloadState: "importFailed" }, "import_blocked"],
	[
		{
			status: "completed",
			trackedDownloadState: "importPending",
			trackedDownloadStatus: "warning",
		},
		"import_blocked",
	],
	[{ status: "completed", trackedDownloadState: "importPending" }, undefined],
	[{ status: "failed" }, "failed"],
	[{ status: "warning", errorMessage: "The download is stalled with no connections" }, "stalled"],
	[{ status: "warning", errorMessage: "Disk is full" }, "warning"],
	[{ status: "downloadClientUnavailable" }, "client_unavailable"],
])("maps %j to the problem %s", async (fields, type) => {
	expect((await getFirstItemWith(fields))?.problem?.type).toBe(type);
});

test("lists each explanation of a problem once, without file names", async () => {
	const statusMessages = [
		{ title: "Some episodes were not imported", messages: [] },
		{ title: "first.mkv", messages: ["Sample"] },
		{ title: "second.mkv", messages: ["Sample"] },
	];
	const item = await getFirstItemWith({ trackedDownloadStatus: "warning", statusMessages });
	expect(item?.problem?.messages).toEqual(["Some episodes were not imported", "Sample"]);
});

test("a delayed release has no download id", async () => {
	expect(await getFirstItemWith({ status: "delay", downloadId: undefined })).toMatchObject({
		stage: "delayed",
		downloadId: null,
	});
});

test.each(["4.0.15.2941", "5.0.0.3250"])(
	"Sonarr %s sends a delayed release to its client",
	async (version) => {
		fakes.stack.reset({ versions: { sonarr: version } });
		const { client, fake, getQueueItem } = connectManager(fakes, "sonarr");
		const title = fake.library.getByName("Basalt");
		fake.activity.delayRelease(fake.activity.getBestRelease(title, title.items.slice(0, 1)));
		await client.grabQueueItem(await getQueueItem("Basalt"));
		expect((await getQueueItem("Basalt")).stage).toBe("downloading");
	},
);

describe("removal", () => {
	const REMOVAL = { removeFromClient: true, changeCategory: false, blocklist: false };

	test.each([false, true])("with blocklist=%s starts no search", async (blocklist) => {
		const { client, fake, getQueueItem } = connectManager(fakes, "radarr");
		await client.removeQueueItem(await getQueueItem("Whiteout"), { ...REMOVAL, blocklist });
		expect(fake.activity.blocklist.size).toBe(blocklist ? 1 : 0);
		await expect(getQueueItem("Whiteout")).rejects.toThrow("no item");
	});

	test("reports an item that has already left the queue", async () => {
		const { client, getQueueItem } = connectManager(fakes, "radarr");
		const item = await getQueueItem("Whiteout");
		await client.removeQueueItem(item, REMOVAL);
		expect(await client.removeQueueItem(item, REMOVAL)).toBe("absent");
	});

	test("does not take a proxy's 404 for an absent item", async () => {
		const { client, getQueueItem } = connectManager(fakes, "radarr");
		const item = await getQueueItem("Whiteout");
		fakes.stack.setFault("radarr", { type: "status", status: 404 });
		await expect(client.removeQueueItem(item, REMOVAL)).rejects.toMatchObject({
			kind: "not_found",
		});
	});
});

describe("retrying an import", () => {
	test("confirms it from the history", async () => {
		const { client, fake, getQueueItem } = connectManager(fakes, "radarr");
		const item = await getQueueItem("Salt & Ember");
		for (const tracked of fake.activity.listTracked()) tracked.isImportableOnRetry = true;
		expect(await client.retryImport(item)).toBe("imported");
	});

	test("fails while the download stays blocked", async () => {
		const { client, getQueueItem } = connectManager(fakes, "radarr");
		await expect(client.retryImport(await getQueueItem("Salt & Ember"))).rejects.toMatchObject({
			kind: "no_effect",
		});
	});

	test("is not possible in the state importFailed", async () => {
		const item = await getFirstItemWith({
			status: "completed",
			trackedDownloadState: "importFailed",
		});
		expect(item?.canRetryImport).toBe(false);
	});
});
