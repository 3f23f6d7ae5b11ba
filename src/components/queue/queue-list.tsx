import { router } from "expo-router";
import { type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import {
	EMPTY_QUEUE_FILTER,
	filterRows,
	groupRowsByView,
	isFiltered,
	type QueueFilter,
	type QueueView,
} from "~/models/queue/queue-view";
import { Button } from "~/primitives/button";
import { DownloadIcon, FilterIcon, SuccessIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import type { Queue } from "~/queries/queue/use-queue";
import { SCREEN_MARGIN } from "~/theme/tokens";
import { ScreenList } from "../screen/screen-list";
import { QueueControls } from "./queue-controls";
import { QueueListRow, QueueSkeleton } from "./queue-row";
import { QueueSelectionBar } from "./queue-selection-bar";
import { useSortedRows } from "./use-sorted-rows";

type EmptyQueueProps = {
	view: QueueView;
	hasFilter: boolean;
	onClearFilter(): void;
	onShowActive(): void;
	idleAction?: ReactNode;
};

function EmptyQueue({ view, hasFilter, onClearFilter, onShowActive, idleAction }: EmptyQueueProps) {
	const { t } = useTranslation();
	const cause = hasFilter ? "filtered" : view;
	const { icon, onPress } = {
		filtered: { icon: FilterIcon, onPress: onClearFilter },
		active: { icon: DownloadIcon, onPress: () => router.push("/activity") },
		problems: { icon: SuccessIcon, onPress: onShowActive },
		done: { icon: DownloadIcon, onPress: onShowActive },
	}[cause];
	return (
		<MessagePanel
			isAtTop={hasFilter}
			icon={icon}
			title={t(`queue.empty.${cause}.title`)}
			message={t(`queue.empty.${cause}.message`)}
		>
			{cause === "active" && idleAction ? (
				idleAction
			) : (
				<Button label={t(`queue.empty.${cause}.action`)} variant="secondary" onPress={onPress} />
			)}
		</MessagePanel>
	);
}

type QueueListProps = {
	/** The result of `useQueue`. */
	queue: Queue;
	/** Scrolls with the rows, above their controls. It gets the screen's margins and gaps. */
	header: ReactNode;
	/** Replaces the button that is shown while nothing is downloading. */
	idleAction?: ReactNode;
	initialView?: QueueView;
	initialInstanceId?: string;
};

/** The body of a `Screen`: the queue's rows with their views, filters, sort and multi-select. */
export function QueueList({
	queue,
	header,
	idleAction,
	initialView = "active",
	initialInstanceId,
}: QueueListProps) {
	const { rows, states, staleIds, isLoading } = queue;
	const [view, setView] = useState(initialView);
	const [chosenFilter, setFilter] = useState<QueueFilter>({
		...EMPTY_QUEUE_FILTER,
		instanceId: initialInstanceId ?? null,
	});
	const [selectedKeys, setSelectedKeys] = useState<ReadonlySet<string> | null>(null);
	const toggleSelection = useCallback((key: string) => {
		setSelectedKeys((current) => {
			const keys = new Set(current);
			if (!keys.delete(key)) keys.add(key);
			return keys;
		});
	}, []);

	const instances = states.map(({ instance }) => instance);
	const isInstanceListed = instances.some(({ id }) => id === chosenFilter.instanceId);
	const filter = isInstanceListed ? chosenFilter : { ...chosenFilter, instanceId: null };
	const rowsByView = groupRowsByView(filterRows(rows, filter));
	const visibleRows = useSortedRows(rowsByView[view], states);
	const { active, problems, done } = rowsByView;

	const controls = (
		<QueueControls
			view={view}
			rowCounts={
				isLoading
					? undefined
					: { active: active.length, problems: problems.length, done: done.length }
			}
			filter={filter}
			instances={instances}
			onChangeView={setView}
			onChangeFilter={setFilter}
			onStartSelection={() => setSelectedKeys(new Set())}
		/>
	);
	const emptyState = (
		<EmptyQueue
			view={view}
			hasFilter={isFiltered(filter)}
			onClearFilter={() => setFilter(EMPTY_QUEUE_FILTER)}
			onShowActive={() => setView("active")}
			idleAction={idleAction}
		/>
	);
	return (
		<>
			<ScreenList
				data={visibleRows}
				horizontalPadding={0}
				keyExtractor={({ key }) => key}
				renderItem={({ item: row }) => (
					<QueueListRow
						row={row}
						isStale={staleIds.has(row.sourceId)}
						isSelected={selectedKeys?.has(row.key)}
						onToggleSelection={toggleSelection}
					/>
				)}
				ListHeaderComponent={
					<View style={styles.header}>
						{header}
						{controls}
					</View>
				}
				ListEmptyComponent={isLoading ? <QueueSkeleton /> : emptyState}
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
	header: { gap: 10, paddingHorizontal: SCREEN_MARGIN },
});
