import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { MIN_TARGET_SIZE } from "~/theme/tokens";
import { Pressable } from "./pressable";
import { Text } from "./text";

const TRACK_PADDING = 4;
const NARROW_WIDTH = 480;
const SCROLLER_CONTENT_STYLE = { flexGrow: 1 };

type SegmentedControlProps<Value extends string> = {
	segments: readonly { value: Value; label: string }[];
	selectedValue: Value;
	onChange(value: Value): void;
	/** Limits the width, for a control above a list that fills a wide screen. */
	isNarrow?: boolean;
	/** Sizes each segment by its label, and scrolls when the labels exceed the width. */
	fitsContent?: boolean;
};

export function SegmentedControl<Value extends string>({
	segments,
	selectedValue,
	onChange,
	isNarrow = false,
	fitsContent = false,
}: SegmentedControlProps<Value>) {
	const track = (
		<View
			role="tablist"
			style={[styles.track, isNarrow && styles.narrowTrack, fitsContent && styles.fittedTrack]}
		>
			{segments.map(({ value, label }) => (
				<Pressable
					key={value}
					role="tab"
					aria-selected={value === selectedValue}
					onPress={() => onChange(value)}
					style={fitsContent ? styles.fittedTarget : styles.target}
				>
					<View style={styles.segment(value === selectedValue)}>
						<Text
							variant="label"
							color={value === selectedValue ? "inverted" : "secondary"}
							numberOfLines={1}
						>
							{label}
						</Text>
					</View>
				</Pressable>
			))}
		</View>
	);
	if (!fitsContent) return track;
	return (
		<ScrollView
			horizontal
			showsHorizontalScrollIndicator={false}
			keyboardShouldPersistTaps="handled"
			style={styles.scroller}
			contentContainerStyle={SCROLLER_CONTENT_STYLE}
		>
			{track}
		</ScrollView>
	);
}

const styles = StyleSheet.create((theme) => ({
	track: { flexDirection: "row", borderRadius: 12, backgroundColor: theme.colors.surface },
	narrowTrack: { maxWidth: NARROW_WIDTH },
	scroller: { flexGrow: 0, flexShrink: 0 },
	fittedTrack: { flexGrow: 1 },
	fittedTarget: { flexGrow: 1, padding: TRACK_PADDING },
	target: { flex: 1, padding: TRACK_PADDING },
	segment: (isSelected: boolean) => ({
		minHeight: MIN_TARGET_SIZE - 2 * TRACK_PADDING,
		alignItems: "center",
		justifyContent: "center",
		paddingHorizontal: 2,
		borderRadius: theme.radius.control,
		backgroundColor: isSelected ? theme.colors.primary : "transparent",
	}),
}));
