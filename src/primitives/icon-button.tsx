import { StyleSheet } from "react-native-unistyles";
import { type ContentColor, MIN_TARGET_SIZE } from "~/theme/tokens";
import { Icon, type IconGlyph } from "./icon";
import { Pressable, type PressableProps } from "./pressable";
import { Spinner } from "./spinner";

type IconButtonProps = PressableProps & {
	icon: IconGlyph;
	/** Read by screen readers. */
	label: string;
	shape?: "none" | "circle" | "square";
	color?: ContentColor;
	isBold?: boolean;
};

export function IconButton({
	icon,
	label,
	shape = "none",
	color,
	isBold,
	style,
	...props
}: IconButtonProps) {
	return (
		<Pressable aria-label={label} {...props} style={[styles.button(shape), style]}>
			{props.isBusy ? (
				<Spinner />
			) : (
				<Icon glyph={icon} size={shape === "none" ? 22 : 20} color={color} isBold={isBold} />
			)}
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	button: (shape: IconButtonProps["shape"]) => ({
		minWidth: MIN_TARGET_SIZE,
		minHeight: MIN_TARGET_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: shape === "square" ? theme.radius.control : theme.radius.full,
		backgroundColor: shape === "none" ? "transparent" : theme.colors.fill,
	}),
}));
