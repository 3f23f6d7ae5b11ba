import {
	Pressable as NativePressable,
	type PressableProps as NativePressableProps,
	type StyleProp,
	type ViewStyle,
} from "react-native";
import { StyleSheet } from "react-native-unistyles";

export type PressableProps = Omit<NativePressableProps, "style"> & { style?: StyleProp<ViewStyle> };

/** Anything that can be tapped. It shows the press, and dims while disabled. */
export function Pressable({ style, role = "button", ...props }: PressableProps) {
	return (
		<NativePressable
			role={role}
			{...props}
			style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
		/>
	);
}

const styles = StyleSheet.create({
	pressed: { opacity: 0.72, transform: [{ scale: 0.98 }] },
	disabled: { opacity: 0.42 },
});
