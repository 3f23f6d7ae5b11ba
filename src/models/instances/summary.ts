import type { Title } from "~/models/library/title";
import type { TransferState } from "~/models/queue/download";
import { isRowOfInstance, type QueueRow } from "~/models/queue/queue-row";
import { isRowInView } from "~/models/queue/queue-view";

export type TitleCounts = { titleCount: number; missingCount: number; sizeBytes: number };

export type DownloadCounts = {
	speedBps: number;
	activeCount: number;
	seedingCount: number;
	isPaused: boolean;
};

const titleCountsCache = new WeakMap<Title[], TitleCounts>();

/** Cached per list, because the dashboard renders on every poll and a library can have 40,000 titles. */
export function countTitles(titles: Title[]): TitleCounts {
	const counts = titleCountsCache.get(titles) ?? {
		titleCount: titles.length,
		missingCount: titles.filter(({ isMissing }) => isMissing).length,
		sizeBytes: titles.reduce((total, { sizeBytes }) => total + sizeBytes, 0),
	};
	titleCountsCache.set(titles, counts);
	return counts;
}

/** The number of rows that the Queue's Active view shows for the instance. */
export function countActiveRows(rows: QueueRow[], instanceId: string): number {
	return rows.filter((row) => isRowOfInstance(row, instanceId) && isRowInView(row, "active"))
		.length;
}

export function countDownloads(
	rows: QueueRow[],
	instanceId: string,
	transfer: TransferState,
): DownloadCounts {
	const ownRows = rows.filter(({ sourceId }) => sourceId === instanceId);
	return {
		speedBps: ownRows.reduce((total, { speedBps }) => total + speedBps, 0),
		activeCount: countActiveRows(ownRows, instanceId),
		seedingCount: ownRows.filter(({ download }) => download?.activity === "seeding").length,
		isPaused: transfer.isPaused === true,
	};
}
