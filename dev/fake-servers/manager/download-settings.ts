import type { FakeDownload } from "../download-store";

/** A manager's settings for its download clients. The fake applies them to every client. */
type DownloadSettings = {
	removeCompletedDownloads: boolean;
	removeFailedDownloads: boolean;
	autoRedownloadFailed: boolean;
	/** The category of imported torrents. Empty when none is set. */
	postImportCategory: string;
};

/** The defaults of Sonarr, Radarr and Lidarr. */
export const DEFAULT_DOWNLOAD_SETTINGS: DownloadSettings = {
	removeCompletedDownloads: true,
	removeFailedDownloads: true,
	autoRedownloadFailed: true,
	postImportCategory: "",
};

export const CLIENT_LABELS = {
	qbittorrent: "qBittorrent",
	sabnzbd: "SABnzbd",
	nzbget: "NZBGet",
	transmission: "Transmission",
	deluge: "Deluge",
};

/** The name of a client that the managers use and the stack does not have. */
export const EXTERNAL_CLIENT_LABEL = "Seedbox";

export function isUsenetDownload({ client }: FakeDownload): boolean {
	return client === "sabnzbd" || client === "nzbget";
}

/** Servarr's `CanBeRemoved`. A completed torrent that has stopped counts as being at its seed limit. */
export function isRemovable(download: FakeDownload, settings: DownloadSettings): boolean {
	const isAtSeedLimit = download.state === "completed" && !download.isSeeding;
	return isUsenetDownload(download) || (settings.removeCompletedDownloads && isAtSeedLimit);
}
