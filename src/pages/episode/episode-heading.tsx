import dayjs from "dayjs";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { BACKDROP_CLEARANCE } from "~/components/library/title-backdrop";
import { openTitle } from "~/components/navigation/title-links";
import { UnconfirmedBadge } from "~/components/unconfirmed-badge";
import { useNow } from "~/hooks/use-now";
import { t } from "~/i18n";
import { formatDuration, formatEpisodeCode, joinLabels } from "~/i18n/format";
import { formatDate, formatLongDay, formatTime } from "~/i18n/format-date";
import type { Episode } from "~/models/library/episode";
import type { Title, TitleDetail } from "~/models/library/title";
import { Icon } from "~/primitives/icon";
import { ChevronRightIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { getTitleItemKey } from "~/queries/library/title-keys";
import { createQueryKey } from "~/queries/query-keys";
import { MIN_TARGET_SIZE } from "~/theme/tokens";

function describeAirDate(airsAt: string | null, now: number): string {
	const airTime = Date.parse(airsAt ?? "");
	if (Number.isNaN(airTime)) return t("title.status.noAirDate");
	const date = dayjs(airTime).isSame(now, "year")
		? formatLongDay(dayjs(airTime).format("YYYY-MM-DD"))
		: formatDate(airTime);
	return t(airTime > now ? "episode.airs" : "episode.aired", { date, time: formatTime(airTime) });
}

type EpisodeHeadingProps = { series: Title; detail: TitleDetail | undefined; episode: Episode };

export function EpisodeHeading({ series, detail, episode }: EpisodeHeadingProps) {
	const { t } = useTranslation();
	const now = useNow();
	const { instanceId, remoteId } = series;
	const { id, seasonNumber, number, absoluteNumber, airsAt, durationSeconds } = episode;
	const isAnime = detail?.settings?.seriesType === "anime";
	return (
		<View style={styles.heading}>
			<Pressable
				role="link"
				onPress={() => openTitle(instanceId, remoteId)}
				style={styles.seriesLink}
			>
				<Text variant="label" numberOfLines={2} style={styles.seriesName}>
					{joinLabels(
						series.title,
						formatEpisodeCode(seasonNumber, Number(number)),
						isAnime && absoluteNumber && t("episode.absolute", { number: absoluteNumber }),
					)}
				</Text>
				<Icon glyph={ChevronRightIcon} size={14} />
			</Pressable>
			<Text variant="title" role="heading" numberOfLines={4}>
				{episode.title || t("title.untitled")}
			</Text>
			<Text variant="caption" color="secondary">
				{joinLabels(
					describeAirDate(airsAt, now),
					durationSeconds && formatDuration(durationSeconds),
				)}
			</Text>
			<View style={styles.badge}>
				<UnconfirmedBadge
					queryKey={createQueryKey(instanceId, "title", remoteId, "episode", id)}
					itemKey={getTitleItemKey(series)}
				/>
			</View>
		</View>
	);
}

export function EpisodeHeadingSkeleton() {
	return (
		<View style={styles.skeleton}>
			<SkeletonLine variant="label" width="45%" />
			<SkeletonLine variant="title" width="70%" />
			<SkeletonLine variant="caption" width="60%" />
		</View>
	);
}

const styles = StyleSheet.create({
	// The link's target is taller than its line of text, and extends upwards.
	heading: { paddingTop: BACKDROP_CLEARANCE - 16 },
	skeleton: { gap: 2, paddingTop: BACKDROP_CLEARANCE + 6 },
	seriesLink: {
		flexDirection: "row",
		alignItems: "center",
		alignSelf: "flex-start",
		gap: 4,
		minHeight: MIN_TARGET_SIZE,
		paddingTop: 22,
	},
	seriesName: { flexShrink: 1 },
	badge: { flexDirection: "row", paddingTop: 2 },
});
