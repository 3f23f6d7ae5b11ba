import { useTranslation } from "react-i18next";
import { type DimensionValue, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { openDiscoveryTitle } from "~/components/navigation/title-links";
import { PosterRow, useRowTileWidth } from "~/components/poster-row";
import { PosterTile } from "~/components/poster-tile";
import { useContentWidth } from "~/hooks/use-content-width";
import { joinLabels } from "~/i18n/format";
import { type DiscoveryTitle, getTmdbKey } from "~/models/discovery/discovery";
import { Icon } from "~/primitives/icon";
import { SuccessIcon } from "~/primitives/icons";
import { repeatSkeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useTmdbImageUrl } from "~/queries/discovery/discovery";
import { SCREEN_MARGIN } from "~/theme/tokens";

const ROW_LENGTH = 12;

export function InLibraryBadge() {
	const { t } = useTranslation();
	return (
		<View style={styles.badge}>
			<Icon glyph={SuccessIcon} size={13} color="onArtwork" isBold />
			<Text variant="badge" color="onArtwork" maxFontSizeMultiplier={1.2}>
				{t("discover.inLibrary")}
			</Text>
		</View>
	);
}

type TitleTileProps = { title: DiscoveryTitle; isInLibrary: boolean; width?: DimensionValue };

export function TitleTile({ title, isInLibrary, width }: TitleTileProps) {
	const { t } = useTranslation();
	const caption = joinLabels(title.year, t(`discover.kind.${title.kind}`));
	return (
		<PosterTile
			role="link"
			aria-label={joinLabels(title.title, caption, isInLibrary && t("discover.inLibrary"))}
			location={useTmdbImageUrl("w342", title.posterPath)}
			title={title.title}
			caption={caption}
			width={width}
			onPress={() => openDiscoveryTitle(title)}
		>
			{isInLibrary && (
				<View style={styles.corner}>
					<InLibraryBadge />
				</View>
			)}
		</PosterTile>
	);
}

/** A skeleton while `titles` is undefined. */
export function TitleRow({
	titles,
	libraryKeys,
}: {
	titles: DiscoveryTitle[] | undefined;
	libraryKeys: Set<string>;
}) {
	const width = useRowTileWidth();
	const visibleTileCount = Math.ceil(useContentWidth() / width);
	if (!titles) {
		return (
			<View style={styles.skeletonRow}>
				{repeatSkeleton(visibleTileCount, <PosterTile width={width} />)}
			</View>
		);
	}
	return (
		<PosterRow>
			{titles.slice(0, ROW_LENGTH).map((title) => (
				<TitleTile
					key={getTmdbKey(title)}
					title={title}
					isInLibrary={libraryKeys.has(getTmdbKey(title))}
					width={width}
				/>
			))}
		</PosterRow>
	);
}

const styles = StyleSheet.create((theme) => ({
	badge: {
		flexDirection: "row",
		alignItems: "center",
		gap: 4,
		paddingLeft: 4,
		paddingRight: 8,
		paddingVertical: 2,
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors.artworkScrim,
	},
	corner: { position: "absolute", top: 6, left: 6 },
	skeletonRow: { flexDirection: "row", gap: 8, marginRight: -SCREEN_MARGIN, overflow: "hidden" },
}));
