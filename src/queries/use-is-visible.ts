import { useIsFocused } from "expo-router";
import { createContext, use, useEffect, useState } from "react";

/** Whether a list that stands beside its detail is shown. Null for any other screen. */
export const ListVisibilityContext = createContext<boolean | null>(null);

/** Whether the user can see this screen. A list beside its detail is visible without being focused. */
export function useIsVisible(): boolean {
	const isFocused = useIsFocused();
	return use(ListVisibilityContext) ?? isFocused;
}

/** The `Date.now()` value at which the screen last became visible. */
export function useFocusTime(): number {
	const [focusedAt, setFocusedAt] = useState(Date.now);
	const isVisible = useIsVisible();
	useEffect(() => {
		if (isVisible) setFocusedAt(Date.now());
	}, [isVisible]);
	return focusedAt;
}
