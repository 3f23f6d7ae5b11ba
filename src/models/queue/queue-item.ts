import type { DownloadProtocol } from "~/models/library/release";
import type { ImageLocation, Title, TitleKind, TitleScope } from "~/models/library/title";
import type { DownloadState } from "./download";

/** The replacement search of a download with more episodes than this searches by season instead of by episode. */
const MAX_SEARCHED_EPISODE_COUNT = 2;

/** The episodes or albums that a download or a history record covers. */
export type CoveredPart = {
	id: number;
	seasonNumber: number | null;
	episodeNumber: number | null;
	title: string | null;
};

/** The library title that a download or a history record belongs to. */
export type TitleReference = {
	titleId: number;
	kind: TitleKind;
	title: string;
	poster: ImageLocation | null;
};

export function toTitleReference({ remoteId, kind, title, poster }: Title): TitleReference {
	return { titleId: remoteId, kind, title, poster };
}

export type QueueProblem = {
	type:
		| "import_blocked"
		| "failed"
		| "stalled"
		| "client_unavailable"
		| "warning"
		| "missing_files"
		| "encrypted"
		| "unwanted_extension"
		| "duplicate"
		| "unregistered"
		| "no_metadata";
	/** The service's own explanations. */
	messages: string[];
};

/** One download as a manager tracks it. The rows of a season pack are one item. */
export type QueueItem = {
	instanceId: string;
	/** The id that the manager's queue commands take. */
	id: string;
	/** The client's id for the download, as the manager spells it. Null for Listenarr and delayed releases. */
	downloadId: string | null;
	releaseName: string;
	/** Null when the manager matched the download to no title. */
	title: TitleReference | null;
	parts: CoveredPart[];
	protocol: DownloadProtocol | null;
	/** The download client's name as configured in the manager. */
	clientLabel: string | null;
	quality: string | null;
	state: DownloadState;
	/** `delayed`: not yet sent to a client. `importing`: downloaded and being moved to the library. */
	stage: "delayed" | "downloading" | "importing";
	sizeBytes: number;
	downloadedBytes: number;
	/** Derived from the remaining size and time, where the manager reports no speed. */
	speedBps: number;
	problem: QueueProblem | null;
	/** False where the manager accepts a retry and ignores it. */
	canRetryImport: boolean;
	/** The manager can move the torrent to a category that it does not watch. */
	hasPostImportCategory: boolean;
};

/** `importing`: the manager has accepted the files, and has not finished. */
export type ImportRetryOutcome = "imported" | "importing";

/** What a manager's history says about one download. */
export type DownloadOrigin = { grabRecordId: number | null; isImported: boolean };

/** The manager's settings that decide whether it deletes a download's data by itself. */
export type RemovalSettings = {
	/** By the name that `QueueItem.clientLabel` has. */
	clients: { name: string; removesCompleted: boolean; removesFailed: boolean }[];
	/** The manager searches for a replacement of every failed grab. */
	redownloadsFailed: boolean;
};

/** The scopes in which to search for a replacement of `item`: episodes, a season, albums or the title. */
export function listItemScopes({ title, parts }: QueueItem): TitleScope[] {
	if (!title) return [];
	const { titleId } = title;
	if (parts.length === 0) return [{ type: "title", titleId }];
	const isEpisodeList =
		parts.length <= MAX_SEARCHED_EPISODE_COUNT && parts[0]?.seasonNumber !== null;
	if (isEpisodeList) return parts.map(({ id }) => ({ type: "part", titleId, partId: id }));
	const groupIds = new Set(parts.map(({ id, seasonNumber }) => seasonNumber ?? id));
	return [...groupIds].map((groupId) => ({ type: "group", titleId, groupId }));
}

export type QueueRemoval = {
	/** Servarr also deletes the data when this is true. */
	removeFromClient: boolean;
	/** Moves the torrent to the post-import category. Only with `QueueItem.hasPostImportCategory`. */
	changeCategory: boolean;
	/** Starts no search. With `RemovalSettings.removesFailed` it can delete the data. */
	blocklist: boolean;
};
