import { cloneElement, type ReactElement } from "react";
import { type DimensionValue, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PlainView } from "./plain-view";
import { TEXT_VARIANTS, type TextVariant } from "./text";

type SkeletonProps = { width?: DimensionValue; height: number; radius?: number };

/** A placeholder shape for content that is loading. */
export function Skeleton({ width = "100%", height, radius = 8 }: SkeletonProps) {
	return <View testID="skeleton" style={styles.block(width, height, radius)} />;
}

/** Takes the height of one line of `variant`, so that the layout does not move when the text arrives. */
export function SkeletonLine({
	variant = "body",
	width,
}: {
	variant?: TextVariant;
	width: DimensionValue;
}) {
	const { fontSize, lineHeight } = TEXT_VARIANTS[variant];
	return (
		<PlainView style={{ width, height: lineHeight, justifyContent: "center" }}>
			<Skeleton height={fontSize - 2} radius={4} />
		</PlainView>
	);
}

/** Returns `count` copies of `skeleton`, each with a key. */
export function repeatSkeleton(count: number, skeleton: ReactElement): ReactElement[] {
	return Array.from({ length: count }, (_, key) => cloneElement(skeleton, { key }));
}

/** The `data` of a loading list whose `renderItem` draws a skeleton for null. */
export function createSkeletonItems(count: number): null[] {
	return Array<null>(count).fill(null);
}

const styles = StyleSheet.create((theme) => ({
	block: (width: DimensionValue, height: number, borderRadius: number) => ({
		width,
		height,
		borderRadius,
		backgroundColor: theme.colors.fill,
	}),
}));
