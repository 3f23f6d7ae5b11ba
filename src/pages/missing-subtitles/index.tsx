import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SERVICES } from "~/api/registry";
import { SERVICE_STYLES } from "~/components/instances/service-icon";
import { hasLoadFailed, LoadFailure } from "~/components/load-failure";
import { LoadMoreButton } from "~/components/load-more-button";
import { LoadNotices } from "~/components/load-notices";
import { NotFoundScreen } from "~/components/not-found-screen";
import { type Artwork, Poster } from "~/components/poster";
import { Screen } from "~/components/screen/screen";
import { ScreenList } from "~/components/screen/screen-list";
import { formatEpisode } from "~/components/subtitles/format";
import { SubtitleRow, SubtitleRowSkeleton } from "~/components/subtitles/subtitle-row";
import { useFitsTwoColumns } from "~/hooks/use-content-width";
import type { Instance } from "~/models/instances/instance";
import { getTargetKey, type SubtitleItem, type SubtitleKind } from "~/models/subtitles/subtitle";
import { Button } from "~/primitives/button";
import { SuccessIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import { SegmentedControl } from "~/primitives/segmented-control";
import { createSkeletonItems } from "~/primitives/skeleton";
import { getTitlesQuery } from "~/queries/library/titles";
import { getMissingSubtitleList, getServedManagersQuery } from "~/queries/subtitles/subtitles";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { usePagedLists } from "~/queries/use-paged-lists";
import { useEnabledInstances } from "~/state/instances";
import { SCREEN_MARGIN } from "~/theme/tokens";
import { SearchAllButton } from "./search-all-button";

const KINDS = ["series", "movie"] as const;
const POSTER_WIDTH = 44;

/** Bazarr's own posters need its web login, so they come from the manager that it serves. */
function useArtworkGetter(bazarr: Instance, kind: SubtitleKind): (item: SubtitleItem) => Artwork {
	const [servedIds] = useInstanceQueries([bazarr], getServedManagersQuery).data;
	const managers = useEnabledInstances("library").filter(
		({ id, type }) => servedIds?.includes(id) && SERVICES[type].titleKind === kind,
	);
	const [titles] = useInstanceQueries(managers, getTitlesQuery).data;
	const titlesById = new Map(titles?.map((title) => [title.remoteId, title]));
	return (item) => {
		const title = titlesById.get(item.target.titleId);
		return title?.title === item.title
			? { instanceId: title.instanceId, location: title.poster }
			: { location: null };
	};
}

function MissingSubtitlesScreen({ instance }: { instance: Instance }) {
	const { t } = useTranslation();
	const columnCount = useFitsTwoColumns() ? 2 : 1;
	const [kind, setKind] = useState<SubtitleKind>("series");
	const {
		pages: [page],
		states,
		isLoading,
		nextPage,
		refetch,
	} = usePagedLists([instance], (runtime, instanceId) =>
		getMissingSubtitleList(runtime, instanceId, kind),
	);
	const getArtwork = useArtworkGetter(instance, kind);
	const controls = (
		<View style={styles.controls}>
			<View style={styles.segments}>
				<SegmentedControl<SubtitleKind>
					segments={KINDS.map((value) => ({ value, label: t(`subtitles.kind.${value}`) }))}
					selectedValue={kind}
					onChange={setKind}
					isNarrow
				/>
			</View>
			<SearchAllButton
				instanceId={instance.id}
				kind={kind}
				hasMissing={Boolean(page?.items.length)}
			/>
		</View>
	);

	return (
		<Screen
			title={t("subtitles.missingTitle")}
			tint={SERVICE_STYLES.bazarr.color}
			onRefresh={refetch}
		>
			{hasLoadFailed(states) ? (
				<LoadFailure states={states} header={controls} />
			) : (
				<ScreenList<SubtitleItem | null>
					data={isLoading ? createSkeletonItems(8) : page?.items}
					numColumns={columnCount}
					horizontalPadding={0}
					keyExtractor={(item, index) => (item ? getTargetKey(item.target) : `${index}`)}
					renderItem={({ item }) => (
						<View style={styles.cell}>
							{item ? (
								<SubtitleRow
									item={item}
									title={item.title}
									caption={formatEpisode(item)}
									leading={<Poster {...getArtwork(item)} title={item.title} width={POSTER_WIDTH} />}
								/>
							) : (
								<SubtitleRowSkeleton
									leading={<Poster location={null} title={undefined} width={POSTER_WIDTH} />}
								/>
							)}
						</View>
					)}
					onEndReached={page?.hasMore ? nextPage.load : undefined}
					ListHeaderComponent={
						<View style={styles.header}>
							{controls}
							<LoadNotices states={states} />
						</View>
					}
					ListEmptyComponent={
						page && (
							<MessagePanel
								icon={SuccessIcon}
								iconColor="success"
								title={t("subtitles.empty.title")}
								message={t(`subtitles.empty.${kind}`)}
							>
								<Button label={t("common.refresh")} onPress={refetch} />
							</MessagePanel>
						)
					}
					ListFooterComponent={page?.hasMore ? <LoadMoreButton {...nextPage} /> : null}
				/>
			)}
		</Screen>
	);
}

export function MissingSubtitlesPage() {
	const { instanceId } = useLocalSearchParams<{ instanceId: string }>();
	const instance = useEnabledInstances("subtitles").find(({ id }) => id === instanceId);
	return instance ? <MissingSubtitlesScreen instance={instance} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
	header: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
	cell: { paddingHorizontal: SCREEN_MARGIN },
	controls: { flexDirection: "row", gap: 8 },
	segments: { flex: 1 },
});
