import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { Appearance, Platform, useColorScheme } from "react-native";
import { UnistylesRuntime } from "react-native-unistyles";
import { type ThemePreference, themePreferenceAtom } from "~/state/appearance";
import type { Store } from "~/state/dependencies";
import { toThemeName } from "~/theme/tokens";

/**
 * Sets the colour scheme of system UI, such as the share sheet and Android's navigation bar.
 * Browsers lack `Appearance.setColorScheme`.
 */
function setSystemAppearance(preference: ThemePreference): void {
	if (Platform.OS !== "web")
		Appearance.setColorScheme(preference === "system" ? "unspecified" : preference);
}

/** Called before the first render, so that the first frame already has the saved theme. */
export function applySavedTheme(store: Store): void {
	const preference = store.get(themePreferenceAtom);
	if (preference === "system") return;
	setSystemAppearance(preference);
	UnistylesRuntime.setTheme(preference);
}

/** Unistyles' adaptive themes are not used: in a browser they can miss a change that coincides with a render. */
export function useThemePreference(): void {
	const preference = useAtomValue(themePreferenceAtom);
	const systemScheme = useColorScheme();
	const themeName = toThemeName(preference === "system" ? systemScheme : preference);
	useEffect(() => setSystemAppearance(preference), [preference]);
	useEffect(() => {
		UnistylesRuntime.setTheme(themeName);
	}, [themeName]);
}
