import { MINUTE_MS } from "~/models/duration";
import { t } from "./index";

const BYTE_UNITS = ["B", "kB", "MB", "GB", "TB", "PB"];

const countFormat = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });
const tenthsFormat = new Intl.NumberFormat(undefined, {
	minimumFractionDigits: 1,
	maximumFractionDigits: 1,
});

/** A number and its unit, for layouts that style them differently. */
export type Quantity = { value: string; unit: string };

export function formatCount(count: number): string {
	return countFormat.format(count);
}

/** Uses decimal units: 1 kB is 1,000 bytes. */
export function splitBytes(bytes: number): Quantity {
	let amount = Math.max(0, bytes);
	let unitIndex = 0;
	while (amount >= 999.5 && unitIndex < BYTE_UNITS.length - 1) {
		amount /= 1000;
		unitIndex += 1;
	}
	const hasTenths = unitIndex >= 2 && amount < 99.95;
	return {
		value: (hasTenths ? tenthsFormat : countFormat).format(amount),
		unit: BYTE_UNITS[unitIndex] ?? "",
	};
}

export function splitSpeed(bytesPerSecond: number): Quantity {
	const { value, unit } = splitBytes(bytesPerSecond);
	return { value, unit: `${unit}/s` };
}

export function formatBytes(bytes: number): string {
	const { value, unit } = splitBytes(bytes);
	return `${value} ${unit}`;
}

export function formatSpeed(bytesPerSecond: number): string {
	return `${formatBytes(bytesPerSecond)}/s`;
}

/** Rounds down, so that 100% means complete. */
export function formatPercent(percent: number): string {
	return `${Math.floor(percent)}%`;
}

/** Null, an unknown duration, gives a dash. */
export function formatDuration(totalSeconds: number | null): string {
	if (totalSeconds === null) return t("common.noValue");
	if (totalSeconds < 59.5)
		return t("common.duration.seconds", { seconds: Math.round(totalSeconds) });
	const totalMinutes = Math.round(totalSeconds / 60);
	const minutes = totalMinutes % 60;
	const hours = Math.floor(totalMinutes / 60) % 24;
	const days = Math.floor(totalMinutes / (24 * 60));
	if (days > 0)
		return hours > 0
			? t("common.duration.daysHours", { days, hours })
			: t("common.duration.days", { days });
	if (hours === 0) return t("common.duration.minutes", { minutes });
	return minutes > 0
		? t("common.duration.hoursMinutes", { hours, minutes })
		: t("common.duration.hours", { hours });
}

/** Both arguments are milliseconds since the epoch. */
export function formatAge(time: number, now: number): string {
	const minutes = Math.floor((now - time) / MINUTE_MS);
	if (minutes < 1) return t("common.age.now");
	if (minutes < 60) return t("common.age.minutes", { count: minutes });
	if (minutes < 24 * 60) return t("common.age.hours", { count: Math.floor(minutes / 60) });
	return t("common.age.days", { count: Math.floor(minutes / (24 * 60)) });
}

/** "Season 2", or "Specials" for season 0. */
export function formatSeasonName(seasonNumber: number): string {
	return seasonNumber === 0 ? t("common.specials") : t("common.season", { seasonNumber });
}

/** `S02E07`. */
export function formatEpisodeCode(seasonNumber: number, episodeNumber: number): string {
	return `S${String(seasonNumber).padStart(2, "0")}E${String(episodeNumber).padStart(2, "0")}`;
}

const ZERO_WIDTH_SPACE = "\u200B";
const LONG_WORD_PATTERN = /\S{25,}/g;

/**
 * Lets a dotted release or file name wrap between its words, but not before a short ending such as "mkv".
 * For display only, never for copying.
 */
export function formatReleaseName(name: string): string {
	return name.replace(LONG_WORD_PATTERN, (word) =>
		word.replace(/[._](?=\w{2}\S{3})/g, `$&${ZERO_WIDTH_SPACE}`),
	);
}

/** Joins the facts of one line and omits the absent ones. */
export function joinLabels(...labels: (string | number | false | null | undefined)[]): string {
	return labels.filter(Boolean).join(" · ");
}
