import { LinearGradient } from "expo-linear-gradient";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native-unistyles";
import { openGenre } from "~/components/navigation/discovery-links";
import { PosterRow } from "~/components/poster-row";
import type { DiscoveryKind } from "~/models/discovery/discovery";
import { Pressable } from "~/primitives/pressable";
import { Section } from "~/primitives/section";
import { Skeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useGenres } from "~/queries/discovery/discovery";

const TILE_HEIGHT = 68;
/** In degrees. It is coprime with 360, so neighbouring tiles get distant hues. */
const HUE_STEP = 47;

/** At this lightness, white text has a contrast above 4.5 for every hue. */
function getGradientColors(index: number): [string, string] {
	const hue = (210 + index * HUE_STEP) % 360;
	return [`hsl(${hue}, 42%, 30%)`, `hsl(${hue}, 48%, 18%)`];
}

/** Renders nothing when the genres fail to load: the lists beside it name that failure. */
export function GenreRow({ kind }: { kind: DiscoveryKind }) {
	const { t } = useTranslation();
	const { data: genres, isPending } = useGenres(kind);
	if (!isPending && !genres?.length) return null;
	return (
		<Section title={t(`discover.genres.${kind}`)}>
			{genres ? (
				<PosterRow>
					{genres.map(({ genreId, name }, index) => (
						<Pressable
							key={genreId}
							role="link"
							aria-label={t(`discover.genres.label.${kind}`, { name })}
							onPress={() => openGenre(kind, genreId)}
							style={styles.tile}
						>
							<LinearGradient colors={getGradientColors(index)} style={FILL} />
							<Text variant="rowTitle" color="onArtwork">
								{name}
							</Text>
						</Pressable>
					))}
				</PosterRow>
			) : (
				<Skeleton height={TILE_HEIGHT} />
			)}
		</Section>
	);
}

const FILL = { position: "absolute", inset: 0 } as const;

const styles = StyleSheet.create((theme) => ({
	tile: {
		justifyContent: "flex-end",
		minWidth: 140,
		minHeight: TILE_HEIGHT,
		padding: 12,
		overflow: "hidden",
		borderRadius: theme.radius.control,
	},
}));
