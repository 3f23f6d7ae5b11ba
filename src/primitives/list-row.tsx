import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Pressable, type PressableProps } from "./pressable";

type ListRowProps = Pick<
	PressableProps,
	"testID" | "role" | "aria-label" | "aria-checked" | "onPress" | "onLongPress"
> & {
	leading?: ReactNode;
	trailing?: ReactNode;
	/** The space between the `children`, in points. */
	lineGap?: number;
	/** The lines between `leading` and `trailing`. */
	children: ReactNode;
};

/** One row of a list without a card, with a divider below it. */
export function ListRow({ leading, trailing, lineGap = 1, children, ...props }: ListRowProps) {
	const content = (
		<>
			{leading}
			<View style={styles.lines(lineGap)}>{children}</View>
			{trailing}
		</>
	);
	if (!props.onPress) {
		return (
			<View testID={props.testID} style={styles.row}>
				{content}
			</View>
		);
	}
	return (
		<Pressable {...props} style={styles.row}>
			{content}
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		paddingVertical: 10,
		borderBottomWidth: StyleSheet.hairlineWidth,
		borderBottomColor: theme.colors.divider,
	},
	lines: (gap: number) => ({ flex: 1, justifyContent: "center", gap, minHeight: 36 }),
}));
