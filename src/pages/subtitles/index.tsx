import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { EmptyState } from "~/components/empty-state";
import { ConnectPrompt } from "~/components/instances/connect-prompt";
import { hasLoadFailed, LoadFailureState } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { NotFoundScreen } from "~/components/not-found-screen";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { SubtitleRowSkeleton } from "~/components/subtitles/subtitle-row";
import { useTitleRoute } from "~/hooks/use-title-route";
import { t as translate } from "~/i18n";
import type { Instance } from "~/models/instances/instance";
import type { TitleDetail } from "~/models/library/title";
import type { TitleSubtitles } from "~/models/subtitles/subtitle";
import { Button } from "~/primitives/button";
import { SubtitleIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { repeatSkeleton, Skeleton } from "~/primitives/skeleton";
import { getTitleDetailQuery } from "~/queries/library/title-detail";
import { getTitleSubtitlesQuery } from "~/queries/subtitles/subtitles";
import { useSubtitleMatch } from "~/queries/subtitles/use-subtitle-match";
import { isAnyInstancePending, useInstanceQueries } from "~/queries/use-instance-queries";
import { MovieSubtitles } from "./movie-subtitles";
import { SeriesSubtitles } from "./series-subtitles";
import { TitleHeader } from "./title-header";

/** `isCurrent` is false while the subtitles cannot be read again, when "complete" may no longer hold. */
function describeCompleteness(
	title: TitleDetail,
	{ hasProfile, items }: TitleSubtitles,
	isCurrent: boolean,
) {
	if (!hasProfile) return undefined;
	const incompleteItems = items.filter((item) => item.missing.length > 0);
	const [firstItem] = incompleteItems;
	if (!firstItem)
		return isCurrent ? { label: translate("subtitles.complete"), isComplete: true } : undefined;
	const label =
		title.kind === "movie"
			? translate("subtitles.incompleteLanguages", { count: firstItem.missing.length })
			: translate("subtitles.incompleteEpisodes", { count: incompleteItems.length });
	return { label, isComplete: false };
}

function SubtitlesSkeleton() {
	return (
		<>
			<Skeleton height={50} />
			<View>{repeatSkeleton(6, <SubtitleRowSkeleton />)}</View>
		</>
	);
}

type BodyProps = { manager: Instance; bazarr: Instance; title: TitleDetail };

function SubtitlesBody({ manager, bazarr, title }: BodyProps) {
	const { t } = useTranslation();
	const {
		data: [subtitles],
		states,
		isLoading,
		refetch,
	} = useInstanceQueries([bazarr], (runtime, id) => getTitleSubtitlesQuery(runtime, id, title));
	const [firstItem] = subtitles?.items ?? [];
	const hasFailed = hasLoadFailed(states);
	const isCurrent = !isAnyInstancePending(states) && states.every(({ failure }) => !failure);
	const header = (
		<TitleHeader
			title={title}
			instanceName={bazarr.name}
			status={
				subtitles && firstItem ? describeCompleteness(title, subtitles, isCurrent) : undefined
			}
		>
			{!hasFailed && <LoadNotices states={states} />}
			{subtitles?.hasProfile === false && (
				<Notice
					tone="warning"
					title={t("subtitles.noProfile.title")}
					message={t("subtitles.noProfile.message")}
				/>
			)}
		</TitleHeader>
	);

	return (
		<Screen
			title={t("subtitles.title")}
			artwork={{ instanceId: manager.id, location: title.poster }}
			onRefresh={refetch}
		>
			{subtitles && firstItem?.episode ? (
				<SeriesSubtitles {...subtitles} header={header} />
			) : (
				<ScreenScroll isNarrow>
					{header}
					{isLoading && <SubtitlesSkeleton />}
					{hasFailed && <LoadFailureState states={states} />}
					{firstItem && <MovieSubtitles item={firstItem} />}
					{subtitles !== undefined && !firstItem && (
						<EmptyState
							states={states}
							icon={SubtitleIcon}
							title={t("subtitles.notListed.title")}
							message={t("subtitles.notListed.message", { name: manager.name })}
						>
							<Button label={t("common.refresh")} onPress={refetch} />
						</EmptyState>
					)}
				</ScreenScroll>
			)}
		</Screen>
	);
}

/** Finds the title and the Bazarr that serves `manager`. In any other Bazarr, `titleId` is another title. */
function SubtitlesLoader({ manager, titleId }: { manager: Instance; titleId: number }) {
	const { t } = useTranslation();
	const match = useSubtitleMatch(manager.id);
	const detail = useInstanceQueries([manager], (runtime, instanceId) =>
		getTitleDetailQuery(runtime, { instanceId, remoteId: titleId }),
	);
	const [title] = detail.data;
	if (match.instance && title)
		return <SubtitlesBody manager={manager} bazarr={match.instance} title={title} />;

	// The failure of a query that has cached data does not replace the screen.
	const failedStates = [
		...(title ? [] : detail.states),
		...(match.instance ? [] : match.states),
	].filter(({ failure }) => failure);
	const isUnserved = !match.instance && match.data.every(Boolean);
	return (
		<Screen title={t("subtitles.title")}>
			{isUnserved ? (
				<ConnectPrompt
					type="bazarr"
					{...(match.data.length > 0 && {
						title: t("subtitles.notServed.title", { name: manager.name }),
						message: t("subtitles.notServed.message", { name: manager.name }),
					})}
				/>
			) : (
				<ScreenScroll isNarrow>
					{(title || detail.isLoading) && <TitleHeader title={title} />}
					{failedStates.length > 0 ? (
						<LoadFailureState states={failedStates} />
					) : (
						<SubtitlesSkeleton />
					)}
				</ScreenScroll>
			)}
		</Screen>
	);
}

export function SubtitlesPage() {
	const route = useTitleRoute();
	if (!route) return <NotFoundScreen />;
	return <SubtitlesLoader manager={route.instance} titleId={route.remoteId} />;
}
