import type { Release } from "./release";

/**
 * The API has no reason codes, so each pattern matches the English sentences of the managers' decision
 * engines. The first matching pattern decides.
 */
const CAUSE_PATTERNS = [
	[
		"otherTitle",
		/^(wrong|unknown) (series|season|episode|movie|artist|album)|wasn't requested|^unable to (parse|identify)|matches an alias/i,
	],
	["blocklisted", /\bbl[ao]cklisted\b/i],
	["unmonitored", /not monitored/i],
	["queued", /^release in queue|grab event in history|already pending/i],
	["notUpgrade", /^existing file|upgrade criteria/i],
	["language", /^language\b|is wanted, but found/i],
	["quality", /not wanted in profile/i],
	["formatScore", /^custom formats?\b/i],
	["seeders", /not enough seeders/i],
	["size", /(larger|smaller) than (the )?(maximum|minimum)|too big/i],
	["terms", /(required|ignored) terms/i],
	["delayed", /waiting for better quality|minimum age/i],
	["retention", /configured retention/i],
] as const;

export type RejectionCause = (typeof CAUSE_PATTERNS)[number][0] | "other";

export type RejectionGroup = {
	cause: RejectionCause;
	releaseCount: number;
	/** The manager's sentence for the first release of the group. */
	message: string;
};

export type ReleaseDiagnosis = {
	releaseCount: number;
	acceptedCount: number;
	/** Largest first. A release with several causes counts in each of their groups. */
	groups: RejectionGroup[];
};

export function classifyRejection(message: string): RejectionCause {
	return CAUSE_PATTERNS.find(([, pattern]) => pattern.test(message))?.[0] ?? "other";
}

/** For a release of another title, only that rejection counts: its others do not concern the searched title. */
function listRelevantRejections({ rejections }: Release): string[] {
	const mismatch = rejections.find((message) => classifyRejection(message) === "otherTitle");
	return mismatch ? [mismatch] : rejections;
}

/** Groups the rejections of one release search by cause. Each unclassified sentence is its own group. */
export function diagnoseReleases(releases: Release[]): ReleaseDiagnosis {
	const groupsByKey = new Map<string, RejectionGroup>();
	for (const release of releases) {
		const countedKeys = new Set<string>();
		for (const message of listRelevantRejections(release)) {
			const cause = classifyRejection(message);
			const key = cause === "other" ? message : cause;
			if (countedKeys.has(key)) continue;
			countedKeys.add(key);
			const group = groupsByKey.get(key) ?? { cause, releaseCount: 0, message };
			groupsByKey.set(key, { ...group, releaseCount: group.releaseCount + 1 });
		}
	}
	return {
		releaseCount: releases.length,
		acceptedCount: releases.filter(({ rejections }) => rejections.length === 0).length,
		groups: [...groupsByKey.values()].sort(
			(first, second) => second.releaseCount - first.releaseCount,
		),
	};
}
