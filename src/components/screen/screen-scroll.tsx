import type { ReactNode } from "react";
import { type ScrollViewProps, View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { StyleSheet } from "react-native-unistyles";
import { READABLE_WIDTH, SCREEN_MARGIN } from "~/theme/tokens";
import { useBottomInset } from "./bottom-inset";
import { useRefreshControl } from "./use-refresh";

/** Keeps the focused field, its error text and a footer clear of the keyboard. */
const KEYBOARD_CLEARANCE = 120;

type ScreenScrollProps = Pick<ScrollViewProps, "onScroll"> & {
	/** Limits and centres the content on wide screens, for forms and settings. */
	isNarrow?: boolean;
	gap?: number;
	children: ReactNode;
};

/** The scrolling body of a `Screen`, for content of bounded length. */
export function ScreenScroll({
	isNarrow = false,
	gap = 16,
	onScroll,
	children,
}: ScreenScrollProps) {
	const bottomInset = useBottomInset();
	return (
		<KeyboardAwareScrollView
			bottomOffset={KEYBOARD_CLEARANCE}
			keyboardShouldPersistTaps="handled"
			// With `tabIndex`, a keyboard can scroll a screen whose controls are all disabled.
			tabIndex={0}
			onScroll={onScroll}
			scrollEventThrottle={16}
			refreshControl={useRefreshControl()}
			contentContainerStyle={{
				flexGrow: 1,
				paddingHorizontal: SCREEN_MARGIN,
				paddingTop: 4,
				paddingBottom: bottomInset + 24,
			}}
		>
			<View style={styles.content(isNarrow, gap)}>{children}</View>
		</KeyboardAwareScrollView>
	);
}

const styles = StyleSheet.create({
	content: (isNarrow: boolean, gap: number) => ({
		flexGrow: 1,
		gap,
		width: "100%",
		alignSelf: "center",
		maxWidth: isNarrow ? READABLE_WIDTH : undefined,
	}),
});
