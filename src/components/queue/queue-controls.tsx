import { useAtom, useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useRouteState } from "~/hooks/use-route-state";
import type { Instance } from "~/models/instances/instance";
import type { QueueRow } from "~/models/queue/queue-row";
import {
	QUEUE_SORTS,
	type QueueSort,
	SEEDING_SORTS,
	type SeedingSort,
} from "~/models/queue/queue-sort";
import {
	countFacetValues,
	FACETS,
	type Facet,
	GOAL_FILTERS,
	hasFacetValue,
	type QueueFilter,
	type QueueView,
	STATE_FILTERS,
	type StatusFilter,
} from "~/models/queue/queue-view";
import { countGoals } from "~/models/queue/seeding-view";
import { Chip, ChipRow } from "~/primitives/chip";
import { CloseIcon, SearchIcon, SelectIcon, SortIcon } from "~/primitives/icons";
import { SelectSheet } from "~/primitives/sheet/select-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { SearchField } from "~/primitives/text-field";
import { queueSortAtom, seedingSortAtom, trackerRulesAtom } from "~/state/queue";
import { InstanceChip } from "./instance-chip";
import { TrackerRulesSheet } from "./tracker-rule-sheets";

const USENET_FACETS: Facet[] = ["category"];

type SortChipProps<Sort> = { sorts: readonly Sort[]; sort: Sort; onSelect(sort: Sort): void };

function SortChip<Sort extends QueueSort | SeedingSort>({
	sorts,
	sort,
	onSelect,
}: SortChipProps<Sort>) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const getLabel = (value: QueueSort | SeedingSort) => t(`queue.sort.${value}`);
	return (
		<Chip
			icon={SortIcon}
			aria-label={t("queue.filter.sortedBy", { sort: getLabel(sort) })}
			onPress={() =>
				openSheet(
					<SelectSheet
						title={t("queue.filter.sort")}
						options={sorts.map((value) => ({ value, label: getLabel(value) }))}
						selectedValue={sort}
						onSelect={onSelect}
					/>,
				)
			}
		/>
	);
}

type FacetChipProps = {
	facet: Facet;
	rows: QueueRow[];
	selectedValue: string | null;
	onSelect(value: string | null): void;
};

/** Renders nothing while no row has a value of `facet`. */
function FacetChip({ facet, rows, selectedValue, onSelect }: FacetChipProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	if (selectedValue === null && !hasFacetValue(rows, facet)) return null;

	function openFacetSheet(): void {
		const options = countFacetValues(rows, facet).map(([value, count]) => ({
			value,
			label: value,
			description: t("queue.downloadCount", { count }),
		}));
		openSheet(
			<SelectSheet
				title={t(`queue.filter.${facet}.title`)}
				options={[{ value: null, label: t(`queue.filter.${facet}.any`) }, ...options]}
				selectedValue={selectedValue}
				onSelect={onSelect}
			/>,
		);
	}

	return <Chip label={t(`queue.filter.${facet}.chip`)} onPress={openFacetSheet} />;
}

type StatusChipsProps = Pick<QueueControlsProps, "view" | "viewRows" | "status" | "onChangeStatus">;

function StatusChips({ view, viewRows, status, onChangeStatus }: StatusChipsProps) {
	const { t } = useTranslation();
	const rules = useAtomValue(trackerRulesAtom);
	if (view !== "active" && view !== "seeding") return null;
	const goalCounts = view === "seeding" && countGoals(viewRows, rules);
	const options = goalCounts
		? GOAL_FILTERS.filter((value) => goalCounts[value] > 0 || value === status).map((value) => ({
				value,
				label: t(`seeding.filter.${value}`, { count: goalCounts[value] }),
			}))
		: STATE_FILTERS.map((value) => ({ value, label: t(`queue.state.${value}`) }));
	if (options.length === 0) return null;
	return [{ value: null, label: t("common.all") }, ...options].map(({ value, label }) => (
		<Chip
			key={value ?? "all"}
			label={label}
			isSelected={value === status}
			onPress={() => onChangeStatus(value)}
		/>
	));
}

type QueueControlsProps = {
	view: QueueView;
	/** Every row of the screen, whatever the view and the filters. */
	allRows: QueueRow[];
	/** The rows of `view` that match `filter`, whatever their `status`. */
	viewRows: QueueRow[];
	filter: QueueFilter;
	status: StatusFilter | null;
	instances: Instance[];
	onChangeFilter(filter: QueueFilter): void;
	onChangeStatus(status: StatusFilter | null): void;
	onStartSelection(): void;
};

/** One scrolling line of chips. A filter that is set moves to its start, where a tap clears it. */
export function QueueControls(props: QueueControlsProps) {
	const { view, allRows, filter, instances, onChangeFilter, onStartSelection } = props;
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const [queueSort, setQueueSort] = useAtom(queueSortAtom);
	const [seedingSort, setSeedingSort] = useAtom(seedingSortAtom);
	const [isSearchOpen, setIsSearchOpen] = useRouteState("isSearchOpen", false);
	const changeFilter = (changes: Partial<QueueFilter>) => onChangeFilter({ ...filter, ...changes });
	const selections = [
		...FACETS.map((name) => ({ name, label: filter[name] })),
		{ name: "instanceId", label: instances.find(({ id }) => id === filter.instanceId)?.name },
	];

	function toggleSearch(): void {
		setIsSearchOpen(!isSearchOpen);
		changeFilter({ text: "" });
	}

	return (
		<View style={styles.controls}>
			<ChipRow>
				<Chip
					icon={isSearchOpen ? CloseIcon : SearchIcon}
					aria-label={t(isSearchOpen ? "queue.filter.close" : "queue.filter.open")}
					aria-expanded={isSearchOpen}
					onPress={toggleSearch}
				/>
				{view === "seeding" ? (
					<SortChip
						sorts={SEEDING_SORTS}
						sort={seedingSort}
						onSelect={(sort) => setSeedingSort(sort)}
					/>
				) : (
					<SortChip sorts={QUEUE_SORTS} sort={queueSort} onSelect={(sort) => setQueueSort(sort)} />
				)}
				{selections.map(
					({ name, label }) =>
						label && (
							<Chip
								key={name}
								icon={CloseIcon}
								label={label}
								aria-label={t("queue.filter.clear", { value: label })}
								onPress={() => changeFilter({ [name]: null })}
							/>
						),
				)}
				<StatusChips {...props} />
				{(view === "done" ? USENET_FACETS : FACETS).map((facet) => (
					<FacetChip
						key={facet}
						facet={facet}
						rows={allRows}
						selectedValue={filter[facet]}
						onSelect={(value) => changeFilter({ [facet]: value })}
					/>
				))}
				{filter.instanceId === null && (
					<InstanceChip
						instances={instances}
						selectedId={null}
						onSelect={(instanceId) => changeFilter({ instanceId })}
					/>
				)}
				{view === "seeding" && (
					<Chip
						label={t("seeding.rules.title")}
						onPress={() => openSheet(<TrackerRulesSheet rows={allRows} />)}
					/>
				)}
				<Chip
					icon={SelectIcon}
					aria-label={t("queue.selection.start")}
					onPress={onStartSelection}
				/>
			</ChipRow>
			{isSearchOpen && (
				<SearchField
					label={t("queue.filter.text")}
					value={filter.text}
					autoFocus={filter.text === ""}
					onChangeText={(text) => changeFilter({ text })}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({ controls: { gap: 4 } });
