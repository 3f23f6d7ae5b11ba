import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Poster } from "~/components/poster";
import { useFitsTwoColumns } from "~/hooks/use-content-width";
import type { TitleReference } from "~/models/queue/queue-item";
import { ARTWORK_TRANSITION_MS } from "~/primitives/artwork-transition";
import { Badge } from "~/primitives/badge";
import { Pressable } from "~/primitives/pressable";
import { Skeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import { useIsNarrow, useIsWide } from "~/primitives/use-is-wide";
import { useImageSource } from "~/queries/images";
import { useBackdrop } from "~/queries/library/use-backdrop";

const FILL = { position: "absolute", inset: 0 } as const;
const MAX_POSTER_COUNT = 3;
const POSTER_BLUR_RADIUS = 40;

export type FeaturedTitle = Pick<TitleReference, "titleId" | "title" | "poster"> & {
	instanceId: string;
};

type FeatureCardProps = {
	featured: FeaturedTitle;
	badge: string;
	caption: string;
	/** Their posters are stacked in the corner. */
	others: FeaturedTitle[];
	onPress(): void;
};

function useCardHeight(): number {
	return useIsWide() ? 240 : 176;
}

/** The title's wide image, or its blurred poster when it has none. */
function Backdrop({ instanceId, titleId, poster }: FeaturedTitle) {
	const backdrop = useBackdrop({ instanceId, remoteId: titleId });
	const source = useImageSource(instanceId, backdrop === undefined ? null : (backdrop ?? poster));
	if (!source) return null;
	return (
		<Image
			source={source}
			accessibilityLabel=""
			accessible={false}
			blurRadius={backdrop ? 0 : POSTER_BLUR_RADIUS}
			transition={ARTWORK_TRANSITION_MS}
			style={FILL}
		/>
	);
}

/** One title on its artwork. */
export function FeatureCard({ featured, badge, caption, others, onPress }: FeatureCardProps) {
	const isWide = useIsWide();
	const posterCount = useIsNarrow() ? 0 : MAX_POSTER_COUNT;
	const hasLargeText = useHasLargeText();
	return (
		<Pressable
			onPress={onPress}
			style={[styles.frame(useFitsTwoColumns()), styles.card(useCardHeight())]}
		>
			<Backdrop {...featured} />
			<LinearGradient
				colors={["rgba(0, 0, 0, 0)", "rgba(0, 0, 0, 0.78)"]}
				locations={hasLargeText ? [0, 0.55] : [0.3, 0.9]}
				style={FILL}
			/>
			<View style={styles.row}>
				<Badge label={badge} tone="artwork" />
			</View>
			<View style={styles.row}>
				<View style={styles.text}>
					<Text variant={isWide ? "title" : "metric"} color="onArtwork" numberOfLines={2}>
						{featured.title}
					</Text>
					<Text variant="caption" color="onArtwork" numberOfLines={2}>
						{caption}
					</Text>
				</View>
				<View aria-hidden style={styles.posters}>
					{others.slice(0, posterCount).map(({ instanceId, titleId, title, poster }) => (
						<View key={`${instanceId}/${titleId}`} style={styles.poster}>
							<Poster
								instanceId={instanceId}
								location={poster}
								title={title}
								width={isWide ? 60 : 40}
							/>
						</View>
					))}
				</View>
			</View>
		</Pressable>
	);
}

export function FeatureCardSkeleton() {
	return (
		<View style={styles.frame(useFitsTwoColumns())}>
			<Skeleton height={useCardHeight()} radius={16} />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	// The basis leaves room for the highlights in a wrapping row, whatever the length of the title.
	frame: (isInRow: boolean) => ({ flexGrow: 1, flexBasis: isInRow ? "50%" : "auto" }),
	card: (minHeight: number) => ({
		minHeight,
		justifyContent: "space-between",
		gap: 24,
		padding: 14,
		overflow: "hidden",
		borderRadius: theme.radius.card,
		backgroundColor: "#3b3152",
	}),
	row: { flexDirection: "row", alignItems: "flex-end", gap: 12 },
	text: { flex: 1 },
	posters: { flexDirection: "row", paddingLeft: 14 },
	poster: {
		marginLeft: -14,
		borderRadius: theme.radius.control,
		boxShadow: "-2px 0 8px rgba(0, 0, 0, 0.45)",
	},
}));
