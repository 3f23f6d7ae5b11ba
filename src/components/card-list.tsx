import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useCardColumnCount } from "~/hooks/use-content-width";
import { createSkeletonItems } from "~/primitives/skeleton";
import { SCREEN_MARGIN } from "~/theme/tokens";
import { ScreenList } from "./screen/screen-list";

const CELL_PADDING = 4;
const SKELETON_COUNT = 6;

/** The `horizontalPadding` that aligns a `ScreenList` of `CardCell`s with the screen's margin. */
export const CARD_LIST_PADDING = SCREEN_MARGIN - CELL_PADDING;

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

type CardListProps<Item> = {
	/** While it is undefined the list shows copies of `skeleton`. */
	items: Item[] | undefined;
	getKey(item: Item): string;
	renderCard(item: Item): ReactElement;
	skeleton: ReactElement;
	header: ReactNode;
	emptyState: ReactElement;
	footer: ReactElement | null;
	onEndReached?: () => void;
};

/** The body of a `Screen` that lists cards in as many columns as fit. */
export function CardList<Item>({
	items,
	getKey,
	renderCard,
	skeleton,
	header,
	emptyState,
	footer,
	onEndReached,
}: CardListProps<Item>) {
	const columnCount = useCardColumnCount();
	return (
		<ScreenList<Item | null>
			// The list keeps the row heights of its previous column count unless it is recreated.
			key={columnCount}
			data={items ?? createSkeletonItems(SKELETON_COUNT)}
			numColumns={columnCount}
			horizontalPadding={CARD_LIST_PADDING}
			keyExtractor={(item, index) => (item ? getKey(item) : `${index}`)}
			renderItem={({ item }) => <CardCell>{item ? renderCard(item) : skeleton}</CardCell>}
			onEndReached={onEndReached}
			ListHeaderComponent={<CardCell isHeader>{header}</CardCell>}
			ListEmptyComponent={emptyState}
			ListFooterComponent={footer}
		/>
	);
}

const styles = StyleSheet.create({
	header: { gap: 12, paddingHorizontal: CELL_PADDING, paddingBottom: 8 },
	cell: { flexGrow: 1, padding: CELL_PADDING },
});
