import { act, fireEvent, isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { ListCell } from "~/components/screen/list-cell";

type Element = ReturnType<typeof screen.getByTestId>;

/** The list's height in jest-setup.js. */
const VIEWPORT_HEIGHT = 2000;

/** The vertical offset of the cell that contains `element`. Recycled cells are not in that order in the tree. */
export function getListOffset(element: Element): number {
	let cell: Element | null = element;
	while (cell && cell.type !== ListCell) cell = cell.parent;
	if (!cell) throw new Error("The element is not inside a ListCell");
	return StyleSheet.flatten(cell.props.style).top;
}

/** The host view around the cells of the visible list. Its height is that of all loaded rows. */
function getCellContainer(): Element {
	const cells = screen.UNSAFE_getAllByType(ListCell);
	let container = cells.find((cell) => !isHiddenFromAccessibility(cell))?.parent;
	while (container && typeof container.type !== "string") container = container.parent;
	if (!container) throw new Error("No visible list has a ListCell");
	return container;
}

/** Scrolls the visible list to the end of the rows that it has loaded. */
export async function scrollListToEnd(): Promise<void> {
	const container = getCellContainer();
	const { height } = StyleSheet.flatten(container.props.style);
	const nativeEvent = {
		contentOffset: { x: 0, y: Math.max(0, height - VIEWPORT_HEIGHT) },
		contentSize: { height },
		layoutMeasurement: { height: VIEWPORT_HEIGHT },
	};
	await act(async () => fireEvent.scroll(container, { nativeEvent }));
}
