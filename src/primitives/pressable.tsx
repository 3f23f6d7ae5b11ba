import {
	Pressable as NativePressable,
	type PressableProps as NativePressableProps,
	type StyleProp,
	type ViewStyle,
} from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { DISABLED_OPACITY } from "~/theme/tokens";

export type PressableProps = Omit<NativePressableProps, "style"> & {
	style?: StyleProp<ViewStyle>;
	/** Ignores presses without dimming, and tells screen readers so. */
	isBusy?: boolean;
};

/** Anything that can be tapped. It shows the press, and dims while disabled. */
export function Pressable({ style, role = "button", isBusy, onPress, ...props }: PressableProps) {
	return (
		<NativePressable
			role={role}
			aria-busy={isBusy}
			{...props}
			onPress={isBusy ? undefined : onPress}
			style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
		/>
	);
}

const styles = StyleSheet.create({
	pressed: { opacity: 0.72, transform: [{ scale: 0.98 }] },
	disabled: { opacity: DISABLED_OPACITY },
});
