import { atom } from "jotai";
import { string } from "yup";
import type { QueueOverride } from "~/models/queue/queue-override";
import { QUEUE_SORTS, type QueueSort } from "~/models/queue/queue-view";
import { createStoredAtom } from "./stored-atom";

export const queueOverridesAtom = atom<QueueOverride[]>([]);

export const queueSortAtom = createStoredAtom<QueueSort>({
	key: "queueSort",
	schema: string().oneOf(QUEUE_SORTS),
	defaultValue: "status",
	inventoryId: "preferences",
	isCopied: true,
	isRecoverable: true,
});

type SpeedSample = { time: number; speedBps: number };

/**
 * Recent samples of the total speed, oldest first. The key is the joined ids of the summed
 * instances.
 */
export const speedSamplesAtom = atom<Record<string, SpeedSample[]>>({});

/**
 * The link in the Add download sheet. It is kept after the sheet closes, but only in memory,
 * because it can hold a passkey.
 */
export const linkDraftAtom = atom("");
