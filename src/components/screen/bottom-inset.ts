import { createContext, use } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The height of whatever covers the bottom of a screen. Null where only the home indicator does. */
export const BottomInsetContext = createContext<number | null>(null);

export function useBottomInset(): number {
	const safeAreaInset = useSafeAreaInsets().bottom;
	return use(BottomInsetContext) ?? safeAreaInset;
}
