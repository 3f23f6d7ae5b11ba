import { within } from "@testing-library/react-native";
import { findRow, getRow } from "./rows";
import { pressControl, pressElement } from "./user-actions";

type Row = ReturnType<typeof getRow>;

/** The only row of Active, Problems or Done that shows `text`. */
export function getQueueRow(text: RegExp): Row {
	return getRow("queue-row", text);
}

export function getSeedingRow(text: RegExp): Row {
	return getRow("seeding-row", text);
}

/** Waits until exactly one row of Active, Problems or Done shows `text`. */
export function findQueueRow(text: RegExp): Promise<Row> {
	return findRow("queue-row", text);
}

export function findSeedingRow(text: RegExp): Promise<Row> {
	return findRow("seeding-row", text);
}

export async function pressQueueRow(text: RegExp): Promise<void> {
	await pressElement(within(await findQueueRow(text)).getByText(text));
}

export async function pressSeedingRow(text: RegExp): Promise<void> {
	await pressElement(await findSeedingRow(text));
}

export function openView(name: "Active" | "Seeding" | "Problems" | "Done"): Promise<void> {
	return pressControl("tab", new RegExp(`^${name} [\\d,]+$`));
}

export async function openRowMenu(text: RegExp): Promise<void> {
	await pressElement(
		within(await findQueueRow(text)).getByRole("button", { name: /^Actions for/ }),
	);
}
