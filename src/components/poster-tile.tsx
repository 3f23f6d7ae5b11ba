import type { ReactNode } from "react";
import { type DimensionValue, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Pressable, type PressableProps } from "~/primitives/pressable";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { type Artwork, Poster } from "./poster";

type PosterTileProps = Partial<Artwork> &
	Omit<PressableProps, "children" | "style"> & {
		/** While it is undefined the tile is a skeleton. */
		title?: string;
		/** A string, or nested `Text` for a coloured part. */
		caption?: ReactNode;
		width?: DimensionValue;
		aspectRatio?: number;
		/** Badges on the poster. */
		children?: ReactNode;
	};

/** A poster with its title and one caption line, for grids and horizontal rows. */
export function PosterTile({
	instanceId,
	location,
	title,
	caption,
	width = "100%",
	aspectRatio,
	children,
	...props
}: PosterTileProps) {
	const poster = (
		<Poster instanceId={instanceId} location={location} title={title} aspectRatio={aspectRatio}>
			{children}
		</Poster>
	);
	if (title === undefined) {
		return (
			<View style={styles.tile(width)}>
				{poster}
				<View>
					<SkeletonLine variant="label" width="80%" />
					<SkeletonLine variant="caption" width="40%" />
				</View>
			</View>
		);
	}
	return (
		<Pressable {...props} style={styles.tile(width)}>
			{poster}
			<View>
				<Text variant="label" numberOfLines={1}>
					{title}
				</Text>
				<Text variant="caption" color="secondary" numberOfLines={1}>
					{caption || " "}
				</Text>
			</View>
		</Pressable>
	);
}

const styles = StyleSheet.create({ tile: (width: DimensionValue) => ({ width, gap: 6 }) });
