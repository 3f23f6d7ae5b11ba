import { useState } from "react";
import { useTranslation } from "react-i18next";
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { StyleSheet } from "react-native-unistyles";
import { SERVICES } from "~/api/registry";
import { TitleMenuSheet } from "~/components/library/title-menu-sheet";
import { LoadFailure } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { NotFoundScreen } from "~/components/not-found-screen";
import { Screen } from "~/components/screen/screen";
import { goBack } from "~/components/screen/screen-header";
import { ScreenList } from "~/components/screen/screen-list";
import { useNow } from "~/hooks/use-now";
import type { Instance } from "~/models/instances/instance";
import { IconButton } from "~/primitives/icon-button";
import { MenuIcon } from "~/primitives/icons";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { repeatSkeleton } from "~/primitives/skeleton";
import { refetchTitle } from "~/queries/library/title-detail";
import { useTitle, useTitleCopies } from "~/queries/library/use-title";
import { useRuntime } from "~/runtime/app-runtime";
import { StatusRowSkeleton } from "./part-row";
import { TitleBackdrop } from "./title-backdrop";
import { TitleButtons } from "./title-buttons";
import { TitleDownloads } from "./title-downloads";
import { TitleFooter } from "./title-footer";
import { TitleHero } from "./title-hero";
import { TitleRowView } from "./title-row-view";
import { useTitleDownloads } from "./use-title-downloads";
import { useTitleRows } from "./use-title-rows";

const MAX_CONTENT_WIDTH = 880;
/** Past this offset the hero's heading is out of view, so the header shows the name. */
const HEADING_SCROLL_OFFSET = 250;

export function TitleScreen({ instance, remoteId }: { instance: Instance; remoteId: number }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { openSheet } = useSheet();
	const now = useNow();
	const id = { instanceId: instance.id, remoteId };
	const { title, detail, state, isDeleted } = useTitle(instance, remoteId);
	const copies = useTitleCopies(instance, title);
	const isLoading = !detail && !state.failure;
	const { rows, toggleGroup } = useTitleRows(id, title, detail);
	const downloads = useTitleDownloads(id, isLoading);
	const scrollOffset = useSharedValue(0);
	const [isHeadingVisible, setIsHeadingVisible] = useState(true);
	if (isDeleted) return <NotFoundScreen />;
	if (!title && !isLoading) {
		return (
			<Screen title={instance.name}>
				<LoadFailure states={[state]} />
			</Screen>
		);
	}

	function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
		scrollOffset.set(nativeEvent.contentOffset.y);
		setIsHeadingVisible(nativeEvent.contentOffset.y < HEADING_SCROLL_OFFSET);
	}

	const header = (
		<View style={styles.header}>
			<TitleHero
				kind={SERVICES[instance.type].titleKind ?? "movie"}
				title={title}
				detail={detail}
				isLoading={isLoading}
				copies={copies}
			>
				{title && <TitleButtons title={title} instance={instance} />}
			</TitleHero>
			<LoadNotices states={[state]} />
			{downloads.length > 0 && (
				<TitleDownloads
					rows={downloads}
					instanceId={instance.id}
					isStale={state.failure !== null}
				/>
			)}
			{isLoading && rows.length === 0 && <View>{repeatSkeleton(4, <StatusRowSkeleton />)}</View>}
		</View>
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
					<IconButton
						icon={MenuIcon}
						label={t("common.more")}
						onPress={() => openSheet(<TitleMenuSheet title={title} onDelete={goBack} />)}
					/>
				)
			}
		>
			<ScreenList
				testID="title-list"
				data={rows}
				maxContentWidth={MAX_CONTENT_WIDTH}
				keyExtractor={({ key }) => key}
				getItemType={({ type }) => type}
				onScroll={handleScroll}
				ListHeaderComponent={header}
				ListFooterComponent={
					<TitleFooter instance={instance} remoteId={remoteId} detail={detail} />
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
		</Screen>
	);
}

const styles = StyleSheet.create({ header: { gap: 12 } });
