import type { DownloadList } from "~/models/download";
import type { ServiceClient } from "./service-client";

/** What happens to the files when a download is removed without asking to delete its data. */
export type RemovalEffect = "keeps_files" | "deletes_partial_files";

/** The five download clients. A call with an empty `ids` list sends no request. */
export interface DownloadClient extends ServiceClient {
	removalEffect: RemovalEffect;
	/** Returns the complete list. An unchanged download keeps its object identity between calls. */
	listDownloads(signal?: AbortSignal): Promise<DownloadList>;
	pauseDownloads(ids: string[]): Promise<void>;
	resumeDownloads(ids: string[]): Promise<void>;
	removeDownloads(ids: string[], options: { deleteData: boolean }): Promise<void>;
	/** Starts a failed or stalled download again. */
	retryDownload(id: string): Promise<void>;
	/** The client's global pause. It applies only while `TransferState.isPaused` is not null. */
	setClientPaused?(isPaused: boolean): Promise<void>;
	/** `limitBps` is null for no limit. */
	setSpeedLimit(limitBps: number | null): Promise<void>;
}
