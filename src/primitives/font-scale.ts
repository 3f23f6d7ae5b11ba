import { useWindowDimensions } from "react-native";

/** The user's text size, where 1 is the system's default. */
export function useFontScale(): number {
	return useWindowDimensions().fontScale;
}

/** A font size or line height that follows the user's text size. iOS and Android scale it themselves. */
export function toScalableSize(points: number, _maxFontScale: number): number {
	return points;
}
