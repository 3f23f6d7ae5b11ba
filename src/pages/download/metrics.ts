import type { Metric } from "~/components/queue/metric-tiles";
import { formatRatio, formatSeedTime } from "~/components/queue/seeding-text";
import { t } from "~/i18n";
import { formatDuration, formatPercent, splitSpeed } from "~/i18n/format";
import { type Download, isHistoryEntry } from "~/models/queue/download";
import type { DownloadDetail } from "~/models/queue/download-detail";
import { getEtaSeconds } from "~/models/queue/queue-row";

/** The metrics that matter at the download's stage. `detail` is undefined while it loads. */
export function listMetrics(
	download: Download,
	detail: DownloadDetail | null | undefined,
): Metric[] {
	const { state, activity, torrent } = download;
	if (state === "failed" || activity === "post_processing" || isHistoryEntry(download)) return [];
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
	if (state !== "completed") return [speed, eta, upload];
	return [
		upload,
		{ label: t("clients.detail.ratio"), value: torrent && formatRatio(torrent.ratio) },
		{
			label: t("clients.detail.seedTime"),
			value: torrent && formatSeedTime(torrent.seedTimeSeconds),
		},
	];
}
