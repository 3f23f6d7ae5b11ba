import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { type EdgeInsets, useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";
import { SETUP_TINT } from "~/components/instances/setup-tint";
import { ScreenBackground } from "~/components/screen/screen-background";
import { Button } from "~/primitives/button";
import { Icon } from "~/primitives/icon";
import { InstancesIcon, LockIcon, NoMediaIcon } from "~/primitives/icons";
import { Logo } from "~/primitives/logo";
import { MAX_HEADER_FONT_SCALE, Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import { useIsNarrow, useIsWide } from "~/primitives/use-is-wide";
import { SupportedServices } from "./supported-services";

const NARROW_CONTENT_WIDTH = 460;
const WIDE_CONTENT_WIDTH = 940;

const FEATURES = [
	{ key: "server", icon: InstancesIcon },
	{ key: "noMedia", icon: NoMediaIcon },
	{ key: "keys", icon: LockIcon },
] as const;

/** These screens work without an instance. */
const LINKS = [
	{ label: "navigation.privacy", path: "/privacy" },
	{ label: "welcome.account", path: "/account" },
	{ label: "navigation.about", path: "/about" },
] as const;

function Introduction() {
	const { t } = useTranslation();
	const isNarrow = useIsNarrow();
	return (
		<View style={styles.introduction}>
			<Logo size={48} />
			<Text
				variant={isNarrow ? "title" : "display"}
				role="heading"
				maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
				style={styles.title}
			>
				{t("welcome.title")}
			</Text>
			<Text variant="lead" color="secondary">
				{t("welcome.subtitle")}
			</Text>
			<View style={styles.features}>
				{FEATURES.map(({ key, icon }) => (
					<View key={key} style={styles.feature}>
						<View style={styles.iconTile}>
							<Icon glyph={icon} />
						</View>
						<View style={styles.featureText}>
							<Text variant="rowTitle">{t(`welcome.${key}.title`)}</Text>
							<Text color="secondary">{t(`welcome.${key}.message`)}</Text>
						</View>
					</View>
				))}
			</View>
		</View>
	);
}

function Actions() {
	const { t } = useTranslation();
	return (
		<View style={styles.actions}>
			<Button label={t("welcome.addService")} onPress={() => router.push("/connect")} />
			<Button
				label={t("setup.receive.title")}
				variant="secondary"
				onPress={() => router.push("/receive-setup")}
			/>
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
	);
}

/** On a phone the actions stay visible below the scrolling content, unless large text needs that room. */
export function WelcomePage() {
	const insets = useSafeAreaInsets();
	const isWide = useIsWide();
	const hasFooter = !useHasLargeText() && !isWide;
	return (
		<View style={styles.screen(insets)}>
			<ScreenBackground tint={SETUP_TINT} />
			<ScrollView tabIndex={0} contentContainerStyle={{ flexGrow: 1, justifyContent: "center" }}>
				<View style={styles.content(isWide)}>
					<View style={styles.column(isWide)}>
						<Introduction />
						{!hasFooter && <Actions />}
					</View>
					<View style={styles.column(isWide)}>
						<SupportedServices isLarge={isWide} />
					</View>
				</View>
			</ScrollView>
			{hasFooter && (
				<View style={styles.footer}>
					<Actions />
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	screen: ({ top, right, bottom, left }: EdgeInsets) => ({
		flex: 1,
		paddingTop: top,
		paddingRight: right,
		paddingBottom: bottom,
		paddingLeft: left,
		backgroundColor: theme.colors.background,
	}),
	content: (isWide: boolean) => ({
		flexDirection: isWide ? "row" : "column",
		alignItems: isWide ? "center" : "stretch",
		gap: isWide ? 72 : 24,
		width: "100%",
		maxWidth: isWide ? WIDE_CONTENT_WIDTH : NARROW_CONTENT_WIDTH,
		alignSelf: "center",
		padding: 24,
	}),
	column: (isWide: boolean) => ({ flex: isWide ? 1 : undefined, gap: 32 }),
	footer: {
		width: "100%",
		maxWidth: NARROW_CONTENT_WIDTH,
		alignSelf: "center",
		paddingHorizontal: 24,
		paddingVertical: 8,
	},
	introduction: { gap: 8 },
	title: { marginTop: 8 },
	features: { gap: 16, marginTop: 16 },
	feature: { flexDirection: "row", gap: 14 },
	iconTile: {
		width: 40,
		height: 40,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: 12,
		backgroundColor: theme.colors.surface,
	},
	featureText: { flex: 1 },
	actions: { gap: 8 },
	links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 8 },
}));
