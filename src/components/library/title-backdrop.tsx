import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import Animated, {
	interpolate,
	type SharedValue,
	useAnimatedStyle,
	useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useUnistyles } from "react-native-unistyles";
import type { Artwork } from "~/components/poster";
import { ARTWORK_TRANSITION_MS } from "~/primitives/artwork-transition";
import { useImageSource } from "~/queries/images";

/** The space between the header and the first line of text, in which the image is not dimmed. */
export const BACKDROP_CLEARANCE = 116;

const IMAGE_HEIGHT = 300;
/** Covers the screen's blurred tint, which takes over as the backdrop fades. */
const FRAME = {
	position: "absolute",
	top: 0,
	left: 0,
	right: 0,
	height: 620,
	pointerEvents: "none",
} as const;
const FADE_DISTANCE = 110;
/** Past this offset the heading in the content is out of view, so the header shows it. */
const HEADING_SCROLL_OFFSET = 170;

type BackdropScroll = {
	scrollOffset: SharedValue<number>;
	isHeadingVisible: boolean;
	onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
};

export function useBackdropScroll(): BackdropScroll {
	const scrollOffset = useSharedValue(0);
	const [isHeadingVisible, setIsHeadingVisible] = useState(true);
	return {
		scrollOffset,
		isHeadingVisible,
		onScroll({ nativeEvent: { contentOffset } }) {
			scrollOffset.set(contentOffset.y);
			setIsHeadingVisible(contentOffset.y < HEADING_SCROLL_OFFSET);
		},
	};
}

/** The wide image behind a heading. It fades on scrolling, before text would pass over it. */
export function TitleBackdrop({
	instanceId,
	location,
	scrollOffset,
}: Artwork & Pick<BackdropScroll, "scrollOffset">) {
	const { background } = useUnistyles().theme.colors;
	const height = IMAGE_HEIGHT + useSafeAreaInsets().top;
	const source = useImageSource(instanceId, location);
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
				style={{ height }}
			/>
			{/* The header's icons and the heading keep their contrast on any image. */}
			<LinearGradient
				colors={[
					`${background}a6`,
					`${background}1a`,
					`${background}33`,
					`${background}cc`,
					background,
				]}
				locations={[0, 0.3, 0.42, 0.66, 1]}
				style={{ ...FRAME, height: height + 1 }}
			/>
		</Animated.View>
	);
}
