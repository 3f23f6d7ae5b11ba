import type { Title } from "~/models/library/title";
import type { QueueRow } from "~/models/queue/queue-row";
import type { CleanupPlan, CleanupTarget } from "~/models/storage/cleanup-plan";
import { getFileItemKey } from "~/queries/library/file-writes";
import { getTitleItemKey } from "~/queries/library/title-keys";
import { getRowItemKey } from "~/queries/queue/queue-steps";
import type { StepFailure, WriteReport } from "~/queries/write-report";

/** `not_started`: an earlier failure stopped the write. `unchanged`: the plan had no step for the item. */
export type OutcomeStatus = "done" | "failed" | "unconfirmed" | "not_started" | "unchanged";

type Outcome = { status: OutcomeStatus; failure: StepFailure | null };

export type TitleOutcome = Outcome & {
	target: CleanupTarget;
	isUnmonitored: boolean;
	deletedFileCount: number;
	/** The manager's own reports of files that it could not delete. */
	warnings: string[];
};

type TorrentOutcome = Outcome & { row: QueueRow };

export type CleanupOutcomes = {
	titles: TitleOutcome[];
	absentTitles: Title[];
	torrents: TorrentOutcome[];
};

/** `stopsAtFailure` tells whether every failure after the report's first is a step that was not sent. */
function getOutcome(report: WriteReport, itemKeys: string[], stopsAtFailure: boolean): Outcome {
	const results = itemKeys.flatMap((itemKey) => report.items.get(itemKey) ?? []);
	const failure = results.find((result) => result.outcome !== "confirmed");
	if (!failure) return { status: results.length > 0 ? "done" : "unchanged", failure: null };
	if (stopsAtFailure && failure !== report.failures[0])
		return { status: "not_started", failure: null };
	return { status: failure.outcome === "unknown" ? "unconfirmed" : "failed", failure };
}

function getTitleOutcome(
	report: WriteReport,
	plan: CleanupPlan,
	target: CleanupTarget,
): TitleOutcome {
	const { title, files } = target;
	const titleKey = getTitleItemKey(title);
	const fileKeys = files.map(({ id }) => getFileItemKey(title.instanceId, id));
	const titleResult = report.items.get(titleKey);
	const isTitleConfirmed = titleResult?.outcome === "confirmed";
	return {
		...getOutcome(report, [titleKey, ...fileKeys], true),
		target,
		isUnmonitored: plan.action === "delete_files" && isTitleConfirmed,
		deletedFileCount: fileKeys.filter((key) => report.items.get(key)?.outcome === "confirmed")
			.length,
		warnings: isTitleConfirmed && Array.isArray(titleResult.value) ? titleResult.value : [],
	};
}

function listTorrentOutcomes(
	report: WriteReport,
	rows: QueueRow[],
	stopsAtFailure: boolean,
): TorrentOutcome[] {
	return rows.map((row) => ({
		...getOutcome(report, [getRowItemKey(row.key)], stopsAtFailure),
		row,
	}));
}

/** The outcome of each item of a `cleanUpWrite`. */
export function listCleanupOutcomes(plan: CleanupPlan, report: WriteReport): CleanupOutcomes {
	const { state, removal } = plan;
	const rows = [...(removal?.removals ?? []), ...(removal?.skipped ?? [])].map(
		({ target }) => target.row,
	);
	return {
		titles: state.targets.map((target) => getTitleOutcome(report, plan, target)),
		absentTitles: state.absentTitles,
		torrents: listTorrentOutcomes(report, rows, true),
	};
}

/** The outcome of each row of a `removeRowsWrite`, whose clients run independently. */
export function listRemovalOutcomes(rows: QueueRow[], report: WriteReport): CleanupOutcomes {
	return { titles: [], absentTitles: [], torrents: listTorrentOutcomes(report, rows, false) };
}
