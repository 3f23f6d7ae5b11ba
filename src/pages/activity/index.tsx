import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { EmptyState } from "~/components/empty-state";
import { ConnectPrompt } from "~/components/instances/connect-prompt";
import { hasLoadFailed, LoadFailureState } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { DayHeading } from "~/components/queue/day-heading";
import { HistoryRow, HistorySkeleton } from "~/components/queue/history-row";
import { InstanceChip } from "~/components/queue/instance-chip";
import { Screen } from "~/components/screen/screen";
import { ScreenList } from "~/components/screen/screen-list";
import { describeFailure } from "~/i18n/describe-failure";
import { HISTORY_EVENTS, type HistoryEvent } from "~/models/queue/history";
import { insertDayHeadings } from "~/models/queue/history-merge";
import { Button } from "~/primitives/button";
import { Chip, ChipRow } from "~/primitives/chip";
import { Divider } from "~/primitives/divider";
import { ActivityIcon, FilterIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { Spinner } from "~/primitives/spinner";
import { useIsNarrow } from "~/primitives/use-is-wide";
import { type History, seedEventHistory, useHistory } from "~/queries/queue/history";
import type { InstanceLoadState } from "~/queries/use-instance-queries";
import { useRuntime } from "~/runtime/app-runtime";
import { useEnabledInstances } from "~/state/instances";

/** How many entries beyond the end of the list are loaded when the user approaches it. */
const ENTRY_BATCH_SIZE = 25;

function EntryDivider({ leadingItem, trailingItem }: Record<string, unknown>) {
	return typeof leadingItem === "string" || typeof trailingItem === "string" ? null : <Divider />;
}

function PagingFooter({
	history: { pageFailure, hasMore, isLoading, retryPage },
}: {
	history: History;
}) {
	const { t } = useTranslation();
	if (!hasMore || isLoading) return null;
	return (
		<View style={styles.footer}>
			{pageFailure ? (
				<Notice
					tone="error"
					title={t("activity.loadMoreFailed")}
					message={describeFailure(pageFailure).message}
					trailing={
						<Button label={t("common.retry")} variant="secondary" isCompact onPress={retryPage} />
					}
				/>
			) : (
				<Spinner />
			)}
		</View>
	);
}

function EmptyActivity({
	states,
	hasFilter,
	onClearFilter,
}: {
	states: InstanceLoadState[];
	hasFilter: boolean;
	onClearFilter(): void;
}) {
	const { t } = useTranslation();
	const cause = hasFilter ? "noMatch" : "empty";
	return (
		<EmptyState
			states={states}
			icon={hasFilter ? FilterIcon : ActivityIcon}
			title={t(`activity.${cause}.title`)}
			message={t(`activity.${cause}.message`)}
		>
			<Button
				label={t(`activity.${cause}.action`)}
				variant="secondary"
				onPress={hasFilter ? onClearFilter : () => router.push("/search")}
			/>
		</EmptyState>
	);
}

export function ActivityPage() {
	const { t } = useTranslation();
	const { instanceId } = useLocalSearchParams<{ instanceId?: string }>();
	const runtime = useRuntime();
	const managers = useEnabledInstances("library");
	const selectedManager = managers.find(({ id }) => id === instanceId);
	const [event, setEvent] = useState<HistoryEvent | null>(null);
	const [minEntryCount, setMinEntryCount] = useState(ENTRY_BATCH_SIZE);
	const history = useHistory(selectedManager ? [selectedManager] : managers, event, minEntryCount);
	const { entries, states, isLoading } = history;
	const isChipInHeader = !useIsNarrow();

	if (managers.length === 0)
		return (
			<Screen title={t("navigation.activity")}>
				<ConnectPrompt type="sonarr" message={t("activity.connect")} />
			</Screen>
		);

	function setFilter(
		nextEvent: HistoryEvent | null,
		nextInstanceId: string | null | undefined,
	): void {
		if (nextEvent) for (const { id } of managers) seedEventHistory(runtime, id, nextEvent);
		setEvent(nextEvent);
		setMinEntryCount(ENTRY_BATCH_SIZE);
		router.setParams({ instanceId: nextInstanceId ?? undefined });
	}

	const newestEntry = entries.find(({ title }) => title?.poster);
	const hasFailed = hasLoadFailed(states);
	const instanceChip = (
		<InstanceChip
			instances={managers}
			selectedId={selectedManager?.id ?? null}
			onSelect={(id) => setFilter(event, id)}
		/>
	);

	function renderEmptyList() {
		if (hasFailed) return <LoadFailureState states={states} />;
		if (isLoading) return <HistorySkeleton />;
		if (history.hasMore) return null;
		return (
			<EmptyActivity
				states={states}
				hasFilter={event !== null || (selectedManager !== undefined && managers.length > 1)}
				onClearFilter={() => setFilter(null, null)}
			/>
		);
	}

	return (
		<Screen
			title={t("navigation.activity")}
			artwork={{ instanceId: newestEntry?.instanceId, location: newestEntry?.title?.poster }}
			onRefresh={history.refetch}
			actions={
				isChipInHeader &&
				managers.length > 1 && <View style={styles.instanceChip}>{instanceChip}</View>
			}
		>
			<ScreenList
				key={selectedManager?.id}
				data={insertDayHeadings(entries)}
				keyExtractor={(item) => (typeof item === "string" ? item : item.key)}
				getItemType={(item) => typeof item}
				renderItem={({ item }) =>
					typeof item === "string" ? <DayHeading day={item} /> : <HistoryRow entry={item} />
				}
				ItemSeparatorComponent={EntryDivider}
				onEndReached={() => setMinEntryCount(entries.length + ENTRY_BATCH_SIZE)}
				onEndReachedThreshold={1}
				ListHeaderComponent={
					<View style={styles.header}>
						<ChipRow>
							{!isChipInHeader && instanceChip}
							{[null, ...HISTORY_EVENTS].map((value) => (
								<Chip
									key={value ?? "all"}
									label={value ? t(`activity.event.${value}`) : t("common.all")}
									isSelected={value === event}
									onPress={() => setFilter(value, instanceId)}
								/>
							))}
						</ChipRow>
						{!hasFailed && <LoadNotices states={states} />}
					</View>
				}
				ListEmptyComponent={renderEmptyList()}
				ListFooterComponent={<PagingFooter history={history} />}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	header: { gap: 10, paddingBottom: 4 },
	instanceChip: { maxWidth: "45%", paddingLeft: 4, paddingRight: 10 },
	footer: { paddingVertical: 16 },
});
