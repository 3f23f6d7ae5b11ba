import dayjs from "dayjs";
import { groupBy } from "~/models/group-by";
import type { CalendarEntry } from "./calendar-entry";

/** A day in the device's time zone, as `YYYY-MM-DD`. Days sort as strings. */
export type Day = string;

/** `YYYY-MM`. */
export type Month = string;

export const UPCOMING_DAY_COUNT = 14;
const DAYS_PER_WEEK = 7;

export type EntryState = "downloaded" | "missing" | "upcoming";

export function toDay(time: string | number): Day {
	return dayjs(time).format("YYYY-MM-DD");
}

export function toMonth(day: Day): Month {
	return day.slice(0, 7);
}

/** Inserts each day, in the device's time zone, before its first item. `items` is sorted by time. */
export function insertDays<Item extends object>(
	items: Item[],
	getTime: (item: Item) => string | number,
): (Day | Item)[] {
	return [...groupBy(items, (item) => toDay(getTime(item)))].flatMap(([day, group]) => [
		day,
		...group,
	]);
}

export function addDays(day: Day, dayCount: number): Day {
	return dayjs(day).add(dayCount, "day").format("YYYY-MM-DD");
}

export function addMonths(month: Month, monthCount: number): Month {
	return dayjs(`${month}-01`).add(monthCount, "month").format("YYYY-MM");
}

export function listDays(firstDay: Day, dayCount: number): Day[] {
	return Array.from({ length: dayCount }, (_, index) => addDays(firstDay, index));
}

/** The whole weeks that cover `month`. `firstWeekday` is 0 for Sunday to 6 for Saturday. */
export function listMonthWeeks(month: Month, firstWeekday: number): Day[][] {
	const firstDate = dayjs(`${month}-01`);
	const leadingDayCount = (firstDate.day() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
	const weekCount = Math.ceil((leadingDayCount + firstDate.daysInMonth()) / DAYS_PER_WEEK);
	return Array.from({ length: weekCount }, (_, weekIndex) =>
		listDays(addDays(`${month}-01`, weekIndex * DAYS_PER_WEEK - leadingDayCount), DAYS_PER_WEEK),
	);
}

/**
 * The range that is downloaded for `month`: from a week before it to 14 days after it. That covers its grid
 * and the upcoming days from any of its days, so the dashboard and the calendar share one request.
 */
export function getMonthRange(month: Month): { start: string; end: string } {
	const firstDate = dayjs(`${month}-01`);
	return {
		start: firstDate.subtract(DAYS_PER_WEEK, "day").toISOString(),
		end: firstDate.add(1, "month").add(UPCOMING_DAY_COUNT, "day").toISOString(),
	};
}

export function getCalendarEntryKey({ instanceId, id }: CalendarEntry): string {
	return `${instanceId}/${id}`;
}

/** Null for an entry that is not an episode. */
export function getEpisodeId({ id, subject }: CalendarEntry): number | null {
	return subject.type === "episode" ? Number(id.replace("episode-", "")) : null;
}

export function getEntryDay({ time }: CalendarEntry): Day {
	return time.type === "date" ? time.date : toDay(time.at);
}

/** An entry with a date and no time is `missing` from the next day. A cinema release is never `missing`. */
export function getEntryState({ hasFile, time, subject }: CalendarEntry, now: number): EntryState {
	if (hasFile) return "downloaded";
	if (subject.type === "movie" && subject.release === "cinema") return "upcoming";
	const isReleased = time.type === "date" ? time.date < toDay(now) : Date.parse(time.at) <= now;
	return isReleased ? "missing" : "upcoming";
}

function getMergeKey(entry: CalendarEntry): string {
	const { kind, externalId, subject, time } = entry;
	if (externalId === null) return getCalendarEntryKey(entry);
	const part =
		subject.type === "episode" ? [subject.seasonNumber, subject.episodeNumber] : [subject, time];
	return JSON.stringify([kind, externalId, part]);
}

function getSortKey({ time, parentTitle, subject }: CalendarEntry): string {
	const episodeNumber =
		subject.type === "episode" ? String(subject.episodeNumber).padStart(5, "0") : "";
	return `${time.type === "instant" ? time.at : "all-day"} ${parentTitle} ${episodeNumber}`;
}

/**
 * Merges the instances' entries into days, each in time order with the all-day entries last.
 * A release that several instances track is listed once, from an instance that has the file if any does.
 */
export function groupEntriesByDay(
	entryLists: (CalendarEntry[] | undefined)[],
): Map<Day, CalendarEntry[]> {
	const uniqueEntries = new Map<string, CalendarEntry>();
	for (const entry of entryLists.flatMap((entries) => entries ?? [])) {
		const key = getMergeKey(entry);
		const existingEntry = uniqueEntries.get(key);
		if (!existingEntry || (entry.hasFile && !existingEntry.hasFile)) uniqueEntries.set(key, entry);
	}
	const entries = [...uniqueEntries.values()].sort((first, second) =>
		getSortKey(first) < getSortKey(second) ? -1 : 1,
	);
	return groupBy(entries, getEntryDay);
}
