import type { QueryKey } from "@tanstack/react-query";
import { atom } from "jotai";
import { array, object } from "yup";
import { createStoredAtom } from "./stored-atom";

/** A cached query that a write can have changed without confirmation. Its next successful read decides. */
export type StaleMark = {
	queryKey: QueryKey;
	itemKeys: string[];
	isPersisted: boolean;
	/** True until the write has ended. A read during that time decides nothing. */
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
