import type { Download, DownloadList } from "~/models/queue/download";
import { hasSameElements } from "~/models/same-elements";

function hasEqualFields(left: Download, right: Download): boolean {
	if (left === right) return true;
	return (Object.keys(left) as (keyof Download)[]).every(
		(key) => left[key] === right[key] || JSON.stringify(left[key]) === JSON.stringify(right[key]),
	);
}

/**
 * Turns `readList` into `DownloadClient.listDownloads`. Reads never overlap, which delta sync requires.
 * Calls that arrive during a read share the next one, so none returns data from before it was made;
 * when the running read fails, they fail with it instead of waiting for a second timeout.
 */
export function createListPoller(
	readList: () => Promise<DownloadList>,
): () => Promise<DownloadList> {
	let previousById = new Map<string, Download>();
	let previousDownloads: Download[] = [];
	let runningRead: Promise<DownloadList> | null = null;
	let nextRead: Promise<DownloadList> | null = null;

	function shareDownloads(readDownloads: Download[]): Download[] {
		// A client that maps each record once returns the same objects, which need no comparison by id.
		if (hasSameElements(readDownloads, previousDownloads)) return previousDownloads;
		const currentById = new Map<string, Download>();
		for (const download of readDownloads) {
			const previous = previousById.get(download.id);
			const isUnchanged = previous && hasEqualFields(previous, download);
			currentById.set(download.id, isUnchanged ? previous : download);
		}
		previousById = currentById;
		const downloads = [...currentById.values()];
		if (!hasSameElements(downloads, previousDownloads)) previousDownloads = downloads;
		return previousDownloads;
	}

	async function readWithStableIdentity(): Promise<DownloadList> {
		const { downloads, transfer } = await readList();
		return { downloads: shareDownloads(downloads), transfer };
	}

	return function listDownloads(): Promise<DownloadList> {
		if (runningRead) {
			nextRead ??= runningRead
				.finally(() => {
					nextRead = null;
				})
				.then(listDownloads);
			return nextRead;
		}
		runningRead = readWithStableIdentity().finally(() => {
			runningRead = null;
		});
		return runningRead;
	};
}

/** Maps each record once. The caller replaces a record that changes instead of mutating it. */
export function memoizeByRecord<ClientRecord extends object>(
	mapRecord: (record: ClientRecord) => Download,
): (record: ClientRecord) => Download {
	const downloads = new WeakMap<ClientRecord, Download>();
	return (record) => {
		const mappedDownload = downloads.get(record);
		if (mappedDownload) return mappedDownload;
		const download = mapRecord(record);
		downloads.set(record, download);
		return download;
	};
}
