import { useTranslation } from "react-i18next";
import { MetricTiles } from "~/components/queue/metric-tiles";
import { splitBytes, splitSpeed } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import { sumRemainingBytes } from "~/models/queue/client-view";
import { summarizeRows } from "~/models/queue/queue-row";
import { useSheet } from "~/primitives/sheet/sheet-state";
import type { Queue } from "~/queries/queue/use-queue";
import { SpeedLimitSheet } from "./speed-limit-sheet";

export function ClientMetrics({ instance, queue }: { instance: Instance; queue: Queue }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const transfer = queue.clients[0]?.transfer;
	const { freeBytes = null, speedLimitBps = null } = transfer ?? {};
	const lacksSpace = freeBytes !== null && freeBytes < sumRemainingBytes(queue.rows);
	return (
		<MetricTiles
			metrics={[
				{
					label: t(
						queue.staleIds.has(instance.id) ? "clients.client.cachedSpeed" : "clients.detail.speed",
					),
					value: transfer && splitSpeed(summarizeRows(queue.rows).speedBps),
				},
				{
					label: t(lacksSpace ? "clients.client.lowSpace" : "clients.client.freeSpace"),
					value: transfer && (freeBytes === null ? null : splitBytes(freeBytes)),
					color: lacksSpace ? "error" : "primary",
				},
				{
					label: t(
						transfer?.isAlternativeSpeedOn
							? "clients.limit.alternativeTitle"
							: "clients.limit.title",
					),
					value:
						transfer &&
						(speedLimitBps === null ? t("clients.limit.none") : splitSpeed(speedLimitBps)),
					color: speedLimitBps === null ? "primary" : "warning",
					onPress: transfer && (() => openSheet(<SpeedLimitSheet instance={instance} />)),
				},
			]}
		/>
	);
}
