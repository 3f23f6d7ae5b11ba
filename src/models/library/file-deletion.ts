import type { WritePlan } from "~/models/write-plan";
import type { FileSettings, FileSource, LibraryFile } from "./library-file";
import type { Title, TitleScope } from "./title";

/** Files of one title, as its manager reports them now. */
export type FileState = { title: Title; files: LibraryFile[]; settings: FileSettings };

/** Whether the manager downloads the deleted files again, or why it does not. */
type Redownload = "possible" | "unmonitored" | "unmonitoredOnDeletion";

export type FileDeletionPlan = WritePlan & FileState & { redownload: Redownload };

function getRedownload({ title, files, settings }: FileState): Redownload {
	if (!title.monitored || !files.some(({ isMonitored }) => isMonitored)) return "unmonitored";
	return settings.unmonitorsDeleted ? "unmonitoredOnDeletion" : "possible";
}

export function planFileDeletion(state: FileState): FileDeletionPlan {
	const { files, settings } = state;
	return {
		...state,
		redownload: getRedownload(state),
		deletionKeys: files.map(({ path, sizeBytes }) => `${path}/${sizeBytes}`),
		warningKeys: files.length > 0 && settings.recycleBin === null ? ["permanent"] : [],
	};
}

export type ReplacementState = FileState & {
	scope: TitleScope;
	source: FileSource | null;
	/** Whether the manager searches by itself after a release is blocklisted. */
	redownloadsFailed: boolean;
};

export type ReplacementChoices = { method: "search" | "choose"; deletesNow: boolean };

export type ReplacementPlan = WritePlan & ReplacementState & ReplacementChoices;

export function planReplacement(
	state: ReplacementState,
	choices: ReplacementChoices,
): ReplacementPlan {
	const deletion = planFileDeletion({ ...state, files: choices.deletesNow ? state.files : [] });
	const blocklistKeys = state.source ? [`blocklist/${state.source.releaseName}`] : [];
	return {
		...state,
		...choices,
		deletionKeys: deletion.deletionKeys,
		warningKeys: [...deletion.warningKeys, ...blocklistKeys],
	};
}
