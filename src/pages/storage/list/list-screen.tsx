import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { EmptyState } from "~/components/empty-state";
import { hasLoadFailed, LoadFailure } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import type { Artwork } from "~/components/poster";
import { Screen } from "~/components/screen/screen";
import { ScreenList } from "~/components/screen/screen-list";
import { SelectionBar } from "~/components/selection-bar";
import { type RowSelection, StorageRowSkeletons } from "~/components/storage/storage-row";
import { useSelection } from "~/hooks/use-selection";
import { useWriteDisabledReasonGetter } from "~/hooks/use-write-disabled-reason";
import { formatBytes, joinLabels } from "~/i18n/format";
import type { StorageListName } from "~/models/storage/storage-lists";
import { IconButton } from "~/primitives/icon-button";
import { SelectIcon, StorageIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { refreshInstances } from "~/queries/refresh";
import type { InstanceLoadState } from "~/queries/use-instance-queries";
import { useRuntime } from "~/runtime/app-runtime";
import { READABLE_WIDTH } from "~/theme/tokens";

const SKELETON_ROW_COUNT = 8;

export type ListScreenProps<Item> = {
	list: StorageListName;
	/** Identifies the tab and the filter. A change ends the selection. */
	viewKey: string;
	items: Item[];
	states: InstanceLoadState[];
	isLoading: boolean;
	artwork?: Artwork;
	/** Tabs and filters, above the rows. */
	controls?: ReactNode;
	/** Replaces the list's own empty text. */
	emptyTitle?: string;
	maxSelectedCount?: number;
	getInstanceId(item: Item): string;
	sumSizes(items: Item[]): number;
	renderRow(item: Item, selection: RowSelection): ReactElement;
	onReview(items: Item[]): void;
};

function getItemKey({ key }: { key: string }): string {
	return key;
}

/** A list with its size, from which the user selects what to review. */
export function ListScreen<Item extends { key: string }>({
	list,
	viewKey,
	items,
	states,
	isLoading,
	artwork,
	controls,
	emptyTitle,
	maxSelectedCount = Number.POSITIVE_INFINITY,
	getInstanceId,
	sumSizes,
	renderRow,
	onReview,
}: ListScreenProps<Item>) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const getDisabledReason = useWriteDisabledReasonGetter();
	const selection = useSelection(items, getItemKey, viewKey);
	const { selectedEntries, selectedKeys } = selection;
	const instances = [...new Set(states.map(({ instance }) => instance))];
	const describeGain = (selected: Item[]) =>
		t("storage.upTo", { size: formatBytes(sumSizes(selected)) });
	const disabledReason =
		selectedEntries.length > maxSelectedCount
			? t("storage.selection.tooMany", { count: maxSelectedCount })
			: [...new Set(selectedEntries.map(getInstanceId))].map(getDisabledReason).find(Boolean);
	return (
		<Screen
			title={t(`storage.list.${list}.title`)}
			artwork={artwork}
			onRefresh={() => refreshInstances(runtime, instances)}
			actions={
				!selection.isActive && (
					<IconButton
						icon={SelectIcon}
						label={t("storage.selection.start")}
						disabled={items.length === 0}
						onPress={() => selection.selectEntries([])}
					/>
				)
			}
		>
			{hasLoadFailed(states) ? (
				<LoadFailure states={states} />
			) : (
				<ScreenList
					data={items}
					maxContentWidth={READABLE_WIDTH}
					keyExtractor={getItemKey}
					renderItem={({ item }) =>
						renderRow(item, {
							isSelected: selectedKeys?.has(item.key),
							onToggle: () => selection.toggleEntry(item),
						})
					}
					ListHeaderComponent={
						<View style={styles.header}>
							{controls}
							<LoadNotices states={states} />
							{items.length > 0 && (
								<Text variant="label" color="secondary" isTabular>
									{joinLabels(
										t("storage.plan.itemCount", { count: items.length }),
										describeGain(items),
									)}
								</Text>
							)}
						</View>
					}
					ListEmptyComponent={
						isLoading ? (
							<StorageRowSkeletons rowCount={SKELETON_ROW_COUNT} />
						) : (
							<EmptyState
								states={states}
								icon={StorageIcon}
								title={emptyTitle ?? t(`storage.list.${list}.empty`)}
								message={t(`storage.list.${list}.emptyMessage`)}
							/>
						)
					}
				/>
			)}
			{selection.isActive && (
				<SelectionBar
					selectedCount={selectedEntries.length}
					totalCount={Math.min(items.length, maxSelectedCount)}
					description={selectedEntries.length > 0 ? describeGain(selectedEntries) : undefined}
					disabledReason={disabledReason}
					actions={[
						{
							label: t("storage.selection.review"),
							variant: "primary",
							disabled: selectedEntries.length === 0 || Boolean(disabledReason),
							onPress: () => onReview(selectedEntries),
						},
					]}
					onSelectAll={() => selection.selectEntries(items.slice(0, maxSelectedCount))}
					onDeselectAll={() => selection.selectEntries([])}
					onClose={selection.end}
				/>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({ header: { gap: 10, paddingBottom: 2 } });
