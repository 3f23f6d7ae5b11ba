import BottomSheet, { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useEffect, useRef } from "react";
import { useWindowDimensions, View } from "react-native";
import { type EdgeInsets, useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet, useUnistyles } from "react-native-unistyles";
import { useDismissKey } from "~/primitives/use-dismiss-key";
import { FADE_DURATION_MS, READABLE_WIDTH, SCREEN_MARGIN } from "~/theme/tokens";
import type { FrameProps } from "./frame-props";
import { Scrim } from "./scrim";
import { SHEET_CONTAINER_STYLE } from "./sheet-container-style";
import { IsInBottomSheetContext, useSheet } from "./sheet-state";

const TOP_GAP = 40;

function SheetHandle() {
	return <View style={styles.handle} />;
}

export function BottomSheetFrame({ isClosing, onClosed, children }: FrameProps) {
	const { colors } = useUnistyles().theme;
	const insets = useSafeAreaInsets();
	const { width, height } = useWindowDimensions();
	const { closeSheet } = useSheet();
	const sheetRef = useRef<BottomSheet>(null);
	useDismissKey(closeSheet);
	useEffect(() => {
		if (!isClosing) return;
		sheetRef.current?.close();
		// The library ignores `close` during the opening animation, so removal does not wait for its callback.
		const timer = setTimeout(onClosed, FADE_DURATION_MS);
		return () => clearTimeout(timer);
	}, [isClosing, onClosed]);

	return (
		<View aria-hidden={isClosing} style={styles.overlay(isClosing)}>
			{!isClosing && <Scrim onPress={closeSheet} />}
			<BottomSheet
				ref={sheetRef}
				accessible={false}
				accessibilityRole={null}
				accessibilityLabel={null}
				animationConfigs={{ duration: FADE_DURATION_MS }}
				enablePanDownToClose
				keyboardBlurBehavior="restore"
				topInset={insets.top}
				maxDynamicContentSize={height - insets.top - TOP_GAP}
				backgroundComponent={null}
				handleComponent={SheetHandle}
				containerStyle={SHEET_CONTAINER_STYLE}
				style={{
					marginHorizontal: Math.max(0, (width - READABLE_WIDTH) / 2),
					backgroundColor: colors.elevated,
					borderTopLeftRadius: 24,
					borderTopRightRadius: 24,
				}}
				onClose={onClosed}
			>
				<BottomSheetScrollView keyboardShouldPersistTaps="handled">
					<View style={styles.content(insets)}>
						<IsInBottomSheetContext value>{children}</IsInBottomSheetContext>
					</View>
				</BottomSheetScrollView>
			</BottomSheet>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	overlay: (isClosing: boolean) => ({
		position: "absolute",
		inset: 0,
		overflow: "hidden",
		pointerEvents: isClosing ? "none" : "auto",
	}),
	handle: {
		alignSelf: "center",
		width: 36,
		height: 4,
		marginVertical: 10,
		borderRadius: 2,
		backgroundColor: theme.colors.track,
	},
	content: ({ bottom, left, right }: EdgeInsets) => ({
		paddingLeft: left + SCREEN_MARGIN,
		paddingRight: right + SCREEN_MARGIN,
		paddingTop: 4,
		paddingBottom: bottom + SCREEN_MARGIN,
	}),
}));
