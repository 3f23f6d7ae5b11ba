import { useTranslation } from "react-i18next";
import { splitBytes, splitSpeed } from "~/i18n/format";
import type { QueueRow } from "~/models/queue/queue-row";
import { sumSeeding } from "~/models/queue/seeding-view";
import { MetricTiles } from "./metric-tiles";
import { formatRatio } from "./seeding-text";

type SeedingTotalsProps = {
	/** Undefined while the queue loads. */
	rows: QueueRow[] | undefined;
	staleIds: ReadonlySet<string>;
};

export function SeedingTotals({ rows, staleIds }: SeedingTotalsProps) {
	const { t } = useTranslation();
	const totals = rows && sumSeeding(rows, staleIds);
	const isCached = staleIds.size > 0 && rows?.every(({ sourceId }) => staleIds.has(sourceId));
	return (
		<MetricTiles
			metrics={[
				{
					label: t("seeding.totals.upload"),
					value: isCached ? null : totals && splitSpeed(totals.uploadSpeedBps),
				},
				{ label: t("seeding.totals.ratio"), value: totals && formatRatio(totals.ratio) },
				{ label: t("seeding.totals.size"), value: totals && splitBytes(totals.sizeBytes) },
			]}
		/>
	);
}
