import dayjs from "dayjs";
import { addDays, type Day, type Month } from "~/models/calendar/calendar";
import { t } from "./index";

/** An `Intl.DateTimeFormat` keeps the time zone of its creation, so there is one per UTC offset. */
function createDateFormat(options: Intl.DateTimeFormatOptions): { format(date: Date): string } {
	const formatsByOffset = new Map<number, Intl.DateTimeFormat>();
	return {
		format(date) {
			const offsetMinutes = date.getTimezoneOffset();
			const format =
				formatsByOffset.get(offsetMinutes) ?? new Intl.DateTimeFormat(undefined, options);
			formatsByOffset.set(offsetMinutes, format);
			return format.format(date);
		},
	};
}

const timeFormat = createDateFormat({ timeStyle: "short" });
const longDayFormat = createDateFormat({
	weekday: "long",
	day: "numeric",
	month: "long",
});
const shortDayFormat = createDateFormat({
	weekday: "short",
	day: "numeric",
	month: "short",
});
const dayOfMonthFormat = createDateFormat({ day: "numeric", month: "short" });
const dateFormat = createDateFormat({ dateStyle: "medium" });
const dateTimeFormat = createDateFormat({
	dateStyle: "medium",
	timeStyle: "short",
});
const longDateFormat = createDateFormat({ dateStyle: "long" });
const monthFormat = createDateFormat({ month: "long", year: "numeric" });
const weekdayInitialFormat = createDateFormat({ weekday: "narrow" });

/** `new Date("YYYY-MM-DD")` would be midnight UTC, which is the previous day west of it. */
function toLocalDate(day: Day): Date {
	return dayjs(day).toDate();
}

/** An ISO 8601 instant, or milliseconds since the epoch. It is shown in the device's time zone. */
type Instant = string | number;

export function formatTime(instant: Instant): string {
	return timeFormat.format(new Date(instant));
}

export function formatDate(instant: Instant): string {
	return dateFormat.format(new Date(instant));
}

export function formatDateTime(instant: Instant): string {
	return dateTimeFormat.format(new Date(instant));
}

export function formatLongDate(instant: Instant): string {
	return longDateFormat.format(new Date(instant));
}

export function formatLongDay(day: Day): string {
	return longDayFormat.format(toLocalDate(day));
}

export function formatShortDay(day: Day): string {
	return shortDayFormat.format(toLocalDate(day));
}

export function formatDayOfMonth(day: Day): string {
	return dayOfMonthFormat.format(toLocalDate(day));
}

export function formatWeekdayInitial(day: Day): string {
	return weekdayInitialFormat.format(toLocalDate(day));
}

export function formatMonth(month: Month): string {
	return monthFormat.format(toLocalDate(`${month}-01`));
}

/** "Today", "Tomorrow" or "Yesterday", and null for any other day. */
export function formatRelativeDay(day: Day, today: Day): string | null {
	if (day === today) return t("common.day.today");
	if (day === addDays(today, 1)) return t("common.day.tomorrow");
	return day === addDays(today, -1) ? t("common.day.yesterday") : null;
}
