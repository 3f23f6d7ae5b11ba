import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { AllClear } from "~/components/empty-state";
import { TitleHistoryRow } from "~/components/queue/history-row";
import type { Instance } from "~/models/instances/instance";
import { groupHistoryRecords } from "~/models/queue/history-merge";
import { Button } from "~/primitives/button";
import { Card } from "~/primitives/card";
import { Section } from "~/primitives/section";
import { Skeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { getEpisodeHistoryQuery } from "~/queries/library/episodes";
import { getTitleHistoryQuery } from "~/queries/library/title-detail";
import { useInstanceQueries } from "~/queries/use-instance-queries";

const INITIAL_ENTRY_COUNT = 5;
const ENTRY_COUNT_STEP = 20;

type TitleHistoryProps = { instance: Instance; remoteId: number; episodeId?: number };

/** The grabs, imports and failures of a title or, with `episodeId`, of one episode. */
export function TitleHistory({ instance, remoteId, episodeId }: TitleHistoryProps) {
	const { t } = useTranslation();
	const [visibleCount, setVisibleCount] = useState(INITIAL_ENTRY_COUNT);
	const { data, states, isLoading } = useInstanceQueries([instance], (runtime, instanceId) =>
		episodeId === undefined
			? getTitleHistoryQuery(runtime, { instanceId, remoteId })
			: getEpisodeHistoryQuery(runtime, { instanceId, remoteId }, episodeId),
	);
	const entries = groupHistoryRecords(data[0] ?? []);
	return (
		<Section title={t("title.history.heading")}>
			{isLoading && <Skeleton height={64} radius={16} />}
			{!isLoading && entries.length === 0 && (
				<AllClear states={states} isInline>
					<Text color="secondary">{t("title.history.empty")}</Text>
				</AllClear>
			)}
			{entries.length > 0 && (
				<Card style={styles.card}>
					{entries.slice(0, visibleCount).map((entry) => (
						<TitleHistoryRow
							key={entry.key}
							entry={episodeId === undefined ? entry : { ...entry, parts: [] }}
						/>
					))}
					{entries.length > visibleCount && (
						<Button
							label={t("title.history.showMore")}
							variant="plain"
							isCompact
							onPress={() => setVisibleCount(visibleCount + ENTRY_COUNT_STEP)}
						/>
					)}
				</Card>
			)}
		</Section>
	);
}

const styles = StyleSheet.create({ card: { paddingVertical: 6 } });
