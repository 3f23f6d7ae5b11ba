import { Children, type ReactNode, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { LARGE_TEXT_TILE_FACTOR } from "~/hooks/use-content-width";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import { useIsWide } from "~/primitives/use-is-wide";
import { SCREEN_MARGIN } from "~/theme/tokens";

/** The number of tiles mounted beyond the screen's edge before the first scroll. */
const EXTRA_TILE_COUNT = 2;

export function useRowTileWidth(): number {
	const width = useIsWide() ? 140 : 108;
	return useHasLargeText() ? width * LARGE_TEXT_TILE_FACTOR : width;
}

/**
 * A horizontal row of tiles that scrolls to the screen's edges. The tiles beyond `EXTRA_TILE_COUNT`
 * are mounted at the first scroll.
 */
export function PosterRow({ children }: { children: ReactNode }) {
	const [hasScrolled, setHasScrolled] = useState(false);
	const initialTileCount =
		Math.ceil(useWindowDimensions().width / useRowTileWidth()) + EXTRA_TILE_COUNT;
	const tiles = Children.toArray(children);
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			scrollEventThrottle={100}
			onScroll={() => setHasScrolled(true)}
			style={styles.scroller}
		>
			<View style={styles.row}>{hasScrolled ? tiles : tiles.slice(0, initialTileCount)}</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	scroller: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
	row: { flexDirection: "row", gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
