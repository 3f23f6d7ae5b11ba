import { Image } from "expo-image";
import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { useRuntime } from "~/runtime/app-runtime";
import { MIN_TARGET_SIZE } from "~/theme/tokens";

const TMDB_WEBSITE = "https://www.themoviedb.org";

/** The notice and the logo that TMDB's terms require. The wording must not change. */
export function TmdbAttribution() {
	const { t } = useTranslation();
	const { logo } = useRuntime().dependencies.tmdb;
	return (
		<Pressable role="link" onPress={() => openURL(TMDB_WEBSITE)} style={styles.link}>
			{logo && (
				<Image
					source={logo}
					accessibilityLabel="TMDB"
					contentFit="contain"
					style={{ width: 110, height: 20 }}
				/>
			)}
			<Text variant="caption" color="secondary" align="center">
				{t("discover.attribution")}
			</Text>
		</Pressable>
	);
}

const styles = StyleSheet.create({
	link: {
		alignSelf: "center",
		alignItems: "center",
		justifyContent: "center",
		gap: 8,
		maxWidth: 340,
		minHeight: MIN_TARGET_SIZE,
	},
});
