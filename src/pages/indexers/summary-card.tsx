import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useWriteDisabledReasonGetter } from "~/hooks/use-write-disabled-reason";
import { formatCount } from "~/i18n/format";
import { getIndexerKey, hasPassed, type Indexer, isFailing } from "~/models/indexers/indexer";
import { Button } from "~/primitives/button";
import { Card } from "~/primitives/card";
import { IndexerIcon } from "~/primitives/icons";
import { ProgressBar } from "~/primitives/progress-bar";
import { repeatSkeleton, Skeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import type { IndexerTests, TestBatch } from "~/queries/indexers/use-indexer-tests";
import type { ContentColor } from "~/theme/tokens";

function Metric({ label, count, color }: { label: string; count: number; color?: ContentColor }) {
	return (
		<View accessible style={styles.metric}>
			<Text variant="title" color={color} isTabular>
				{formatCount(count)}
			</Text>
			<Text variant="caption" color="secondary">
				{label}
			</Text>
		</View>
	);
}

function BatchProgress({ batch, onCancel }: { batch: TestBatch; onCancel(): void }) {
	const { t } = useTranslation();
	const { totalCount } = batch;
	const doneCount = batch.finishedTests.length;
	return (
		<View style={styles.progressRow}>
			<View style={styles.progress}>
				<Text variant="label" role="status" isTabular>
					{t("indexers.progress", { doneCount, totalCount })}
				</Text>
				<ProgressBar percent={(doneCount / totalCount) * 100} />
			</View>
			<Button label={t("common.cancel")} variant="secondary" onPress={onCancel} />
		</View>
	);
}

function BatchOutcome({ batch: { totalCount, finishedTests } }: { batch: TestBatch }) {
	const { t } = useTranslation();
	const passedCount = finishedTests.filter(hasPassed).length;
	const failedCount = finishedTests.filter(({ state }) => state === "failed").length;
	const untestedCount = totalCount - passedCount - failedCount;
	return (
		<Text variant="caption" color="secondary" align="center" role="status">
			{untestedCount > 0
				? t("indexers.partialOutcome", { passedCount, failedCount, untestedCount })
				: t("indexers.outcome", { passedCount, failedCount })}
		</Text>
	);
}

export function SummaryCard({
	indexers,
	tests,
	batch,
	startBatch,
	cancelTests,
}: IndexerTests & { indexers: Indexer[] }) {
	const { t } = useTranslation();
	const getDisabledReason = useWriteDisabledReasonGetter();
	const enabledIndexers = indexers.filter((indexer) => indexer.enabled);
	const testableIndexers = enabledIndexers.filter(
		({ instanceId }) => !getDisabledReason(instanceId),
	);
	const failingCount = enabledIndexers.filter((indexer) =>
		isFailing(indexer, tests[getIndexerKey(indexer)]),
	).length;
	const isRunning = batch !== null && batch.finishedTests.length < batch.totalCount;

	return (
		<Card style={styles.card}>
			<View style={styles.metrics}>
				<Metric label={t("indexers.summary.enabled")} count={enabledIndexers.length} />
				<Metric
					label={t("indexers.summary.failing")}
					count={failingCount}
					color={failingCount > 0 ? "warning" : "primary"}
				/>
				<Metric
					label={t("indexers.summary.disabled")}
					count={indexers.length - enabledIndexers.length}
				/>
			</View>
			{isRunning ? (
				<BatchProgress batch={batch} onCancel={cancelTests} />
			) : (
				<View style={styles.action}>
					<Button
						label={t("indexers.testAll")}
						icon={IndexerIcon}
						disabled={testableIndexers.length === 0}
						onPress={() => startBatch(testableIndexers)}
					/>
					{batch && <BatchOutcome batch={batch} />}
				</View>
			)}
		</Card>
	);
}

export function SummaryCardSkeleton() {
	return (
		<Card style={styles.card}>
			<View style={styles.metrics}>
				{repeatSkeleton(
					3,
					<View style={styles.metric}>
						<Skeleton width={56} height={50} />
					</View>,
				)}
			</View>
			<View style={styles.action}>
				<Skeleton height={50} />
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 14 },
	// On one line with the action, `flexGrow` gives `metrics` nearly all of the spare width.
	metrics: { flexGrow: 20, flexShrink: 1, flexBasis: 280, flexDirection: "row" },
	metric: { flex: 1, alignItems: "center" },
	action: { flexGrow: 1, flexShrink: 1, flexBasis: 280, gap: 8 },
	progressRow: {
		flexGrow: 1,
		flexShrink: 1,
		flexBasis: 280,
		flexDirection: "row",
		alignItems: "center",
		gap: 16,
	},
	progress: { flex: 1, gap: 8 },
});
