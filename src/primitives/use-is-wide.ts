import { createContext, use } from "react";
import { useWindowDimensions } from "react-native";

const WIDE_LAYOUT_MIN_WIDTH = 768;

/** The width of a list or a detail that shares the window with the other. Null for any other screen. */
export const PaneWidthContext = createContext<number | null>(null);

/** True where a sidebar replaces the tab bar and dialogs replace sheets. */
export function useIsWindowWide(): boolean {
	return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

/** Whether this screen has room for its wide layout. */
export function useIsWide(): boolean {
	const windowWidth = useWindowDimensions().width;
	return (use(PaneWidthContext) ?? windowWidth) >= WIDE_LAYOUT_MIN_WIDTH;
}
