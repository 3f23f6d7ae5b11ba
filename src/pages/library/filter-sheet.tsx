import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { type LibraryFilter, STATUS_FILTERS } from "~/models/library/library";
import { Button } from "~/primitives/button";
import { Chip } from "~/primitives/chip";
import type { SelectOption } from "~/primitives/sheet/select-sheet";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { Text } from "~/primitives/text";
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

/** Each choice applies at once, to the grid behind the sheet. */
export function FilterSheet({ view }: { view: LibraryView }) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const [filter, setFilter] = useState(view.filter);

	function changeFilter(changes: Partial<LibraryFilter>): void {
		setFilter({ ...filter, ...changes });
		view.setFilter({ ...filter, ...changes });
	}

	return (
		<Sheet title={t("library.filter.title")}>
			<ChipGroup
				title={t("library.filter.status")}
				options={STATUS_FILTERS.map((value) => ({ value, label: t(`library.status.${value}`) }))}
				selectedValue={filter.status}
				onSelect={(status) => changeFilter({ status })}
			/>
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
			<Button label={t("common.done")} onPress={closeSheet} />
		</Sheet>
	);
}

const styles = StyleSheet.create({
	group: { gap: 2 },
	chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
