import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { joinLabels } from "~/i18n/format";
import type { DiscoveryDetail } from "~/models/discovery/discovery";
import { Section } from "~/primitives/section";
import { Skeleton, SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useTmdbImageUrl } from "~/queries/discovery/discovery";
import { PersonRow } from "./person-row";
import { TitleHero } from "./title-hero";
import { TmdbAttribution } from "./tmdb-attribution";

function TitleSummary({
	title,
	actions,
}: {
	title: DiscoveryDetail | undefined;
	actions: ReactNode;
}) {
	if (!title) {
		return (
			<View style={styles.summary}>
				{actions ?? <Skeleton height={50} />}
				<SkeletonLine width="100%" />
				<SkeletonLine width="70%" />
			</View>
		);
	}
	return (
		<View style={styles.summary}>
			{actions}
			{title.tagline && <Text variant="rowTitle">{title.tagline}</Text>}
			{title.overview !== "" && <Text variant="lead">{title.overview}</Text>}
			<Text color="secondary">
				{joinLabels(title.genres.map(({ name }) => name).join(", "), title.credit)}
			</Text>
		</View>
	);
}

type TmdbTitleScreenProps = {
	/** While it is undefined the screen shows `failureState`, or else a skeleton. */
	title: DiscoveryDetail | undefined;
	failureState: ReactNode;
	/** Goes between the heading and the overview. */
	actions: ReactNode;
	onRefresh(): Promise<unknown>;
	/** Sections below the cast. */
	children?: ReactNode;
};

/** The details of a movie or series that no library needs to have. */
export function TmdbTitleScreen({
	title,
	failureState,
	actions,
	onRefresh,
	children,
}: TmdbTitleScreenProps) {
	const { t } = useTranslation();
	const tintUrl = useTmdbImageUrl("w185", title?.posterPath);
	return (
		<Screen
			title={title?.title ?? ""}
			isTitleHidden
			artwork={{ location: tintUrl }}
			onRefresh={onRefresh}
		>
			<ScreenScroll>
				{!title && failureState ? (
					failureState
				) : (
					<TitleHero title={title}>
						<TitleSummary title={title} actions={actions} />
					</TitleHero>
				)}
				{title && title.cast.length > 0 && (
					<Section title={t("discover.cast")}>
						<PersonRow people={title.cast} />
					</Section>
				)}
				{children}
				{(title || failureState) && <TmdbAttribution />}
			</ScreenScroll>
		</Screen>
	);
}

const styles = StyleSheet.create({
	summary: { gap: 6 },
});
