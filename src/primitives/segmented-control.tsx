import { useCallback, useEffect, useRef } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { MIN_TARGET_SIZE } from "~/theme/tokens";
import { Pressable } from "./pressable";
import { MAX_HEADER_FONT_SCALE, Text } from "./text";

const TRACK_PADDING = 4;
/** More than the content width of a tablet in portrait, where the control would otherwise end just short of the list's edge. */
const NARROW_WIDTH = 580;
const SCROLLER_CONTENT_STYLE = { flexGrow: 1 };

type SegmentedControlProps<Value extends string> = {
	segments: readonly { value: Value; label: string }[];
	selectedValue: Value;
	onChange(value: Value): void;
	/** Limits the width, for a control above a list that fills a wide screen. */
	isNarrow?: boolean;
};

/** Each segment is at least as wide as its label, and the control scrolls when the labels exceed its width. */
export function SegmentedControl<Value extends string>({
	segments,
	selectedValue,
	onChange,
	isNarrow = false,
}: SegmentedControlProps<Value>) {
	const scrollerRef = useRef<ScrollView>(null);
	const isInSecondHalf =
		segments.findIndex(({ value }) => value === selectedValue) >= segments.length / 2;
	const revealSelection = useCallback(() => {
		if (isInSecondHalf) scrollerRef.current?.scrollToEnd({ animated: false });
		else scrollerRef.current?.scrollTo({ x: 0, animated: false });
	}, [isInSecondHalf]);
	useEffect(revealSelection, [revealSelection]);
	return (
		<ScrollView
			ref={scrollerRef}
			onContentSizeChange={revealSelection}
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={[styles.scroller, isNarrow && styles.narrowScroller]}
			contentContainerStyle={SCROLLER_CONTENT_STYLE}
		>
			<View role="tablist" style={styles.track}>
				{segments.map(({ value, label }) => (
					<Pressable
						key={value}
						role="tab"
						aria-selected={value === selectedValue}
						onPress={() => onChange(value)}
						style={styles.target}
					>
						<View style={styles.segment(value === selectedValue)}>
							<Text
								variant="label"
								color={value === selectedValue ? "inverted" : "secondary"}
								numberOfLines={1}
								maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
							>
								{label}
							</Text>
						</View>
					</Pressable>
				))}
			</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create((theme) => ({
	scroller: { flexGrow: 0, flexShrink: 0, borderRadius: 12, backgroundColor: theme.colors.surface },
	narrowScroller: { maxWidth: NARROW_WIDTH },
	track: { flexDirection: "row", flexGrow: 1 },
	target: { flexGrow: 1, padding: TRACK_PADDING },
	segment: (isSelected: boolean) => ({
		minHeight: MIN_TARGET_SIZE - 2 * TRACK_PADDING,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: 4,
		borderRadius: theme.radius.control,
		backgroundColor: isSelected ? theme.colors.primary : "transparent",
	}),
}));
