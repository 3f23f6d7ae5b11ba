import {
	type GestureResponderEvent,
	Pressable as NativePressable,
	type PressableProps as NativePressableProps,
	type StyleProp,
	type ViewStyle,
} from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { DISABLED_OPACITY } from "~/theme/tokens";
import { finishTap, startTap } from "./double-tap";

const REPEATABLE_ROLES = ["checkbox", "switch", "tab"];

export type PressableProps = Omit<NativePressableProps, "style" | "onPressIn"> & {
	style?: StyleProp<ViewStyle>;
	/** Ignores presses without dimming, and tells screen readers so. */
	isBusy?: boolean;
	/** Accepts the second tap of a double tap, as a checkbox, a switch and a tab do by default. */
	isRepeatable?: boolean;
};

/**
 * Anything that can be tapped. It shows the press, and dims while disabled. It ignores the second tap
 * of a double tap, because the first can move a confirmation or the next row to the same position.
 */
export function Pressable({
	style,
	role = "button",
	isBusy,
	isRepeatable,
	onPress,
	...props
}: PressableProps) {
	function handlePress(event: GestureResponderEvent): void {
		const { isSecondTap } = finishTap();
		if (!isSecondTap || isRepeatable || REPEATABLE_ROLES.includes(role)) onPress?.(event);
	}
	return (
		<NativePressable
			role={role}
			aria-busy={isBusy}
			{...props}
			onPressIn={startTap}
			onPress={isBusy ? undefined : handlePress}
			style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
		/>
	);
}

const styles = StyleSheet.create({
	pressed: { opacity: 0.72, transform: [{ scale: 0.98 }] },
	disabled: { opacity: DISABLED_OPACITY },
});
