import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { NotFoundScreen } from "~/components/not-found-screen";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { parseRouteId } from "~/hooks/use-title-route";
import { useTitleStates } from "~/hooks/use-video-library";
import { type Collection, getTmdbKey } from "~/models/discovery/discovery";
import { isInLibrary, type TitleStates } from "~/models/discovery/title-state";
import { MovieIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import { Skeleton } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useCollection, useTmdbImageUrl } from "~/queries/discovery/discovery";
import { READABLE_WIDTH } from "~/theme/tokens";
import { BackdropCard } from "../backdrop-card";
import { DiscoveryGate } from "../discovery-gate";
import { ListFooter } from "../list-footer";
import { TitleGrid } from "../title-grid";
import { Unavailable } from "../unavailable";
import { AddMissingButton } from "./add-missing-button";

const HERO_HEIGHT = 200;

function CollectionHeader({ collection, states }: { collection: Collection; states: TitleStates }) {
	const { t } = useTranslation();
	const { name, overview, backdropPath, movies } = collection;
	const backdropUrl = useTmdbImageUrl("w780", backdropPath);
	const libraryCount = movies.filter((movie) => isInLibrary(states.get(getTmdbKey(movie)))).length;
	return (
		<View style={styles.header}>
			<BackdropCard location={backdropUrl} minHeight={HERO_HEIGHT}>
				<Text variant="title" color="onArtwork" role="heading">
					{name}
				</Text>
				<Text color="onArtwork">
					{libraryCount > 0
						? t("discover.libraryCount", { libraryCount, totalCount: movies.length })
						: t("discover.collection.movieCount", { count: movies.length })}
				</Text>
			</BackdropCard>
			<View style={styles.summary}>
				{overview !== "" && <Text>{overview}</Text>}
				<AddMissingButton collection={collection} states={states} />
			</View>
		</View>
	);
}

function CollectionScreen({ collectionId }: { collectionId: number }) {
	const { t } = useTranslation();
	const { states, refetch: refetchStates } = useTitleStates();
	const { data: collection, error, refetch } = useCollection(collectionId);
	const tintUrl = useTmdbImageUrl("w185", collection?.movies[0]?.posterPath);
	return (
		<Screen
			title={collection?.name ?? ""}
			isTitleHidden
			artwork={{ location: tintUrl }}
			onRefresh={() => Promise.all([refetch(), refetchStates()])}
		>
			{error && !collection ? (
				<ScreenScroll>
					<Unavailable error={error} />
				</ScreenScroll>
			) : (
				<TitleGrid
					titles={collection?.movies}
					states={states}
					header={
						collection ? (
							<CollectionHeader collection={collection} states={states} />
						) : (
							<Skeleton height={HERO_HEIGHT} radius={16} />
						)
					}
					emptyState={<MessagePanel icon={MovieIcon} title={t("discover.empty.title")} />}
					footer={<ListFooter />}
				/>
			)}
		</Screen>
	);
}

export function CollectionPage() {
	const collectionId = parseRouteId(useLocalSearchParams<{ collectionId: string }>().collectionId);
	if (collectionId === null) return <NotFoundScreen />;
	return (
		<DiscoveryGate>
			<CollectionScreen collectionId={collectionId} />
		</DiscoveryGate>
	);
}

const styles = StyleSheet.create({
	header: { gap: 12 },
	summary: { gap: 12, maxWidth: READABLE_WIDTH },
});
