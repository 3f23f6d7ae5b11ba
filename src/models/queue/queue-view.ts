import { createSearchKey } from "~/models/library/title-text";
import { isHistoryEntry } from "./download";
import { classifyRow, getEtaSeconds, isRowOfInstance, type QueueRow } from "./queue-row";

export const QUEUE_VIEWS = ["active", "problems", "done"] as const;

export type QueueView = (typeof QUEUE_VIEWS)[number];

/** "Active" includes problems, except failed Usenet history entries that no manager waits for. */
export function isRowInView(row: QueueRow, view: QueueView): boolean {
	const rowClass = classifyRow(row);
	if (view === "done") return rowClass === "done";
	if (view === "problems") return rowClass === "problem";
	const isPastFailure = !row.item && row.download !== null && isHistoryEntry(row.download);
	return rowClass !== "done" && !isPastFailure;
}

export function groupRowsByView(rows: QueueRow[]): Record<QueueView, QueueRow[]> {
	const selectRows = (view: QueueView) => rows.filter((row) => isRowInView(row, view));
	return {
		active: selectRows("active"),
		problems: selectRows("problems"),
		done: selectRows("done"),
	};
}

export const STATE_FILTERS = ["downloading", "queued", "paused", "seeding"] as const;

export type StateFilter = (typeof STATE_FILTERS)[number];

export type QueueFilter = { instanceId: string | null; state: StateFilter | null; text: string };

export const EMPTY_QUEUE_FILTER: QueueFilter = { instanceId: null, state: null, text: "" };

export function isFiltered({ instanceId, state, text }: QueueFilter): boolean {
	return instanceId !== null || state !== null || text !== "";
}

/** Release names separate their words with these. */
const WORD_SEPARATORS = /[\s._-]+/;

const searchTexts = new WeakMap<QueueRow, string>();

function getSearchText(row: QueueRow): string {
	const text =
		searchTexts.get(row) ??
		createSearchKey(`${row.name} ${row.download?.name ?? ""} ${row.item?.releaseName ?? ""}`);
	searchTexts.set(row, text);
	return text;
}

function hasState(row: QueueRow, state: StateFilter): boolean {
	return state === "seeding" ? row.download?.activity === "seeding" : row.state === state;
}

/** A row matches `text` when its title or release name contains every word. */
export function filterRows(rows: QueueRow[], { instanceId, state, text }: QueueFilter): QueueRow[] {
	const words = text.split(WORD_SEPARATORS).map(createSearchKey).filter(Boolean);
	return rows.filter(
		(row) =>
			(!instanceId || isRowOfInstance(row, instanceId)) &&
			(!state || hasState(row, state)) &&
			words.every((word) => getSearchText(row).includes(word)),
	);
}

export const QUEUE_SORTS = ["status", "added", "name", "eta", "progress", "speed", "size"] as const;

export type QueueSort = (typeof QUEUE_SORTS)[number];

/** Compared element by element, ascending. */
type SortKey = (number | string)[];

const LAST = Number.MAX_SAFE_INTEGER;
const STATE_RANKS = { downloading: 1, warning: 2, failed: 2, paused: 3, queued: 4, completed: 5 };

function getAddedTime({ download }: QueueRow): number {
	return Date.parse(download?.addedAt ?? "") || 0;
}

function getStatusKey(row: QueueRow): SortKey {
	if (row.problem) return [0, row.problem.type === "stalled" ? 1 : 0, 0];
	const { state, item, download } = row;
	if (state === "completed")
		return [item ? 1 : 5, 0, -Date.parse(download?.completedAt ?? "") || 0];
	const position = state === "queued" ? download?.queuePosition : getEtaSeconds(row);
	return [STATE_RANKS[state], item || state === "queued" ? 0 : 1, position ?? LAST];
}

const SORT_KEYS: Record<QueueSort, (row: QueueRow) => SortKey> = {
	status: getStatusKey,
	added: (row) => [-getAddedTime(row)],
	name: (row) => [getSearchText(row)],
	eta: (row) => [getEtaSeconds(row) ?? LAST],
	progress: (row) => [-row.progress],
	speed: (row) => [-row.speedBps, -(row.download?.uploadSpeedBps ?? 0)],
	size: (row) => [-row.sizeBytes],
};

function compareSortKeys(first: SortKey, second: SortKey): number {
	for (let index = 0; index < first.length; index++) {
		const firstValue = first[index] ?? 0;
		const secondValue = second[index] ?? 0;
		if (firstValue !== secondValue) return firstValue < secondValue ? -1 : 1;
	}
	return 0;
}

type RowSorter = (rows: QueueRow[], sort: QueueSort, revision: string) => QueueRow[];

/**
 * The sorter orders each row by the values that it had when first seen, so that a poll moves no row.
 * A change of `sort` or `revision` discards those values.
 */
export function createRowSorter(): RowSorter {
	let sortKeys = new Map<string, SortKey>();
	let currentOrder = "";
	return (rows, sort, revision) => {
		const previousKeys = currentOrder === sort + revision ? sortKeys : undefined;
		const entries = rows.map((row) => ({
			row,
			sortKey: previousKeys?.get(row.key) ?? [...SORT_KEYS[sort](row), row.key],
		}));
		currentOrder = sort + revision;
		sortKeys = new Map(entries.map(({ row, sortKey }) => [row.key, sortKey]));
		return entries
			.sort((first, second) => compareSortKeys(first.sortKey, second.sortKey))
			.map(({ row }) => row);
	};
}
