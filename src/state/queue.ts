import { atom } from "jotai";
import { boolean, number, object, string } from "yup";
import {
	QUEUE_SORTS,
	type QueueSort,
	SEEDING_SORTS,
	type SeedingSort,
} from "~/models/queue/queue-sort";
import type { TrackerRules } from "~/models/queue/seeding-goal";
import { createStoredAtom } from "./stored-atom";
import { createRecordSchema } from "./stored-value";

export const queueSortAtom = createStoredAtom<QueueSort>({
	key: "queueSort",
	schema: string().oneOf(QUEUE_SORTS),
	defaultValue: "status",
	inventoryId: "preferences",
	isCopied: true,
	isRecoverable: true,
});

export const seedingSortAtom = createStoredAtom<SeedingSort>({
	key: "seedingSort",
	schema: string().oneOf(SEEDING_SORTS),
	defaultValue: "goal",
	inventoryId: "preferences",
	isCopied: true,
	isRecoverable: true,
});

export const trackerRulesAtom = createStoredAtom<TrackerRules>({
	key: "trackerRules",
	schema: createRecordSchema(
		object({
			ratio: number().nullable().defined(),
			seedTimeSeconds: number().nullable().defined(),
			requiresBoth: boolean().required(),
		}),
	),
	defaultValue: {},
	inventoryId: "preferences",
	isCopied: true,
});

export type SpeedSample = { time: number; speedBps: number };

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
