import { type FileSettings, type LibraryFile, sumFileSizes } from "~/models/library/library-file";
import type { Title, TitleDetail } from "~/models/library/title";
import type { Download } from "~/models/queue/download";
import { planRemoval, type RemovalPlan, type RemovalState } from "~/models/queue/queue-removal";
import { getDownloadKey } from "~/models/queue/queue-row";
import type { WritePlan } from "~/models/write-plan";
import { isWithinPath } from "./disks";
import type { TitleRequest, Viewing } from "./play-history";
import { getLibraryKey } from "./storage-lists";

/** A plan takes several requests for each title, so one cleanup has at most this many entries. */
export const MAX_CLEANUP_COUNT = 100;

/** A list from which a manager adds titles by itself. */
export type ImportList = { name: string; monitorsExisting: boolean };

export type CleanupManager = {
	settings: FileSettings;
	canDeleteFiles: boolean;
	hasImportListExclusions: boolean;
	/** Null when they could not be read. */
	importLists: ImportList[] | null;
};

/** A selected title as its services report it now. */
export type CleanupTarget = {
	title: TitleDetail;
	manager: CleanupManager;
	/** Null for the whole title. */
	seasonNumbers: number[] | null;
	/** The files of the selection. */
	files: LibraryFile[];
	/** The torrents from which `files` were imported. */
	torrents: Download[];
	/** Those of `torrents` that also supplied, or that contain, a file outside the selection. */
	sharedTorrents: Download[];
	/** The copies with files in other instances. */
	otherCopies: TitleDetail[];
	/** The instances that can have a copy and could not be read. */
	uncheckedCopyIds: string[];
	requests: TitleRequest[];
	recentViewings: Viewing[];
};

export type CleanupState = {
	targets: CleanupTarget[];
	/** The selected titles that their managers no longer have. */
	absentTitles: Title[];
	/** Every torrent of the clients that answered. */
	allTorrents: Download[];
	/** Its targets are the `torrents` of all targets, without the `sharedTorrents`. */
	removalState: RemovalState;
	/** The Tautulli and Seerr instances that could not be read. */
	uncheckedAudienceIds: string[];
};

export type CleanupAction = "delete_files" | "delete_titles";

export type CleanupChoices = {
	/** Null until the user has chosen. */
	action: CleanupAction | null;
	removesTorrents: boolean;
	includesOwed: boolean;
};

export const INITIAL_CLEANUP_CHOICES: CleanupChoices = {
	action: null,
	removesTorrents: false,
	includesOwed: false,
};

export type CleanupPlan = WritePlan & {
	state: CleanupState;
	action: CleanupAction | null;
	/** The targets to which `action` applies. */
	targets: CleanupTarget[];
	/** The targets whose manager cannot do `action`. */
	unsupportedTargets: CleanupTarget[];
	/** Null when the torrents stay. */
	removal: RemovalPlan | null;
	/** The torrents of the deleted files that stay in their clients. */
	keptTorrents: Download[];
	/** The torrents that stay, and whose own data are deleted library files. */
	brokenTorrents: Download[];
	/** The copies in other instances that this plan does not delete. */
	keptCopies: TitleDetail[];
	/** The kept copies whose directory has the path of a deleted title's. */
	endangeredCopies: TitleDetail[];
	/** The size of the deleted library files. */
	sizeBytes: number;
};

function supportsAction(
	{ manager, seasonNumbers }: CleanupTarget,
	action: CleanupAction | null,
): boolean {
	if (action === "delete_titles") return seasonNumbers === null;
	return action === null || manager.canDeleteFiles;
}

/** A book's manager deletes the files that it tracks. The others delete a title's whole directory. */
export function listDeletedPaths(
	{ title, files }: CleanupTarget,
	action: CleanupAction | null,
): string[] {
	if (action === "delete_titles" && title.kind !== "audiobook" && title.directory)
		return [title.directory];
	return files.map(({ path }) => path);
}

function planTorrentRemoval(
	{ removalState }: CleanupState,
	torrentKeys: Set<string>,
	{ removesTorrents, includesOwed }: CleanupChoices,
): RemovalPlan | null {
	const targets = removalState.targets.filter(({ row }) => torrentKeys.has(row.key));
	if (!removesTorrents || targets.length === 0) return null;
	return planRemoval(
		{ ...removalState, targets, importerIds: [], isIndirect: true },
		{ deleteData: true, blocklist: "none", includesOwed },
	);
}

