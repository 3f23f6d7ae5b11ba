import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFitsTwoColumns } from "~/hooks/use-content-width";
import { Skeleton } from "~/primitives/skeleton";
import { RowColumns } from "./row-columns";
import { ROW_POSTER_WIDTH } from "./row-poster";

type RowSkeletonContentProps = {
	heading: ReactNode;
	detail: ReactNode;
	/** The space between the lines in a single column, in points. */
	lineGap?: number;
};

/** A poster's skeleton beside `heading` and `detail`, which are two columns where the width allows. */
export function RowSkeletonContent({ heading, detail, lineGap = 0 }: RowSkeletonContentProps) {
	const hasColumns = useFitsTwoColumns();
	return (
		<>
			<Skeleton width={ROW_POSTER_WIDTH} height={ROW_POSTER_WIDTH * 1.5} />
			{hasColumns ? (
				<RowColumns first={heading} second={detail} />
			) : (
				<View style={styles.lines(lineGap)}>
					{heading}
					{detail}
				</View>
			)}
		</>
	);
}

const styles = StyleSheet.create({ lines: (gap: number) => ({ flex: 1, gap }) });
