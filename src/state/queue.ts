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

/** Recent samples, oldest first, by the ids of the instances whose total they are. */
export const speedSamplesAtom = atom<Record<string, SpeedSample[]>>({});

/** The link in the Add download sheet. It outlives the sheet, and is never stored: it can hold a passkey. */
export const linkDraftAtom = atom("");
