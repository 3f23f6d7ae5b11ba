import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Poster } from "~/components/poster";
import { useFitsTwoColumns } from "~/hooks/use-content-width";
import { formatDuration, joinLabels } from "~/i18n/format";
import type { DiscoveryDetail } from "~/models/discovery/discovery";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text, type TextVariant } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import { useTmdbImageUrl } from "~/queries/discovery/discovery";
import { READABLE_WIDTH } from "~/theme/tokens";
import { Rating } from "./rating";

const POSTER_WIDTH = 104;
const POSTER_OVERLAP = 64;
const MAX_SHORT_TITLE_LENGTH = 36;

function getHeadingVariant(title: string, isSideBySide: boolean): TextVariant {
	if (title.length > MAX_SHORT_TITLE_LENGTH) return isSideBySide ? "metric" : "section";
	return isSideBySide ? "display" : "metric";
}

function TitleHeading({ title }: { title: DiscoveryDetail | undefined }) {
	const { t } = useTranslation();
	const isSideBySide = useFitsTwoColumns();
	if (!title) {
		return (
			<View style={styles.heading}>
				<SkeletonLine variant="metric" width="80%" />
				<SkeletonLine width="50%" />
			</View>
		);
	}
	return (
		<View style={styles.heading}>
			<Text variant={getHeadingVariant(title.title, isSideBySide)} role="heading">
				{title.title}
			</Text>
			<Text color="secondary">
				{joinLabels(
					title.year,
					title.runtimeMinutes && formatDuration(title.runtimeMinutes * 60),
					title.seasonCount && t("common.seasonCount", { count: title.seasonCount }),
				)}
			</Text>
			{title.rating !== null && <Rating value={title.rating} />}
		</View>
	);
}

type TitleHeroProps = {
	/** While it is undefined the hero is a skeleton. */
	title: DiscoveryDetail | undefined;
	/** The actions and the overview. */
	children: ReactNode;
};

/** On a phone the poster overlaps the backdrop. On a wide screen the text stands beside the backdrop. */
export function TitleHero({ title, children }: TitleHeroProps) {
	const isSideBySide = useFitsTwoColumns();
	const isHeadingBelowPoster = useHasLargeText();
	const posterUrl = useTmdbImageUrl("w342", title?.posterPath);
	const backdropUrl = useTmdbImageUrl("w780", title?.backdropPath ?? title?.posterPath);
	const backdrop = (
		<View style={styles.backdrop}>
			<Poster location={backdropUrl} title={undefined} aspectRatio={16 / 9} />
		</View>
	);
	const poster = <Poster location={posterUrl} title={title?.title} width={POSTER_WIDTH} />;
	const renderHeading = (leading: ReactNode) => (
		<>
			{isHeadingBelowPoster && <View style={styles.posterRow}>{leading}</View>}
			<View style={styles.headingRow}>
				{!isHeadingBelowPoster && leading}
				<TitleHeading title={title} />
			</View>
		</>
	);

	if (title && !backdropUrl) {
		return (
			<View style={styles.plainHero}>
				{renderHeading(poster)}
				{children}
			</View>
		);
	}
	if (isSideBySide) {
		return (
			<View style={styles.columns}>
				<View style={styles.column}>{backdrop}</View>
				<View style={styles.textColumn}>
					<View style={styles.headingRow}>
						<TitleHeading title={title} />
					</View>
					{children}
				</View>
			</View>
		);
	}
	return (
		<View>
			{backdrop}
			{renderHeading(<View style={styles.poster}>{poster}</View>)}
			{children}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	plainHero: { maxWidth: READABLE_WIDTH },
	columns: { flexDirection: "row", gap: 24 },
	column: { flex: 1 },
	textColumn: { flex: 1, justifyContent: "center" },
	backdrop: { overflow: "hidden", borderRadius: theme.radius.card },
	headingRow: { flexDirection: "row", alignItems: "flex-start", gap: 14, marginBottom: 16 },
	posterRow: { flexDirection: "row" },
	poster: {
		marginTop: -POSTER_OVERLAP,
		marginLeft: 12,
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.background,
		boxShadow: "0 6px 18px rgba(0, 0, 0, 0.35)",
	},
	heading: { flex: 1, alignItems: "flex-start", gap: 2, paddingTop: 12 },
}));
