import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SERVICES } from "~/api/registry";
import { ServiceIcon } from "~/components/instances/service-icon";
import { SERVICE_TYPES } from "~/models/instances/instance";
import { Text } from "~/primitives/text";

export function SupportedServices({ isLarge }: { isLarge: boolean }) {
	const { t } = useTranslation();
	return (
		<View style={styles.section}>
			<Text variant="label" color="secondary" role="heading">
				{t("welcome.supportedServices")}
			</Text>
			<View style={styles.tags(isLarge)}>
				{SERVICE_TYPES.map((type) => (
					<View key={type} style={styles.tag(isLarge)}>
						<ServiceIcon type={type} size={isLarge ? 36 : 20} />
						<Text variant={isLarge ? "rowTitle" : "caption"}>{SERVICES[type].label}</Text>
					</View>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	section: { gap: 10 },
	tags: (isLarge: boolean) => ({ flexDirection: "row", flexWrap: "wrap", gap: isLarge ? 8 : 6 }),
	tag: (isLarge: boolean) => ({
		flexDirection: "row",
		alignItems: "center",
		gap: isLarge ? 10 : 6,
		padding: isLarge ? 10 : 4,
		paddingRight: isLarge ? 16 : 9,
		borderRadius: isLarge ? theme.radius.card : theme.radius.control,
		backgroundColor: theme.colors.surface,
	}),
}));
