import { array, boolean, object, string } from "yup";
import { createStoredAtom } from "./stored-atom";

/** The text of a stored value that could not be read completely. */
type DamagedValue = {
	key: string;
	text: string;
	/** Whether the user has dismissed the explanation. */
	isAcknowledged: boolean;
};

export const damagedValuesAtom = createStoredAtom<DamagedValue[]>({
	key: "damagedValues",
	schema: array(
		object({
			key: string().required(),
			text: string().defined(),
			isAcknowledged: boolean().required(),
		}),
	),
	defaultValue: [],
	inventoryId: "damaged_settings",
	isCopied: false,
});
