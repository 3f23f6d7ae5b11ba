import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Card } from "~/primitives/card";
import { Icon } from "~/primitives/icon";
import { ForceStartIcon, LockIcon, WebIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { ProHeading } from "./pro-heading";

const BENEFITS = [
	{ name: "instant", icon: ForceStartIcon },
	{ name: "anywhere", icon: WebIcon },
	{ name: "private", icon: LockIcon },
] as const;

/** What Pro adds, followed by `children`. */
export function ProCard({ children }: { children?: ReactNode }) {
	const { t } = useTranslation();
	return (
		<Card style={styles.card}>
			<ProHeading subtitle={t("pro.tagline")} />
			<View style={styles.benefits}>
				{BENEFITS.map(({ name, icon }) => (
					<View key={name} style={styles.benefit}>
						<Icon glyph={icon} color="secondary" />
						<Text style={styles.benefitText}>{t(`pro.benefit.${name}`)}</Text>
					</View>
				))}
			</View>
			{children}
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { gap: 14 },
	benefits: { gap: 10 },
	benefit: { flexDirection: "row", alignItems: "center", gap: 10 },
	benefitText: { flex: 1 },
});
