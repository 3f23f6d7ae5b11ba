import type { MissingReason } from "./missing-reason";
import type { RejectionCause, ReleaseDiagnosis } from "./release-diagnosis";

export type MissingFix =
	| "search"
	| "monitor"
	| "diagnose"
	| "diagnoseAgain"
	| "chooseRelease"
	| "changeProfile"
	| "openBlocklist"
	| "openQueue"
	| "openProblems"
	| "openInstance";

const FIXES_BY_REASON: Record<MissingReason["type"], MissingFix[]> = {
	downloading: ["openQueue"],
	importing: ["openQueue"],
	delayed: ["openQueue", "chooseRelease"],
	importBlocked: ["openProblems"],
	downloadProblem: ["openProblems", "chooseRelease"],
	unmonitored: ["monitor", "chooseRelease"],
	unreleased: ["chooseRelease"],
	noIndexer: ["openInstance", "chooseRelease"],
	downloadFailed: ["search", "chooseRelease", "diagnose"],
	downloadRemoved: ["search", "chooseRelease", "diagnose"],
	fileRemoved: ["search", "chooseRelease", "diagnose"],
	neverSearched: ["search", "chooseRelease", "diagnose"],
	searchedWithoutGrab: ["diagnose", "chooseRelease", "search"],
	searched: ["diagnose", "chooseRelease", "search"],
	unknown: ["search", "chooseRelease", "diagnose"],
};

const FIXES_BY_CAUSE: Partial<Record<RejectionCause, MissingFix>> = {
	quality: "changeProfile",
	formatScore: "changeProfile",
	language: "changeProfile",
	blocklisted: "openBlocklist",
	queued: "openQueue",
	delayed: "search",
};

/** The most useful fix is first. */
export function listReasonFixes({ type }: MissingReason): MissingFix[] {
	return FIXES_BY_REASON[type];
}

/** Whether the result of a release search explains more than `reason` does. */
export function canDiagnose(reason: MissingReason): boolean {
	return listReasonFixes(reason).includes("diagnose");
}

/** The most useful fix is first. The fixes of the causes follow in the order of their frequency. */
export function listDiagnosisFixes(diagnosis: ReleaseDiagnosis): MissingFix[] {
	if (diagnosis.releaseCount === 0) return ["diagnoseAgain", "openInstance"];
	if (diagnosis.acceptedCount > 0) return ["search", "chooseRelease"];
	const causeFixes = diagnosis.groups.flatMap(({ cause }) => FIXES_BY_CAUSE[cause] ?? []);
	return ["chooseRelease", ...new Set(causeFixes), "diagnoseAgain"];
}
