import { use } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import { PaneWidthContext, useIsWindowWide } from "~/primitives/use-is-wide";
import { SCREEN_MARGIN } from "~/theme/tokens";

export const SIDEBAR_WIDTH = 224;
const MIN_CARD_WIDTH = 360;

/** A tile's caption, such as "Today · 21:00", must fit one line at 200% text. */
export const LARGE_TEXT_TILE_FACTOR = 1.75;

/** The width between a tab screen's margins. It is known on the first render, unlike a measured one. */
export function useContentWidth(): number {
	const { left, right } = useSafeAreaInsets();
	const sidebarWidth = useIsWindowWide() ? SIDEBAR_WIDTH : 0;
	const windowWidth = useWindowDimensions().width;
	const screenWidth = use(PaneWidthContext) ?? windowWidth - sidebarWidth - left - right;
	return screenWidth - 2 * SCREEN_MARGIN;
}

export function usePosterColumnCount(minColumnWidth: number): number {
	const columnCount = useContentWidth() / minColumnWidth;
	return useHasLargeText()
		? Math.max(2, Math.floor(columnCount / LARGE_TEXT_TILE_FACTOR))
		: Math.max(3, Math.floor(columnCount));
}

export function useCardColumnCount(): number {
	return Math.max(1, Math.floor(useContentWidth() / MIN_CARD_WIDTH));
}

export function useFitsTwoColumns(): boolean {
	return useCardColumnCount() >= 2;
}
