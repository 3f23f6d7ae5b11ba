import { useTranslation } from "react-i18next";
import type { Indexer } from "~/models/indexers/indexer";
import { SEARCH_CATEGORIES, type SearchFilter } from "~/models/indexers/indexer-search";
import { RELEASE_SORTS, type ReleaseSort } from "~/models/library/release-order";
import { Chip, ChipRow } from "~/primitives/chip";
import type { IconGlyph } from "~/primitives/icon";
import { CategoryIcon, IndexerIcon, SortIcon } from "~/primitives/icons";
import { type SelectOption, SelectSheet } from "~/primitives/sheet/select-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";

/** Prowlarr has no ranking, which `best` would keep. */
const SORTS = RELEASE_SORTS.filter((sort) => sort !== "best");

type SelectChipProps<Value> = {
	title: string;
	icon: IconGlyph;
	options: SelectOption<Value>[];
	selectedValue: Value;
	onSelect(value: Value): void;
};

function SelectChip<Value extends string | number | null>({
	icon,
	...props
}: SelectChipProps<Value>) {
	const { openSheet } = useSheet();
	const selectedOption = props.options.find(({ value }) => value === props.selectedValue);
	return (
		<Chip
			icon={icon}
			label={selectedOption?.label}
			onPress={() => openSheet(<SelectSheet {...props} />)}
		/>
	);
}

type SearchControlsProps = {
	/** The indexers that can be searched. */
	indexers: Indexer[];
	filter: SearchFilter;
	sort: ReleaseSort;
	onFilter(filter: SearchFilter): void;
	onSort(sort: ReleaseSort): void;
};

export function SearchControls({ indexers, filter, sort, onFilter, onSort }: SearchControlsProps) {
	const { t } = useTranslation();
	return (
		<ChipRow>
			<SelectChip
				title={t("indexers.search.category")}
				icon={CategoryIcon}
				options={[null, ...SEARCH_CATEGORIES].map((value) => ({
					value,
					label: t(`indexers.search.categories.${value ?? "all"}`),
				}))}
				selectedValue={filter.category}
				onSelect={(category) => onFilter({ ...filter, category })}
			/>
			<SelectChip<number | null>
				title={t("indexers.search.indexer")}
				icon={IndexerIcon}
				options={[
					{ value: null, label: t("indexers.search.allIndexers") },
					...indexers.map(({ id, name, backoffUntil }) => ({
						value: id,
						label: name,
						description: backoffUntil ? t("indexers.state.backoff") : undefined,
					})),
				]}
				selectedValue={filter.indexerId}
				onSelect={(indexerId) => onFilter({ ...filter, indexerId })}
			/>
			<SelectChip<ReleaseSort>
				title={t("library.sort.heading")}
				icon={SortIcon}
				options={SORTS.map((value) => ({ value, label: t(`title.releases.sort.${value}`) }))}
				selectedValue={sort}
				onSelect={onSort}
			/>
		</ChipRow>
	);
}
