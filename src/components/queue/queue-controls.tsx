import { useAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { formatCount } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import {
	EMPTY_QUEUE_FILTER,
	isFiltered,
	QUEUE_SORTS,
	QUEUE_VIEWS,
	type QueueFilter,
	type QueueView,
	STATE_FILTERS,
	type StateFilter,
} from "~/models/queue/queue-view";
import { Chip, ChipRow } from "~/primitives/chip";
import { CloseIcon, FilterIcon, SelectIcon, SortIcon } from "~/primitives/icons";
import { SelectSheet } from "~/primitives/sheet/select-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { SearchField } from "~/primitives/text-field";
import { useIsWide } from "~/primitives/use-is-wide";
import { queueSortAtom } from "~/state/queue";
import { InstanceChip } from "./instance-chip";

type QueueControlsProps = {
	view: QueueView;
	/** Undefined while the queue loads. */
	rowCounts: Record<QueueView, number> | undefined;
	filter: QueueFilter;
	instances: Instance[];
	onChangeView(view: QueueView): void;
	onChangeFilter(filter: QueueFilter): void;
	onStartSelection(): void;
};

/** The view chips, and the filters. On a phone those open on request, and closing them clears them. */
export function QueueControls({
	view,
	rowCounts,
	filter,
	instances,
	onChangeView,
	onChangeFilter,
	onStartSelection,
}: QueueControlsProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const isWide = useIsWide();
	const [sort, setSort] = useAtom(queueSortAtom);
	const [isOpened, setIsOpened] = useState(false);
	const isExpanded = isOpened || isFiltered(filter);

	function changeFilter(changes: Partial<QueueFilter>): void {
		setIsOpened(true);
		onChangeFilter({ ...filter, ...changes });
	}

	function toggleFilters(): void {
		setIsOpened(!isExpanded);
		onChangeFilter(EMPTY_QUEUE_FILTER);
	}

	function openSortSheet(): void {
		const options = QUEUE_SORTS.map((value) => ({ value, label: t(`queue.sort.${value}`) }));
		openSheet(
			<SelectSheet
				title={t("queue.filter.sort")}
				options={options}
				selectedValue={sort}
				onSelect={(value) => setSort(value)}
			/>,
		);
	}

	function selectState(state: StateFilter | null): void {
		changeFilter({ state });
		if (state) onChangeView(state === "seeding" ? "done" : "active");
	}

	function openStateSheet(): void {
		const options = [
			{ value: null, label: t("queue.filter.anyState") },
			...STATE_FILTERS.map((value) => ({ value, label: t(`queue.state.${value}`) })),
		];
		openSheet(
			<SelectSheet
				title={t("queue.filter.state")}
				options={options}
				selectedValue={filter.state}
				onSelect={selectState}
			/>,
		);
	}

	const searchField = (
		<SearchField
			label={t("queue.filter.text")}
			value={filter.text}
			onChangeText={(text) => changeFilter({ text })}
		/>
	);
	const filterChips = (
		<>
			<Chip
				icon={SortIcon}
				label={t(`queue.sort.${sort}`)}
				aria-label={t("queue.filter.sortedBy", { sort: t(`queue.sort.${sort}`) })}
				onPress={openSortSheet}
			/>
			<Chip
				label={filter.state ? t(`queue.state.${filter.state}`) : t("queue.filter.anyState")}
				onPress={openStateSheet}
			/>
			<InstanceChip
				instances={instances}
				selectedId={filter.instanceId}
				onSelect={(instanceId) => changeFilter({ instanceId })}
			/>
			<Chip icon={SelectIcon} aria-label={t("queue.selection.start")} onPress={onStartSelection} />
		</>
	);
	const viewChips = QUEUE_VIEWS.map((value) => (
		<Chip
			key={value}
			label={`${t(`queue.view.${value}`)} ${rowCounts ? formatCount(rowCounts[value]) : ""}`.trim()}
			isSelected={value === view}
			onPress={() => onChangeView(value)}
		/>
	));

	if (isWide)
		return (
			<View style={styles.wideControls}>
				{viewChips}
				<View style={styles.wideSearch}>{searchField}</View>
				{filterChips}
			</View>
		);
	return (
		<View style={styles.controls}>
			<ChipRow>
				{viewChips}
				<Chip
					icon={isExpanded ? CloseIcon : FilterIcon}
					aria-label={t(isExpanded ? "queue.filter.close" : "queue.filter.title")}
					aria-expanded={isExpanded}
					onPress={toggleFilters}
				/>
			</ChipRow>
			{isExpanded && searchField}
			{isExpanded && <ChipRow>{filterChips}</ChipRow>}
		</View>
	);
}

const styles = StyleSheet.create({
	controls: { gap: 4 },
	wideControls: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
	wideSearch: { flexGrow: 1, flexBasis: 180 },
});
