import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";
import { useFontScale } from "./font-scale";

const WIDE_LAYOUT_MIN_WIDTH = 768;
const REGULAR_LAYOUT_MIN_WIDTH = 340;

/** The width of a list or a detail that shares the window with the other. Null for any other screen. */
export const PaneWidthContext = createContext<number | null>(null);

/** True where a sidebar replaces the tab bar and dialogs replace sheets. */
export function useIsWindowWide(): boolean {
	return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

function useScreenWidth(): number {
	const windowWidth = useWindowDimensions().width;
	return use(PaneWidthContext) ?? windowWidth;
}

/** Whether this screen has room for its wide layout. */
export function useIsWide(): boolean {
	return useScreenWidth() >= WIDE_LAYOUT_MIN_WIDTH;
}

/** Whether a line holds less text than on a regular phone, because of the screen's width or the text size. */
export function useIsNarrow(): boolean {
	return useScreenWidth() / useFontScale() < REGULAR_LAYOUT_MIN_WIDTH;
}
