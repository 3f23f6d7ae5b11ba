import type { DownloadClient } from "../capabilities/download-client";
import type { Connection } from "../http/http-client";

export function createTransmissionClient(_connection: Connection): DownloadClient {
	throw new Error("createTransmissionClient is not implemented");
}
