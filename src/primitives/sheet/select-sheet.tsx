import type { ReactNode } from "react";
import { ChoiceRow } from "../choice-row";
import { RowGroup } from "../row-group";
import { Sheet, type SheetHeading } from "./sheet";
import { useSheet } from "./sheet-state";

export type SelectOption<Value> = {
	value: Value;
	label: string;
	description?: string;
	leading?: ReactNode;
};

type SelectSheetProps<Value> = SheetHeading & {
	options: readonly SelectOption<Value>[];
	selectedValue: Value;
	onSelect(value: Value): void;
};

export function SelectSheet<Value extends string | number | null>({
	options,
	selectedValue,
	onSelect,
	...heading
}: SelectSheetProps<Value>) {
	const { closeSheet } = useSheet();
	return (
		<Sheet {...heading}>
			<RowGroup>
				{options.map(({ value, label, description, leading }) => (
					<ChoiceRow
						key={String(value)}
						title={label}
						subtitle={description}
						leading={leading}
						isSelected={value === selectedValue}
						onPress={() => {
							closeSheet();
							onSelect(value);
						}}
					/>
				))}
			</RowGroup>
		</Sheet>
	);
}
