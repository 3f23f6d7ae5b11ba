import dayjs from "dayjs";
import { addDays, type Day, type Month } from "~/models/calendar";
import { t } from "./index";

const timeFormat = new Intl.DateTimeFormat(undefined, { timeStyle: "short" });
const longDayFormat = new Intl.DateTimeFormat(undefined, {
	weekday: "long",
	day: "numeric",
	month: "long",
});
const shortDayFormat = new Intl.DateTimeFormat(undefined, {
	weekday: "short",
	day: "numeric",
	month: "short",
});
const dayOfMonthFormat = new Intl.DateTimeFormat(undefined, { day: "numeric", month: "short" });
const dateFormat = new Intl.DateTimeFormat(undefined, { dateStyle: "medium" });
const dateTimeFormat = new Intl.DateTimeFormat(undefined, {
	dateStyle: "medium",
	timeStyle: "short",
});
const longDateFormat = new Intl.DateTimeFormat(undefined, { dateStyle: "long" });
const monthFormat = new Intl.DateTimeFormat(undefined, { month: "long", year: "numeric" });
const weekdayInitialFormat = new Intl.DateTimeFormat(undefined, { weekday: "narrow" });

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
