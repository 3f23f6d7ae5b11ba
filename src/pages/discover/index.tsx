import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { TmdbAttribution } from "~/components/discovery/tmdb-attribution";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { useLibraryKeys } from "~/hooks/use-video-library";
import { IconButton } from "~/primitives/icon-button";
import { KeyIcon, SearchIcon } from "~/primitives/icons";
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
import { TitleRow } from "./title-tile";
import { TokenSheet } from "./token-sheet";
import { Unavailable } from "./unavailable";

const FEATURED_COUNT = 4;

function DiscoverScreen() {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { openSheet } = useSheet();
	const hasOwnToken = useHasOwnToken();
	const libraryKeys = useLibraryKeys();
	const trending = useDiscoveryList("trending");
	const movies = useDiscoveryList("popular-films");
	const series = useDiscoveryList("popular-series");
	const tintUrl = useTmdbImageUrl("w185", trending.data?.[0]?.posterPath);

	const error = trending.error ?? movies.error ?? series.error;
	const rows = (
		[
			{
				list: "trending",
				titles: trending.data?.slice(FEATURED_COUNT),
				isPending: trending.isPending,
			},
			{ list: "popular-films", titles: movies.data, isPending: movies.isPending },
			{ list: "popular-series", titles: series.data, isPending: series.isPending },
		] as const
	).filter(({ titles, isPending }) => isPending || titles?.length);

	return (
		<Screen
			title={t("navigation.discover")}
			artwork={{ location: tintUrl }}
			onRefresh={() => refetchDiscovery(runtime)}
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
						icon={SearchIcon}
						label={t("navigation.search")}
						onPress={() => router.push("/search")}
					/>
				</>
			}
		>
			<ScreenScroll gap={12}>
				{error && <Unavailable error={error} isInline={rows.length > 0} />}
				{(trending.isPending || trending.data) && (
					<FeaturedRow titles={trending.data?.slice(0, FEATURED_COUNT)} libraryKeys={libraryKeys} />
				)}
				{rows.map(({ list, titles }) => (
					<Section
						key={list}
						title={t(`discover.list.${list}`)}
						detail={t("common.seeAll")}
						onPressDetail={() =>
							router.push({ pathname: "/discover/list/[list]", params: { list } })
						}
					>
						<TitleRow titles={titles} libraryKeys={libraryKeys} />
					</Section>
				))}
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
