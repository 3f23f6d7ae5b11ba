import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SERVICES } from "~/api/registry";
import { type Metric, MetricTiles } from "~/components/queue/metric-tiles";
import { SpeedCard } from "~/components/queue/speed-card";
import { splitBytes, splitSpeed } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import { sumRemainingBytes } from "~/models/queue/client-view";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { useIsWide } from "~/primitives/use-is-wide";
import type { Queue } from "~/queries/queue/use-queue";
import { SpeedLimitSheet } from "./speed-limit-sheet";

export function ClientMetrics({ instance, queue }: { instance: Instance; queue: Queue }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const isWide = useIsWide();
	const transfer = queue.clients[0]?.transfer;
	const { freeBytes = null, speedLimitBps = null } = transfer ?? {};
	const remainingBytes = sumRemainingBytes(queue.rows);

	const upload: Metric = {
		label: t("clients.client.upload"),
		value: transfer && splitSpeed(transfer.uploadSpeedBps ?? 0),
	};
	const remaining: Metric = {
		label: t("clients.client.remaining"),
		value: transfer && splitBytes(remainingBytes),
	};
	const freeSpace: Metric = {
		label: t("clients.client.freeSpace"),
		value: transfer && (freeBytes === null ? null : splitBytes(freeBytes)),
		color: freeBytes !== null && freeBytes < remainingBytes ? "error" : "primary",
	};
	const limit: Metric = {
		label: t(
			transfer?.isAlternativeSpeedOn ? "clients.limit.alternativeTitle" : "clients.limit.title",
		),
		value:
			transfer && (speedLimitBps === null ? t("clients.limit.none") : splitSpeed(speedLimitBps)),
		color: speedLimitBps === null ? "primary" : "warning",
		onPress: transfer && (() => openSheet(<SpeedLimitSheet instance={instance} />)),
	};

	const isTorrentClient = SERVICES[instance.type].protocol === "torrent";
	return (
		<View style={styles.layout(isWide)}>
			<SpeedCard queue={queue} style={isWide && styles.column} />
			<MetricTiles
				metrics={[isTorrentClient ? upload : remaining, freeSpace, limit]}
				style={isWide && styles.column}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	layout: (isWide: boolean) => ({
		flexDirection: isWide ? "row" : "column",
		flexWrap: isWide ? "wrap" : "nowrap",
		gap: 8,
	}),
	column: { flexGrow: 1, flexBasis: 340 },
});
