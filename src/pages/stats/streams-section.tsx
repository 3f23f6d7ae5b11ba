import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { AllClear } from "~/components/empty-state";
import { formatBandwidth } from "~/components/stats/format";
import { StreamCard, StreamCardSkeleton } from "~/components/stats/stream-card";
import { joinLabels } from "~/i18n/format";
import { type StreamActivity, sumBandwidthKbps } from "~/models/stats/stats";
import { Notice } from "~/primitives/notice";
import { Section } from "~/primitives/section";
import type { InstanceResults } from "~/queries/use-instance-queries";
import { Columns } from "./columns";

export function StreamsSection({ data, states, isLoading }: InstanceResults<StreamActivity>) {
	const { t } = useTranslation();
	const streams = data.flatMap((activity) => activity?.streams ?? []);
	const disconnectedInstances = states
		.map(({ instance }) => instance)
		.filter((_, index) => data[index]?.isPlexReachable === false);
	const bandwidthKbps = sumBandwidthKbps(streams);
	const totals = joinLabels(
		t("stats.streams.count", { count: streams.length }),
		bandwidthKbps && formatBandwidth(bandwidthKbps),
	);

	if (!isLoading && !data.some(Boolean)) return null;
	return (
		<Section title={t("stats.streams.title")} detail={streams.length > 0 ? totals : undefined}>
			<View style={styles.content}>
				{isLoading && <StreamCardSkeleton />}
				{disconnectedInstances.map(({ id, name }) => (
					<Notice
						key={id}
						tone="warning"
						title={t("stats.plexUnreachable.title", { name })}
						message={t("stats.plexUnreachable.message")}
					/>
				))}
				{!isLoading && streams.length === 0 && disconnectedInstances.length === 0 && (
					<AllClear states={states} isInline>
						<Notice tone="neutral" title={t("stats.streams.none")} />
					</AllClear>
				)}
				{streams.length > 0 && (
					<Columns>
						{streams.map((stream) => (
							<StreamCard key={`${stream.instanceId}/${stream.id}`} stream={stream} />
						))}
					</Columns>
				)}
			</View>
		</Section>
	);
}

const styles = StyleSheet.create({ content: { gap: 8 } });
