import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { formatDuration, joinLabels, splitSpeed } from "~/i18n/format";
import { summarizeRows } from "~/models/queue/queue-row";
import { Card } from "~/primitives/card";
import { Pressable } from "~/primitives/pressable";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import type { Queue } from "~/queries/queue/use-queue";
import { isAnyInstancePending } from "~/queries/use-instance-queries";
import { PauseAllButtons, usePauseAllTargets } from "./pause-all-buttons";
import { Sparkline } from "./sparkline";
import { useSpeedHistory } from "./use-speed-history";

function getSpeedStatus(
	{ states, staleIds, clients }: Queue,
	downloadingCount: number,
	canResumeAll: boolean,
) {
	if (staleIds.size === states.length) return "cached";
	if (downloadingCount > 0) return "downloading";
	if (canResumeAll || clients.some(({ transfer }) => transfer.isPaused)) return "paused";
	// "Idle" speaks for every instance, so it needs a successful read of each.
	return staleIds.size > 0 || isAnyInstancePending(states) ? "incomplete" : "idle";
}

type SpeedCardProps = {
	/** The result of `useQueue`. */
	queue: Queue;
	/** Makes the speed and its chart a button. */
	onPress?: () => void;
	style?: StyleProp<ViewStyle>;
};

/** The total speed with its recent history, and Pause all. */
export function SpeedCard({ queue, onPress, style }: SpeedCardProps) {
	const { t } = useTranslation();
	const { rows, states, staleIds, clients, isLoading } = queue;
	const liveStates = states.filter(({ instance }) => !staleIds.has(instance.id));
	const isCached = liveStates.length === 0;
	// The cached speed of a failed instance is not part of a live total.
	const { speedBps, downloadingCount, waitingCount, etaSeconds } = summarizeRows(
		isCached ? rows : rows.filter(({ sourceId }) => !staleIds.has(sourceId)),
	);
	const speeds = useSpeedHistory(
		states.map(({ instance }) => instance.id).join(),
		speedBps,
		isCached || isLoading ? null : Math.max(...liveStates.map(({ updatedAt }) => updatedAt ?? 0)),
	);
	const pauseAllTargets = usePauseAllTargets(queue);
	const status = getSpeedStatus(queue, downloadingCount, pauseAllTargets.resume.length > 0);
	const { value, unit } = splitSpeed(speedBps);

	const metrics = isLoading ? (
		<View style={styles.skeleton}>
			<SkeletonLine variant="caption" width={80} />
			<SkeletonLine variant="title" width={110} />
			<SkeletonLine variant="caption" width={130} />
		</View>
	) : (
		<>
			<View style={styles.metrics}>
				<Text variant="caption" color={status === "paused" ? "warning" : "secondary"}>
					{t(`queue.speed.${status}`)}
				</Text>
				<Text variant="title" isTabular>
					{value}
					<Text color="secondary"> {unit}</Text>
				</Text>
				<Text variant="caption" color="secondary" isTabular>
					{downloadingCount === 0
						? (waitingCount > 0 || status !== "incomplete") &&
							t("queue.speed.waitingCount", { count: waitingCount })
						: joinLabels(
								t("queue.speed.downloadingCount", { count: downloadingCount }),
								etaSeconds !== null &&
									t("queue.speed.eta", { duration: formatDuration(etaSeconds) }),
							)}
				</Text>
			</View>
			<View style={styles.chart}>{!isCached && <Sparkline values={speeds} />}</View>
		</>
	);
	return (
		<Card style={[styles.card, style]}>
			{onPress && !isLoading ? (
				<Pressable onPress={onPress} style={styles.content}>
					{metrics}
				</Pressable>
			) : (
				<View style={styles.content}>{metrics}</View>
			)}
			{clients.length > 0 && <PauseAllButtons targets={pauseAllTargets} />}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", alignItems: "center", gap: 12 },
	content: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12 },
	metrics: { flexShrink: 1, minWidth: 144 },
	skeleton: { flex: 1 },
	chart: { flex: 1, minWidth: 48 },
});
