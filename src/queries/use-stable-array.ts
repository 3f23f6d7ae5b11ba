import { useState } from "react";

/**
 * Returns the same array for as long as the elements of `array` keep their identity and order.
 * An element that is created anew at each render would cause endless renders.
 */
export function useStableArray<Element>(array: Element[]): Element[] {
	const [stableArray, setStableArray] = useState(array);
	const isUnchanged =
		array.length === stableArray.length &&
		array.every((element, index) => Object.is(element, stableArray[index]));
	if (isUnchanged) return stableArray;
	setStableArray(array);
	return array;
}
