import { listProblemMessages } from "~/components/queue/row-text";
import { describeFailingTracker } from "~/components/queue/seeding-text";
import { t } from "~/i18n";
import { describeFailure } from "~/i18n/describe-failure";
import { describeDisk, describeHealthIssue } from "~/i18n/describe-health";
import { describeParts } from "~/i18n/describe-parts";
import { formatBytes } from "~/i18n/format";
import { type Failure, getStatusForFailure, isUnreachable } from "~/models/failure";
import type { HealthIssue } from "~/models/instances/health";
import type { StackProblem } from "~/models/instances/stack-problem";

function getFailureTitleKey(failure: Failure) {
	if (getStatusForFailure(failure) === "auth_failed") return "rejected";
	return isUnreachable(failure) ? "unreachable" : "unusable";
}

/** The common Servarr checks have their own title. */
function getHealthTitleKey({ source, severity }: HealthIssue) {
	switch (source) {
		case "IndexerStatusCheck":
		case "IndexerLongTermStatusCheck":
			return "indexer";
		case "DownloadClientCheck":
		case "DownloadClientStatusCheck":
			return "downloadClient";
		case "RootFolderCheck":
			return "rootFolder";
		default:
			return severity === "error" ? "error" : "warning";
	}
}

/** `title` is a sentence that names what is affected. For a download, `message` is the service's own text. */
export function describeProblem(problem: StackProblem): { title: string; message?: string } {
	switch (problem.type) {
		case "instance_failed": {
			const { name } = problem.instance;
			return {
				title: t(`dashboard.problems.instance.${getFailureTitleKey(problem.failure)}`, { name }),
				message: describeFailure(problem.failure, name).message,
			};
		}
		case "download": {
			const { name, item } = problem.row;
			const parts = item?.title && describeParts(item.parts);
			return {
				title: t(`dashboard.problems.download.${problem.cause.type}`, {
					title: parts ? `${name} (${parts})` : name,
				}),
				message: listProblemMessages(problem.row)[0],
			};
		}
		case "tracker":
			return describeFailingTracker(problem.tracker);
		case "low_disk": {
			const label = describeDisk(problem.disk);
			const { freeBytes } = problem.disk;
			return {
				title: t("dashboard.problems.lowDisk.title"),
				message: t("dashboard.problems.lowDisk.message", { label, size: formatBytes(freeBytes) }),
			};
		}
		case "health":
			return {
				title: t(`dashboard.problems.health.${getHealthTitleKey(problem.issue)}`, {
					name: problem.instance.name,
				}),
				message: describeHealthIssue(problem.issue),
			};
		case "open_issues":
			return {
				title: t("issues.problem.title", { count: problem.openCount }),
				message: t("issues.problem.message", { name: problem.instance.name }),
			};
		case "pending_requests":
			return {
				title: t("dashboard.problems.requests.title", { count: problem.pendingCount }),
				message: t("dashboard.problems.requests.message", { name: problem.instance.name }),
			};
	}
}
