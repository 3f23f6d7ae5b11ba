import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFitsTwoColumns } from "~/components/card-list";

const CELL_PADDING = 4;

/** Stacks its children on a phone, and puts two on each line of a wide screen. */
export function Columns({ children }: { children: ReactNode }) {
	const fitsTwoColumns = useFitsTwoColumns();
	return (
		<View style={styles.columns}>
			{Children.toArray(children)
				.filter(isValidElement)
				.map((child) => (
					<View key={child.key} style={styles.cell(fitsTwoColumns)}>
						{child}
					</View>
				))}
		</View>
	);
}

const styles = StyleSheet.create({
	columns: { flexDirection: "row", flexWrap: "wrap", margin: -CELL_PADDING },
	cell: (isHalfWidth: boolean) => ({ width: isHalfWidth ? "50%" : "100%", padding: CELL_PADDING }),
});
