/** Whether both arrays have equal elements in the same order. By default it compares their identity. */
export function hasSameElements<Element>(
	first: readonly Element[],
	second: readonly Element[],
	isEqual: (first: Element, second: Element) => boolean = Object.is,
): boolean {
	if (first === second) return true;
	return (
		first.length === second.length &&
		first.every((element, index) => isEqual(element, second[index] as Element))
	);
}
