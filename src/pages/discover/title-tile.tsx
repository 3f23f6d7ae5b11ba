import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { type DimensionValue, useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { openDiscoveryTitle } from "~/components/navigation/title-links";
import { PosterRow, useRowTileWidth } from "~/components/poster-row";
import { PosterTile } from "~/components/poster-tile";
import { useContentWidth } from "~/hooks/use-content-width";
import { useNow } from "~/hooks/use-now";
import { t as translate } from "~/i18n";
import { joinLabels } from "~/i18n/format";
import { formatDate } from "~/i18n/format-date";
import { type DiscoveryTitle, getTmdbKey } from "~/models/discovery/discovery";
import type { TitleState, TitleStates } from "~/models/discovery/title-state";
import { Icon } from "~/primitives/icon";
import { ClockIcon, DownloadIcon, SuccessIcon } from "~/primitives/icons";
import { repeatSkeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useTmdbImageUrl } from "~/queries/discovery/discovery";
import { SCREEN_MARGIN } from "~/theme/tokens";

const ROW_LENGTH = 12;
/** In a narrower window, "Downloading" with its icon is wider than a poster of the grid. */
const MIN_WINDOW_WIDTH_FOR_ICON = 375;

const STATE_ICONS = { requested: ClockIcon, downloading: DownloadIcon, in_library: SuccessIcon };

export function TitleStateBadge({ state }: { state: TitleState }) {
	const { t } = useTranslation();
	const hasIcon = useWindowDimensions().width >= MIN_WINDOW_WIDTH_FOR_ICON;
	return (
		<View style={styles.badge}>
			{hasIcon && <Icon glyph={STATE_ICONS[state]} size={13} color="onArtwork" isBold />}
			<Text variant="badge" color="onArtwork" maxFontSizeMultiplier={1.2}>
				{t(`discover.state.${state}`)}
			</Text>
		</View>
	);
}

type TitleTileProps = {
	title: DiscoveryTitle;
	state: TitleState | undefined;
	/** Replaces the default caption. */
	caption?: string;
	width?: DimensionValue;
};

/** The day of a future release, and otherwise the year and the kind. */
function formatCaption({ releaseDate, year, kind }: DiscoveryTitle, now: number): string {
	const releaseTime = releaseDate ? dayjs(releaseDate).valueOf() : 0;
	if (releaseTime > now) return formatDate(releaseTime);
	return joinLabels(year, translate(`discover.kind.${kind}`));
}

export function TitleTile({ title, state, caption, width }: TitleTileProps) {
	const { t } = useTranslation();
	const now = useNow();
	const shownCaption = caption ?? formatCaption(title, now);
	return (
		<PosterTile
			role="link"
			aria-label={joinLabels(title.title, shownCaption, state && t(`discover.state.${state}`))}
			location={useTmdbImageUrl("w342", title.posterPath)}
			title={title.title}
			caption={shownCaption}
			width={width}
			onPress={() => openDiscoveryTitle(title)}
		>
			{state && (
				<View style={styles.corner}>
					<TitleStateBadge state={state} />
				</View>
			)}
		</PosterTile>
	);
}

/** A skeleton while `titles` is undefined. */
export function TitleRow({
	titles,
	states,
}: {
	titles: DiscoveryTitle[] | undefined;
	states: TitleStates;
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
					state={states.get(getTmdbKey(title))}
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
		paddingHorizontal: 6,
		paddingVertical: 2,
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors.artworkScrim,
	},
	corner: { position: "absolute", top: 6, left: 6 },
	skeletonRow: { flexDirection: "row", gap: 8, marginRight: -SCREEN_MARGIN, overflow: "hidden" },
}));
