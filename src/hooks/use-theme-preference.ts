import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { Appearance, Platform, useColorScheme } from "react-native";
import { UnistylesRuntime } from "react-native-unistyles";
import { themePreferenceAtom } from "~/state/appearance";
import { toThemeName } from "~/theme/tokens";

/** Unistyles' adaptive themes are not used: in a browser they can miss a change that coincides with a render. */
export function useThemePreference(): void {
	const preference = useAtomValue(themePreferenceAtom);
	const systemScheme = useColorScheme();
	const themeName = toThemeName(preference === "system" ? systemScheme : preference);
	// System UI, such as the share sheet and Android's navigation bar, follows this. Browsers lack it.
	useEffect(() => {
		if (Platform.OS !== "web")
			Appearance.setColorScheme(preference === "system" ? "unspecified" : preference);
	}, [preference]);
	useEffect(() => {
		UnistylesRuntime.setTheme(themeName);
	}, [themeName]);
}
