import { StyleSheet } from "react-native-unistyles";
import { THEMES } from "./tokens";

type AppThemes = typeof THEMES;

declare module "react-native-unistyles" {
	export interface UnistylesThemes extends AppThemes {}
}

StyleSheet.configure({ themes: THEMES, settings: { adaptiveThemes: true } });
