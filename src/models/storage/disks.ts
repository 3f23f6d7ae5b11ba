import type { Disk } from "~/models/instances/health";
import { sumFileSizes } from "~/models/library/library-file";
import type { Title, TitleKind } from "~/models/library/title";

/** SABnzbd rounds its sizes, so two totals of one disk can differ by this fraction. */
const TOTAL_TOLERANCE = 0.001;

/** How far two readings of one disk's free space can differ: a constant, and a rate for the time between them. */
const FREE_TOLERANCE_BYTES = 1e9;
const MAX_CHANGE_BYTES_PER_MS = 125_000;

/** Two mounts in one response are measured together, so they differ only by a running write. */
const SAME_RESPONSE_TOLERANCE_BYTES = 50e6;

/** What one instance reports for one path. `readAt` is in milliseconds since the epoch. */
export type Mount = Disk & { instanceId: string; readAt: number };

/** One device, with the values of its newest reading. */
export type StorageDisk = Disk & { key: string; readAt: number; mounts: [Mount, ...Mount[]] };

export type DiskUsage = Record<TitleKind, number>;

function getFreeDifference(first: Mount, second: Mount): number {
	return Math.abs(first.freeBytes - second.freeBytes);
}

function canBeSameDisk(first: Mount, second: Mount): boolean {
	if (first.totalBytes !== null && second.totalBytes !== null) {
		const totalDifference = Math.abs(first.totalBytes - second.totalBytes);
		if (totalDifference > first.totalBytes * TOTAL_TOLERANCE) return false;
		if (first.label === second.label) return true;
	}
	const toleranceBytes =
		first.instanceId === second.instanceId
			? SAME_RESPONSE_TOLERANCE_BYTES
			: FREE_TOLERANCE_BYTES + Math.abs(first.readAt - second.readAt) * MAX_CHANGE_BYTES_PER_MS;
	return getFreeDifference(first, second) <= toleranceBytes;
}

/** Prefers the group with the same path, and then the one with the closest free space. */
function findGroup(groups: StorageDisk["mounts"][], mount: Mount): Mount[] | undefined {
	const candidates = groups.filter((group) =>
		canBeSameDisk(
			group.find(({ instanceId }) => instanceId === mount.instanceId) ?? group[0],
			mount,
		),
	);
	return (
		candidates.find((group) => group.some(({ label }) => label === mount.label)) ??
		candidates.sort(
			([first], [second]) => getFreeDifference(first, mount) - getFreeDifference(second, mount),
		)[0]
	);
}

function createStorageDisk(mounts: StorageDisk["mounts"]): StorageDisk {
	const [{ instanceId, label, purpose, totalBytes }] = mounts;
	// A mount without a total is matched by its free space alone, so it does not replace a certain reading.
	const { freeBytes, readAt } = mounts.reduce((newest, mount) =>
		mount.readAt > newest.readAt && (mount.totalBytes !== null || totalBytes === null)
			? mount
			: newest,
	);
	return { key: `${instanceId}/${label}`, label, purpose, freeBytes, totalBytes, readAt, mounts };
}

/** One disk for all the mounts that report the same device, the largest first. Sizes are never summed. */
export function mergeMounts(mounts: Mount[]): StorageDisk[] {
	const groups: StorageDisk["mounts"][] = [];
	const mountsWithTotal = mounts.filter(({ totalBytes }) => totalBytes);
	const mountsWithoutTotal = mounts.filter(({ totalBytes }) => totalBytes === null);
	for (const mount of [...mountsWithTotal, ...mountsWithoutTotal]) {
		const group = findGroup(groups, mount);
		if (group) group.push(mount);
		else groups.push([mount]);
	}
	const getSize = ({ totalBytes, freeBytes }: Disk) => totalBytes ?? freeBytes;
	return groups.map(createStorageDisk).sort((first, second) => getSize(second) - getSize(first));
}

function normalizePath(path: string): string {
	return `${path.replaceAll("\\", "/").replace(/\/$/, "")}/`;
}

/** Whether `path` is `directory` or lies below it. */
export function isWithinPath(path: string, directory: string): boolean {
	return normalizePath(path).startsWith(normalizePath(directory));
}

/** The disk of the instance's mount with the longest path that contains `path`. */
function findDiskOfPath(
	disks: StorageDisk[],
	instanceId: string,
	path: string,
): StorageDisk | undefined {
	return disks
		.flatMap((disk) => disk.mounts.map((mount) => ({ disk, mount })))
		.filter(({ mount }) => mount.instanceId === instanceId && isWithinPath(path, mount.label))
		.sort((first, second) => second.mount.label.length - first.mount.label.length)[0]?.disk;
}

type RootUsage = { instanceId: string; path: string; kind: TitleKind; sizeBytes: number };

/** The size of the titles in each root folder of each instance. */
export function sumRootUsage(titles: Title[]): RootUsage[] {
	const roots = new Map<string, RootUsage>();
	for (const { instanceId, rootFolderPath: path, kind, sizeBytes } of titles) {
		if (path === null) continue;
		const key = `${instanceId}/${path}`;
		const root = roots.get(key) ?? { instanceId, path, kind, sizeBytes: 0 };
		root.sizeBytes += sizeBytes;
		roots.set(key, root);
	}
	return [...roots.values()];
}

/** By `StorageDisk.key`. A disk without library files is absent. */
export function sumDiskUsage(disks: StorageDisk[], roots: RootUsage[]): Map<string, DiskUsage> {
	const usageByDisk = new Map<string, DiskUsage>();
	for (const { instanceId, path, kind, sizeBytes } of roots) {
		const disk = findDiskOfPath(disks, instanceId, path);
		if (!disk || sizeBytes === 0) continue;
		const usage = usageByDisk.get(disk.key) ?? { movie: 0, series: 0, artist: 0, audiobook: 0 };
		usage[kind] += sizeBytes;
		usageByDisk.set(disk.key, usage);
	}
	return usageByDisk;
}

/** The disk of `disks` that has a mount of `disk`, which comes from another reading. */
export function findSameDisk(disks: StorageDisk[], disk: StorageDisk): StorageDisk | undefined {
	const isMountOfDisk = ({ instanceId, label }: Mount) =>
		disk.mounts.some((mount) => mount.instanceId === instanceId && mount.label === label);
	return disks.find(({ mounts }) => mounts.some(isMountOfDisk));
}

export type DiskShare = { kind: TitleKind | "other"; sizeBytes: number };

/** The parts of the used space that are not empty. `other` is absent when the disk's total is unknown. */
export function listShares(
	{ freeBytes, totalBytes }: Disk,
	usage: DiskUsage | undefined,
): DiskShare[] {
	const kinds = ["movie", "series", "artist", "audiobook"] as const;
	const shares = kinds.map((kind): DiskShare => ({ kind, sizeBytes: usage?.[kind] ?? 0 }));
	const otherBytes = (totalBytes ?? 0) - freeBytes - sumFileSizes(shares);
	shares.push({ kind: "other", sizeBytes: otherBytes });
	return shares.filter(({ sizeBytes }) => sizeBytes > 0);
}
