import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SERVICES } from "~/api/registry";
import { MonitorSwitch } from "~/components/library/monitor-switch";
import { OverviewText } from "~/components/library/overview-text";
import {
	BACKDROP_CLEARANCE,
	TitleBackdrop,
	useBackdropScroll,
} from "~/components/library/title-backdrop";
import { TitleMenuSheet } from "~/components/library/title-menu-sheet";
import { getTitleTarget } from "~/components/library/use-scope-actions";
import { LoadFailure } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { NotFoundScreen } from "~/components/not-found-screen";
import { Screen } from "~/components/screen/screen";
import { goBack } from "~/components/screen/screen-header";
import { ScreenList } from "~/components/screen/screen-list";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { useContentWidth } from "~/hooks/use-content-width";
import { useNow } from "~/hooks/use-now";
import type { Instance } from "~/models/instances/instance";
import { IconButton } from "~/primitives/icon-button";
import { MenuIcon } from "~/primitives/icons";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { repeatSkeleton, Skeleton } from "~/primitives/skeleton";
import { PaneWidthContext } from "~/primitives/use-is-wide";
import { refetchTitle } from "~/queries/library/title-detail";
import { useTitle, useTitleCopies } from "~/queries/library/use-title";
import { useRuntime } from "~/runtime/app-runtime";
import { READABLE_WIDTH, SCREEN_MARGIN } from "~/theme/tokens";
import { StatusRowSkeleton } from "./part-row";
import { TitleButtons } from "./title-buttons";
import { TitleDetails } from "./title-details";
import { TitleDownloads } from "./title-downloads";
import { TitleFooter } from "./title-footer";
import { TitleHero } from "./title-hero";
import { TitleMetrics } from "./title-metrics";
import { TitleRowView } from "./title-row-view";
import { TitleState } from "./title-state";
import { useTitleDownloads } from "./use-title-downloads";
import { useTitleRows } from "./use-title-rows";

/** The content width of a 1,000-point window beside the sidebar. */
const MIN_TWO_COLUMN_WIDTH = 744;

export function TitleScreen({ instance, remoteId }: { instance: Instance; remoteId: number }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { openSheet } = useSheet();
	const now = useNow();
	const contentWidth = useContentWidth();
	const hasTwoColumns = contentWidth >= MIN_TWO_COLUMN_WIDTH;
	const columnWidth = (contentWidth + 2 * SCREEN_MARGIN) / (hasTwoColumns ? 2 : 1);
	const id = { instanceId: instance.id, remoteId };
	const { title, detail, state, isDeleted } = useTitle(instance, remoteId);
	const copies = useTitleCopies(instance, title);
	const isLoading = !detail && !state.failure;
	const { rows, toggleGroup } = useTitleRows(id, detail);
	const downloads = useTitleDownloads(id, isLoading);
	const { scrollOffset, isHeadingVisible, onScroll } = useBackdropScroll();
	if (isDeleted) return <NotFoundScreen />;
	if (!title && !isLoading) {
		return (
			<Screen title={instance.name}>
				<LoadFailure states={[state]} />
			</Screen>
		);
	}

	const summary = (
		<>
			<TitleHero
				kind={SERVICES[instance.type].titleKind ?? "movie"}
				title={title}
				detail={detail}
				copies={copies}
			/>
			<LoadNotices states={[state]} />
			{detail && <TitleMetrics detail={detail} />}
			{isLoading && <Skeleton height={61} radius={16} />}
			{title && <TitleState title={title} detail={detail} hasDownloadRows={downloads.length > 0} />}
			{downloads.length > 0 && (
				<TitleDownloads
					rows={downloads}
					instanceId={instance.id}
					isStale={state.failure !== null}
				/>
			)}
			{title && <TitleButtons title={title} detail={detail} instance={instance} />}
			{detail && <OverviewText text={detail.overview} />}
		</>
	);
	const list = (
		<ScreenList
			testID="title-list"
			data={rows}
			maxContentWidth={READABLE_WIDTH}
			keyExtractor={({ key }) => key}
			getItemType={({ type }) => type}
			onScroll={onScroll}
			ListHeaderComponent={
				<View style={styles.listHeader(hasTwoColumns)}>
					{!hasTwoColumns && summary}
					{isLoading && <View>{repeatSkeleton(4, <StatusRowSkeleton />)}</View>}
				</View>
			}
			ListFooterComponent={
				<TitleFooter
					instance={instance}
					remoteId={remoteId}
					detail={detail}
					hasDetails={!hasTwoColumns}
				/>
			}
			renderItem={({ item }) =>
				title ? (
					<TitleRowView
						row={item}
						title={title}
						instance={instance}
						downloads={downloads}
						now={now}
						onToggleGroup={toggleGroup}
					/>
				) : null
			}
		/>
	);

	return (
		<Screen
			title={title?.title ?? ""}
			isTitleHidden={isHeadingVisible}
			artwork={{ instanceId: instance.id, location: title?.poster }}
			backdrop={
				<TitleBackdrop
					instanceId={instance.id}
					location={detail?.backdrop}
					scrollOffset={scrollOffset}
				/>
			}
			onRefresh={() => refetchTitle(runtime, id)}
			actions={
				title && (
					<>
						<MonitorSwitch
							target={getTitleTarget(title)}
							label={t("title.action.monitoredOn", { name: instance.name })}
						/>
						<IconButton
							icon={MenuIcon}
							label={t("common.more")}
							onPress={() => openSheet(<TitleMenuSheet title={title} onDelete={goBack} />)}
						/>
					</>
				)
			}
		>
			<PaneWidthContext value={columnWidth}>
				<View style={styles.columns}>
					{hasTwoColumns && (
						<View style={styles.column}>
							<ScreenScroll isNarrow gap={12} onScroll={onScroll}>
								{summary}
								{detail && <TitleDetails detail={detail} instance={instance} />}
							</ScreenScroll>
						</View>
					)}
					<View style={styles.column}>{list}</View>
				</View>
			</PaneWidthContext>
		</Screen>
	);
}

const styles = StyleSheet.create({
	listHeader: (hasTwoColumns: boolean) => ({
		gap: 12,
		paddingTop: hasTwoColumns ? BACKDROP_CLEARANCE : 0,
	}),
	columns: { flex: 1, flexDirection: "row" },
	column: { flex: 1, minWidth: 0 },
});
