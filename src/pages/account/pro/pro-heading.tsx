import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "~/primitives/icon";
import { ProIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";

export function ProHeading({ subtitle, trailing }: { subtitle: string; trailing?: ReactNode }) {
	const { t } = useTranslation();
	const hasLargeText = useHasLargeText();
	return (
		<View style={styles.heading}>
			<View style={styles.iconTile}>
				<Icon glyph={ProIcon} size={26} color="warning" />
			</View>
			<View style={styles.text}>
				<Text variant="section" role="heading">
					{t("pro.name")}
				</Text>
				<Text variant="caption" color="secondary">
					{subtitle}
				</Text>
				{hasLargeText && trailing}
			</View>
			{!hasLargeText && trailing}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	heading: { flexDirection: "row", alignItems: "center", gap: 12 },
	iconTile: {
		width: 46,
		height: 46,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: 13,
		backgroundColor: theme.colors.warningSurface,
	},
	text: { flex: 1, alignItems: "flex-start" },
}));
