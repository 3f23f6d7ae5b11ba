import type { QueueRow } from "./queue-row";

export type ProblemFix =
	"manual_import" | "retry_import" | "retry_download" | "grab" | "blocklist_and_search" | "remove";

/** The fixes that the row's client and manager support for its problem, the most likely one first. */
export function listFixes({ problem, item, download }: QueueRow): ProblemFix[] {
	if (!problem) return [];
	const isTransferred = item?.stage === "importing" && problem.type !== "failed";
	const canReplace = item?.canBlocklist === true && item.stage !== "delayed";
	const prefersReplacement = canReplace && problem.type === "failed";
	const fixes: (ProblemFix | false)[] = [
		item?.stage === "delayed" && "grab",
		isTransferred && item.canImportManually && item.downloadId !== null && "manual_import",
		isTransferred && "retry_import",
		prefersReplacement && "blocklist_and_search",
		download !== null && download.state !== "completed" && !isTransferred && "retry_download",
		canReplace && !prefersReplacement && "blocklist_and_search",
		"remove",
	];
	return fixes.filter((fix) => fix !== false);
}
