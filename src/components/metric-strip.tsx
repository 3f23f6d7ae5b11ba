import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "~/primitives/card";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";

const MAX_LARGE_TEXT_COLUMN_COUNT = 3;

export type Metric = { value: string; label: string };

/** A card of values side by side, each above its label. With large text, a longer list forms two columns. */
export function MetricStrip({ metrics }: { metrics: Metric[] }) {
	const hasTwoColumns = useHasLargeText() && metrics.length > MAX_LARGE_TEXT_COLUMN_COUNT;
	if (metrics.length === 0) return null;
	return (
		<Card style={styles.card}>
			{metrics.map(({ value, label }) => (
				<View key={label} accessible style={styles.metric(hasTwoColumns)}>
					<Text variant="section" align="center" isTabular>
						{value}
					</Text>
					<Text variant="caption" color="secondary" align="center">
						{label}
					</Text>
				</View>
			))}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: {
		flexDirection: "row",
		flexWrap: "wrap",
		gap: 8,
		paddingVertical: 10,
		paddingHorizontal: 8,
	},
	metric: (hasTwoColumns: boolean) => ({
		flexGrow: 1,
		flexBasis: hasTwoColumns ? "45%" : "auto",
		minWidth: 60,
		alignItems: "center",
	}),
});
