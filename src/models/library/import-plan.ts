import type { QueueItem } from "~/models/queue/queue-item";
import type { WritePlan } from "~/models/write-plan";
import type { FileSettings, LibraryFile } from "./library-file";
import type { ImportCandidate } from "./manual-import";

/** `rejections` is null when the manager could not evaluate the file. */
export type EvaluatedCandidate = Omit<ImportCandidate, "rejections"> & {
	rejections: string[] | null;
};

export type ImportState = {
	item: QueueItem;
	selected: EvaluatedCandidate[];
	/** The other media files of the download. */
	unselected: ImportCandidate[];
	/** The files in the library, by the id of their title. */
	libraryFiles: Map<number, LibraryFile[]>;
	settings: FileSettings;
	/** The manager deletes a download with its data once it counts as imported. */
	removesCompleted: boolean;
};

export type ImportPlan = WritePlan &
	ImportState & {
		/** Library files that the manager deletes before it transfers the new ones. */
		replacedFiles: LibraryFile[];
		/** The files of `unselected` that are deleted with the download. */
		discardedFiles: ImportCandidate[];
	};

function listReplacedFiles({ selected, libraryFiles }: ImportState): LibraryFile[] {
	const files = selected.flatMap(({ match }) => {
		if (!match) return [];
		const partIds = new Set(match.parts.map(({ id }) => id));
		return (libraryFiles.get(match.titleId) ?? []).filter(
			({ parts }) => partIds.size === 0 || parts.some(({ id }) => partIds.has(id)),
		);
	});
	return [...new Set(files)];
}

/**
 * Radarr and Lidarr count a download as imported after any import. Sonarr does so when the import has
 * as many episodes as the release, and can do so once none of the release's episodes lacks a file.
 */
function completesDownload({ item, selected, libraryFiles }: ImportState): boolean {
	if (item.title?.kind !== "series") return true;
	const importedParts = selected.flatMap(({ match }) => match?.parts ?? []);
	const storedParts = (libraryFiles.get(item.title.titleId) ?? []).flatMap(({ parts }) => parts);
	const coveredIds = new Set([...importedParts, ...storedParts].map(({ id }) => id));
	return (
		importedParts.length >= item.parts.length || item.parts.every(({ id }) => coveredIds.has(id))
	);
}

function listDiscardedFiles(state: ImportState): ImportCandidate[] {
	const { item, unselected, removesCompleted } = state;
	if (removesCompleted && completesDownload(state)) return unselected;
	// Whatever its settings, a manager deletes a movable download's directory when only samples remain.
	const hasOnlySamples = unselected.every(({ rejections }) =>
		rejections.some((rejection) => /sample/i.test(rejection)),
	);
	return hasOnlySamples && item.protocol !== "torrent" ? unselected : [];
}

export function planImport(state: ImportState): ImportPlan {
	const replacedFiles = listReplacedFiles(state);
	const discardedFiles = listDiscardedFiles(state);
	const rejectionKeys = state.selected.flatMap(({ path, rejections }) =>
		(rejections ?? ["unevaluated"]).map((rejection) => `${path}/${rejection}`),
	);
	const isPermanent = replacedFiles.length > 0 && state.settings.recycleBin === null;
	return {
		...state,
		replacedFiles,
		discardedFiles,
		deletionKeys: [...replacedFiles, ...discardedFiles].map(
			({ path, sizeBytes }) => `${path}/${sizeBytes}`,
		),
		warningKeys: isPermanent ? [...rejectionKeys, "permanent"] : rejectionKeys,
	};
}
