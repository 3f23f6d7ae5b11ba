import { number, object, string } from "yup";
import type { AddChoices } from "~/models/library/lookup";
import type { Store } from "./dependencies";
import { createStoredAtom } from "./stored-atom";
import { createRecordSchema } from "./stored-value";

/** The choices of the last title added to each instance. */
export const lastAddChoicesAtom = createStoredAtom<Record<string, AddChoices>>({
	key: "lastAddChoices",
	schema: createRecordSchema(
		object({
			qualityProfileId: number().required(),
			rootFolderPath: string().defined(),
			fields: object().required(),
		}),
	),
	defaultValue: {},
	inventoryId: "preferences",
	isCopied: false,
	isRecoverable: true,
});

export function removeAddChoices(store: Store, instanceId: string): void {
	const { [instanceId]: removed, ...remaining } = store.get(lastAddChoicesAtom);
	if (removed) store.set(lastAddChoicesAtom, remaining);
}
