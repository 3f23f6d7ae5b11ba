import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SERVICES } from "~/api/registry";
import { EmptyState } from "~/components/empty-state";
import { ConnectPrompt } from "~/components/instances/connect-prompt";
import { InstanceChips, useSelectedInstance } from "~/components/instances/instance-chips";
import { SERVICE_STYLES, ServiceIcon } from "~/components/instances/service-icon";
import { hasLoadFailed, LoadFailure } from "~/components/load-failure";
import { LoadMoreButton } from "~/components/load-more-button";
import { LoadNotices } from "~/components/load-notices";
import { NotFoundScreen } from "~/components/not-found-screen";
import { type Artwork, Poster } from "~/components/poster";
import { Screen } from "~/components/screen/screen";
import { ScreenList } from "~/components/screen/screen-list";
import { SubtitleRow, SubtitleRowSkeleton } from "~/components/subtitles/subtitle-row";
import { useFitsTwoColumns } from "~/hooks/use-content-width";
import { formatEpisode } from "~/i18n/format-subtitles";
import type { Instance } from "~/models/instances/instance";
import { getTargetKey, type SubtitleItem, type SubtitleKind } from "~/models/subtitles/subtitle";
import { Button } from "~/primitives/button";
import { SuccessIcon } from "~/primitives/icons";
import { SegmentedControl } from "~/primitives/segmented-control";
import { createSkeletonItems } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import { getTitlesQuery } from "~/queries/library/titles";
import { createQueryKey } from "~/queries/query-keys";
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

/** `source` names the Bazarr, or selects one of several. */
function MissingSubtitlesScreen({ instance, source }: { instance: Instance; source: ReactNode }) {
	const { t } = useTranslation();
	const columnCount = useFitsTwoColumns() ? 2 : 1;
	const hasLargeText = useHasLargeText();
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
		<>
			{source}
			<View style={styles.controls(hasLargeText)}>
				<View style={!hasLargeText && styles.flexible}>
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
		</>
	);

	return (
		<Screen
			title={t("navigation.missingSubtitles")}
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
									queryKey={createQueryKey(instance.id, "missingSubtitles")}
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
							<EmptyState
								states={states}
								icon={SuccessIcon}
								iconColor="success"
								title={t("subtitles.empty.title")}
								message={t(`subtitles.empty.${kind}`)}
							>
								<Button label={t("common.refresh")} onPress={refetch} />
							</EmptyState>
						)
					}
					ListFooterComponent={page?.hasMore ? <LoadMoreButton {...nextPage} /> : null}
				/>
			)}
		</Screen>
	);
}

export function MissingSubtitlesPage() {
	const { t } = useTranslation();
	const { instanceId } = useLocalSearchParams<{ instanceId?: string }>();
	const instances = useEnabledInstances("subtitles");
	const [instance, selectInstance] = useSelectedInstance(instances, instanceId);
	if (instanceId && !instances.some(({ id }) => id === instanceId)) return <NotFoundScreen />;
	if (!instance) {
		return (
			<Screen title={t("navigation.missingSubtitles")}>
				<ConnectPrompt type="bazarr" />
			</Screen>
		);
	}
	const source =
		instances.length > 1 ? (
			<InstanceChips
				label={t("subtitles.instance")}
				instances={instances}
				selectedId={instance.id}
				onSelect={selectInstance}
			/>
		) : (
			<View style={styles.source}>
				<ServiceIcon type={instance.type} size={24} />
				<Text variant="label" color="secondary" style={styles.flexible}>
					{instance.name}
				</Text>
			</View>
		);
	return <MissingSubtitlesScreen instance={instance} source={source} />;
}

const styles = StyleSheet.create({
	header: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 4 },
	cell: { paddingHorizontal: SCREEN_MARGIN },
	controls: (isStacked: boolean) => ({ flexDirection: isStacked ? "column" : "row", gap: 8 }),
	flexible: { flex: 1 },
	source: { flexDirection: "row", alignItems: "center", gap: 8 },
});
