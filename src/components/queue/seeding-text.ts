import { t } from "~/i18n";
import { formatDuration } from "~/i18n/format";
import { createNumberFormatter } from "~/i18n/format-number";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "~/models/duration";
import type {
	MeasuredGoal,
	SeedingDebt,
	SeedingGoal,
	SeedingTarget,
} from "~/models/queue/seeding-goal";
import type { FailingTracker } from "~/models/queue/seeding-view";
import type { ContentColor } from "~/theme/tokens";

const DAY_SECONDS = DAY_MS / 1000;
/** From this many days on, a seed time omits its hours. */
const MIN_WHOLE_DAY_COUNT = 10;
/** Absorbs the binary error of a product such as `0.29 * 100`. */
const ROUNDING_TOLERANCE = 1e-6;

const formatHundredths = createNumberFormatter({
	minimumFractionDigits: 2,
	maximumFractionDigits: 2,
});

/** Rounds down, so that a ratio never reads as a goal that it has not reached. */
export function formatRatio(ratio: number | null): string {
	if (ratio === null) return t("common.noValue");
	return formatHundredths(Math.floor(ratio * 100 + ROUNDING_TOLERANCE) / 100);
}

export function formatSeedTime(seconds: number): string {
	const dayCount = Math.floor(seconds / DAY_SECONDS);
	return formatDuration(dayCount >= MIN_WHOLE_DAY_COUNT ? dayCount * DAY_SECONDS : seconds);
}

function joinTargets(ratio: string | null, time: string | null, requiresBoth: boolean): string {
	if (ratio === null || time === null) return ratio ?? time ?? "";
	return t(requiresBoth ? "seeding.target.both" : "seeding.target.either", { ratio, time });
}

/** "Ratio 2.00 or 14 d". */
export function describeTarget({ ratio, seedTimeSeconds, requiresBoth }: SeedingTarget): string {
	return joinTargets(
		ratio === null ? null : t("seeding.target.ratio", { ratio: formatRatio(ratio) }),
		seedTimeSeconds === null ? null : formatDuration(seedTimeSeconds),
		requiresBoth,
	);
}

/** Rounded up, so that an open goal never reads "0.00". */
function describeRemainingRatio(remainingRatio: number): string {
	const hundredths = Math.max(1, Math.ceil(remainingRatio * 100 - ROUNDING_TOLERANCE));
	return t("seeding.goal.ratioAmount", { ratio: formatRatio(hundredths / 100) });
}

/** Rounded up to the smallest unit that `formatDuration` shows, so that it never understates the remaining time. */
function formatRemainingTime(seconds: number): string {
	const unitSeconds = (seconds > DAY_SECONDS ? HOUR_MS : MINUTE_MS) / 1000;
	return formatDuration(Math.ceil(seconds / unitSeconds) * unitSeconds);
}

/** "0.59 ratio or 1 d 20 h". */
export function describeRemainder(goal: MeasuredGoal): string {
	return joinTargets(
		goal.remainingRatio > 0 ? describeRemainingRatio(goal.remainingRatio) : null,
		goal.remainingSeconds > 0 ? formatRemainingTime(goal.remainingSeconds) : null,
		goal.target.requiresBoth,
	);
}

/** When either value meets the goal, it names only the seed time, because the ratio depends on peers. */
function describeShortRemainder(goal: MeasuredGoal): string {
	const canMeetGoalByTime = goal.remainingSeconds > 0 && !goal.target.requiresBoth;
	const remainder = describeRemainder(canMeetGoalByTime ? { ...goal, remainingRatio: 0 } : goal);
	return t("seeding.goal.remaining", { remainder });
}

/** Null for a torrent without a goal. */
export function describeGoalStatus(
	goal: SeedingGoal,
): { label: string; color: ContentColor } | null {
	switch (goal.status) {
		case "owed":
			return { label: describeShortRemainder(goal), color: "warning" };
		case "met":
			return { label: t("seeding.goal.met"), color: "success" };
		case "unknown":
			return { label: t("seeding.goal.unknown"), color: "secondary" };
		case "none":
			return null;
	}
}

export function describeFailingTracker({ host, downloads, message }: FailingTracker): {
	title: string;
	message: string;
} {
	const cause = t("seeding.failingTracker.cause", { count: downloads.length });
	return {
		title: t("seeding.failingTracker.title", { host }),
		message: message ? t("seeding.failingTracker.withMessage", { cause, message }) : cause,
	};
}

/** "Still owes tidepool.example 2 d". */
export function describeDebt({ download, goal }: SeedingDebt): string {
	const host = download.torrent?.trackerHost ?? t("seeding.unnamedTracker");
	return goal.status === "owed"
		? t("seeding.debt.owed", { host, remainder: describeRemainder(goal) })
		: t("seeding.debt.unknown", { host });
}
