import type { DownloadProtocol } from "~/models/library/release";
import type { ImageLocation, TitleKind } from "~/models/library/title";
import type { DownloadState } from "./download";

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

export type QueueProblem = {
	type: "import_blocked" | "failed" | "stalled" | "client_unavailable" | "warning";
	/** The manager's own explanations. */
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
};

/** The manager's settings that decide whether it deletes a download's data by itself. */
export type RemovalSettings = {
	/** By the name that `QueueItem.clientLabel` has. */
	clients: { name: string; removesCompleted: boolean; removesFailed: boolean }[];
	/** The manager searches for a replacement of every failed grab. */
	redownloadsFailed: boolean;
};

export type QueueRemoval = {
	/** Servarr also deletes the data when this is true. */
	removeFromClient: boolean;
	blocklist: "none" | "blocklist" | "blocklist_and_search";
};
