import { string } from "yup";
import { BYTE_UNIT_SYSTEMS, type ByteUnitSystem } from "~/models/byte-units";
import { createStoredAtom } from "./stored-atom";

export const THEME_PREFERENCES = ["system", "light", "dark"] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const themePreferenceAtom = createStoredAtom<ThemePreference>({
	key: "themePreference",
	schema: string().oneOf(THEME_PREFERENCES),
	defaultValue: "system",
	inventoryId: "preferences",
	isCopied: true,
});

export const byteUnitSystemAtom = createStoredAtom<ByteUnitSystem>({
	key: "byteUnitSystem",
	schema: string().oneOf(BYTE_UNIT_SYSTEMS),
	defaultValue: "decimal",
	inventoryId: "preferences",
	isCopied: true,
});
