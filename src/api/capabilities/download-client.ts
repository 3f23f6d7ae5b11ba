import type { DownloadList, DownloadPriority, HistoryPage } from "~/models/queue/download";
import type {
	DownloadDetail,
	FilePriority,
	QueueMove,
	SpeedLimits,
} from "~/models/queue/download-detail";
import type { AddOptions, AddOutcome, DownloadSource } from "~/models/queue/download-source";
import type { Peer, ShareLimits } from "~/models/queue/download-torrent";
import type { ServiceClient } from "./service-client";

export type TagChange = { add: string[]; remove: string[] };

/** The operations of torrent clients. */
interface TorrentOperations {
	/** The absolute paths of each torrent's files by id, in the form of `Download.contentPath`. */
	listFilePaths?(ids: string[], signal?: AbortSignal): Promise<Map<string, string[]>>;
	listPeers?(id: string, signal?: AbortSignal): Promise<Peer[]>;
	/** Verifies the data on disk. */
	recheckDownloads?(ids: string[]): Promise<void>;
	reannounceDownloads?(ids: string[]): Promise<void>;
	/** The values that `setFilePriority` accepts, from lowest to highest. */
	filePriorities?: readonly FilePriority[];
	setFilePriority?(id: string, fileIndexes: number[], priority: FilePriority): Promise<void>;
	listTags?(signal?: AbortSignal): Promise<string[]>;
	/** Creates unknown tags, and keeps every tag that `change` does not name. */
	changeTags?(ids: string[], change: TagChange): Promise<void>;
	/** An absent field of `limits` stays unchanged. */
	setTorrentSpeedLimits?(ids: string[], limits: Partial<SpeedLimits>): Promise<void>;
	/** The fields that `setShareLimits` accepts. */
	shareLimitFields?: readonly (keyof ShareLimits)[];
	/** An absent field of `limits` stays unchanged. See `Swarm.shareLimitAction` before lowering one. */
	setShareLimits?(ids: string[], limits: Partial<ShareLimits>): Promise<void>;
	/** Applies only while `Swarm.isSequential` is not null. */
	setSequential?(ids: string[], isSequential: boolean): Promise<void>;
	/** Moves the data to the absolute path `directory`. Resolves when the move has started. */
	moveData?(ids: string[], directory: string): Promise<void>;
	/** Limits the client's upload speed in the active speed mode. `limitBps` is null for no limit. */
	setUploadLimit?(limitBps: number | null): Promise<void>;
	setAlternativeSpeed?(isOn: boolean): Promise<void>;
}

/** The operations of Usenet clients. */
interface UsenetOperations {
	listHistory?(page: { offset: number; limit: number }, signal?: AbortSignal): Promise<HistoryPage>;
	/** Starts the global pause, which the client ends by itself after `durationMinutes`. */
	pauseClientFor?(durationMinutes: number): Promise<void>;
	/** Sets the archive password of a queued job. For a failed job, pass it to `retryDownload`. */
	setPassword?(id: string, password: string): Promise<void>;
	/** Empties the list that `listHealthIssues` returns. */
	clearWarnings?(): Promise<void>;
}

export type RetryOptions = {
	/** Required for the problem `missing_files`: the recheck discards the progress of absent data. */
	allowsRecheck?: boolean;
	/** The archive password of a Usenet job. */
	password?: string;
};

/**
 * The five download clients. A call with an empty `ids` list sends no request, and one with several
 * ids skips those that the client no longer has. A write resolves only when the client shows its
 * effect; it throws `no_effect` when the client does not, and `unconfirmed` when that cannot be read.
 */
export type DetailOptions = {
	/** Leaves `DownloadDetail.files` empty. A torrent can have thousands. */
	omitsFiles?: boolean;
};

export interface DownloadClient extends ServiceClient, TorrentOperations, UsenetOperations {
	/**
	 * Returns the complete list, followed by the newest Usenet history entries. An unchanged download
	 * keeps its object identity between calls, and so does an unchanged `downloads` array.
	 * Concurrent calls share requests, so `signal` aborts none.
	 */
	listDownloads(signal?: AbortSignal): Promise<DownloadList>;
	/** Throws `not_found` when the client no longer has the download. */
	getDownloadDetail(
		id: string,
		signal?: AbortSignal,
		options?: DetailOptions,
	): Promise<DownloadDetail>;
	/** Also ends `Download.isForced`, which `setForceStart` restores. */
	pauseDownloads(ids: string[]): Promise<void>;
	resumeDownloads(ids: string[]): Promise<void>;
	/**
	 * With `deleteData` false no finished file is deleted: a download whose `dataRemoval` is `always` at
	 * that moment stays in the client, and the call throws with the reason `removal_deletes_files`.
	 */
	removeDownloads(ids: string[], options: { deleteData: boolean }): Promise<void>;
	/** Starts a failed or stalled download again. */
	retryDownload(id: string, options?: RetryOptions): Promise<void>;
	/** Waits until the client has fetched a link. On Transmission `category` becomes a label. */
	addDownload(source: DownloadSource, options: AddOptions): Promise<AddOutcome>;
	/** The values for `addDownload` and `setCategory`. */
	listCategories(signal?: AbortSignal): Promise<string[]>;
	/** Absent on Transmission, whose labels are tags. */
	setCategory?(ids: string[], category: string | null): Promise<void>;
	/** Returns the name as the client stored it: Deluge converts it to lower case. */
	createCategory?(name: string): Promise<string>;
	moveInQueue(ids: string[], move: QueueMove): Promise<void>;
	/** A forced download starts at once, whatever the client's queue limits. */
	setForceStart(ids: string[], isForced: boolean): Promise<void>;
	/** The values that `setPriority` accepts, from lowest to highest. */
	priorities?: readonly DownloadPriority[];
	setPriority?(ids: string[], priority: DownloadPriority): Promise<void>;
	/** True when `renameDownload` renames the data on disk, which breaks a cross-seed of it. */
	renamesData?: boolean;
	/** Does not apply to a Usenet history entry. */
	renameDownload?(id: string, name: string): Promise<void>;
	/** The client's global pause. `TransferState.pauseScope` says whether it exists and what it stops. */
	setClientPaused?(isPaused: boolean): Promise<void>;
	/** Limits the download speed of the active speed mode. `limitBps` is null for no limit. */
	setSpeedLimit(limitBps: number | null): Promise<void>;
}
