import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon, type IconGlyph } from "~/primitives/icon";
import { Text } from "~/primitives/text";

type HeroProps = { icon: IconGlyph; title: string; message: string; children?: ReactNode };

/** The centred introduction at the top of a screen. */
export function Hero({ icon, title, message, children }: HeroProps) {
	return (
		<View style={styles.hero}>
			<View style={styles.iconTile}>
				<Icon glyph={icon} size={32} />
			</View>
			<Text variant="metric" align="center" role="heading">
				{title}
			</Text>
			<Text color="secondary" align="center">
				{message}
			</Text>
			{children}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	hero: {
		alignSelf: "center",
		alignItems: "center",
		gap: 4,
		width: "100%",
		maxWidth: 420,
		padding: 8,
	},
	iconTile: {
		width: 68,
		height: 68,
		marginBottom: 12,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: 22,
		backgroundColor: theme.colors.surface,
	},
}));
