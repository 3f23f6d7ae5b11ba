import { DAY_MS } from "~/models/duration";
import { mergeMounts, type StorageDisk } from "./disks";
import { addSamples, type DiskSample, forecastDisk } from "./forecast";

const NOW = Date.UTC(2027, 0, 10, 12);
const DISK = { label: "/data", freeBytes: 1e12, totalBytes: 8e12 };
const [disk] = mergeMounts([{ ...DISK, instanceId: "sonarr", readAt: NOW }]) as [StorageDisk];

/** One sample for each of the last `dayCount` days, the last of them today. */
function createSamples(dayCount: number, usedBytesPerDay: number, totalBytes = 8e12) {
	let samples: DiskSample[] = [];
	for (let age = dayCount - 1; age >= 0; age--) {
		const reading = { ...DISK, totalBytes, freeBytes: 1e12 + age * usedBytesPerDay };
		samples = addSamples(samples, "sonarr", [reading], NOW - age * DAY_MS);
	}
	return samples;
}

test("six days of samples give no forecast", () => {
	expect(forecastDisk(disk, createSamples(6, 20e9), NOW)).toEqual({ type: "collecting" });
});

test("a week of samples gives the days until the disk is full", () => {
	expect(forecastDisk(disk, createSamples(7, 20e9), NOW)).toEqual({
		type: "filling",
		coveredDayCount: 7,
		remainingDays: 50,
	});
});

test("a disk that gains free space is stable", () => {
	expect(forecastDisk(disk, createSamples(10, -1e9), NOW).type).toBe("stable");
});

test("the samples from before a disk was extended are ignored", () => {
	expect(forecastDisk(disk, createSamples(10, 20e9, 4e12), NOW).type).toBe("collecting");
});

test("a second reading on one day adds no sample", () => {
	const samples = createSamples(2, 1e9);

	expect(addSamples(samples, "sonarr", [DISK], NOW + 1_000)).toBe(samples);
});

test("only a month of samples is kept", () => {
	expect(createSamples(60, 1e9)).toHaveLength(31);
});
