import type { DownloadClient } from "../capabilities/download-client";
import type { Connection } from "../http/http-client";

export function createSabnzbdClient(_connection: Connection): DownloadClient {
	throw new Error("createSabnzbdClient is not implemented");
}
