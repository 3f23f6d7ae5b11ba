import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Rating } from "~/components/discovery/rating";
import { openDiscoveryTitle } from "~/components/navigation/title-links";
import { useContentWidth } from "~/hooks/use-content-width";
import { joinLabels } from "~/i18n/format";
import { type DiscoveryTitle, getTmdbKey } from "~/models/discovery/discovery";
import type { TitleState, TitleStates } from "~/models/discovery/title-state";
import { Badge } from "~/primitives/badge";
import { Pressable } from "~/primitives/pressable";
import { repeatSkeleton, Skeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import { useTmdbImageUrl } from "~/queries/discovery/discovery";
import { SCREEN_MARGIN } from "~/theme/tokens";
import { BackdropCard } from "./backdrop-card";
import { TitleStateBadge } from "./title-tile";

const CARD_GAP = 8;
const CARD_HEIGHT = 270;
const MAX_CARD_WIDTH = 520;
/** Leaves the edge of the next card visible. */
const NEXT_CARD_SPACE = 24;

type FeaturedCardProps = {
	title: DiscoveryTitle;
	rank: number;
	state: TitleState | undefined;
	width: number;
};

function FeaturedCard({ title, rank, state, width }: FeaturedCardProps) {
	const { t } = useTranslation();
	// With large text the overview would push the title onto the undarkened part of the image.
	const isOverviewShown = !useHasLargeText();
	const backdropUrl = useTmdbImageUrl("w780", title.backdropPath ?? title.posterPath);
	return (
		<Pressable role="link" onPress={() => openDiscoveryTitle(title)} style={styles.card(width)}>
			<BackdropCard location={backdropUrl} minHeight={CARD_HEIGHT}>
				<View style={styles.badges}>
					<Badge label={t("discover.featured", { rank })} tone="artwork" />
					{state && <TitleStateBadge state={state} />}
				</View>
				<Text variant="title" color="onArtwork" numberOfLines={2}>
					{title.title}
				</Text>
				<View style={styles.labels}>
					{title.rating !== null && <Rating value={title.rating} isOnArtwork />}
					<Text color="onArtwork">{joinLabels(title.year, t(`discover.kind.${title.kind}`))}</Text>
				</View>
				{isOverviewShown && (
					<Text variant="caption" color="onArtwork" numberOfLines={2}>
						{title.overview}
					</Text>
				)}
			</BackdropCard>
		</Pressable>
	);
}

/** A skeleton while `titles` is undefined. */
export function FeaturedRow({
	titles,
	states,
}: {
	titles: DiscoveryTitle[] | undefined;
	states: TitleStates;
}) {
	const width = Math.min(MAX_CARD_WIDTH, useContentWidth() - NEXT_CARD_SPACE);
	if (!titles) {
		return (
			<View style={[styles.scroller, styles.row, styles.skeletonRow]}>
				{repeatSkeleton(
					3,
					<View style={styles.card(width)}>
						<Skeleton height={CARD_HEIGHT} radius={16} />
					</View>,
				)}
			</View>
		);
	}
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			snapToInterval={width + CARD_GAP}
			decelerationRate="fast"
			style={styles.scroller}
		>
			<View style={styles.row}>
				{titles.map((title, index) => (
					<FeaturedCard
						key={getTmdbKey(title)}
						title={title}
						rank={index + 1}
						state={states.get(getTmdbKey(title))}
						width={width}
					/>
				))}
			</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	scroller: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
	row: { flexDirection: "row", gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN },
	skeletonRow: { overflow: "hidden" },
	card: (width: number) => ({ width }),
	badges: {
		flexGrow: 1,
		flexDirection: "row",
		flexWrap: "wrap",
		alignContent: "flex-start",
		alignItems: "flex-start",
		gap: 6,
	},
	labels: { flexDirection: "row", alignItems: "center", gap: 10 },
});
