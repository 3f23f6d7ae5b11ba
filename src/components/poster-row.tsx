import { Children, isValidElement, type ReactNode } from "react";
import { FlatList, useWindowDimensions } from "react-native";
import { useIsWide } from "~/hooks/use-is-wide";
import { SCREEN_MARGIN } from "~/theme/tokens";

/** In screen widths: the visible one, and half of one to each side. */
const MOUNTED_WIDTH_COUNT = 2;

export function useRowTileWidth(): number {
	return useIsWide() ? 140 : 108;
}

/** A horizontal row of tiles that scrolls to the screen's edges. A tile loads its poster as it nears the view. */
export function PosterRow({ children }: { children: ReactNode }) {
	const visibleTileCount = Math.ceil(useWindowDimensions().width / useRowTileWidth());
	return (
		<FlatList
			horizontal
			data={Children.toArray(children).filter(isValidElement)}
			keyExtractor={(tile) => String(tile.key)}
			renderItem={({ item }) => item}
			initialNumToRender={visibleTileCount}
			windowSize={MOUNTED_WIDTH_COUNT}
			showsHorizontalScrollIndicator={false}
			style={{ flexGrow: 0, marginHorizontal: -SCREEN_MARGIN }}
			contentContainerStyle={{ gap: 8, paddingHorizontal: SCREEN_MARGIN }}
		/>
	);
}
