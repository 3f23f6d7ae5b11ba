import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { Ref } from "react";
import { useContentWidth } from "~/hooks/use-content-width";
import { SCREEN_MARGIN } from "~/theme/tokens";
import { useBottomInset } from "./bottom-inset";
import { ListCell } from "./list-cell";
import { useRefreshControl } from "./use-refresh";

/** How far beyond the viewport rows are mounted, in points. FlashList's default for the web is twice this. */
const DEFAULT_DRAW_DISTANCE = 250;

type ScreenListProps<Item> = FlashListProps<Item> & {
	ref?: Ref<FlashListRef<Item>>;
	/** 0 for rows that reach the screen's edges. */
	horizontalPadding?: number;
	/** Limits and centres the rows on wide screens. The whole width still scrolls. */
	maxContentWidth?: number;
};

/** The virtualized body of a `Screen`. */
export function ScreenList<Item>({
	horizontalPadding = SCREEN_MARGIN,
	maxContentWidth = Number.POSITIVE_INFINITY,
	drawDistance = DEFAULT_DRAW_DISTANCE,
	...props
}: ScreenListProps<Item>) {
	const bottomInset = useBottomInset();
	const excessWidth = Math.max(0, useContentWidth() - maxContentWidth);
	return (
		<FlashList
			CellRendererComponent={ListCell}
			drawDistance={drawDistance}
			keyboardShouldPersistTaps="handled"
			tabIndex={0}
			keyboardDismissMode="on-drag"
			maintainVisibleContentPosition={{ disabled: true }}
			refreshControl={useRefreshControl()}
			contentContainerStyle={{
				// `flexGrow` lets an empty state centre itself in the remaining height.
				flexGrow: 1,
				paddingHorizontal: horizontalPadding + excessWidth / 2,
				paddingTop: 4,
				paddingBottom: bottomInset + 24,
			}}
			{...props}
		/>
	);
}
