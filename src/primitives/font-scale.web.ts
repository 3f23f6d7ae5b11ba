import { useSyncExternalStore } from "react";

const DEFAULT_ROOT_FONT_SIZE = 16;

function readFontScale(): number {
	const { fontSize } = getComputedStyle(document.documentElement);
	return Number.parseFloat(fontSize) / DEFAULT_ROOT_FONT_SIZE;
}

/** Cached, because `getComputedStyle` forces a style recalculation. */
let fontScale = readFontScale();
window.addEventListener("resize", () => {
	fontScale = readFontScale();
});

function subscribeToResize(onResize: () => void): () => void {
	window.addEventListener("resize", onResize);
	return () => window.removeEventListener("resize", onResize);
}

/** The browser's font size setting. react-native-web's own `fontScale` is always 1. */
export function useFontScale(): number {
	return useSyncExternalStore(subscribeToResize, () => fontScale);
}

/** Returns a CSS length, which react-native-web accepts where React Native's types require a number. */
export function toScalableSize(points: number, maxFontScale: number): number {
	const length = `min(${points / DEFAULT_ROOT_FONT_SIZE}rem, ${points * maxFontScale}px)`;
	return length as unknown as number;
}
