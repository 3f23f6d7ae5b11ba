import type { QueryKey } from "@tanstack/react-query";
import { atom } from "jotai";
import { array, object } from "yup";
import { createStoredAtom } from "./stored-atom";

/**
 * Marks a cached query whose data an unconfirmed write can have changed. The query's next
 * successful read removes the mark.
 */
export type StaleMark = {
	queryKey: QueryKey;
	itemKeys: string[];
	isPersisted: boolean;
	/** True until the write has ended. A read that completes meanwhile does not remove the mark. */
	isSending: boolean;
};

/** The keys of the persisted queries that have a mark, and the items that the marks name. */
export const storedStaleMarksAtom = createStoredAtom<Pick<StaleMark, "queryKey" | "itemKeys">[]>({
	key: "staleMarks",
	schema: array(object({ queryKey: array().required(), itemKeys: array().required() })),
	defaultValue: [],
	inventoryId: "cache",
	isCopied: false,
	isRecoverable: true,
});

const marksAtom = atom<StaleMark[]>([]);

export const staleMarksAtom = atom(
	(get) => get(marksAtom),
	(get, set, update: (marks: StaleMark[]) => StaleMark[]) => {
		const marks = update(get(marksAtom));
		set(marksAtom, marks);
		set(
			storedStaleMarksAtom,
			marks
				.filter(({ isPersisted }) => isPersisted)
				.map(({ queryKey, itemKeys }) => ({ queryKey, itemKeys })),
		);
	},
);
