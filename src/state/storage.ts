import { array, number, object, string } from "yup";
import type { Disk } from "~/models/instances/health";
import { addSamples, type DiskSample } from "~/models/storage/forecast";
import { UNPLAYED_PERIOD_MONTHS, type UnplayedPeriod } from "~/models/storage/storage-lists";
import type { Store } from "./dependencies";
import { findInstance } from "./instances";
import { createStoredAtom } from "./stored-atom";

/** One sample a day for each mount of each instance, oldest first. */
export const diskSamplesAtom = createStoredAtom<DiskSample[]>({
	key: "diskSamples",
	schema: array(
		object({
			instanceId: string().required(),
			label: string().defined(),
			day: number().required(),
			freeBytes: number().required(),
			totalBytes: number().nullable().defined(),
		}),
	),
	defaultValue: [],
	inventoryId: "disk_samples",
	isCopied: false,
	isRecoverable: true,
});

export const unplayedPeriodAtom = createStoredAtom<UnplayedPeriod>({
	key: "unplayedPeriod",
	schema: number().oneOf(UNPLAYED_PERIOD_MONTHS),
	defaultValue: 12,
	inventoryId: "preferences",
	isCopied: false,
	isRecoverable: true,
});

export function recordDiskSamples(store: Store, instanceId: string, disks: Disk[]): void {
	// A response can arrive after its instance has been deleted.
	if (!findInstance(store, instanceId)) return;
	const samples = store.get(diskSamplesAtom);
	const updatedSamples = addSamples(samples, instanceId, disks, Date.now());
	if (updatedSamples !== samples) store.set(diskSamplesAtom, updatedSamples);
}

export function removeDiskSamples(store: Store, instanceId: string): void {
	store.set(diskSamplesAtom, (samples) =>
		samples.filter((sample) => sample.instanceId !== instanceId),
	);
}
