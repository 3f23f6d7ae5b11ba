import type { DownloadClient } from "../capabilities/download-client";
import type { Connection } from "../http/http-client";

export function createNzbgetClient(_connection: Connection): DownloadClient {
	throw new Error("createNzbgetClient is not implemented");
}
