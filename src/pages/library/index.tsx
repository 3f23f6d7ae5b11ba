import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ConnectPrompt } from "~/components/instances/connect-prompt";
import { getPosterAspectRatio } from "~/components/library/title-heading";
import { hasLoadFailed, LoadFailure } from "~/components/load-failure";
import { openTitle } from "~/components/navigation/title-links";
import { Screen } from "~/components/screen/screen";
import { useSelection } from "~/hooks/use-selection";
import { useWriteDisabledReasonGetter } from "~/hooks/use-write-disabled-reason";
import type { Instance } from "~/models/instances/instance";
import { findDownloadPercent } from "~/models/library/entry-state";
import { getEntryKey, type LibraryEntry } from "~/models/library/library";
import { listMatchingCopies, NO_FILTER } from "~/models/library/library-filter";
import { playSelectionHaptic } from "~/primitives/haptics";
import { IconButton } from "~/primitives/icon-button";
import { AddIcon, SelectIcon } from "~/primitives/icons";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { getTitlesQuery } from "~/queries/library/titles";
import { useDownloadPercents } from "~/queries/library/use-download-percents";
import { useLibraryOptions } from "~/queries/library/use-library-options";
import { useLibraryRevalidation } from "~/queries/library/use-library-revalidation";
import { isAnyInstancePending, useInstanceQueries } from "~/queries/use-instance-queries";
import { EmptyLibrary } from "./empty-library";
import { EntryMenuSheet } from "./entry-menu-sheet";
import { LibraryControls } from "./library-controls";
import { LibraryList, ListSkeleton } from "./library-list";
import { LibraryRow } from "./library-row";
import { LibrarySelectionBar } from "./library-selection-bar";
import { LibraryTile } from "./library-tile";
import { ListHeader } from "./list-header";
import { ListToolbar } from "./list-toolbar";
import { useLibraryEntries } from "./use-library-entries";
import { useLibraryView } from "./use-library-view";

const SERVICE_BY_SEGMENT = { tv: "sonarr", movies: "radarr", music: "lidarr" } as const;
const NO_INSTANCES: Instance[] = [];

export function LibraryPage() {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const getDisabledReason = useWriteDisabledReasonGetter();
	const view = useLibraryView();
	const { segment, instances, filter, sort, layout } = view;
	const [text, setText] = useState("");
	const { data, states, refetch } = useInstanceQueries(instances, getTitlesQuery);
	useLibraryRevalidation(instances);
	const list = useLibraryEntries(data, sort, filter, text);
	const { entries, allEntries } = list;
	const selection = useSelection(entries, getEntryKey, segment);
	const downloadPercents = useDownloadPercents(instances);
	// Only the rows of the list layout name a title's profile.
	const { profilesByInstance } = useLibraryOptions(layout === "list" ? instances : NO_INSTANCES);

	const hasData = data.some((titles) => titles !== undefined);
	const isAwaitingTitles = isAnyInstancePending(states);
	const hasFilters = isAwaitingTitles || allEntries.length > 0;
	const filteredStates = states.filter(
		({ instance }) => filter.instanceId === null || instance.id === filter.instanceId,
	);
	const canAdd = instances.some(({ id }) => getDisabledReason(id) === null);
	// The background poster comes from the unfiltered data, so typing does not redraw its blur.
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

	function renderEntry(entry: LibraryEntry): ReactElement {
		const props = {
			entry,
			filter,
			instances,
			sortField: sort.field,
			downloadPercent: findDownloadPercent(listMatchingCopies(entry, filter), downloadPercents),
			isSelected: selection.selectedKeys?.has(getEntryKey(entry)),
			onPress: pressEntry,
			onLongPress: openEntryMenu,
		};
		if (layout === "grid") return <LibraryTile {...props} />;
		return <LibraryRow {...props} profilesByInstance={profilesByInstance} />;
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
				list={list}
				hasFilters={hasFilters}
				text={text}
				onChangeText={setText}
			/>
			{hasFilters && <ListToolbar view={view} list={hasData ? list : undefined} />}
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
				<LibraryList
					key={`${segment}/${layout}`}
					entries={entries}
					layout={layout}
					sort={sort}
					scrollResetKey={JSON.stringify([filter, sort, text])}
					header={<ListHeader states={states} filter={filter} hasEntries={entries.length > 0} />}
					emptyContent={
						isAwaitingTitles && allEntries.length === 0 ? (
							<ListSkeleton
								layout={layout}
								aspectRatio={getPosterAspectRatio(view.kinds[0] ?? "movie")}
							/>
						) : (
							<EmptyLibrary
								view={view}
								states={filteredStates}
								text={text}
								totalCount={allEntries.length}
								canAdd={canAdd}
								onClearFilters={clearFilters}
							/>
						)
					}
					renderEntry={renderEntry}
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
