import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useWriteDisabledReasonGetter } from "~/hooks/use-write-disabled-reason";
import { formatDuration, joinLabels, splitSpeed } from "~/i18n/format";
import { getPauseAllAction } from "~/models/queue/pause-all";
import { type PauseAction, summarizeRows } from "~/models/queue/queue-row";
import { Card } from "~/primitives/card";
import { playConfirmHaptic } from "~/primitives/haptics";
import { IconButton } from "~/primitives/icon-button";
import { Pressable } from "~/primitives/pressable";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { setAllPaused } from "~/queries/queue/queue-writes";
import type { Queue } from "~/queries/queue/use-queue";
import { useRuntime } from "~/runtime/app-runtime";
import { PAUSE_ICONS } from "./row-menu";
import { Sparkline } from "./sparkline";
import { useSpeedHistory } from "./use-speed-history";

function getSpeedStatus({ states, staleIds, clients }: Queue, downloadingCount: number) {
	if (staleIds.size === states.length) return "cached";
	if (getPauseAllAction(clients) === "resume") return "paused";
	return downloadingCount > 0 ? "downloading" : "idle";
}

function PauseAllButton({ queue }: { queue: Queue }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const getDisabledReason = useWriteDisabledReasonGetter();
	const clients = queue.clients.filter(({ instanceId }) => !getDisabledReason(instanceId));
	const action = getPauseAllAction(clients);
	const { mutate } = useMutation({
		mutationFn: (chosenAction: PauseAction) => setAllPaused(runtime, clients, chosenAction),
	});
	return (
		<IconButton
			icon={PAUSE_ICONS[action ?? "pause"]}
			label={t(`queue.speed.${action ?? "pause"}All`)}
			shape="circle"
			isBold={action !== "resume"}
			disabled={action === null}
			onPress={() => {
				playConfirmHaptic();
				if (action) mutate(action);
			}}
		/>
	);
}

type SpeedCardProps = {
	/** The result of `useQueue`. */
	queue: Queue;
	/** Makes the figures a button. */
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
	const status = getSpeedStatus(queue, downloadingCount);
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
						? t("queue.speed.waitingCount", { count: waitingCount })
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
			{clients.length > 0 && <PauseAllButton queue={queue} />}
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
