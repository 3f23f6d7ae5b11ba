import { type Day, insertDays } from "~/models/calendar/calendar";
import { type Download, isHistoryEntry } from "./download";
import { createDownloadRow, type QueueRow } from "./queue-row";

function getEndTime({ download }: QueueRow): number {
	return Date.parse(download?.completedAt ?? "");
}

/** The Usenet jobs that have ended, newest first: those of the polled `rows`, then the older of `entries`. */
export function selectHistoryRows(rows: QueueRow[], entries: Download[] = []): QueueRow[] {
	const polledIds = new Set(rows.map(({ download }) => download?.id));
	return [...rows, ...entries.filter(({ id }) => !polledIds.has(id)).map(createDownloadRow)]
		.filter(({ download }) => download && isHistoryEntry(download))
		.sort((first, second) => getEndTime(second) - getEndTime(first));
}

export const HISTORY_FILTERS = ["all", "completed", "failed"] as const;

export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

/** A job that finished with a warning counts as completed, as it does in the queue's views. */
export function filterHistoryRows(rows: QueueRow[], filter: HistoryFilter): QueueRow[] {
	if (filter === "all") return rows;
	return rows.filter(({ state }) => (state === "failed" ? "failed" : "completed") === filter);
}

export function groupHistoryByDay(rows: QueueRow[]): (Day | QueueRow)[] {
	return insertDays(rows, getEndTime);
}

export function sumRemainingBytes(rows: QueueRow[]): number {
	return rows
		.filter(({ state }) => state !== "failed" && state !== "completed")
		.reduce((sum, row) => sum + Math.max(0, row.sizeBytes - row.downloadedBytes), 0);
}

export const SPEED_LIMIT_PRESETS_BPS = {
	download: [0.5e6, 1e6, 2e6, 5e6, 10e6, 25e6, 50e6, 100e6],
	upload: [0.05e6, 0.1e6, 0.25e6, 0.5e6, 1e6, 2e6, 5e6, 10e6],
};

/** Clients store whole kilobytes or kibibytes, so a preset reads back slightly changed. */
export function isSameSpeedLimit(firstBps: number | null, secondBps: number | null): boolean {
	if (firstBps === null || secondBps === null) return firstBps === secondBps;
	return Math.abs(firstBps - secondBps) <= 1024;
}
