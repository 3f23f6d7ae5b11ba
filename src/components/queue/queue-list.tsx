import { useAtomValue } from "jotai";
import { type ReactNode, useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SERVICES } from "~/api/registry";
import { useRouteState } from "~/hooks/use-route-state";
import type { Instance } from "~/models/instances/instance";
import type { QueueRow } from "~/models/queue/queue-row";
import {
	EMPTY_QUEUE_FILTER,
	filterByStatus,
	filterRows,
	groupRowsByView,
	isFiltered,
	QUEUE_VIEWS,
	type QueueFilter,
	type QueueView,
	type StatusFilter,
} from "~/models/queue/queue-view";
import { createCrossSeedCounter, listFailingTrackers } from "~/models/queue/seeding-view";
import { SegmentedControl } from "~/primitives/segmented-control";
import type { Queue } from "~/queries/queue/use-queue";
import { queueSortAtom, seedingSortAtom, trackerRulesAtom } from "~/state/queue";
import { SCREEN_MARGIN } from "~/theme/tokens";
import { ScreenList } from "../screen/screen-list";
import { EmptyQueue } from "./empty-queue";
import { FailingTrackerNotice } from "./failing-tracker";
import { HistoryLinks } from "./history-links";
import { QueueControls } from "./queue-controls";
import { QueueListRow, QueueSkeleton } from "./queue-row";
import { QueueSelectionBar } from "./queue-selection-bar";
import { getRowTitle } from "./row-text";
import { SeedingRow } from "./seeding-row";
import { SeedingTotals } from "./seeding-totals";
import { useSortedRows } from "./use-sorted-rows";

const PROTOCOLS_BY_VIEW = { active: null, seeding: "torrent", problems: null, done: "usenet" };

/** Seeding needs a torrent client, and Done a Usenet client. */
function listViews(instances: Instance[]): QueueView[] {
	return QUEUE_VIEWS.filter(
		(view) =>
			PROTOCOLS_BY_VIEW[view] === null ||
			instances.some(({ type }) => SERVICES[type].protocol === PROTOCOLS_BY_VIEW[view]),
	);
}

/** `selectedKeys` is null outside selection mode. */
function useSelectedKeys() {
	const [selectedKeys, setSelectedKeys] = useRouteState<ReadonlySet<string> | null>(
		"selection",
		null,
	);
	const toggleKey = useCallback(
		(key: string) => {
			setSelectedKeys((current) => {
				const keys = new Set(current);
				if (!keys.delete(key)) keys.add(key);
				return keys;
			});
		},
		[setSelectedKeys],
	);
	return { selectedKeys, setSelectedKeys, toggleKey };
}

/** A hook of its own, so that the compiler repeats this work only when `rows` or `filter` changes. */
function useGroupedRows(rows: QueueRow[], filter: QueueFilter) {
	const filteredRows = useMemo(() => filterRows(rows, filter, getRowTitle), [rows, filter]);
	const allRowsByView = groupRowsByView(rows);
	return {
		allRowsByView,
		rowsByView: isFiltered(filter) ? groupRowsByView(filteredRows) : allRowsByView,
		failingTrackers: listFailingTrackers(filteredRows),
	};
}

type QueueListProps = {
	/** The result of `useQueue`. */
	queue: Queue;
	/** Above the views. Like `activeSummary`, it scrolls with the rows and gets the screen's margins. */
	notices: ReactNode;
	/** The speeds above the rows of the view `active`. */
	activeSummary: ReactNode;
	/** Replaces the button that is shown while nothing is downloading. */
	idleAction?: ReactNode;
	initialView?: QueueView;
	initialFilter?: Partial<QueueFilter>;
};

