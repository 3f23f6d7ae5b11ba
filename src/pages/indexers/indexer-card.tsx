import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { UnconfirmedBadge } from "~/components/unconfirmed-badge";
import { useInstanceLabel } from "~/hooks/use-instance-label";
import { useNow } from "~/hooks/use-now";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { formatDuration, joinLabels } from "~/i18n/format";
import {
	getIndexerState,
	hasPassed,
	type Indexer,
	type IndexerState,
	type IndexerTest,
	type IndexerUsage,
} from "~/models/indexers/indexer";
import { Button } from "~/primitives/button";
import { Card } from "~/primitives/card";
import { Icon, type IconGlyph } from "~/primitives/icon";
import {
	BlockIcon,
	ClockIcon,
	ErrorIcon,
	IndexerIcon,
	SuccessIcon,
	WarningIcon,
} from "~/primitives/icons";
import { SkeletonLine } from "~/primitives/skeleton";
import { Switch } from "~/primitives/switch";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import { getIndexerItemKey, setIndexerEnabledWrite } from "~/queries/indexers/indexer-writes";
import { createQueryKey } from "~/queries/query-keys";
import { useWrite } from "~/queries/use-write";
import type { ContentColor } from "~/theme/tokens";

const STATE_STYLES: Record<IndexerState, { icon: IconGlyph; color: ContentColor }> = {
	ready: { icon: SuccessIcon, color: "secondary" },
	disabled: { icon: BlockIcon, color: "secondary" },
	backoff: { icon: WarningIcon, color: "warning" },
	queued: { icon: ClockIcon, color: "secondary" },
	testing: { icon: IndexerIcon, color: "progress" },
	passed: { icon: SuccessIcon, color: "success" },
	warned: { icon: WarningIcon, color: "warning" },
	failed: { icon: ErrorIcon, color: "error" },
	untested: { icon: WarningIcon, color: "secondary" },
};

type IndexerCardProps = {
	indexer: Indexer;
	usage: IndexerUsage | undefined;
	test: IndexerTest | undefined;
	onTest(): void;
};

export function IndexerCard({ indexer, usage, test, onTest }: IndexerCardProps) {
	const { t } = useTranslation();
	const now = useNow();
	const hasLargeText = useHasLargeText();
	const instanceLabel = useInstanceLabel(indexer.instanceId);
	const isWriteDisabled = useWriteDisabledReason(indexer.instanceId) !== null;
	const { send: setEnabled } = useWrite(setIndexerEnabledWrite);
	const { name, protocol, privacy, backoffUntil } = indexer;
	const state = getIndexerState(indexer, test);
	const { icon, color } = STATE_STYLES[state];

	const backoffSeconds = backoffUntil ? (Date.parse(backoffUntil) - now) / 1000 : 0;
	const hasBackoff =
		indexer.enabled && backoffSeconds > 0 && (state === "backoff" || state === "failed");
	const explanation = [
		state === "disabled" && hasPassed(test) && t("indexers.testPassed"),
		test?.message,
		hasBackoff && t("indexers.backoff", { duration: formatDuration(backoffSeconds) }),
	]
		.filter(Boolean)
		.join("\n");
	const labels = joinLabels(
		instanceLabel,
		protocol && t(`indexers.protocol.${protocol}`),
		privacy && t(`indexers.privacy.${privacy}`),
		usage && t("indexers.grabCount", { count: usage.grabCount }),
		usage?.averageResponseMs &&
			t("indexers.responseTime", { amount: Math.round(usage.averageResponseMs) }),
	);
	const testButton = (
		<Button
			label={t("indexers.test")}
			aria-label={t("indexers.testLabel", { name })}
			variant="secondary"
			isCompact
			isBusy={state === "queued" || state === "testing"}
			disabled={isWriteDisabled}
			onPress={onTest}
		/>
	);

	return (
		<Card role="group" aria-label={name} style={styles.card}>
			<View style={styles.row}>
				<View style={styles.text}>
					<Text
						variant="rowTitle"
						color={indexer.enabled ? "primary" : "secondary"}
						numberOfLines={2}
					>
						{name}
					</Text>
					<View style={styles.state}>
						<Icon glyph={icon} size={14} color={color} isBold />
						<Text variant="caption" color={color} style={styles.stateText}>
							{t(`indexers.state.${state}`)}
						</Text>
						<UnconfirmedBadge
							queryKey={createQueryKey(indexer.instanceId, "indexers")}
							itemKey={getIndexerItemKey(indexer)}
						/>
					</View>
				</View>
				{!hasLargeText && testButton}
				<Switch
					label={t("indexers.switchLabel", { name })}
					isOn={indexer.enabled}
					disabled={isWriteDisabled}
					onChange={(enabled) => setEnabled({ indexer, enabled })}
				/>
			</View>
			<Text variant="caption" color="secondary">
				{labels}
			</Text>
			{explanation !== "" && (
				<View style={styles.explanation}>
					<Text variant="caption">{explanation}</Text>
				</View>
			)}
			{hasLargeText && <View style={styles.action}>{testButton}</View>}
		</Card>
	);
}

export function IndexerCardSkeleton() {
	return (
		<Card style={styles.card}>
			<SkeletonLine variant="rowTitle" width="45%" />
			<SkeletonLine variant="caption" width="25%" />
			<SkeletonLine variant="caption" width="65%" />
		</Card>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: { flexGrow: 1, gap: 4, paddingVertical: 12 },
	row: { flexDirection: "row", alignItems: "center", gap: 12 },
	text: { flex: 1, gap: 2 },
	state: { flexDirection: "row", alignItems: "center", gap: 5 },
	stateText: { flexShrink: 1 },
	action: { marginTop: 4 },
	explanation: {
		marginTop: 4,
		paddingHorizontal: 12,
		paddingVertical: 8,
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.fill,
	},
}));
