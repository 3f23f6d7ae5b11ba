import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import { StyleSheet } from "react-native-unistyles";
import { useFitsTwoColumns } from "~/hooks/use-content-width";
import { describePackSize } from "~/i18n/describe-parts";
import { formatPercent, formatReleaseName, joinLabels } from "~/i18n/format";
import type { QueueRow } from "~/models/queue/queue-row";
import { ChoiceMark } from "~/primitives/choice-row";
import { playSelectionHaptic } from "~/primitives/haptics";
import { IconButton } from "~/primitives/icon-button";
import { MenuIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { ProgressBar } from "~/primitives/progress-bar";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Skeleton, SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import { SCREEN_MARGIN } from "~/theme/tokens";
import { OpenRowHighlight } from "../navigation/open-row-highlight";
import { useDetailLink } from "../navigation/use-detail-link";
import { ProblemSheet } from "./problem-sheet";
import { RowUnconfirmedBadge } from "./row-badge";
import { RowColumns } from "./row-columns";
import { openDownload } from "./row-links";
import { RowMenu } from "./row-menu";
import { RowPoster } from "./row-poster";
import { RowSkeletonContent } from "./row-skeleton-content";
import { getRowStatus, getRowTitle } from "./row-text";
import { SwipeActions } from "./swipe-actions";
import { useRowNames } from "./use-row-names";
import { useRowSwipe } from "./use-row-swipe";

type QueueListRowProps = {
	row: QueueRow;
	/** The row's values are cached, because its instance cannot be reached. */
	isStale?: boolean;
	/** Set while the list is in selection mode. */
	isSelected?: boolean;
	/** Enables selection. Its identity must be stable, or every poll renders the row again. */
	onToggleSelection?: (key: string) => void;
};

function RowText({ row, isStale }: Pick<QueueListRowProps, "row" | "isStale">) {
	const { t } = useTranslation();
	const { manager, client } = useRowNames(row);
	const hasColumns = useFitsTwoColumns();
	const hasLargeText = useHasLargeText();
	const lineCount = hasLargeText ? 2 : 1;
	const { item, download, problem } = row;
	const status = getRowStatus(row);
	const color = isStale ? "secondary" : status.color;
	const title = (
		<Text variant="rowTitle" numberOfLines={lineCount} style={styles.shrink}>
			{hasLargeText ? formatReleaseName(getRowTitle(row)) : getRowTitle(row)}
		</Text>
	);
	const percent = (
		<Text variant="label" isTabular style={styles.metric}>
			{formatPercent(row.progress)}
		</Text>
	);
	const sources = (
		<Text variant="caption" color="secondary" numberOfLines={lineCount}>
			{joinLabels(
				item && describePackSize(item.parts),
				manager,
				(download || item?.clientLabel) && client,
				!item && download?.category,
			)}
		</Text>
	);
	const progress = (
		<>
			<View style={styles.bar}>
				{/* The key stops a recycled row from animating from another download's progress. */}
				<ProgressBar
					key={row.key}
					percent={download?.postProcessing?.progress ?? row.progress}
					color={color}
				/>
			</View>
			<View style={[styles.line, hasLargeText && styles.wrappingLine]}>
				<Text variant="caption" color={color} isTabular style={styles.shrink}>
					{joinLabels(
						isStale && t("queue.cached"),
						status.label,
						problem && !isStale && t("queue.tapToFix"),
					)}
				</Text>
				<RowUnconfirmedBadge row={row} />
				{!(hasLargeText && problem) && (
					<Text variant="caption" color="secondary" isTabular style={styles.metric}>
						{status.metric}
					</Text>
				)}
			</View>
		</>
	);

	if (hasColumns)
		return (
			<RowColumns
				first={
					<>
						{title}
						{sources}
					</>
				}
				second={
					<>
						{percent}
						{progress}
					</>
				}
			/>
		);
	return (
		<View style={styles.text}>
			<View style={styles.line}>
				{title}
				{percent}
			</View>
			{sources}
			{progress}
		</View>
	);
}

/** It reaches the screen's edges: use it in a `ScreenList` with `horizontalPadding={0}`. */
export const QueueListRow = memo(function QueueListRow({
	row,
	isStale,
	isSelected,
	onToggleSelection,
}: QueueListRowProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const isSelecting = isSelected !== undefined;
	const { isRevealed, close, swipeableKey, swipeableProps } = useRowSwipe(
		`${row.key}/${isSelecting}`,
	);
	const { download } = row;
	const { isOpen, isBesideDetail, openDetail } = useDetailLink({
		instanceId: row.sourceId,
		downloadId: download?.id ?? row.key,
	});
	const toggleSelection = onToggleSelection && (() => onToggleSelection(row.key));
	const openMenu = () => openSheet(<RowMenu row={row} onSelect={toggleSelection} />);

	function handlePress(): void {
		// A browser also reports the end of a swipe as a press.
		if (isRevealed) return;
		if (isSelecting) toggleSelection?.();
		else if (download && (isBesideDetail || !row.problem)) openDetail(() => openDownload(download));
		else if (row.problem) openSheet(<ProblemSheet row={row} />);
		else openMenu();
	}

	function handleLongPress(): void {
		if (isRevealed) return;
		playSelectionHaptic();
		(toggleSelection ?? openMenu)();
	}

	return (
		<View testID="queue-row">
			<ReanimatedSwipeable
				key={swipeableKey}
				{...swipeableProps}
				enabled={!isSelecting}
				renderRightActions={(_progress, translation) => (
					<SwipeActions
						row={row}
						translation={translation}
						isRevealed={isRevealed}
						onClose={close}
					/>
				)}
			>
				<View style={styles.row}>
					{isOpen && <OpenRowHighlight overhang={-4} />}
					<Pressable
						role={isSelecting ? "checkbox" : "button"}
						aria-checked={isSelected}
						onPress={handlePress}
						onLongPress={handleLongPress}
						style={styles.content}
					>
						<RowPoster instanceId={row.item?.instanceId} title={row.item?.title} />
						<RowText row={row} isStale={isStale} />
						{isSelecting && (
							<View style={styles.mark}>
								<ChoiceMark role="checkbox" isSelected={isSelected} />
							</View>
						)}
					</Pressable>
					{!isSelecting && (
						<View style={styles.menuButton}>
							<IconButton
								icon={MenuIcon}
								color="secondary"
								label={t("queue.action.menu", { title: getRowTitle(row) })}
								onPress={isRevealed ? undefined : openMenu}
							/>
						</View>
					)}
				</View>
			</ReanimatedSwipeable>
			<View style={styles.divider} />
		</View>
	);
});

const SKELETON_TITLE_WIDTHS = ["52%", "68%", "44%", "60%", "48%"] as const;

export function QueueSkeleton() {
	const progress = (
		<>
			<View style={styles.bar}>
				<Skeleton height={4} />
			</View>
			<SkeletonLine variant="caption" width="44%" />
		</>
	);
	return SKELETON_TITLE_WIDTHS.map((width) => {
		const heading = (
			<>
				<SkeletonLine variant="rowTitle" width={width} />
				<SkeletonLine variant="caption" width="36%" />
			</>
		);
		return (
			<View key={width} style={[styles.content, styles.skeleton]}>
				<RowSkeletonContent heading={heading} detail={progress} />
			</View>
		);
	});
}

const styles = StyleSheet.create((theme) => ({
	row: { flexDirection: "row", alignItems: "center" },
	content: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		paddingLeft: SCREEN_MARGIN,
		paddingVertical: 10,
	},
	skeleton: { flex: 0, flexBasis: "auto", paddingRight: SCREEN_MARGIN },
	menuButton: { marginLeft: -4, transform: [{ rotate: "90deg" }] },
	text: { flex: 1 },
	line: {
		flexDirection: "row",
		alignItems: "baseline",
		justifyContent: "space-between",
		columnGap: 12,
	},
	wrappingLine: { flexWrap: "wrap" },
	metric: { flexShrink: 0 },
	shrink: { flexShrink: 1, minWidth: 0 },
	bar: { paddingVertical: 4 },
	mark: { width: 38, marginLeft: -2 },
	divider: {
		height: StyleSheet.hairlineWidth,
		marginHorizontal: SCREEN_MARGIN,
		backgroundColor: theme.colors.divider,
	},
}));
