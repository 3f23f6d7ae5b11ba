import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { getPosterAspectRatio } from "~/components/library/title-heading";
import { Poster } from "~/components/poster";
import type { TitleReference } from "~/models/queue/queue-item";
import { BlockIcon } from "~/primitives/icons";
import { ListRow } from "~/primitives/list-row";
import { repeatSkeleton, SkeletonLine } from "~/primitives/skeleton";

const POSTER_WIDTH = 44;
const SKELETON_ROW_COUNT = 7;

type RowPosterProps = { instanceId: string; title: TitleReference | null };

export function RowPoster({ instanceId, title }: RowPosterProps) {
	return (
		<Poster
			instanceId={instanceId}
			location={title?.poster}
			title={title?.title ?? ""}
			placeholderIcon={title ? undefined : BlockIcon}
			width={POSTER_WIDTH}
			aspectRatio={getPosterAspectRatio(title?.kind ?? "movie")}
		/>
	);
}

export function RowSkeletons() {
	return (
		<View style={styles.skeletons}>
			{repeatSkeleton(
				SKELETON_ROW_COUNT,
				<ListRow leading={<Poster location={null} title={undefined} width={POSTER_WIDTH} />}>
					<SkeletonLine variant="rowTitle" width="45%" />
					<SkeletonLine variant="caption" width="70%" />
					<SkeletonLine variant="caption" width="55%" />
				</ListRow>,
			)}
		</View>
	);
}

const styles = StyleSheet.create({ skeletons: { paddingTop: 8 } });
