import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PosterTile } from "~/components/poster-tile";
import { ScreenList } from "~/components/screen/screen-list";
import { useCardColumnCount, usePosterColumnCount } from "~/hooks/use-content-width";
import { getEntryKey, type LibraryEntry, type LibraryLayout } from "~/models/library/library";
import { findLetterIndex, type LibrarySort } from "~/models/library/library-sort";
import { repeatSkeleton } from "~/primitives/skeleton";
import { useIsWide } from "~/primitives/use-is-wide";
import { SCREEN_MARGIN } from "~/theme/tokens";
import { LETTER_INDEX_WIDTH, LetterIndex } from "./letter-index";
import { LibraryRowSkeleton } from "./library-row";

const CELL_PADDING = { grid: 4, list: 12 };
const SKELETON_ROW_COUNT = { grid: 4, list: 8 };

/** A shorter list needs no A to Z index. */
const MIN_INDEXED_ENTRY_COUNT = 20;

function useColumnCount(layout: LibraryLayout): number {
	const posterColumnCount = usePosterColumnCount(useIsWide() ? 136 : 116);
	const rowColumnCount = useCardColumnCount();
	return layout === "grid" ? posterColumnCount : rowColumnCount;
}

export function ListSkeleton({
	layout,
	aspectRatio,
}: {
	layout: LibraryLayout;
	aspectRatio: number;
}) {
	const columnCount = useColumnCount(layout);
	return (
		<View style={styles.skeleton}>
			{repeatSkeleton(
				columnCount * SKELETON_ROW_COUNT[layout],
				<View style={[styles.cell(layout), styles.skeletonCell(columnCount)]}>
					{layout === "grid" ? (
						<PosterTile aspectRatio={aspectRatio} />
					) : (
						<LibraryRowSkeleton aspectRatio={aspectRatio} />
					)}
				</View>,
			)}
		</View>
	);
}

type LibraryListProps = {
	entries: LibraryEntry[];
	layout: LibraryLayout;
	sort: LibrarySort;
	/** The list returns to its first row when this changes. */
	scrollResetKey: string;
	header: ReactElement;
	emptyContent: ReactElement;
	renderEntry(entry: LibraryEntry): ReactElement;
};

export function LibraryList({
	entries,
	layout,
	sort,
	scrollResetKey,
	header,
	emptyContent,
	renderEntry,
}: LibraryListProps) {
	const listRef = useRef<FlashListRef<LibraryEntry>>(null);
	const appliedKeyRef = useRef(scrollResetKey);
	useEffect(() => {
		if (appliedKeyRef.current === scrollResetKey) return;
		appliedKeyRef.current = scrollResetKey;
		listRef.current?.scrollToTop();
	}, [scrollResetKey]);
	const hasIndex = sort.field === "title" && entries.length >= MIN_INDEXED_ENTRY_COUNT;

	function scrollToLetter(letter: string): void {
		const index = findLetterIndex(entries, letter, sort.isDescending);
		listRef.current?.scrollToIndex({ index, animated: false });
	}

	return (
		<View style={styles.container(hasIndex)}>
			<ScreenList
				ref={listRef}
				testID="library-grid"
				data={entries}
				numColumns={useColumnCount(layout)}
				horizontalPadding={SCREEN_MARGIN - CELL_PADDING[layout]}
				showsVerticalScrollIndicator={!hasIndex}
				keyExtractor={getEntryKey}
				renderItem={({ item }) => <View style={styles.cell(layout)}>{renderEntry(item)}</View>}
				ListHeaderComponent={<View style={styles.header(layout)}>{header}</View>}
				ListEmptyComponent={emptyContent}
			/>
			{hasIndex && <LetterIndex isDescending={sort.isDescending} onSelect={scrollToLetter} />}
		</View>
	);
}

const styles = StyleSheet.create({
	container: (hasIndex: boolean) => ({
		flex: 1,
		paddingRight: hasIndex ? LETTER_INDEX_WIDTH - SCREEN_MARGIN : 0,
	}),
	header: (layout: LibraryLayout) => ({ paddingHorizontal: CELL_PADDING[layout] }),
	cell: (layout: LibraryLayout) => ({
		paddingHorizontal: CELL_PADDING[layout],
		paddingBottom: layout === "grid" ? 12 : 0,
	}),
	skeleton: { flexDirection: "row", flexWrap: "wrap" },
	skeletonCell: (columnCount: number) => ({ width: `${Math.floor(1000 / columnCount) / 10}%` }),
});
