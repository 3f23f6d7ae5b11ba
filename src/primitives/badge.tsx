import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { StateColor } from "~/theme/tokens";
import { Text } from "./text";

type BadgeTone = StateColor | "neutral" | "artwork";

/** A small label that cannot be pressed. The `artwork` tone stays readable on any poster. */
export function Badge({ label, tone = "neutral" }: { label: string; tone?: BadgeTone }) {
	const color = tone === "artwork" ? "onArtwork" : tone === "neutral" ? "primary" : tone;
	return (
		<View style={styles.badge(tone)}>
			<Text variant="badge" color={color} numberOfLines={1}>
				{label}
			</Text>
		</View>
	);
}

const BACKGROUNDS = {
	neutral: "fill",
	artwork: "artworkScrim",
	success: "successSurface",
	warning: "warningSurface",
	error: "errorSurface",
	progress: "progressSurface",
} as const;

const styles = StyleSheet.create((theme) => ({
	badge: (tone: BadgeTone) => ({
		flexShrink: 1,
		paddingHorizontal: 8,
		paddingVertical: 2,
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors[BACKGROUNDS[tone]],
	}),
}));
