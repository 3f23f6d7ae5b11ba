import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ContentColor } from "~/theme/tokens";
import { Icon, type IconGlyph } from "./icon";
import { Text } from "./text";

export type MessagePanelProps = {
	icon: IconGlyph;
	iconColor?: ContentColor;
	title: string;
	message?: string;
	/** For a state that typing causes: at the top, the keyboard does not cover it. */
	isAtTop?: boolean;
	/** Content below the message that takes the full width. */
	details?: ReactNode;
	/** The button that says what to do next. */
	children?: ReactNode;
};

/** A centred message. One that says that a service has nothing to show must use `EmptyState`. */
export function MessagePanel({
	icon,
	iconColor,
	title,
	message,
	isAtTop = false,
	details,
	children,
}: MessagePanelProps) {
	return (
		<View style={styles.container(isAtTop)}>
			<View style={styles.iconTile}>
				<Icon glyph={icon} size={32} color={iconColor} />
			</View>
			<Text variant="section" align="center" role="heading" style={styles.text}>
				{title}
			</Text>
			{message && (
				<Text color="secondary" align="center" style={styles.text}>
					{message}
				</Text>
			)}
			{details && <View style={styles.details}>{details}</View>}
			{children && <View style={styles.actions}>{children}</View>}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	container: (isAtTop: boolean) => ({
		flexGrow: isAtTop ? 0 : 1,
		alignSelf: "stretch",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		paddingVertical: isAtTop ? 32 : 48,
	}),
	iconTile: {
		width: 72,
		height: 72,
		marginBottom: 12,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: 22,
		backgroundColor: theme.colors.surface,
	},
	text: { maxWidth: 360, paddingHorizontal: 16 },
	details: { width: "100%", maxWidth: 520, marginTop: 16 },
	actions: { gap: 8, marginTop: 16, minWidth: 200, maxWidth: 300 },
}));
