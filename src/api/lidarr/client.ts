import type { LibraryManager } from "../capabilities/library-manager";
import type { Connection } from "../http/http-client";

export function createLidarrClient(_connection: Connection): LibraryManager {
	throw new Error("createLidarrClient is not implemented");
}
