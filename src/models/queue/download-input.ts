import type { SeedingTarget } from "./seeding-goal";

/** qBittorrent's limits. */
export const MAX_RATIO = 9_998;
export const MAX_SEED_TIME_DAYS = 365;
/** The longest file name on common file systems. */
export const MAX_NAME_LENGTH = 255;

const SECONDS_BY_UNIT = { hours: 3_600, days: 86_400 };

export type TimeUnit = keyof typeof SECONDS_BY_UNIT;

/** A `SeedingTarget` as the user types it. */
export type TargetDraft = { ratio: string; time: string; unit: TimeUnit; requiresBoth: boolean };

export type TargetErrors = { ratio: "invalid_ratio" | "empty" | null; time: "invalid_time" | null };

export function createTargetDraft(target: SeedingTarget | undefined): TargetDraft {
	const seconds = target?.seedTimeSeconds ?? null;
	const unit = seconds === null || seconds % SECONDS_BY_UNIT.days === 0 ? "days" : "hours";
	return {
		ratio: `${target?.ratio ?? ""}`,
		time: seconds === null ? "" : `${Number((seconds / SECONDS_BY_UNIT[unit]).toFixed(2))}`,
		unit,
		requiresBoth: target?.requiresBoth ?? false,
	};
}

/** Accepts a point or a comma, and two decimals, so that "1,000" is never read as 1. Null for empty text. */
function parseDecimal(text: string): number | null {
	const digits = text.normalize("NFKC").trim();
	if (digits === "") return null;
	return /^\d*[.,]?\d{0,2}$/.test(digits) ? Number(digits.replace(",", ".")) : Number.NaN;
}

export function parseTargetDraft(draft: TargetDraft): {
	target: SeedingTarget | null;
	errors: TargetErrors;
} {
	const ratio = parseDecimal(draft.ratio);
	const time = parseDecimal(draft.time);
	const seedTimeSeconds = time === null ? null : Math.round(time * SECONDS_BY_UNIT[draft.unit]);
	const isInRange = (value: number | null, max: number) =>
		value === null || (value > 0 && value <= max);
	const errors: TargetErrors = {
		ratio: isInRange(ratio, MAX_RATIO) ? null : "invalid_ratio",
		time: isInRange(seedTimeSeconds, MAX_SEED_TIME_DAYS * SECONDS_BY_UNIT.days)
			? null
			: "invalid_time",
	};
	if (ratio === null && time === null) errors.ratio = "empty";
	const target = { ratio, seedTimeSeconds, requiresBoth: draft.requiresBoth };
	return { target: errors.ratio || errors.time ? null : target, errors };
}

/** An absolute POSIX, drive or UNC path, also in the quotes that file managers copy. Null for other text. */
export function parseDirectory(text: string): string | null {
	const path = text.trim().replace(/^["'](.*)["']$/, "$1");
	return /^(\/|[a-z]:[\\/]|\\\\)[^\n]*$/i.test(path) ? path : null;
}

/** Null for text that cannot be the name of a file. */
export function parseDownloadName(text: string): string | null {
	const name = text.trim();
	return /^\.*$|[\\/\n]/.test(name) || name.length > MAX_NAME_LENGTH ? null : name;
}

/** Commas separate tags, as they do in the clients. */
export function parseTags(text: string): string[] {
	return [...new Set(text.split(/[,\n]/).map((tag) => tag.trim()))].filter(Boolean);
}
