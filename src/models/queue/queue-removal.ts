import type { WritePlan } from "~/models/write-plan";
import type { Download } from "./download";
import { getDownloadKey } from "./queue-row";
import {
	canStopTracking,
	planRowRemoval,
	type RemovalChoices,
	type RemovalTarget,
	type RowRemoval,
} from "./row-removal";
import { findSeedingDebt, type SeedingDebt, type TrackerRules } from "./seeding-goal";

/** Everything that a removal depends on, read from the services. */
export type RemovalState = {
	targets: RemovalTarget[];
	trackerRules: TrackerRules;
	/** The torrent clients that could not be searched for cross-seeds. */
	uncheckedClientIds: string[];
	/** The managers that have imported the only target. Empty for several targets. */
	importerIds: string[];
	/** The user selected titles instead of these torrents, so a torrent with a debt is skipped even as the only target. */
	isIndirect?: boolean;
};

/** `unmatched`: its manager can drop it only by deleting its data. */
type SkipReason = "unreadable" | "unmatched" | "owes_seeding";

/** A torrent outside the removal whose files it deletes. */
export type AffectedTorrent = {
	download: Download;
	/** True when it is in the target's client and all its files are deleted. Otherwise it stays with missing files. */
	isRemoved: boolean;
	debt: SeedingDebt | null;
};

/** Each of `deletionKeys` names a row whose data, or whose unfinished file, is deleted. */
export type RemovalPlan = WritePlan & {
	choices: RemovalChoices;
	removals: RowRemoval[];
	skipped: { target: RemovalTarget; reason: SkipReason }[];
	/** The debts of the removed torrents. */
	debts: SeedingDebt[];
	/** The debts for which targets are skipped. */
	protectedDebts: SeedingDebt[];
	affectedTorrents: AffectedTorrent[];
	/** The torrents that stay, and break if their files are symbolic links to deleted ones. */
	linkCandidates: Download[];
	uncheckedClientIds: string[];
	importerIds: string[];
	isIndirect?: boolean;
};

/** The debts of the target's torrent, and of the cross-seeds that `removal` breaks. */
function listDebts({ target, effect }: RowRemoval, rules: TrackerRules): SeedingDebt[] {
	const crossSeeds = effect === "files_deleted" ? target.crossSeeds : [];
	return [target, ...crossSeeds].flatMap(
		({ download }) => (download && findSeedingDebt(download, rules)) ?? [],
	);
}

function findSkipReason(
	removal: RowRemoval,
	{ targets, trackerRules, isIndirect }: RemovalState,
	{ includesOwed }: RemovalChoices,
): SkipReason | null {
	const { unreadableInstanceId, item } = removal.target;
	if (unreadableInstanceId !== null) return "unreadable";
	if (removal.effect === "stays_in_client" && item && !canStopTracking(item)) return "unmatched";
	const protectsDebts = (isIndirect || targets.length > 1) && !includesOwed;
	return protectsDebts && listDebts(removal, trackerRules).length > 0 ? "owes_seeding" : null;
}

function listUnique<Entry extends { download: Download }>(entries: Entry[]): Entry[] {
	return [...new Map(entries.map((entry) => [getDownloadKey(entry.download), entry])).values()];
}

function listDownloadKeys(targets: RemovalTarget[]): Set<string> {
	return new Set(targets.flatMap(({ download }) => (download ? getDownloadKey(download) : [])));
}

function listAffectedTorrents(
	removals: RowRemoval[],
	{ targets, trackerRules }: RemovalState,
): AffectedTorrent[] {
	const targetKeys = listDownloadKeys(targets);
	const removedKeys = listDownloadKeys(removals.map(({ target }) => target));
	const affectedTorrents = removals
		.filter(({ effect }) => effect === "files_deleted")
		.flatMap(({ target }) =>
			target.crossSeeds.map(({ download, sharesAllFiles }) => ({
				download,
				// The same path in another client can be on another machine, and a skipped target stays.
				isRemoved:
					sharesAllFiles &&
					download.instanceId === target.download?.instanceId &&
					!targetKeys.has(getDownloadKey(download)),
				debt: findSeedingDebt(download, trackerRules),
			})),
		);
	return listUnique(affectedTorrents).filter(
		({ download }) => !removedKeys.has(getDownloadKey(download)),
	);
}

function listDeletionKeys({ effect, target: { row } }: RowRemoval): string[] {
	if (effect === "files_deleted") return [row.key];
	return effect === "finished_files_kept" ? [`unfinished/${row.key}`] : [];
}

export function planRemoval(state: RemovalState, choices: RemovalChoices): RemovalPlan {
	const removals: RowRemoval[] = [];
	const skipped: RemovalPlan["skipped"] = [];
	const protectedDebts: SeedingDebt[] = [];
	for (const target of state.targets) {
		const removal = planRowRemoval(target, choices);
		const reason = findSkipReason(removal, state, choices);
		if (reason) skipped.push({ target, reason });
		else removals.push(removal);
		if (reason === "owes_seeding") protectedDebts.push(...listDebts(removal, state.trackerRules));
	}
	const deletedTargets = removals
		.filter(({ effect }) => effect === "files_deleted")
		.map(({ target }) => target);
	const deletesTorrent = deletedTargets.some(
		({ download, item }) => (download ?? item)?.protocol === "torrent",
	);
	const uncheckedClientIds = deletesTorrent ? state.uncheckedClientIds : [];
	const debts = removals.flatMap(
		({ target: { download } }) => (download && findSeedingDebt(download, state.trackerRules)) ?? [],
	);
	const affectedTorrents = listAffectedTorrents(removals, state);
	const removedKeys = listDownloadKeys(removals.map(({ target }) => target));
	const linkCandidates = [
		...new Set(deletedTargets.flatMap((target) => target.linkCandidates)),
	].filter((download) => !removedKeys.has(getDownloadKey(download)));
	return {
		choices,
		removals,
		skipped,
		debts,
		protectedDebts: listUnique(protectedDebts),
		affectedTorrents,
		linkCandidates,
		uncheckedClientIds,
		importerIds: state.importerIds,
		isIndirect: state.isIndirect,
		deletionKeys: removals.flatMap(listDeletionKeys),
		warningKeys: [
			...debts.map(({ download }) => `debt/${getDownloadKey(download)}`),
			...affectedTorrents.map(
				({ download, isRemoved }) =>
					`${isRemoved ? "removed" : "broken"}/${getDownloadKey(download)}`,
			),
			...linkCandidates.map((download) => `link/${getDownloadKey(download)}`),
			...uncheckedClientIds.map((instanceId) => `unchecked/${instanceId}`),
		],
	};
}
