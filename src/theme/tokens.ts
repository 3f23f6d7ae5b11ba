/**
 * On a theme change Unistyles updates native views while React keeps the earlier colours, and React
 * sends no update for a prop whose value seems unchanged. So no value of one theme may equal the value of
 * another token in the other theme.
 */
const darkColors = {
	background: "#1f1c1b",
	/** Opaque, for sheets, dialogs and toasts. */
	elevated: "#2c2928",
	surface: "rgba(255, 255, 255, 0.07)",
	/** A control or a placeholder on top of a surface. */
	fill: "rgba(255, 255, 255, 0.1)",
	bar: "rgba(31, 28, 27, 0.82)",
	scrim: "rgba(0, 0, 0, 0.6)",
	divider: "rgba(255, 255, 255, 0.12)",
	track: "#6b6765",
	primary: "#ffffff",
	secondary: "rgba(255, 255, 255, 0.66)",
	/** Text on `primary` or on a state colour. */
	inverted: "#1f1c1b",
	success: "#4ad295",
	warning: "#ffc24b",
	error: "#ff7a70",
	progress: "#6cb8ff",
	successSurface: "rgba(74, 210, 149, 0.13)",
	warningSurface: "rgba(255, 194, 75, 0.13)",
	errorSurface: "rgba(255, 122, 112, 0.12)",
	progressSurface: "rgba(108, 184, 255, 0.13)",
	/** Badges and text on artwork are the same in both themes. */
	artworkScrim: "rgba(0, 0, 0, 0.66)",
	onArtwork: "#fffffe",
};

const lightColors: typeof darkColors = {
	...darkColors,
	background: "#f2f0ee",
	elevated: "#f7f5f3",
	surface: "rgba(255, 255, 255, 0.8)",
	fill: "rgba(31, 28, 27, 0.07)",
	bar: "rgba(242, 240, 238, 0.86)",
	scrim: "rgba(0, 0, 0, 0.4)",
	divider: "rgba(0, 0, 0, 0.1)",
	track: "#b5b0ac",
	primary: "#201d1c",
	secondary: "rgba(31, 28, 27, 0.68)",
	inverted: "#fffefe",
	success: "#0f7a4a",
	warning: "#8a5a00",
	error: "#c22f25",
	progress: "#1565c0",
	successSurface: "#e6f5ec",
	warningSurface: "#faeed6",
	errorSurface: "#fcebe9",
	progressSurface: "#e6effa",
};

export const FONTS = {
	regular: "Rubik_400Regular",
	medium: "Rubik_500Medium",
	semiBold: "Rubik_600SemiBold",
};

export const SCREEN_MARGIN = 16;
export const MIN_TARGET_SIZE = 44;
export const READABLE_WIDTH = 640;
export const DISABLED_OPACITY = 0.42;
export const FADE_DURATION_MS = 200;

const shared = { radius: { control: 8, card: 16, full: 999 } };

export const THEMES = {
	dark: { ...shared, isDark: true, colors: darkColors },
	light: { ...shared, isDark: false, colors: lightColors },
};

export type StateColor = "success" | "warning" | "error" | "progress";

/** The colours that text and icons can take. */
export type ContentColor = "primary" | "secondary" | "inverted" | "onArtwork" | StateColor;

/** A device can report no scheme. */
export function toThemeName(colorScheme: string | null | undefined): keyof typeof THEMES {
	return colorScheme === "dark" ? "dark" : "light";
}
