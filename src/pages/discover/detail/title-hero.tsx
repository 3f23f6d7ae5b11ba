import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Poster } from "~/components/poster";
import { formatDuration, joinFacts } from "~/i18n/format";
import type { DiscoveryDetail } from "~/models/discovery";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useTmdbImageUrl } from "~/queries/discovery";
import { Rating } from "../rating";

const POSTER_WIDTH = 104;
const POSTER_OVERLAP = 64;

/** A skeleton while `title` is undefined. */
export function TitleHero({ title }: { title: DiscoveryDetail | undefined }) {
	const { t } = useTranslation();
	const posterUrl = useTmdbImageUrl("w342", title?.posterPath);
	const backdropUrl = useTmdbImageUrl("w780", title?.backdropPath);
	return (
		<View>
			<View style={styles.backdrop}>
				<Poster location={backdropUrl} title={undefined} aspectRatio={16 / 9} />
			</View>
			<View style={styles.row}>
				<View style={styles.poster}>
					<Poster location={posterUrl} title={title?.title} width={POSTER_WIDTH} />
				</View>
				{title ? (
					<View style={styles.text}>
						<Text variant="figure" role="heading">
							{title.title}
						</Text>
						<Text color="secondary">
							{joinFacts(
								title.year,
								title.runtimeMinutes && formatDuration(title.runtimeMinutes * 60),
								title.seasonCount && t("discover.seasonCount", { count: title.seasonCount }),
							)}
						</Text>
						{title.rating !== null && <Rating value={title.rating} />}
					</View>
				) : (
					<View style={styles.text}>
						<SkeletonLine variant="figure" width="80%" />
						<SkeletonLine width="50%" />
					</View>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	backdrop: { overflow: "hidden", borderRadius: theme.radius.card },
	row: { flexDirection: "row", alignItems: "flex-start", gap: 14, paddingLeft: 12 },
	poster: {
		marginTop: -POSTER_OVERLAP,
		borderRadius: theme.radius.control,
		boxShadow: "0 6px 18px rgba(0, 0, 0, 0.35)",
	},
	text: { flex: 1, alignItems: "flex-start", gap: 2, paddingTop: 12 },
}));
