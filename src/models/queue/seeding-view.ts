import { groupBy } from "~/models/group-by";
import { createContentKey } from "./cross-seeds";
import type { Download } from "./download";
import type { QueueRow } from "./queue-row";
import { getSeedingGoal, type SeedingGoal, type TrackerRules } from "./seeding-goal";

export type SeedingTotals = { uploadSpeedBps: number; ratio: number | null; sizeBytes: number };

/** The cached speeds of the clients in `staleIds` are not part of the total. */
export function sumSeeding(rows: QueueRow[], staleIds: ReadonlySet<string>): SeedingTotals {
	const totals = { uploadSpeedBps: 0, uploadedBytes: 0, sizeBytes: 0 };
	for (const { download, sizeBytes, sourceId } of rows) {
		if (!staleIds.has(sourceId)) totals.uploadSpeedBps += download?.uploadSpeedBps ?? 0;
		totals.uploadedBytes += download?.torrent?.uploadedBytes ?? 0;
		totals.sizeBytes += sizeBytes;
	}
	const { uploadSpeedBps, uploadedBytes, sizeBytes } = totals;
	return { uploadSpeedBps, sizeBytes, ratio: sizeBytes > 0 ? uploadedBytes / sizeBytes : null };
}

/** A row keeps its identity between polls, so a poll computes these only for the rows that changed. */
const goalsByRow = new WeakMap<QueueRow, { rules: TrackerRules; goal: SeedingGoal }>();
const contentKeysByRow = new WeakMap<QueueRow, string>();

export function getRowGoal(row: QueueRow, rules: TrackerRules): SeedingGoal {
	const cached = goalsByRow.get(row);
	if (cached?.rules === rules) return cached.goal;
	const torrent = row.download?.torrent;
	const goal: SeedingGoal = torrent ? getSeedingGoal(torrent, rules) : { status: "none" };
	goalsByRow.set(row, { rules, goal });
	return goal;
}

export function countGoals(
	rows: QueueRow[],
	rules: TrackerRules,
): Record<SeedingGoal["status"], number> {
	const counts = { met: 0, owed: 0, unknown: 0, none: 0 };
	for (const row of rows) counts[getRowGoal(row, rules).status] += 1;
	return counts;
}

function getContentKey(row: QueueRow): string {
	const cachedKey = contentKeysByRow.get(row);
	if (cachedKey) return cachedKey;
	const path = row.download?.contentPath ?? row.download?.name ?? "";
	const contentKey = createContentKey(path, row.sizeBytes);
	contentKeysByRow.set(row, contentKey);
	return contentKey;
}

export function listCrossSeedRows(row: QueueRow, rows: QueueRow[]): QueueRow[] {
	if (row.download?.protocol !== "torrent" || row.sizeBytes === 0) return [];
	const contentKey = getContentKey(row);
	return rows.filter(
		(other) =>
			other.key !== row.key &&
			other.sizeBytes === row.sizeBytes &&
			getContentKey(other) === contentKey,
	);
}

/** The counter returns how many others of `rows` seed the same content as the given one of them. */
export function createCrossSeedCounter(rows: QueueRow[]): (row: QueueRow) => number {
	const counts = new Map<string, number>();
	for (const row of rows) {
		const contentKey = getContentKey(row);
		counts.set(contentKey, (counts.get(contentKey) ?? 0) + 1);
	}
	return (row) => (counts.get(getContentKey(row)) ?? 1) - 1;
}

export type FailingTracker = { host: string; downloads: Download[]; message: string | null };

/** One entry per tracker host, the one with the most torrents first. A row with its own problem is left out. */
export function listFailingTrackers(rows: QueueRow[]): FailingTracker[] {
	const failingDownloads = rows
		.filter(({ download, problem }) => download?.torrent?.trackerStatus === "failing" && !problem)
		.flatMap(({ download }) => download ?? []);
	return [...groupBy(failingDownloads, ({ torrent }) => torrent?.trackerHost ?? "")]
		.map(([host, downloads]) => ({
			host,
			downloads,
			message: downloads[0].torrent?.trackerMessage ?? null,
		}))
		.sort((first, second) => second.downloads.length - first.downloads.length);
}
