import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useIsWide } from "~/hooks/use-is-wide";
import type { InstanceOverview } from "~/queries/overview";
import { InstanceCard } from "./instance-card";

const GAP = 8;
/** Beside the sidebar, each column takes about this much of the window's width. */
const WINDOW_WIDTH_PER_COLUMN = 270;
const SINGLE_COLUMN_FONT_SCALE = 1.5;

export function CardGrid({ overviews }: { overviews: InstanceOverview[] }) {
	const { width, fontScale } = useWindowDimensions();
	const phoneColumnCount = fontScale >= SINGLE_COLUMN_FONT_SCALE ? 1 : 2;
	const columnCount = useIsWide() ? Math.floor(width / WINDOW_WIDTH_PER_COLUMN) : phoneColumnCount;
	return (
		<View style={styles.grid}>
			{overviews.map((overview) => (
				<View key={overview.instance.id} style={styles.cell(columnCount)}>
					<InstanceCard overview={overview} />
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", margin: -GAP / 2 },
	cell: (columnCount: number) => ({
		width: `${Math.floor(10_000 / columnCount) / 100}%`,
		padding: GAP / 2,
	}),
});
