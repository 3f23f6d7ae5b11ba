import { useFontScale } from "./font-scale";

const LARGE_FONT_SCALE = 1.5;

/** Whether the system's text size leaves no room for two columns of text on a phone. */
export function useHasLargeText(): boolean {
	return useFontScale() >= LARGE_FONT_SCALE;
}
