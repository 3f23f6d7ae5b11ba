import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { type ContentColor, FONTS } from "~/theme/tokens";
import { toScalableSize } from "./font-scale";

export const MAX_FONT_SCALE = 2;
/** For a title or a label that shares one line with controls. */
export const MAX_HEADER_FONT_SCALE = 1.4;

export const TEXT_VARIANTS = {
	display: { fontFamily: FONTS.semiBold, fontSize: 32, lineHeight: 39 },
	title: { fontFamily: FONTS.semiBold, fontSize: 28, lineHeight: 34 },
	metric: { fontFamily: FONTS.semiBold, fontSize: 22, lineHeight: 28 },
	section: { fontFamily: FONTS.medium, fontSize: 18, lineHeight: 24 },
	lead: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
	rowTitle: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20 },
	label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 19 },
	body: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
	caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 17 },
	badge: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 15 },
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

type TextProps = NativeTextProps & {
	variant?: TextVariant;
	color?: ContentColor;
	align?: "center" | "right";
	/** Digits of equal width, for numbers that change or are aligned in a column. */
	isTabular?: boolean;
};

export function Text({
	variant = "body",
	color = "primary",
	align,
	isTabular = false,
	maxFontSizeMultiplier,
	style,
	...props
}: TextProps) {
	const maxFontScale = maxFontSizeMultiplier ?? MAX_FONT_SCALE;
	return (
		<NativeText
			maxFontSizeMultiplier={maxFontScale}
			{...props}
			style={[styles.text(variant, color, align, isTabular, maxFontScale), style]}
		/>
	);
}

const styles = StyleSheet.create((theme) => ({
	text: (
		variant: TextVariant,
		color: ContentColor,
		align: TextProps["align"],
		isTabular: boolean,
		maxFontScale: number,
	) => ({
		fontFamily: TEXT_VARIANTS[variant].fontFamily,
		fontSize: toScalableSize(TEXT_VARIANTS[variant].fontSize, maxFontScale),
		lineHeight: toScalableSize(TEXT_VARIANTS[variant].lineHeight, maxFontScale),
		// `flexShrink` defaults to 1 in CSS and to 0 on a phone, where long text in a row would
		// overflow.
		flexShrink: 1,
		color: theme.colors[color],
		textAlign: align,
		fontVariant: isTabular ? ["tabular-nums"] : undefined,
	}),
}));
