import { type Day, insertDays } from "~/models/calendar/calendar";
import { HOUR_MS } from "~/models/duration";
import type { Page } from "~/models/paging";
import type { HistoryRecord } from "./history";
import type { CoveredPart } from "./queue-item";

/** One event of one download: the newest of its records, with the parts of all of them. */
export type HistoryEntry = HistoryRecord & { key: string; parts: CoveredPart[] };

/** Records of one download that are further apart than this are separate events, such as a second grab. */
const MAX_RECORD_GAP_MS = HOUR_MS;

/** Joins the records of a pack. `records` and the result are newest first. */
export function groupHistoryRecords(records: HistoryRecord[]): HistoryEntry[] {
	const entries: HistoryEntry[] = [];
	const groups = new Map<string, { entry: HistoryEntry; oldestTime: number }>();
	for (const record of records) {
		const { instanceId, id, event, downloadId, part } = record;
		const key = `${instanceId}/${id}`;
		const groupKey = downloadId ? `${instanceId}/${event}/${downloadId}` : key;
		const time = Date.parse(record.occurredAt);
		const group = groups.get(groupKey);
		const isSameEvent = group && group.oldestTime - time <= MAX_RECORD_GAP_MS;
		const entry: HistoryEntry = isSameEvent ? group.entry : { ...record, key, parts: [] };
		if (!isSameEvent) entries.push(entry);
		if (part && !entry.parts.some((other) => other.id === part.id)) entry.parts.push(part);
		groups.set(groupKey, { entry, oldestTime: time });
	}
	return entries;
}

export type HistorySource = {
	instanceId: string;
	pages: Page<HistoryRecord>[];
	/** A failed instance delivers no further page, so it holds no other instance's records back. */
	hasFailed: boolean;
};

type MergedHistory = {
	/** Newest first. */
	records: HistoryRecord[];
	/** The instance whose next page extends `records`. Null at the end of the history. */
	nextInstanceId: string | null;
};

/** Unloaded records of the source are at most this old. */
function getOldestLoadedTime({ pages }: HistorySource): number {
	const oldestRecord = pages.flatMap(({ items }) => items).at(-1);
	return oldestRecord ? Date.parse(oldestRecord.occurredAt) : Number.POSITIVE_INFINITY;
}

/** Omits every record that an unloaded page of any instance could precede, so the result has no gap. */
export function mergeHistory(sources: HistorySource[]): MergedHistory {
	let cutoffTime = Number.NEGATIVE_INFINITY;
	let nextInstanceId: string | null = null;
	for (const source of sources) {
		if (source.hasFailed || !source.pages.at(-1)?.hasMore) continue;
		const oldestTime = getOldestLoadedTime(source);
		if (oldestTime <= cutoffTime) continue;
		cutoffTime = oldestTime;
		nextInstanceId = source.instanceId;
	}
	// Keyed by id, because a new record moves the end of one page to the start of the next.
	const timedRecords = new Map<string, { record: HistoryRecord; time: number }>();
	for (const record of sources.flatMap(({ pages }) => pages.flatMap(({ items }) => items))) {
		const time = Date.parse(record.occurredAt);
		if (time > cutoffTime) timedRecords.set(`${record.instanceId}/${record.id}`, { record, time });
	}
	const records = [...timedRecords.values()]
		.sort((first, second) => second.time - first.time)
		.map(({ record }) => record);
	return { records, nextInstanceId };
}

/** `entries` is newest first. */
export function insertDayHeadings(entries: HistoryEntry[]): (Day | HistoryEntry)[] {
	return insertDays(entries, ({ occurredAt }) => occurredAt);
}
