import type { Metric } from "~/components/queue/metric-tiles";
import { t } from "~/i18n";
import { formatDuration, formatPercent, splitBytes, splitSpeed } from "~/i18n/format";
import { createNumberFormatter } from "~/i18n/format-number";
import { type Download, isHistoryEntry } from "~/models/queue/download";
import type { DownloadDetail } from "~/models/queue/download-detail";
import { getEtaSeconds } from "~/models/queue/queue-row";

export const formatRatio = createNumberFormatter({
	minimumFractionDigits: 2,
	maximumFractionDigits: 2,
});

/** The figures that matter at the download's stage. `detail` is undefined while it loads. */
export function listMetrics(
	download: Download,
	detail: DownloadDetail | null | undefined,
): Metric[] {
	if (download.state === "failed" || isHistoryEntry(download)) return [];
	const speed = { label: t("clients.detail.speed"), value: splitSpeed(download.speedBps) };
	const eta = { label: t("clients.detail.eta"), value: formatDuration(getEtaSeconds(download)) };
	if (download.protocol === "usenet") {
		const articleHealth = {
			label: t("clients.detail.articleHealth"),
			value: detail && (detail.articleHealth === null ? null : formatPercent(detail.articleHealth)),
		};
		return [speed, eta, articleHealth];
	}
	const upload = { label: t("clients.detail.upload"), value: splitSpeed(download.uploadSpeedBps) };
	if (download.state !== "completed") return [speed, eta, upload];
	const swarm = detail === null ? null : detail?.swarm;
	return [
		upload,
		{ label: t("clients.detail.uploaded"), value: swarm && splitBytes(swarm.uploadedBytes) },
		{ label: t("clients.detail.ratio"), value: swarm && formatRatio(swarm.ratio) },
	];
}
