import type { AddChoices } from "~/models/lookup";
import { createStoredAtom } from "./stored-atom";

/** The choices of the last title added to each instance. */
export const lastAddChoicesAtom = createStoredAtom<Record<string, AddChoices>>(
	"lastAddChoices",
	{},
	{ isRecoverable: true },
);
