import { Switch as NativeSwitch, Platform } from "react-native";
import { useUnistyles } from "react-native-unistyles";
import { DISABLED_OPACITY } from "~/theme/tokens";
import { Row, type RowProps } from "./row";

type SwitchProps = {
	label: string;
	isOn: boolean;
	onChange(isOn: boolean): void;
	disabled?: boolean;
};

export function Switch({ label, isOn, onChange, disabled }: SwitchProps) {
	const { colors } = useUnistyles().theme;
	// react-native-web colours the thumb of a switch that is on through a property of its own.
	const thumbColors = { thumbColor: colors.onArtwork, activeThumbColor: colors.onArtwork };
	// Only iOS dims a disabled switch that has its own colours.
	const opacity = disabled && Platform.OS !== "ios" ? DISABLED_OPACITY : 1;
	return (
		<NativeSwitch
			aria-label={label}
			value={isOn}
			onValueChange={onChange}
			disabled={disabled}
			aria-disabled={disabled}
			hitSlop={12}
			trackColor={{ true: colors.success, false: colors.track }}
			ios_backgroundColor={colors.track}
			// On iOS the default is `flex-start`, which ignores the row's alignment.
			style={{ alignSelf: "center", opacity }}
			{...thumbColors}
		/>
	);
}

type SwitchRowProps = Pick<RowProps, "title" | "subtitle" | "icon" | "leading"> &
	Omit<SwitchProps, "label">;

export function SwitchRow({ isOn, onChange, disabled, ...row }: SwitchRowProps) {
	return (
		<Row
			{...row}
			color={disabled ? "secondary" : "primary"}
			trailing={<Switch label={row.title} isOn={isOn} onChange={onChange} disabled={disabled} />}
		/>
	);
}
