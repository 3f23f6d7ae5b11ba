import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ActionButton } from "~/components/library/action-button";
import { FileCard } from "~/components/library/files/file-card";
import { useFileActions } from "~/components/library/files/use-file-actions";
import { MissingReasonCard } from "~/components/library/missing-reason";
import { MonitorSwitch } from "~/components/library/monitor-switch";
import { OverviewText } from "~/components/library/overview-text";
import { ScopeMenuSheet } from "~/components/library/scope-menu-sheet";
import { TitleBackdrop, useBackdropScroll } from "~/components/library/title-backdrop";
import { TitleHistory } from "~/components/library/title-history";
import {
	type ActionTarget,
	getEpisodeTarget,
	useReleasesAction,
} from "~/components/library/use-scope-actions";
import { LoadFailure } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { NotFoundScreen } from "~/components/not-found-screen";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { joinLabels } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import type { MediaFile } from "~/models/library/title";
import { Button } from "~/primitives/button";
import { IconButton } from "~/primitives/icon-button";
import { MenuIcon, ShowIcon } from "~/primitives/icons";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Skeleton } from "~/primitives/skeleton";
import { getEpisodeQuery } from "~/queries/library/episodes";
import { refetchTitle } from "~/queries/library/title-detail";
import { useTitle } from "~/queries/library/use-title";
import { useSubtitleInstance } from "~/queries/subtitles/use-subtitle-match";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { useRuntime } from "~/runtime/app-runtime";
import { EpisodeHeading, EpisodeHeadingSkeleton } from "./episode-heading";
import { EpisodeNavigation } from "./episode-navigation";
import { EpisodeSubtitles } from "./episode-subtitles";

function EpisodeFile({ target, file }: { target: ActionTarget; file: MediaFile }) {
	const { replaceAction } = useFileActions(target, 1);
	const releasesAction = useReleasesAction(target);
	return (
		<>
			<FileCard target={target} savedFiles={[file]} />
			<View style={styles.buttons}>
				{replaceAction && <ActionButton action={replaceAction} style={styles.button} />}
				{releasesAction && <ActionButton action={releasesAction} style={styles.button} />}
			</View>
		</>
	);
}

type EpisodeScreenProps = { instance: Instance; remoteId: number; episodeId: number };

export function EpisodeScreen({ instance, remoteId, episodeId }: EpisodeScreenProps) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { openSheet } = useSheet();
	const id = { instanceId: instance.id, remoteId };
	const { title: series, detail, state: seriesState, isDeleted } = useTitle(instance, remoteId);
	const {
		data: [episode],
		states,
	} = useInstanceQueries([instance], () => getEpisodeQuery(runtime, id, episodeId));
	const bazarr = useSubtitleInstance(id);
	const { scrollOffset, isHeadingVisible, onScroll } = useBackdropScroll();
	// A still comes from a third party, which then learns the episode, so it loads only on request.
	const [isStillShown, setIsStillShown] = useState(false);
	if (isDeleted) return <NotFoundScreen />;
	const failedState = [episode ? null : states[0], series ? null : seriesState].find(
		(state) => state?.failure,
	);
	if (failedState) {
		return (
			<Screen title={series?.title ?? instance.name}>
				<LoadFailure states={[failedState]} />
			</Screen>
		);
	}

	const target = series && episode && getEpisodeTarget(series, episode.seasonNumber, episode);
	const heading = joinLabels(target?.scopeLabel, episode?.title);
	const fileCount = episode?.file ? 1 : 0;
	return (
		<Screen
			title={heading}
			isTitleHidden={isHeadingVisible}
			artwork={{ instanceId: instance.id, location: series?.poster }}
			backdrop={
				<TitleBackdrop
					instanceId={instance.id}
					location={isStillShown ? episode?.still : detail?.backdrop}
					scrollOffset={scrollOffset}
				/>
			}
			onRefresh={() => refetchTitle(runtime, id)}
			actions={
				target && (
					<>
						<MonitorSwitch
							target={target}
							label={t("title.action.monitorGroup", { label: target.scopeLabel })}
						/>
						<IconButton
							icon={MenuIcon}
							label={t("common.more")}
							onPress={() =>
								openSheet(
									<ScopeMenuSheet target={target} heading={heading} fileCount={fileCount} />,
								)
							}
						/>
					</>
				)
			}
		>
			{target ? (
				<ScreenScroll isNarrow gap={12} onScroll={onScroll}>
					<EpisodeHeading series={series} detail={detail} episode={episode} />
					<LoadNotices states={states} />
					{episode.file ? (
						<EpisodeFile target={target} file={episode.file} />
					) : (
						<MissingReasonCard title={series} scope={target.scope} />
					)}
					<OverviewText text={episode.overview} />
					{episode.still && !isStillShown && (
						<Button
							label={t("episode.showStill")}
							icon={ShowIcon}
							variant="plain"
							isCompact
							onPress={() => setIsStillShown(true)}
							style={styles.stillButton}
						/>
					)}
					{episode.file && bazarr && detail && (
						<EpisodeSubtitles bazarr={bazarr} series={detail} episodeId={episodeId} />
					)}
					<TitleHistory instance={instance} remoteId={remoteId} episodeId={episodeId} />
					{detail && <EpisodeNavigation series={detail} episode={episode} />}
				</ScreenScroll>
			) : (
				<ScreenScroll isNarrow gap={12}>
					<EpisodeHeadingSkeleton />
					<Skeleton height={128} radius={16} />
				</ScreenScroll>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
	button: { flexGrow: 1, paddingHorizontal: 8 },
	stillButton: { alignSelf: "flex-start", paddingHorizontal: 0, marginVertical: -8 },
});
