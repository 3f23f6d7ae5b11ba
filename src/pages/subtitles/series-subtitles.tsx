import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ScreenList } from "~/components/screen/screen-list";
import { SubtitleRow } from "~/components/subtitles/subtitle-row";
import { useSeriesSearch } from "~/components/subtitles/use-subtitle-search";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { formatSeasonName } from "~/i18n/format";
import { formatLanguages } from "~/i18n/format-subtitles";
import {
	getTargetKey,
	groupBySeason,
	type SeasonSubtitles,
	type SubtitleItem,
} from "~/models/subtitles/subtitle";
import { Button } from "~/primitives/button";
import { SearchIcon } from "~/primitives/icons";
import { ProgressBar } from "~/primitives/progress-bar";
import { SectionHeader } from "~/primitives/section";
import { Text } from "~/primitives/text";
import { createQueryKey } from "~/queries/query-keys";
import { READABLE_WIDTH } from "~/theme/tokens";

function SeasonHeader({
	seasonNumber,
	items,
	hasProfile,
}: SeasonSubtitles & { hasProfile: boolean }) {
	const { t } = useTranslation();
	const completeCount = items.filter((item) => item.missing.length === 0).length;
	return (
		<View style={styles.season}>
			<SectionHeader
				title={formatSeasonName(seasonNumber)}
				detail={
					hasProfile
						? t("subtitles.seasonProgress", { completeCount, totalCount: items.length })
						: undefined
				}
			/>
			{hasProfile && <ProgressBar percent={(completeCount / items.length) * 100} color="success" />}
		</View>
	);
}

function EpisodeRow({ item }: { item: SubtitleItem }) {
	const { t } = useTranslation();
	return (
		<SubtitleRow
			item={item}
			queryKey={createQueryKey(item.instanceId, "titleSubtitles")}
			title={item.episode?.title || item.title}
			caption={formatLanguages(item.present) || t("subtitles.none")}
			leading={
				<Text color="secondary" isTabular style={styles.number}>
					{item.episode?.episodeNumber}
				</Text>
			}
		/>
	);
}

function SearchSeriesButton({ item }: { item: SubtitleItem }) {
	const { t } = useTranslation();
	const isWriteDisabled = useWriteDisabledReason(item.instanceId) !== null;
	const { isSearching, searchSeries, cancelSearch } = useSeriesSearch(item);
	return (
		<View style={styles.buttons}>
			<Button
				label={t("subtitles.search.missing")}
				icon={SearchIcon}
				isBusy={isSearching}
				disabled={isWriteDisabled}
				onPress={searchSeries}
				style={styles.button}
			/>
			{isSearching && (
				<Button
					label={t("subtitles.search.cancel")}
					variant="secondary"
					onPress={cancelSearch}
					style={styles.button}
				/>
			)}
		</View>
	);
}

type SeriesSubtitlesProps = { items: SubtitleItem[]; hasProfile: boolean; header: ReactNode };

export function SeriesSubtitles({ items, hasProfile, header }: SeriesSubtitlesProps) {
	const incompleteItem = items.find((item) => item.missing.length > 0);
	return (
		<ScreenList<SeasonSubtitles | SubtitleItem>
			data={groupBySeason(items).flatMap((season) => [season, ...season.items])}
			getItemType={(row) => ("target" in row ? "episode" : "season")}
			keyExtractor={(row) => ("target" in row ? getTargetKey(row.target) : `${row.seasonNumber}`)}
			renderItem={({ item: row }) =>
				"target" in row ? (
					<EpisodeRow item={row} />
				) : (
					<SeasonHeader {...row} hasProfile={hasProfile} />
				)
			}
			maxContentWidth={READABLE_WIDTH}
			ListHeaderComponent={
				<View style={styles.header}>
					{header}
					{incompleteItem && <SearchSeriesButton item={incompleteItem} />}
				</View>
			}
		/>
	);
}

const styles = StyleSheet.create({
	header: { gap: 16 },
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
	button: { flexGrow: 1, paddingHorizontal: 12 },
	season: { paddingTop: 12, paddingBottom: 4 },
	number: { minWidth: 20 },
});
