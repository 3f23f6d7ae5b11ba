import { useAtomValue } from "jotai";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import {
	formatBytes,
	formatCount,
	formatReleaseName,
	formatSpeed,
	joinLabels,
} from "~/i18n/format";
import type { QueueRow } from "~/models/queue/queue-row";
import { getRowGoal } from "~/models/queue/seeding-view";
import { ChoiceMark } from "~/primitives/choice-row";
import { playSelectionHaptic } from "~/primitives/haptics";
import { Icon } from "~/primitives/icon";
import { LinkIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { ProgressBar } from "~/primitives/progress-bar";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import { trackerRulesAtom } from "~/state/queue";
import { SCREEN_MARGIN } from "~/theme/tokens";
import { OpenRowHighlight } from "../navigation/open-row-highlight";
import { useDetailLink } from "../navigation/use-detail-link";
import { RowUnconfirmedBadge } from "./row-badge";
import { openDownload } from "./row-links";
import { describeGoalStatus, formatRatio, formatSeedTime } from "./seeding-text";

type SeedingRowProps = {
	row: QueueRow;
	crossSeedCount: number;
	/** The row's values are cached, because its client cannot be reached. */
	isStale: boolean;
	/** Set while the list is in selection mode. */
	isSelected: boolean | undefined;
	/** Its identity must be stable, or every poll renders the row again. */
	onToggleSelection(key: string): void;
};

function CrossSeedMark({ count }: { count: number }) {
	const { t } = useTranslation();
	return (
		<View role="img" aria-label={t("seeding.crossSeedCount", { count })} style={styles.mark}>
			<Icon glyph={LinkIcon} size={12} color="secondary" />
			<Text variant="badge" color="secondary" isTabular>
				{formatCount(count)}
			</Text>
		</View>
	);
}

/** A dense row for a completed torrent. It reaches the screen's edges, as `QueueListRow` does. */
export const SeedingRow = memo(function SeedingRow({
	row,
	crossSeedCount,
	isStale,
	isSelected,
	onToggleSelection,
}: SeedingRowProps) {
	const { t } = useTranslation();
	const goal = getRowGoal(row, useAtomValue(trackerRulesAtom));
	const { download, problem, key } = row;
	const { isOpen, openDetail } = useDetailLink({
		instanceId: row.sourceId,
		downloadId: download?.id,
	});
	const hasLargeText = useHasLargeText();
	if (!download) return null;
	const { torrent, uploadSpeedBps, activity } = download;
	const isSelecting = isSelected !== undefined;
	const status = problem
		? { label: t(`queue.problem.${problem.type}.title`), color: "error" as const }
		: describeGoalStatus(goal);
	const speed = uploadSpeedBps > 0 && !isStale && (
		<Text variant="caption" color="progress" isTabular>
			{t("seeding.uploadSpeed", { speed: formatSpeed(uploadSpeedBps) })}
		</Text>
	);
	return (
		<Pressable
			testID="seeding-row"
			role={isSelecting ? "checkbox" : "button"}
			aria-checked={isSelected}
			onPress={() =>
				isSelecting ? onToggleSelection(key) : openDetail(() => openDownload(download))
			}
			onLongPress={() => {
				playSelectionHaptic();
				onToggleSelection(key);
			}}
			style={styles.row}
		>
			{isOpen && <OpenRowHighlight />}
			<View style={styles.lines}>
				<View style={styles.line}>
					<View style={styles.title}>
						<Text variant="label" numberOfLines={hasLargeText ? 2 : 1} style={styles.shrink}>
							{hasLargeText ? formatReleaseName(download.name) : download.name}
						</Text>
						{crossSeedCount > 0 && <CrossSeedMark count={crossSeedCount} />}
					</View>
					<RowUnconfirmedBadge row={row} />
					{status && !hasLargeText && speed}
					<Text variant="label" isTabular>
						{formatRatio(torrent?.ratio ?? null)}
					</Text>
				</View>
				<View style={[styles.line, hasLargeText && styles.wrappingLine]}>
					<Text
						variant="caption"
						color="secondary"
						isTabular
						style={hasLargeText ? styles.fullLine : styles.caption}
					>
						{joinLabels(
							isStale && t("queue.cached"),
							activity !== "seeding" && t(activity ? `queue.state.${activity}` : "seeding.stopped"),
							torrent?.trackerHost ?? t("seeding.noTracker"),
							formatBytes(row.sizeBytes),
							torrent && formatSeedTime(torrent.seedTimeSeconds),
						)}
					</Text>
					{status ? (
						<Text
							variant="caption"
							color={status.color}
							align={hasLargeText ? undefined : "right"}
							isTabular
							style={!hasLargeText && styles.status}
						>
							{status.label}
						</Text>
					) : (
						speed
					)}
					{status && hasLargeText && speed}
				</View>
				{goal.status === "owed" && !problem && (
					<View style={styles.bar}>
						<ProgressBar key={key} percent={goal.progress} color="warning" />
					</View>
				)}
			</View>
			{isSelecting && <ChoiceMark role="checkbox" isSelected={isSelected} />}
		</Pressable>
	);
});

const styles = StyleSheet.create((theme) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		marginHorizontal: SCREEN_MARGIN,
		paddingVertical: 9,
		borderBottomWidth: StyleSheet.hairlineWidth,
		borderBottomColor: theme.colors.divider,
	},
	lines: { flex: 1, gap: 2 },
	line: { flexDirection: "row", alignItems: "baseline", columnGap: 10 },
	wrappingLine: { flexWrap: "wrap" },
	fullLine: { width: "100%" },
	title: { flex: 1, flexDirection: "row", alignItems: "center", gap: 6 },
	shrink: { flexShrink: 1, minWidth: 0 },
	mark: {
		flexDirection: "row",
		alignItems: "center",
		gap: 3,
		paddingHorizontal: 6,
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors.fill,
	},
	caption: { flex: 1 },
	status: { maxWidth: "45%" },
	bar: { paddingTop: 2 },
}));
