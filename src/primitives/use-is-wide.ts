import { useWindowDimensions } from "react-native";

const WIDE_LAYOUT_MIN_WIDTH = 768;

/** True where a sidebar replaces the tab bar and dialogs replace sheets. */
export function useIsWide(): boolean {
	return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}
