import { array, string } from "yup";
import { createStoredAtom } from "./stored-atom";

/** The `getProblemSignature` of each problem that the user has dismissed and that still holds. */
export const dismissedProblemsAtom = createStoredAtom<string[]>({
	key: "dismissedProblems",
	schema: array(string().required()),
	defaultValue: [],
	inventoryId: "dismissed_problems",
	isCopied: false,
	isRecoverable: true,
});
