import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { EmptyState } from "~/components/empty-state";
import { SERVICE_STYLES } from "~/components/instances/service-icon";
import { hasLoadFailed, LoadFailure } from "~/components/load-failure";
import { LoadMoreButton } from "~/components/load-more-button";
import { LoadNotices } from "~/components/load-notices";
import { NotFoundScreen } from "~/components/not-found-screen";
import { DayHeading } from "~/components/queue/day-heading";
import { QueueListRow, QueueSkeleton } from "~/components/queue/queue-row";
import { useClientInstance } from "~/components/queue/use-client-instance";
import { Screen } from "~/components/screen/screen";
import { goBack } from "~/components/screen/screen-header";
import { ScreenList } from "~/components/screen/screen-list";
import type { Instance } from "~/models/instances/instance";
import {
	filterHistoryRows,
	groupHistoryByDay,
	HISTORY_FILTERS,
	type HistoryFilter,
	selectHistoryRows,
} from "~/models/queue/client-view";
import { Button } from "~/primitives/button";
import { ActivityIcon } from "~/primitives/icons";
import { SegmentedControl } from "~/primitives/segmented-control";
import { getClientHistoryList } from "~/queries/queue/client-history";
import { useQueue } from "~/queries/queue/use-queue";
import { usePagedLists } from "~/queries/use-paged-lists";
import { SCREEN_MARGIN } from "~/theme/tokens";

function HistoryScreen({ instance }: { instance: Instance }) {
	const { id, name, type } = instance;
	const { t } = useTranslation();
	const queue = useQueue({ instanceId: id });
	const [filter, setFilter] = useState<HistoryFilter>("all");
	const history = usePagedLists([instance], getClientHistoryList);
	const historyRows = selectHistoryRows(queue.rows, history.items);
	const states = queue.states.some(({ failure }) => failure) ? queue.states : history.states;

	function renderEmptyList() {
		if (queue.isLoading) return <QueueSkeleton />;
		if (history.hasMore) return null;
		return (
			<EmptyState
				states={[...queue.states, ...history.states]}
				icon={ActivityIcon}
				title={t(`clients.history.empty.${filter}`)}
				message={t("clients.history.empty.message")}
			>
				<Button label={t("clients.history.empty.action")} variant="secondary" onPress={goBack} />
			</EmptyState>
		);
	}

	return (
		<Screen
			title={t("clients.history.title", { name })}
			tint={SERVICE_STYLES[type].color}
			onRefresh={() => Promise.all([queue.refetch(), history.refetch()])}
		>
			{hasLoadFailed(queue.states) ? (
				<LoadFailure states={queue.states} />
			) : (
				<ScreenList
					data={groupHistoryByDay(filterHistoryRows(historyRows, filter))}
					horizontalPadding={0}
					keyExtractor={(item) => (typeof item === "string" ? item : item.key)}
					getItemType={(item) => typeof item}
					renderItem={({ item }) =>
						typeof item === "string" ? (
							<View style={styles.dayHeading}>
								<DayHeading day={item} />
							</View>
						) : (
							<QueueListRow row={item} />
						)
					}
					ListHeaderComponent={
						<View style={styles.header}>
							<SegmentedControl<HistoryFilter>
								segments={HISTORY_FILTERS.map((value) => ({
									value,
									label: t(`clients.history.filter.${value}`),
								}))}
								selectedValue={filter}
								onChange={setFilter}
								isNarrow
							/>
							<LoadNotices states={states} />
						</View>
					}
					ListEmptyComponent={renderEmptyList()}
					ListFooterComponent={history.hasMore ? <LoadMoreButton {...history.nextPage} /> : null}
					onEndReached={() => !history.nextPage.failure && history.nextPage.load()}
					onEndReachedThreshold={1}
				/>
			)}
		</Screen>
	);
}

export function ClientHistoryPage() {
	const { instanceId } = useLocalSearchParams<{ instanceId: string }>();
	const instance = useClientInstance(instanceId);
	return instance ? <HistoryScreen instance={instance} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
	header: { gap: 10, paddingHorizontal: SCREEN_MARGIN },
	dayHeading: { paddingTop: 8, paddingHorizontal: SCREEN_MARGIN },
});
