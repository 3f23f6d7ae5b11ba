import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Artwork } from "~/components/poster";
import { ARTWORK_TRANSITION_MS } from "~/primitives/artwork-transition";
import { useImageSource } from "~/queries/images";

const FILL = { position: "absolute", inset: 0 } as const;
const BASE_COLOR = "#26222b";

type BackdropCardProps = Artwork & { minHeight: number; children: ReactNode };

/** A card whose content lies at the bottom of a darkened image. Its text takes the colour `onArtwork`. */
export function BackdropCard({ instanceId, location, minHeight, children }: BackdropCardProps) {
	const source = useImageSource(instanceId, location);
	return (
		<View style={styles.card(minHeight)}>
			{source && (
				<Image
					source={source}
					accessibilityLabel=""
					transition={ARTWORK_TRANSITION_MS}
					style={FILL}
				/>
			)}
			<LinearGradient
				colors={["rgba(0, 0, 0, 0)", "rgba(0, 0, 0, 0.58)", "rgba(0, 0, 0, 0.82)"]}
				locations={[0.1, 0.55, 1]}
				style={FILL}
			/>
			{children}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	card: (minHeight: number) => ({
		flexGrow: 1,
		justifyContent: "flex-end",
		gap: 4,
		minHeight,
		padding: 14,
		overflow: "hidden",
		borderRadius: theme.radius.card,
		backgroundColor: BASE_COLOR,
	}),
}));
