import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { type EdgeInsets, useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { ScreenBackground } from "~/components/screen/screen-background";
import { useIsWide } from "~/hooks/use-is-wide";
import { Button } from "~/primitives/button";
import { Icon } from "~/primitives/icon";
import { InstancesIcon, LockIcon, NoMediaIcon } from "~/primitives/icons";
import { Logo } from "~/primitives/logo";
import { Text } from "~/primitives/text";

const TINT = "#3fbf6f";

const PROMISES = [
	{ key: "server", icon: InstancesIcon },
	{ key: "noMedia", icon: NoMediaIcon },
	{ key: "keys", icon: LockIcon },
] as const;

/** The only screens, apart from the instance form, that exist without an instance. */
const LINKS = [
	{ label: "navigation.privacy", path: "/privacy" },
	{ label: "welcome.account", path: "/account" },
	{ label: "navigation.about", path: "/about" },
] as const;

export function WelcomePage() {
	const { t } = useTranslation();
	const insets = useSafeAreaInsets();
	const isWide = useIsWide();
	return (
		<View style={styles.screen}>
			<ScreenBackground tint={TINT} />
			<ScrollView contentContainerStyle={{ flexGrow: 1 }}>
				<View style={styles.content(insets, isWide)}>
					<View style={styles.introduction}>
						<Logo size={56} />
						<Text variant="display" role="heading" style={styles.title}>
							{t("welcome.title")}
						</Text>
						<Text variant="lead" color="secondary">
							{t("welcome.subtitle")}
						</Text>
						<View style={styles.promises}>
							{PROMISES.map(({ key, icon }) => (
								<View key={key} style={styles.promise}>
									<View style={styles.iconTile}>
										<Icon glyph={icon} />
									</View>
									<View style={styles.promiseText}>
										<Text variant="rowTitle">{t(`welcome.${key}.title`)}</Text>
										<Text color="secondary">{t(`welcome.${key}.message`)}</Text>
									</View>
								</View>
							))}
						</View>
					</View>
					<View style={styles.actions}>
						<Button label={t("welcome.addService")} onPress={() => router.push("/connect")} />
						<View style={styles.links}>
							{LINKS.map(({ label, path }) => (
								<Button
									key={path}
									label={t(label)}
									variant="plain"
									isCompact
									onPress={() => router.push(path)}
								/>
							))}
						</View>
					</View>
				</View>
			</ScrollView>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	screen: { flex: 1, backgroundColor: theme.colors.background },
	content: ({ top, bottom }: EdgeInsets, isWide: boolean) => ({
		flexGrow: 1,
		justifyContent: isWide ? "center" : "space-between",
		gap: 40,
		width: "100%",
		maxWidth: 460,
		alignSelf: "center",
		paddingHorizontal: 24,
		paddingTop: top + 72,
		paddingBottom: bottom + 16,
	}),
	introduction: { gap: 12 },
	title: { marginTop: 16 },
	promises: { gap: 20, marginTop: 24 },
	promise: { flexDirection: "row", gap: 14 },
	iconTile: {
		width: 40,
		height: 40,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: 12,
		backgroundColor: theme.colors.surface,
	},
	promiseText: { flex: 1 },
	actions: { gap: 4 },
	links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 8 },
}));
