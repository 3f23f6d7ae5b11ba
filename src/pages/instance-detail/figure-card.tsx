import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { getMainFigure, toMegabits } from "~/components/overview/figure-text";
import { formatBytes, formatCount, type Quantity } from "~/i18n/format";
import { Card } from "~/primitives/card";
import { Skeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import type { Figures, InstanceOverview } from "~/queries/overview";

function listOtherCounts(figures: Figures) {
	switch (figures.capability) {
		case "library":
			return [
				["missing", figures.titles?.missingCount],
				["queued", figures.queueCount],
				["onDisk", figures.titles?.sizeBytes],
			] as const;
		case "downloads":
			return [
				["active", figures.activeCount],
				["seeding", figures.seedingCount || undefined],
			] as const;
		case "indexers":
			return [
				["enabled", figures.enabledCount],
				["failing", figures.failingCount],
			] as const;
		case "subtitles":
			return [
				["episodes", figures.missingEpisodeCount],
				["films", figures.missingFilmCount],
			] as const;
		case "requests":
			return [["approved", figures.approvedCount]] as const;
		case "stats":
			return [
				["transcodes", figures.transcodeCount],
				["bandwidth", toMegabits(figures.bandwidthKbps)],
			] as const;
	}
}

export function FigureCard({
	overview: { instance, figures, failure },
}: {
	overview: InstanceOverview;
}) {
	const { t } = useTranslation();
	if (!figures) return failure ? null : <Skeleton height={74} radius={16} />;
	const otherFigures = listOtherCounts(figures).flatMap(([name, count]): Quantity[] =>
		count === undefined
			? []
			: [
					{
						value: name === "onDisk" ? formatBytes(count) : formatCount(count),
						unit: t(`instanceDetail.figure.${name}`),
					},
				],
	);
	const quantities = [getMainFigure(instance.type, figures) ?? [], otherFigures].flat();
	return (
		<Card style={styles.card}>
			{quantities.map(({ value, unit }) => (
				<View key={unit} accessible style={styles.tile}>
					<Text variant="figure" isTabular>
						{value}
					</Text>
					<Text variant="caption" color="secondary">
						{unit}
					</Text>
				</View>
			))}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { flexDirection: "row", flexWrap: "wrap", gap: 12 },
	tile: { flexGrow: 1, alignItems: "center" },
});
