import { createSearchKey } from "~/models/library/title-text";
import { type Download, isHistoryEntry } from "./download";
import { isRowOfInstance, type QueueRow } from "./queue-row";
import type { TrackerRules } from "./seeding-goal";
import { getRowGoal } from "./seeding-view";

export const QUEUE_VIEWS = ["active", "seeding", "problems", "done"] as const;

export type QueueView = (typeof QUEUE_VIEWS)[number];

/** A row can be in several views. A finished download stays in `active` until its manager has imported it. */
export function isRowInView({ download, item, problem }: QueueRow, view: QueueView): boolean {
	const isSeeding = download?.protocol === "torrent" && download.state === "completed";
	const isInHistory = download !== null && isHistoryEntry(download);
	switch (view) {
		case "active":
			return item !== null || !(isSeeding || isInHistory);
		case "seeding":
			return isSeeding;
		case "problems":
			return problem !== null;
		case "done":
			return isInHistory && item === null && problem === null;
	}
}

export function groupRowsByView(rows: QueueRow[]): Record<QueueView, QueueRow[]> {
	const selectRows = (view: QueueView) => rows.filter((row) => isRowInView(row, view));
	return {
		active: selectRows("active"),
		seeding: selectRows("seeding"),
		problems: selectRows("problems"),
		done: selectRows("done"),
	};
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
