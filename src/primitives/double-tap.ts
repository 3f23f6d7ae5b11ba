import type { GestureResponderEvent } from "react-native";

const DOUBLE_TAP_INTERVAL_MS = 500;
const DOUBLE_TAP_DISTANCE = 24;

type Tap = { pageX: number; pageY: number; timestamp: number };

/**
 * `startedTap` and `previousTap` are module state, because the two taps of a double tap can reach
 * different controls.
 */
let startedTap: Tap | null = null;
let previousTap: Tap | null = null;

export function startTap({
	nativeEvent: { pageX, pageY, timestamp },
}: GestureResponderEvent): void {
	startedTap = { pageX, pageY, timestamp };
}

/** A press by keyboard or screen reader has no position, and is never a second tap. */
export function finishTap(): { isSecondTap: boolean } {
	const first = previousTap;
	const second = startedTap;
	const isSecondTap =
		first !== null &&
		second !== null &&
		second.timestamp - first.timestamp < DOUBLE_TAP_INTERVAL_MS &&
		Math.hypot(second.pageX - first.pageX, second.pageY - first.pageY) < DOUBLE_TAP_DISTANCE;
	startedTap = null;
	if (!isSecondTap) previousTap = second;
	return { isSecondTap };
}
