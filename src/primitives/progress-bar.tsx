import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import type { ContentColor } from "~/theme/tokens";

type ProgressBarProps = {
	/** 0 to 100. */
	percent: number;
	color?: ContentColor;
	/** Omit it when the text beside the bar already gives the value. */
	label?: string;
};

export function ProgressBar({ percent, color = "progress", label }: ProgressBarProps) {
	const { theme } = useUnistyles();
	const isMotionReduced = useReducedMotion();
	const boundedPercent = Math.min(100, Math.max(0, percent || 0));
	return (
		<View
			role="progressbar"
			aria-label={label}
			aria-hidden={!label}
			aria-valuenow={Math.floor(boundedPercent)}
			style={styles.track}
		>
			<Animated.View
				style={{
					// Animating the width would be a layout animation, during which expo-image can crash on Android.
					transform: [{ translateX: `${boundedPercent - 100}%` }],
					height: "100%",
					borderRadius: 2,
					backgroundColor: theme.colors[color],
					transitionProperty: "transform",
					transitionDuration: isMotionReduced ? 0 : 400,
				}}
			/>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	track: { height: 4, borderRadius: 2, overflow: "hidden", backgroundColor: theme.colors.divider },
}));
