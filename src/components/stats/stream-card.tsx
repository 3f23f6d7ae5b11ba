import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Poster } from "~/components/poster";
import { UnconfirmedBadge } from "~/components/unconfirmed-badge";
import { useInstanceLabel } from "~/hooks/use-instance-label";
import { formatDuration, formatPercent, joinLabels } from "~/i18n/format";
import type { Stream } from "~/models/stats/stats";
import { Badge } from "~/primitives/badge";
import { Card } from "~/primitives/card";
import { Pressable } from "~/primitives/pressable";
import { ProgressBar } from "~/primitives/progress-bar";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { createQueryKey } from "~/queries/query-keys";
import { getStreamItemKey } from "~/queries/stats/stream-writes";
import { formatBandwidth, formatSubtitle } from "./format";
import { StreamSheet } from "./stream-sheet";

const POSTER_WIDTH = 80;

const STATE_COLORS = { playing: "progress", paused: "secondary", buffering: "warning" } as const;
const METHOD_TONES = {
	direct_play: "success",
	direct_stream: "success",
	transcode: "warning",
} as const;

export function StreamCard({ stream }: { stream: Stream }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const instanceLabel = useInstanceLabel(stream.instanceId);
	const { title, state, method, progress, quality, bandwidthKbps } = stream;
	const percent = progress && (progress.positionSeconds / progress.durationSeconds) * 100;
	const timeLeft =
		progress &&
		t("stats.streams.timeLeft", {
			duration: formatDuration(progress.durationSeconds - progress.positionSeconds),
		});
	return (
		<Card role="group" aria-label={title} style={styles.card}>
			<Pressable
				role="button"
				onPress={() => openSheet(<StreamSheet stream={stream} />)}
				style={styles.content}
			>
				<Poster
					instanceId={stream.instanceId}
					location={stream.poster}
					title={title}
					width={POSTER_WIDTH}
				/>
				<View style={styles.body}>
					<View>
						<Text variant="rowTitle" numberOfLines={2}>
							{title}
						</Text>
						{stream.subtitle && (
							<Text variant="caption" color="secondary" numberOfLines={2}>
								{formatSubtitle(stream)}
							</Text>
						)}
						<Text variant="caption" numberOfLines={2}>
							{joinLabels(
								stream.userName,
								stream.playerName,
								stream.isRemote && t("stats.streams.remote"),
								instanceLabel,
							)}
						</Text>
					</View>
					<View style={styles.badges}>
						<Badge label={t(`stats.streams.method.${method}`)} tone={METHOD_TONES[method]} />
						{quality && <Badge label={quality} />}
						{bandwidthKbps !== null && <Badge label={formatBandwidth(bandwidthKbps)} />}
						<UnconfirmedBadge
							queryKey={createQueryKey(stream.instanceId, "streamActivity")}
							itemKey={getStreamItemKey(stream)}
						/>
					</View>
					<View style={styles.progress}>
						{percent !== null && <ProgressBar percent={percent} color={STATE_COLORS[state]} />}
						<View style={styles.progressText}>
							<Text variant="caption" color={STATE_COLORS[state]} isTabular>
								{joinLabels(
									t(`stats.streams.state.${state}`),
									percent !== null && formatPercent(percent),
								)}
							</Text>
							<Text variant="caption" color="secondary" isTabular>
								{timeLeft}
							</Text>
						</View>
					</View>
				</View>
			</Pressable>
		</Card>
	);
}

export function StreamCardSkeleton() {
	return (
		<Card style={[styles.card, styles.content]}>
			<Poster location={null} title={undefined} width={POSTER_WIDTH} />
			<View style={styles.body}>
				<SkeletonLine variant="rowTitle" width="60%" />
				<SkeletonLine variant="caption" width="40%" />
				<SkeletonLine variant="caption" width="75%" />
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexGrow: 1, padding: 12 },
	content: { flexGrow: 1, flexDirection: "row", alignItems: "center", gap: 12 },
	body: { flex: 1, gap: 7 },
	badges: { flexDirection: "row", flexWrap: "wrap", gap: 4 },
	progress: { gap: 4, marginTop: 2 },
	progressText: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		columnGap: 8,
	},
});
