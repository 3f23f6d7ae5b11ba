import { use } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { PaneWidthContext, useIsWindowWide } from "~/primitives/use-is-wide";
import { SCREEN_MARGIN } from "~/theme/tokens";

export const SIDEBAR_WIDTH = 224;
const MIN_POSTER_COLUMN_COUNT = 3;
const MIN_CARD_WIDTH = 360;

/** The width between a tab screen's margins. It is known on the first render, unlike a measured one. */
export function useContentWidth(): number {
	const { left, right } = useSafeAreaInsets();
	const sidebarWidth = useIsWindowWide() ? SIDEBAR_WIDTH : 0;
	const windowWidth = useWindowDimensions().width;
	const screenWidth = use(PaneWidthContext) ?? windowWidth - sidebarWidth - left - right;
	return screenWidth - 2 * SCREEN_MARGIN;
}

export function usePosterColumnCount(minColumnWidth: number): number {
	return Math.max(MIN_POSTER_COLUMN_COUNT, Math.floor(useContentWidth() / minColumnWidth));
}

export function useCardColumnCount(): number {
	return Math.max(1, Math.floor(useContentWidth() / MIN_CARD_WIDTH));
}

export function useFitsTwoColumns(): boolean {
	return useCardColumnCount() >= 2;
}
