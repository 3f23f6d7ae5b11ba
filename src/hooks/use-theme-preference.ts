import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { useColorScheme } from "react-native";
import { UnistylesRuntime } from "react-native-unistyles";
import { themePreferenceAtom } from "~/state/appearance";
import { toThemeName } from "~/theme/tokens";

/** Unistyles' adaptive themes are not used: in a browser they can miss a change that coincides with a render. */
export function useThemePreference(): void {
	const preference = useAtomValue(themePreferenceAtom);
	const systemScheme = useColorScheme();
	const themeName = toThemeName(preference === "system" ? systemScheme : preference);
	useEffect(() => {
		UnistylesRuntime.setTheme(themeName);
	}, [themeName]);
}
