import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Avatar } from "~/components/avatar";
import { PosterRow } from "~/components/poster-row";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { TmdbAttribution } from "~/components/tmdb-attribution";
import { joinFacts } from "~/i18n/format";
import type { CastMember, DiscoveryDetail } from "~/models/discovery";
import { Section } from "~/primitives/section";
import { Skeleton, SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useTmdbImageUrl } from "~/queries/discovery";
import { TitleRow } from "../title-tile";
import { useLibraryKeys } from "../use-library";
import { TitleActions } from "./title-actions";
import { TitleHero } from "./title-hero";

function CastTile({ name, role, portraitPath }: CastMember) {
	return (
		<View accessible tabIndex={0} style={styles.castTile}>
			<Avatar name={name} size={64} imageUrl={useTmdbImageUrl("w185", portraitPath)} />
			<View>
				<Text variant="caption" align="center" numberOfLines={2}>
					{name}
				</Text>
				<Text variant="caption" color="secondary" align="center" numberOfLines={1}>
					{role}
				</Text>
			</View>
		</View>
	);
}

function TitleSummary({ title }: { title: DiscoveryDetail | undefined }) {
	if (!title) {
		return (
			<View style={styles.summary}>
				<Skeleton height={50} />
				<SkeletonLine width="100%" />
				<SkeletonLine width="70%" />
			</View>
		);
	}
	return (
		<View style={styles.summary}>
			<TitleActions title={title} />
			{title.tagline && <Text variant="rowTitle">{title.tagline}</Text>}
			{title.overview !== "" && <Text variant="lead">{title.overview}</Text>}
			<Text color="secondary">{joinFacts(title.genres.join(", "), title.credit)}</Text>
		</View>
	);
}

type DetailScreenProps = {
	/** While it is undefined the screen shows `fallback`, or else a skeleton. */
	title: DiscoveryDetail | undefined;
	fallback: ReactNode;
	onRefresh(): Promise<unknown>;
};

export function DetailScreen({ title, fallback, onRefresh }: DetailScreenProps) {
	const { t } = useTranslation();
	const libraryKeys = useLibraryKeys();
	const tintUrl = useTmdbImageUrl("w185", title?.posterPath);
	return (
		<Screen
			title={title?.title ?? t("navigation.discover")}
			isTitleHidden
			artwork={{ location: tintUrl }}
			onRefresh={onRefresh}
		>
			<ScreenScroll>
				{!title && fallback ? (
					fallback
				) : (
					<TitleHero title={title}>
						<TitleSummary title={title} />
					</TitleHero>
				)}
				{title && title.cast.length > 0 && (
					<Section title={t("discover.cast")}>
						<PosterRow>
							{title.cast.map((member) => (
								<CastTile key={`${member.name}/${member.role}`} {...member} />
							))}
						</PosterRow>
					</Section>
				)}
				{title && title.recommendations.length > 0 && (
					<Section title={t("discover.recommendations")}>
						<TitleRow titles={title.recommendations} libraryKeys={libraryKeys} />
					</Section>
				)}
				{(title || fallback) && <TmdbAttribution />}
			</ScreenScroll>
		</Screen>
	);
}

const styles = StyleSheet.create({
	summary: { gap: 6 },
	castTile: { width: 84, alignItems: "center", gap: 6 },
});
