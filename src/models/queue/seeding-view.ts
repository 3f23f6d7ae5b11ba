import { groupBy } from "~/models/group-by";
import type { Download } from "./download";
import type { QueueRow } from "./queue-row";
import { getSeedingGoal, type SeedingGoal, type TrackerRules } from "./seeding-goal";

export type SeedingTotals = { uploadSpeedBps: number; ratio: number | null; sizeBytes: number };

export function sumSeeding(rows: QueueRow[]): SeedingTotals {
	const totals = { uploadSpeedBps: 0, uploadedBytes: 0, sizeBytes: 0 };
	for (const { download, sizeBytes } of rows) {
		totals.uploadSpeedBps += download?.uploadSpeedBps ?? 0;
		totals.uploadedBytes += download?.torrent?.uploadedBytes ?? 0;
		totals.sizeBytes += sizeBytes;
	}
	const { uploadSpeedBps, uploadedBytes, sizeBytes } = totals;
	return { uploadSpeedBps, sizeBytes, ratio: sizeBytes > 0 ? uploadedBytes / sizeBytes : null };
}

export function getRowGoal({ download }: QueueRow, rules: TrackerRules): SeedingGoal {
	return download?.torrent ? getSeedingGoal(download.torrent, rules) : { status: "none" };
}

export function countGoals(
	rows: QueueRow[],
	rules: TrackerRules,
): Record<SeedingGoal["status"], number> {
	const counts = { met: 0, owed: 0, unknown: 0, none: 0 };
	for (const row of rows) counts[getRowGoal(row, rules).status] += 1;
	return counts;
}

/** The name on disk and the size, which also match for a cross-seed through links in another directory. */
function getContentKey({ download, sizeBytes }: QueueRow): string {
	const path = download?.contentPath ?? download?.name ?? "";
	return `${sizeBytes}/${path.slice(path.lastIndexOf("/") + 1)}`;
}

/** For each row that has cross-seeds, by its key, how many other rows seed the same content. */
export function countCrossSeeds(rows: QueueRow[]): Map<string, number> {
	const counts = new Map<string, number>();
	for (const group of groupBy(rows, getContentKey).values())
		if (group.length > 1) for (const { key } of group) counts.set(key, group.length - 1);
	return counts;
}

export type FailingTracker = { host: string; downloads: Download[]; message: string | null };

/** One entry for each tracker host, the one with the most torrents first. */
export function listFailingTrackers(rows: QueueRow[]): FailingTracker[] {
	const failingDownloads = rows.flatMap(({ download }) =>
		download?.torrent?.trackerStatus === "failing" ? download : [],
	);
	return [...groupBy(failingDownloads, ({ torrent }) => torrent?.trackerHost ?? "")]
		.map(([host, downloads]) => ({
			host,
			downloads,
			message: downloads[0].torrent?.trackerMessage ?? null,
		}))
		.sort((first, second) => second.downloads.length - first.downloads.length);
}
