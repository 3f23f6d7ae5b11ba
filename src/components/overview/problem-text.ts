import { t } from "~/i18n";
import { describeFailure } from "~/i18n/describe-failure";
import { formatBytes } from "~/i18n/format";
import type { StackProblem } from "~/models/stack-problem";
import { getRowStatus, getRowTitle } from "../queue/row-text";

export function describeProblem(problem: StackProblem): { title: string; message: string } {
	switch (problem.type) {
		case "instance_failed": {
			const { title, message } = describeFailure(problem.failure, problem.instance.name);
			return { title: `${problem.instance.name}: ${title}`, message };
		}
		case "download":
			return { title: getRowStatus(problem.row).label, message: getRowTitle(problem.row) };
		case "low_disk": {
			const { label, freeBytes } = problem.disk;
			return {
				title: t("dashboard.problems.lowDisk.title"),
				message: t("dashboard.problems.lowDisk.message", { label, size: formatBytes(freeBytes) }),
			};
		}
		case "health": {
			const { severity, message } = problem.issue;
			return {
				title: t(`dashboard.problems.health.${severity === "error" ? "error" : "warning"}`, {
					name: problem.instance.name,
				}),
				message,
			};
		}
		case "pending_requests":
			return {
				title: t("dashboard.problems.requests.title", { count: problem.pendingCount }),
				message: t("dashboard.problems.requests.message", { name: problem.instance.name }),
			};
	}
}
