import type { Title } from "~/models/library/title";
import type { Download, DownloadList, DownloadState } from "~/models/queue/download";
import type { QueueItem } from "~/models/queue/queue-item";

export type TitleCounts = { titleCount: number; missingCount: number; sizeBytes: number };

export type DownloadCounts = {
	speedBps: number;
	activeCount: number;
	seedingCount: number;
	isPaused: boolean;
};

const INACTIVE_STATES: DownloadState[] = ["paused", "queued", "completed", "failed"];

const titleCountsCache = new WeakMap<Title[], TitleCounts>();

/** Cached per list, because the dashboard calls it on every poll and a library can have 40,000 titles. */
export function countTitles(titles: Title[]): TitleCounts {
	const counts = titleCountsCache.get(titles) ?? {
		titleCount: titles.length,
		missingCount: titles.filter(({ isMissing }) => isMissing).length,
		sizeBytes: titles.reduce((total, { sizeBytes }) => total + sizeBytes, 0),
	};
	titleCountsCache.set(titles, counts);
	return counts;
}

/** As in the manager's own queue, a pack counts once for each of its episodes or albums. */
export function countQueueRecords(items: QueueItem[]): number {
	return items.reduce((total, { parts }) => total + Math.max(1, parts.length), 0);
}

export function countDownloads({ downloads, transfer }: DownloadList): DownloadCounts {
	const isPaused = transfer.isPaused === true;
	// A forced download continues while its client is paused.
	const isActive = ({ state, speedBps }: Download) =>
		!INACTIVE_STATES.includes(state) && (!isPaused || speedBps > 0);
	return {
		speedBps: downloads.reduce((total, { speedBps }) => total + speedBps, 0),
		activeCount: downloads.filter(isActive).length,
		seedingCount: downloads.filter(({ activity }) => activity === "seeding").length,
		isPaused,
	};
}
