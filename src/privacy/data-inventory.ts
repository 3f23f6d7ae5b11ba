import inventory from "./data-inventory.json";

type DatumBase = { id: string; label: string; purpose: string; retention: string };

/** Data that the operator's server stores, which the app stores call "collected". */
export type ServerDatum = DatumBase & {
	storage: "server";
	linked: boolean;
	/** An `NSPrivacyCollectedDataType` value. */
	appleType: string;
	/** The category and type of Google Play's Data safety form. */
	playType: string;
	/** `table.column`. A server test requires every column of the database here. */
	columns: string[];
};

export type Datum =
	ServerDatum | (DatumBase & { storage: "device" | "third_party"; linked: false });

export type DataGroup = "device" | "linked" | "unlinked" | "third_party";

/** JSON, because the server and app.config.ts read it too. data-inventory.test.ts checks it against `Datum`. */
export const DATA_INVENTORY = inventory as Datum[];

export function getDataGroup({ storage, linked }: Datum): DataGroup {
	if (storage !== "server") return storage;
	return linked ? "linked" : "unlinked";
}

export function listData(group: DataGroup): Datum[] {
	return DATA_INVENTORY.filter((datum) => getDataGroup(datum) === group);
}
