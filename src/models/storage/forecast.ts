import { DAY_MS } from "~/models/duration";
import type { Disk } from "~/models/instances/health";
import type { StorageDisk } from "./disks";

const SAMPLE_WINDOW_DAYS = 31;
const MIN_COVERED_DAY_COUNT = 7;
const MIN_SAMPLE_COUNT = 3;

/** A total that differs by more than this fraction belongs to a disk that has been replaced or extended. */
const RESIZE_TOLERANCE = 0.05;

/** `day` counts UTC days since the epoch. */
export type DiskSample = Disk & { instanceId: string; day: number };

export type Forecast =
	| { type: "collecting" }
	| { type: "stable"; coveredDayCount: number }
	| { type: "filling"; coveredDayCount: number; remainingDays: number };

function toDayNumber(time: number): number {
	return Math.floor(time / DAY_MS);
}

function isInWindow({ day }: DiskSample, today: number): boolean {
	return day <= today && today - day < SAMPLE_WINDOW_DAYS;
}

/** Keeps the first reading of each day. Returns `samples` itself when today has one for each of `disks`. */
export function addSamples(
	samples: DiskSample[],
	instanceId: string,
	disks: Disk[],
	now: number,
): DiskSample[] {
	const day = toDayNumber(now);
	const sampledLabels = samples
		.filter((sample) => sample.instanceId === instanceId && sample.day === day)
		.map(({ label }) => label);
	const newSamples = disks
		.filter(({ label }) => !sampledLabels.includes(label))
		.map((disk) => ({ ...disk, instanceId, day }));
	if (newSamples.length === 0) return samples;
	return [...samples.filter((sample) => isInWindow(sample, day)), ...newSamples];
}

/** One sample for each sampled day, from any mount of `disk`. */
function listDailySamples(disk: StorageDisk, samples: DiskSample[], today: number): DiskSample[] {
	const isOfDisk = (sample: DiskSample) =>
		disk.mounts.some(
			({ instanceId, label, totalBytes }) =>
				instanceId === sample.instanceId &&
				label === sample.label &&
				Math.abs((totalBytes ?? 0) - (sample.totalBytes ?? 0)) <=
					(totalBytes ?? 0) * RESIZE_TOLERANCE,
		);
	const diskSamples = samples.filter((sample) => isInWindow(sample, today) && isOfDisk(sample));
	return [...new Map(diskSamples.map((sample) => [sample.day, sample])).values()];
}

/** The slope of the least-squares line through `samples`. */
function getFreeBytesPerDay(samples: DiskSample[]): number {
	const sumSamples = (getValue: (sample: DiskSample) => number) =>
		samples.reduce((sum, sample) => sum + getValue(sample), 0);
	const meanDay = sumSamples(({ day }) => day) / samples.length;
	const meanFreeBytes = sumSamples(({ freeBytes }) => freeBytes) / samples.length;
	const covariance = sumSamples(
		({ day, freeBytes }) => (day - meanDay) * (freeBytes - meanFreeBytes),
	);
	return covariance / sumSamples(({ day }) => (day - meanDay) ** 2);
}

export function forecastDisk(disk: StorageDisk, samples: DiskSample[], now: number): Forecast {
	const dailySamples = listDailySamples(disk, samples, toDayNumber(now));
	const days = dailySamples.map(({ day }) => day);
	const coveredDayCount = Math.max(...days) - Math.min(...days) + 1;
	if (days.length < MIN_SAMPLE_COUNT || coveredDayCount < MIN_COVERED_DAY_COUNT)
		return { type: "collecting" };
	const freeBytesPerDay = getFreeBytesPerDay(dailySamples);
	if (freeBytesPerDay >= 0) return { type: "stable", coveredDayCount };
	return { type: "filling", coveredDayCount, remainingDays: disk.freeBytes / -freeBytesPerDay };
}
