import type { ByteUnitSystem } from "~/models/byte-units";
import { MINUTE_MS } from "~/models/duration";
import { getByteUnitSystem } from "./byte-units";
import { createNumberFormatter, formatTenths, type Locale } from "./format-number";
import { t } from "./index";

const BYTE_SCALES = {
	decimal: {
		base: 1000,
		units: ["bytes", "kilobytes", "megabytes", "gigabytes", "terabytes", "petabytes"],
	},
	binary: {
		base: 1024,
		units: ["bytes", "kibibytes", "mebibytes", "gibibytes", "tebibytes", "pebibytes"],
	},
} as const;

const NO_BREAK_SPACE = "\u00A0";

/** A line can end with this separator, but cannot start with it. */
export const LABEL_SEPARATOR = `${NO_BREAK_SPACE}· `;

const formatFraction = createNumberFormatter({ style: "percent" });

/** A number and its unit, for layouts that style them differently. */
export type Quantity = { value: string; unit: string };

export const formatCount = createNumberFormatter({ maximumFractionDigits: 0 });

function scaleBytes(bytes: number, system: ByteUnitSystem, locale?: Locale): Quantity {
	const { base, units } = BYTE_SCALES[system];
	let amount = Math.max(0, bytes);
	let unitIndex = 0;
	while (amount >= 999.5 && unitIndex < units.length - 1) {
		amount /= base;
		unitIndex += 1;
	}
	const hasTenths = unitIndex >= 2 && amount < 99.95;
	return {
		value: hasTenths ? formatTenths(amount, locale) : formatCount(amount, locale),
		unit: t(`units.${units[unitIndex] ?? "bytes"}`),
	};
}

/** Uses the units that the user has chosen for sizes. */
export function splitBytes(bytes: number, locale?: Locale): Quantity {
	return scaleBytes(bytes, getByteUnitSystem(), locale);
}

/** Always uses decimal units, in which speed limits are also entered. */
export function splitSpeed(bytesPerSecond: number, locale?: Locale): Quantity {
	const { value, unit } = scaleBytes(bytesPerSecond, "decimal", locale);
	return { value, unit: t("units.perSecond", { unit }) };
}

function joinQuantity({ value, unit }: Quantity): string {
	return `${value}${NO_BREAK_SPACE}${unit}`;
}

export function formatBytes(bytes: number, locale?: Locale): string {
	return joinQuantity(splitBytes(bytes, locale));
}

export function formatSpeed(bytesPerSecond: number, locale?: Locale): string {
	return joinQuantity(splitSpeed(bytesPerSecond, locale));
}

/** Rounds down, so that 100% means complete. */
export function formatPercent(percent: number, locale?: Locale): string {
	return formatFraction(Math.floor(percent) / 100, locale);
}

/** Null, an unknown duration, gives a dash. */
export function formatDuration(totalSeconds: number | null, locale?: Locale): string {
	if (totalSeconds === null) return t("common.noValue");
	if (totalSeconds < 59.5)
		return t("common.duration.seconds", { seconds: Math.round(totalSeconds), locale });
	const totalMinutes = Math.round(totalSeconds / 60);
	const minutes = totalMinutes % 60;
	const hours = Math.floor(totalMinutes / 60) % 24;
	const days = Math.floor(totalMinutes / (24 * 60));
	if (days > 0)
		return hours > 0
			? t("common.duration.daysHours", { days, hours, locale })
			: t("common.duration.days", { days, locale });
	if (hours === 0) return t("common.duration.minutes", { minutes, locale });
	return minutes > 0
		? t("common.duration.hoursMinutes", { hours, minutes, locale })
		: t("common.duration.hours", { hours, locale });
}

/** Both arguments are milliseconds since the epoch. */
export function formatAge(time: number, now: number, locale?: Locale): string {
	const minutes = Math.floor((now - time) / MINUTE_MS);
	if (minutes < 1) return t("common.age.now");
	if (minutes < 60) return t("common.age.minutes", { count: minutes, locale });
	if (minutes < 24 * 60) return t("common.age.hours", { count: Math.floor(minutes / 60), locale });
	return t("common.age.days", { count: Math.floor(minutes / (24 * 60)), locale });
}

/** "Season 2", or "Specials" for season 0. */
export function formatSeasonName(seasonNumber: number): string {
	return seasonNumber === 0 ? t("common.specials") : t("common.season", { seasonNumber });
}

/** `S02E07`. */
export function formatEpisodeCode(seasonNumber: number, episodeNumber: number): string {
	return t("units.episodeCode", {
		season: String(seasonNumber).padStart(2, "0"),
		episode: String(episodeNumber).padStart(2, "0"),
	});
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

/** Joins the labels of one line, without the falsy ones. */
export function joinLabels(...labels: (string | number | false | null | undefined)[]): string {
	return labels.filter(Boolean).join(LABEL_SEPARATOR);
}
