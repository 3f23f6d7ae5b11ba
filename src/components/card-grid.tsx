import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useContentWidth } from "~/hooks/use-content-width";
import { SCREEN_MARGIN } from "~/theme/tokens";

const CELL_PADDING = 4;
const TWO_COLUMN_MIN_WIDTH = 720;

/** The `horizontalPadding` that aligns a `ScreenList` of `CardCell`s with the screen's margin. */
export const CARD_LIST_PADDING = SCREEN_MARGIN - CELL_PADDING;

export function useCardColumnCount(): number {
	return useContentWidth() >= TWO_COLUMN_MIN_WIDTH ? 2 : 1;
}

/** Spaces one card of a list, or the controls above the list. */
export function CardCell({
	isHeader = false,
	children,
}: {
	isHeader?: boolean;
	children: ReactNode;
}) {
	return <View style={isHeader ? styles.header : styles.cell}>{children}</View>;
}

const styles = StyleSheet.create({
	header: { gap: 12, paddingHorizontal: CELL_PADDING, paddingBottom: 8 },
	cell: { flexGrow: 1, padding: CELL_PADDING },
});
