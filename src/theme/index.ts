import { Appearance } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { THEMES, toThemeName } from "./tokens";

type AppThemes = typeof THEMES;

declare module "react-native-unistyles" {
	export interface UnistylesThemes extends AppThemes {}
}

StyleSheet.configure({
	themes: THEMES,
	settings: { initialTheme: toThemeName(Appearance.getColorScheme()) },
});
