import { screen, waitFor, within } from "@testing-library/react-native";

type Row = ReturnType<typeof screen.getByTestId>;

/** The only element with `testId` that shows `text`. */
export function getRow(testId: string, text: RegExp): Row {
	const rows = screen
		.getAllByTestId(testId)
		.filter((row) => within(row).queryAllByText(text).length > 0);
	const [row] = rows;
	if (!row || rows.length > 1) {
		throw new Error(`Expected one ${testId} with text=${text}, found ${rows.length}`);
	}
	return row;
}

export function findRow(testId: string, text: RegExp): Promise<Row> {
	return waitFor(() => getRow(testId, text));
}
