import dayjs from "dayjs";
import { addDays, type Day, type Month } from "~/models/calendar/calendar";
import type { Locale } from "./format-number";
import { t } from "./index";

type DateFormat = { format(date: Date, locale: Locale): string };

/** An `Intl.DateTimeFormat` keeps the time zone of its creation, so there is one per locale and UTC offset. */
function createDateFormat(options: Intl.DateTimeFormatOptions): DateFormat {
	const formats = new Map<string, Intl.DateTimeFormat>();
	return {
		format(date, locale) {
			const key = `${locale} ${date.getTimezoneOffset()}`;
			const format = formats.get(key) ?? new Intl.DateTimeFormat(locale, options);
			formats.set(key, format);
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

export function formatTime(instant: Instant, locale?: Locale): string {
	return timeFormat.format(new Date(instant), locale);
}

export function formatDate(instant: Instant, locale?: Locale): string {
	return dateFormat.format(new Date(instant), locale);
}

export function formatDateTime(instant: Instant, locale?: Locale): string {
	return dateTimeFormat.format(new Date(instant), locale);
}

export function formatLongDate(instant: Instant, locale?: Locale): string {
	return longDateFormat.format(new Date(instant), locale);
}

export function formatLongDay(day: Day, locale?: Locale): string {
	return longDayFormat.format(toLocalDate(day), locale);
}

export function formatShortDay(day: Day, locale?: Locale): string {
	return shortDayFormat.format(toLocalDate(day), locale);
}

export function formatDayOfMonth(day: Day, locale?: Locale): string {
	return dayOfMonthFormat.format(toLocalDate(day), locale);
}

export function formatWeekdayInitial(day: Day, locale?: Locale): string {
	return weekdayInitialFormat.format(toLocalDate(day), locale);
}

export function formatMonth(month: Month, locale?: Locale): string {
	return monthFormat.format(toLocalDate(`${month}-01`), locale);
}

/** "Today", "Tomorrow" or "Yesterday", and null for any other day. */
export function formatRelativeDay(day: Day, today: Day): string | null {
	if (day === today) return t("common.day.today");
	if (day === addDays(today, 1)) return t("common.day.tomorrow");
	return day === addDays(today, -1) ? t("common.day.yesterday") : null;
}
