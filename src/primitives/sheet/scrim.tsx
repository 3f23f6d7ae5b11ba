import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** Dims the screen behind a sheet, and closes the sheet when pressed. */
export function Scrim({ onPress }: { onPress(): void }) {
	const { t } = useTranslation();
	return (
		<Pressable
			role="button"
			aria-label={t("common.close")}
			onPress={onPress}
			style={styles.scrim}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	scrim: { position: "absolute", inset: 0, backgroundColor: theme.colors.scrim },
}));
