import { array, boolean, number, object, string } from "yup";
import { getAgeMs } from "~/models/clock";
import type { DownloadList } from "~/models/queue/download";
import {
	hasChange,
	NO_CHANGE,
	type PauseAllRecord,
	selectResumable,
} from "~/models/queue/pause-all";
import type { Store } from "./dependencies";
import { createStoredAtom } from "./stored-atom";
import { createRecordSchema } from "./stored-value";

const idsSchema = array(string().required()).required();

/** What Pause all has changed, by client instance. */
export const pauseAllRecordsAtom = createStoredAtom<Record<string, PauseAllRecord>>({
	key: "pauseAllRecords",
	schema: createRecordSchema(
		object({
			pausesClient: boolean().required(),
			ids: idsSchema,
			forcedIds: idsSchema,
			settledAt: number().required(),
		}),
	),
	defaultValue: {},
	inventoryId: "cache",
	isCopied: false,
	isRecoverable: true,
});

export function getPauseAllRecord(store: Store, instanceId: string): PauseAllRecord {
	return store.get(pauseAllRecordsAtom)[instanceId] ?? { ...NO_CHANGE, settledAt: 0 };
}

export function removePauseAllRecord(store: Store, instanceId: string): void {
	const { [instanceId]: removed, ...remaining } = store.get(pauseAllRecordsAtom);
	if (removed) store.set(pauseAllRecordsAtom, remaining);
}

/** A record without a change is removed. */
export function setPauseAllRecord(store: Store, instanceId: string, record: PauseAllRecord): void {
	if (!hasChange(record)) removePauseAllRecord(store, instanceId);
	else store.set(pauseAllRecordsAtom, (records) => ({ ...records, [instanceId]: record }));
}

/** Removes from the record what is no longer paused in `list`. `readAt` is the time at which its read started. */
export function prunePauseAllRecord(
	store: Store,
	instanceId: string,
	list: DownloadList,
	readAt: number,
): void {
	const record = getPauseAllRecord(store, instanceId);
	// A `settledAt` far in the future dates from before the clock was set back.
	if (readAt < record.settledAt && Number.isFinite(getAgeMs(record.settledAt))) return;
	const resumable = selectResumable(record, list);
	if (resumable.pausesClient !== record.pausesClient || resumable.ids.length < record.ids.length)
		setPauseAllRecord(store, instanceId, { ...record, ...resumable });
}
