import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

const GAP = 8;

type GridProps = { columnCount: number; columnGap?: number; children: ReactNode };

/** Equal columns for a bounded number of cards. A card with `flexGrow` fills its row's height. */
export function Grid({ columnCount, columnGap = GAP, children }: GridProps) {
	const cells = Children.toArray(children).filter(isValidElement);
	return (
		<View style={styles.grid(columnGap)}>
			{cells.map((cell) => (
				<View key={cell.key} style={styles.cell(columnCount, columnGap)}>
					{cell}
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	grid: (columnGap: number) => ({
		flexDirection: "row",
		flexWrap: "wrap",
		marginHorizontal: -columnGap / 2,
		marginVertical: -GAP / 2,
	}),
	cell: (columnCount: number, columnGap: number) => ({
		// The percentage is rounded down, so that the last cell of a row does not wrap.
		width: `${Math.floor(10_000 / columnCount) / 100}%`,
		paddingHorizontal: columnGap / 2,
		paddingVertical: GAP / 2,
	}),
});
