import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { UnistylesRuntime } from "react-native-unistyles";
import { themePreferenceAtom } from "~/state/appearance";

export function useThemePreference(): void {
	const preference = useAtomValue(themePreferenceAtom);
	useEffect(() => {
		UnistylesRuntime.setAdaptiveThemes(preference === "system");
		if (preference !== "system") UnistylesRuntime.setTheme(preference);
	}, [preference]);
}
