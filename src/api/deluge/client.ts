import type { DownloadClient } from "../capabilities/download-client";
import type { Connection } from "../http/http-client";

export function createDelugeClient(_connection: Connection): DownloadClient {
	throw new Error("createDelugeClient is not implemented");
}
