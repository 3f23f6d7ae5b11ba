import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Skeleton, SkeletonLine } from "./skeleton";

/** The placeholder of a `Row` with a subtitle, and with an icon unless `iconSize` is null. */
export function RowSkeleton({ iconSize = 22 }: { iconSize?: number | null }) {
	return (
		<View style={styles.row}>
			{iconSize !== null && <Skeleton width={iconSize} height={iconSize} />}
			<View style={styles.text}>
				<SkeletonLine variant="rowTitle" width="45%" />
				<SkeletonLine variant="caption" width="60%" />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10 },
	text: { flex: 1, gap: 1 },
});
