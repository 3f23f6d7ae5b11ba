import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useIsWide } from "~/hooks/use-is-wide";
import { SCREEN_MARGIN } from "~/theme/tokens";

export function useRowTileWidth(): number {
	return useIsWide() ? 140 : 108;
}

/** A horizontal row of tiles that scrolls to the screen's edges. */
export function PosterRow({ children }: { children: ReactNode }) {
	return (
		<ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroller}>
			<View style={styles.row}>{children}</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	scroller: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
	row: { flexDirection: "row", gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
