import { openURL } from "expo-linking";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { STORE_LINKS } from "~/components/account/store-links";
import { formatLongDate } from "~/i18n/format-date";
import { Badge } from "~/primitives/badge";
import { Icon } from "~/primitives/icon";
import { CloudIcon, ExternalLinkIcon, SettingsIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import type { Account } from "~/state/account";
import { hasInstancesAtom } from "~/state/instances";
import { activeModeAtom } from "~/state/notifications";
import { ProHeading } from "./pro-heading";

export function SubscriptionDetails({ account }: { account: Account }) {
	const { t } = useTranslation();
	const { proExpiresAt, subscription } = account;
	const hasInstances = useAtomValue(hasInstancesAtom);
	const isCloud = useAtomValue(activeModeAtom) === "cloud";
	const term = proExpiresAt
		? t(subscription?.willRenew ? "pro.renews" : "pro.ends", { date: formatLongDate(proExpiresAt) })
		: t("pro.tagline");
	const cloudStatus = t(isCloud ? "pro.cloudPushOn" : "pro.cloudPushOff");
	return (
		<RowGroup>
			<View style={styles.heading}>
				<ProHeading subtitle={term} trailing={<Badge label={t("pro.active")} tone="success" />} />
			</View>
			<Row
				icon={CloudIcon}
				title={t("pro.cloudPush")}
				aria-label={t("pro.cloudPush")}
				subtitle={hasInstances ? cloudStatus : t("pro.cloudPushNeedsInstance")}
				onPress={() =>
					hasInstances ? router.dismissTo("/notifications") : router.push("/connect")
				}
			/>
			{subscription && (
				<Row
					role="link"
					icon={SettingsIcon}
					title={t("pro.manage")}
					subtitle={t("pro.managedIn", { store: t(`pro.store.${subscription.store}`) })}
					trailing={<Icon glyph={ExternalLinkIcon} size={16} color="secondary" />}
					onPress={() => openURL(STORE_LINKS[subscription.store].subscriptionsUrl)}
				/>
			)}
		</RowGroup>
	);
}

const styles = StyleSheet.create({ heading: { paddingVertical: 14 } });
