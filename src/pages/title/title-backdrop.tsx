import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from "react-native-reanimated";
import { useUnistyles } from "react-native-unistyles";
import type { Artwork } from "~/components/poster";
import { ARTWORK_TRANSITION_MS } from "~/primitives/artwork-transition";
import { useIsWide } from "~/primitives/use-is-wide";
import { useImageSource } from "~/queries/images";

const IMAGE_HEIGHT = 400;
/** Covers the screen's blurred tint, which takes over as the backdrop fades. */
const FRAME = {
	position: "absolute",
	top: 0,
	left: 0,
	right: 0,
	height: 620,
	pointerEvents: "none",
} as const;
const FADE_DISTANCE = 160;

/** The wide image behind the poster. It fades on scrolling, before text would pass over it. */
export function TitleBackdrop({
	instanceId,
	location,
	scrollOffset,
}: Artwork & { scrollOffset: SharedValue<number> }) {
	const { background } = useUnistyles().theme.colors;
	const source = useImageSource(instanceId, location);
	// On a wide screen the name and the overview are drawn on the image, so it is dimmed more.
	const [upperAlpha, lowerAlpha] = useIsWide() ? ["bf", "e0"] : ["80", "bf"];
	const fadeStyle = useAnimatedStyle(() => ({
		opacity: interpolate(scrollOffset.get(), [0, FADE_DISTANCE], [1, 0], "clamp"),
	}));
	if (!source) return null;
	return (
		<Animated.View aria-hidden style={[FRAME, { backgroundColor: background }, fadeStyle]}>
			<Image
				source={source}
				accessibilityLabel=""
				transition={ARTWORK_TRANSITION_MS}
				style={{ height: IMAGE_HEIGHT }}
			/>
			<LinearGradient
				colors={[`${background}a6`, background + upperAlpha, background + lowerAlpha, background]}
				locations={[0, 0.3, 0.65, 1]}
				style={{ ...FRAME, height: IMAGE_HEIGHT + 1 }}
			/>
		</Animated.View>
	);
}
