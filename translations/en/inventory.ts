import dataInventory from "../../src/privacy/data-inventory.json";

/** The English texts stay in the data inventory, from which the server renders the privacy policy too. */
export const inventory = Object.fromEntries(
	dataInventory.map(({ id, label, purpose, retention }) => [id, { label, purpose, retention }]),
);
