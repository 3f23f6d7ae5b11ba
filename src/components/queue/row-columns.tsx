import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** Two columns of equal width that fill the rest of a list row. */
export function RowColumns({ first, second }: { first: ReactNode; second: ReactNode }) {
	return (
		<View style={styles.columns}>
			<View style={styles.column}>{first}</View>
			<View style={styles.column}>{second}</View>
		</View>
	);
}

const styles = StyleSheet.create({
	columns: { flexGrow: 1, flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 24 },
	column: { flex: 1, gap: 2 },
});
