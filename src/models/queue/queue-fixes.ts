import type { QueueProblem } from "./queue-item";
import type { QueueRow } from "./queue-row";

export type ProblemFix =
	| "manual_import"
	| "retry_import"
	| "retry_download"
	| "recheck"
	| "reannounce"
	| "enter_password"
	| "resume"
	| "grab"
	| "blocklist_and_search"
	| "remove";

const IMPORT_FIXES: ProblemFix[] = ["manual_import", "retry_import"];
const REPLACEMENT_FIXES: ProblemFix[] = ["blocklist_and_search", "remove"];
const GENERAL_FIXES: ProblemFix[] = [
	"grab",
	...IMPORT_FIXES,
	"retry_download",
	...REPLACEMENT_FIXES,
];

/** The most likely fix is first. */
const FIXES_BY_PROBLEM: Record<QueueProblem["type"], ProblemFix[]> = {
	import_blocked: GENERAL_FIXES,
	stalled: GENERAL_FIXES,
	client_unavailable: GENERAL_FIXES,
	warning: GENERAL_FIXES,
	failed: ["blocklist_and_search", "retry_download", "remove"],
	missing_files: ["recheck", ...REPLACEMENT_FIXES],
	encrypted: ["enter_password", "resume", ...REPLACEMENT_FIXES],
	unwanted_extension: [...REPLACEMENT_FIXES, "resume"],
	duplicate: ["remove", "resume", "retry_download"],
	unregistered: [...REPLACEMENT_FIXES, "reannounce"],
	no_metadata: ["reannounce", ...REPLACEMENT_FIXES],
};

function isFixPossible(fix: ProblemFix, { item, download, problem }: QueueRow): boolean {
	const isTransferred = item?.stage === "importing" && problem?.type !== "failed";
	switch (fix) {
		case "grab":
			return item?.stage === "delayed";
		case "manual_import":
			return isTransferred && item.canImportManually && item.downloadId !== null;
		case "retry_import":
			return isTransferred && item.canRetryImport;
		case "retry_download":
			return !isTransferred && !!download && !["completed", "paused"].includes(download.state);
		case "resume":
			return download?.state === "paused";
		case "blocklist_and_search":
			return item?.canBlocklist === true && item.stage !== "delayed" && item.title !== null;
		case "recheck":
		case "reannounce":
		case "enter_password":
			return download !== null;
		case "remove":
			return true;
	}
}

/** The fixes that the row's client and manager support for its problem, the most likely one first. */
export function listFixes(row: QueueRow): ProblemFix[] {
	if (!row.problem) return [];
	return FIXES_BY_PROBLEM[row.problem.type].filter((fix) => isFixPossible(fix, row));
}
