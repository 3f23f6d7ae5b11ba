import dayjs from "dayjs";
import { getRowStatus } from "~/components/queue/row-text";
import { t } from "~/i18n";
import { formatBytes, formatPercent, joinLabels } from "~/i18n/format";
import { formatDate, formatTime } from "~/i18n/format-date";
import type { MediaFile, TitlePart } from "~/models/library/title";
import type { QueueRow } from "~/models/queue/queue-row";

export type PartState = "downloaded" | "downloading" | "upcoming" | "missing" | "absent";

export type PartStatus = { state: PartState; text: string };

function describeFile({ quality, sizeBytes }: MediaFile): PartStatus {
	const text = joinLabels(quality, sizeBytes > 0 && formatBytes(sizeBytes));
	return { state: "downloaded", text: text || t("title.status.downloaded") };
}

function describeDownload(row: QueueRow): PartStatus {
	// Without a speed the label is only the state. The title's download rows show the speed.
	const { label } = getRowStatus({ ...row, speedBps: 0 });
	if (row.problem) return { state: "missing", text: label };
	return { state: "downloading", text: joinLabels(label, formatPercent(row.progress)) };
}

export function describeAirTime(airTime: number, now: number): string {
	const time = formatTime(airTime);
	if (dayjs(now).isSame(airTime, "day")) return t("title.status.airsToday", { time });
	if (dayjs(now).add(1, "day").isSame(airTime, "day"))
		return t("title.status.airsTomorrow", { time });
	return t("title.status.airsOn", { date: formatDate(airTime) });
}

type PartContext = {
	/** The queue row that covers the part. */
	download: QueueRow | undefined;
	/** Milliseconds since the epoch. */
	now: number;
	isTitleMonitored: boolean;
};

export function describePart(
	{ file, airsAt, monitored }: TitlePart,
	{ download, now, isTitleMonitored }: PartContext,
): PartStatus {
	if (download) return describeDownload(download);
	if (file) return describeFile(file);
	if (monitored === null) return { state: "absent", text: t("title.status.noFile") };
	const airTime = Date.parse(airsAt ?? "");
	if (Number.isNaN(airTime)) return { state: "upcoming", text: t("title.status.noAirDate") };
	if (airTime > now) return { state: "upcoming", text: describeAirTime(airTime, now) };
	const aired = t("title.status.airedOn", { date: formatDate(airTime) });
	if (!monitored || !isTitleMonitored) return { state: "absent", text: aired };
	return { state: "missing", text: joinLabels(t("title.status.missingFile"), aired) };
}
