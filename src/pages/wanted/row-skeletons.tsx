import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Poster } from "~/components/poster";
import { ROW_POSTER_WIDTH } from "~/components/queue/row-poster";
import { ListRow } from "~/primitives/list-row";
import { repeatSkeleton, SkeletonLine } from "~/primitives/skeleton";

const SKELETON_ROW_COUNT = 7;

export function RowSkeletons() {
	return (
		<View style={styles.skeletons}>
			{repeatSkeleton(
				SKELETON_ROW_COUNT,
				<ListRow leading={<Poster location={null} title={undefined} width={ROW_POSTER_WIDTH} />}>
					<SkeletonLine variant="rowTitle" width="45%" />
					<SkeletonLine variant="caption" width="70%" />
					<SkeletonLine variant="caption" width="55%" />
				</ListRow>,
			)}
		</View>
	);
}

const styles = StyleSheet.create({ skeletons: { paddingTop: 8 } });
