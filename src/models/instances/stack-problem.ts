import type { Failure } from "~/models/failure";
import type { QueueProblem } from "~/models/queue/queue-item";
import type { QueueRow } from "~/models/queue/queue-row";
import { isRowInView } from "~/models/queue/queue-view";
import { type FailingTracker, listFailingTrackers } from "~/models/queue/seeding-view";
import type { Disk, HealthIssue } from "./health";
import { removeRepeatedIndexerWarnings } from "./indexer-warnings";
import type { Instance } from "./instance";

const LOW_SPACE_FRACTION = 0.05;
/** A disk with this much free space is never nearly full, whatever its free percentage. */
const AMPLE_SPACE_BYTES = 200e9;
const LOW_SPACE_BYTES_OF_UNKNOWN_TOTAL = 10e9;
/** A dismissed disk is shown again when its free space crosses a multiple of this. */
const DISK_STEP_BYTES = 10e9;

export type StackProblem = { key: string } & (
	| { type: "instance_failed"; instance: Instance; failure: Failure }
	| { type: "download"; row: QueueRow; cause: QueueProblem }
	| { type: "tracker"; tracker: FailingTracker }
	| { type: "low_disk"; instance: Instance; disk: Disk }
	| { type: "health"; instance: Instance; issue: HealthIssue }
	| { type: "pending_requests"; instance: Instance; pendingCount: number }
	| { type: "open_issues"; instance: Instance; openCount: number }
);

export type InstanceCondition = {
	instance: Instance;
	failure: Failure | null;
	healthIssues: HealthIssue[];
	disks: Disk[];
	pendingRequestCount: number;
	/** The problems that Seerr's users have reported. */
	openIssueCount: number;
};

export function isLowOnSpace({ freeBytes, totalBytes }: Disk): boolean {
	if (totalBytes === null) return freeBytes < LOW_SPACE_BYTES_OF_UNKNOWN_TOTAL;
	return freeBytes < Math.min(totalBytes * LOW_SPACE_FRACTION, AMPLE_SPACE_BYTES);
}

/** A notice, such as an available update, is no warning. */
export function filterWarnings(issues: HealthIssue[]): HealthIssue[] {
	return issues.filter(({ severity }) => severity !== "notice");
}

export function listQueueProblems(rows: QueueRow[]): StackProblem[] {
	return [
		...rows
			.filter((row) => isRowInView(row, "active") || isRowInView(row, "seeding"))
			.flatMap((row) =>
				row.problem ? { type: "download" as const, key: row.key, row, cause: row.problem } : [],
			),
		...listFailingTrackers(rows).map((tracker) => ({
			type: "tracker" as const,
			key: `tracker/${tracker.host}`,
			tracker,
		})),
	];
}

/** Most urgent first. A failed instance is one problem: its cached warnings may no longer hold. */
export function listStackProblems(
	conditions: InstanceCondition[],
	rows: QueueRow[],
): StackProblem[] {
	const reachable = conditions.filter(({ failure }) => !failure);
	const reachableIds = new Set(reachable.map(({ instance }) => instance.id));
	const liveRows = rows.filter(({ sourceId }) => reachableIds.has(sourceId));
	const warnings = reachable.flatMap(({ instance, healthIssues }) =>
		filterWarnings(healthIssues).map((issue) => ({ instance, issue })),
	);
	const problems: StackProblem[] = [
		...conditions.flatMap(({ instance, failure }) =>
			failure ? { type: "instance_failed" as const, key: instance.id, instance, failure } : [],
		),
		...listQueueProblems(liveRows),
		// Several services usually report the same disk, which then has one key.
		...reachable.flatMap(({ instance, disks }) =>
			disks.filter(isLowOnSpace).map((disk) => ({
				type: "low_disk" as const,
				key: `${disk.label}/${disk.totalBytes ?? instance.id}`,
				instance,
				disk,
			})),
		),
		...removeRepeatedIndexerWarnings(warnings).map(({ instance, issue }) => ({
			type: "health" as const,
			key: `${instance.id}/${issue.source}/${issue.message}`,
			instance,
			issue,
		})),
		...reachable
			.filter(({ openIssueCount }) => openIssueCount > 0)
			.map(({ instance, openIssueCount }) => ({
				type: "open_issues" as const,
				key: `${instance.id}/issues`,
				instance,
				openCount: openIssueCount,
			})),
		...reachable
			.filter(({ pendingRequestCount }) => pendingRequestCount > 0)
			.map(({ instance, pendingRequestCount }) => ({
				type: "pending_requests" as const,
				key: `${instance.id}/requests`,
				instance,
				pendingCount: pendingRequestCount,
			})),
	];
	return [...new Map(problems.map((problem) => [problem.key, problem])).values()];
}

/** The value whose change shows a dismissed problem again. */
function getProblemState(problem: StackProblem): string | number {
	switch (problem.type) {
		case "instance_failed":
			return problem.failure.kind;
		case "download":
			return problem.cause.type;
		case "tracker":
			return problem.tracker.host;
		case "low_disk":
			return Math.floor(problem.disk.freeBytes / DISK_STEP_BYTES);
		case "health":
			return problem.issue.severity;
		case "pending_requests":
			return problem.pendingCount;
		case "open_issues":
			return problem.openCount;
	}
}

/** Equal for two problems exactly when dismissing one should hide the other. */
export function getProblemSignature(problem: StackProblem): string {
	return `${problem.key}/${getProblemState(problem)}`;
}
