import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { BACKDROP_CLEARANCE } from "~/components/library/title-backdrop";
import { MetricTiles } from "~/components/queue/metric-tiles";
import { RowUnconfirmedBadge } from "~/components/queue/row-badge";
import { RowPoster } from "~/components/queue/row-poster";
import { getRowStatus, getRowTitle } from "~/components/queue/row-text";
import { useRowNames } from "~/components/queue/use-row-names";
import { useFitsTwoColumns } from "~/hooks/use-content-width";
import { describePackSize } from "~/i18n/describe-parts";
import { formatBytes, formatPercent, formatReleaseName, joinLabels } from "~/i18n/format";
import type { Download } from "~/models/queue/download";
import type { DownloadDetail } from "~/models/queue/download-detail";
import type { QueueRow } from "~/models/queue/queue-row";
import { Card } from "~/primitives/card";
import { ProgressBar } from "~/primitives/progress-bar";
import { repeatSkeleton, Skeleton, SkeletonLine } from "~/primitives/skeleton";
import { MAX_HEADER_FONT_SCALE, Text } from "~/primitives/text";
import { ActionButtons } from "./action-buttons";
import { GoalCard } from "./goal-card";
import { listMetrics } from "./metrics";
import { ProblemNotice } from "./problem-notice";

const POSTER_WIDTH = 64;

type SummaryProps = {
	row: QueueRow;
	download: Download;
	/** Undefined while it loads, and null when it could not be loaded. */
	detail: DownloadDetail | null | undefined;
	/** The values are cached, because the client cannot be reached. */
	isStale: boolean;
};

export function Summary({ row, download, detail, isStale }: SummaryProps) {
	const { t } = useTranslation();
	const isWide = useFitsTwoColumns();
	const { manager, client } = useRowNames(row);
	const { item, sizeBytes, downloadedBytes } = row;
	// The tiles show the speeds, so the status omits them.
	const status = getRowStatus({
		...row,
		speedBps: 0,
		download: { ...download, uploadSpeedBps: 0 },
	});
	const color = isStale ? "secondary" : status.color;
	const sizes = { downloaded: formatBytes(downloadedBytes), size: formatBytes(sizeBytes) };
	const actionButtons = <ActionButtons row={row} download={download} />;
	return (
		<>
			<View style={styles.heading(Boolean(item?.title))}>
				<RowPoster instanceId={item?.instanceId} title={item?.title} width={POSTER_WIDTH} />
				<View style={styles.headingText}>
					<Text
						variant={item?.title ? "metric" : "section"}
						role="heading"
						numberOfLines={3}
						maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
					>
						{formatReleaseName(getRowTitle(row))}
					</Text>
					<Text color="secondary">
						{joinLabels(item && describePackSize(item.parts), manager, client)}
					</Text>
					<RowUnconfirmedBadge row={row} />
				</View>
				{isWide && <View style={styles.wideActions}>{actionButtons}</View>}
			</View>
			<ProblemNotice row={row} />
			<View style={styles.metrics(isWide)}>
				<Card style={[styles.progress, isWide && styles.column]}>
					<View style={styles.progressLine}>
						<Text variant="title" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE} isTabular>
							{formatPercent(row.progress)}
						</Text>
						<View style={styles.progressText}>
							<Text variant="label" color={color} align="right">
								{joinLabels(isStale && t("queue.cached"), status.label)}
							</Text>
							<Text variant="caption" color="secondary" align="right" isTabular>
								{row.progress < 100 ? t("clients.detail.downloadedOfSize", sizes) : sizes.size}
							</Text>
						</View>
					</View>
					<ProgressBar percent={row.progress} color={color} label={t("clients.detail.progress")} />
				</Card>
				<MetricTiles metrics={listMetrics(download, detail)} style={isWide && styles.column} />
			</View>
			{download.torrent && download.state === "completed" && (
				<GoalCard torrent={download.torrent} />
			)}
			{!isWide && actionButtons}
		</>
	);
}

export function SummarySkeleton() {
	const isWide = useFitsTwoColumns();
	return (
		<>
			<View style={styles.heading(false)}>
				<Skeleton width={POSTER_WIDTH} height={POSTER_WIDTH * 1.5} />
				<View style={styles.headingText}>
					<SkeletonLine variant="metric" width={180} />
					<SkeletonLine width={120} />
				</View>
			</View>
			<View style={styles.metrics(isWide)}>
				<Card style={[styles.progress, isWide && styles.column]}>
					<SkeletonLine variant="title" width={64} />
					<Skeleton height={4} />
				</Card>
				<View style={[styles.skeletonTiles, isWide && styles.column]}>
					{repeatSkeleton(
						3,
						<Card style={styles.skeletonTile}>
							<SkeletonLine variant="caption" width="60%" />
							<SkeletonLine variant="section" width="80%" />
						</Card>,
					)}
				</View>
			</View>
			{!isWide && <Skeleton height={44} />}
			<Skeleton height={220} radius={16} />
		</>
	);
}

const styles = StyleSheet.create({
	heading: (hasBackdrop: boolean) => ({
		flexDirection: "row",
		alignItems: "center",
		gap: 14,
		marginTop: hasBackdrop ? BACKDROP_CLEARANCE : 0,
	}),
	headingText: { flex: 1, alignItems: "flex-start", gap: 2 },
	wideActions: { width: 360, maxWidth: "55%", gap: 8 },
	metrics: (isWide: boolean) => ({
		flexDirection: isWide ? "row" : "column",
		flexWrap: isWide ? "wrap" : "nowrap",
		gap: 8,
	}),
	column: { flexGrow: 1, flexBasis: 340 },
	progress: { gap: 10 },
	progressLine: { flexDirection: "row", alignItems: "center", gap: 12 },
	progressText: { flex: 1 },
	skeletonTiles: { flexDirection: "row", gap: 8 },
	skeletonTile: { flex: 1, justifyContent: "center", gap: 2, paddingVertical: 12 },
});
