import type { DownloadClient } from "../capabilities/download-client";
import type { Connection } from "../http/http-client";

export function createQbittorrentClient(_connection: Connection): DownloadClient {
	throw new Error("createQbittorrentClient is not implemented");
}
