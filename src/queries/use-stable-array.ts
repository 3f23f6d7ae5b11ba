import { useState } from "react";
import { hasSameElements } from "~/models/same-elements";

/**
 * Returns the same array for as long as the elements of `array` keep their identity and order.
 * An element that is created anew at each render would cause endless renders.
 */
export function useStableArray<Element>(array: Element[]): Element[] {
	const [stableArray, setStableArray] = useState(array);
	if (hasSameElements(array, stableArray)) return stableArray;
	setStableArray(array);
	return array;
}