/** The body of a `Screen`: the queue's rows with their views, filters, sort and multi-select. */
export function QueueList({
	queue: { rows, states, staleIds, isLoading },
	notices,
	activeSummary,
	idleAction,
	initialView = "active",
	initialFilter,
}: QueueListProps) {
	const { t } = useTranslation();
	const rules = useAtomValue(trackerRulesAtom);
	const queueSort = useAtomValue(queueSortAtom);
	const seedingSort = useAtomValue(seedingSortAtom);
	const [chosenView, setChosenView] = useRouteState("view", initialView);
	const [chosenFilter, setFilter] = useRouteState("filter", {
		...EMPTY_QUEUE_FILTER,
		...initialFilter,
	});
	const [status, setStatus] = useRouteState<StatusFilter | null>("status", null);
	const { selectedKeys, setSelectedKeys, toggleKey } = useSelectedKeys();

	const instances = states.map(({ instance }) => instance);
	const views = listViews(instances);
	const view = views.includes(chosenView) ? chosenView : "active";
	const isInstanceListed = instances.some(({ id }) => id === chosenFilter.instanceId);
	const filter = useMemo(
		() => (isInstanceListed ? chosenFilter : { ...chosenFilter, instanceId: null }),
		[isInstanceListed, chosenFilter],
	);
	const { allRowsByView, rowsByView, failingTrackers } = useGroupedRows(rows, filter);
	const sort = view === "seeding" ? seedingSort : queueSort;
	const visibleRows = useSortedRows(filterByStatus(rowsByView[view], status, rules), sort, states);
	const countCrossSeeds = createCrossSeedCounter(view === "seeding" ? allRowsByView.seeding : []);
	const trackerNotices = (view === "problems" ? failingTrackers : []).map((tracker) => (
		<FailingTrackerNotice
			key={tracker.host}
			tracker={tracker}
			onShow={(trackerView) => {
				setFilter({ ...filter, tracker: tracker.host });
				showView(trackerView);
			}}
		/>
	));

	function showView(nextView: QueueView): void {
		setChosenView(nextView);
		setStatus(null);
	}

	function getViewLabel(value: QueueView): string {
		const name = t(`queue.view.${value}`);
		const count = rowsByView[value].length + (value === "problems" ? failingTrackers.length : 0);
		return isLoading ? name : t("queue.view.withCount", { name, count });
	}

	function renderEmptyList() {
		if (isLoading) return <QueueSkeleton />;
		if (trackerNotices.length > 0) return null;
		return (
			<EmptyQueue
				states={states}
				cause={isFiltered(filter) || status ? "filtered" : view}
				onClearFilter={() => {
					setFilter(EMPTY_QUEUE_FILTER);
					setStatus(null);
				}}
				onShowActive={() => showView("active")}
				idleAction={idleAction}
			/>
		);
	}

	const header = (
		<View style={styles.header}>
			{notices}
			<SegmentedControl<QueueView>
				segments={views.map((value) => ({ value, label: getViewLabel(value) }))}
				selectedValue={view}
				onChange={showView}
			/>
			{view === "active" && activeSummary}
			{view === "seeding" && (
				<SeedingTotals rows={isLoading ? undefined : visibleRows} staleIds={staleIds} />
			)}
			{view === "done" && <HistoryLinks instances={instances} />}
			{trackerNotices}
			<QueueControls
				view={view}
				allRows={rows}
				viewRows={rowsByView[view]}
				filter={filter}
				status={status}
				instances={instances}
				onChangeFilter={setFilter}
				onChangeStatus={setStatus}
				onStartSelection={() => setSelectedKeys(new Set())}
			/>
		</View>
	);
	return (
		<>
			<ScreenList
				data={visibleRows}
				horizontalPadding={0}
				keyExtractor={({ key }) => key}
				getItemType={() => (view === "seeding" ? "seeding" : "transfer")}
				renderItem={({ item: row }) => {
					const rowProps = {
						row,
						isStale: staleIds.has(row.sourceId),
						isSelected: selectedKeys?.has(row.key),
						onToggleSelection: toggleKey,
					};
					return view === "seeding" ? (
						<SeedingRow {...rowProps} crossSeedCount={countCrossSeeds(row)} />
					) : (
						<QueueListRow {...rowProps} />
					);
				}}
				ListHeaderComponent={header}
				ListEmptyComponent={renderEmptyList()}
			/>
			{selectedKeys && (
				<QueueSelectionBar
					visibleRows={visibleRows}
					selectedKeys={selectedKeys}
					onChange={setSelectedKeys}
				/>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	header: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
