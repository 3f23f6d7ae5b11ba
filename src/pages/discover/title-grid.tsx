import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { CARD_LIST_PADDING, CardCell } from "~/components/card-list";
import { PosterTile } from "~/components/poster-tile";
import { ScreenList } from "~/components/screen/screen-list";
import { usePosterColumnCount } from "~/hooks/use-content-width";
import { type DiscoveryTitle, getTmdbKey } from "~/models/discovery/discovery";
import type { TitleStates } from "~/models/discovery/title-state";
import { createSkeletonItems } from "~/primitives/skeleton";
import { TitleTile } from "./title-tile";

const MIN_COLUMN_WIDTH = 140;

type TitleGridProps<Item> = {
	/** While it is undefined the grid shows skeletons. */
	titles: Item[] | undefined;
	states: TitleStates;
	/** Replaces the year and the kind below a poster. */
	getCaption?(title: Item): string;
	header: ReactNode;
	emptyState: ReactElement | null;
	footer: ReactElement;
	onEndReached?: () => void;
};

/** The body of a `Screen` that lists posters of Discover. */
export function TitleGrid<Item extends DiscoveryTitle>({
	titles,
	states,
	getCaption,
	header,
	emptyState,
	footer,
	onEndReached,
}: TitleGridProps<Item>) {
	return (
		<ScreenList<Item | null>
			data={titles ?? createSkeletonItems(12)}
			numColumns={usePosterColumnCount(MIN_COLUMN_WIDTH)}
			horizontalPadding={CARD_LIST_PADDING}
			keyExtractor={(title, index) => (title ? getTmdbKey(title) : `${index}`)}
			renderItem={({ item }) => (
				<View style={styles.cell}>
					{item ? (
						<TitleTile
							title={item}
							state={states.get(getTmdbKey(item))}
							caption={getCaption?.(item)}
						/>
					) : (
						<PosterTile />
					)}
				</View>
			)}
			onEndReached={onEndReached}
			onEndReachedThreshold={1}
			ListHeaderComponent={<CardCell isHeader>{header}</CardCell>}
			ListEmptyComponent={emptyState}
			ListFooterComponent={footer}
		/>
	);
}

const styles = StyleSheet.create({ cell: { padding: 4, paddingBottom: 10 } });
