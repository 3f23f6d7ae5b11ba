import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useCardColumnCount } from "~/components/card-list";
import { joinFacts } from "~/i18n/format";
import { type StreamActivity, sumBandwidthKbps } from "~/models/stats";
import { ChartIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { Section } from "~/primitives/section";
import { Skeleton } from "~/primitives/skeleton";
import type { InstanceResults } from "~/queries/use-instance-queries";
import { formatBandwidth } from "./format";
import { StreamCard } from "./stream-card";

export function StreamsSection({ data, states, isLoading }: InstanceResults<StreamActivity>) {
	const { t } = useTranslation();
	const columnCount = useCardColumnCount();
	const streams = data.flatMap((activity) => activity?.streams ?? []);
	const disconnectedInstances = states
		.map(({ instance }) => instance)
		.filter((_, index) => data[index]?.isPlexReachable === false);
	const bandwidthKbps = sumBandwidthKbps(streams);
	const totals = joinFacts(
		t("stats.streams.count", { count: streams.length }),
		bandwidthKbps && formatBandwidth(bandwidthKbps),
	);

	if (!isLoading && !data.some(Boolean)) return null;
	return (
		<Section title={t("stats.streams.title")} detail={streams.length > 0 ? totals : undefined}>
			<View style={styles.content}>
				{isLoading && <Skeleton height={144} radius={16} />}
				{disconnectedInstances.map(({ id, name }) => (
					<Notice
						key={id}
						tone="warning"
						title={t("stats.plexUnreachable.title", { name })}
						message={t("stats.plexUnreachable.message")}
					/>
				))}
				{streams.length === 0 && data.some((activity) => activity?.isPlexReachable) && (
					<Notice tone="neutral" icon={ChartIcon} title={t("stats.streams.none")} />
				)}
				{streams.length > 0 && (
					<View style={styles.grid}>
						{streams.map((stream) => (
							<View key={`${stream.instanceId}/${stream.id}`} style={styles.cell(columnCount)}>
								<StreamCard stream={stream} />
							</View>
						))}
					</View>
				)}
			</View>
		</Section>
	);
}

const styles = StyleSheet.create({
	content: { gap: 8 },
	grid: { flexDirection: "row", flexWrap: "wrap", margin: -4 },
	cell: (columnCount: number) => ({ width: `${100 / columnCount}%`, padding: 4 }),
});
