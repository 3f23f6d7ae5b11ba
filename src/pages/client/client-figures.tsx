import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SERVICES } from "~/api/registry";
import { type Figure, FigureTiles } from "~/components/download/figure-tiles";
import { SpeedCard } from "~/components/queue/speed-card";
import { useIsWide } from "~/hooks/use-is-wide";
import { splitBytes, splitSpeed } from "~/i18n/format";
import { sumRemainingBytes } from "~/models/client-view";
import type { Instance } from "~/models/instance";
import { useSheet } from "~/primitives/sheet/sheet-state";
import type { Queue } from "~/queries/use-queue";
import { SpeedLimitSheet } from "./speed-limit-sheet";

export function ClientFigures({ instance, queue }: { instance: Instance; queue: Queue }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const isWide = useIsWide();
	const transfer = queue.clients[0]?.transfer;
	const { freeBytes = null, speedLimitBps = null } = transfer ?? {};
	const remainingBytes = sumRemainingBytes(queue.rows);

	const upload: Figure = {
		label: t("clients.client.upload"),
		value: transfer && splitSpeed(transfer.uploadSpeedBps ?? 0),
	};
	const remaining: Figure = {
		label: t("clients.client.remaining"),
		value: transfer && splitBytes(remainingBytes),
	};
	const freeSpace: Figure = {
		label: t("clients.client.freeSpace"),
		value: transfer && (freeBytes === null ? null : splitBytes(freeBytes)),
		color: freeBytes !== null && freeBytes < remainingBytes ? "error" : "primary",
	};
	const limit: Figure = {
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
			<FigureTiles
				figures={[isTorrentClient ? upload : remaining, freeSpace, limit]}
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
