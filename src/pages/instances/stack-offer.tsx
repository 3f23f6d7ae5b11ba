import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ServiceIcon } from "~/components/instances/service-icon";
import type { Instance, ServiceType } from "~/models/instances/instance";
import { Button } from "~/primitives/button";
import { Card } from "~/primitives/card";
import { Text } from "~/primitives/text";

const EXAMPLE_TYPES: ServiceType[] = [
	"sonarr",
	"radarr",
	"qbittorrent",
	"prowlarr",
	"seerr",
	"tautulli",
];

/** Shown while `instance` is the only one. */
export function StackOffer({ instance, disabled }: { instance: Instance; disabled: boolean }) {
	const { t } = useTranslation();
	return (
		<Card style={styles.card}>
			<View style={styles.icons}>
				{EXAMPLE_TYPES.filter((type) => type !== instance.type).map((type) => (
					<ServiceIcon key={type} type={type} size={36} />
				))}
			</View>
			<View style={styles.text}>
				<Text variant="section" role="heading">
					{t("setup.offer.title")}
				</Text>
				<Text color="secondary">
					{t("setup.offer.message", { host: new URL(instance.baseUrl).hostname })}
				</Text>
			</View>
			<Button
				label={t("setup.stack.title")}
				disabled={disabled}
				onPress={() => router.push("/add-stack")}
			/>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 14 },
	icons: { flexDirection: "row", gap: 8 },
	text: { gap: 2 },
});
