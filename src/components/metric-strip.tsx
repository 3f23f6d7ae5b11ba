import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "~/primitives/card";
import { Text } from "~/primitives/text";

export type Metric = { value: string; label: string };

/** A card of values side by side, each above its label. */
export function MetricStrip({ metrics }: { metrics: Metric[] }) {
	if (metrics.length === 0) return null;
	return (
		<Card style={styles.card}>
			{metrics.map(({ value, label }) => (
				<View key={label} accessible style={styles.metric}>
					<Text variant="section" isTabular>
						{value}
					</Text>
					<Text variant="caption" color="secondary">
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
	metric: { flexGrow: 1, minWidth: 60, alignItems: "center" },
});
