import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

const GAP = 8;

/** Equal columns for a bounded number of cards. A card with `flexGrow` fills its row's height. */
export function Grid({ columnCount, children }: { columnCount: number; children: ReactNode }) {
	const cells = Children.toArray(children).filter(isValidElement);
	return (
		<View style={styles.grid}>
			{cells.map((cell) => (
				<View key={cell.key} style={styles.cell(columnCount)}>
					{cell}
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	grid: { flexDirection: "row", flexWrap: "wrap", margin: -GAP / 2 },
	cell: (columnCount: number) => ({
		// Rounded down, so that the last cell of a row does not wrap.
		width: `${Math.floor(10_000 / columnCount) / 100}%`,
		padding: GAP / 2,
	}),
});
