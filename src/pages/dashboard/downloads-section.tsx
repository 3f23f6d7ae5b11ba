import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { openDownload } from "~/components/queue/row-links";
import { getRowStatus, getRowTitle } from "~/components/queue/row-text";
import { formatPercent, joinLabels } from "~/i18n/format";
import type { QueueRow } from "~/models/queue/queue-row";
import { Pressable } from "~/primitives/pressable";
import { ProgressBar } from "~/primitives/progress-bar";
import { RowGroup } from "~/primitives/row-group";
import { Section } from "~/primitives/section";
import { Text } from "~/primitives/text";
import { useQueue } from "~/queries/queue/use-queue";

const MAX_ROW_COUNT = 5;

function DownloadRow({ row }: { row: QueueRow }) {
	const { label, color, metric } = getRowStatus(row);
	return (
		<Pressable onPress={() => row.download && openDownload(row.download)} style={styles.row}>
			<View style={styles.heading}>
				<Text variant="rowTitle" numberOfLines={1} style={styles.title}>
					{getRowTitle(row)}
				</Text>
				<Text variant="label" isTabular>
					{formatPercent(row.progress)}
				</Text>
			</View>
			<ProgressBar percent={row.progress} color={color} />
			<Text variant="caption" color={color} isTabular>
				{joinLabels(label, metric)}
			</Text>
		</Pressable>
	);
}

/** The running downloads that are furthest along, for a stack without a manager and so without artwork. */
export function DownloadsSection() {
	const { t } = useTranslation();
	const { rows, staleIds } = useQueue();
	const runningRows = rows
		.filter(({ state, sourceId }) => state === "downloading" && !staleIds.has(sourceId))
		.sort((first, second) => second.progress - first.progress);
	if (runningRows.length === 0) return null;
	return (
		<Section
			title={t("dashboard.downloadingNow")}
			detail={t("common.seeAll")}
			onPressDetail={() => router.navigate("/queue")}
		>
			<RowGroup>
				{runningRows.slice(0, MAX_ROW_COUNT).map((row) => (
					<DownloadRow key={row.key} row={row} />
				))}
			</RowGroup>
		</Section>
	);
}

const styles = StyleSheet.create({
	row: { gap: 6, paddingVertical: 12 },
	heading: { flexDirection: "row", alignItems: "baseline", gap: 12 },
	title: { flex: 1 },
});
