import type { QueryKey } from "@tanstack/react-query";
import { atom } from "jotai";

/** The effect of a write on the data of every query whose key starts with `queryKey`. */
export type DataUpdate = {
	queryKey: QueryKey;
	/** It must be idempotent: it is also applied to data that already has the change. */
	apply(data: unknown): unknown;
	/** How long after a confirmed write the service can still report the earlier state. */
	lagMs?: number;
};

/** The updates of the writes that are in progress, oldest first. They are shown and never stored. */
export const overlaysAtom = atom<DataUpdate[]>([]);
