import { Image } from "expo-image";
import { type ReactNode, useState } from "react";
import { type DimensionValue, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import type { ImageLocation } from "~/models/library/title";
import { ARTWORK_TRANSITION_MS } from "~/primitives/artwork-transition";
import { Icon, type IconGlyph } from "~/primitives/icon";
import { Text } from "~/primitives/text";
import { useImageSource } from "~/queries/images";

const PLACEHOLDER_COLORS = [
	"#4a3a78",
	"#23606b",
	"#7a3b34",
	"#2c5c44",
	"#6b4f1f",
	"#34497a",
	"#6e3157",
];

const DEFAULT_ASPECT_RATIO = 2 / 3;

/** A narrower placeholder shows only the title's first character. */
const MIN_WIDTH_FOR_TITLE = 72;

export type Artwork = {
	/** Required when `location` is a path on an instance. */
	instanceId?: string;
	location: ImageLocation | null | undefined;
};

type PosterProps = Artwork & {
	/** Shown when there is no image. While it is undefined the poster is a skeleton. */
	title: string | undefined;
	/** Shown instead of the title when there is no image. */
	placeholderIcon?: IconGlyph;
	width?: DimensionValue;
	aspectRatio?: number;
	/** Badges, positioned absolutely by the caller. */
	children?: ReactNode;
};

function getPlaceholderColor(title: string): string | undefined {
	const checksum = [...title].reduce((sum, character) => sum + character.charCodeAt(0), 0);
	return PLACEHOLDER_COLORS[checksum % PLACEHOLDER_COLORS.length];
}

function Placeholder({
	title,
	icon,
	isNarrow,
}: {
	title: string;
	icon?: IconGlyph;
	isNarrow: boolean;
}) {
	if (icon)
		return (
			<View style={styles.placeholder(undefined)}>
				<Icon glyph={icon} color="secondary" />
			</View>
		);
	return (
		<View aria-hidden style={styles.placeholder(getPlaceholderColor(title))}>
			<Text
				variant={isNarrow ? "section" : "label"}
				color="onArtwork"
				align="center"
				numberOfLines={4}
				maxFontSizeMultiplier={1.2}
			>
				{isNarrow ? [...title][0] : title}
			</Text>
		</View>
	);
}

/** Decorative: the row or tile around it carries the title for screen readers. */
export function Poster({
	instanceId,
	location,
	title,
	placeholderIcon,
	width = "100%",
	aspectRatio = DEFAULT_ASPECT_RATIO,
	children,
}: PosterProps) {
	const source = useImageSource(instanceId, location);
	const [failedUri, setFailedUri] = useState<string>();
	const hasNoImage = source === null || (source !== undefined && source.uri === failedUri);
	const isNarrow = typeof width === "number" && width < MIN_WIDTH_FOR_TITLE;
	return (
		<View style={styles.frame(width, aspectRatio)}>
			{hasNoImage && title !== undefined && (
				<Placeholder title={title} icon={placeholderIcon} isNarrow={isNarrow} />
			)}
			{source && !hasNoImage && (
				<Image
					source={source}
					recyclingKey={source.uri}
					accessibilityLabel=""
					accessible={false}
					transition={ARTWORK_TRANSITION_MS}
					style={{ width: "100%", height: "100%" }}
					onError={() => setFailedUri(source.uri)}
				/>
			)}
			{children}
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	frame: (width: DimensionValue, aspectRatio: number) => ({
		width,
		aspectRatio,
		overflow: "hidden",
		borderRadius: theme.radius.control,
		backgroundColor: theme.colors.fill,
	}),
	placeholder: (backgroundColor: string | undefined) => ({
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		padding: 8,
		backgroundColor,
	}),
}));
