import { useState } from "react";
import { useTranslation } from "react-i18next";
import { type GestureResponderEvent, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useBottomInset } from "~/components/screen/bottom-inset";
import { INDEX_LETTERS } from "~/models/library/library-sort";
import { playSelectionHaptic } from "~/primitives/haptics";
import { TEXT_VARIANTS, Text } from "~/primitives/text";
import { MIN_TARGET_SIZE } from "~/theme/tokens";

/** The visible width. `hitSlop` extends the target to `MIN_TARGET_SIZE`. */
export const LETTER_INDEX_WIDTH = 28;

const MIN_LETTER_HEIGHT = 13;
const MAX_LETTER_HEIGHT = 22;
const LABEL_HEIGHT = TEXT_VARIANTS.badge.lineHeight;
const BUBBLE_SIZE = 52;

type LetterIndexProps = { isDescending: boolean; onSelect(letter: string): void };

/** A tap or a drag selects the letter under the finger. Screen readers adjust it like a slider. */
export function LetterIndex({ isDescending, onSelect }: LetterIndexProps) {
	const { t } = useTranslation();
	const bottomInset = useBottomInset();
	const letters = isDescending ? [...INDEX_LETTERS].reverse() : INDEX_LETTERS;
	const [height, setHeight] = useState(letters.length * MIN_LETTER_HEIGHT);
	const [selectedIndex, setSelectedIndex] = useState(0);
	const [isDragging, setIsDragging] = useState(false);
	const letterHeight = height / letters.length;
	// A short screen labels only every second or third letter. All of them stay selectable.
	const labelInterval = Math.ceil(MIN_LETTER_HEIGHT / Math.max(letterHeight, 1));

	function selectIndex(index: number): void {
		const letter = letters[index];
		if (letter === undefined) return;
		setSelectedIndex(index);
		playSelectionHaptic();
		onSelect(letter);
	}

	function getTouchedIndex({ nativeEvent }: GestureResponderEvent): number {
		const index = Math.floor(nativeEvent.locationY / letterHeight);
		return Math.min(letters.length - 1, Math.max(0, index));
	}

	return (
		<View style={styles.track(bottomInset)}>
			<View
				testID="letter-index"
				accessible
				role="slider"
				aria-label={t("library.letterIndex")}
				aria-valuemin={0}
				aria-valuemax={letters.length - 1}
				aria-valuenow={selectedIndex}
				aria-valuetext={letters[selectedIndex]}
				accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
				onAccessibilityAction={({ nativeEvent }) =>
					selectIndex(selectedIndex + (nativeEvent.actionName === "increment" ? 1 : -1))
				}
				hitSlop={{ left: MIN_TARGET_SIZE - LETTER_INDEX_WIDTH }}
				onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
				onStartShouldSetResponder={() => true}
				onResponderTerminationRequest={() => false}
				onResponderGrant={(event) => {
					setIsDragging(true);
					selectIndex(getTouchedIndex(event));
				}}
				onResponderMove={(event) => {
					if (getTouchedIndex(event) !== selectedIndex) selectIndex(getTouchedIndex(event));
				}}
				onResponderRelease={() => setIsDragging(false)}
				onResponderTerminate={() => setIsDragging(false)}
				style={styles.letters}
			>
				<View style={styles.labels}>
					{letters.map((letter, index) => (
						<Text
							key={letter}
							variant="badge"
							color={isDragging && index === selectedIndex ? "primary" : "secondary"}
							maxFontSizeMultiplier={1}
							selectable={false}
							style={styles.label}
						>
							{index % labelInterval === 0 ? letter : ""}
						</Text>
					))}
				</View>
				{isDragging && (
					<View style={[styles.bubble, { top: (selectedIndex + 0.5) * letterHeight }]}>
						<Text variant="metric" color="inverted" maxFontSizeMultiplier={1} selectable={false}>
							{letters[selectedIndex]}
						</Text>
					</View>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	track: (bottomInset: number) => ({
		position: "absolute",
		top: 8,
		right: 0,
		bottom: bottomInset + 8,
		width: MIN_TARGET_SIZE,
		alignItems: "flex-end",
		justifyContent: "center",
		pointerEvents: "box-none",
	}),
	letters: {
		flex: 1,
		width: LETTER_INDEX_WIDTH,
		maxHeight: INDEX_LETTERS.length * MAX_LETTER_HEIGHT,
	},
	// Without pointer events on the labels, `locationY` is relative to the whole index.
	labels: { flex: 1, alignItems: "center", justifyContent: "space-around", pointerEvents: "none" },
	// The margins cancel the height, so each label is centred in its equal share of any index height.
	label: { height: LABEL_HEIGHT, marginVertical: -LABEL_HEIGHT / 2 },
	bubble: {
		position: "absolute",
		right: MIN_TARGET_SIZE + 8,
		width: BUBBLE_SIZE,
		height: BUBBLE_SIZE,
		marginTop: -BUBBLE_SIZE / 2,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: theme.radius.full,
		backgroundColor: theme.colors.primary,
		pointerEvents: "none",
	},
}));
