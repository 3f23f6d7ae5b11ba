import { createSearchKey } from "~/models/library/title-text";
import { type Download, isHistoryEntry } from "./download";
import { isRowOfInstance, type QueueRow } from "./queue-row";
import type { TrackerRules } from "./seeding-goal";
import { getRowGoal } from "./seeding-view";

export const QUEUE_VIEWS = ["active", "seeding", "problems", "done"] as const;

export type QueueView = (typeof QUEUE_VIEWS)[number];

const viewsByRow = new WeakMap<QueueRow, QueueView[]>();

/** A row can be in several views. A finished download stays in `active` until its manager has imported it. */
function listRowViews(row: QueueRow): QueueView[] {
	const cachedViews = viewsByRow.get(row);
	if (cachedViews) return cachedViews;
	const { download, item, problem } = row;
	const isSeeding = download?.protocol === "torrent" && download.state === "completed";
	const isInHistory = download !== null && isHistoryEntry(download);
	const isInView = {
		active: item !== null || !(isSeeding || isInHistory),
		seeding: isSeeding,
		problems: problem !== null,
		done: isInHistory && item === null && problem === null,
	};
	const views = QUEUE_VIEWS.filter((view) => isInView[view]);
	viewsByRow.set(row, views);
	return views;
}

export function isRowInView(row: QueueRow, view: QueueView): boolean {
	return listRowViews(row).includes(view);
}

export function groupRowsByView(rows: QueueRow[]): Record<QueueView, QueueRow[]> {
	const groups: Record<QueueView, QueueRow[]> = { active: [], seeding: [], problems: [], done: [] };
	for (const row of rows) for (const view of listRowViews(row)) groups[view].push(row);
	return groups;
}

export const STATE_FILTERS = ["downloading", "queued", "paused"] as const;

export const GOAL_FILTERS = ["met", "owed", "unknown"] as const;

/** A state in the view `active`, or the status of a seeding goal in the view `seeding`. */
export type StatusFilter = (typeof STATE_FILTERS)[number] | (typeof GOAL_FILTERS)[number];

/** The values of a download by which the list can be filtered. */
const FACET_READERS = {
	tracker: ({ torrent }: Download) => (torrent?.trackerHost ? [torrent.trackerHost] : []),
	category: ({ category }: Download) => (category ? [category] : []),
	tag: ({ torrent }: Download) => torrent?.tags ?? [],
};

export type Facet = keyof typeof FACET_READERS;

export const FACETS = Object.keys(FACET_READERS) as Facet[];

/** The values of `facet` in `rows` with their counts, in alphabetical order. */
export function countFacetValues(rows: QueueRow[], facet: Facet): [value: string, count: number][] {
	const counts = new Map<string, number>();
	for (const { download } of rows)
		for (const value of download ? FACET_READERS[facet](download) : [])
			counts.set(value, (counts.get(value) ?? 0) + 1);
	return [...counts].sort(([first], [second]) => first.localeCompare(second));
}

export function hasFacetValue(rows: QueueRow[], facet: Facet): boolean {
	return rows.some(({ download }) => download && FACET_READERS[facet](download).length > 0);
}

/** Null matches every row. */
export type QueueFilter = Record<Facet | "instanceId", string | null> & { text: string };

export const EMPTY_QUEUE_FILTER: QueueFilter = {
	instanceId: null,
	tracker: null,
	category: null,
	tag: null,
	text: "",
};

export function isFiltered({ text, ...selections }: QueueFilter): boolean {
	return text !== "" || Object.values(selections).some((value) => value !== null);
}

/** Release names separate their words with these. */
const WORD_SEPARATORS = /[\s._-]+/;

const searchTexts = new WeakMap<QueueRow, string>();

function getSearchText(row: QueueRow, getTitle: (row: QueueRow) => string): string {
	const text =
		searchTexts.get(row) ??
		createSearchKey(`${getTitle(row)} ${row.download?.name ?? ""} ${row.item?.releaseName ?? ""}`);
	searchTexts.set(row, text);
	return text;
}

/** A row matches `filter.text` when its shown title, from `getTitle`, and its release name contain every word. */
export function filterRows(
	rows: QueueRow[],
	filter: QueueFilter,
	getTitle: (row: QueueRow) => string,
): QueueRow[] {
	if (!isFiltered(filter)) return rows;
	const { instanceId, text } = filter;
	const words = text.split(WORD_SEPARATORS).map(createSearchKey).filter(Boolean);
	const matchesFacet = ({ download }: QueueRow, facet: Facet) => {
		const value = filter[facet];
		return value === null || (download !== null && FACET_READERS[facet](download).includes(value));
	};
	return rows.filter(
		(row) =>
			(!instanceId || isRowOfInstance(row, instanceId)) &&
			FACETS.every((facet) => matchesFacet(row, facet)) &&
			words.every((word) => getSearchText(row, getTitle).includes(word)),
	);
}

export function filterByStatus(
	rows: QueueRow[],
	status: StatusFilter | null,
	rules: TrackerRules,
): QueueRow[] {
	if (status === null) return rows;
	return rows.filter((row) => row.state === status || getRowGoal(row, rules).status === status);
}
