import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ContentColor } from "~/theme/tokens";
import { Icon, type IconGlyph } from "./icon";
import { Text } from "./text";

type EmptyStateProps = {
	icon: IconGlyph;
	iconColor?: ContentColor;
	title: string;
	message?: string;
	/** The button that says what to do next. */
	children?: ReactNode;
};

export function EmptyState({ icon, iconColor, title, message, children }: EmptyStateProps) {
	return (
		<View style={styles.container}>
			<View style={styles.iconTile}>
				<Icon glyph={icon} size={32} color={iconColor} />
			</View>
			<Text variant="section" align="center" role="heading">
				{title}
			</Text>
			{message && (
				<Text color="secondary" align="center">
					{message}
				</Text>
			)}
			{children && <View style={styles.actions}>{children}</View>}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	container: {
		flexGrow: 1,
		alignSelf: "center",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		maxWidth: 360,
		paddingHorizontal: 16,
		paddingVertical: 48,
	},
	iconTile: {
		width: 72,
		height: 72,
		marginBottom: 12,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: 22,
		backgroundColor: theme.colors.surface,
	},
	actions: { gap: 8, marginTop: 16, minWidth: 200 },
}));
