import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { BYTE_UNIT_SYSTEMS } from "~/models/byte-units";
import { ChoiceMark, ChoiceRow } from "~/primitives/choice-row";
import { Pressable } from "~/primitives/pressable";
import { RowGroup } from "~/primitives/row-group";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import { byteUnitSystemAtom, THEME_PREFERENCES, themePreferenceAtom } from "~/state/appearance";
import { ThemePreview } from "./theme-preview";

export function AppearancePage() {
	const { t } = useTranslation();
	const [selectedPreference, setPreference] = useAtom(themePreferenceAtom);
	const [selectedSystem, setSystem] = useAtom(byteUnitSystemAtom);
	const isStacked = useHasLargeText();
	return (
		<Screen title={t("navigation.appearance")}>
			<ScreenScroll isNarrow>
				<RowGroup title={t("appearance.theme")} footnote={t("appearance.note")}>
					<View
						role="radiogroup"
						aria-label={t("appearance.theme")}
						style={styles.options(isStacked)}
					>
						{THEME_PREFERENCES.map((preference) => {
							const isSelected = preference === selectedPreference;
							return (
								<Pressable
									key={preference}
									role="radio"
									aria-checked={isSelected}
									onPress={() => setPreference(preference)}
									style={styles.option(isStacked)}
								>
									<View style={styles.preview(isSelected, isStacked)}>
										<ThemePreview preference={preference} />
									</View>
									<Text
										variant="label"
										align={isStacked ? undefined : "center"}
										style={styles.label}
									>
										{t(`appearance.${preference}`)}
									</Text>
									<ChoiceMark isSelected={isSelected} />
								</Pressable>
							);
						})}
					</View>
				</RowGroup>
				<RowGroup title={t("appearance.sizes.title")}>
					{BYTE_UNIT_SYSTEMS.map((system) => (
						<ChoiceRow
							key={system}
							role="radio"
							title={t(`appearance.sizes.${system}`)}
							subtitle={t(`appearance.sizes.${system}Hint`)}
							isSelected={system === selectedSystem}
							onPress={() => setSystem(system)}
						/>
					))}
				</RowGroup>
			</ScreenScroll>
		</Screen>
	);
}

const styles = StyleSheet.create((theme) => ({
	options: (isStacked: boolean) => ({
		flexDirection: isStacked ? "column" : "row",
		gap: 12,
		paddingVertical: 14,
	}),
	option: (isStacked: boolean) => ({
		flex: isStacked ? undefined : 1,
		flexDirection: isStacked ? "row" : "column",
		alignItems: "center",
		gap: isStacked ? 16 : 8,
	}),
	label: { flexGrow: 1 },
	preview: (isSelected: boolean, isStacked: boolean) => ({
		width: isStacked ? 64 : "100%",
		aspectRatio: 2 / 3,
		overflow: "hidden",
		borderWidth: 2,
		borderRadius: 12,
		borderColor: isSelected ? theme.colors.primary : theme.colors.divider,
	}),
}));
