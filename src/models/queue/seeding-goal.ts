import type { Download } from "./download";
import type { ShareLimit, ShareLimits, TorrentStatus } from "./download-torrent";

/** At least one of `ratio` and `seedTimeSeconds` is set. */
export type SeedingTarget = {
	ratio: number | null;
	seedTimeSeconds: number | null;
	/** False when reaching either value is enough. */
	requiresBoth: boolean;
};

/** The user's targets by tracker host. */
export type TrackerRules = Record<string, SeedingTarget>;

export type MeasuredGoal = {
	status: "met" | "owed";
	source: "share_limit" | "tracker_rule";
	target: SeedingTarget;
	/** 0 to 100. */
	progress: number;
	/** 0 when the target has no such value or the torrent has reached it. */
	remainingRatio: number;
	remainingSeconds: number;
};

/** Without a target, a public torrent has no goal (`none`), and any other torrent has the goal `unknown`. */
export type SeedingGoal = MeasuredGoal | { status: "none" } | { status: "unknown" };

function toTargetValue(limit: ShareLimit): number | null {
	return typeof limit === "number" ? limit : null;
}

/** Undefined when the torrent has no limit of its own. A client acts on the first limit that is reached. */
export function getShareLimitTarget(limits: ShareLimits): SeedingTarget | undefined {
	const ratio = toTargetValue(limits.ratio);
	const seedTimeSeconds = toTargetValue(limits.seedTimeSeconds);
	if (ratio === null && seedTimeSeconds === null) return undefined;
	return { ratio, seedTimeSeconds, requiresBoth: false };
}

function measureGoal(
	{ ratio, seedTimeSeconds }: TorrentStatus,
	target: SeedingTarget,
	source: MeasuredGoal["source"],
): MeasuredGoal {
	const getFraction = (value: number, targetValue: number | null) =>
		targetValue === null ? [] : [value >= targetValue ? 1 : value / targetValue];
	const fractions = [
		...getFraction(ratio, target.ratio),
		...getFraction(seedTimeSeconds, target.seedTimeSeconds),
	];
	const fraction = target.requiresBoth ? Math.min(...fractions) : Math.max(...fractions);
	return {
		status: fraction === 1 ? "met" : "owed",
		source,
		target,
		progress: fraction * 100,
		remainingRatio: Math.max(0, (target.ratio ?? 0) - ratio),
		remainingSeconds: Math.max(0, (target.seedTimeSeconds ?? 0) - seedTimeSeconds),
	};
}

export function findTrackerRule(
	rules: TrackerRules,
	host: string | null,
): SeedingTarget | undefined {
	return host !== null && Object.hasOwn(rules, host) ? rules[host] : undefined;
}

/** The goal is the torrent's own share limit, else the rule for its tracker. */
export function getSeedingGoal(torrent: TorrentStatus, rules: TrackerRules): SeedingGoal {
	const ownTarget = getShareLimitTarget(torrent.shareLimits);
	if (ownTarget) return measureGoal(torrent, ownTarget, "share_limit");
	const rule = findTrackerRule(rules, torrent.trackerHost);
	if (rule) return measureGoal(torrent, rule, "tracker_rule");
	const canBePrivate = torrent.isPrivate ?? torrent.trackerHost !== null;
	return { status: canBePrivate ? "unknown" : "none" };
}

/** A torrent whose removal can count as a hit-and-run. `goal` is `owed` or `unknown`. */
export type SeedingDebt = { download: Download; goal: SeedingGoal };

/** Private trackers also count a partial download, so an unfinished torrent can have a debt. */
export function findSeedingDebt(download: Download, rules: TrackerRules): SeedingDebt | null {
	const { torrent, state, downloadedBytes } = download;
	if (!torrent) return null;
	const isTracked = torrent.isPrivate !== false || findTrackerRule(rules, torrent.trackerHost);
	if (state !== "completed" && !(isTracked && downloadedBytes > 0)) return null;
	const goal = getSeedingGoal(torrent, rules);
	return goal.status === "owed" || goal.status === "unknown" ? { download, goal } : null;
}
