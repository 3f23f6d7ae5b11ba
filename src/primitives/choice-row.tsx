import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Icon } from "./icon";
import { CheckedIcon, SuccessIcon } from "./icons";
import { Row, type RowProps } from "./row";

type ChoiceMarkProps = { isSelected: boolean; role?: "radio" | "checkbox" };

export function ChoiceMark({ isSelected, role = "radio" }: ChoiceMarkProps) {
	if (isSelected)
		return <Icon glyph={role === "radio" ? SuccessIcon : CheckedIcon} size={24} isBold />;
	return <View style={styles.emptyMark(role === "radio")} />;
}

/** A row that is one of several choices (`radio`) or an option of its own (`checkbox`). */
export function ChoiceRow({
	isSelected,
	role = "radio",
	...row
}: Omit<RowProps, "role" | "trailing"> & ChoiceMarkProps) {
	return (
		<Row
			{...row}
			role={role}
			aria-checked={isSelected}
			trailing={<ChoiceMark isSelected={isSelected} role={role} />}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	emptyMark: (isRound: boolean) => ({
		width: 20,
		height: 20,
		margin: 2,
		borderWidth: 1.5,
		borderRadius: isRound ? 10 : 6,
		borderColor: theme.colors.secondary,
	}),
}));
