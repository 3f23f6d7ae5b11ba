import type { ByteUnitSystem } from "~/models/byte-units";

let selectedSystem: ByteUnitSystem = "decimal";

/** Like the language, it applies to all later formatting. Mounted screens must be rendered anew. */
export function setByteUnitSystem(system: ByteUnitSystem): void {
	selectedSystem = system;
}

export function getByteUnitSystem(): ByteUnitSystem {
	return selectedSystem;
}
