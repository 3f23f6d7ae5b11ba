import { useTranslation } from "react-i18next";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { memoizeByValue } from "~/components/memoize-by-value";
import { formatDuration, joinLabels, type Quantity, splitSpeed } from "~/i18n/format";
import { summarizeRows } from "~/models/queue/queue-row";
import { Card } from "~/primitives/card";
import { Pressable } from "~/primitives/pressable";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import type { Queue } from "~/queries/queue/use-queue";
import { isAnyInstancePending } from "~/queries/use-instance-queries";
import { PauseAllButtons, usePauseAllTargets } from "./pause-all-buttons";
import { Sparkline } from "./sparkline";
import { useSpeedHistory } from "./use-speed-history";

const TILE_CHART_HEIGHT = 28;

function getSpeedStatus(
	{ states, staleIds, clients }: Queue,
	downloadingCount: number,
	canResumeAll: boolean,
) {
	if (staleIds.size === states.length) return "cached";
	if (downloadingCount > 0) return "downloading";
	if (canResumeAll || clients.some(({ transfer }) => transfer.isPaused)) return "paused";
	// "Idle" states that no instance is downloading, so it needs a successful read of each.
	return staleIds.size > 0 || isAnyInstancePending(states) ? "incomplete" : "idle";
}

type SpeedSummary = {
	status: ReturnType<typeof getSpeedStatus>;
	speed: Quantity;
	/** The number of downloads and their time left. */
	detail: string;
	/** Null while the speed is a cached one. */
	history: number[] | null;
	pauseAllTargets: ReturnType<typeof usePauseAllTargets>;
};

function useSpeedSummary(queue: Queue): SpeedSummary {
	const { t } = useTranslation();
	const { rows, states, staleIds, isLoading } = queue;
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
	const detail = joinLabels(
		downloadingCount > 0 && t("queue.speed.downloadingCount", { count: downloadingCount }),
		downloadingCount > 0 &&
			etaSeconds !== null &&
			t("queue.speed.eta", { duration: formatDuration(etaSeconds) }),
		downloadingCount === 0 &&
			(waitingCount > 0 || status !== "incomplete") &&
			t("queue.speed.waitingCount", { count: waitingCount }),
	);
	return {
		status,
		speed: splitSpeed(speedBps),
		detail,
		history: isCached ? null : speeds,
		pauseAllTargets,
	};
}

type SpeedTextProps = Pick<SpeedSummary, "status" | "speed" | "detail"> & { isCompact: boolean };

function SpeedText({ status, speed, detail, isCompact }: SpeedTextProps) {
	const { t } = useTranslation();
	return (
		<>
			<Text variant="caption" color={status === "paused" ? "warning" : "secondary"}>
				{t(`queue.speed.${status}`)}
			</Text>
			<Text variant={isCompact ? "metric" : "title"} isTabular>
				{speed.value}
				<Text variant={isCompact ? "caption" : "body"} color="secondary">
					{" "}
					{speed.unit}
				</Text>
			</Text>
			<Text variant="caption" color="secondary" isTabular>
				{detail}
			</Text>
		</>
	);
}

const MemoizedSpeedText = memoizeByValue(SpeedText);
const MemoizedPauseAllButtons = memoizeByValue(PauseAllButtons);

function SpeedSkeleton() {
	return (
		<View style={styles.skeleton}>
			<SkeletonLine variant="caption" width={80} />
			<SkeletonLine variant="title" width={110} />
			<SkeletonLine variant="caption" width={120} />
		</View>
	);
}

/** The total speed of `queue`, the result of `useQueue`, with its recent history and Pause all. */
export function SpeedCard({ queue, style }: { queue: Queue; style?: StyleProp<ViewStyle> }) {
	const { history, pauseAllTargets, ...text } = useSpeedSummary(queue);
	const hasLargeText = useHasLargeText();
	return (
		<Card style={[styles.card, style]}>
			{queue.isLoading ? (
				<SpeedSkeleton />
			) : (
				<>
					<View style={hasLargeText ? styles.fill : styles.metrics}>
						<MemoizedSpeedText {...text} isCompact={hasLargeText} />
					</View>
					{!hasLargeText && (
						<View style={styles.chart}>{history && <Sparkline values={history} />}</View>
					)}
				</>
			)}
			{queue.clients.length > 0 && <MemoizedPauseAllButtons targets={pauseAllTargets} />}
		</Card>
	);
}

/** `SpeedCard` for half of a phone's width: the history is drawn along its lower edge. */
export function SpeedTile({ queue, onPress }: { queue: Queue; onPress(): void }) {
	const { history, pauseAllTargets, ...text } = useSpeedSummary(queue);
	return (
		<View style={styles.tile}>
			<View style={styles.tileChart}>
				{history && !queue.isLoading && <Sparkline values={history} height={TILE_CHART_HEIGHT} />}
			</View>
			{queue.isLoading ? (
				<View style={styles.tileContent}>
					<SpeedSkeleton />
				</View>
			) : (
				<Pressable onPress={onPress} style={styles.tileContent}>
					<MemoizedSpeedText {...text} isCompact />
				</Pressable>
			)}
			<View style={styles.tileButtons}>
				{queue.clients.length > 0 && <MemoizedPauseAllButtons targets={pauseAllTargets} />}
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: { flexDirection: "row", alignItems: "center", gap: 12 },
	metrics: { flexShrink: 1, minWidth: 144 },
	fill: { flex: 1 },
	skeleton: { flexGrow: 1 },
	chart: { flex: 1, minWidth: 48 },
	tile: {
		flexGrow: 1,
		overflow: "hidden",
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.surface,
	},
	tileContent: { flexGrow: 1, padding: 12, paddingBottom: TILE_CHART_HEIGHT + 4 },
	tileChart: { position: "absolute", left: 0, right: 0, bottom: 0 },
	tileButtons: { position: "absolute", top: 8, right: 8, gap: 4 },
}));