function listRemovedKeys(removal: RemovalPlan | null): Set<string> {
	const crossSeeds = removal?.affectedTorrents.filter(({ isRemoved }) => isRemoved) ?? [];
	return new Set([
		...(removal?.removals.map(({ target }) => target.row.key) ?? []),
		...crossSeeds.map(({ download }) => getDownloadKey(download)),
	]);
}

/** The torrents that seed from inside a title's directory, and whose content overlaps a deleted path. */
function listTorrentsInLibrary(
	torrents: Download[],
	target: CleanupTarget,
	action: CleanupAction | null,
): Download[] {
	const { directory } = target.title;
	if (!directory) return [];
	const deletedPaths = listDeletedPaths(target, action);
	return torrents.filter(
		({ contentPath }) =>
			contentPath?.startsWith(directory) &&
			deletedPaths.some(
				(path) => isWithinPath(contentPath, path) || isWithinPath(path, contentPath),
			),
	);
}

function listDeletionKeys(target: CleanupTarget, action: CleanupAction): string[] {
	const paths = [
		...listDeletedPaths(target, action),
		...target.files.map(({ path, sizeBytes }) => `${path}/${sizeBytes}`),
	];
	return paths.map((path) => `${target.title.instanceId}/${path}`);
}

function listWarningKeys(target: CleanupTarget, keptCopies: TitleDetail[]): string[] {
	const { title, manager, otherCopies, uncheckedCopyIds, recentViewings } = target;
	const key = getLibraryKey(title);
	return [
		...(manager.settings.recycleBin ? [] : [`permanent/${title.instanceId}`]),
		...(otherCopies.some((copy) => keptCopies.includes(copy)) ? [] : [`last_copy/${key}`]),
		...uncheckedCopyIds.map((instanceId) => `unchecked/${instanceId}`),
		...recentViewings.map(({ plexUserId }) => `played/${key}/${plexUserId}`),
	];
}

export function planCleanup(state: CleanupState, choices: CleanupChoices): CleanupPlan {
	const { action } = choices;
	const targets = state.targets.filter((target) => supportsAction(target, action));
	const torrents = [...new Set(targets.flatMap((target) => target.torrents))];
	const removal = planTorrentRemoval(state, new Set(torrents.map(getDownloadKey)), choices);
	const removedKeys = listRemovedKeys(removal);
	const isKept = (torrent: Download) => !removedKeys.has(getDownloadKey(torrent));
	const brokenTorrents = [
		...new Set(
			targets.flatMap((target) => listTorrentsInLibrary(state.allTorrents, target, action)),
		),
	].filter(isKept);

	const targetKeys = new Set(targets.map(({ title }) => getLibraryKey(title)));
	const copies = targets
		.flatMap(({ title, otherCopies }) => otherCopies.map((copy) => ({ title, copy })))
		.filter(({ copy }) => !targetKeys.has(getLibraryKey(copy)));
	const endangeredCopies = copies
		.filter(({ title, copy }) => copy.directory === title.directory)
		.map(({ copy }) => copy);
	const keptCopies = copies
		.map(({ copy }) => copy)
		.filter((copy) => !endangeredCopies.includes(copy));

	return {
		state,
		action,
		targets,
		unsupportedTargets: state.targets.filter((target) => !targets.includes(target)),
		removal,
		keptTorrents: torrents.filter(
			(torrent) => isKept(torrent) && !brokenTorrents.includes(torrent),
		),
		brokenTorrents,
		keptCopies,
		endangeredCopies,
		sizeBytes: sumFileSizes(targets.flatMap(({ files }) => files)),
		deletionKeys: action
			? [
					...targets.flatMap((target) => listDeletionKeys(target, action)),
					...(removal?.deletionKeys ?? []),
				]
			: [],
		warningKeys: [
			...targets.flatMap((target) => listWarningKeys(target, keptCopies)),
			...brokenTorrents.map((torrent) => `broken/${getDownloadKey(torrent)}`),
			...endangeredCopies.map((copy) => `endangered/${getLibraryKey(copy)}`),
			...state.removalState.uncheckedClientIds.map((instanceId) => `unchecked/${instanceId}`),
			...(removal?.warningKeys ?? []),
		],
	};
}
