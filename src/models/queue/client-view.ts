import { type Day, insertDays } from "~/models/calendar/calendar";
import { isHistoryEntry } from "./download";
import type { QueueRow } from "./queue-row";

function getEndTime({ download }: QueueRow): number {
	return Date.parse(download?.completedAt ?? "");
}

/** The Usenet jobs that have ended, newest first. */
export function selectHistoryRows(rows: QueueRow[]): QueueRow[] {
	return rows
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

export const SPEED_LIMIT_PRESETS_BPS = [0.5, 1, 2, 5, 10, 25, 50, 100].map(
	(megabytes) => megabytes * 1_000_000,
);

/** Clients store whole kilobytes or kibibytes, so a preset reads back slightly changed. */
export function isSameSpeedLimit(firstBps: number | null, secondBps: number | null): boolean {
	if (firstBps === null || secondBps === null) return firstBps === secondBps;
	return Math.abs(firstBps - secondBps) <= 1024;
}
