import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConnectPrompt } from "~/components/instances/connect-prompt";
import { getPosterAspectRatio } from "~/components/library/title-heading";
import { hasLoadFailed, LoadFailure } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { openTitle } from "~/components/navigation/title-links";
import { Screen } from "~/components/screen/screen";
import { useWriteDisabledReasonGetter } from "~/hooks/use-write-disabled-reason";
import {
	getEntryKey,
	type LibraryEntry,
	listMatchingCopies,
	NO_FILTER,
} from "~/models/library/library";
import { playSelectionHaptic } from "~/primitives/haptics";
import { IconButton } from "~/primitives/icon-button";
import { AddIcon, SelectIcon } from "~/primitives/icons";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { getTitlesQuery } from "~/queries/library/titles";
import { isAnyInstancePending, useInstanceQueries } from "~/queries/use-instance-queries";
import { isConnectedAtom } from "~/state/instance-checks";
import { EmptyLibrary } from "./empty-library";
import { EntryMenuSheet } from "./entry-menu-sheet";
import { LibraryControls } from "./library-controls";
import { GridSkeleton, LibraryGrid } from "./library-grid";
import { LibrarySelectionBar } from "./library-selection-bar";
import { LibraryTile } from "./library-tile";
import { useLibraryEntries } from "./use-library-entries";
import { useLibraryView } from "./use-library-view";
import { useSelection } from "./use-selection";

const SERVICE_BY_SEGMENT = { tv: "sonarr", movies: "radarr", music: "lidarr" } as const;

export function LibraryPage({ isPreloaded }: { isPreloaded: boolean }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const getDisabledReason = useWriteDisabledReasonGetter();
	const isConnected = useAtomValue(isConnectedAtom);
	const view = useLibraryView();
	const { segment, instances, filter, sort } = view;
	const [text, setText] = useState("");
	const { data, states, refetch } = useInstanceQueries(instances, getTitlesQuery);
	const { entries, totalCount } = useLibraryEntries(data, view, text);
	const selection = useSelection(entries, segment);

	const hasData = data.some((titles) => titles !== undefined);
	const isAwaitingTitles = isAnyInstancePending(states);
	const hasNotices = !isConnected || states.some(({ failure }) => failure);
	const canAdd = instances.some(({ id }) => getDisabledReason(id) === null);
	// The tint ignores the filters, so typing never draws the blur again.
	const firstTitle = data.find((titles) => titles?.length)?.[0];

	function pressEntry(entry: LibraryEntry): void {
		if (selection.isActive) {
			selection.toggleEntry(entry);
			return;
		}
		const { instanceId, remoteId } = listMatchingCopies(entry, filter)[0] ?? entry.copies[0];
		openTitle(instanceId, remoteId);
	}

	function openEntryMenu(entry: LibraryEntry): void {
		playSelectionHaptic();
		const toggleEntry = () => selection.toggleEntry(entry);
		if (selection.isActive) toggleEntry();
		else openSheet(<EntryMenuSheet entry={entry} instances={instances} onSelect={toggleEntry} />);
	}

	function renderTile(entry: LibraryEntry): ReactElement {
		return (
			<LibraryTile
				entry={entry}
				filter={filter}
				instances={instances}
				isSelected={selection.selectedKeys?.has(getEntryKey(entry))}
				onPress={pressEntry}
				onLongPress={openEntryMenu}
			/>
		);
	}

	function clearFilters(): void {
		setText("");
		view.setFilter(NO_FILTER);
	}

	const actions = instances.length > 0 && !selection.isActive && (
		<>
			<IconButton
				icon={SelectIcon}
				label={t("library.selection.start")}
				disabled={entries.length === 0}
				onPress={() => selection.selectEntries([])}
			/>
			<IconButton
				icon={AddIcon}
				label={t("library.add")}
				disabled={!canAdd}
				onPress={() => router.push("/search")}
			/>
		</>
	);

	return (
		<Screen
			isRoot
			title={t("navigation.library")}
			actions={actions}
			artwork={firstTitle && { instanceId: firstTitle.instanceId, location: firstTitle.poster }}
			onRefresh={instances.length > 0 && !selection.isActive ? refetch : undefined}
		>
			<LibraryControls
				view={view}
				hasFilters={isAwaitingTitles || totalCount > 0}
				entryCount={hasData ? entries.length : null}
				text={text}
				onChangeText={setText}
			/>
			{instances.length === 0 ? (
				<ConnectPrompt
					isTypeRequired
					type={SERVICE_BY_SEGMENT[segment]}
					title={t(`library.connect.${segment}.title`)}
					message={t(`library.connect.${segment}.message`)}
				/>
			) : hasLoadFailed(states) ? (
				<LoadFailure states={states} />
			) : (
				<LibraryGrid
					key={segment}
					isPreloaded={isPreloaded}
					entries={entries}
					scrollResetKey={JSON.stringify([filter, sort, text])}
					notices={hasNotices ? <LoadNotices states={states} /> : null}
					emptyContent={
						isAwaitingTitles ? (
							<GridSkeleton aspectRatio={getPosterAspectRatio(view.kinds[0] ?? "movie")} />
						) : (
							<EmptyLibrary
								view={view}
								text={text}
								totalCount={totalCount}
								canAdd={canAdd}
								onClearFilters={clearFilters}
							/>
						)
					}
					renderTile={renderTile}
				/>
			)}
			{selection.isActive && (
				<LibrarySelectionBar
					selection={selection}
					entries={entries}
					filter={filter}
					instances={instances}
				/>
			)}
		</Screen>
	);
}
