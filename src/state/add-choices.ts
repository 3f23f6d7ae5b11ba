import type { AddChoices } from "~/models/library/lookup";
import type { Store } from "./dependencies";
import { createStoredAtom } from "./stored-atom";

/** The choices of the last title added to each instance. */
export const lastAddChoicesAtom = createStoredAtom<Record<string, AddChoices>>(
	"lastAddChoices",
	{},
	{ isRecoverable: true },
);

export function removeAddChoices(store: Store, instanceId: string): void {
	const { [instanceId]: removed, ...remaining } = store.get(lastAddChoicesAtom);
	if (removed) store.set(lastAddChoicesAtom, remaining);
}
