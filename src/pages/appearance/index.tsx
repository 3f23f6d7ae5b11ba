import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { ChoiceMark } from "~/primitives/choice-row";
import { Pressable } from "~/primitives/pressable";
import { RowGroup } from "~/primitives/row-group";
import { Text } from "~/primitives/text";
import { THEME_PREFERENCES, themePreferenceAtom } from "~/state/appearance";
import { ThemePreview } from "./theme-preview";

export function AppearancePage() {
	const { t } = useTranslation();
	const [selectedPreference, setPreference] = useAtom(themePreferenceAtom);
	return (
		<Screen title={t("navigation.appearance")}>
			<ScreenScroll isNarrow>
				<RowGroup title={t("appearance.theme")} footnote={t("appearance.note")}>
					<View role="radiogroup" aria-label={t("appearance.theme")} style={styles.options}>
						{THEME_PREFERENCES.map((preference) => {
							const isSelected = preference === selectedPreference;
							return (
								<Pressable
									key={preference}
									role="radio"
									aria-checked={isSelected}
									onPress={() => setPreference(preference)}
									style={styles.option}
								>
									<View style={styles.preview(isSelected)}>
										<ThemePreview preference={preference} />
									</View>
									<Text variant="label" align="center">
										{t(`appearance.${preference}`)}
									</Text>
									<ChoiceMark isSelected={isSelected} />
								</Pressable>
							);
						})}
					</View>
				</RowGroup>
			</ScreenScroll>
		</Screen>
	);
}

const styles = StyleSheet.create((theme) => ({
	options: { flexDirection: "row", gap: 12, paddingVertical: 14 },
	option: { flex: 1, alignItems: "center", gap: 8 },
	preview: (isSelected: boolean) => ({
		width: "100%",
		aspectRatio: 2 / 3,
		overflow: "hidden",
		borderWidth: 2,
		borderRadius: 12,
		borderColor: isSelected ? theme.colors.primary : theme.colors.divider,
	}),
}));
