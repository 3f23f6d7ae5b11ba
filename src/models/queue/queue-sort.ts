import { createSearchKey } from "~/models/library/title-text";
import { isHistoryEntry } from "./download";
import { getEtaSeconds, type QueueRow } from "./queue-row";
import type { TrackerRules } from "./seeding-goal";
import { getRowGoal } from "./seeding-view";

export const QUEUE_SORTS = ["status", "added", "name", "eta", "progress", "speed", "size"] as const;

export const SEEDING_SORTS = [
	"goal",
	"highest_ratio",
	"lowest_ratio",
	"seed_time",
	"size",
	"upload_speed",
	"added",
	"name",
] as const;

export type QueueSort = (typeof QUEUE_SORTS)[number];

export type SeedingSort = (typeof SEEDING_SORTS)[number];

/** Compared element by element, ascending. */
type SortKey = (number | string)[];

const FIRST = Number.MIN_SAFE_INTEGER;
const LAST = Number.MAX_SAFE_INTEGER;

/** The groups of the sort `status`, from the top of the list. */
const STATUS_GROUPS = [
	"problem",
	"stalled",
	"importing",
	"downloading",
	"warning",
	"failed",
	"paused",
	"queued",
	"completed",
] as const;

/** The groups of the sort `goal`, from the top of the list. */
const GOAL_GROUPS = ["owed", "problem", "uploading", "unknown", "met", "none"] as const;

function getStatusGroup({ problem, state, item }: QueueRow): (typeof STATUS_GROUPS)[number] {
	if (problem) return problem.type === "stalled" ? "stalled" : "problem";
	return state === "completed" && item ? "importing" : state;
}

function getStatusKey(row: QueueRow): SortKey {
	const { state, item, download, problem } = row;
	const groupIndex = STATUS_GROUPS.indexOf(getStatusGroup(row));
	if (problem) return [groupIndex];
	if (state === "completed") return [groupIndex, -Date.parse(download?.completedAt ?? "") || 0];
	if (state === "queued") return [groupIndex, download?.queuePosition ?? LAST];
	const managedFirst = item ? FIRST : LAST;
	return [groupIndex, managedFirst, getEtaSeconds(row) ?? LAST];
}

/** NZBGet reports no time for a queued job, which is newer than its history, and numbers its jobs upwards. */
function getAddedKey({ download }: QueueRow): SortKey {
	if (!download) return [LAST, 0];
	const time = Date.parse(download.addedAt ?? download.completedAt ?? "");
	if (!Number.isNaN(time)) return [-time, 0];
	const isQueuedJob = download.protocol === "usenet" && !isHistoryEntry(download);
	return isQueuedJob ? [FIRST, -Number(download.id) || 0] : [LAST, 0];
}

function getGoalKey(row: QueueRow, rules: TrackerRules): SortKey {
	const uploadSpeedBps = row.download?.uploadSpeedBps ?? 0;
	let group: (typeof GOAL_GROUPS)[number] = getRowGoal(row, rules).status;
	if (row.problem) group = "problem";
	else if (group !== "owed" && uploadSpeedBps > 0) group = "uploading";
	return [GOAL_GROUPS.indexOf(group), ...getAddedKey(row)];
}

const SORT_KEYS: Record<QueueSort | SeedingSort, (row: QueueRow, rules: TrackerRules) => SortKey> =
	{
		status: getStatusKey,
		added: getAddedKey,
		name: (row) => [createSearchKey(`${row.name} ${row.download?.name ?? ""}`)],
		eta: (row) => [getEtaSeconds(row) ?? LAST],
		progress: (row) => [-row.progress],
		speed: (row) => [-row.speedBps, -(row.download?.uploadSpeedBps ?? 0)],
		size: (row) => [-row.sizeBytes],
		goal: getGoalKey,
		highest_ratio: ({ download }) => [-(download?.torrent?.ratio ?? 0)],
		lowest_ratio: ({ download }) => [download?.torrent?.ratio ?? 0],
		seed_time: ({ download }) => [-(download?.torrent?.seedTimeSeconds ?? 0)],
		upload_speed: ({ download }) => [-(download?.uploadSpeedBps ?? 0)],
	};

function compareSortKeys(first: SortKey, second: SortKey): number {
	for (let index = 0; index < first.length; index++) {
		const firstValue = first[index] ?? 0;
		const secondValue = second[index] ?? 0;
		if (firstValue !== secondValue) return firstValue < secondValue ? -1 : 1;
	}
	return 0;
}

/**
 * The sorter orders each row by the values that it had when first seen, so that a poll moves no row,
 * and sorts only when a row is new. Create another sorter to sort by the current values.
 */
export function createRowSorter(
	sort: QueueSort | SeedingSort,
	rules: TrackerRules,
): (rows: QueueRow[]) => QueueRow[] {
	let entries: { row: QueueRow; sortKey: SortKey }[] = [];
	return (rows) => {
		const unsortedRows = new Map(rows.map((row) => [row.key, row]));
		const knownEntries: typeof entries = [];
		for (const { row: previousRow, sortKey } of entries) {
			const row = unsortedRows.get(previousRow.key);
			if (row) knownEntries.push({ row, sortKey });
			unsortedRows.delete(previousRow.key);
		}
		entries = knownEntries;
		for (const row of unsortedRows.values())
			entries.push({ row, sortKey: [...SORT_KEYS[sort](row, rules), row.key] });
		if (unsortedRows.size > 0)
			entries.sort((first, second) => compareSortKeys(first.sortKey, second.sortKey));
		return entries.map(({ row }) => row);
	};
}
