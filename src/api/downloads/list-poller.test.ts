import type { DownloadList } from "~/models/queue/download";
import { createDownload, createList } from "../../../dev/testing/queue-records";
import { createListPoller } from "./list-poller";

function createManualReader() {
	const reads: { resolve(list: object): void; reject(error: Error): void }[] = [];
	const listDownloads = createListPoller(
		() =>
			new Promise<object>((resolve, reject) =>
				reads.push({ resolve, reject }),
			) as Promise<DownloadList>,
	);
	return { reads, listDownloads };
}

test("calls made during a read share the next read", async () => {
	const { reads, listDownloads } = createManualReader();
	const [, ...laterCalls] = [listDownloads(), listDownloads(), listDownloads()];
	reads[0]?.resolve({ downloads: [], transfer: { speedBps: 1 } });
	await new Promise(setImmediate);
	reads[1]?.resolve({ downloads: [], transfer: { speedBps: 2 } });
	expect((await Promise.all(laterCalls)).map(({ transfer }) => transfer.speedBps)).toEqual([2, 2]);
	expect(reads).toHaveLength(2);
});

test("calls made during a read fail with it", async () => {
	const { reads, listDownloads } = createManualReader();
	const calls = Promise.allSettled([listDownloads(), listDownloads()]);
	reads[0]?.reject(new Error("timeout"));
	expect((await calls).map(({ status }) => status)).toEqual(["rejected", "rejected"]);
	expect(reads).toHaveLength(1);
});

test("keeps the identity of a list in which no download has changed", async () => {
	const listDownloads = createListPoller(async () => createList([createDownload()]));
	const [first, second] = [await listDownloads(), await listDownloads()];
	expect(second.downloads).toBe(first.downloads);
});
