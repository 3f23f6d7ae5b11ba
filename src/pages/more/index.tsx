import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { DestinationBadge } from "~/components/navigation/destination-badge";
import {
	DESTINATIONS,
	type Destination,
	SETTINGS_DESTINATIONS,
	STACK_DESTINATIONS,
} from "~/components/navigation/destinations";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { formatCount } from "~/i18n/format";
import { Card } from "~/primitives/card";
import { Grid } from "~/primitives/grid";
import { Icon } from "~/primitives/icon";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import { useIsWide } from "~/primitives/use-is-wide";
import { accountAtom } from "~/state/account";
import { themePreferenceAtom } from "~/state/appearance";
import { instancesAtom } from "~/state/instances";

function DestinationCard({ destination }: { destination: (typeof STACK_DESTINATIONS)[number] }) {
	const { t } = useTranslation();
	const { icon, path } = DESTINATIONS[destination];
	const title = t(`navigation.${destination}`);
	const description = t(`more.${destination}`);
	return (
		<Card
			aria-label={title}
			accessibilityHint={description}
			onPress={() => router.push(path)}
			style={styles.card}
		>
			<View style={styles.iconRow}>
				<Icon glyph={icon} size={24} />
				<DestinationBadge destination={destination} />
			</View>
			<View>
				<Text variant="rowTitle">{title}</Text>
				<Text variant="caption" color="secondary">
					{description}
				</Text>
			</View>
		</Card>
	);
}

function SettingsGroup() {
	const { t } = useTranslation();
	const account = useAtomValue(accountAtom);
	const instances = useAtomValue(instancesAtom);
	const themePreference = useAtomValue(themePreferenceAtom);
	const values: Partial<Record<Destination, string>> = {
		instances: formatCount(instances.length),
		account: account
			? t(account.isPro ? "account.profile.pro" : "account.profile.free")
			: t("more.signedOut"),
		appearance: t(`appearance.${themePreference}`),
	};
	return (
		<RowGroup title={t("navigation.settings")}>
			{SETTINGS_DESTINATIONS.map((destination) => (
				<Row
					key={destination}
					icon={DESTINATIONS[destination].icon}
					title={t(`navigation.${destination}`)}
					aria-label={t(`navigation.${destination}`)}
					value={values[destination]}
					onPress={() => router.push(DESTINATIONS[destination].path)}
				/>
			))}
		</RowGroup>
	);
}

export function MorePage() {
	const { t } = useTranslation();
	const columnCount = (useIsWide() ? 3 : 2) - (useHasLargeText() ? 1 : 0);
	return (
		<Screen title={t("navigation.more")} isRoot>
			<ScreenScroll isNarrow gap={20}>
				<Grid columnCount={columnCount}>
					{STACK_DESTINATIONS.map((destination) => (
						<DestinationCard key={destination} destination={destination} />
					))}
				</Grid>
				<SettingsGroup />
			</ScreenScroll>
		</Screen>
	);
}

const styles = StyleSheet.create({
	card: { flexGrow: 1, gap: 10 },
	iconRow: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
