import type { Episode } from "~/models/library/episode";
import type {
	FileRename,
	FileSettings,
	FileSource,
	LibraryFile,
} from "~/models/library/library-file";
import type { RootFolder } from "~/models/library/lookup";
import type { ImportCandidate, ImportOptions } from "~/models/library/manual-import";
import type { Release } from "~/models/library/release";
import type {
	NamedOption,
	Title,
	TitleDetail,
	TitlePart,
	TitleScope,
} from "~/models/library/title";
import type { TitleChanges } from "~/models/library/title-changes";
import type { CollectionMovie, Credit } from "~/models/library/title-metadata";
import type { QueueItem } from "~/models/queue/queue-item";

/** `running`: the manager was still working when the app stopped waiting. A failed command throws. */
export type CommandStatus = "completed" | "running";

export type SearchOutcome = { status: CommandStatus; grabCount: number };

export type ImportOutcome = { status: CommandStatus; importedCount: number };

type TitleDeletion = { deleteFiles: boolean; addExclusion: boolean };

export interface TitleOperations {
	listTitles(signal?: AbortSignal): Promise<Title[]>;
	getTitle(titleId: number, signal?: AbortSignal): Promise<TitleDetail>;
	/** The episodes of a season or the tracks of an album. */
	listParts?(titleId: number, groupId: number, signal?: AbortSignal): Promise<TitlePart[]>;
	getEpisode?(episodeId: number, signal?: AbortSignal): Promise<Episode>;
	/** The directors, then the cast in billing order. */
	listCredits?(titleId: number, signal?: AbortSignal): Promise<Credit[]>;
	listCollectionMovies?(collectionTmdbId: number, signal?: AbortSignal): Promise<CollectionMovie[]>;
	listQualityProfiles(signal?: AbortSignal): Promise<NamedOption[]>;
	listMetadataProfiles?(signal?: AbortSignal): Promise<NamedOption[]>;
	listTags?(signal?: AbortSignal): Promise<NamedOption[]>;
	/** Returns the existing tag when one has this label. */
	createTag?(label: string): Promise<NamedOption>;
	/** Sends only the fields that `changes` has. */
	editTitles(titleIds: number[], changes: TitleChanges): Promise<void>;
	setGroupMonitored?(titleId: number, groupId: number, monitored: boolean): Promise<void>;
	setPartMonitored?(partId: number, monitored: boolean): Promise<void>;
	listRootFolders?(signal?: AbortSignal): Promise<RootFolder[]>;
	/** With `moveFiles` it waits for the move, and throws when a title has kept its root folder. */
	moveTitles?(
		titleIds: number[],
		target: { rootFolderPath: string; moveFiles: boolean },
	): Promise<CommandStatus>;
	/** Whether `TitleDeletion.addExclusion` is supported. */
	hasImportListExclusions: boolean;
	/** `warnings` are the manager's own reports of files that it could not delete. */
	deleteTitle(titleId: number, deletion: TitleDeletion): Promise<{ warnings: string[] }>;
	/** Reads the title's metadata from its source again. */
	refreshTitle(titleId: number): Promise<CommandStatus>;
	/** Compares the title's directory with the manager's file records. */
	rescanTitle(titleId: number): Promise<CommandStatus>;
}

export interface FileOperations {
	listFiles(scope: TitleScope, signal?: AbortSignal): Promise<LibraryFile[]>;
	getFileSettings?(signal?: AbortSignal): Promise<FileSettings>;
	deleteFile?(fileId: number): Promise<void>;
	/** Null when the manager has no record of a grab that produced `file`. */
	findFileSource?(titleId: number, file: LibraryFile): Promise<FileSource | null>;
	/** Blocklists the release. The manager then searches when its redownload setting is on. */
	blocklistSource?(source: FileSource): Promise<void>;
	/** The files whose names differ from the manager's naming format. */
	listRenames(titleId: number, signal?: AbortSignal): Promise<FileRename[]>;
	/** A file can keep its name although this resolves; `listRenames` then still lists it. */
	renameFiles(titleId: number, renames: FileRename[]): Promise<CommandStatus>;
}

export interface SearchOperations {
	/** Runs the automatic search and counts the downloads that it started. */
	searchNow(scope: TitleScope): Promise<SearchOutcome>;
	/** Resolves when the manager has accepted the automatic search of every scope. */
	queueSearch(scopes: TitleScope[]): Promise<void>;
	/** Sonarr has no release search for a whole series. */
	canListReleases(scope: TitleScope): boolean;
	listReleases(scope: TitleScope, signal?: AbortSignal): Promise<Release[]>;
	/** Downloads `release` for `scope`, also when the manager has mapped it to another title. */
	grabRelease(release: Release, scope: TitleScope): Promise<void>;
	syncRss?(): Promise<void>;
	/** `isStarted` is false when the app already knows that nothing is missing. */
	searchAllMissing?(): Promise<{ isStarted: boolean }>;
}

export interface ImportOperations {
	listImportCandidates(item: QueueItem, signal?: AbortSignal): Promise<ImportCandidate[]>;
	getImportOptions(signal?: AbortSignal): Promise<ImportOptions>;
	/** The manager's rejections of `candidate` with its current match, quality and languages. */
	evaluateImport(
		item: QueueItem,
		candidate: ImportCandidate,
		signal?: AbortSignal,
	): Promise<string[]>;
	/** Imports each candidate as its `match`, whatever its rejections. It throws when none was imported. */
	importFiles(
		item: QueueItem,
		candidates: Omit<ImportCandidate, "rejections">[],
	): Promise<ImportOutcome>;
}
