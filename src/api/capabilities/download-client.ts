import type { DownloadList } from "~/models/queue/download";
import type { DownloadDetail, FilePriority, QueueMove } from "~/models/queue/download-detail";
import type { AddOutcome, DownloadSource } from "~/models/queue/download-source";
import type { ServiceClient } from "./service-client";

/** The five download clients. A call with an empty `ids` list sends no request. */
export interface DownloadClient extends ServiceClient {
	/**
	 * Returns the complete list, followed by the newest Usenet history entries. An unchanged download
	 * keeps its object identity between calls. Concurrent calls share requests, so `signal` aborts none.
	 */
	listDownloads(signal?: AbortSignal): Promise<DownloadList>;
	/** Throws `not_found` when the client no longer has the download. */
	getDownloadDetail(id: string, signal?: AbortSignal): Promise<DownloadDetail>;
	pauseDownloads(ids: string[]): Promise<void>;
	resumeDownloads(ids: string[]): Promise<void>;
	/** `Download.dataRemoval` says whether `deleteData` has an effect. */
	removeDownloads(ids: string[], options: { deleteData: boolean }): Promise<void>;
	/** Starts a failed or stalled download again. */
	retryDownload(id: string): Promise<void>;
	addDownload(source: DownloadSource, options: { category: string | null }): Promise<AddOutcome>;
	listCategories(signal?: AbortSignal): Promise<string[]>;
	setCategory(id: string, category: string | null): Promise<void>;
	moveInQueue(id: string, move: QueueMove): Promise<void>;
	/** A forced download starts at once, whatever the client's queue limits. */
	setForceStart(id: string, isForced: boolean): Promise<void>;
	/** Verifies the data on disk. */
	recheckDownload?(id: string): Promise<void>;
	/** The values that `setFilePriority` accepts, from lowest to highest. */
	filePriorities?: readonly FilePriority[];
	setFilePriority?(id: string, fileIndex: number, priority: FilePriority): Promise<void>;
	/** The client's global pause. It applies only while `TransferState.isPaused` is not null. */
	setClientPaused?(isPaused: boolean): Promise<void>;
	/** Limits the download speed of the active speed mode. `limitBps` is null for no limit. */
	setSpeedLimit(limitBps: number | null): Promise<void>;
	setAlternativeSpeed?(isOn: boolean): Promise<void>;
}
