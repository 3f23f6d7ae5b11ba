import * as Haptics from "expo-haptics";

/** For a swipe that opens, a long press or a changed selection. */
export function playSelectionHaptic(): void {
	Haptics.selectionAsync();
}

export function playConfirmHaptic(): void {
	Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium);
}
