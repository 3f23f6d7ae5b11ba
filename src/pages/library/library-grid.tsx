import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PosterTile } from "~/components/poster-tile";
import { ScreenList } from "~/components/screen/screen-list";
import { usePosterColumnCount } from "~/hooks/use-content-width";
import { getEntryKey, type LibraryEntry } from "~/models/library/library";
import { repeatSkeleton } from "~/primitives/skeleton";
import { useIsWide } from "~/primitives/use-is-wide";
import { SCREEN_MARGIN } from "~/theme/tokens";

const CELL_PADDING = 4;
const SKELETON_ROW_COUNT = 4;

function useColumnCount(): number {
	return usePosterColumnCount(useIsWide() ? 148 : 116);
}

export function GridSkeleton({ aspectRatio }: { aspectRatio: number }) {
	const columnCount = useColumnCount();
	return (
		<View style={styles.skeleton}>
			{repeatSkeleton(
				columnCount * SKELETON_ROW_COUNT,
				<View style={[styles.cell, styles.skeletonCell(columnCount)]}>
					<PosterTile aspectRatio={aspectRatio} />
				</View>,
			)}
		</View>
	);
}

type LibraryGridProps = {
	entries: LibraryEntry[];
	/** The grid is still hidden, so it mounts no row beyond its viewport. */
	isPreloaded: boolean;
	/** The grid returns to its first row when this changes. */
	scrollResetKey: string;
	notices: ReactElement | null;
	emptyContent: ReactElement | null;
	renderTile(entry: LibraryEntry): ReactElement;
};

export function LibraryGrid({
	entries,
	isPreloaded,
	scrollResetKey,
	notices,
	emptyContent,
	renderTile,
}: LibraryGridProps) {
	const listRef = useRef<FlashListRef<LibraryEntry>>(null);
	const appliedKeyRef = useRef(scrollResetKey);
	useEffect(() => {
		if (appliedKeyRef.current === scrollResetKey) return;
		appliedKeyRef.current = scrollResetKey;
		listRef.current?.scrollToTop();
	}, [scrollResetKey]);
	return (
		<ScreenList
			ref={listRef}
			testID="library-grid"
			data={entries}
			drawDistance={isPreloaded ? 0 : undefined}
			numColumns={useColumnCount()}
			horizontalPadding={SCREEN_MARGIN - CELL_PADDING}
			keyExtractor={getEntryKey}
			renderItem={({ item }) => <View style={styles.cell}>{renderTile(item)}</View>}
			ListHeaderComponent={notices && <View style={styles.cell}>{notices}</View>}
			ListEmptyComponent={emptyContent}
		/>
	);
}

const styles = StyleSheet.create({
	cell: { paddingHorizontal: CELL_PADDING, paddingBottom: 12 },
	skeleton: { flexDirection: "row", flexWrap: "wrap" },
	skeletonCell: (columnCount: number) => ({ width: `${Math.floor(1000 / columnCount) / 10}%` }),
});
