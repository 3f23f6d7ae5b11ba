import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { QueueListRow } from "~/components/queue/queue-row";
import type { QueueRow } from "~/models/queue/queue-row";
import { Section } from "~/primitives/section";
import { SCREEN_MARGIN } from "~/theme/tokens";

const MAX_ROW_COUNT = 3;

type TitleDownloadsProps = { rows: QueueRow[]; instanceId: string; isStale: boolean };

export function TitleDownloads({ rows, instanceId, isStale }: TitleDownloadsProps) {
	const { t } = useTranslation();
	const overflowLink = rows.length > MAX_ROW_COUNT && {
		detail: t("common.seeAll"),
		onPressDetail: () => router.navigate({ pathname: "/queue", params: { instanceId } }),
	};
	return (
		<Section title={t("title.downloads")} {...overflowLink}>
			<View style={styles.rows}>
				{rows.slice(0, MAX_ROW_COUNT).map((row) => (
					<QueueListRow key={row.key} row={row} isStale={isStale} />
				))}
			</View>
		</Section>
	);
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SCREEN_MARGIN, marginTop: -8 } });
