import { useState } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ChoiceRow } from "./choice-row";
import { Icon } from "./icon";
import { ChevronDownIcon, ChevronUpIcon } from "./icons";
import { Row } from "./row";
import type { SelectOption } from "./sheet/select-sheet";

type SelectRowProps<Value> = {
	title: string;
	options: SelectOption<Value>[];
	selectedValue: Value;
	onSelect(value: Value): void;
};

/** A row whose options unfold beneath it, for use inside a sheet. */
export function SelectRow<Value extends string | number>({
	title,
	options,
	selectedValue,
	onSelect,
}: SelectRowProps<Value>) {
	const [isExpanded, setIsExpanded] = useState(false);
	const selectedOption = options.find(({ value }) => value === selectedValue);
	return (
		<View>
			<Row
				title={title}
				aria-expanded={isExpanded}
				subtitle={selectedOption?.description}
				value={selectedOption?.label}
				trailing={
					<Icon glyph={isExpanded ? ChevronUpIcon : ChevronDownIcon} size={16} color="secondary" />
				}
				onPress={() => setIsExpanded(!isExpanded)}
			/>
			{isExpanded && (
				<View style={styles.options}>
					{options.map(({ value, label, description }) => (
						<ChoiceRow
							key={value}
							title={label}
							subtitle={description}
							isSelected={value === selectedValue}
							onPress={() => {
								setIsExpanded(false);
								onSelect(value);
							}}
						/>
					))}
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	options: {
		marginBottom: 12,
		paddingHorizontal: 12,
		borderRadius: 12,
		backgroundColor: theme.colors.fill,
	},
}));
