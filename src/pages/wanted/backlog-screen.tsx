import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { EmptyState } from "~/components/empty-state";
import { hasLoadFailed, LoadFailure } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { Screen } from "~/components/screen/screen";
import { ScreenList } from "~/components/screen/screen-list";
import { SelectionBar } from "~/components/selection-bar";
import { useNow } from "~/hooks/use-now";
import { useSelection } from "~/hooks/use-selection";
import type { Instance } from "~/models/instances/instance";
import {
	type BacklogKind,
	type BacklogRow,
	isRecentRelease,
	MAX_BACKLOG_ITEM_COUNT,
} from "~/models/library/backlog";
import { isItemInProgress } from "~/models/library/missing-reason";
import { IconButton } from "~/primitives/icon-button";
import { SelectIcon, SuccessIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { SectionHeader } from "~/primitives/section";
import { useBacklog } from "~/queries/library/use-backlog";
import { useBacklogEvidence } from "~/queries/library/use-missing-reason";
import { READABLE_WIDTH } from "~/theme/tokens";
import { BacklogRowView } from "./backlog-row-view";
import { RowSkeletons } from "./row-skeletons";
import { useRowSearch } from "./use-row-search";

type SectionName = "recent" | "earlier" | "all";

type BacklogScreenProps = { kind: BacklogKind; instances: Instance[]; controls: ReactNode };

/** `rows` is newest first, so each section's rows follow its name. Without recent rows there is one section. */
function insertSectionNames(rows: BacklogRow[], now: number): (BacklogRow | SectionName)[] {
	const recentRows = rows.filter(({ items }) => isRecentRelease(items[0], now));
	if (recentRows.length === 0) return rows.length > 0 ? ["all", ...rows] : [];
	const earlierRows = rows.slice(recentRows.length);
	return [
		"recent",
		...recentRows,
		...(earlierRows.length > 0 ? ["earlier" as const, ...earlierRows] : []),
	];
}

function getRowKey({ key }: BacklogRow): string {
	return key;
}

export function BacklogScreen({ kind, instances, controls }: BacklogScreenProps) {
	const { t } = useTranslation();
	const now = useNow();
	const { rows, truncatedInstances, states, isLoading, refetch } = useBacklog(instances, kind);
	const evidence = useBacklogEvidence(instances);
	const selection = useSelection(rows, getRowKey, kind);
	const search = useRowSearch();
	const listItems = insertSectionNames(rows, now);
	const firstItem = rows[0]?.items[0];
	const idleRows = rows.filter(({ items }) => {
		const queueItems = evidence.evidenceByInstance.get(items[0].instanceId)?.queueItems ?? [];
		return !items.every((item) => isItemInProgress(item, queueItems));
	});
	const canSearchAll = !selection.isActive && search.canSearch(idleRows);

	function renderItem({
		item,
		index,
	}: {
		item: BacklogRow | SectionName;
		index: number;
	}): ReactElement {
		if (typeof item === "string") {
			const hasAction = index === 0 && canSearchAll;
			return (
				<SectionHeader
					title={t(`wanted.section.${item}`)}
					detail={hasAction ? t("wanted.search.all") : undefined}
					onPressDetail={hasAction ? () => search.searchAll(idleRows) : undefined}
				/>
			);
		}
		return (
			<BacklogRowView
				row={item}
				evidence={evidence.evidenceByInstance.get(item.items[0].instanceId)}
				now={now}
				isSearching={search.searchingKeys.has(item.key)}
				isSelected={selection.selectedKeys?.has(item.key)}
				onToggle={selection.toggleEntry}
				onSearch={search.searchRow}
			/>
		);
	}

	return (
		<Screen
			title={t("navigation.wanted")}
			artwork={firstItem && { instanceId: firstItem.instanceId, location: firstItem.title.poster }}
			onRefresh={() => Promise.all([refetch(), evidence.refetch()])}
			actions={
				!selection.isActive && (
					<IconButton
						icon={SelectIcon}
						label={t("wanted.select")}
						disabled={rows.length === 0}
						onPress={() => selection.selectEntries([])}
					/>
				)
			}
		>
			{controls}
			{hasLoadFailed(states) ? (
				<LoadFailure states={states} />
			) : (
				<ScreenList
					key={kind}
					data={listItems}
					maxContentWidth={READABLE_WIDTH}
					keyExtractor={(item) => (typeof item === "string" ? item : item.key)}
					getItemType={(item) => typeof item}
					renderItem={renderItem}
					ListHeaderComponent={<LoadNotices states={states} />}
					ListEmptyComponent={
						isLoading ? (
							<RowSkeletons />
						) : (
							<EmptyState
								states={states}
								icon={SuccessIcon}
								iconColor="success"
								title={t(`wanted.empty.${kind}.title`)}
								message={t(`wanted.empty.${kind}.message`)}
							/>
						)
					}
					ListFooterComponent={
						<View style={styles.footer}>
							{truncatedInstances.map(({ id, name }) => (
								<Notice
									key={id}
									tone="neutral"
									message={t("wanted.truncated", { name, count: MAX_BACKLOG_ITEM_COUNT })}
								/>
							))}
						</View>
					}
				/>
			)}
			{selection.isActive && (
				<SelectionBar
					selectedCount={selection.selectedEntries.length}
					totalCount={rows.length}
					actions={[
						{
							label: t("wanted.search.selected"),
							variant: "primary",
							disabled: !search.canSearch(selection.selectedEntries),
							onPress: () => search.searchSelection(selection.selectedEntries, selection.end),
						},
					]}
					onSelectAll={() => selection.selectEntries(rows)}
					onDeselectAll={() => selection.selectEntries([])}
					onClose={selection.end}
				/>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({ footer: { gap: 8, paddingTop: 12 } });
