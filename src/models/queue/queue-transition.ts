import type { Download, DownloadList } from "./download";
import type { QueueItem } from "./queue-item";
import { getItemKey } from "./queue-row";

/** Progress, pauses and stalls are left out, because a joined row takes them from the client. */
function getPhase({ state }: Download): string {
	return state === "completed" || state === "failed" ? state : "unfinished";
}

/** Whether a download was added, was removed, has completed or has failed. */
export function hasDownloadTransition(previous: DownloadList, current: DownloadList): boolean {
	if (previous.downloads.length !== current.downloads.length) return true;
	// A client keeps the identity of unchanged downloads, so few of them remain to be compared.
	const isMoved = (_download: Download, index: number) =>
		previous.downloads[index] !== current.downloads[index];
	const phases = new Map(
		previous.downloads.filter(isMoved).map((download) => [download.id, getPhase(download)]),
	);
	return current.downloads
		.filter(isMoved)
		.some((download) => phases.get(download.id) !== getPhase(download));
}

/** The titles of the items that have left the queue: they were imported, failed or were removed. */
export function listDepartedTitleIds(previous: QueueItem[], current: QueueItem[]): number[] {
	if (previous === current) return [];
	const currentKeys = new Set(current.map(getItemKey));
	return previous
		.filter((item) => !currentKeys.has(getItemKey(item)))
		.flatMap(({ title }) => title?.titleId ?? []);
}
