import { Image } from "expo-image";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Text, type TextVariant } from "~/primitives/text";

type AvatarProps = { name: string; size: number; imageUrl?: string | null };

function getInitials(name: string): string {
	return name
		.trim()
		.split(/\s+/)
		.slice(0, 2)
		.map((word) => [...word][0])
		.join("")
		.toUpperCase();
}

function getInitialsVariant(size: number): TextVariant {
	if (size > 80) return "display";
	return size > 48 ? "section" : "badge";
}

/** Decorative: the name is written beside it. The initials show until, or unless, the image loads. */
export function Avatar({ name, size, imageUrl }: AvatarProps) {
	return (
		<View aria-hidden style={styles.circle(size)}>
			<Text variant={getInitialsVariant(size)} maxFontSizeMultiplier={1}>
				{getInitials(name)}
			</Text>
			{imageUrl && (
				<Image source={imageUrl} accessibilityLabel="" style={{ position: "absolute", inset: 0 }} />
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	circle: (size: number) => ({
		width: size,
		height: size,
		alignItems: "center",
		justifyContent: "center",
		overflow: "hidden",
		borderRadius: size / 2,
		backgroundColor: theme.colors.fill,
	}),
}));
