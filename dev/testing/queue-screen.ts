import { screen, waitFor, within } from "@testing-library/react-native";
import { pressControl, pressElement } from "./user-actions";

type Row = ReturnType<typeof screen.getByTestId>;

function findRow(testId: string, text: RegExp): Promise<Row> {
	return waitFor(() => {
		const rows = screen
			.getAllByTestId(testId)
			.filter((row) => within(row).queryAllByText(text).length > 0);
		expect(rows.length).toBe(1);
		return rows[0] as Row;
	});
}

/** Waits until exactly one row of Active, Problems or Done shows `text`. */
export function findQueueRow(text: RegExp): Promise<Row> {
	return findRow("queue-row", text);
}

export function findSeedingRow(text: RegExp): Promise<Row> {
	return findRow("seeding-row", text);
}

export function openView(name: "Active" | "Seeding" | "Problems" | "Done"): Promise<void> {
	return pressControl("tab", new RegExp(`^${name} [\\d,]+$`));
}

export async function openRowMenu(text: RegExp): Promise<void> {
	await pressElement(
		within(await findQueueRow(text)).getByRole("button", { name: /^Actions for/ }),
	);
}
