import { act, fireEvent, screen } from "@testing-library/react-native";
import { pressButton, pressElement } from "./user-actions";

type Tile = ReturnType<typeof screen.getByLabelText>;

/** A library tile, also in selection mode. `title` is a regular expression's source. */
export function findTile(title: string): Promise<Tile> {
	return screen.findByLabelText(new RegExp(`^${title},`));
}

export async function pressTile(title: string): Promise<void> {
	await pressElement(await findTile(title));
}

export async function openTileMenu(title: string): Promise<void> {
	const tile = await findTile(title);
	await act(async () => fireEvent(tile, "longPress"));
}

/** Starts selection mode and selects the tiles of `titles`. */
export async function selectTiles(...titles: string[]): Promise<void> {
	await screen.findAllByTestId("library-tile");
	await pressButton("Select titles");
	for (const title of titles) await pressTile(title);
}
