/** A record of `GET queue`. The embedded title and part are declared with each application. */
export type QueueRowWire = {
	id: number;
	title: string;
	quality: object;
	size: number;
	sizeleft: number;
	timeleft?: string;
	status: string;
	trackedDownloadStatus?: string;
	trackedDownloadState?: string;
	statusMessages?: StatusMessageWire[];
	errorMessage?: string;
	downloadId?: string;
	protocol: string;
	downloadClient?: string;
	downloadClientHasPostImportCategory?: boolean;
};

export type StatusMessageWire = { title: string; messages: string[] };

/** An entry of `GET downloadclient`. */
export type DownloadClientWire = {
	name: string;
	removeCompletedDownloads: boolean;
	removeFailedDownloads: boolean;
};

/** `GET config/downloadclient`. */
export type DownloadConfigWire = { autoRedownloadFailed: boolean };

/** A record of `GET history?downloadId=`. */
export type DownloadEventWire = { id: number; eventType: string };
