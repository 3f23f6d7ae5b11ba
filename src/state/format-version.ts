import { number } from "yup";
import { createStoredAtom } from "./stored-atom";

/** The version of the settings and secrets formats. Each stored value migrates itself when it is read. */
export const STORAGE_FORMAT_VERSION = 2;

/** Null until the first launch has completed. */
export const formatVersionAtom = createStoredAtom<number | null>({
	key: "formatVersion",
	schema: number().nullable(),
	defaultValue: null,
	inventoryId: "preferences",
	isCopied: false,
	isKeptOnErase: true,
	isRecoverable: true,
});
