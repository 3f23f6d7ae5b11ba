import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ContentColor } from "~/theme/tokens";
import { Icon, type IconGlyph } from "./icon";
import { ChevronRightIcon } from "./icons";
import { Pressable, type PressableProps } from "./pressable";
import { Text } from "./text";
import { useHasLargeText } from "./use-has-large-text";

const MIN_TEXT_WIDTH = 100;

export type RowProps = Pick<
	PressableProps,
	"onPress" | "disabled" | "role" | "aria-checked" | "aria-expanded" | "aria-label"
> & {
	title: string;
	subtitle?: string | null;
	icon?: IconGlyph;
	/** Replaces `icon`. */
	leading?: ReactNode;
	/** Secondary text at the end of the row, or below `title` with large text. */
	value?: string | null;
	/** Replaces the chevron that a pressable row has. Pass null for nothing. */
	trailing?: ReactNode;
	/** A button or a badge after the text. It moves below the text when the row is too narrow for both. */
	action?: ReactNode;
	color?: ContentColor;
};

/** One line of a `RowGroup` or a menu. */
export function Row({
	title,
	subtitle,
	icon,
	leading,
	value,
	trailing,
	action,
	color,
	...pressableProps
}: RowProps) {
	const hasLargeText = useHasLargeText();
	const chevron = pressableProps.onPress && (
		<Icon glyph={ChevronRightIcon} size={16} color="secondary" />
	);
	const text = (
		<View style={action ? styles.textBesideAction(hasLargeText) : styles.text}>
			<Text variant="rowTitle" color={color}>
				{title}
			</Text>
			{value && hasLargeText ? (
				<Text color="secondary" isTabular>
					{value}
				</Text>
			) : null}
			{subtitle ? (
				<Text variant="caption" color="secondary">
					{subtitle}
				</Text>
			) : null}
		</View>
	);
	const content = (
		<>
			{leading ?? (icon && <Icon glyph={icon} size={22} color={color} />)}
			{action ? (
				<View style={styles.actionLine}>
					{text}
					{action}
				</View>
			) : (
				text
			)}
			{value && !hasLargeText ? (
				<Text color="secondary" align="right" isTabular style={styles.value}>
					{value}
				</Text>
			) : null}
			{trailing === undefined ? chevron : trailing}
		</>
	);
	if (!pressableProps.onPress) return <View style={styles.row}>{content}</View>;
	// A label replaces the row's text for VoiceOver and TalkBack, so its second text becomes the hint.
	const hint = (pressableProps["aria-label"] && (subtitle || value)) || undefined;
	return (
		<Pressable {...pressableProps} accessibilityHint={hint} style={styles.row}>
			{content}
		</Pressable>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 12, minHeight: 52, paddingVertical: 10 },
	text: { flex: 1, gap: 1 },
	actionLine: { flex: 1, flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
	textBesideAction: (isFullWidth: boolean) => ({
		flexGrow: 1,
		flexBasis: isFullWidth ? "100%" : MIN_TEXT_WIDTH,
		gap: 1,
	}),
	value: { maxWidth: "60%" },
});
