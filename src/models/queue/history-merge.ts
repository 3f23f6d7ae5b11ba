import { type Day, insertDays } from "~/models/calendar/calendar";
import { HOUR_MS } from "~/models/duration";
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

/** Newest first. */
export function compareHistoryRecords(first: HistoryRecord, second: HistoryRecord): number {
	return Date.parse(second.occurredAt) - Date.parse(first.occurredAt);
}

/** `entries` is newest first. */
export function insertDayHeadings(entries: HistoryEntry[]): (Day | HistoryEntry)[] {
	return insertDays(entries, ({ occurredAt }) => occurredAt);
}
