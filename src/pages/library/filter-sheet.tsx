import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { LibraryEntry } from "~/models/library/library";
import {
	type LibraryFilter,
	listFilterValues,
	NO_FILTER,
	type SharedOption,
} from "~/models/library/library-filter";
import { Button } from "~/primitives/button";
import { Chip } from "~/primitives/chip";
import { RowGroup } from "~/primitives/row-group";
import { SelectRow } from "~/primitives/select-row";
import type { SelectOption } from "~/primitives/sheet/select-sheet";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
import { useLibraryOptions } from "~/queries/library/use-library-options";
import type { LibraryView } from "./use-library-view";

type ChipGroupProps<Value> = {
	title: string;
	options: SelectOption<Value>[];
	selectedValue: Value;
	onSelect(value: Value): void;
};

function ChipGroup<Value>({ title, options, selectedValue, onSelect }: ChipGroupProps<Value>) {
	return (
		<View role="radiogroup" aria-label={title} style={styles.group}>
			<Text variant="label" color="secondary">
				{title}
			</Text>
			<View style={styles.chips}>
				{options.map(({ value, label }) => (
					<Chip
						key={String(value)}
						label={label}
						isSelected={value === selectedValue}
						onPress={() => onSelect(value)}
					/>
				))}
			</View>
		</View>
	);
}

type NameRowProps = {
	title: string;
	names: string[];
	selectedName: string | null;
	onSelect(name: string | null): void;
};

/** The value of the option that admits every title. No profile, tag or genre has an empty name. */
const ANY_NAME = "";

function NameRow({ title, names, selectedName, onSelect }: NameRowProps) {
	const { t } = useTranslation();
	// A stored choice stays listed after its profile, tag or genre has gone, so that it can be cleared.
	const allNames = new Set([ANY_NAME, ...names, selectedName ?? ANY_NAME]);
	return (
		<SelectRow
			title={title}
			options={[...allNames].map((value) => ({ value, label: value || t("library.filter.any") }))}
			selectedValue={selectedName ?? ANY_NAME}
			onSelect={(name) => onSelect(name || null)}
		/>
	);
}

function findOption(options: SharedOption[], name: string | null): SharedOption | null {
	return options.find((option) => option.name === name) ?? null;
}

type FilterSheetProps = { view: LibraryView; entries: LibraryEntry[] };

/** Each choice applies at once, to the list behind the sheet. */
export function FilterSheet({ view, entries }: FilterSheetProps) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const [filter, setFilter] = useState(view.filter);
	const { profiles, tags } = useLibraryOptions(view.instances);
	const { genres, titleStatuses } = listFilterValues(entries);

	function changeFilter(changes: Partial<LibraryFilter>): void {
		setFilter({ ...filter, ...changes });
		view.setFilter({ ...filter, ...changes });
	}

	return (
		<Sheet title={t("library.filter.title")}>
			{view.kinds.length > 1 && (
				<ChipGroup
					title={t("library.filter.kind")}
					options={[
						{ value: null, label: t("library.filter.everyKind") },
						...view.kinds.map((value) => ({ value, label: t(`library.kind.${value}`) })),
					]}
					selectedValue={filter.kind}
					onSelect={(kind) => changeFilter({ kind, instanceId: null })}
				/>
			)}
			{view.instances.length > 1 && (
				<ChipGroup
					title={t("library.filter.instance")}
					options={[
						{ value: null, label: t("library.filter.everyInstance") },
						...view.instances.map(({ id, name }) => ({ value: id, label: name })),
					]}
					selectedValue={filter.instanceId}
					onSelect={(instanceId) => changeFilter({ instanceId, kind: null })}
				/>
			)}
			{(titleStatuses.length > 1 || filter.titleStatus) && (
				<ChipGroup
					title={t("library.filter.titleStatus")}
					options={[
						{ value: null, label: t("library.filter.any") },
						...titleStatuses.map((value) => ({ value, label: t(`library.titleStatus.${value}`) })),
					]}
					selectedValue={filter.titleStatus}
					onSelect={(titleStatus) => changeFilter({ titleStatus })}
				/>
			)}
			<RowGroup>
				<NameRow
					title={t("library.filter.profile")}
					names={profiles.map(({ name }) => name)}
					selectedName={filter.profile?.name ?? null}
					onSelect={(name) => changeFilter({ profile: findOption(profiles, name) })}
				/>
				<NameRow
					title={t("library.filter.tag")}
					names={tags.map(({ name }) => name)}
					selectedName={filter.tag?.name ?? null}
					onSelect={(name) => changeFilter({ tag: findOption(tags, name) })}
				/>
				<NameRow
					title={t("library.filter.genre")}
					names={genres}
					selectedName={filter.genre}
					onSelect={(genre) => changeFilter({ genre })}
				/>
			</RowGroup>
			<Button label={t("common.done")} onPress={closeSheet} />
			<Button
				label={t("library.filter.clear")}
				variant="plain"
				onPress={() => changeFilter({ ...NO_FILTER, status: filter.status })}
			/>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	group: { gap: 2 },
	chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
