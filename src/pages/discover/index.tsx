import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { TmdbAttribution } from "~/components/discovery/tmdb-attribution";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { useTitleStates } from "~/hooks/use-video-library";
import type { DiscoveryList, DiscoveryTitle } from "~/models/discovery/discovery";
import type { TitleStates } from "~/models/discovery/title-state";
import { IconButton } from "~/primitives/icon-button";
import { KeyIcon, PeersIcon, SearchIcon } from "~/primitives/icons";
import { Section } from "~/primitives/section";
import { useSheet } from "~/primitives/sheet/sheet-state";
import {
	refetchDiscovery,
	useDiscoveryList,
	useHasOwnToken,
	useTmdbImageUrl,
} from "~/queries/discovery/discovery";
import { useRuntime } from "~/runtime/app-runtime";
import { DiscoveryGate } from "./discovery-gate";
import { FeaturedRow } from "./featured-row";
import { GenreRow } from "./genre-row";
import { TitleRow } from "./title-tile";
import { TokenSheet } from "./token-sheet";
import { Unavailable } from "./unavailable";

const FEATURED_COUNT = 4;

type ListSectionProps = {
	list: Exclude<DiscoveryList, "trending-movies" | "trending-series">;
	result: UseInfiniteQueryResult<DiscoveryTitle[]>;
	/** How many of the first titles another row already shows. */
	skippedCount?: number;
	states: TitleStates;
};

function ListSection({ list, result, skippedCount = 0, states }: ListSectionProps) {
	const { t } = useTranslation();
	const titles = result.data?.slice(skippedCount);
	if (!result.isPending && !titles?.length) return null;
	return (
		<Section
			title={t(`discover.list.${list}`)}
			detail={t("common.seeAll")}
			onPressDetail={() => router.push({ pathname: "/discover/list/[list]", params: { list } })}
		>
			<TitleRow titles={titles} states={states} />
		</Section>
	);
}

function DiscoverScreen() {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { openSheet } = useSheet();
	const hasOwnToken = useHasOwnToken();
	const { states, refetch: refetchStates } = useTitleStates();
	const trending = useDiscoveryList("trending");
	const movies = useDiscoveryList("popular-movies");
	const series = useDiscoveryList("popular-series");
	const upcomingMovies = useDiscoveryList("upcoming-movies");
	const upcomingSeries = useDiscoveryList("upcoming-series");
	const tintUrl = useTmdbImageUrl("w185", trending.data?.[0]?.posterPath);
	const results = [trending, movies, series, upcomingMovies, upcomingSeries];
	const error = results.find((result) => result.error)?.error;
	const hasTitles = results.some(({ data, isPending }) => isPending || data?.length);

	return (
		<Screen
			title={t("navigation.discover")}
			artwork={{ location: tintUrl }}
			onRefresh={() => Promise.all([refetchDiscovery(runtime), refetchStates()])}
			actions={
				<>
					{hasOwnToken && (
						<IconButton
							icon={KeyIcon}
							label={t("discover.token.title")}
							onPress={() => openSheet(<TokenSheet />)}
						/>
					)}
					<IconButton
						icon={PeersIcon}
						label={t("discover.people.search")}
						onPress={() => router.push("/discover/people")}
					/>
					<IconButton
						icon={SearchIcon}
						label={t("navigation.search")}
						onPress={() => router.push("/search")}
					/>
				</>
			}
		>
			<ScreenScroll gap={12}>
				{error && <Unavailable error={error} isInline={hasTitles} />}
				{(trending.isPending || trending.data) && (
					<FeaturedRow titles={trending.data?.slice(0, FEATURED_COUNT)} states={states} />
				)}
				<ListSection
					list="trending"
					result={trending}
					skippedCount={FEATURED_COUNT}
					states={states}
				/>
				<ListSection list="popular-movies" result={movies} states={states} />
				<GenreRow kind="movie" />
				<ListSection list="popular-series" result={series} states={states} />
				<GenreRow kind="series" />
				<ListSection list="upcoming-movies" result={upcomingMovies} states={states} />
				<ListSection list="upcoming-series" result={upcomingSeries} states={states} />
				<View style={styles.footer}>
					<TmdbAttribution />
				</View>
			</ScreenScroll>
		</Screen>
	);
}

export function DiscoverPage() {
	return (
		<DiscoveryGate>
			<DiscoverScreen />
		</DiscoveryGate>
	);
}

const styles = StyleSheet.create({ footer: { paddingTop: 8 } });
