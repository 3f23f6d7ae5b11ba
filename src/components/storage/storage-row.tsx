import type { ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Poster } from "~/components/poster";
import { ROW_POSTER_WIDTH } from "~/components/queue/row-poster";
import { formatBytes } from "~/i18n/format";
import { ChoiceMark } from "~/primitives/choice-row";
import { ListRow } from "~/primitives/list-row";
import { repeatSkeleton, SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";

/** `isSelected` is undefined outside selection mode. `onToggle` is absent where nothing can be selected. */
export type RowSelection = { isSelected?: boolean; onToggle?(): void };

type StorageRowProps = RowSelection & {
	leading: ReactNode;
	name: string;
	lines: (string | null)[];
	sizeBytes: number;
	instanceName: string;
	badge: ReactNode;
	onOpen(): void;
};

export function StorageRow({
	leading,
	name,
	lines,
	sizeBytes,
	instanceName,
	badge,
	isSelected,
	onToggle,
	onOpen,
}: StorageRowProps) {
	const isSelecting = isSelected !== undefined;
	const hasLargeText = useHasLargeText();
	const size = (
		<View style={hasLargeText ? styles.sizeLine : styles.sizeColumn}>
			<Text variant="rowTitle" isTabular>
				{formatBytes(sizeBytes)}
			</Text>
			<Text variant="caption" color="secondary" numberOfLines={1}>
				{instanceName}
			</Text>
			{badge}
		</View>
	);
	return (
		<ListRow
			testID="storage-row"
			role={isSelecting ? "checkbox" : "button"}
			aria-checked={isSelected}
			onPress={isSelecting ? onToggle : onOpen}
			onLongPress={onToggle}
			leading={leading}
			trailing={
				<>
					{!hasLargeText && size}
					{isSelecting && <ChoiceMark isSelected={isSelected} role="checkbox" />}
				</>
			}
		>
			<Text variant="rowTitle" numberOfLines={2}>
				{name}
			</Text>
			{hasLargeText && size}
			{lines.filter(Boolean).map((line) => (
				<Text key={line} variant="caption" color="secondary">
					{line}
				</Text>
			))}
		</ListRow>
	);
}

export function StorageRowSkeletons({ rowCount }: { rowCount: number }) {
	return (
		<View>
			{repeatSkeleton(
				rowCount,
				<ListRow leading={<Poster location={null} title={undefined} width={ROW_POSTER_WIDTH} />}>
					<SkeletonLine variant="rowTitle" width="45%" />
					<SkeletonLine variant="caption" width="70%" />
				</ListRow>,
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	sizeColumn: { alignItems: "flex-end", gap: 1, maxWidth: "35%" },
	sizeLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: 10 },
});
