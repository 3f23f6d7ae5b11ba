import { type RefObject, useLayoutEffect, useRef, useState } from "react";
import type {
	SwipeableMethods,
	SwipeableProps,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import { playSelectionHaptic } from "~/primitives/haptics";

/** At most one row is open. */
const openRow: { current: SwipeableMethods | null } = { current: null };

function replaceOpenRow(row: SwipeableMethods | null): void {
	if (openRow.current !== row) openRow.current?.close();
	openRow.current = row;
}

type RowSwipe = {
	/** True from the start of a swipe until the row has closed. */
	isRevealed: boolean;
	close(): void;
	/** The swipeable's React key. Mounting it again also ends a drag that is in progress. */
	swipeableKey: number;
	swipeableProps: SwipeableProps & { ref: RefObject<SwipeableMethods | null> };
};

/** A change of `resetKey` closes the row without animation, as when the list reuses it for another download. */
export function useRowSwipe(resetKey: string): RowSwipe {
	const ref = useRef<SwipeableMethods>(null);
	const [revealedKey, setRevealedKey] = useState<string | null>(null);
	const [swipeableKey, setSwipeableKey] = useState(0);
	const isRevealed = revealedKey === resetKey;
	if (revealedKey !== null && !isRevealed) {
		setRevealedKey(null);
		setSwipeableKey(swipeableKey + 1);
	}
	useLayoutEffect(() => {
		if (!isRevealed) return;
		const swipeable = ref.current;
		replaceOpenRow(swipeable);
		return () => {
			if (openRow.current === swipeable) openRow.current = null;
		};
	}, [isRevealed]);
	return {
		isRevealed,
		close: () => ref.current?.close(),
		swipeableKey,
		swipeableProps: {
			ref,
			overshootRight: false,
			rightThreshold: 40,
			// A drag to the right stays free for the system's back gesture.
			dragOffsetFromLeftEdge: isRevealed ? 10 : Number.MAX_SAFE_INTEGER,
			onSwipeableOpenStartDrag: () => setRevealedKey(resetKey),
			onSwipeableWillOpen: playSelectionHaptic,
			onSwipeableClose: () => setRevealedKey(null),
		},
	};
}
