import { StyleSheet } from "react-native-unistyles";
import { type ContentColor, MIN_TARGET_SIZE } from "~/theme/tokens";
import { Icon, type IconGlyph } from "./icon";
import { Pressable, type PressableProps } from "./pressable";
import { Spinner } from "./spinner";
import { Text } from "./text";

const BUTTON_VARIANTS = {
	primary: { background: "primary", content: "inverted" },
	secondary: { background: "fill", content: "primary" },
	destructive: { background: "error", content: "inverted" },
	plain: { background: null, content: "secondary" },
	plainDestructive: { background: null, content: "error" },
} as const satisfies Record<string, { background: string | null; content: ContentColor }>;

type ButtonVariant = keyof typeof BUTTON_VARIANTS;

export type ButtonProps = PressableProps & {
	label: string;
	variant?: ButtonVariant;
	icon?: IconGlyph;
	isCompact?: boolean;
	maxFontSizeMultiplier?: number;
};

/** The icon is bold while `aria-checked` is set, and a spinner replaces it while `isBusy` is set. */
export function Button({
	label,
	variant = "primary",
	icon,
	isCompact = false,
	maxFontSizeMultiplier,
	style,
	...props
}: ButtonProps) {
	const color = BUTTON_VARIANTS[variant].content;
	return (
		<Pressable aria-label={label} {...props} style={[styles.button(variant, isCompact), style]}>
			{props.isBusy ? (
				<Spinner color={color} />
			) : (
				icon && (
					<Icon glyph={icon} size={18} color={color} isBold={props["aria-checked"] === true} />
				)
			)}
			<Text
				variant={isCompact ? "label" : "rowTitle"}
				color={color}
				align="center"
				maxFontSizeMultiplier={maxFontSizeMultiplier}
				style={styles.label}
			>
				{label}
			</Text>
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	button: (variant: ButtonVariant, isCompact: boolean) => {
		const { background } = BUTTON_VARIANTS[variant];
		return {
			flexDirection: "row",
			alignItems: "center",
			justifyContent: "center",
			gap: 8,
			minHeight: isCompact ? MIN_TARGET_SIZE : 50,
			paddingHorizontal: isCompact ? 14 : 18,
			paddingVertical: 8,
			borderRadius: theme.radius.control,
			backgroundColor: background ? theme.colors[background] : "transparent",
		};
	},
	label: { flexShrink: 1 },
}));
