import type { CalendarEntry } from "~/models/calendar/calendar-entry";
import { DAY_MS } from "~/models/duration";
import type { Title } from "~/models/library/title";
import { readString } from "../http/decode";

/** ISO 8601 instants. */
export type InstantRange = { start: string; end: string };

/** The `YYYY-MM-DD` of a calendar date that is serialized as an instant. */
export function readCalendarDate(value: unknown): string | null {
	const text = readString(value);
	return text.length >= 10 ? text.slice(0, 10) : null;
}

/** Calendar dates are stored as UTC midnight, which can be outside a range of local days. */
export function widenRange({ start, end }: InstantRange): InstantRange {
	return {
		start: new Date(Date.parse(start) - DAY_MS).toISOString(),
		end: new Date(Date.parse(end) + DAY_MS).toISOString(),
	};
}

/** Compares as text, so `start` and `end` must be in the UTC form that `widenRange` returns. */
export function isDateInRange(date: string, { start, end }: InstantRange): boolean {
	const midnight = `${date}T00:00:00.000Z`;
	return midnight >= start && midnight <= end;
}

export function createCalendarEntry(
	{ instanceId, remoteId, kind, externalId, title, poster }: Title,
	entry: Pick<CalendarEntry, "id" | "subject" | "time" | "hasFile">,
): CalendarEntry {
	return { instanceId, titleId: remoteId, kind, externalId, parentTitle: title, poster, ...entry };
}
