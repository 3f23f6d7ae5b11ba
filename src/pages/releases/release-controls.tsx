import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { Release } from "~/models/library/release";
import {
	filterReleases,
	listFieldValues,
	type ReleaseFilter,
} from "~/models/library/release-filter";
import { RELEASE_SORTS, type ReleaseSort } from "~/models/library/release-order";
import { Chip, ChipRow } from "~/primitives/chip";
import { ChevronDownIcon, SortIcon } from "~/primitives/icons";
import { SelectSheet } from "~/primitives/sheet/select-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { SearchField } from "~/primitives/text-field";

const NO_SELECTION = -1;

type FieldChipProps<Value> = {
	name: string;
	values: Value[];
	selectedValue: Value | null;
	getLabel?(value: Value): string;
	onSelect(value: Value | null): void;
};

/** Filters by one field. It is absent while every release has the same value. */
function FieldChip<Value>({
	name,
	values,
	selectedValue,
	getLabel = String,
	onSelect,
}: FieldChipProps<Value>) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	if (values.length < 2 && selectedValue === null) return null;

	function openOptions(): void {
		openSheet(
			<SelectSheet
				title={name}
				options={[
					{ value: NO_SELECTION, label: t("title.releases.filter.any") },
					...values.map((value, index) => ({ value: index, label: getLabel(value) })),
				]}
				selectedValue={selectedValue === null ? NO_SELECTION : values.indexOf(selectedValue)}
				onSelect={(index) => onSelect(values[index] ?? null)}
			/>,
		);
	}

	if (selectedValue === null)
		return <Chip icon={ChevronDownIcon} label={name} onPress={openOptions} />;
	return <Chip role="checkbox" label={getLabel(selectedValue)} isSelected onPress={openOptions} />;
}

type ReleaseControlsProps = {
	/** The unfiltered result. */
	releases: Release[];
	filter: ReleaseFilter;
	sort: ReleaseSort;
	onFilter(fields: Partial<ReleaseFilter>): void;
	onSort(sort: ReleaseSort): void;
};

export function ReleaseControls({
	releases,
	filter,
	sort,
	onFilter,
	onSort,
}: ReleaseControlsProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const countMatches = (isApprovedOnly: boolean) =>
		filterReleases(releases, { ...filter, isApprovedOnly }).length;

	function openSortSheet(): void {
		openSheet(
			<SelectSheet
				title={t("library.sort.heading")}
				options={RELEASE_SORTS.map((value) => ({
					value,
					label: t(`title.releases.sort.${value}`),
				}))}
				selectedValue={sort}
				onSelect={onSort}
			/>,
		);
	}

	return (
		<View style={styles.controls}>
			<SearchField
				label={t("title.releases.filter.text")}
				value={filter.text}
				onChangeText={(text) => onFilter({ text })}
			/>
			<View>
				<ChipRow>
					<Chip
						label={t("title.releases.all", { count: countMatches(false) })}
						isSelected={!filter.isApprovedOnly}
						onPress={() => onFilter({ isApprovedOnly: false })}
					/>
					<Chip
						label={t("title.releases.approved", { count: countMatches(true) })}
						isSelected={filter.isApprovedOnly}
						onPress={() => onFilter({ isApprovedOnly: true })}
					/>
					<Chip icon={SortIcon} label={t(`title.releases.sort.${sort}`)} onPress={openSortSheet} />
				</ChipRow>
				<ChipRow>
					<FieldChip
						name={t("title.releases.filter.quality")}
						values={listFieldValues(releases, ({ quality }) => quality)}
						selectedValue={filter.quality}
						onSelect={(quality) => onFilter({ quality })}
					/>
					<FieldChip
						name={t("title.releases.filter.indexer")}
						values={listFieldValues(releases, ({ indexerName }) => indexerName)}
						selectedValue={filter.indexerName}
						onSelect={(indexerName) => onFilter({ indexerName })}
					/>
					<FieldChip
						name={t("title.releases.filter.protocol")}
						values={listFieldValues(releases, ({ protocol }) => protocol)}
						selectedValue={filter.protocol}
						getLabel={(protocol) => t(`title.release.protocol.${protocol}`)}
						onSelect={(protocol) => onFilter({ protocol })}
					/>
					<FieldChip
						name={t("title.releases.filter.language")}
						values={listFieldValues(releases, ({ languages }) => languages)}
						selectedValue={filter.language}
						onSelect={(language) => onFilter({ language })}
					/>
					<FieldChip
						name={t("title.releases.filter.pack")}
						values={listFieldValues(releases, ({ isPack }) => isPack)}
						selectedValue={filter.isPack}
						getLabel={(isPack) => t(`title.releases.filter.${isPack ? "onlyPacks" : "noPacks"}`)}
						onSelect={(isPack) => onFilter({ isPack })}
					/>
					{releases.some(({ flags }) => flags.includes("freeleech")) && (
						<Chip
							role="checkbox"
							label={t("title.release.flag.freeleech")}
							isSelected={filter.isFreeleechOnly}
							onPress={() => onFilter({ isFreeleechOnly: !filter.isFreeleechOnly })}
						/>
					)}
				</ChipRow>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({ controls: { gap: 6 } });
