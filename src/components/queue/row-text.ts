import { t } from "~/i18n";
import { describeParts } from "~/i18n/describe-parts";
import { formatBytes, formatDuration, formatPercent, formatSpeed, joinLabels } from "~/i18n/format";
import type { QueueProblem } from "~/models/queue/queue-item";
import { getEtaSeconds, type PauseAction, type QueueRow } from "~/models/queue/queue-row";
import type { ContentColor } from "~/theme/tokens";
import type { RowNames } from "./use-row-names";

export function getRowTitle({ name, item }: QueueRow): string {
	return joinLabels(name, item?.title && describeParts(item.parts));
}

export function getPauseLabel({ state }: QueueRow, action: PauseAction): string {
	return t(`queue.${state === "completed" ? "seeding" : "action"}.${action}`);
}

type RowStatus = {
	label: string;
	color: ContentColor;
	/** The ETA, or the size once the transfer has ended. */
	metric: string;
};

function describeCompletedRow({ item, download }: QueueRow): Omit<RowStatus, "metric"> {
	if (item) return { label: t("queue.state.importing"), color: "success" };
	if (!download?.activity) return { label: t("queue.state.completed"), color: "success" };
	const { activity, uploadSpeedBps } = download;
	const uploadSpeed =
		uploadSpeedBps > 0 && t("seeding.uploadSpeed", { speed: formatSpeed(uploadSpeedBps) });
	return { label: joinLabels(t(`queue.state.${activity}`), uploadSpeed), color: "success" };
}

export function getProblemTone({ state, problem }: QueueRow): "error" | "warning" {
	const isFatal =
		state === "failed" || problem?.type === "failed" || problem?.type === "unregistered";
	return isFatal ? "error" : "warning";
}

/** The services' own explanations, after the text of the client's problem code where `problem.type` lacks it. */
export function listProblemMessages({ problem, download }: QueueRow): string[] {
	const code = download?.problemCode;
	const clientMessages = download?.errorMessage ? [download.errorMessage] : [];
	const codeMessages = code && code !== problem?.type ? [t(`queue.problemCode.${code}`)] : [];
	return [...codeMessages, ...(problem?.messages ?? clientMessages)];
}

function describeState(row: QueueRow): Omit<RowStatus, "metric"> {
	const { problem, state, download, item } = row;
	if (problem) {
		return { label: t(`queue.problem.${problem.type}.title`), color: getProblemTone(row) };
	}
	if (download?.postProcessing) {
		const { stage, progress } = download.postProcessing;
		const percent = progress !== null && formatPercent(progress);
		return { label: joinLabels(t(`queue.postProcessing.${stage}`), percent), color: "progress" };
	}
	if (state === "completed") return describeCompletedRow(row);
	if (item?.stage === "delayed") return { label: t("queue.state.delayed"), color: "secondary" };
	if (download?.activity)
		return { label: t(`queue.state.${download.activity}`), color: "progress" };
	if (state !== "downloading") return { label: t(`queue.state.${state}`), color: "secondary" };
	return {
		label: joinLabels(t("queue.state.downloading"), row.speedBps > 0 && formatSpeed(row.speedBps)),
		color: "progress",
	};
}

export function getRowStatus(row: QueueRow): RowStatus {
	const hasEnded = row.progress >= 100 || row.state === "failed";
	return {
		...describeState(row),
		metric: hasEnded ? formatBytes(row.sizeBytes) : formatDuration(getEtaSeconds(row)),
	};
}

/** One sentence that names the service that reports `problem`. */
export function describeProblemCause(
	{ download, item }: QueueRow,
	problem: QueueProblem,
	names: RowNames,
): string {
	const source = download && problem !== item?.problem ? names.client : names.manager;
	const tracker = download?.torrent?.trackerHost ?? t("seeding.unnamedTracker");
	return t(`queue.problem.${problem.type}.cause`, { ...names, source, tracker });
}
