import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { formatEpisodeCode } from "~/i18n/format";
import type { Episode } from "~/models/library/episode";
import type { TitleDetail } from "~/models/library/title";
import { Icon } from "~/primitives/icon";
import { BackIcon, ChevronRightIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { getTitlePartsQuery } from "~/queries/library/title-detail";
import { useRuntime } from "~/runtime/app-runtime";
import { MIN_TARGET_SIZE } from "~/theme/tokens";

type EpisodeNavigationProps = { series: TitleDetail; episode: Episode };

type AdjacentProps = EpisodeNavigationProps & { direction: "previous" | "next" };

/** At either end of a season it continues in the adjacent one. Specials are a sequence of their own. */
function useAdjacentEpisode({ series, episode, direction }: AdjacentProps) {
	const runtime = useRuntime();
	const { seasonNumber } = episode;
	const offset = direction === "next" ? 1 : -1;
	const { data: parts = [] } = useQuery(getTitlePartsQuery(runtime, series, seasonNumber));
	const index = parts.findIndex(({ id }) => id === episode.id);
	const sameSeasonPart = index < 0 ? undefined : parts[index + offset];

	const seasonNumbers = series.groups
		.map(({ id }) => id)
		.filter((id) => id > 0)
		.reverse();
	const otherSeasonNumber =
		seasonNumber > 0 ? seasonNumbers[seasonNumbers.indexOf(seasonNumber) + offset] : undefined;
	const isAtSeasonEnd = index >= 0 && !sameSeasonPart && otherSeasonNumber !== undefined;
	const { data: otherParts } = useQuery({
		...getTitlePartsQuery(runtime, series, otherSeasonNumber ?? seasonNumber),
		enabled: isAtSeasonEnd,
	});
	if (sameSeasonPart) return { part: sameSeasonPart, seasonNumber };
	const otherPart = isAtSeasonEnd && otherParts?.at(direction === "next" ? 0 : -1);
	return otherPart ? { part: otherPart, seasonNumber: otherSeasonNumber } : null;
}

function AdjacentButton(props: AdjacentProps) {
	const { t } = useTranslation();
	const { direction, episode } = props;
	const adjacent = useAdjacentEpisode(props);
	if (!adjacent) return <View style={styles.slot} />;
	const { part, seasonNumber } = adjacent;
	const label =
		seasonNumber === episode.seasonNumber
			? t("episode.numbered", { number: part.number })
			: formatEpisodeCode(seasonNumber, Number(part.number));
	return (
		<View style={styles.slot}>
			<Pressable
				aria-label={t(`episode.${direction}`, { label })}
				isRepeatable
				onPress={() => router.setParams({ episodeId: String(part.id) })}
				style={styles.button}
			>
				{direction === "previous" && <Icon glyph={BackIcon} size={16} />}
				<Text variant="label" style={styles.label}>
					{label}
				</Text>
				{direction === "next" && <Icon glyph={ChevronRightIcon} size={16} />}
			</Pressable>
		</View>
	);
}

export function EpisodeNavigation(props: EpisodeNavigationProps) {
	return (
		<View style={styles.row}>
			<AdjacentButton {...props} direction="previous" />
			<AdjacentButton {...props} direction="next" />
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: { flexDirection: "row", gap: 8 },
	slot: { flex: 1 },
	button: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 8,
		minHeight: MIN_TARGET_SIZE,
		padding: 8,
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.fill,
	},
	label: { flexShrink: 1 },
}));
