import type { CoveredPart } from "~/models/queue/queue-item";

/** A file that a manager tracks, with what its media analysis found. It holds a path, so it is not persisted. */
export type LibraryFile = {
	id: number;
	path: string;
	name: string;
	sizeBytes: number;
	/** ISO 8601 instant. */
	addedAt: string | null;
	quality: string | null;
	isCutoffUnmet: boolean;
	releaseGroup: string | null;
	customFormats: string[];
	score: number | null;
	videoCodec: string | null;
	resolution: string | null;
	/** The manager's code, such as "DV HDR10". Null for standard dynamic range. */
	dynamicRange: string | null;
	audioCodec: string | null;
	audioChannels: number | null;
	/** Bit rate, bit depth and sample rate of a track, with their units. */
	audioDetails: string[];
	/** Names, or ISO 639 codes where the manager has no names. */
	audioLanguages: string[];
	subtitleLanguages: string[];
	/** The episodes or tracks in the file. Empty for a movie or a book. */
	parts: CoveredPart[];
	/** Whether its album or any of its episodes is monitored. The title's own flag is not included. */
	isMonitored: boolean;
};

/** What a manager does when it deletes a library file. */
export type FileSettings = {
	/** Null when deletion is permanent. A `retentionDays` of 0 keeps the files indefinitely. */
	recycleBin: { retentionDays: number } | null;
	unmonitorsDeleted: boolean;
};

/** The values to assume when the manager's settings cannot be read. */
export const MOST_DESTRUCTIVE_FILE_SETTINGS: FileSettings = {
	recycleBin: null,
	unmonitorsDeleted: false,
};

/** The grab that produced a library file. */
export type FileSource = {
	/** The id of the `grabbed` history record. */
	recordId: number;
	releaseName: string;
	/** The number of episodes or albums in the release. */
	partCount: number;
};

export type FileRename = { fileId: number; currentPath: string; newPath: string };

export function sumFileSizes(files: { sizeBytes: number }[]): number {
	return files.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
}
