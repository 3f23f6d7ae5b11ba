import { Children, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFitsTwoColumns } from "~/hooks/use-content-width";

const HORIZONTAL_PADDING = 8;
const VERTICAL_PADDING = 4;

/** Puts two children on each line of a wide screen. A single child takes the full width. */
export function Columns({ children }: { children: ReactNode }) {
	const cells = Children.toArray(children).filter(isValidElement);
	const hasTwoColumns = useFitsTwoColumns() && cells.length > 1;
	return (
		<View style={styles.columns}>
			{cells.map((child) => (
				<View key={child.key} style={styles.cell(hasTwoColumns)}>
					{child}
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	columns: {
		flexDirection: "row",
		flexWrap: "wrap",
		marginHorizontal: -HORIZONTAL_PADDING,
		marginVertical: -VERTICAL_PADDING,
	},
	cell: (isHalfWidth: boolean) => ({
		width: isHalfWidth ? "50%" : "100%",
		paddingHorizontal: HORIZONTAL_PADDING,
		paddingVertical: VERTICAL_PADDING,
	}),
});
