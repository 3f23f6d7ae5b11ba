import { string } from "yup";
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
