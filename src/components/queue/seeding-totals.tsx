import { useTranslation } from "react-i18next";
import { splitBytes, splitSpeed } from "~/i18n/format";
import type { QueueRow } from "~/models/queue/queue-row";
import { sumSeeding } from "~/models/queue/seeding-view";
import { MetricTiles } from "./metric-tiles";
import { formatRatio } from "./seeding-text";

/** `rows` is undefined while the queue loads. */
export function SeedingTotals({ rows }: { rows: QueueRow[] | undefined }) {
	const { t } = useTranslation();
	const totals = rows && sumSeeding(rows);
	return (
		<MetricTiles
			metrics={[
				{ label: t("seeding.totals.upload"), value: totals && splitSpeed(totals.uploadSpeedBps) },
				{ label: t("seeding.totals.ratio"), value: totals && formatRatio(totals.ratio) },
				{ label: t("seeding.totals.size"), value: totals && splitBytes(totals.sizeBytes) },
			]}
		/>
	);
}
