import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { useId } from "react";
import { View } from "react-native";
import Svg, { Defs, RadialGradient, Rect, Stop } from "react-native-svg";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { ARTWORK_TRANSITION_MS } from "~/primitives/artwork-transition";
import { useImageSource } from "~/queries/images";
import type { Artwork } from "../poster";

const DEFAULT_TINT = "#7c4dff";
const ACCENT_TINT = "#2fa3b5";
const FILL = { position: "absolute", inset: 0 } as const;
/** A blur fades out at the image's edges, so the image extends past the screen. */
const OVERSIZED_FILL = { position: "absolute", inset: -120 } as const;

export type BackgroundProps = {
	/** The screen's main poster, drawn heavily blurred. */
	artwork?: Artwork;
	/** A colour for a screen without artwork. */
	tint?: string;
};

function Glow({ color, x, y, opacity }: { color: string; x: string; y: string; opacity: number }) {
	const gradientId = useId().replace(/\W/g, "");
	return (
		<Svg width="100%" height="100%" style={FILL}>
			<Defs>
				<RadialGradient id={gradientId} cx={x} cy={y} fx={x} fy={y} r="85%">
					<Stop offset={0} stopColor={color} stopOpacity={opacity} />
					<Stop offset={1} stopColor={color} stopOpacity={0} />
				</RadialGradient>
			</Defs>
			<Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
		</Svg>
	);
}

export function ScreenBackground({ artwork, tint = DEFAULT_TINT }: BackgroundProps) {
	const { isDark, colors } = useUnistyles().theme;
	const source = useImageSource(artwork?.instanceId, artwork?.location);
	return (
		<View aria-hidden style={styles.background}>
			{source ? (
				<Image
					source={source}
					accessibilityLabel=""
					blurRadius={60}
					transition={ARTWORK_TRANSITION_MS}
					style={[OVERSIZED_FILL, { opacity: isDark ? 0.22 : 0.18 }]}
				/>
			) : (
				<>
					<Glow color={tint} x="0%" y="0%" opacity={isDark ? 0.26 : 0.15} />
					<Glow color={ACCENT_TINT} x="110%" y="35%" opacity={isDark ? 0.13 : 0.1} />
				</>
			)}
			<LinearGradient
				colors={[`${colors.background}00`, colors.background]}
				locations={[0.25, 1]}
				style={FILL}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	background: {
		position: "absolute",
		top: 0,
		left: 0,
		right: 0,
		height: 620,
		overflow: "hidden",
		pointerEvents: "none",
	},
});
