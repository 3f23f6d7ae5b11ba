import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CARD_LIST_PADDING, CardCell } from "~/components/card-list";
import { TmdbAttribution } from "~/components/discovery/tmdb-attribution";
import { LoadMoreButton } from "~/components/load-more-button";
import { NotFoundScreen } from "~/components/not-found-screen";
import { PosterTile } from "~/components/poster-tile";
import { Screen } from "~/components/screen/screen";
import { ScreenList } from "~/components/screen/screen-list";
import { usePosterColumnCount } from "~/hooks/use-content-width";
import { useLibraryKeys } from "~/hooks/use-video-library";
import {
	DISCOVERY_LISTS,
	type DiscoveryList,
	type DiscoveryTitle,
	getTmdbKey,
} from "~/models/discovery/discovery";
import { DiscoverIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import { SegmentedControl } from "~/primitives/segmented-control";
import { createSkeletonItems } from "~/primitives/skeleton";
import { useDiscoveryList, useTmdbImageUrl } from "~/queries/discovery/discovery";
import { DiscoveryGate } from "../discovery-gate";
import { TitleTile } from "../title-tile";
import { Unavailable } from "../unavailable";

const MIN_COLUMN_WIDTH = 140;

const LIST_GROUPS = {
	trending: ["trending", "trending-films", "trending-series"],
	popular: ["popular-films", "popular-series"],
} as const;

function ListScreen({ list }: { list: DiscoveryList }) {
	const { t } = useTranslation();
	const columnCount = usePosterColumnCount(MIN_COLUMN_WIDTH);
	const libraryKeys = useLibraryKeys();
	const { data, error, isPending, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } =
		useDiscoveryList(list);
	const tintUrl = useTmdbImageUrl("w185", data?.[0]?.posterPath);
	const group = list.startsWith("trending") ? "trending" : "popular";
	const loadNextPage = () => fetchNextPage({ cancelRefetch: false });

	return (
		<Screen
			title={t(`discover.group.${group}`)}
			artwork={{ location: tintUrl }}
			onRefresh={refetch}
		>
			<ScreenList<DiscoveryTitle | null>
				key={list}
				data={isPending ? createSkeletonItems(12) : data}
				numColumns={columnCount}
				horizontalPadding={CARD_LIST_PADDING}
				keyExtractor={(title, index) => (title ? getTmdbKey(title) : `${index}`)}
				renderItem={({ item }) => (
					<View style={styles.cell}>
						{item ? (
							<TitleTile title={item} isInLibrary={libraryKeys.has(getTmdbKey(item))} />
						) : (
							<PosterTile />
						)}
					</View>
				)}
				onEndReached={hasNextPage ? loadNextPage : undefined}
				onEndReachedThreshold={1}
				ListHeaderComponent={
					<CardCell isHeader>
						<SegmentedControl<DiscoveryList>
							segments={LIST_GROUPS[group].map((value) => ({
								value,
								label: t(`discover.segment.${value}`),
							}))}
							selectedValue={list}
							onChange={(value) => router.setParams({ list: value })}
							isNarrow
						/>
					</CardCell>
				}
				ListEmptyComponent={
					error ? null : (
						<MessagePanel
							icon={DiscoverIcon}
							title={t("discover.empty.title")}
							message={t("discover.empty.message")}
						/>
					)
				}
				ListFooterComponent={
					<View style={styles.footer}>
						{error && <Unavailable error={error} isInline={data !== undefined} />}
						{hasNextPage && !error && (
							<LoadMoreButton failure={null} isLoading={isFetchingNextPage} load={loadNextPage} />
						)}
						<TmdbAttribution />
					</View>
				}
			/>
		</Screen>
	);
}

export function DiscoveryListPage() {
	const params = useLocalSearchParams<{ list: string }>();
	const list = DISCOVERY_LISTS.find((name) => name === params.list);
	if (!list) return <NotFoundScreen />;
	return (
		<DiscoveryGate>
			<ListScreen list={list} />
		</DiscoveryGate>
	);
}

const styles = StyleSheet.create({
	cell: { padding: 4, paddingBottom: 10 },
	footer: { gap: 16, paddingHorizontal: 4, paddingTop: 8 },
});
