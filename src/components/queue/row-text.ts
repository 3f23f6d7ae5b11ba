import { t } from "~/i18n";
import {
	formatBytes,
	formatDuration,
	formatEpisodeCode,
	formatSpeed,
	joinFacts,
} from "~/i18n/format";
import type { CoveredPart } from "~/models/queue-item";
import { getEtaSeconds, type QueueRow } from "~/models/queue-row";
import type { ContentColor } from "~/theme/tokens";

const MAX_LISTED_EPISODE_COUNT = 2;

/** Names what a download covers: "S02E07", "Season 1", an album or a count. Null for a film or a book. */
export function describeParts(parts: CoveredPart[]): string | null {
	const [firstPart] = parts;
	if (!firstPart) return null;
	const { seasonNumber } = firstPart;
	if (seasonNumber === null)
		return parts.length === 1 ? firstPart.title : t("queue.albumCount", { count: parts.length });
	if (parts.length <= MAX_LISTED_EPISODE_COUNT)
		return parts
			.map((part) => formatEpisodeCode(part.seasonNumber ?? 0, part.episodeNumber ?? 0))
			.sort()
			.join(", ");
	const seasonCount = new Set(parts.map((part) => part.seasonNumber)).size;
	if (seasonCount > 1) return t("queue.seasonCount", { count: seasonCount });
	return seasonNumber === 0 ? t("queue.specials") : t("queue.season", { seasonNumber });
}

/** "10 episodes" for a pack, otherwise null. */
export function describePackSize(parts: CoveredPart[]): string | null {
	const isPack = parts.length > MAX_LISTED_EPISODE_COUNT && parts[0]?.seasonNumber !== null;
	return isPack ? t("queue.episodeCount", { count: parts.length }) : null;
}

export function getRowTitle({ name, item }: QueueRow): string {
	return joinFacts(name, item?.title && describeParts(item.parts));
}

export type RowStatus = {
	label: string;
	color: ContentColor;
	/** The ETA, or the size once the transfer has ended. */
	figure: string;
};

function describeCompletedRow({ item, download }: QueueRow): Omit<RowStatus, "figure"> {
	if (item) return { label: t("queue.state.importing"), color: "success" };
	if (!download?.activity) return { label: t("queue.state.completed"), color: "success" };
	const { activity, uploadSpeedBps } = download;
	const uploadSpeed = uploadSpeedBps > 0 && `↑ ${formatSpeed(uploadSpeedBps)}`;
	return { label: joinFacts(t(`queue.state.${activity}`), uploadSpeed), color: "success" };
}

function describeState(row: QueueRow): Omit<RowStatus, "figure"> {
	const { problem, state, download, item } = row;
	if (problem) {
		const color = problem.type === "failed" ? "error" : "warning";
		return { label: t(`queue.problem.${problem.type}.title`), color };
	}
	if (state === "completed") return describeCompletedRow(row);
	if (item?.stage === "delayed") return { label: t("queue.state.delayed"), color: "secondary" };
	if (download?.activity)
		return { label: t(`queue.state.${download.activity}`), color: "progress" };
	if (state !== "downloading") return { label: t(`queue.state.${state}`), color: "secondary" };
	return {
		label: joinFacts(t("queue.state.downloading"), row.speedBps > 0 && formatSpeed(row.speedBps)),
		color: "progress",
	};
}

export function getRowStatus(row: QueueRow): RowStatus {
	const hasEnded = row.progress >= 100 || row.state === "failed";
	return {
		...describeState(row),
		figure: hasEnded ? formatBytes(row.sizeBytes) : formatDuration(getEtaSeconds(row)),
	};
}
