import { openURL } from "expo-linking";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { getPrivacyPolicyUrl } from "~/api/backend/urls";
import { STORE_LINKS } from "~/components/account/store-links";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { useRuntime } from "~/runtime/app-runtime";
import { MIN_TARGET_SIZE } from "~/theme/tokens";

/** What both stores require to be visible before a purchase. */
export function ProTerms() {
	const { t } = useTranslation();
	const { backend, device } = useRuntime().dependencies;
	const { termsUrl } = STORE_LINKS[device.platform === "android" ? "google" : "apple"];
	const links = [
		{ label: t("pro.termsOfUse"), url: termsUrl },
		...(backend.url === null
			? []
			: [{ label: t("pro.privacyPolicy"), url: getPrivacyPolicyUrl(backend.url) }]),
	];
	return (
		<View>
			<Text variant="caption" color="secondary" align="center">
				{t("pro.terms")}
			</Text>
			<View style={styles.links}>
				{links.map(({ label, url }) => (
					<Pressable key={url} role="link" onPress={() => openURL(url)} style={styles.link}>
						<Text variant="caption" style={styles.linkText}>
							{label}
						</Text>
					</Pressable>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", marginBottom: -10 },
	link: { minHeight: MIN_TARGET_SIZE, justifyContent: "center", paddingHorizontal: 12 },
	linkText: { textDecorationLine: "underline" },
});
