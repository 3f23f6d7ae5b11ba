import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { Ref } from "react";
import { SCREEN_MARGIN } from "~/theme/tokens";
import { useBottomInset } from "./bottom-inset";
import { ListCell } from "./list-cell";
import { useRefreshControl } from "./use-refresh";

type ScreenListProps<Item> = FlashListProps<Item> & {
	ref?: Ref<FlashListRef<Item>>;
	/** 0 for rows that reach the screen's edges. */
	horizontalPadding?: number;
};

/** The virtualized body of a `Screen`. */
export function ScreenList<Item>({
	horizontalPadding = SCREEN_MARGIN,
	...props
}: ScreenListProps<Item>) {
	const bottomInset = useBottomInset();
	return (
		<FlashList
			CellRendererComponent={ListCell}
			keyboardShouldPersistTaps="handled"
			tabIndex={0}
			keyboardDismissMode="on-drag"
			maintainVisibleContentPosition={{ disabled: true }}
			refreshControl={useRefreshControl()}
			contentContainerStyle={{
				paddingHorizontal: horizontalPadding,
				paddingTop: 4,
				paddingBottom: bottomInset + 24,
			}}
			{...props}
		/>
	);
}
