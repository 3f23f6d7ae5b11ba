import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { MIN_TARGET_SIZE, SCREEN_MARGIN } from "~/theme/tokens";
import { Icon, type IconGlyph } from "./icon";
import { Pressable, type PressableProps } from "./pressable";
import { Text } from "./text";

type ChipProps = Omit<PressableProps, "style"> & {
	/** Omit it for a chip that shows only its icon, and pass `aria-label`. */
	label?: string;
	icon?: IconGlyph;
	/** Set for a chip that is one of several choices. Omit it for one that opens a sheet. */
	isSelected?: boolean;
};

export function Chip({ label, icon, isSelected, ...props }: ChipProps) {
	const color = isSelected ? "inverted" : "primary";
	return (
		<Pressable
			role={isSelected === undefined ? "button" : "radio"}
			aria-checked={isSelected}
			{...props}
			style={styles.target}
		>
			<View style={styles.chip(isSelected ?? false)}>
				{icon && <Icon glyph={icon} size={16} color={color} />}
				{label !== undefined && (
					<Text variant="label" color={color} numberOfLines={1} isTabular>
						{label}
					</Text>
				)}
			</View>
		</Pressable>
	);
}

/** A row of chips that scrolls to the screen's edges. */
export function ChipRow({ children }: { children: ReactNode }) {
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.scroller}
		>
			<View style={styles.row}>{children}</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create((theme) => ({
	target: {
		minHeight: MIN_TARGET_SIZE,
		minWidth: MIN_TARGET_SIZE,
		maxWidth: "100%",
		justifyContent: "center",
	},
	chip: (isSelected: boolean) => ({
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		minHeight: 34,
		paddingHorizontal: 12,
		borderRadius: theme.radius.control,
		backgroundColor: isSelected ? theme.colors.primary : theme.colors.fill,
	}),
	scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_MARGIN },
	row: { flexDirection: "row", alignItems: "center", gap: 8, paddingHorizontal: SCREEN_MARGIN },
}));
